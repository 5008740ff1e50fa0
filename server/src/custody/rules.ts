import type { AffectedPerson, CustodyTarget, NewRestriction } from '../../../contract/custody';
import { requireSchoolRecords } from '../access/school-records';
import type { Context } from '../context';
import { requireFound } from '../http/errors';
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
    schoolId: string,
    { studentIds, guardianId }: CustodyTarget,
): Promise<void> {
    await requireSchoolRecords(context, schoolId, 'students', studentIds);
    if (!guardianId) return;
    const person = await findPerson(context, schoolId, guardianId);
    requireFound(person?.role === 'guardian' ? person : null, 'guardian');
}

export async function previewRestriction(
    context: Context,
    actor: Actor,
    target: CustodyTarget,
): Promise<AffectedPerson[]> {
    await requireTarget(context, actor.schoolId, target);
    return listAffectedPeople(context, target);
}

export async function addRestriction(
    transaction: Context,
    actor: Actor,
    restriction: NewRestriction,
): Promise<void> {
    await requireTarget(transaction, actor.schoolId, restriction);
    await lockStudents(transaction, restriction.studentIds);
    await insertRestrictions(transaction, actor, restriction);
    await applyAccessChange(transaction, actor.schoolId, restriction.studentIds);
}

export async function liftRestriction(
    transaction: Context,
    actor: Actor,
    restrictionId: string,
): Promise<void> {
    const restriction = await findRestriction(transaction, actor.schoolId, restrictionId);
    const studentIds = [requireFound(restriction, 'restriction').studentId];
    // Passes are revoked only now, so that a scan during the restriction is refused for custody.
    await revokeLapsedGrants(transaction, actor.schoolId, studentIds);
    await markRestrictionLifted(transaction, actor, restrictionId);
    await applyAccessChange(transaction, actor.schoolId, studentIds);
}
