import NetInfo from '@react-native-community/netinfo';
import { AppState } from 'react-native';
import { useConnectionStore } from '../state/connectionStore';
import { invalidateAllQueries, invalidateTopics } from './queryClient';
import { clearSession, refreshAccount } from './sessionLifecycle';
import { getSocket, subscribeToSocket } from './socket';

/** The server drops a socket when its access changes. That reconnect should not flash the banner. */
const OFFLINE_DELAY_MS = 2000;
const HANDSHAKE_RETRY_DELAY_MS = 2000;

function refreshAccountSilently(): void {
    // A failure leaves the cached account, and the next reconnect tries again.
    refreshAccount().catch(() => {});
}

/** Keeps the socket connected and the queries current. Returns the function that stops it. */
export function startConnection(): () => void {
    const socket = getSocket();
    let timer: ReturnType<typeof setTimeout> | undefined;

    function setStatus(status: 'live' | 'offline'): void {
        clearTimeout(timer);
        useConnectionStore.setState({ status });
    }

    function markConnecting(): void {
        clearTimeout(timer);
        useConnectionStore.setState({ status: 'connecting' });
        timer = setTimeout(() => setStatus('offline'), OFFLINE_DELAY_MS);
    }

    /** Skips the rest of the client's backoff. */
    function reconnectNow(): void {
        if (useConnectionStore.getState().status !== 'offline') return;
        socket.disconnect();
        socket.connect();
    }

    function handleConnectError(error: Error): void {
        if (error.message === 'unauthenticated') return void clearSession();
        setStatus('offline');
        // Socket.IO does not retry a handshake that the server refused, as in a database outage.
        const delayMs = HANDSHAKE_RETRY_DELAY_MS * (1 + Math.random());
        if (!socket.active) timer = setTimeout(reconnectNow, delayMs);
    }

    const appStateSubscription = AppState.addEventListener('change', (appState) => {
        if (appState === 'active') reconnectNow();
    });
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
        // Without this, airplane mode would go unnoticed until the socket's heartbeat timed out.
        NetInfo.addEventListener(({ isConnected }) => {
            if (isConnected !== false) return reconnectNow();
            socket.disconnect();
            setStatus('offline');
            socket.connect();
        }),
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
