import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useEffect } from 'react';
import { guardUnload } from '../src/device/unload-guard';
import { requestConfirmation } from '../src/state/confirmationStore';

export function confirmDiscard(): Promise<boolean> {
    return requestConfirmation({
        title: 'Discard your changes?',
        message: 'What you entered has not been saved.',
        confirmLabel: 'Discard',
        cancelLabel: 'Keep editing',
        isDestructive: true,
    });
}

/** Asks before the screen closes, or the browser reloads, while it has unsaved changes. */
export function useDiscardGuard(hasUnsavedChanges: boolean): void {
    const navigation = useNavigation();
    useEffect(() => (hasUnsavedChanges ? guardUnload() : undefined), [hasUnsavedChanges]);
    usePreventRemove(hasUnsavedChanges, async ({ data }) => {
        if (await confirmDiscard()) navigation.dispatch(data.action);
    });
}
