import { useEffect, useEffectEvent } from 'react';
import { AppState } from 'react-native';
import {
    retryLocationUpdates,
    startSharing,
    stopSharing,
    stopSharingForUser,
} from '../src/services/locationSharing';
import { reportLocationDenied } from '../src/services/runsApi';
import { showErrorToast } from '../src/services/toasts';
import { useLocationSharingStore } from '../src/state/locationSharingStore';
import { useSessionStore } from '../src/state/sessionStore';
import { useStoredDriverRuns } from './use-driver-runs';

function stopSharingAfterSignOut(): void {
    if (!useSessionStore.getState().session) stopSharing().catch(showErrorToast);
}

/** Shares the location for as long as this driver has an active run on this device. */
export function useLocationSharing(userId: string): void {
    const { data: runs, dataUpdatedAt } = useStoredDriverRuns(userId);
    const isDenied = useLocationSharingStore(({ status }) => status === 'denied');
    const activeRuns = runs?.filter((run) => run.status === 'active' && !run.isOnOtherDevice);
    const runIds = activeRuns?.map(({ id }) => id);
    const runIdsKey = runIds?.join();

    const syncSharing = useEffectEvent(async () => {
        if (!runIds) return;
        await (runIds.length > 0 ? startSharing({ userId, runIds }) : stopSharingForUser(userId));
    });
    useEffect(() => void syncSharing().catch(showErrorToast), [runIdsKey]);

    const reportDenials = useEffectEvent(() => {
        const unreportedRuns = activeRuns?.filter((run) => !run.isLocationDenied) ?? [];
        // A failed report is repeated after the next fetch, which every reconnect causes.
        void Promise.allSettled(
            unreportedRuns.map(({ id }) => reportLocationDenied({ runId: id }, { userId })),
        );
    });
    useEffect(() => {
        if (isDenied) reportDenials();
    }, [isDenied, dataUpdatedAt]);

    // The driver may be back from Settings. Android also refuses a start in the background.
    useEffect(() => {
        if (!isDenied) return;
        const subscription = AppState.addEventListener('change', (appState) => {
            if (appState === 'active') retryLocationUpdates().catch(showErrorToast);
        });
        return () => subscription.remove();
    }, [isDenied]);

    useEffect(() => stopSharingAfterSignOut, []);
}
