import AsyncStorage from '@react-native-async-storage/async-storage';
import { createStore } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';

/** Persisted, so that a pass rotates by the server's clock after a restart with no signal. */
const clockStore = createStore(
    persist(() => ({ offsetMs: 0 }), {
        name: 'server-clock',
        storage: createJSONStorage(() => AsyncStorage),
    }),
);

/**
 * The server read `serverTime` between the device times `sentAt` and `receivedAt`, which bounds the
 * offset. An offset inside the bounds is kept, so a slow response cannot spoil a good estimate.
 */
export function recordServerTime(serverTime: number, sentAt: number, receivedAt: number): void {
    const minOffsetMs = serverTime - receivedAt;
    const maxOffsetMs = serverTime - sentAt;
    const { offsetMs } = clockStore.getState();
    const boundedOffsetMs = Math.min(Math.max(offsetMs, minOffsetMs), maxOffsetMs);
    if (boundedOffsetMs !== offsetMs) clockStore.setState({ offsetMs: boundedOffsetMs });
}

/** The app's only clock: the device's, corrected by its last known difference from the server's. */
export function getServerNow(): Date {
    return new Date(Date.now() + clockStore.getState().offsetMs);
}
