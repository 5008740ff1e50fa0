import type { ReactNode } from 'react';
import type { Student } from '../../contract/students';
import { openScreen } from '../../src/navigation/navigate';
import ListRow from '../ui/ListRow';
import Panel from '../ui/Panel';

type Props = { student: Student };

export default function PickupLinksPanel({ student }: Props): ReactNode {
    const params = { studentId: student.id };
    return (
        <Panel title="Pickups">
            {student.withdrawnAt === null && (
                <>
                    <ListRow
                        icon="calendar-today"
                        title="Today"
                        subtitle="Status, plan and timeline"
                        onPress={() => openScreen('StudentDay', params)}
                    />
                    <ListRow
                        icon="phone-in-talk"
                        title="Family phoned in"
                        subtitle="Arrange a pickup or an absence for them"
                        onPress={() => openScreen('FamilyRequest', params)}
                    />
                </>
            )}
            <ListRow
                icon="book-search"
                title="Pickup record"
                subtitle="Who collected, day by day"
                onPress={() => openScreen('StudentRecord', params)}
            />
        </Panel>
    );
}
