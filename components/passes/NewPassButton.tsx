import type { ReactNode } from 'react';
import { useApiMutation } from '../../hooks/use-api-mutation';
import { usePassIssuer } from '../../hooks/use-passes';
import {
    buildPassRequest,
    issueDevicePass,
    type PassRequest,
} from '../../src/services/passIssuing';
import { requestConfirmation } from '../../src/state/confirmationStore';
import AppButton from '../ui/AppButton';

type Props = {
    date: string;
    fetcherId?: string;
    /** The current pass still works, and was lost or seen by someone else. */
    isReplacement?: boolean;
};

export default function NewPassButton({ date, fetcherId, isReplacement }: Props): ReactNode {
    const issuer = usePassIssuer();
    const issue = useApiMutation((request: PassRequest) => issueDevicePass(issuer, request));

    async function handlePress(): Promise<void> {
        const isConfirmed =
            !isReplacement ||
            (await requestConfirmation({
                title: 'Replace this pass?',
                message:
                    'Every earlier QR and PIN for this person and day stops working, on other phones and on paper too.',
                confirmLabel: 'Replace',
                isDestructive: true,
            }));
        if (!isConfirmed) return;
        issue.run(buildPassRequest({ date, fetcherId, revokesOtherPasses: isReplacement }));
    }

    return (
        <AppButton
            label={isReplacement ? 'Replace this pass' : 'Issue a new pass'}
            icon="refresh"
            variant={isReplacement ? 'outline' : 'solid'}
            isBusy={issue.isPending}
            onPress={handlePress}
        />
    );
}
