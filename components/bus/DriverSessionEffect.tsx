import { useEffect, type ReactNode } from 'react';
import { useIdentity } from '../../hooks/use-identity';
import { useLocationSharing } from '../../hooks/use-location-sharing';
import { subscribeToAcceptedActions } from '../../src/services/offlineQueue';
import { storeAcceptedAction } from '../../src/services/riderActions';

function DriverEffects({ userId }: { userId: string }): null {
    useLocationSharing(userId);
    useEffect(() => subscribeToAcceptedActions(storeAcceptedAction), []);
    return null;
}

/** Keeps a driver's run going whichever screen or role is open, and after a restart. */
export default function DriverSessionEffect(): ReactNode {
    const { account, user } = useIdentity();
    const driver = [user, ...account.users].find(({ role }) => role === 'driver');
    return driver && <DriverEffects key={driver.id} userId={driver.id} />;
}
