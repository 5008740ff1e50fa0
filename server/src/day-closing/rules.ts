import type { DayClosing, dayClosingEndpoints, Resolution } from '../../../contract/day-closing';
import type { EndpointInput } from '../../../contract/endpoint';
import { ApiError } from '../../../contract/errors';
import { formatCount } from '../../../contract/text';
import { assertUnrestricted } from '../access/restricted-employees';
import { requireSchoolRecords } from '../access/school-records';
import type { Context } from '../context';
import { movePickups, type MoveRequest } from '../pickups/move';
import { buildLateEntryPostscript } from '../pickups/move-notification';
import { lockPickups } from '../pickups/queries';
import { syncPickups } from '../pickups/sync';
import { rooms } from '../realtime/commands';
import type { Actor } from '../session/authenticate';
import { getDaySummary, listUnresolvedPickups, markDayClosed, markDayUnresolved } from './queries';

const MOVE_BY_RESOLUTION: Record<Resolution, Pick<MoveRequest, 'move' | 'outcome'>> = {
    absent: { move: 'cancel', outcome: 'absent' },
    walked_home: { move: 'cancel', outcome: 'walked_home' },
    other: { move: 'cancel', outcome: 'other' },
    dropped_off: { move: 'drop' },
    returned_to_school: { move: 'return_to_school' },
};

export async function getDayClosing(
    context: Context,
    schoolId: string,
    date: string,
): Promise<DayClosing> {
    const summary = await getDaySummary(context, schoolId, date);
    return {
        ...summary,
        date,
        unresolvedPickups: await listUnresolvedPickups(context, schoolId, date),
    };
}

export async function resolvePickups(
    transaction: Context,
    actor: Actor,
    {
        date,
        pickupIds,
        resolution,
        reason,
    }: EndpointInput<typeof dayClosingEndpoints.resolvePickups>,
): Promise<{ resolvedCount: number }> {
    await requireSchoolRecords(transaction, actor.schoolId, 'pickups', pickupIds);
    const pickups = await lockPickups(transaction, actor.schoolId, pickupIds);
    assertUnrestricted(
        actor,
        pickups.map(({ studentId }) => studentId),
    );
    const moved = await movePickups(transaction, {
        ...MOVE_BY_RESOLUTION[resolution],
        schoolId: actor.schoolId,
        date,
        pickupIds,
        actorId: actor.userId,
        reason,
        postscript: buildLateEntryPostscript(date),
    });
    if (resolution === 'returned_to_school') {
        // The plan is frozen while a child is aboard, so it may have missed a change.
        const studentIds = moved.map(({ studentId }) => studentId);
        await syncPickups(transaction, actor.schoolId, studentIds);
    }
    return { resolvedCount: moved.length };
}

export async function closeDay(context: Context, actor: Actor, date: string): Promise<void> {
    const { pickupCount, unresolvedPickups, hasNoAttendance } = await getDayClosing(
        context,
        actor.schoolId,
        date,
    );
    if (pickupCount === 0) throw new ApiError('conflict', 'There was no dismissal on that date.');
    if (unresolvedPickups.length > 0 && !hasNoAttendance) {
        const subject = formatCount(
            unresolvedPickups.length,
            'child still needs',
            'children still need',
        );
        throw new ApiError('conflict', `${subject} an answer.`);
    }
    await markDayClosed(context, actor, date);
    context.realtime.invalidate([rooms.forAdmins(actor.schoolId)], ['school']);
}

/** Call it after correcting a pickup of an earlier `date`, which may need an answer again. */
export async function reopenEndedDay(
    context: Context,
    schoolId: string,
    date: string,
): Promise<void> {
    await markDayUnresolved(context, schoolId, date);
    context.realtime.invalidate([rooms.forAdmins(schoolId)], ['school']);
}
