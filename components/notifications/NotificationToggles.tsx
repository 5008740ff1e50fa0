import type { ReactNode } from 'react';
import { ALL_ROLES, type Role } from '../../contract/roles';
import { useIdentity } from '../../hooks/use-identity';
import { toggleCategoryMute, useNotificationStore } from '../../src/state/notificationStore';
import type { MutableCategory } from '../../src/utils/notificationLabels';
import ListRow from '../ui/ListRow';
import Panel from '../ui/Panel';
import TonePill from '../ui/TonePill';
import SwitchRow from '../ui/SwitchRow';
import MailCoverToggle from './MailCoverToggle';
import PermissionPrompt from './PermissionPrompt';

type Toggle = {
    category: MutableCategory;
    title: string;
    subtitle?: string;
    roles: readonly Role[];
};

const TOGGLES: Toggle[] = [
    {
        category: 'handover',
        title: 'Leaving school',
        subtitle: 'Released, on board, dropped off',
        roles: ['guardian'],
    },
    {
        category: 'status',
        title: 'During the day',
        subtitle: 'Clocked in, awaiting pickup',
        roles: ['guardian'],
    },
    { category: 'plans', title: 'Changes of plan', roles: ALL_ROLES },
    { category: 'bus', title: 'Bus updates', roles: ['guardian', 'admin', 'driver'] },
    { category: 'messages', title: 'New messages', roles: ALL_ROLES },
    { category: 'notices', title: 'School notices', roles: ['guardian'] },
    { category: 'office', title: 'Office requests', roles: ['admin'] },
];

/** The Settings panel for banners on this device, and for the account's e-mail cover. */
export default function NotificationToggles(): ReactNode {
    const { account } = useIdentity();
    const mutedCategories = useNotificationStore((state) => state.mutedCategories);
    const hasAnyRole = (roles: readonly Role[]): boolean =>
        account.users.some(({ role }) => roles.includes(role));
    return (
        <Panel title="Notifications">
            <PermissionPrompt />
            <ListRow
                title="Emergencies and safety"
                trailing={<TonePill label="Always on" icon="lock" tone="neutral" />}
            />
            {TOGGLES.filter(({ roles }) => hasAnyRole(roles)).map(
                ({ category, title, subtitle }) => (
                    <SwitchRow
                        key={category}
                        title={title}
                        subtitle={subtitle}
                        isOn={!mutedCategories.includes(category)}
                        onChange={() => toggleCategoryMute(category)}
                    />
                ),
            )}
            {hasAnyRole(['guardian', 'staff', 'admin']) && <MailCoverToggle />}
        </Panel>
    );
}
