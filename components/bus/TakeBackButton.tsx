import type { ReactNode } from 'react';
import type { Rider } from '../../contract/runs';
import { takeBackRider } from '../../src/services/runsApi';
import { showToast } from '../../src/services/toasts';
import ConfirmedActionButton from '../ui/ConfirmedActionButton';

type Props = { runId: string; rider: Rider };

export default function TakeBackButton({ runId, rider }: Props): ReactNode {
    return (
        <ConfirmedActionButton
            label="Take back"
            accessibilityLabel={`Take back ${rider.name}`}
            size="compact"
            variant={rider.state === 'unmet' ? 'solid' : 'outline'}
            confirmation={{
                title: `Is ${rider.name} with you at school?`,
                message: 'Their guardians are told that they are back and awaiting pickup.',
                confirmLabel: 'Yes, take back',
            }}
            action={() => takeBackRider({ runId, pickupId: rider.pickupId })}
            onSuccess={() => showToast('success', `${rider.name} is awaiting pickup again.`)}
        />
    );
}
