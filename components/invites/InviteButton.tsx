import { randomUUID } from 'expo-crypto';
import { useState, type ReactNode } from 'react';
import type { IssuedInvite } from '../../contract/invites';
import { useApiMutation } from '../../hooks/use-api-mutation';
import { invitePeople } from '../../src/services/invitesApi';
import { showToast } from '../../src/services/toasts';
import AppButton from '../ui/AppButton';
import IssuedInviteDialog from './IssuedInviteDialog';

type Props = {
    userId: string;
    name: string;
    /** For a list row, which can unmount at any time. The caller then shows the code. */
    onIssued?: (invite: IssuedInvite) => void;
};

/** Issues a personal code, mails it if the person has an address, and shows it. */
export default function InviteButton({ userId, name, onIssued }: Props): ReactNode {
    const [invite, setInvite] = useState<IssuedInvite>();
    const showInvite = onIssued ?? setInvite;
    const invitation = useApiMutation(invitePeople, {
        onSuccess: ([issuedInvite]) => {
            if (issuedInvite) showInvite(issuedInvite);
            else showToast('info', `${name} has already joined.`);
        },
    });
    return (
        <>
            <AppButton
                label="Invite"
                accessibilityLabel={`Invite ${name}`}
                icon="email-fast"
                variant="outline"
                size="compact"
                isBusy={invitation.isPending}
                onPress={() =>
                    invitation.run({ requestId: randomUUID(), userIds: [userId], sendsMail: true })
                }
            />
            {invite && <IssuedInviteDialog invite={invite} onClose={() => setInvite(undefined)} />}
        </>
    );
}
