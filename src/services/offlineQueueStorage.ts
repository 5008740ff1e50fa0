import AsyncStorage from '@react-native-async-storage/async-storage';
import { z } from 'zod';

/** Raise it when `storedActionSchema` changes, and convert the older records when reading. */
export const QUEUE_FORMAT_VERSION = 1;

const targetSchema = z.object({ pickupId: z.string(), studentName: z.string() });

const actionRequestSchema = z.discriminatedUnion('kind', [
    z.object({ kind: z.literal('clock_in'), targets: z.array(targetSchema) }),
    z.object({
        kind: z.enum(['board', 'drop', 'unmet']),
        runId: z.string(),
        targets: z.tuple([targetSchema]),
    }),
]);
export type ActionRequest = z.infer<typeof actionRequestSchema>;
export type ActionKind = ActionRequest['kind'];

const conflictSchema = targetSchema.extend({ message: z.string() });
export type ActionConflict = z.infer<typeof conflictSchema>;

const storedActionSchema = actionRequestSchema.and(
    z.object({
        version: z.literal(QUEUE_FORMAT_VERSION),
        actionId: z.string(),
        authId: z.string(),
        userId: z.string(),
        /** Orders the queue. `deviceTime` cannot, because a clock correction can move it back. */
        sequence: z.number(),
        deviceTime: z.string(),
        /** Empty while the action waits. A refused action is kept only to show these. */
        conflicts: z.array(conflictSchema),
    }),
);
export type StoredAction = z.infer<typeof storedActionSchema>;

const buildKeyPrefix = (authId: string): string => `offline-queue:${authId}:`;

/** Each action has its own key, so that two browser tabs never overwrite each other's actions. */
const buildKey = ({ authId, actionId }: StoredAction): string => buildKeyPrefix(authId) + actionId;

/** An unreadable record is skipped and left in storage, so that it blocks no other action. */
function parseAction(json: string | null): StoredAction | undefined {
    try {
        return storedActionSchema.parse(JSON.parse(json ?? ''));
    } catch {
        return undefined;
    }
}

/** One account's actions, oldest first. */
export async function readActions(authId: string): Promise<StoredAction[]> {
    const allKeys = await AsyncStorage.getAllKeys();
    const keys = allKeys.filter((key) => key.startsWith(buildKeyPrefix(authId)));
    if (keys.length === 0) return [];
    const entries = await AsyncStorage.multiGet(keys);
    return entries
        .flatMap(([, json]) => parseAction(json) ?? [])
        .sort((first, second) => first.sequence - second.sequence);
}

export function writeAction(action: StoredAction): Promise<void> {
    return AsyncStorage.setItem(buildKey(action), JSON.stringify(action));
}

export function deleteAction(action: StoredAction): Promise<void> {
    return AsyncStorage.removeItem(buildKey(action));
}
