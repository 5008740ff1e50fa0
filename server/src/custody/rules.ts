import type { AffectedPerson, CustodyTarget, NewRestriction } from '../../../contract/custody';
import { assertUnrestricted } from '../access/restricted-employees';
import { requireSchoolRecords } from '../access/school-records';
import type { Context } from '../context';
import { listTodayEmergencies, type EmergencyRow } from '../emergencies/queries';
import { requireFound } from '../http/errors';
import { notifyGuardians } from '../notifications/send';
import { findPerson } from '../people/queries';
import type { Actor } from '../session/authenticate';
import { lockStudents } from '../students/queries';
import { applyAccessChange, revokeLapsedGrants } from './access-change';
import {
    findRestriction,
    insertRestrictions,
    listAffectedPeople,
    markRestrictionLifted,
} from './queries';

/** A deactivated guardian can be restricted too, since they may be reactivated. */
async function requireTarget(
    context: Context,
    actor: Actor,
    { studentIds, guardianId }: CustodyTarget,
): Promise<void> {
    assertUnrestricted(actor, studentIds);
    await requireSchoolRecords(context, actor.schoolId, 'students', studentIds);
    if (!guardianId) return;
    const person = await findPerson(context, actor.schoolId, guardianId);
    requireFound(person?.role === 'guardian' ? person : null, 'guardian');
}

export async function previewRestriction(
    context: Context,
    actor: Actor,
    target: CustodyTarget,
): Promise<AffectedPerson[]> {
    await requireTarget(context, actor, target);
    return listAffectedPeople(context, target);
}

/** Today's emergencies whose named person may no longer collect. */
async function listBlockedEmergencies(context: Context, actor: Actor): Promise<EmergencyRow[]> {
    return (await listTodayEmergencies(context, actor)).filter(({ state }) => state === 'blocked');
}

export async function addRestriction(
    transaction: Context,
    actor: Actor,
    restriction: NewRestriction,
): Promise<void> {
    await requireTarget(transaction, actor, restriction);
    await lockStudents(transaction, actor.schoolId, restriction.studentIds);
    const blockedIds = (await listBlockedEmergencies(transaction, actor)).map(({ id }) => id);
    await insertRestrictions(transaction, actor, restriction);
    await applyAccessChange(transaction, actor.schoolId, restriction.studentIds);

    for (const { id, studentId, studentName } of await listBlockedEmergencies(transaction, actor)) {
        if (blockedIds.includes(id)) continue;
        const body = `The school stopped the emergency pickup for ${studentName}. Please call the office.`;
        await notifyGuardians(
            transaction,
            { kind: 'correction', studentId, body },
            { includesViewOnly: true },
        );
    }
}

export async function liftRestriction(
    transaction: Context,
    actor: Actor,
    restrictionId: string,
): Promise<void> {
    const restriction = await findRestriction(transaction, actor.schoolId, restrictionId);
    const studentIds = [requireFound(restriction, 'restriction').studentId];
    assertUnrestricted(actor, studentIds);
    // Passes are revoked only now, so that a scan during the restriction is refused for custody.
    await revokeLapsedGrants(transaction, actor.schoolId, studentIds);
    await markRestrictionLifted(transaction, actor, restrictionId);
    await applyAccessChange(transaction, actor.schoolId, studentIds);
}
