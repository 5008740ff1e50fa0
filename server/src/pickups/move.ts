import { groupBy } from '../../../contract/collections';
import type { Context } from '../context';
import { emitMove } from './move-emit';
import {
    buildMoveStatement,
    type MoveAction,
    type MoveDetails,
    type MovedPickup,
    type MoveResult,
    type MoveRequest,
} from './move-statement';

export type { MovedPickup, MoveRequest };

/**
 * Makes every status move. One atomic statement checks the move, appends the event and stores the
 * guardians' notifications, so one child, a class and a batch of the bell each cost one round trip.
 * Returns the pickups that each of `actions` moved.
 */
export async function runMoveActions(
    context: Context,
    details: MoveDetails,
    actions: readonly MoveAction[],
): Promise<MovedPickup[][]> {
    const now = context.clock.now();
    const result = await context.database.queryOne<MoveResult>(
        buildMoveStatement(details, actions, now),
    );
    emitMove(context, details, result, now);
    const pickupsByActionIndex = groupBy(result.pickups, ({ actionIndex }) => actionIndex);
    return actions.map((_action, actionIndex) => pickupsByActionIndex.get(actionIndex) ?? []);
}

/** Returns the pickups that moved; the caller decides whether one that did not is a conflict. */
export async function movePickups(context: Context, request: MoveRequest): Promise<MovedPickup[]> {
    if (request.pickupIds.length === 0) return [];
    return (await runMoveActions(context, request, [request])).flat();
}

/** Makes whichever of `clock_in` and `dismiss` each pickup still lacks. Call it in a transaction. */
export async function advanceToAwaiting(
    context: Context,
    request: Omit<MoveRequest, 'move' | 'detail' | 'outcome'>,
): Promise<void> {
    await movePickups(context, { ...request, move: 'clock_in' });
    await movePickups(context, { ...request, move: 'dismiss' });
}
