import { QueryCache, QueryClient, type QueryKey } from '@tanstack/react-query';
import type { Topic } from '../../contract/realtime';
import { useConnectionStore } from '../state/connectionStore';
import { ConnectionError } from './httpClient';
import { showErrorToast } from './toasts';

/** A bell sends a thousand events, so refetches after the first are spaced by this interval. */
const INVALIDATION_INTERVAL_MS = 500;

/** `pickup_status` is raised on the device, by every `pickup:update`. */
export type QueryTopic = Topic | 'pickup_status';

export type QueryMeta = {
    topics?: QueryTopic[];
    /** Kept on the device until sign-out, so that it is readable offline. */
    isPersisted?: boolean;
    /** Kept current by socket events alone, because it is too large to refetch after every save. */
    isEventDriven?: boolean;
};

declare module '@tanstack/react-query' {
    interface Register {
        queryMeta: QueryMeta;
    }
}

export const queryClient = new QueryClient({
    queryCache: new QueryCache({
        onError: (error) => {
            const isShownByBanner =
                error instanceof ConnectionError && useConnectionStore.getState().status !== 'live';
            if (!isShownByBanner) showErrorToast(error);
        },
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
