import { getDevices } from '../device/devices';
import { useSessionStore, type DeviceSession } from '../state/sessionStore';
import { deleteSession, getAccount } from './sessionApi';
import {
    clearSessionCache,
    readCachedAccount,
    restorePersistedQueries,
    writeCachedAccount,
} from './sessionCache';

const CREDENTIALS_KEY = 'bellward.session';

type StoredCredentials = { token: string; sessionId: string; actingUserId: string | null };

async function readCredentials(): Promise<StoredCredentials | null> {
    const json = await getDevices().secureStorage.getItem(CREDENTIALS_KEY);
    return JSON.parse(json ?? 'null') as StoredCredentials | null;
}

async function storeSession(session: DeviceSession): Promise<void> {
    useSessionStore.setState({ session, isLocked: false });
    const { token, account, actingUserId } = session;
    const credentials: StoredCredentials = { token, sessionId: account.sessionId, actingUserId };
    await Promise.all([
        getDevices().secureStorage.setItem(CREDENTIALS_KEY, JSON.stringify(credentials)),
        writeCachedAccount(account),
    ]);
}

/** Opens the session that a sign-in has just returned. */
export async function startSession(token: string): Promise<void> {
    const account = await getAccount({}, { token });
    await restorePersistedQueries(account.sessionId);
    await storeSession({ token, account, actingUserId: null });
}

/** Opens the stored session from the device's cache, so that the app starts with no signal. */
export async function restoreSession(): Promise<void> {
    try {
        const credentials = await readCredentials();
        if (!credentials) return;
        const { token, sessionId, actingUserId } = credentials;
        const account = (await readCachedAccount(sessionId)) ?? (await getAccount({}, { token }));
        await restorePersistedQueries(account.sessionId);
        await storeSession({ token, account, actingUserId });
    } finally {
        useSessionStore.setState({ isRestoring: false });
    }
}

export async function refreshAccount(): Promise<void> {
    const account = await getAccount({});
    const { session } = useSessionStore.getState();
    if (session?.account.sessionId !== account.sessionId) return;
    // An unchanged account keeps its identity, so that a reconnect does not redraw every screen.
    if (JSON.stringify(session.account) !== JSON.stringify(account))
        await storeSession({ ...session, account });
}

export async function switchActingUser(actingUserId: string): Promise<void> {
    const { session } = useSessionStore.getState();
    if (session && session.actingUserId !== actingUserId)
        await storeSession({ ...session, actingUserId });
}

/** Wipes the session from this device. The offline queue stays, for the same person's next sign-in. */
export async function clearSession(): Promise<void> {
    useSessionStore.setState({ session: null, isLocked: false });
    const credentials = await readCredentials();
    await getDevices().secureStorage.removeItem(CREDENTIALS_KEY);
    if (credentials) await clearSessionCache(credentials.sessionId);
}

export async function signOut(): Promise<void> {
    // With no signal the token is still destroyed here, and expires on the server.
    await deleteSession({}).catch(() => {});
    await clearSession();
}
