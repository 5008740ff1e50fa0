import type { ReactNode } from 'react';
import RiderSummary from '../../components/bus/RiderSummary';
import RunOverview from '../../components/bus/RunOverview';
import StopPanels from '../../components/bus/StopPanels';
import TakeBackButton from '../../components/bus/TakeBackButton';
import QueryScreen from '../../components/layout/QueryScreen';
import SplitColumns from '../../components/layout/SplitColumns';
import TaskScreen from '../../components/layout/TaskScreen';
import EmptyState from '../../components/ui/EmptyState';
import { isAboard, type RunDetail } from '../../contract/runs';
import { useSchoolRuns } from '../../hooks/use-runs';
import type { ScreenProps } from '../../src/navigation/types';

const TITLE = 'Today’s run';

function renderRun(run: RunDetail | undefined): ReactNode {
    if (!run) {
        return (
            <TaskScreen title={TITLE}>
                <EmptyState
                    icon="bus-clock"
                    title="This is not one of today’s runs"
                    message="Open Bus runs to see today’s."
                />
            </TaskScreen>
        );
    }
    return (
        <TaskScreen title={run.routeName} overline={TITLE} isWide>
            <SplitColumns
                first={<RunOverview run={run} />}
                second={
                    <StopPanels
                        run={run}
                        renderRider={(rider) => (
                            <RiderSummary
                                rider={rider}
                                trailing={
                                    isAboard(rider) && (
                                        <TakeBackButton runId={run.id} rider={rider} />
                                    )
                                }
                            />
                        )}
                    />
                }
            />
        </TaskScreen>
    );
}

export default function RunScreen({ route }: ScreenProps<'Run'>): ReactNode {
    const query = useSchoolRuns();
    return (
        <QueryScreen title={TITLE} query={query} subject="the run">
            {(runs) => renderRun(runs.find(({ id }) => id === route.params.runId))}
        </QueryScreen>
    );
}
