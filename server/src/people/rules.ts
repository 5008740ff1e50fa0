import { ApiError } from '../../../contract/errors';
import type { SchoolPerson } from '../../../contract/people';
import { isStaffRole, type Role } from '../../../contract/roles';
import { removeDriver } from '../bus-routes/substitutions';
import type { Context } from '../context';
import { applyAccessChange, revokeLapsedGrants } from '../custody/access-change';
import { requireFound } from '../http/errors';
import { rooms } from '../realtime/commands';
import {
    copyUserToRole,
    deleteStaffAssignments,
    findPerson,
    findUserInRole,
    isLastAdmin,
    lockSchool,
    revokeIssuedPasses,
    setUserActive,
    setUserRole,
} from './queries';

export async function requirePerson(
    context: Context,
    schoolId: string,
    userId: string,
): Promise<SchoolPerson> {
    return requireFound(await findPerson(context, schoolId, userId), 'person');
}

/** Reads the person under a lock that orders all changes to the school's people. */
export async function lockPerson(
    transaction: Context,
    schoolId: string,
    userId: string,
): Promise<SchoolPerson> {
    await lockSchool(transaction, schoolId);
    return requirePerson(transaction, schoolId, userId);
}

export function invalidatePeople({ realtime }: Context, schoolId: string): void {
    realtime.invalidate([rooms.forStaff(schoolId)], ['people', 'invites']);
}

async function assertNotLastAdmin(
    transaction: Context,
    schoolId: string,
    person: SchoolPerson,
): Promise<void> {
    if (await isLastAdmin(transaction, schoolId, person.id)) {
        throw new ApiError(
            'conflict',
            `${person.name} is the school's last admin. Another admin must join first.`,
        );
    }
}

/**
 * Ends a user's access, with their sockets, passes, plans and duties. Guardian links stay,
 * but grant nothing. Answers 409 for the last admin.
 */
export async function deactivateUser(
    transaction: Context,
    schoolId: string,
    userId: string,
): Promise<void> {
    const person = await lockPerson(transaction, schoolId, userId);
    await assertNotLastAdmin(transaction, schoolId, person);
    await setUserActive(transaction, userId, false);
    await deleteStaffAssignments(transaction, userId);
    await revokeIssuedPasses(transaction, userId);
    if (person.role === 'driver' && person.active)
        await removeDriver(transaction, schoolId, userId);
    const wardIds = person.wards.map(({ id }) => id);
    await revokeLapsedGrants(transaction, schoolId, wardIds);
    transaction.realtime.reauthenticate([rooms.forUser(userId)]);
    invalidatePeople(transaction, schoolId);
}

export async function reactivateUser(
    transaction: Context,
    schoolId: string,
    userId: string,
): Promise<void> {
    const person = await lockPerson(transaction, schoolId, userId);
    const { authId } = await setUserActive(transaction, userId, true);
    const wardIds = person.wards.map(({ id }) => id);
    await applyAccessChange(transaction, schoolId, wardIds);
    if (authId) transaction.realtime.reauthenticate([rooms.forAccount(authId)]);
    invalidatePeople(transaction, schoolId);
}

/**
 * Between staff and admin the user stays, with their teams and classes. Any other change moves the
 * person to another user, so that the old role's threads and alerts do not follow them.
 */
export async function changeRole(
    transaction: Context,
    schoolId: string,
    { userId, role }: { userId: string; role: Role },
): Promise<SchoolPerson> {
    const person = await lockPerson(transaction, schoolId, userId);
    if (!person.active) throw new ApiError('conflict', `Reactivate ${person.name} first.`);
    if (person.role === role) return person;
    await assertNotLastAdmin(transaction, schoolId, person);
    const existingUser = await findUserInRole(transaction, schoolId, userId, role);

    if (isStaffRole(person.role) && isStaffRole(role) && !existingUser) {
        await setUserRole(transaction, userId, role);
        transaction.realtime.reauthenticate([rooms.forUser(userId)]);
        invalidatePeople(transaction, schoolId);
        return { ...person, role };
    }

    const targetUser = existingUser ?? (await copyUserToRole(transaction, userId, role));
    await deactivateUser(transaction, schoolId, userId);
    await reactivateUser(transaction, schoolId, targetUser.id);
    return requirePerson(transaction, schoolId, targetUser.id);
}
