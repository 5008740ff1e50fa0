import { z } from 'zod';

export const ALL_ROLES = ['guardian', 'staff', 'admin', 'driver'] as const;
export const roleSchema = z.enum(ALL_ROLES);
export type Role = z.infer<typeof roleSchema>;

/** An admin can do everything that staff can. */
export const STAFF_ROLES = ['staff', 'admin'] as const;

export function isStaffRole(role: Role): boolean {
    return role === 'staff' || role === 'admin';
}
