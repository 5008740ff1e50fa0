import AsyncStorage from '@react-native-async-storage/async-storage';
import { createAsyncStoragePersister } from '@tanstack/query-async-storage-persister';
import { persistQueryClient } from '@tanstack/react-query-persist-client';
import Constants from 'expo-constants';
import { accountSchema, type Account } from '../../contract/session';
import { queryClient } from './queryClient';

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

/** Restores the queries marked `isPersisted`, and keeps saving them until `clearQueries`. */
export async function restorePersistedQueries(sessionId: string): Promise<void> {
    stopPersistingQueries();
    let isStopped = false;
    const storage = {
        getItem: AsyncStorage.getItem,
        removeItem: AsyncStorage.removeItem,
        // The persister throttles its writes, so one can still be due after sign-out.
        setItem: async (key: string, value: string) =>
            isStopped || AsyncStorage.setItem(key, value),
    };
    const [unsubscribe, restoration] = persistQueryClient({
        queryClient,
        persister: createAsyncStoragePersister({ storage, key: buildQueriesKey(sessionId) }),
        buster: Constants.expoConfig?.version,
        hydrateOptions: { defaultOptions: { queries: { gcTime: Infinity } } },
        dehydrateOptions: {
            // A query whose refetch failed still holds the data that must stay readable.
            shouldDehydrateQuery: ({ meta, state }) =>
                !!meta?.isPersisted && state.data !== undefined,
        },
    });
    stopPersisting = () => {
        isStopped = true;
        unsubscribe();
    };
    // The library discards a cache that it cannot read.
    await restoration.catch(() => {});
}

export function stopPersistingQueries(): void {
    stopPersisting?.();
}

export function clearQueries(): void {
    stopPersistingQueries();
    queryClient.clear();
}

export function clearSessionCache(sessionId: string): Promise<void> {
    return AsyncStorage.multiRemove([buildAccountKey(sessionId), buildQueriesKey(sessionId)]);
}
