import type { PickupUpdate, ServerEvents, Topic } from '../../contract/realtime';
import {
    applyRosterUpdates,
    clearRosterUpdates,
    loadRoster,
    refetchRoster,
    removeOtherRosters,
} from './rosterCache';
import { subscribeToSocket } from './socket';

/** A bell sends one event for each student, and the roster is redrawn once for each batch. */
const BATCH_DELAY_MS = 50;
const ROSTER_TOPICS: readonly Topic[] = ['pickups', 'people', 'school'];

type DataChange = ServerEvents['data:changed'];
type Batcher<Item> = { add: (item: Item) => void; clear: () => void };

/** Passes items to `processBatch` in groups, one group at a time. */
function createBatcher<Item>(processBatch: (items: Item[]) => unknown): Batcher<Item> {
    const pendingItems: Item[] = [];
    let isDraining = false;

    async function drainItems(): Promise<void> {
        isDraining = true;
        while (pendingItems.length > 0) {
            await new Promise((resolve) => setTimeout(resolve, BATCH_DELAY_MS));
            if (pendingItems.length > 0) await processBatch(pendingItems.splice(0));
        }
        isDraining = false;
    }

    return {
        add: (item) => {
            pendingItems.push(item);
            if (!isDraining) void drainItems();
        },
        clear: () => void pendingItems.splice(0),
    };
}

/** Undefined when any of `changes` concerns the whole school. */
function mergeStudentIds(changes: DataChange[]): string[] | undefined {
    if (changes.some(({ studentIds }) => !studentIds)) return undefined;
    return [...new Set(changes.flatMap(({ studentIds }) => studentIds ?? []))];
}

/** Keeps the cached roster of `today` current from socket events. Returns the function that stops it. */
export function startRosterSync(userId: string, today: string): () => void {
    const updates = createBatcher<PickupUpdate>((batch) => applyRosterUpdates(userId, batch));
    const changes = createBatcher<DataChange>((batch) =>
        refetchRoster(userId, mergeStudentIds(batch)),
    );
    const cleanups = [
        subscribeToSocket('pickup:update', updates.add),
        subscribeToSocket('data:changed', (change) => {
            if (change.topics.some((topic) => ROSTER_TOPICS.includes(topic))) changes.add(change);
        }),
        updates.clear,
        changes.clear,
        clearRosterUpdates,
    ];
    removeOtherRosters(userId);
    void loadRoster(userId, today);
    return () => cleanups.forEach((cleanUp) => cleanUp());
}
