import type { FixListener, LocationService } from '../../src/device/location/types';

/** Delivers `position` once a second while updates are on, as iOS does. */
export function createFakeLocation() {
    let fixListener: FixListener | undefined;
    let timer: ReturnType<typeof setInterval> | undefined;

    const controls = {
        isPermitted: true,
        position: { lat: 40.7, lng: -74 },
        isUpdating: () => timer !== undefined,
    };
    const service: LocationService = {
        setFixListener: (listener) => {
            fixListener = listener;
        },
        hasPermission: async () => controls.isPermitted,
        requestPermission: async () => controls.isPermitted,
        startUpdates: async () => {
            timer ??= setInterval(
                () => fixListener?.({ ...controls.position, timestamp: Date.now() }),
                1000,
            );
        },
        stopUpdates: async () => {
            clearInterval(timer);
            timer = undefined;
        },
        getCurrentPosition: async () => ({ ...controls.position, accuracyMeters: 5 }),
    };
    return Object.assign(controls, service);
}
