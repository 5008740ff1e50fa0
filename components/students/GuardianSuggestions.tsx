import type { ReactNode } from 'react';
import type { SchoolPerson } from '../../contract/people';
import { usePeople } from '../../hooks/use-school-records';
import { describePerson } from '../../src/utils/recordLabels';
import { createSearchMatcher } from '../../src/utils/search';
import PersonSummary from '../office/PersonSummary';
import AppText from '../ui/AppText';
import Callout from '../ui/Callout';

const MAX_SUGGESTION_COUNT = 6;

type Props = { studentId: string; searchText: string; onChoose: (guardian: SchoolPerson) => void };

/** Guardians who are already at the school and match what is being typed. */
export default function GuardianSuggestions({ studentId, searchText, onChoose }: Props): ReactNode {
    const { data: guardians = [] } = usePeople('guardian');
    if (searchText.trim().length < 2) return null;

    const isMatch = createSearchMatcher(searchText);
    const suggestions = guardians
        .filter(({ active, wards }) => active && !wards.some(({ id }) => id === studentId))
        .filter(({ name, email }) => isMatch(`${name} ${email ?? ''}`))
        .slice(0, MAX_SUGGESTION_COUNT);
    if (suggestions.length === 0) return null;

    return (
        <Callout tone="info" icon="account-search" title="Already at the school">
            {suggestions.map((guardian) => (
                <PersonSummary
                    key={guardian.id}
                    person={guardian}
                    subtitle={describePerson(guardian)}
                    onPress={() => onChoose(guardian)}
                >
                    <AppText variant="caption">{guardian.email ?? guardian.phone}</AppText>
                </PersonSummary>
            ))}
        </Callout>
    );
}
