import AsyncStorage from '@react-native-async-storage/async-storage';
import fc from 'fast-check';
import { ActionQueue } from '../../src/services/actionQueue';
import { readActions, type StoredAction } from '../../src/services/offlineQueueStorage';

const authId = 'auth-id';

const tabIndexArbitrary = fc.constantFrom(0, 1);
const stepArbitrary = fc.oneof(
    fc.record({
        type: fc.constant('enqueue'),
        tabIndex: tabIndexArbitrary,
        isRefused: fc.boolean(),
    }),
    fc.record({ type: fc.constant('restart'), tabIndex: tabIndexArbitrary }),
    fc.record({ type: fc.constant('wait'), durationMs: fc.nat(3000) }),
);
const deliveryArbitrary = fc.record({
    failure: fc.constantFrom('none', 'lost_request', 'lost_reply'),
    latencyMs: fc.nat(2000),
});

type Delivery = { failure: string; latencyMs: number };

/** Applies each action id once, as the real server does. After `deliveries`, every call succeeds. */
function createServer(deliveries: Delivery[]) {
    const remainingDeliveries = [...deliveries];
    const pickupIdsByActionId = new Map<string, string>();

    async function send({ actionId, targets }: StoredAction) {
        const { failure, latencyMs } = remainingDeliveries.shift() ?? {};
        await new Promise((resolve) => setTimeout(resolve, latencyMs));
        if (failure === 'lost_request') throw new Error('Request lost');
        pickupIdsByActionId.set(actionId, targets[0]!.pickupId);
        if (failure === 'lost_reply') throw new Error('Reply lost');
        const refusedTargets = targets.filter(({ pickupId }) => pickupId.startsWith('refused'));
        return refusedTargets.map((target) => ({ ...target, message: 'Refused' }));
    }

    return { send, listReceivedIds: () => [...pickupIdsByActionId.values()] };
}

function openTab({ send }: ReturnType<typeof createServer>) {
    const queue = new ActionQueue({ authId, send, onActionsChange() {}, onRetryingChange() {} });
    void queue.replay();
    return queue;
}

test('across two tabs, restarts and lost calls, each action takes effect once and in order', async () => {
    const property = fc.asyncProperty(
        fc.array(stepArbitrary, { maxLength: 25, size: 'max' }),
        fc.array(deliveryArbitrary, { maxLength: 20, size: 'max' }),
        async (steps, deliveries) => {
            await AsyncStorage.clear();
            const server = createServer(deliveries);
            const tabs = [openTab(server), openTab(server)];
            const enqueuedIds: string[] = [];

            for (const step of steps) {
                if (step.type === 'wait') {
                    await jest.advanceTimersByTimeAsync(step.durationMs);
                } else if (step.type === 'restart') {
                    tabs[step.tabIndex]!.stop();
                    tabs[step.tabIndex] = openTab(server);
                } else {
                    const pickupId = `${step.isRefused ? 'refused' : 'accepted'}-${enqueuedIds.length}`;
                    enqueuedIds.push(pickupId);
                    await tabs[step.tabIndex]!.enqueue('user-id', {
                        kind: 'clock_in',
                        targets: [{ pickupId, studentName: 'Maya Okafor' }],
                    });
                }
            }
            await jest.runAllTimersAsync();

            const storedActions = await readActions(authId);
            expect(server.listReceivedIds()).toEqual(enqueuedIds);
            expect(storedActions.map(({ conflicts }) => conflicts[0]?.pickupId)).toEqual(
                enqueuedIds.filter((id) => id.startsWith('refused')),
            );
        },
    );

    await fc.assert(property, { numRuns: 40 });
});

test('actions enqueued in the same tick are all sent, in order', async () => {
    const server = createServer([]);
    const queue = openTab(server);
    const pickupIds = ['first', 'second', 'third'];

    for (const pickupId of pickupIds) {
        void queue.enqueue('user-id', {
            kind: 'clock_in',
            targets: [{ pickupId, studentName: 'Maya Okafor' }],
        });
    }
    await jest.runAllTimersAsync();

    expect(server.listReceivedIds()).toEqual(pickupIds);
});

test('each successful send resets the retry delay', async () => {
    const pickupIds = ['first', 'second', 'third', 'fourth', 'fifth'];
    const failures = pickupIds.flatMap(() => ['lost_request', 'none']);
    const server = createServer(failures.map((failure) => ({ failure, latencyMs: 0 })));
    const queue = openTab(server);

    for (const pickupId of pickupIds) {
        void queue.enqueue('user-id', {
            kind: 'clock_in',
            targets: [{ pickupId, studentName: 'Maya Okafor' }],
        });
    }
    await jest.advanceTimersByTimeAsync(6000);

    expect(server.listReceivedIds()).toEqual(pickupIds);
});
