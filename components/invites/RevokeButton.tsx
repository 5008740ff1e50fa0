import type { ReactNode } from 'react';
import { useApiMutation } from '../../hooks/use-api-mutation';
import { requestConfirmation } from '../../src/state/confirmationStore';
import AppButton from '../ui/AppButton';

type Props = {
    /** Completes "Revoke …", as in "the invite for Ana Ruiz". */
    subject: string;
    revoke: () => Promise<void>;
};

export default function RevokeButton({ subject, revoke }: Props): ReactNode {
    const revocation = useApiMutation<void, void>(revoke);

    async function confirmRevocation(): Promise<void> {
        const isConfirmed = await requestConfirmation({
            title: `Revoke ${subject}?`,
            message: 'It stops working at once, whether it was e-mailed, printed or read out.',
            confirmLabel: 'Revoke',
            isDestructive: true,
        });
        if (isConfirmed) revocation.run();
    }

    return (
        <AppButton
            label="Revoke"
            accessibilityLabel={`Revoke ${subject}`}
            variant="dangerOutline"
            size="compact"
            isBusy={revocation.isPending}
            onPress={confirmRevocation}
        />
    );
}
