import { useEffect, type ReactNode } from 'react';
import { navigationRef } from '../../src/navigation/navigate';
import { dismissConfirmation, useConfirmationStore } from '../../src/state/confirmationStore';
import AppButton from './AppButton';
import AppDialog from './AppDialog';
import AppText from './AppText';

/** A browser's Back or a tapped notification can leave the screen that asked. Returns the unsubscribe function. */
function dismissOnScreenChange(): (() => void) | undefined {
    if (!navigationRef.isReady()) return undefined;
    const routeKey = navigationRef.getCurrentRoute()?.key;
    return navigationRef.addListener('state', () => {
        if (navigationRef.getCurrentRoute()?.key !== routeKey) dismissConfirmation();
    });
}

/** Shows whatever `requestConfirmation` is asking. */
export default function ConfirmationDialog(): ReactNode {
    const pending = useConfirmationStore((state) => state.pending);
    // A question must not outlive the sign-in that asked it.
    useEffect(() => dismissConfirmation, []);
    useEffect(() => (pending ? dismissOnScreenChange() : undefined), [pending]);

    if (!pending) return null;
    const { title, message, confirmLabel, cancelLabel = 'Cancel', isDestructive, answer } = pending;
    return (
        <AppDialog
            title={title}
            onDismiss={dismissConfirmation}
            actions={
                <>
                    <AppButton label={cancelLabel} variant="text" onPress={dismissConfirmation} />
                    <AppButton
                        label={confirmLabel}
                        variant={isDestructive ? 'danger' : 'solid'}
                        onPress={() => answer(true)}
                    />
                </>
            }
        >
            <AppText>{message}</AppText>
        </AppDialog>
    );
}
