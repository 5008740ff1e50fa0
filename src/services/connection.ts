import NetInfo, { type NetInfoState } from '@react-native-community/netinfo';
import { AppState } from 'react-native';
import { useConnectionStore } from '../state/connectionStore';
import { startDataRefresh } from './dataRefresh';
import { discardSession } from './sessionLifecycle';
import { getSocket, subscribeToSocket } from './socket';

/** The server drops a socket when its access changes. That reconnect should not flash the banner. */
const OFFLINE_DELAY_MS = 2000;
const HANDSHAKE_RETRY_DELAY_MS = 2000;
/** After this long in the background the process may have been suspended, and its socket closed. */
const SUSPENSION_THRESHOLD_MS = 10_000;

/** The pending move to `offline`, or handshake retry. Any change of status cancels it. */
let statusTimer: ReturnType<typeof setTimeout> | undefined;

function setStatus(status: 'live' | 'offline'): void {
    clearTimeout(statusTimer);
    useConnectionStore.setState({ status, isFirstAttempt: false });
}

function markConnecting(): void {
    clearTimeout(statusTimer);
    useConnectionStore.setState({ status: 'connecting' });
    statusTimer = setTimeout(() => setStatus('offline'), OFFLINE_DELAY_MS);
}

/** A dead socket looks connected until its heartbeat times out, up to 45 seconds later. */
function reopenSocket(): void {
    getSocket().disconnect();
    getSocket().connect();
}

/** Skips the rest of the client's backoff. */
function reconnectIfOffline(): void {
    if (useConnectionStore.getState().status === 'offline') reopenSocket();
}

function handleConnectError(error: Error): void {
    if (error.message === 'unauthenticated') return void discardSession();
    setStatus('offline');
    // Socket.IO does not retry a handshake that the server refused, as in a database outage.
    const delayMs = HANDSHAKE_RETRY_DELAY_MS * (1 + Math.random());
    if (!getSocket().active) statusTimer = setTimeout(reconnectIfOffline, delayMs);
}

function subscribeToAppState(): () => void {
    let backgroundedAt: number | undefined;
    const subscription = AppState.addEventListener('change', (appState) => {
        if (appState === 'background') backgroundedAt ??= Date.now();
        if (appState !== 'active') return;
        const backgroundDurationMs = backgroundedAt ? Date.now() - backgroundedAt : 0;
        backgroundedAt = undefined;
        if (backgroundDurationMs >= SUSPENSION_THRESHOLD_MS) reopenSocket();
        else reconnectIfOffline();
    });
    return () => subscription.remove();
}

function subscribeToNetworkState(): () => void {
    let networkType: NetInfoState['type'] | undefined;
    return NetInfo.addEventListener(({ isConnected, type }) => {
        // A move from Wi-Fi to cellular breaks the socket, although `isConnected` stays true.
        const isNewNetwork = networkType !== undefined && type !== networkType;
        networkType = type;
        if (isConnected === false) {
            getSocket().disconnect();
            setStatus('offline');
            getSocket().connect();
        } else if (isNewNetwork) {
            reopenSocket();
        } else {
            reconnectIfOffline();
        }
    });
}

/** Keeps the socket connected and the queries current. Returns the function that stops it. */
export function startConnection(): () => void {
    const socket = getSocket();
    const unsubscribers = [
        subscribeToSocket('connect', () => setStatus('live')),
        subscribeToSocket('disconnect', markConnecting),
        subscribeToSocket('connect_error', handleConnectError),
        startDataRefresh(),
        subscribeToAppState(),
        subscribeToNetworkState(),
    ];
    markConnecting();
    socket.connect();

    return () => {
        unsubscribers.forEach((unsubscribe) => unsubscribe());
        clearTimeout(statusTimer);
        socket.disconnect();
        useConnectionStore.setState(useConnectionStore.getInitialState());
    };
}
