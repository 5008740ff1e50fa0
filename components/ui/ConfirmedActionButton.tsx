import type { ComponentProps, ReactNode } from 'react';
import { useApiMutation } from '../../hooks/use-api-mutation';
import { requestConfirmation, type Confirmation } from '../../src/state/confirmationStore';
import AppButton from './AppButton';

type Props = Omit<ComponentProps<typeof AppButton>, 'onPress' | 'isBusy'> & {
    confirmation: Confirmation;
    action: () => Promise<unknown>;
    onSuccess?: () => void;
};

/** Asks for confirmation, then runs `action` on the server. */
export default function ConfirmedActionButton({
    confirmation,
    action,
    onSuccess,
    ...buttonProps
}: Props): ReactNode {
    const mutation = useApiMutation<void, unknown>(action, { onSuccess });

    async function handlePress(): Promise<void> {
        if (await requestConfirmation(confirmation)) mutation.run();
    }

    return (
        <AppButton
            variant={confirmation.isDestructive ? 'dangerOutline' : 'outline'}
            {...buttonProps}
            isBusy={mutation.isPending}
            onPress={handlePress}
        />
    );
}
