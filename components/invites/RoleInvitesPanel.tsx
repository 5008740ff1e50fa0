import type { ReactNode } from 'react';
import type { RoleInvite } from '../../contract/invites';
import { useFormatters } from '../../hooks/use-formatters';
import { revokeInvite } from '../../src/services/invitesApi';
import { ROLE_LABELS } from '../../src/utils/roleLabels';
import { ROLE_ICONS } from '../account/roleIcons';
import ListRow from '../ui/ListRow';
import Panel from '../ui/Panel';
import RevokeButton from './RevokeButton';

type Props = { invites: RoleInvite[] };

export default function RoleInvitesPanel({ invites }: Props): ReactNode {
    const { formatDateTime } = useFormatters();
    if (invites.length === 0) return null;
    return (
        <Panel title="Unused general codes">
            {invites.map(({ inviteId, role, expiresAt }) => (
                <ListRow
                    key={inviteId}
                    icon={ROLE_ICONS[role]}
                    title={`${ROLE_LABELS[role]} code`}
                    subtitle={`Until ${formatDateTime(expiresAt)}`}
                    trailing={
                        <RevokeButton
                            subject={`the ${ROLE_LABELS[role]} code`}
                            revoke={() => revokeInvite({ inviteId })}
                        />
                    }
                />
            ))}
        </Panel>
    );
}
