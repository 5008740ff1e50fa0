import { ApiError } from '../../contract/errors';
import { useSessionStore, type DeviceSession } from '../state/sessionStore';
import { getAccount } from './sessionApi';
import {
    clearQueries,
    clearSessionCache,
    readCachedAccount,
    restorePersistedQueries,
    writeCachedAccount,
} from './sessionCache';
import {
    deleteCredentials,
    readCredentials,
    writeCredentials,
    type StoredCredentials,
} from './sessionCredentials';
import { sendStoredRevocations, storeRevocation } from './sessionRevocation';
import { hideToast } from './toasts';

async function storeSession(session: DeviceSession): Promise<void> {
    useSessionStore.setState({ session, isLocked: false });
    const { account, ...credentials } = session;
    const { sessionId, revocationKey } = account;
    await Promise.all([
        writeCredentials({ ...credentials, sessionId, revocationKey }),
        writeCachedAccount(account),
    ]);
}

/** Opens the session that a sign-in has just returned. */
export async function startSession(token: string): Promise<void> {
    const account = await getAccount({}, { token });
    await restorePersistedQueries(account.sessionId);
    await storeSession({ token, account, actingUserId: null, requiresBiometrics: false });
}

/** Reads the account from the device's cache, so that the app starts with no signal. */
export async function openStoredSession(credentials: StoredCredentials): Promise<void> {
    const { token, sessionId, actingUserId, requiresBiometrics = false } = credentials;
    try {
        const account = (await readCachedAccount(sessionId)) ?? (await getAccount({}, { token }));
        await restorePersistedQueries(account.sessionId);
        await storeSession({ token, account, actingUserId, requiresBiometrics });
    } catch (error) {
        if (!(error instanceof ApiError && error.code === 'unauthenticated')) throw error;
        await discardSession();
    }
}

export async function restoreSession(): Promise<void> {
    try {
        const credentials = await readCredentials();
        if (credentials?.requiresBiometrics) useSessionStore.setState({ isLocked: true });
        else if (credentials) await openStoredSession(credentials);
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

export async function setBiometricRequirement(requiresBiometrics: boolean): Promise<void> {
    const { session } = useSessionStore.getState();
    if (session) await storeSession({ ...session, requiresBiometrics });
}

/** Wipes the session from this device. The offline queue stays, for the same person's next sign-in. */
export async function discardSession(): Promise<void> {
    useSessionStore.setState({ session: null, isLocked: false });
    // Before the first await, or it would also cancel the sign-in screen's own query.
    clearQueries();
    const credentials = await readCredentials();
    await deleteCredentials();
    if (credentials) await clearSessionCache(credentials.sessionId);
}

/** Wipes the device first, so that closing the app during a slow call cannot keep the session. */
export async function signOut(): Promise<void> {
    // A toast can name a child, and would otherwise stay over the sign-in screen.
    hideToast();
    const credentials = await readCredentials();
    await discardSession();
    if (credentials) await storeRevocation(credentials);
    await sendStoredRevocations();
}
