import { create } from 'zustand';

export type Confirmation = {
    title: string;
    message: string;
    confirmLabel: string;
    cancelLabel?: string;
    isDestructive?: boolean;
};

type ConfirmationState = {
    pending: (Confirmation & { answer: (isConfirmed: boolean) => void }) | null;
};

export const useConfirmationStore = create<ConfirmationState>(() => ({ pending: null }));

export function dismissConfirmation(): void {
    useConfirmationStore.getState().pending?.answer(false);
}

/** Shows a dialog and resolves with the answer. `Alert.alert` does nothing in a browser. */
export function requestConfirmation(confirmation: Confirmation): Promise<boolean> {
    dismissConfirmation();
    return new Promise((resolve) => {
        function answer(isConfirmed: boolean): void {
            useConfirmationStore.setState({ pending: null });
            resolve(isConfirmed);
        }
        useConfirmationStore.setState({ pending: { ...confirmation, answer } });
    });
}
