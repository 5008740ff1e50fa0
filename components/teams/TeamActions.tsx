import { useState, type ReactNode } from 'react';
import type { Team } from '../../contract/teams';
import { useIdentity } from '../../hooks/use-identity';
import { openScreen } from '../../src/navigation/navigate';
import { deleteTeam } from '../../src/services/teamsApi';
import ConfirmedActionButton from '../ui/ConfirmedActionButton';
import AppButton from '../ui/AppButton';
import WrapRow from '../ui/WrapRow';
import StaffingDialog from './StaffingDialog';

type Props = { team: Team };

/** An admin edits and deletes a team, its lead manages members and gate, and others only read. */
export default function TeamActions({ team }: Props): ReactNode {
    const { user } = useIdentity();
    const [isManaging, setIsManaging] = useState(false);
    const { id: teamId, name } = team;

    if (user.role === 'admin') {
        return (
            <WrapRow>
                <AppButton
                    label="Edit"
                    accessibilityLabel={`Edit ${name}`}
                    icon="pencil"
                    variant="outline"
                    size="compact"
                    onPress={() => openScreen('TeamForm', { teamId })}
                />
                <ConfirmedActionButton
                    label="Delete"
                    accessibilityLabel={`Delete ${name}`}
                    size="compact"
                    confirmation={{
                        title: `Delete ${name}?`,
                        message:
                            'Members who are on no other team can no longer release children. Its classes and students are left with no team.',
                        confirmLabel: 'Delete',
                        isDestructive: true,
                    }}
                    action={() => deleteTeam({ teamId })}
                />
            </WrapRow>
        );
    }
    if (user.id !== team.leadId) return null;
    return (
        <>
            <AppButton
                label="Manage members and gate"
                accessibilityLabel={`Manage members and gate of ${name}`}
                icon="account-edit"
                onPress={() => setIsManaging(true)}
            />
            {isManaging && <StaffingDialog team={team} onClose={() => setIsManaging(false)} />}
        </>
    );
}
