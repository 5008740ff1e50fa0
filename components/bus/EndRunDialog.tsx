import type { ReactNode } from 'react';
import { isAboard, type RunDetail } from '../../contract/runs';
import { formatCount } from '../../contract/text';
import { useApiMutation } from '../../hooks/use-api-mutation';
import { useIsQueueDelayed, useWaitingActionCount } from '../../hooks/use-offline-queue';
import { endRun } from '../../src/services/runsApi';
import AppButton from '../ui/AppButton';
import AppDialog from '../ui/AppDialog';
import AppText from '../ui/AppText';
import Callout from '../ui/Callout';
import MissingRiders from './MissingRiders';
import RiderSummary from './RiderSummary';

type Props = { run: RunDetail; onClose: () => void };

export default function EndRunDialog({ run, onClose }: Props): ReactNode {
    const ending = useApiMutation(endRun, { onSuccess: onClose });
    const isQueueDelayed = useIsQueueDelayed();
    const waitingActionCount = useWaitingActionCount();
    const aboardRiders = run.riders.filter(isAboard);

    if (aboardRiders.length > 0) {
        return (
            <AppDialog
                title={`${formatCount(aboardRiders.length, 'child is', 'children are')} still on board`}
                onDismiss={onClose}
                actions={<AppButton label="Back to the list" onPress={onClose} />}
            >
                <Callout
                    tone="danger"
                    message="The run cannot end yet. Drop each child at their stop, or hand them to staff at school."
                />
                {aboardRiders.map((rider) => (
                    <RiderSummary key={rider.pickupId} rider={rider} />
                ))}
            </AppDialog>
        );
    }
    return (
        <AppDialog
            title={run.kind === 'bus' ? 'Walk to the back of the bus' : 'Check the back of the cab'}
            onDismiss={onClose}
            actions={<AppButton label="Not yet" variant="text" onPress={onClose} />}
        >
            <AppText>Look on and under every seat. A sleeping child is easy to miss.</AppText>
            <MissingRiders riders={run.riders} />
            {isQueueDelayed && (
                <Callout
                    tone="warning"
                    icon="cloud-off-outline"
                    message="Connect to end the run. Your taps are saved on this device."
                />
            )}
            <AppButton
                label="Every seat is empty"
                size="gate"
                isBusy={ending.isPending}
                isDisabled={waitingActionCount > 0}
                onPress={() => ending.run({ runId: run.id, isVehicleChecked: true })}
            />
        </AppDialog>
    );
}
