import type { ReactNode } from 'react';
import DriverRunView from '../../components/bus/DriverRunView';
import NoRunState from '../../components/bus/NoRunState';
import QueryScreen from '../../components/layout/QueryScreen';
import TaskScreen from '../../components/layout/TaskScreen';
import OptionChip from '../../components/ui/OptionChip';
import WrapRow from '../../components/ui/WrapRow';
import type { Run } from '../../contract/runs';
import { findCurrentRun, useDriverRuns } from '../../hooks/use-driver-runs';
import { openScreen } from '../../src/navigation/navigate';
import type { ScreenProps } from '../../src/navigation/types';

const TITLE = 'Today’s run';

function renderRunChooser(runs: Run[], chosenRun: Run): ReactNode {
    if (runs.length < 2) return null;
    return (
        <WrapRow role="radiogroup" aria-label="Run">
            {runs.map(({ id, routeName }) => (
                <OptionChip
                    key={id}
                    label={routeName}
                    isSelected={id === chosenRun.id}
                    onPress={() => openScreen('DriverRun', { runId: id })}
                />
            ))}
        </WrapRow>
    );
}

export default function DriverRunScreen({ route }: ScreenProps<'DriverRun'>): ReactNode {
    const query = useDriverRuns();
    return (
        <QueryScreen title={TITLE} query={query} subject="today’s run">
            {(runs) => {
                const run =
                    runs.find(({ id }) => id === route.params?.runId) ?? findCurrentRun(runs);
                return run ? (
                    <DriverRunView
                        key={run.id}
                        run={run}
                        runChooser={renderRunChooser(runs, run)}
                    />
                ) : (
                    <TaskScreen title={TITLE}>
                        <NoRunState />
                    </TaskScreen>
                );
            }}
        </QueryScreen>
    );
}
