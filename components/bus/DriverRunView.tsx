import { useState, type ReactNode } from 'react';
import type { RunDetail } from '../../contract/runs';
import { useApiMutation } from '../../hooks/use-api-mutation';
import { startRun } from '../../src/services/runsApi';
import { colors } from '../../src/theme';
import { countRiders } from '../../src/utils/runProgress';
import TaskScreen from '../layout/TaskScreen';
import AppButton from '../ui/AppButton';
import AppText from '../ui/AppText';
import EmptyState from '../ui/EmptyState';
import CallOfficeButton from './CallOfficeButton';
import DelayPanel from './DelayPanel';
import DriverRiderRow from './DriverRiderRow';
import DriverRunHeader from './DriverRunHeader';
import EndRunDialog from './EndRunDialog';
import MissingRiders from './MissingRiders';
import StopPanels from './StopPanels';

type Props = { run: RunDetail; runChooser: ReactNode };

export default function DriverRunView({ run, runChooser }: Props): ReactNode {
    const [isEnding, setIsEnding] = useState(false);
    const start = useApiMutation(startRun);
    const { total, expected, aboard } = countRiders(run.riders);
    const isActive = run.status === 'active';
    const isBoarding = isActive && expected > 0 && expected + aboard === total;
    const isReadyToEnd = isActive && aboard === 0 && !isBoarding;

    const startProps = {
        size: 'gate',
        icon: 'play',
        isBusy: start.isPending,
        onPress: () => start.run({ runId: run.id }),
    } as const;
    const endProps = {
        label: 'End run',
        size: 'gate',
        icon: 'flag-checkered',
        onPress: () => setIsEnding(true),
    } as const;

    function renderFooter(): ReactNode {
        if (run.status === 'not_started') return <AppButton label="Start run" {...startProps} />;
        if (isBoarding) return <MissingRiders riders={run.riders} lineCount={3} />;
        return isReadyToEnd && <AppButton {...endProps} />;
    }

    return (
        <TaskScreen
            title={run.routeName}
            titleLineCount={2}
            overline={run.vehicle}
            headerAction={<CallOfficeButton />}
            isRefreshable
            footer={renderFooter()}
        >
            {runChooser}
            <DriverRunHeader run={run} />
            <StopPanels
                run={run}
                renderRider={(rider) => <DriverRiderRow runId={run.id} rider={rider} />}
            />
            {total === 0 ? (
                <EmptyState
                    icon="seat-passenger"
                    title="No riders today"
                    message="A child who is put on this route appears here at once."
                />
            ) : (
                <AppText variant="caption" color={colors.navy} isCentered>
                    Tap a name to undo a mis-tap, or if nobody meets the child.
                </AppText>
            )}
            <DelayPanel run={run} />
            {isActive && !isReadyToEnd && <AppButton variant="outline" {...endProps} />}
            {run.status === 'ended' && (
                <AppButton label="Start again" variant="outline" {...startProps} />
            )}
            {isEnding && <EndRunDialog run={run} onClose={() => setIsEnding(false)} />}
        </TaskScreen>
    );
}
