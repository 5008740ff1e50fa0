import fc from 'fast-check';
import { expect, test } from 'vitest';
import {
    canMove,
    PICKUP_MOVES,
    pickupMoveSchema,
    type PickupMove,
} from '../../../contract/pickup-status';
import type { PickupEvent } from '../../../contract/pickups';
import { findUndo, isEventUndone } from '../../../server/src/attendance/correction-rules';

const FORWARD_MOVES = pickupMoveSchema.options.filter((move) => !move.startsWith('undo_'));

const getStatus = (events: PickupEvent[]) => events.at(-1)?.toStatus ?? 'scheduled';

function appendMove(events: PickupEvent[], move: PickupMove) {
    const event = {
        id: events.length,
        move,
        fromStatus: getStatus(events),
        toStatus: PICKUP_MOVES[move].to,
    };
    return [...events, event as PickupEvent];
}

/** Each number picks one of the moves that are possible at that point, an undo included. */
const historyArbitrary = fc.array(fc.nat(), { maxLength: 20, size: 'max' }).map((choices) =>
    choices.reduce<PickupEvent[]>((events, choice) => {
        const forwardMoves = FORWARD_MOVES.filter((move) => canMove(getStatus(events), move));
        const moves = forwardMoves.concat(findUndo(events)?.move ?? []);
        return appendMove(events, moves[choice % moves.length]!);
    }, []),
);

test('an undo restores the status before its move, but never a verification', () => {
    fc.assert(
        fc.property(historyArbitrary, (events) => {
            const undo = findUndo(events);
            fc.pre(undo !== null);

            const { fromStatus } = undo.event;
            expect(PICKUP_MOVES[undo.move].to).toBe(
                fromStatus === 'verified' ? 'awaiting' : fromStatus,
            );
        }),
        { numRuns: 500 },
    );
});

test('an undone event is recognised as undone and is not offered again', () => {
    fc.assert(
        fc.property(historyArbitrary, (events) => {
            const undo = findUndo(events);
            fc.pre(undo !== null);

            const correctedEvents = appendMove(events, undo.move);

            expect(isEventUndone(correctedEvents, undo.event.id)).toBe(true);
            expect(findUndo(correctedEvents)?.event.id).not.toBe(undo.event.id);
        }),
        { numRuns: 500 },
    );
});
