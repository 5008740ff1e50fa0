import NetInfo, { type NetInfoState } from '@react-native-community/netinfo';
import { AppState, type AppStateStatus } from 'react-native';
import { useConnectionStore } from '../state/connectionStore';
import { invalidateAllQueries, invalidateTopics } from './queryClient';
import { discardSession, refreshAccount } from './sessionLifecycle';
import { getSocket, subscribeToSocket } from './socket';

/** The server drops a socket when its access changes. That reconnect should not flash the banner. */
const OFFLINE_DELAY_MS = 2000;
const HANDSHAKE_RETRY_DELAY_MS = 2000;
const ACCOUNT_RETRY_DELAY_MS = 5000;
/** After this long in the background the process may have been suspended, and its socket closed. */
const SUSPENSION_THRESHOLD_MS = 10_000;

/** Keeps the socket connected and the queries current. Returns the function that stops it. */
export function startConnection(): () => void {
    const socket = getSocket();
    let timer: ReturnType<typeof setTimeout> | undefined;
    let accountTimer: ReturnType<typeof setTimeout> | undefined;
    let networkType: NetInfoState['type'] | undefined;
    let backgroundedAt: number | undefined;

    /** A failure leaves the cached account, so it is retried without a toast. */
    function refreshAccountSilently(): void {
        clearTimeout(accountTimer);
        if (!socket.connected) return;
        refreshAccount().catch(() => {
            accountTimer = setTimeout(refreshAccountSilently, ACCOUNT_RETRY_DELAY_MS);
        });
    }

    function setStatus(status: 'live' | 'offline'): void {
        clearTimeout(timer);
        useConnectionStore.setState({ status });
    }

    function markConnecting(): void {
        clearTimeout(timer);
        useConnectionStore.setState({ status: 'connecting' });
        timer = setTimeout(() => setStatus('offline'), OFFLINE_DELAY_MS);
    }

    /** A dead socket looks connected until its heartbeat times out, up to 45 seconds later. */
    function reopenSocket(): void {
        socket.disconnect();
        socket.connect();
    }

    /** Skips the rest of the client's backoff. */
    function reconnectNow(): void {
        if (useConnectionStore.getState().status === 'offline') reopenSocket();
    }

    function handleConnectError(error: Error): void {
        if (error.message === 'unauthenticated') return void discardSession();
        setStatus('offline');
        // Socket.IO does not retry a handshake that the server refused, as in a database outage.
        const delayMs = HANDSHAKE_RETRY_DELAY_MS * (1 + Math.random());
        if (!socket.active) timer = setTimeout(reconnectNow, delayMs);
    }

    function handleAppStateChange(appState: AppStateStatus): void {
        if (appState === 'background') backgroundedAt ??= Date.now();
        if (appState !== 'active') return;
        const backgroundDurationMs = backgroundedAt ? Date.now() - backgroundedAt : 0;
        backgroundedAt = undefined;
        if (backgroundDurationMs >= SUSPENSION_THRESHOLD_MS) reopenSocket();
        else reconnectNow();
    }

    function handleNetworkChange({ isConnected, type }: NetInfoState): void {
        // A move from Wi-Fi to cellular breaks the socket, although `isConnected` stays true.
        const isNewNetwork = networkType !== undefined && type !== networkType;
        networkType = type;
        if (isConnected === false) {
            socket.disconnect();
            setStatus('offline');
            socket.connect();
        } else if (isNewNetwork) {
            reopenSocket();
        } else {
            reconnectNow();
        }
    }

    const appStateSubscription = AppState.addEventListener('change', handleAppStateChange);
    const unsubscribers = [
        subscribeToSocket('connect', () => {
            setStatus('live');
            refreshAccountSilently();
            void invalidateAllQueries();
        }),
        subscribeToSocket('disconnect', markConnecting),
        subscribeToSocket('connect_error', handleConnectError),
        subscribeToSocket('pickup:update', () => void invalidateTopics(['pickup_status'])),
        subscribeToSocket('data:changed', ({ topics }) => {
            if (topics.includes('account')) refreshAccountSilently();
            void invalidateTopics(topics);
        }),
        NetInfo.addEventListener(handleNetworkChange),
    ];
    markConnecting();
    socket.connect();

    return () => {
        appStateSubscription.remove();
        unsubscribers.forEach((unsubscribe) => unsubscribe());
        clearTimeout(timer);
        socket.disconnect();
    };
}
