import { randomUUID } from 'expo-crypto';
import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import type { InviteOverview, UnjoinedPerson } from '../../contract/invites';
import { formatCount } from '../../contract/text';
import { useApiMutation } from '../../hooks/use-api-mutation';
import { useIdentity } from '../../hooks/use-identity';
import { printDocument } from '../../src/device/printer';
import { invitePeople } from '../../src/services/invitesApi';
import { showToast } from '../../src/services/toasts';
import { requestConfirmation } from '../../src/state/confirmationStore';
import { renderInviteLetters } from '../../src/utils/inviteLetters';
import AppButton from '../ui/AppButton';
import AppText from '../ui/AppText';
import ChooserDialog from '../ui/ChooserDialog';
import Panel from '../ui/Panel';
import WrapRow from '../ui/WrapRow';

const LETTER_CHOICES = [
    { value: 'noEmail', icon: 'email-off', title: 'People with no e-mail address' },
    { value: 'everyone', icon: 'account-multiple', title: 'Everyone who has not joined' },
] as const;

type Props = { overview: InviteOverview };

type InviteRequest = Parameters<typeof invitePeople>[0];

function buildRequest(people: UnjoinedPerson[], sendsMail: boolean): InviteRequest {
    return { requestId: randomUUID(), userIds: people.map(({ userId }) => userId), sendsMail };
}

function formatPeopleCount(people: UnjoinedPerson[]): string {
    return formatCount(people.length, 'person', 'people');
}

export default function BulkInvitePanel({ overview }: Props): ReactNode {
    const { joinedCount, unjoinedPeople } = overview;
    const { school } = useIdentity();
    const [isChoosingLetters, setIsChoosingLetters] = useState(false);
    const uninvited = unjoinedPeople.filter((person) => person.email && !person.lastInvitedAt);
    const invited = unjoinedPeople.filter((person) => person.email && person.lastInvitedAt);
    const letterGroups = {
        noEmail: unjoinedPeople.filter(({ email }) => !email),
        everyone: unjoinedPeople,
    };

    const mailing = useApiMutation(invitePeople, {
        onSuccess: (invites) =>
            showToast(
                'success',
                `${formatCount(invites.length, 'invite is on its way', 'invites are on their way')}.`,
            ),
    });
    const printing = useApiMutation(async (request: InviteRequest) =>
        printDocument(renderInviteLetters(school, await invitePeople(request))),
    );

    async function confirmMailing(people: UnjoinedPerson[], confirmLabel: string): Promise<void> {
        const isConfirmed = await requestConfirmation({
            title: `E-mail ${formatPeopleCount(people)}?`,
            message: 'Each gets their own code, which lets them in at once from that address.',
            confirmLabel,
        });
        if (isConfirmed) mailing.run(buildRequest(people, true));
    }

    return (
        <Panel title={`${joinedCount} of ${joinedCount + unjoinedPeople.length} have joined`}>
            {letterGroups.noEmail.length > 0 && (
                <AppText>{`${formatPeopleCount(letterGroups.noEmail)} with no e-mail address will need a letter.`}</AppText>
            )}
            <WrapRow>
                {uninvited.length > 0 && (
                    <AppButton
                        label={
                            invited.length > 0
                                ? `E-mail ${uninvited.length} not yet invited`
                                : 'E-mail everyone'
                        }
                        icon="email-fast"
                        isBusy={mailing.isPending}
                        onPress={() => confirmMailing(uninvited, 'Send invites')}
                        style={styles.button}
                    />
                )}
                {invited.length > 0 && (
                    <AppButton
                        label={`Remind ${formatPeopleCount(invited)}`}
                        icon="bell-ring"
                        variant={uninvited.length > 0 ? 'outline' : 'solid'}
                        isBusy={mailing.isPending}
                        onPress={() => confirmMailing(invited, 'Send reminders')}
                        style={styles.button}
                    />
                )}
                <AppButton
                    label="Print letters"
                    icon="printer"
                    variant="outline"
                    isBusy={printing.isPending}
                    onPress={() => setIsChoosingLetters(true)}
                    style={styles.button}
                />
            </WrapRow>
            {isChoosingLetters && (
                <ChooserDialog
                    title="Print letters for"
                    choices={LETTER_CHOICES.filter(
                        ({ value }) => letterGroups[value].length > 0,
                    ).map((choice) => ({
                        ...choice,
                        subtitle: formatCount(letterGroups[choice.value].length, 'page'),
                    }))}
                    onChoose={(group) => printing.run(buildRequest(letterGroups[group], false))}
                    onClose={() => setIsChoosingLetters(false)}
                />
            )}
        </Panel>
    );
}

const styles = StyleSheet.create({
    button: { flexGrow: 1 },
});
