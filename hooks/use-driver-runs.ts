import type { UseQueryResult } from '@tanstack/react-query';
import type { RunDetail } from '../contract/runs';
import { applyRiderAction } from '../src/services/riderActions';
import { listDriverRuns } from '../src/services/runsApi';
import { useApiQuery } from './use-api-query';
import { useWaitingActions } from './use-offline-queue';
import { useToday } from './use-server-time';

type DriverRunsQuery = Pick<
    UseQueryResult<RunDetail[]>,
    'data' | 'error' | 'isFetching' | 'refetch'
>;

/** The last fetched runs, which stay readable offline. */
export function useStoredDriverRuns(userId?: string): UseQueryResult<RunDetail[]> {
    return useApiQuery(listDriverRuns, {}, { userId, topics: ['runs'], isPersisted: true });
}

/** Today's runs, as they will be once the queued actions have been sent. */
export function useDriverRuns(): DriverRunsQuery {
    const { data: storedRuns, error, isFetching, refetch } = useStoredDriverRuns();
    const actions = useWaitingActions();
    const today = useToday();

    const isFromEarlierDay = storedRuns?.some(({ date }) => date < today);
    const runs = storedRuns && actions.reduce(applyRiderAction, storedRuns);
    return { data: isFromEarlierDay ? undefined : runs, error, isFetching, refetch };
}

/** The run that is under way, or else the next one, or else the last. */
export function findCurrentRun(runs: readonly RunDetail[]): RunDetail | undefined {
    return (
        runs.find(({ status }) => status === 'active') ??
        runs.find(({ status }) => status === 'not_started') ??
        runs.at(-1)
    );
}
