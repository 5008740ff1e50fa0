import { groupBy } from '../../../contract/collections';
import { CORRECTION_WINDOW_MINUTES, type Correction } from '../../../contract/corrections';
import { ApiError } from '../../../contract/errors';
import { isStaffRole } from '../../../contract/roles';
import { addMinutes } from '../../../contract/school-time';
import { listGuardianAccess } from '../access/guardians';
import { assertUnrestricted } from '../access/restricted-employees';
import type { Context } from '../context';
import { sql } from '../database/database';
import { runTransaction } from '../database/transaction';
import { reopenEndedDay } from '../day-closing/rules';
import { movePickups } from '../pickups/move';
import { buildLateUndoWording } from '../pickups/move-notification';
import { listPickupEvents, listPickups, lockPickups, type NamedPickup } from '../pickups/queries';
import { syncPickups } from '../pickups/sync';
import { reopenRun } from '../runs/run-queries';
import type { Actor } from '../session/authenticate';
import { findUndo, getUndoDeadline, isEventUndone, mayUndo, type Undo } from './correction-rules';
import { withdrawReportedAbsence } from './outcomes';
import { listRecentlyMovedPickupIds, markReleaseUndone } from './queries';

type UndoRequest = { pickupId: string; eventId: number; reason: string };

/** A guardian reaches their wards' pickups, and a driver only those that they have moved. */
async function hasPickupAccess(
    context: Context,
    actor: Actor,
    pickup: NamedPickup,
): Promise<boolean> {
    if (isStaffRole(actor.role)) return true;
    if (actor.role === 'guardian') {
        const guardians = await listGuardianAccess(context, [pickup.studentId]);
        return guardians.some(({ guardianId }) => guardianId === actor.userId);
    }
    const events = await listPickupEvents(context, [pickup.id]);
    return events.some(({ actorId }) => actorId === actor.userId);
}

async function requirePickupAccess(
    context: Context,
    actor: Actor,
    pickup: NamedPickup | undefined,
): Promise<NamedPickup> {
    if (!pickup || !(await hasPickupAccess(context, actor, pickup))) {
        throw new ApiError('not_found', 'This pickup was not found.');
    }
    assertUnrestricted(actor, [pickup.studentId]);
    return pickup;
}

/** Only an admin corrects the record of an earlier date. */
function isCorrectableDate({ role, today }: Actor, date: string): boolean {
    return date === today || role === 'admin';
}

async function listCandidatePickupIds(
    context: Context,
    actor: Actor,
    pickupId?: string,
): Promise<string[]> {
    if (!pickupId) {
        const windowStart = addMinutes(context.clock.now(), -CORRECTION_WINDOW_MINUTES);
        return listRecentlyMovedPickupIds(context, actor, windowStart);
    }
    const [pickup] = await listPickups(
        context,
        sql`id = ${pickupId} AND school_id = ${actor.schoolId}`,
    );
    const { date } = await requirePickupAccess(context, actor, pickup);
    return isCorrectableDate(actor, date) ? [pickupId] : [];
}

export async function listCorrections(
    context: Context,
    actor: Actor,
    pickupId?: string,
): Promise<Correction[]> {
    const pickupIds = await listCandidatePickupIds(context, actor, pickupId);
    const events = await listPickupEvents(context, pickupIds);
    return [...groupBy(events, (event) => event.pickupId).values()]
        .flatMap((pickupEvents) => findUndo(pickupEvents)?.event ?? [])
        .filter((event) => mayUndo(actor, event, context.clock.now()))
        .map((event) => ({
            ...event,
            eventId: event.id,
            expiresAt: getUndoDeadline(actor, event)?.toISOString() ?? null,
        }));
}

async function applyUndo(
    transaction: Context,
    { schoolId, userId, today }: Actor,
    pickup: NamedPickup,
    { event, move, reason }: Undo & { reason: string },
): Promise<void> {
    const { id, date, studentId, routeId } = pickup;
    await movePickups(transaction, {
        move,
        schoolId,
        date,
        pickupIds: [id],
        actorId: userId,
        reason,
        ...(date !== today && buildLateUndoWording(date)),
    });
    if (move === 'undo_release') await markReleaseUndone(transaction, id);
    if (event.move === 'cancel') await withdrawReportedAbsence(transaction, schoolId, pickup);
    if (date !== today) return reopenEndedDay(transaction, schoolId, date);

    if (move === 'undo_drop' && routeId) await reopenRun(transaction, routeId, date);
    // The plan of a departed child is frozen, so it may have missed a change or a custody bar.
    await syncPickups(transaction, schoolId, [studentId]);
}

export function undoMove(
    context: Context,
    actor: Actor,
    { pickupId, eventId, reason }: UndoRequest,
): Promise<void> {
    return runTransaction(context, async (transaction) => {
        const [lockedPickup] = await lockPickups(transaction, actor.schoolId, [pickupId]);
        const pickup = await requirePickupAccess(transaction, actor, lockedPickup);
        const events = await listPickupEvents(transaction, [pickupId]);
        if (isEventUndone(events, eventId)) return;

        if (!isCorrectableDate(actor, pickup.date)) {
            throw new ApiError('conflict', "Only the office can undo another day's steps.");
        }
        const undo = findUndo(events);
        if (undo?.event.id !== eventId) {
            throw new ApiError(
                'conflict',
                `This is no longer the last step for ${pickup.studentName}, so it cannot be undone.`,
            );
        }
        if (!mayUndo(actor, undo.event, transaction.clock.now())) {
            throw new ApiError(
                'forbidden',
                `You can undo only your own steps, within ${CORRECTION_WINDOW_MINUTES} minutes. Ask the office.`,
            );
        }
        await applyUndo(transaction, actor, pickup, { ...undo, reason });
    });
}
