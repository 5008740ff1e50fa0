import type { Context } from '../context';
import { emitMove } from './move-emit';
import {
    buildMoveStatement,
    type MovedPickup,
    type MoveResult,
    type MoveRequest,
} from './move-statement';

export type { MovedPickup, MoveRequest };

/**
 * Makes every status move. One atomic statement checks the move, appends the event and stores the
 * guardians' notifications, so one child, a class and the bell each cost one round trip.
 * Returns the pickups that moved; the caller decides whether one that did not is a conflict.
 */
export async function movePickups(context: Context, request: MoveRequest): Promise<MovedPickup[]> {
    if (request.pickupIds.length === 0) return [];
    const now = context.clock.now();
    const result = await context.database.queryOne<MoveResult>(buildMoveStatement(request, now));
    emitMove(context, request, result, now);
    return result.pickups;
}

/** Makes whichever of `clock_in` and `dismiss` each pickup still lacks. Call it in a transaction. */
export async function advanceToAwaiting(
    context: Context,
    request: Omit<MoveRequest, 'move' | 'detail' | 'outcome'>,
): Promise<void> {
    await movePickups(context, { ...request, move: 'clock_in' });
    await movePickups(context, { ...request, move: 'dismiss' });
}
