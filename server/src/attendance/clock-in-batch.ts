import type { Context } from '../context';
import { batchCalls } from '../database/batching';
import { runMoveActions, type MovedPickup } from '../pickups/move';
import type { MoveAction } from '../pickups/move-statement';

type ClockInAction = MoveAction & { schoolId: string; date: string };

async function runClockIns(
    context: Context,
    actions: readonly ClockInAction[],
): Promise<MovedPickup[][]> {
    const [firstAction] = actions;
    if (!firstAction) return [];
    const { schoolId, date } = firstAction;
    return runMoveActions(context, { move: 'clock_in', schoolId, date }, actions);
}

/** Makes the `clock_in` move. A school's simultaneous clock-ins share one statement and one commit. */
export const moveToClockedIn = batchCalls(runClockIns, ({ schoolId, date }) => schoolId + date);
