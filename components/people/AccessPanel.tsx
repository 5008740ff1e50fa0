import type { ReactNode } from 'react';
import type { SchoolPerson } from '../../contract/people';
import { deactivatePerson, reactivatePerson } from '../../src/services/peopleApi';
import { describePerson } from '../../src/utils/recordLabels';
import InviteButton from '../invites/InviteButton';
import ConfirmedActionButton from '../ui/ConfirmedActionButton';
import AppText from '../ui/AppText';
import Callout from '../ui/Callout';
import Panel from '../ui/Panel';
import ChangeRoleButton from './ChangeRoleButton';
import { ROLE_LOSS_MESSAGES } from './roleChoices';

type Props = { person: SchoolPerson };

export default function AccessPanel({ person }: Props): ReactNode {
    const { id: userId, name } = person;
    if (!person.active) {
        return (
            <Panel title="Access">
                <AppText>
                    They have no access in this role. The pickup record still names them.
                </AppText>
                <ConfirmedActionButton
                    label="Reactivate"
                    icon="account-check"
                    confirmation={{
                        title: `Reactivate ${name}?`,
                        message: `They get their access back at once, as ${describePerson(person)}. Teams, classes and plans do not come back.`,
                        confirmLabel: 'Reactivate',
                    }}
                    action={() => reactivatePerson({ userId })}
                />
            </Panel>
        );
    }
    return (
        <Panel title="Access">
            {!person.hasJoined && (
                <Callout tone="info" message="They need an invite to join the school in the app.">
                    <InviteButton userId={userId} name={name} />
                </Callout>
            )}
            <ChangeRoleButton person={person} />
            <AppText variant="caption">
                For a second role, such as a teacher who is also a parent, add them again with the
                same e-mail address.
            </AppText>
            <ConfirmedActionButton
                label="Deactivate"
                icon="account-off"
                confirmation={{
                    title: `Deactivate ${name}?`,
                    message: `Their access ends at once, on every device. ${ROLE_LOSS_MESSAGES[person.role]}`,
                    confirmLabel: 'Deactivate',
                    isDestructive: true,
                }}
                action={() => deactivatePerson({ userId })}
            />
        </Panel>
    );
}
