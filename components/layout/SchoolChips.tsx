import type { ReactNode } from 'react';
import { useIdentity } from '../../hooks/use-identity';
import { switchActingUser } from '../../src/services/sessionLifecycle';
import OptionChip from '../ui/OptionChip';
import WrapRow from '../ui/WrapRow';

/** Switches between the schools in which the account has the acting role. Draws nothing for one. */
export default function SchoolChips(): ReactNode {
    const { account, user } = useIdentity();
    const sameRoleUsers = account.users.filter(({ role }) => role === user.role);
    if (sameRoleUsers.length < 2) return null;
    return (
        <WrapRow role="radiogroup" aria-label="School">
            {sameRoleUsers.map(({ id, schoolId }) => (
                <OptionChip
                    key={id}
                    label={account.schools.find((school) => school.id === schoolId)?.name ?? ''}
                    isSelected={id === user.id}
                    onPress={() => switchActingUser(id)}
                />
            ))}
        </WrapRow>
    );
}
