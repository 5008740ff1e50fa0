import type { ReactNode } from 'react';
import type { Rider } from '../../contract/runs';
import { useApiMutation } from '../../hooks/use-api-mutation';
import { takeBackRider } from '../../src/services/runsApi';
import { showToast } from '../../src/services/toasts';
import { requestConfirmation } from '../../src/state/confirmationStore';
import ActionButton from '../ui/ActionButton';

type Props = { runId: string; rider: Rider };

export default function TakeBackButton({ runId, rider }: Props): ReactNode {
    const takeBack = useApiMutation(takeBackRider, {
        onSuccess: () => showToast('success', `${rider.name} is awaiting pickup again.`),
    });

    async function confirmTakeBack(): Promise<void> {
        const isConfirmed = await requestConfirmation({
            title: `Is ${rider.name} with you at school?`,
            message: 'Their guardians are told that they are back and awaiting pickup.',
            confirmLabel: 'Yes, take back',
        });
        if (isConfirmed) takeBack.run({ runId, pickupId: rider.pickupId });
    }

    return (
        <ActionButton
            label="Take back"
            accessibilityLabel={`Take back ${rider.name}`}
            size="compact"
            variant={rider.state === 'unmet' ? 'solid' : 'outline'}
            isBusy={takeBack.isPending}
            onPress={confirmTakeBack}
        />
    );
}
