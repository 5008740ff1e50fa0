import { ApiError } from '../../../contract/errors';
import type { NewPerson, PersonDetails, SchoolPerson } from '../../../contract/people';
import { assertUnrestrictedInSchool } from '../access/restricted-employees';
import type { Context } from '../context';
import { applyAccessChange } from '../custody/access-change';
import { attachPhoto } from '../photos/attach';
import { rooms } from '../realtime/commands';
import type { Actor } from '../session/authenticate';
import { findPersonByEmail, insertUser, updateUserDetails } from './queries';
import { invalidatePeople, lockPerson, requirePerson } from './rules';

/** One sign-in holds one user for each role, so a second with the same address could never join. */
async function assertEmailAvailable(
    context: Context,
    schoolId: string,
    person: SchoolPerson,
    email: string | null,
): Promise<void> {
    if (!email || email === person.email) return;
    const owner = await findPersonByEmail(context, schoolId, person.role, email);
    if (!owner) return;
    const message = `${owner.name} already has this address${owner.active ? '' : ', and is deactivated'}.`;
    throw new ApiError('conflict', message, { email: message });
}

export async function updatePerson(
    transaction: Context,
    actor: Actor,
    { userId, ...details }: PersonDetails & { userId: string },
): Promise<SchoolPerson> {
    assertUnrestrictedInSchool(actor);
    const { schoolId } = actor;
    const person = await lockPerson(transaction, schoolId, userId);
    await attachPhoto(transaction, actor, { table: 'users', id: userId }, details.photoId);
    await assertEmailAvailable(transaction, schoolId, person, details.email);
    await updateUserDetails(transaction, userId, details);
    // A new name can match a custody restriction.
    const wardIds = person.wards.map(({ id }) => id);
    await applyAccessChange(transaction, schoolId, wardIds);
    transaction.realtime.invalidate([rooms.forUser(userId)], ['account']);
    invalidatePeople(transaction, schoolId);
    return requirePerson(transaction, schoolId, userId);
}

export async function addPerson(
    transaction: Context,
    actor: Actor,
    newPerson: NewPerson,
): Promise<SchoolPerson> {
    await insertUser(transaction, actor.schoolId, newPerson);
    const person = await updatePerson(transaction, actor, newPerson);
    if (person.role !== newPerson.role) {
        throw new ApiError('conflict', 'This person was already added in another role.');
    }
    return person;
}
