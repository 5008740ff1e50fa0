import fc from 'fast-check';
import { afterEach, expect, test, vi } from 'vitest';
import type { PickupUpdate } from '../../../contract/realtime';
import { coalesceUpdates } from '../../../server/src/realtime/update-coalescer';

afterEach(() => vi.useRealTimers());

test('every update is sent once and in order, however the moves are spaced', () => {
    vi.useFakeTimers();
    fc.assert(
        fc.property(fc.array(fc.nat(600)), (gapsMs) => {
            const sentIds: string[] = [];
            const emitUpdates = coalesceUpdates((_room, updates) =>
                sentIds.push(...updates.map(({ pickupId }) => pickupId)),
            );

            gapsMs.forEach((gapMs, index) => {
                emitUpdates('staff:1', [{ pickupId: String(index) } as PickupUpdate]);
                vi.advanceTimersByTime(gapMs);
            });
            vi.advanceTimersByTime(250);

            expect(sentIds).toEqual(gapsMs.map((_gapMs, index) => String(index)));
        }),
    );
});
