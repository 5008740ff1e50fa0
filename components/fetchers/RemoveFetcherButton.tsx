import type { ReactNode } from 'react';
import type { Fetcher } from '../../contract/fetchers';
import { useApiMutation } from '../../hooks/use-api-mutation';
import { closeScreen } from '../../src/navigation/navigate';
import { removeFetcher } from '../../src/services/fetchersApi';
import { showToast } from '../../src/services/toasts';
import { requestConfirmation } from '../../src/state/confirmationStore';
import AppButton from '../ui/AppButton';

type Props = {
    fetcher: Fetcher;
    guardianId?: string;
    /** Called before the request, so that the form can drop edits that would block closing. */
    onConfirmed: () => void;
};

/** Removes the fetcher and closes the screen. */
export default function RemoveFetcherButton({
    fetcher,
    guardianId,
    onConfirmed,
}: Props): ReactNode {
    const removal = useApiMutation(removeFetcher, {
        onSuccess: () => {
            showToast('success', 'Fetcher removed.');
            closeScreen();
        },
    });

    async function handleRemove(): Promise<void> {
        const isConfirmed = await requestConfirmation({
            title: `Remove ${fetcher.name}?`,
            message:
                'Their passes stop working at once, and every day planned with them goes back to the usual plan.',
            confirmLabel: 'Remove',
            isDestructive: true,
        });
        if (!isConfirmed) return;
        onConfirmed();
        removal.run({ fetcherId: fetcher.id, guardianId });
    }

    return (
        <AppButton
            label="Remove fetcher"
            icon="account-remove"
            variant="dangerOutline"
            isBusy={removal.isPending}
            onPress={handleRemove}
        />
    );
}
