import { impactAsync } from 'expo-haptics';
import type { Rider, RunDetail } from '../../contract/runs';
import { announceMessage } from '../device/screen-reader';
import { RIDER_APPEARANCES } from '../utils/runLabels';
import { enqueueAction } from './offlineQueue';
import type { StoredAction } from './offlineQueueStorage';
import { buildQueryKey, queryClient } from './queryClient';
import { listDriverRuns } from './runsApi';

const STATE_BY_ACTION_KIND = { board: 'aboard', drop: 'dropped', unmet: 'unmet' } as const;

export function enqueueRiderAction(
    kind: keyof typeof STATE_BY_ACTION_KIND,
    runId: string,
    { pickupId, name }: Rider,
): void {
    void impactAsync();
    void enqueueAction({ kind, runId, targets: [{ pickupId, studentName: name }] });
    announceMessage(`${name}: ${RIDER_APPEARANCES[STATE_BY_ACTION_KIND[kind]].label}`);
}

export function applyRiderAction(runs: RunDetail[], action: StoredAction): RunDetail[] {
    if (action.kind === 'clock_in') return runs;
    const [{ pickupId }] = action.targets;
    const change = { state: STATE_BY_ACTION_KIND[action.kind], movedAt: action.deviceTime };
    return runs.map((run) => ({
        ...run,
        riders: run.riders.map((rider) =>
            rider.pickupId === pickupId ? { ...rider, ...change } : rider,
        ),
    }));
}

/** Keeps the stored run true if the signal goes between an accepted action and its refetch. */
export function storeAcceptedAction(action: StoredAction): void {
    queryClient.setQueryData<RunDetail[]>(
        buildQueryKey(listDriverRuns, action.userId, {}),
        (runs) => runs && applyRiderAction(runs, action),
    );
}
