import type { InfiniteData, QueryKey, UseInfiniteQueryResult } from '@tanstack/react-query';
import type { Page } from '../../contract/paging';
import { queryClient } from './queryClient';

/** `useInfiniteQuery` options for an endpoint that pages backwards by sequence. */
export const PAGING_OPTIONS = {
    initialPageParam: undefined as number | undefined,
    getNextPageParam: (page: Page): number | null => page.nextBeforeSequence,
    gcTime: 0,
};

/** Applies a realtime event to the cached pages, so that it costs no request. */
export async function updatePages<CachedPage extends Page>(
    queryKey: QueryKey,
    updatePage: (page: CachedPage, pageIndex: number) => CachedPage,
): Promise<void> {
    const query = queryClient.getQueryCache().find({ queryKey, exact: true });
    // A response in flight may predate the event, and would overwrite the update.
    await query?.promise?.catch(() => {});
    queryClient.setQueryData<InfiniteData<CachedPage>>(
        queryKey,
        (data) => data && { ...data, pages: data.pages.map(updatePage) },
    );
}

/** For a list's `onEndReached`. It leaves a refetch in progress alone, and does not repeat a failure. */
export function loadOlderPage(query: UseInfiniteQueryResult): void {
    if (query.hasNextPage && !query.isFetching && !query.isError) void query.fetchNextPage();
}
