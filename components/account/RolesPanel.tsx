import { useState, type ReactNode } from 'react';
import { useApiQuery } from '../../hooks/use-api-query';
import { useIdentity } from '../../hooks/use-identity';
import { getMembership } from '../../src/services/invitesApi';
import { switchActingUser } from '../../src/services/sessionLifecycle';
import { ROLE_LABELS } from '../../src/utils/roleLabels';
import AppButton from '../ui/AppButton';
import ListRow from '../ui/ListRow';
import Panel from '../ui/Panel';
import TonePill from '../ui/TonePill';
import JoinSchoolDialog from './JoinSchoolDialog';
import { ROLE_ICONS } from './roleIcons';

const REQUEST_PILLS = {
    pending: { label: 'Waiting for the office', icon: 'timer-sand', tone: 'warning' },
    declined: { label: 'Not confirmed', icon: 'close-circle', tone: 'danger' },
} as const;

export default function RolesPanel(): ReactNode {
    const { account, user } = useIdentity();
    const membership = useApiQuery(getMembership, {}, { topics: ['invites'] });
    const [isJoining, setIsJoining] = useState(false);
    return (
        <Panel title="Schools and roles">
            {account.users.map(({ id, role, schoolId }) => {
                const schoolName =
                    account.schools.find((school) => school.id === schoolId)?.name ?? '';
                const switchButton = (
                    <AppButton
                        label="Switch"
                        accessibilityLabel={`Switch to ${ROLE_LABELS[role]} at ${schoolName}`}
                        variant="outline"
                        size="compact"
                        onPress={() => switchActingUser(id)}
                    />
                );
                return (
                    <ListRow
                        key={id}
                        icon={ROLE_ICONS[role]}
                        title={ROLE_LABELS[role]}
                        subtitle={schoolName}
                        trailing={id !== user.id && switchButton}
                    />
                );
            })}
            {membership.data?.joinRequests.map(({ inviteId, schoolName, state }) => (
                <ListRow key={inviteId} icon="school" title={schoolName}>
                    <TonePill {...REQUEST_PILLS[state]} />
                </ListRow>
            ))}
            <ListRow
                icon="plus"
                title="Join another school"
                subtitle="Or add a role, with an invite code"
                onPress={() => setIsJoining(true)}
            />
            {isJoining && <JoinSchoolDialog onClose={() => setIsJoining(false)} />}
        </Panel>
    );
}
