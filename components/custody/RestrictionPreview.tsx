import type { ReactNode } from 'react';
import type { AffectedPerson, CustodyTarget } from '../../contract/custody';
import { formatList } from '../../contract/text';
import { useApiQuery } from '../../hooks/use-api-query';
import { previewRestriction } from '../../src/services/custodyApi';
import AppText from '../ui/AppText';
import ListRow from '../ui/ListRow';
import Panel from '../ui/Panel';
import QueryBoundary from '../ui/QueryBoundary';

const CAUSE_LABELS: Record<AffectedPerson['cause'], string> = {
    guardian: 'Guardian of',
    fetcher: 'Fetcher with this name, for',
    issued_fetcher: 'Fetcher whom they approved for',
    employee: 'Works here, so colleagues must handle',
};

type Props = { target: CustodyTarget };

export default function RestrictionPreview({ target }: Props): ReactNode {
    const query = useApiQuery(previewRestriction, target, { keepsPreviousData: true });
    return (
        <QueryBoundary query={query} subject="who this affects">
            {(people) => (
                <Panel title="Who this stops" testID="restriction-preview" aria-live="polite">
                    {people.length === 0 && (
                        <AppText>No guardian or fetcher has this name now.</AppText>
                    )}
                    {people.map(({ personId, name, cause, studentNames }) => (
                        <ListRow
                            key={personId}
                            icon="account-cancel"
                            title={name}
                            subtitle={`${CAUSE_LABELS[cause]} ${formatList(studentNames)}`}
                        />
                    ))}
                    <AppText variant="caption">
                        Anyone with this name who is added later is stopped too. To spare a
                        namesake, give both people their middle names before you save.
                    </AppText>
                </Panel>
            )}
        </QueryBoundary>
    );
}
