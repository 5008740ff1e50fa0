import type { ReactNode } from 'react';
import TaskScreen from '../../components/layout/TaskScreen';
import BreakdownPanels from '../../components/overview/BreakdownPanels';
import DayCounts from '../../components/overview/DayCounts';
import LatePickupsCallout from '../../components/overview/LatePickupsCallout';
import QueryBoundary from '../../components/ui/QueryBoundary';
import { useRoster } from '../../hooks/use-roster';
import { buildPresenceBreakdowns, buildStatusBreakdown } from '../../src/utils/rosterCounts';

export default function StillHereScreen(): ReactNode {
    const roster = useRoster();

    return (
        <TaskScreen title="Who is still here" isWide>
            <QueryBoundary query={roster} subject="today’s counts">
                {({ rows }) => (
                    <>
                        <LatePickupsCallout rows={rows} />
                        <DayCounts rows={rows} />
                        {rows.length > 0 && (
                            <BreakdownPanels
                                breakdowns={[
                                    ...buildPresenceBreakdowns(rows),
                                    buildStatusBreakdown(rows),
                                ]}
                                minColumnWidth={400}
                            />
                        )}
                    </>
                )}
            </QueryBoundary>
        </TaskScreen>
    );
}
