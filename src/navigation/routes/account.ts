import DevicesScreen from '../../../app/account/devices';
import ProfileScreen from '../../../app/account/profile';
import SettingsScreen from '../../../app/account/settings';
import DeletionRequestsScreen from '../../../app/admin/deletion-requests';
import InvitesScreen from '../../../app/admin/invites';
import DeletionRequestBadge from '../../../components/account/DeletionRequestBadge';
import JoinRequestBadge from '../../../components/invites/JoinRequestBadge';
import { ALL_ROLES } from '../../../contract/roles';
import type { RouteGroup } from '../types';

export type AccountParams = {
    Settings: undefined;
    Profile: undefined;
    Devices: undefined;
    Invites: undefined;
    DeletionRequests: undefined;
};

export const accountRoutes: RouteGroup = {
    screens: [
        {
            name: 'Settings',
            title: 'Settings',
            path: 'settings',
            roles: ALL_ROLES,
            component: SettingsScreen,
        },
        {
            name: 'Profile',
            title: 'Profile',
            path: 'settings/profile',
            roles: ALL_ROLES,
            component: ProfileScreen,
        },
        {
            name: 'Devices',
            title: 'Signed-in devices',
            path: 'settings/devices',
            roles: ALL_ROLES,
            component: DevicesScreen,
        },
        {
            name: 'Invites',
            title: 'Invites',
            path: 'invites',
            roles: ['admin'],
            component: InvitesScreen,
            Badge: JoinRequestBadge,
        },
        {
            name: 'DeletionRequests',
            title: 'Deletion requests',
            path: 'deletion-requests',
            roles: ['admin'],
            component: DeletionRequestsScreen,
            Badge: DeletionRequestBadge,
        },
    ],
};
