import { invalidateStudents } from '../access/guardians';
import type { Context } from '../context';
import { runTransaction } from '../database/transaction';
import { rooms } from '../realtime/commands';
import { movePickups } from './move';
import {
    deleteUnneededPickups,
    getSyncScope,
    insertMissingPickups,
    lockStudentPickups,
    updateChangedPlans,
    voidStaleVerifications,
    type SyncedPickup,
    type SyncScope,
} from './sync-queries';

async function createPickups(transaction: Context, scope: SyncScope): Promise<SyncedPickup[]> {
    const created = await insertMissingPickups(transaction, scope);
    for (const { id, absenceReportedBy } of created) {
        if (!absenceReportedBy) continue;
        await movePickups(transaction, {
            move: 'cancel',
            schoolId: scope.schoolId,
            date: scope.date,
            pickupIds: [id],
            actorId: absenceReportedBy,
            outcome: 'absent',
            reason: 'Reported absent in advance',
        });
    }
    return created;
}

/** Recomputes the plans of pickups that the caller has locked. */
export async function replanPickups(
    transaction: Context,
    { schoolId, date }: Pick<SyncScope, 'schoolId' | 'date'>,
    pickupIds: string[],
): Promise<SyncedPickup[]> {
    const changed = await updateChangedPlans(transaction, pickupIds);
    const replannedIds = changed.filter((pickup) => pickup.hasNewCollector).map(({ id }) => id);
    await movePickups(transaction, {
        move: 'revoke_verification',
        schoolId,
        date,
        pickupIds: await voidStaleVerifications(transaction, pickupIds, replannedIds),
        actorId: null,
        reason: 'The pickup plan changed',
    });
    return changed;
}

/**
 * Brings today's pickups of `studentIds` (default: the whole school) in line with enrolment, the
 * calendar, plans, links, custody and emergencies. Call it after changing any of those, in the same
 * transaction: it takes the pickup locks that order the change against a concurrent release.
 */
export function syncPickups(
    context: Context,
    schoolId: string,
    studentIds?: readonly string[],
): Promise<void> {
    return runTransaction(context, async (transaction) => {
        const scope = await getSyncScope(transaction, schoolId, studentIds);
        const created = await createPickups(transaction, scope);
        const pickupIds = await lockStudentPickups(transaction, scope);
        const deleted = await deleteUnneededPickups(transaction, scope, pickupIds);
        const changed = await replanPickups(transaction, scope, pickupIds);

        const affectedIds = [...created, ...deleted, ...changed].map(({ studentId }) => studentId);
        if (affectedIds.length === 0) return;
        await invalidateStudents(transaction, schoolId, affectedIds, ['pickups']);
        transaction.realtime.invalidate([rooms.forDrivers(schoolId)], ['runs']);
    });
}
