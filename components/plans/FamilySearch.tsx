import type { ReactNode } from 'react';
import type { Student } from '../../contract/students';
import { formatList, joinDetails } from '../../contract/text';
import { useApiQuery } from '../../hooks/use-api-query';
import { listStudents } from '../../src/services/studentsApi';
import Avatar from '../ui/Avatar';
import ChoiceList, { type Choice } from '../ui/ChoiceList';
import EmptyState from '../ui/EmptyState';
import Panel from '../ui/Panel';
import QueryBoundary from '../ui/QueryBoundary';

type Props = { onChoose: (studentId: string) => void };

function buildChoice({ id, name, photoUrl, classLabel, guardianNames }: Student): Choice {
    return {
        value: id,
        title: name,
        subtitle: joinDetails(classLabel, formatList(guardianNames)),
        leading: <Avatar name={name} photoUrl={photoUrl} />,
    };
}

/** Finds an enrolled student by their own name, their class or a guardian's name. */
export default function FamilySearch({ onChoose }: Props): ReactNode {
    const query = useApiQuery(listStudents, {}, { topics: ['people'] });

    function renderStudents(students: Student[]): ReactNode {
        const choices = students.filter(({ withdrawnAt }) => !withdrawnAt).map(buildChoice);
        if (choices.length === 0) {
            return (
                <EmptyState
                    icon="phone-in-talk"
                    title="No students yet"
                    message="Once there are, choose a child here to change their pickup for a guardian who calls."
                />
            );
        }
        return (
            <Panel title="Which child is the call about?">
                <ChoiceList choices={choices} selectedValues={[]} onPress={onChoose} />
            </Panel>
        );
    }

    return (
        <QueryBoundary query={query} subject="the students">
            {renderStudents}
        </QueryBoundary>
    );
}
