import { useEffect, useEffectEvent, useState, type ReactNode } from 'react';
import { AppState } from 'react-native';
import EntryScreen from '../../components/account/EntryScreen';
import AppButton from '../../components/ui/AppButton';
import Callout from '../../components/ui/Callout';
import { formatCount } from '../../contract/text';
import { useApiMutation } from '../../hooks/use-api-mutation';
import { unlockSession, type UnlockOutcome } from '../../src/services/biometricLock';
import { signOut } from '../../src/services/sessionLifecycle';
import { showToast } from '../../src/services/toasts';
import { requestConfirmation } from '../../src/state/confirmationStore';

async function confirmFullSignIn(): Promise<void> {
    const isConfirmed = await requestConfirmation({
        title: 'Sign in again?',
        message:
            'This signs you out of this device. You need a connection and your e-mail to get back in.',
        confirmLabel: 'Sign out',
    });
    if (isConfirmed) await signOut();
}

/** Shows nothing about the stored session, not even whose it is. */
export default function UnlockScreen(): ReactNode {
    const [warning, setWarning] = useState<string>();

    function showOutcome(outcome: UnlockOutcome): void {
        if (outcome.status === 'failed') {
            setWarning(
                `Not recognised. ${formatCount(outcome.remainingAttemptCount, 'try', 'tries')} left before you have to sign in again.`,
            );
        } else if (outcome.status === 'interrupted') {
            setWarning('The check could not run. Try again, or sign in another way.');
        } else if (outcome.status === 'signed_out') {
            showToast('error', 'We could not recognise you. Please sign in again.');
        }
    }

    const unlock = useApiMutation<void, UnlockOutcome>(unlockSession, { onSuccess: showOutcome });
    const promptAtLaunch = useEffectEvent(() => unlock.run());
    useEffect(() => {
        // A location update can launch the app in the background, where no prompt can be shown.
        if (AppState.currentState !== 'background') promptAtLaunch();
    }, []);

    return (
        <EntryScreen title="Bellward is locked" message="Use your face or fingerprint to open it.">
            {warning ? <Callout tone="danger" message={warning} /> : null}
            <AppButton
                label="Unlock"
                icon="fingerprint"
                size="gate"
                isBusy={unlock.isPending}
                onPress={unlock.run}
            />
            <AppButton label="Sign in another way" variant="text" onPress={confirmFullSignIn} />
        </EntryScreen>
    );
}
