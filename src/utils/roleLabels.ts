import type { Role } from '../../contract/roles';

export const ROLE_LABELS: Record<Role, string> = {
    guardian: 'Guardian',
    staff: 'Staff',
    admin: 'Admin',
    driver: 'Driver',
};
