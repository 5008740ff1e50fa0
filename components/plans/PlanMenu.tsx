import type { ReactNode } from 'react';
import { openScreen } from '../../src/navigation/navigate';
import type { WardParams } from '../../src/navigation/routes/family';
import ListRow from '../ui/ListRow';
import Panel from '../ui/Panel';

type Props = WardParams & { title: string };

export default function PlanMenu({ title, ...params }: Props): ReactNode {
    const { guardianId } = params;
    return (
        <Panel title={title}>
            <ListRow
                icon="calendar-clock"
                title="Upcoming pickups"
                subtitle="Changes, passes and absences"
                onPress={() => openScreen('UpcomingPickups', params)}
            />
            <ListRow
                icon="calendar-sync"
                title="Weekly plan"
                subtitle="Regular days, clubs and walking"
                onPress={() => openScreen('WeeklyPlan', params)}
            />
            <ListRow
                icon="account-multiple-check"
                title="Approved fetchers"
                subtitle="Who else can be asked to collect"
                onPress={() => openScreen('Fetchers', guardianId ? { guardianId } : undefined)}
            />
            <ListRow
                icon="account-off"
                title="Report an absence"
                subtitle="For today or a later day"
                onPress={() => openScreen('ReportAbsence', params)}
            />
            <ListRow
                icon="history"
                title="Change history"
                subtitle="Who changed what, and when"
                onPress={() => openScreen('PlanHistory', params)}
            />
        </Panel>
    );
}
