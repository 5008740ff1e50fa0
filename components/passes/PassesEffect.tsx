import { useEffect, type ReactNode } from 'react';
import { addDays } from '../../contract/school-time';
import { useIdentity } from '../../hooks/use-identity';
import { useToday } from '../../hooks/use-server-time';
import { deletePins } from '../../src/services/pinStorage';
import { useSessionStore } from '../../src/state/sessionStore';
import OwnPassRefresher from './OwnPassRefresher';

function deletePinsIfSignedOut(sessionId: string): void {
    const { session, isLocked, isRestoring } = useSessionStore.getState();
    if (!session && !isLocked && !isRestoring)
        void deletePins((pin) => pin.sessionId === sessionId);
}

/** Keeps a guardian's pass ready for each of their schools, and deletes PINs that are of no more use. */
export default function PassesEffect(): ReactNode {
    const { sessionId, users } = useIdentity().account;
    // Another of the account's schools may still be in yesterday.
    const oldestDate = addDays(useToday(), -1);

    useEffect(() => {
        void deletePins((pin) => pin.sessionId !== sessionId || pin.date < oldestDate);
        return () => deletePinsIfSignedOut(sessionId);
    }, [sessionId, oldestDate]);

    return users
        .filter(({ role }) => role === 'guardian')
        .map(({ id }) => <OwnPassRefresher key={id} userId={id} />);
}
