import type { UseQueryResult } from '@tanstack/react-query';
import type { Rider, RunDetail } from '../contract/runs';
import type { StoredAction } from '../src/services/offlineQueueStorage';
import { listDriverRuns } from '../src/services/runsApi';
import { useApiQuery } from './use-api-query';
import { useWaitingActions } from './use-offline-queue';
import { useToday } from './use-server-time';

const STATE_BY_ACTION_KIND = { board: 'aboard', drop: 'dropped', unmet: 'unmet' } as const;

type DriverRunsQuery = Pick<
    UseQueryResult<RunDetail[]>,
    'data' | 'error' | 'isFetching' | 'refetch'
>;

function applyAction(rider: Rider, action: StoredAction): Rider {
    if (action.kind === 'clock_in' || action.targets[0].pickupId !== rider.pickupId) return rider;
    return { ...rider, state: STATE_BY_ACTION_KIND[action.kind], movedAt: action.deviceTime };
}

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
    const runs = storedRuns?.map((run) => ({
        ...run,
        riders: run.riders.map((rider) => actions.reduce(applyAction, rider)),
    }));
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
