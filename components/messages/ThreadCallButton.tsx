import type { ReactNode } from 'react';
import type { CallTarget, Thread } from '../../contract/messages';
import { openDialer } from '../../src/services/dialer';
import { requestConfirmation } from '../../src/state/confirmationStore';
import RoundButton from '../ui/RoundButton';

type Props = { thread: Thread };

/** Asks first when the office would answer instead of the person named in `threadTitle`. */
async function startCall(
    { name, phone, isOffice }: CallTarget,
    threadTitle: string,
): Promise<void> {
    if (isOffice && name !== threadTitle) {
        const isConfirmed = await requestConfirmation({
            title: 'Call the school office?',
            message: `There is no direct number for ${threadTitle}.`,
            confirmLabel: 'Call the office',
        });
        if (!isConfirmed) return;
    }
    await openDialer(phone);
}

export default function ThreadCallButton({ thread: { callTarget, title } }: Props): ReactNode {
    if (!callTarget) return null;
    return (
        <RoundButton
            icon="phone"
            label={`Call ${callTarget.name}`}
            onPress={() => startCall(callTarget, title)}
        />
    );
}
