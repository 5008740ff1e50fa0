import type { CancelOutcome, PickupMove, PickupStatus } from './pickup-status';
import type { PickupEvent } from './pickups';

const LABEL_BY_STATUS: Record<PickupStatus, string> = {
    scheduled: 'Scheduled',
    clocked_in: 'Clocked in',
    awaiting: 'Awaiting pickup',
    verified: 'Verified',
    released: 'Released',
    on_bus: 'On the bus',
    arrived_home: 'Arrived home',
    cancelled: 'Cancelled',
};

const LABEL_BY_OUTCOME: Record<CancelOutcome, string> = {
    absent: 'Absent',
    walked_home: 'Walked home',
    other: 'Cancelled',
};

/** Moves that the name of their new status would not explain. */
const LABEL_BY_MOVE: Partial<Record<PickupMove, string>> = {
    revoke_verification: 'Not released',
    emergency_release: 'Released without a code',
    restricted_release: 'Released without permission',
    drop: 'Dropped off',
    return_to_school: 'Taken back to school',
    reinstate: 'Found at school',
    undo_clock_in: 'Clock-in undone',
    undo_release: 'Release undone',
    undo_arrival: 'Arrival undone',
    undo_board: 'Boarding undone',
    undo_drop: 'Drop-off undone',
    undo_cancel_to_scheduled: 'Cancellation undone',
    undo_cancel_to_clocked_in: 'Cancellation undone',
    undo_cancel_to_awaiting: 'Cancellation undone',
};

export function getPickupStatusLabel(status: PickupStatus, outcome: CancelOutcome | null): string {
    return outcome ? LABEL_BY_OUTCOME[outcome] : LABEL_BY_STATUS[status];
}

export function getEventLabel(event: Pick<PickupEvent, 'move' | 'toStatus' | 'outcome'>): string {
    return LABEL_BY_MOVE[event.move] ?? getPickupStatusLabel(event.toStatus, event.outcome);
}
