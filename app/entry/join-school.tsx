import { useState, type ReactNode } from 'react';
import AccountFooter from '../../components/account/AccountFooter';
import DeletionDialog from '../../components/account/DeletionDialog';
import EntryScreen from '../../components/account/EntryScreen';
import InviteCodeField from '../../components/invites/InviteCodeField';
import AppButton from '../../components/ui/AppButton';
import Callout from '../../components/ui/Callout';
import type { Membership } from '../../contract/invites';
import { formatList } from '../../contract/text';
import { useApiQuery } from '../../hooks/use-api-query';
import { useInviteForm } from '../../hooks/use-invite-form';
import { useIsOffline } from '../../hooks/use-is-offline';
import { getMembership } from '../../src/services/invitesApi';

const NO_MEMBERSHIP: Membership = { joinRequests: [], formerSchoolNames: [] };

type Props = { email: string };

function describeMembership({ joinRequests, formerSchoolNames }: Membership): {
    title: string;
    message: string;
} {
    const [latestRequest] = joinRequests;
    if (latestRequest?.state === 'pending') {
        return {
            title: 'Waiting for the office',
            message: `${latestRequest.schoolName} does not have this e-mail address for you, so the office will check that it is you. They may phone you.`,
        };
    }
    if (latestRequest) {
        return {
            title: 'The office did not confirm you',
            message: `Contact ${latestRequest.schoolName} for a new invite code.`,
        };
    }
    if (formerSchoolNames.length > 0) {
        return {
            title: 'Your access has ended',
            message: `You no longer have a role at ${formatList(formerSchoolNames)}. If that is a mistake, contact the office. To join another school, enter its code.`,
        };
    }
    return {
        title: 'Join your school',
        message: 'Enter the invite code from your school’s e-mail or letter.',
    };
}

/** For an account with no role: new, waiting for the office, declined, or removed. */
export default function JoinSchoolScreen({ email }: Props): ReactNode {
    // Persisted, or someone who is waiting would be asked for a code again whenever this fails to load.
    const { data: membership = NO_MEMBERSHIP } = useApiQuery(
        getMembership,
        {},
        { topics: ['invites'], isPersisted: true },
    );
    const isOffline = useIsOffline();
    const [hasAnotherCode, setHasAnotherCode] = useState(false);
    const [isDeletionOpen, setIsDeletionOpen] = useState(false);
    const form = useInviteForm(() => setHasAnotherCode(false));
    const isWaiting = membership.joinRequests[0]?.state === 'pending' && !hasAnotherCode;
    return (
        <EntryScreen {...describeMembership(membership)}>
            {isOffline && (
                <Callout tone="warning" icon="cloud-off-outline" message="You are offline" />
            )}
            {isWaiting ? (
                <>
                    <Callout
                        tone="info"
                        icon="timer-sand"
                        message="This screen moves on by itself, and we e-mail you when they have confirmed."
                    />
                    <AppButton
                        label="Enter another code"
                        variant="outline"
                        onPress={() => setHasAnotherCode(true)}
                    />
                </>
            ) : (
                <>
                    <InviteCodeField form={form} />
                    <AppButton label="Join" isBusy={form.isSubmitting} onPress={form.submit} />
                </>
            )}
            {membership.formerSchoolNames.length > 0 && (
                <AppButton
                    label="Request data deletion"
                    variant="text"
                    size="compact"
                    onPress={() => setIsDeletionOpen(true)}
                />
            )}
            <AccountFooter email={email} />
            {isDeletionOpen && <DeletionDialog onClose={() => setIsDeletionOpen(false)} />}
        </EntryScreen>
    );
}
