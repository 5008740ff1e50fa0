import type { NotificationKind } from '../../../contract/notification';
import type { CancelOutcome, PickupMove } from '../../../contract/pickup-status';
import { formatDateInText } from '../../../contract/school-time';

/** The body is the student's name, `predicate`, and then the move's `detail`. */
type MoveNotification = { kind: NotificationKind; predicate: string };

const STILL_AT_SCHOOL = 'is still at school. The last update was a mistake';

const NOTIFICATION_BY_MOVE: Record<Exclude<PickupMove, 'cancel'>, MoveNotification> = {
    clock_in: { kind: 'status_change', predicate: 'is clocked in at school' },
    dismiss: { kind: 'status_change', predicate: 'is awaiting pickup' },
    verify: { kind: 'status_change', predicate: 'is cleared to leave' },
    revoke_verification: {
        kind: 'status_change',
        predicate: 'has not left and is awaiting pickup',
    },
    release: { kind: 'release', predicate: 'left school' },
    emergency_release: { kind: 'release', predicate: 'left school' },
    restricted_release: { kind: 'release', predicate: 'left school' },
    confirm_arrival: { kind: 'status_change', predicate: 'has arrived home' },
    board: { kind: 'boarding', predicate: 'is on board' },
    drop: { kind: 'drop_off', predicate: 'was dropped off' },
    return_to_school: { kind: 'late_pickup', predicate: 'is back at school and awaiting pickup' },
    reinstate: { kind: 'correction', predicate: 'is at school after all, and is clocked in' },
    undo_clock_in: { kind: 'correction', predicate: 'was clocked in by mistake' },
    undo_release: { kind: 'correction', predicate: STILL_AT_SCHOOL },
    undo_arrival: { kind: 'correction', predicate: 'was marked as home by mistake' },
    undo_board: { kind: 'correction', predicate: STILL_AT_SCHOOL },
    undo_drop: { kind: 'correction', predicate: 'is still on board. The drop-off was a mistake' },
    undo_cancel_to_scheduled: { kind: 'correction', predicate: 'is expected at school after all' },
    undo_cancel_to_clocked_in: { kind: 'correction', predicate: STILL_AT_SCHOOL },
    undo_cancel_to_awaiting: { kind: 'correction', predicate: STILL_AT_SCHOOL },
};

const NOTIFICATION_BY_OUTCOME: Record<CancelOutcome, MoveNotification> = {
    absent: { kind: 'status_change', predicate: 'is marked absent' },
    walked_home: { kind: 'release', predicate: 'was signed out to walk home' },
    other: { kind: 'status_change', predicate: 'had their pickup cancelled by the school' },
};

export function getMoveNotification(move: PickupMove, outcome?: CancelOutcome): MoveNotification {
    return move === 'cancel'
        ? NOTIFICATION_BY_OUTCOME[outcome ?? 'other']
        : NOTIFICATION_BY_MOVE[move];
}

/** Without it, "left school" would read as happening now. */
export function buildLateEntryPostscript(date: string): string {
    return `The office recorded this afterwards, for ${formatDateInText(date)}.`;
}

/** For an undo on an earlier `date`, where "is still at school" would be false. */
export function buildLateUndoWording(date: string): { predicate: string; postscript: string } {
    return {
        predicate: 'had a step on their pickup record undone',
        postscript: buildLateEntryPostscript(date),
    };
}
