import { keepPreviousData, useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useContext } from 'react';
import type { ApiFunction } from '../src/services/httpClient';
import { buildQueryKey, type QueryMeta } from '../src/services/queryClient';
import { IdentityContext } from './use-identity';

type Options = QueryMeta & {
    isEnabled?: boolean;
    /** Shows the last result while a new input loads, as for a search. */
    keepsPreviousData?: boolean;
    /** Acts as another of the account's users than the chosen one. */
    userId?: string;
};

/** Refetches on mount, after any save, on reconnect, and when the server names one of `topics`. */
export function useApiQuery<Input, Output>(
    apiFunction: ApiFunction<Input, Output>,
    input: NoInfer<Input>,
    { isEnabled = true, keepsPreviousData, userId: requestedUserId, ...meta }: Options = {},
): UseQueryResult<Output> {
    const identity = useContext(IdentityContext);
    const userId = requestedUserId ?? identity?.user.id;
    return useQuery({
        queryKey: buildQueryKey(apiFunction, userId, input),
        queryFn: () => apiFunction(input, { userId }),
        enabled: isEnabled,
        placeholderData: keepsPreviousData ? keepPreviousData : undefined,
        // Other data is dropped with its screen, so that a form never opens on stale values.
        gcTime: meta.isPersisted ? Infinity : 0,
        meta,
    });
}
