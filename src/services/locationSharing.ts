import { AppState } from 'react-native';
import { ApiError, type ErrorCode } from '../../contract/errors';
import { locationPingEvent, PING_INTERVAL_MS, type LocationPing } from '../../contract/runs';
import { getDevices } from '../device/devices';
import type { DeviceFix } from '../device/location/types';
import { useLocationSharingStore } from '../state/locationSharingStore';
import { getServerNow } from '../state/serverClock';
import { ConnectionError } from './httpClient';
import { sendPing } from './runsApi';
import { readCredentials } from './sessionCredentials';
import { emitClientEvent } from './socket';

const SHARED_RUNS_KEY = 'bellward.shared-runs';

/** Fixes are not evenly spaced, so one that is slightly early still counts as due. */
const PING_JITTER_MS = 500;

const REFUSAL_CODES: readonly ErrorCode[] = [
    'unauthenticated',
    'forbidden',
    'not_found',
    'conflict',
];

/** Stored, because the system can restart the background task with no session in memory. */
type SharedRuns = { userId: string; runIds: string[] };

async function readSharedRuns(): Promise<SharedRuns | null> {
    const json = await getDevices().secureStorage.getItem(SHARED_RUNS_KEY);
    return JSON.parse(json ?? 'null') as SharedRuns | null;
}

/** Asks for the permission if it is needed. The outcome is in `useLocationSharingStore`. */
export async function startLocationUpdates(): Promise<void> {
    const { location } = getDevices();
    try {
        const isGranted = await location.requestPermission();
        if (isGranted) await location.startUpdates();
        useLocationSharingStore.setState({
            status: isGranted ? 'sharing' : 'denied',
            lastPingTime: 0,
        });
    } catch {
        useLocationSharingStore.setState({ status: 'denied' });
    }
}

/** Repeats a failed start if that needs no prompt. */
export async function retryLocationUpdates(): Promise<void> {
    if (await getDevices().location.hasPermission()) await startLocationUpdates();
}

export async function startSharing(sharedRuns: SharedRuns): Promise<void> {
    await getDevices().secureStorage.setItem(SHARED_RUNS_KEY, JSON.stringify(sharedRuns));
    await startLocationUpdates();
}

export async function stopSharing(): Promise<void> {
    const { location, secureStorage } = getDevices();
    useLocationSharingStore.setState({ status: 'off' });
    await Promise.all([location.stopUpdates(), secureStorage.removeItem(SHARED_RUNS_KEY)]);
}

/** Leaves a run that the same account drives for another school alone. */
export async function stopSharingForUser(userId: string): Promise<void> {
    const sharedRuns = await readSharedRuns();
    if (sharedRuns?.userId === userId) await stopSharing();
}

async function deliverPing(
    ping: LocationPing,
    caller: { userId: string; token: string },
): Promise<unknown> {
    // In the background a dead socket can look connected, and its timeout may never fire.
    if (AppState.currentState === 'background') return sendPing(ping, caller);
    try {
        return await emitClientEvent(locationPingEvent, caller.userId, ping);
    } catch (error) {
        if (error instanceof ConnectionError) return sendPing(ping, caller);
        throw error;
    }
}

function isRefusal(result: PromiseSettledResult<unknown>): boolean {
    return (
        result.status === 'rejected' &&
        result.reason instanceof ApiError &&
        REFUSAL_CODES.includes(result.reason.code)
    );
}

/** Sends one ping for each interval. A ping that fails is not retried, since the next replaces it. */
export async function reportFix({ lat, lng, timestamp }: DeviceFix): Promise<void> {
    const elapsedMs = Date.now() - useLocationSharingStore.getState().lastPingTime;
    if (Math.abs(elapsedMs) < PING_INTERVAL_MS - PING_JITTER_MS) return;
    useLocationSharingStore.setState({ lastPingTime: Date.now() });

    const [sharedRuns, credentials] = await Promise.all([readSharedRuns(), readCredentials()]);
    if (!sharedRuns || !credentials) return stopSharing();

    const fixAgeMs = Math.max(0, Date.now() - timestamp);
    const at = new Date(getServerNow().getTime() - fixAgeMs).toISOString();
    const caller = { userId: sharedRuns.userId, token: credentials.token };
    const results = await Promise.allSettled(
        sharedRuns.runIds.map((runId) => deliverPing({ runId, lat, lng, at }, caller)),
    );
    if (results.every(isRefusal)) await stopSharing();
}
