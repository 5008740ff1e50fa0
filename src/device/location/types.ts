import type { Coordinates } from '../../../contract/geo';

/** `timestamp` is in epoch milliseconds, by the device's clock. */
export type DeviceFix = Coordinates & { timestamp: number };

export type FixListener = (fix: DeviceFix) => Promise<void>;

export type LocationService = {
    /** Call it while the bundle loads: a background task runs with nothing rendered. */
    setFixListener: (listener: FixListener) => void;
    /** Shows no prompt. */
    hasPermission: () => Promise<boolean>;
    requestPermission: () => Promise<boolean>;
    /** Delivers a fix every few seconds, also while the device stands still. Safe to repeat. */
    startUpdates: () => Promise<void>;
    stopUpdates: () => Promise<void>;
    getCurrentPosition: () => Promise<Coordinates & { accuracyMeters: number | null }>;
};
