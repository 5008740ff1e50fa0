import { QueryCache, QueryClient, type QueryKey } from '@tanstack/react-query';
import { ApiError } from '../../contract/errors';
import type { Topic } from '../../contract/realtime';
import { useConnectionStore } from '../state/connectionStore';
import { ConnectionError } from './httpClient';
import { showErrorToast } from './toasts';

/** A bell sends a thousand events, so refetches after the first are spaced by this interval. */
const INVALIDATION_INTERVAL_MS = 500;
const FAILED_FETCH_RETRY_DELAY_MS = 5000;

/** `pickup_status` is raised on the device, by every `pickup:update`. */
export type QueryTopic = Topic | 'pickup_status';

export type QueryMeta = {
    topics?: QueryTopic[];
    /** Kept on the device until sign-out, so that it is readable offline. */
    isPersisted?: boolean;
    /** Kept current by socket events alone, because it is too large to refetch after every save. */
    isEventDriven?: boolean;
    /** Fetched whichever screen is open, so a failure shows no toast. */
    isBackground?: boolean;
};

declare module '@tanstack/react-query' {
    interface Register {
        queryMeta: QueryMeta;
    }
}

/** Holds a query from its first transient failure until its next successful fetch. */
const retryTimersByQuery = new WeakMap<object, ReturnType<typeof setTimeout>>();

function isLive(): boolean {
    return useConnectionStore.getState().status === 'live';
}

function isTransientError(error: Error): boolean {
    return (
        error instanceof ConnectionError || (error instanceof ApiError && error.code === 'internal')
    );
}

function cancelRetry(query: object): void {
    clearTimeout(retryTimersByQuery.get(query));
    retryTimersByQuery.delete(query);
}

/**
 * No later event repeats the changes that a failed fetch missed. `refetchInterval` would not do,
 * because each live update of the data restarts it. While offline, the reconnect refetches instead.
 */
function scheduleRetry(query: { queryKey: QueryKey }): void {
    const delayMs = FAILED_FETCH_RETRY_DELAY_MS * (1 + Math.random());
    const filters = { queryKey: query.queryKey, exact: true };
    const timer = setTimeout(() => {
        if (isLive()) void queryClient.invalidateQueries(filters, { cancelRefetch: false });
    }, delayMs);
    retryTimersByQuery.set(query, timer);
}

export const queryClient = new QueryClient({
    queryCache: new QueryCache({
        onError: (error, query) => {
            const isShownByBanner = error instanceof ConnectionError && !isLive();
            const isRepeated = isTransientError(error) && retryTimersByQuery.has(query);
            const isOnScreen = query.getObserversCount() > 0 && !query.meta?.isBackground;
            if (isOnScreen && !isShownByBanner && !isRepeated) showErrorToast(error);
            cancelRetry(query);
            if (isTransientError(error)) scheduleRetry(query);
        },
        onSuccess: (_data, query) => cancelRetry(query),
    }),
    // The library would otherwise hold a call while offline and send it later, unasked.
    defaultOptions: {
        queries: { networkMode: 'always', retry: false, refetchOnWindowFocus: false },
        mutations: { networkMode: 'always', gcTime: 0 },
    },
});

export function buildQueryKey(
    apiFunction: { path: string },
    userId: string | undefined,
    input: unknown,
): QueryKey {
    return [apiFunction.path, userId, input];
}

/**
 * A response already in flight may predate the change. The library restarts a refetch but reuses a
 * first fetch, so those are awaited and then repeated.
 */
async function invalidateWhere(isMatch: (meta: QueryMeta) => boolean): Promise<void> {
    const queries = queryClient
        .getQueryCache()
        .findAll({ predicate: ({ meta }) => isMatch(meta ?? {}) });
    await Promise.all(
        queries.map(async ({ queryKey, state, promise }) => {
            if (state.data === undefined) await promise?.catch(() => {});
            await queryClient.invalidateQueries({ queryKey, exact: true });
        }),
    );
}

export function invalidateAllQueries(): Promise<void> {
    return invalidateWhere(() => true);
}

export function invalidateAfterSave(): Promise<void> {
    return invalidateWhere((meta) => !meta.isEventDriven);
}

const pendingTopics = new Set<QueryTopic>();
let isInvalidating = false;

export async function invalidateTopics(topics: QueryTopic[]): Promise<void> {
    topics.forEach((topic) => pendingTopics.add(topic));
    if (isInvalidating) return;
    isInvalidating = true;
    while (pendingTopics.size > 0) {
        const dueTopics = new Set(pendingTopics);
        pendingTopics.clear();
        await invalidateWhere(
            (meta) => meta.topics?.some((topic) => dueTopics.has(topic)) ?? false,
        );
        await new Promise((resolve) => setTimeout(resolve, INVALIDATION_INTERVAL_MS));
    }
    isInvalidating = false;
}
