import AsyncStorage from '@react-native-async-storage/async-storage';
import { createAsyncStoragePersister } from '@tanstack/query-async-storage-persister';
import {
    persistQueryClientRestore,
    persistQueryClientSave,
    type PersistQueryClientOptions,
} from '@tanstack/react-query-persist-client';
import Constants from 'expo-constants';
import { accountSchema, type Account } from '../../contract/session';
import { cacheStorage } from '../device/cache-storage';
import { queryClient } from './queryClient';

/** The roster is about a megabyte, and during a dismissal an event changes it every second. */
const EVENT_SAVE_DELAY_MS = 5000;

let stopPersisting: (() => void) | undefined;

const buildAccountKey = (sessionId: string): string => `session:${sessionId}:account`;
const buildQueriesKey = (sessionId: string): string => `session:${sessionId}:queries`;

export async function readCachedAccount(sessionId: string): Promise<Account | undefined> {
    const json = await AsyncStorage.getItem(buildAccountKey(sessionId));
    return accountSchema.safeParse(JSON.parse(json ?? 'null')).data;
}

export function writeCachedAccount(account: Account): Promise<void> {
    return AsyncStorage.setItem(buildAccountKey(account.sessionId), JSON.stringify(account));
}

/** The library's own subscription would rewrite the whole cache whenever any query changes state. */
function subscribeToPersistedChanges(save: () => void): () => void {
    let timer: ReturnType<typeof setTimeout> | undefined;

    function saveNow(): void {
        clearTimeout(timer);
        timer = undefined;
        save();
    }

    const unsubscribe = queryClient.getQueryCache().subscribe((event) => {
        const { isPersisted, isEventDriven } = event.query.meta ?? {};
        if (!isPersisted) return;
        const action = event.type === 'updated' ? event.action : undefined;
        if (isEventDriven && action?.type === 'success' && action.manual) {
            timer ??= setTimeout(saveNow, EVENT_SAVE_DELAY_MS);
        } else if (
            event.type === 'removed' ||
            action?.type === 'success' ||
            action?.type === 'setState'
        ) {
            saveNow();
        }
    });
    return () => {
        clearTimeout(timer);
        unsubscribe();
    };
}

/** Restores the queries marked `isPersisted`, and keeps saving them until `clearQueries`. */
export async function restorePersistedQueries(sessionId: string): Promise<void> {
    stopPersistingQueries();
    let isStopped = false;
    const storage = {
        getItem: cacheStorage.getItem,
        removeItem: cacheStorage.removeItem,
        // The persister throttles its writes, so one can still be due after sign-out.
        setItem: async (key: string, value: string) =>
            isStopped || cacheStorage.setItem(key, value),
    };
    const options: PersistQueryClientOptions = {
        queryClient,
        persister: createAsyncStoragePersister({ storage, key: buildQueriesKey(sessionId) }),
        buster: Constants.expoConfig?.version,
        hydrateOptions: { defaultOptions: { queries: { gcTime: Infinity } } },
        dehydrateOptions: {
            // A query whose refetch failed still holds the data that must stay readable.
            shouldDehydrateQuery: ({ meta, state }) =>
                !!meta?.isPersisted && state.data !== undefined,
        },
    };
    const unsubscribe = subscribeToPersistedChanges(() => void persistQueryClientSave(options));
    stopPersisting = () => {
        isStopped = true;
        unsubscribe();
    };
    // The library discards a cache that it cannot read.
    await persistQueryClientRestore(options).catch(() => {});
}

export function stopPersistingQueries(): void {
    stopPersisting?.();
}

export function clearQueries(): void {
    stopPersistingQueries();
    queryClient.clear();
}

export async function clearSessionCache(sessionId: string): Promise<void> {
    await Promise.all([
        AsyncStorage.removeItem(buildAccountKey(sessionId)),
        cacheStorage.removeItem(buildQueriesKey(sessionId)),
    ]);
}
