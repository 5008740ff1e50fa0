import { selectDefaultCalls, type LinePosition } from '../../../contract/car-line';
import { ApiError } from '../../../contract/errors';
import { assertUnrestricted } from '../access/restricted-employees';
import type { Sweep } from '../background/sweeps';
import type { Context } from '../context';
import { sql, type Sql } from '../database/database';
import { runTransaction } from '../database/transaction';
import { rooms } from '../realtime/commands';
import type { Actor } from '../session/authenticate';
import { deleteEntries, HAS_NO_LIVE_CALL, upsertEntry } from './entry-queries';
import { findLinePosition, listCallablePickups, listGates, type CallablePickup } from './queries';

type Arrival = {
    holderId: string;
    gate: string;
    /** Children whom the holder asked for. */
    studentIds?: string[];
    /** Also calls the children of `selectDefaultCalls`. */
    includesDefaults: boolean;
};

const NOBODY_TO_CALL_MESSAGE = 'There is no child at school for this person to collect.';

function invalidateLine(
    context: Context,
    schoolId: string,
    studentIds: string[],
    holderIds: string[],
): void {
    context.realtime.invalidate([rooms.forStaff(schoolId)], ['car_line'], studentIds);
    context.realtime.invalidate(holderIds.map(rooms.forUser), ['car_line']);
}

/** Deletes the entries that match `filter`, and returns how many there were. */
export async function removeEntries(context: Context, filter: Sql): Promise<number> {
    const entries = await deleteEntries(context, filter);
    for (const { schoolId, studentIds, affectedHolderIds } of entries) {
        invalidateLine(context, schoolId, studentIds, affectedHolderIds);
    }
    return entries.length;
}

function selectCalls(
    callable: CallablePickup[],
    { studentIds = [], includesDefaults }: Arrival,
    now: Date,
): CallablePickup[] {
    const requested = callable.filter(({ studentId }) => studentIds.includes(studentId));
    if (requested.length < new Set(studentIds).size) {
        throw new ApiError(
            'conflict',
            'This child has left, or cannot be collected by this person today.',
        );
    }
    return includesDefaults ? [...requested, ...selectDefaultCalls(callable, now)] : requested;
}

export function joinCarLine(
    context: Context,
    actor: Actor,
    arrival: Arrival,
): Promise<LinePosition> {
    const { holderId, gate } = arrival;
    return runTransaction(context, async (transaction) => {
        if (!(await listGates(transaction, actor)).includes(gate)) {
            throw new ApiError('conflict', 'This gate is no longer in use. Choose another.');
        }
        const callable = await listCallablePickups(transaction, actor, holderId);
        const calls = selectCalls(callable, arrival, transaction.clock.now());
        const studentIds = calls.map(({ studentId }) => studentId);
        assertUnrestricted(actor, studentIds);
        // A change of gate, or a second trip, starts at the back of the line.
        await removeEntries(
            transaction,
            sql`holder_id = ${holderId} AND (gate <> ${gate} OR ${HAS_NO_LIVE_CALL})`,
        );
        const pickupIds = calls.map(({ pickupId }) => pickupId);
        await upsertEntry(transaction, actor, { holderId, gate, pickupIds });

        const position = await findLinePosition(transaction, holderId, actor.today);
        if (!position) throw new ApiError('conflict', NOBODY_TO_CALL_MESSAGE);
        invalidateLine(transaction, actor.schoolId, studentIds, [holderId]);
        return position;
    });
}

/** Moves the line up, so that no release, absence or custody change has to know about it. */
export const carLineSweep: Sweep = {
    name: 'car-line',
    intervalMs: 2000,
    run: (context) =>
        removeEntries(
            context,
            sql`${HAS_NO_LIVE_CALL} OR date < (
                SELECT (${context.clock.now()}::timestamptz AT TIME ZONE timezone)::date
                FROM schools WHERE id = entries.school_id
            )`,
        ),
};
