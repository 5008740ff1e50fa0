import { useEffect, useEffectEvent, type ReactNode } from 'react';
import { useStoredDriverRuns } from '../../hooks/use-driver-runs';
import { useIdentity } from '../../hooks/use-identity';
import { startSharing, stopSharing, stopSharingForUser } from '../../src/services/locationSharing';
import { reportLocationDenied } from '../../src/services/runsApi';
import { showErrorToast } from '../../src/services/toasts';
import { useLocationSharingStore } from '../../src/state/locationSharingStore';
import { useSessionStore } from '../../src/state/sessionStore';

function stopSharingAfterSignOut(): void {
    if (!useSessionStore.getState().session) stopSharing().catch(showErrorToast);
}

function DriverSharing({ userId }: { userId: string }): null {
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

    useEffect(() => stopSharingAfterSignOut, []);
    return null;
}

/** Shares the location while a run is active, whichever screen or role is open, and after a restart. */
export default function LocationSharingEffect(): ReactNode {
    const { account, user } = useIdentity();
    const driver = [user, ...account.users].find(({ role }) => role === 'driver');
    return driver && <DriverSharing key={driver.id} userId={driver.id} />;
}
