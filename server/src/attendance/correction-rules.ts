import { CORRECTION_WINDOW_MINUTES } from '../../../contract/corrections';
import { canMove, type PickupMove, type PickupStatus } from '../../../contract/pickup-status';
import type { PickupEvent } from '../../../contract/pickups';
import { addMinutes } from '../../../contract/school-time';
import type { Actor } from '../session/authenticate';

export type Undo = { event: PickupEvent; move: PickupMove };

const UNDO_BY_MOVE: Partial<Record<PickupMove, PickupMove>> = {
    clock_in: 'undo_clock_in',
    release: 'undo_release',
    emergency_release: 'undo_release',
    restricted_release: 'undo_release',
    confirm_arrival: 'undo_arrival',
    board: 'undo_board',
    drop: 'undo_drop',
};

const UNDO_CANCEL_BY_PREVIOUS_STATUS: Partial<Record<PickupStatus, PickupMove>> = {
    scheduled: 'undo_cancel_to_scheduled',
    clocked_in: 'undo_cancel_to_clocked_in',
    awaiting: 'undo_cancel_to_awaiting',
    verified: 'undo_cancel_to_awaiting',
};

/** These are never undone themselves, and do not protect the move before them from an undo. */
const INTERMEDIATE_MOVES: readonly PickupMove[] = ['dismiss', 'verify', 'revoke_verification'];

/** Replays one pickup's `events` as a stack, from which each undo pops the move that it corrected. */
function replayEvents(events: PickupEvent[]): { effective: PickupEvent[]; undone: PickupEvent[] } {
    const effective: PickupEvent[] = [];
    const undone: PickupEvent[] = [];
    for (const event of events) {
        if (event.move.startsWith('undo_')) undone.push(...effective.splice(-1));
        else if (!INTERMEDIATE_MOVES.includes(event.move)) effective.push(event);
    }
    return { effective, undone };
}

export function isEventUndone(events: PickupEvent[], eventId: number): boolean {
    return replayEvents(events).undone.some(({ id }) => id === eventId);
}

/** The last effective move among one pickup's `events`, with the move that steps it back. */
export function findUndo(events: PickupEvent[]): Undo | null {
    const event = replayEvents(events).effective.at(-1);
    const status = events.at(-1)?.toStatus;
    if (!event || !status) return null;
    const move =
        event.move === 'cancel'
            ? UNDO_CANCEL_BY_PREVIOUS_STATUS[event.fromStatus]
            : UNDO_BY_MOVE[event.move];
    return move && canMove(status, move) ? { event, move } : null;
}

/** Null for an admin, whose right does not expire. */
export function getUndoDeadline(actor: Actor, event: PickupEvent): Date | null {
    if (actor.role === 'admin') return null;
    return addMinutes(new Date(event.serverTime), CORRECTION_WINDOW_MINUTES);
}

export function mayUndo(actor: Actor, event: PickupEvent, now: Date): boolean {
    const deadline = getUndoDeadline(actor, event);
    return deadline === null || (event.actorId === actor.userId && now <= deadline);
}
