import { z } from 'zod';

export const pickupStatusSchema = z.enum([
    'scheduled',
    'clocked_in',
    'awaiting',
    'verified',
    'released',
    'on_bus',
    'arrived_home',
    'cancelled',
]);
export type PickupStatus = z.infer<typeof pickupStatusSchema>;

export const cancelOutcomeSchema = z.enum(['absent', 'walked_home', 'other']);
export type CancelOutcome = z.infer<typeof cancelOutcomeSchema>;

type StatusTransition = { from: readonly PickupStatus[]; to: PickupStatus };

/** The whole state machine. `released` is reachable only from `verified` or by an emergency. */
export const PICKUP_MOVES = {
    clock_in: { from: ['scheduled'], to: 'clocked_in' },
    dismiss: { from: ['clocked_in'], to: 'awaiting' },
    verify: { from: ['awaiting'], to: 'verified' },
    revoke_verification: { from: ['verified'], to: 'awaiting' },
    release: { from: ['verified'], to: 'released' },
    emergency_release: { from: ['awaiting'], to: 'released' },
    restricted_release: { from: ['awaiting'], to: 'released' },
    confirm_arrival: { from: ['released'], to: 'arrived_home' },
    board: { from: ['awaiting'], to: 'on_bus' },
    drop: { from: ['on_bus'], to: 'arrived_home' },
    return_to_school: { from: ['on_bus'], to: 'awaiting' },
    cancel: { from: ['scheduled', 'clocked_in', 'awaiting', 'verified'], to: 'cancelled' },
    reinstate: { from: ['cancelled'], to: 'clocked_in' },
    undo_clock_in: { from: ['clocked_in', 'awaiting'], to: 'scheduled' },
    undo_release: { from: ['released'], to: 'awaiting' },
    undo_arrival: { from: ['arrived_home'], to: 'released' },
    undo_board: { from: ['on_bus'], to: 'awaiting' },
    undo_drop: { from: ['arrived_home'], to: 'on_bus' },
    undo_cancel_to_scheduled: { from: ['cancelled'], to: 'scheduled' },
    undo_cancel_to_clocked_in: { from: ['cancelled'], to: 'clocked_in' },
    undo_cancel_to_awaiting: { from: ['cancelled'], to: 'awaiting' },
} as const satisfies Record<string, StatusTransition>;

export type PickupMove = keyof typeof PICKUP_MOVES;
export const pickupMoveSchema = z.enum(Object.keys(PICKUP_MOVES) as PickupMove[]);

export const CORRECTION_MOVES = pickupMoveSchema.options.filter(
    (move) => move.startsWith('undo_') || move === 'reinstate',
);

export function canMove(status: PickupStatus, move: PickupMove): boolean {
    const transition: StatusTransition = PICKUP_MOVES[move];
    return transition.from.includes(status);
}

/** The school still has to hand the child over or account for them. */
export const OPEN_STATUSES: readonly PickupStatus[] = PICKUP_MOVES.cancel.from;

/** The child has been handed over, so the pickup's plan no longer changes. */
export const DEPARTED_STATUSES: readonly PickupStatus[] = ['released', 'on_bus', 'arrived_home'];

/** The day cannot be closed while a pickup has one of these. */
export const UNRESOLVED_STATUSES: readonly PickupStatus[] = [...OPEN_STATUSES, 'on_bus'];

/** The child is known to be in the building. */
export const PRESENT_STATUSES: readonly PickupStatus[] = ['clocked_in', 'awaiting', 'verified'];
