import type { ReactNode } from 'react';
import type { JoinRequest } from '../../contract/invites';
import { joinDetails } from '../../contract/text';
import { useApiMutation } from '../../hooks/use-api-mutation';
import { useFormatters } from '../../hooks/use-formatters';
import { decideJoinRequest } from '../../src/services/invitesApi';
import { requestConfirmation } from '../../src/state/confirmationStore';
import { ROLE_LABELS } from '../../src/utils/roleLabels';
import CallButton from '../messages/CallButton';
import AppButton from '../ui/AppButton';
import AppText from '../ui/AppText';
import Callout from '../ui/Callout';
import Panel from '../ui/Panel';
import WrapRow from '../ui/WrapRow';

type Props = { request: JoinRequest };

export default function JoinRequestCard({ request }: Props): ReactNode {
    const { inviteId, personName, requesterEmail, rosterEmail, rosterPhone } = request;
    const { formatDateTime } = useFormatters();
    const mutation = useApiMutation(decideJoinRequest);
    const confirmations = {
        accepted: {
            title: `Is this ${personName}?`,
            message: `Whoever holds ${requesterEmail} will be able to do everything that ${personName} may. A letter can be taken from a schoolbag, so check in person or by phone first.`,
            confirmLabel: 'Yes, let them in',
        },
        declined: {
            title: 'Decline this request?',
            message: `${requesterEmail} gets no access, and the code that they used stops working.`,
            confirmLabel: 'Decline request',
            isDestructive: true,
        },
    };

    async function confirmDecision(decision: keyof typeof confirmations): Promise<void> {
        if (await requestConfirmation(confirmations[decision]))
            mutation.run({ inviteId, decision });
    }

    return (
        <Panel title={`Confirm ${personName}`}>
            <Callout
                tone="warning"
                icon="account-question"
                title={requesterEmail}
                message={`This address used their invite on ${formatDateTime(request.requestedAt)}.`}
            />
            <AppText variant="caption">
                {`On the roster: ${joinDetails(ROLE_LABELS[request.role], rosterEmail ?? 'no e-mail address', rosterPhone ?? 'no phone number')}`}
            </AppText>
            <WrapRow>
                <AppButton
                    label="Confirm"
                    accessibilityLabel={`Confirm ${personName}`}
                    size="compact"
                    isBusy={mutation.pendingInput?.decision === 'accepted'}
                    onPress={() => confirmDecision('accepted')}
                />
                <CallButton name={personName} phone={rosterPhone} />
                <AppButton
                    label="Decline"
                    accessibilityLabel={`Decline ${personName}`}
                    variant="dangerOutline"
                    size="compact"
                    isBusy={mutation.pendingInput?.decision === 'declined'}
                    onPress={() => confirmDecision('declined')}
                />
            </WrapRow>
        </Panel>
    );
}
