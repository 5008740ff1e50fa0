import { useEffect, type ReactNode } from 'react';
import { isStaffRole } from '../../contract/roles';
import { useIdentity } from '../../hooks/use-identity';
import { useRoster } from '../../hooks/use-roster';
import { useToday } from '../../hooks/use-server-time';
import { startOfflineQueue } from '../../src/services/offlineQueue';
import { startRosterSync } from '../../src/services/rosterSync';

function RosterSyncEffect(): ReactNode {
    const userId = useIdentity().user.id;
    const today = useToday();
    // Keeps the query active, so that the roster is on the device before the signal is lost.
    useRoster();
    useEffect(() => startRosterSync(userId, today), [userId, today]);
    return null;
}

/** Runs the account's offline queue in every role, and keeps the roster current for staff. */
export default function AttendanceEffect(): ReactNode {
    const { account, token, user } = useIdentity();
    useEffect(() => startOfflineQueue(account.authId, token), [account.authId, token]);
    return isStaffRole(user.role) && <RosterSyncEffect />;
}
