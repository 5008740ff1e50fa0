import { ApiError } from '../../../contract/errors';
import { PRESENT_STATUSES } from '../../../contract/pickup-status';
import type { Context } from '../context';
import { movePickups } from '../pickups/move';
import { listStudentPickups } from '../wards/queries';
import { deleteAbsences, insertAbsences, listReportedPickupIds } from './absence-queries';
import { publishPlans } from './apply-change';
import type { FamilyScope } from './authority';
import { recordAndNotify, recordChange } from './change-log';
import { assertNotPast, assertPlannableDate, getChangeRefusal } from './rules';

/** The move notifies the guardians, so the change is only recorded here. */
async function cancelPickups(transaction: Context, scope: FamilyScope): Promise<void> {
    const { schoolId, userId, today } = scope.actor;
    const pickups = await listStudentPickups(transaction, scope.studentIds, today);
    const expectedPickups = pickups.filter(({ outcome }) => outcome !== 'absent');
    for (const pickup of expectedPickups) {
        const refusal = PRESENT_STATUSES.includes(pickup.status)
            ? `${pickup.studentName} is already clocked in at school. Only staff can mark an absence now.`
            : getChangeRefusal(pickup);
        if (refusal) throw new ApiError('conflict', refusal);
    }
    await movePickups(transaction, {
        move: 'cancel',
        schoolId,
        date: today,
        pickupIds: expectedPickups.map(({ id }) => id),
        actorId: userId,
        outcome: 'absent',
        reason: 'Reported absent by the family',
    });
    const studentIds = expectedPickups.map(({ studentId }) => studentId);
    await insertAbsences(transaction, { ...scope, studentIds }, today);
    await recordChange(transaction, scope, studentIds, { kind: 'absence_reported', date: today });
}

async function restorePickups(transaction: Context, scope: FamilyScope): Promise<void> {
    const { schoolId, userId, today } = scope.actor;
    const pickups = await listStudentPickups(transaction, scope.studentIds, today);
    const pickupIds = await listReportedPickupIds(transaction, scope.studentIds, today);
    const markedByStaff = pickups.find(
        ({ id, outcome }) => outcome === 'absent' && !pickupIds.includes(id),
    );
    if (markedByStaff) {
        throw new ApiError(
            'conflict',
            `The school marked ${markedByStaff.studentName} absent. Only staff can correct that.`,
        );
    }
    const moved = await movePickups(transaction, {
        move: 'undo_cancel_to_scheduled',
        schoolId,
        date: today,
        pickupIds,
        actorId: userId,
        reason: 'The family took back the absence',
    });
    const studentIds = moved.map(({ studentId }) => studentId);
    await deleteAbsences(transaction, scope.studentIds, today);
    await recordChange(transaction, scope, studentIds, { kind: 'absence_withdrawn', date: today });
}

/** A later date's absence is applied by `syncPickups` when that day opens. */
export async function reportAbsence(
    transaction: Context,
    scope: FamilyScope,
    date: string,
): Promise<void> {
    await assertPlannableDate(transaction, scope.actor, date);
    if (date === scope.actor.today) {
        await cancelPickups(transaction, scope);
    } else {
        const studentIds = await insertAbsences(transaction, scope, date);
        await recordAndNotify(transaction, scope, studentIds, { kind: 'absence_reported', date });
    }
    await publishPlans(transaction, scope.actor.schoolId, scope.studentIds);
}

export async function withdrawAbsence(
    transaction: Context,
    scope: FamilyScope,
    date: string,
): Promise<void> {
    assertNotPast(scope.actor, date);
    if (date === scope.actor.today) {
        await restorePickups(transaction, scope);
    } else {
        const studentIds = await deleteAbsences(transaction, scope.studentIds, date);
        await recordAndNotify(transaction, scope, studentIds, { kind: 'absence_withdrawn', date });
    }
    await publishPlans(transaction, scope.actor.schoolId, scope.studentIds);
}
