import type { Role } from '../../contract/roles';
import type { IconName } from '../ui/Icon';

export const ROLE_ICONS: Record<Role, IconName> = {
    guardian: 'account-child',
    staff: 'human-male-board',
    admin: 'office-building',
    driver: 'bus-school',
};
