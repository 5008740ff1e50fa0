import type { ClockInResult } from '../../../contract/attendance';
import { ApiError } from '../../../contract/errors';
import type { PickupStatus } from '../../../contract/pickup-status';
import type { PickupUpdate } from '../../../contract/realtime';
import type { Context } from '../context';
import { sql } from '../database/database';
import { movePickups, type MovedPickup } from '../pickups/move';
import { listPickupEvents, listPickups, type NamedPickup } from '../pickups/queries';
import type { Actor } from '../session/authenticate';
import { moveToClockedIn } from './clock-in-batch';
import { describeConflict } from './conflicts';
import { findDeviceTimeProblem } from './device-time';
import { listReplayedPickupIds } from './queries';

type ClockInRequest = { pickupIds: string[]; actionId: string; deviceTime: string };

/** Another teacher or a driver has recorded what the clock-in would: the child came to school. */
const AGREEING_STATUSES: readonly PickupStatus[] = ['clocked_in', 'awaiting', 'verified', 'on_bus'];

const NOT_ON_ROSTER_MESSAGE = "This student is not on today's roster.";

/** Moves on to `awaiting` those of the just clocked-in `pickups` whose dismissal time has passed. */
export async function dismissDuePickups(
    context: Context,
    { schoolId, today }: Actor,
    pickups: MovedPickup[],
): Promise<PickupUpdate[]> {
    const now = context.clock.now();
    const duePickups = pickups.filter(({ dismissalAt }) => new Date(dismissalAt) <= now);
    const dismissed = await movePickups(context, {
        move: 'dismiss',
        schoolId,
        date: today,
        pickupIds: duePickups.map(({ id }) => id),
        actorId: null,
    });
    const dismissalTimesById = new Map(dismissed.map(({ id, updatedAt }) => [id, updatedAt]));
    return pickups.map(({ id, studentId, updatedAt }) => ({
        pickupId: id,
        studentId,
        status: dismissalTimesById.has(id) ? 'awaiting' : 'clocked_in',
        outcome: null,
        updatedAt: dismissalTimesById.get(id) ?? updatedAt,
    }));
}

/** The ids of the `pickups` whose state already says what the clock-in would. */
async function listAgreeingPickupIds(context: Context, pickups: NamedPickup[]): Promise<string[]> {
    const arrivedIds = pickups
        .filter(({ status }) => status === 'arrived_home')
        .map(({ id }) => id);
    const events = await listPickupEvents(context, arrivedIds);
    const lastMovesById = new Map(events.map(({ pickupId, move }) => [pickupId, move]));
    return pickups
        .filter(
            ({ id, status }) =>
                AGREEING_STATUSES.includes(status) || lastMovesById.get(id) === 'drop',
        )
        .map(({ id }) => id);
}

/** Sorts the pickups that a clock-in did not move into successes and conflicts. */
async function diagnosePickups(
    context: Context,
    actor: Actor,
    { pickupIds, actionId, deviceTime }: ClockInRequest,
): Promise<ClockInResult> {
    const pickups = await listPickups(
        context,
        sql`id = ANY (${pickupIds}) AND school_id = ${actor.schoolId}`,
    );
    const timeProblem = findDeviceTimeProblem(context, actor, deviceTime);
    const timelyPickups = timeProblem ? [] : pickups.filter(({ date }) => date === actor.today);
    const acceptedIds = new Set([
        ...(await listReplayedPickupIds(context, pickupIds, actionId)),
        ...(await listAgreeingPickupIds(context, timelyPickups)),
    ]);

    const pickupsById = new Map(pickups.map((pickup) => [pickup.id, pickup]));
    const result: ClockInResult = { updates: [], conflicts: [] };
    for (const pickupId of pickupIds) {
        const pickup = pickupsById.get(pickupId);
        if (!pickup) {
            result.conflicts.push({ pickupId, message: NOT_ON_ROSTER_MESSAGE });
        } else if (acceptedIds.has(pickupId)) {
            result.updates.push({ ...pickup, pickupId });
        } else {
            const message = timeProblem ?? describeConflict(pickup, actor.today);
            result.conflicts.push({ pickupId, message });
        }
    }
    return result;
}

function assertNotRefused({ updates, conflicts }: ClockInResult): void {
    const [firstConflict] = conflicts;
    if (!firstConflict || updates.length > 0) return;
    if (conflicts.every(({ message }) => message === NOT_ON_ROSTER_MESSAGE)) {
        throw new ApiError('not_found', NOT_ON_ROSTER_MESSAGE);
    }
    if (conflicts.length === 1) throw new ApiError('conflict', firstConflict.message);
}

/** The server's most frequent write. When every pickup moves before its bell, it is one statement. */
export async function clockIn(
    context: Context,
    actor: Actor,
    request: ClockInRequest,
): Promise<ClockInResult> {
    const requestedIds = [...new Set(request.pickupIds)];
    const moved = findDeviceTimeProblem(context, actor, request.deviceTime)
        ? []
        : await moveToClockedIn(context, {
              ...request,
              schoolId: actor.schoolId,
              date: actor.today,
              pickupIds: requestedIds,
              actorId: actor.userId,
          });
    const updates = await dismissDuePickups(context, actor, moved);
    if (moved.length === requestedIds.length) return { updates, conflicts: [] };

    const movedIds = new Set(moved.map(({ id }) => id));
    const pickupIds = requestedIds.filter((id) => !movedIds.has(id));
    const diagnosis = await diagnosePickups(context, actor, { ...request, pickupIds });
    const result = { ...diagnosis, updates: [...updates, ...diagnosis.updates] };
    assertNotRefused(result);
    return result;
}
