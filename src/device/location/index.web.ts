import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import {
    getForegroundPermissionsAsync,
    PermissionStatus,
    requestForegroundPermissionsAsync,
} from 'expo-location';
import type { Coordinates } from '../../../contract/geo';
import type { FixListener, LocationService } from './types';

const WAKE_LOCK_TAG = 'run-location';
const REPEAT_INTERVAL_MS = 1000;
const POSITION_TIMEOUT_MS = 15_000;

let fixListener: FixListener | undefined;
let stopWatch: (() => void) | undefined;

/**
 * Uses the browser's watch directly. expo-location's `watchPositionAsync` reports no errors, so a
 * lost fix would be repeated as live, and it assumes that the browser's watch ids equal its own.
 */
function startWatch(): () => void {
    let position: Coordinates | null = null;
    const watchId = navigator.geolocation.watchPosition(
        ({ coords }) => (position = { lat: coords.latitude, lng: coords.longitude }),
        () => (position = null),
        { enableHighAccuracy: true },
    );
    // A browser reports only changes of position, and none to a hidden page.
    const timer = setInterval(() => {
        if (position && !document.hidden)
            void fixListener?.({ ...position, timestamp: Date.now() });
    }, REPEAT_INTERVAL_MS);
    // A browser may refuse the wake lock. The run then shows the age of its last position.
    activateKeepAwakeAsync(WAKE_LOCK_TAG).catch(() => {});

    return () => {
        deactivateKeepAwake(WAKE_LOCK_TAG).catch(() => {});
        navigator.geolocation.clearWatch(watchId);
        clearInterval(timer);
    };
}

export const location: LocationService = {
    setFixListener: (listener) => {
        fixListener = listener;
    },
    hasPermission: async () => (await getForegroundPermissionsAsync()).granted,
    // `granted` is false when the user allowed it but there is no fix yet, so `status` decides.
    requestPermission: async () =>
        (await requestForegroundPermissionsAsync()).status === PermissionStatus.GRANTED,
    startUpdates: async () => {
        stopWatch ??= startWatch();
    },
    stopUpdates: async () => {
        stopWatch?.();
        stopWatch = undefined;
    },
    getCurrentPosition: async () => {
        const options = { enableHighAccuracy: true, timeout: POSITION_TIMEOUT_MS };
        const { coords } = await new Promise<GeolocationPosition>((resolve, reject) =>
            navigator.geolocation.getCurrentPosition(resolve, reject, options),
        );
        return { lat: coords.latitude, lng: coords.longitude, accuracyMeters: coords.accuracy };
    },
};
