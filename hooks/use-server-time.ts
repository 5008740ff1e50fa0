import { useSyncExternalStore } from 'react';
import { getLocalDate } from '../contract/school-time';
import { getServerNow } from '../src/state/serverClock';
import { useIdentity } from './use-identity';

const TICK_INTERVAL_MS = 250;

function subscribeToTicks(onTick: () => void): () => void {
    const timer = setInterval(onTick, TICK_INTERVAL_MS);
    return () => clearInterval(timer);
}

/** The server's time in epoch milliseconds, rounded down to `stepMs`. Renders once for each step. */
export function useServerTime(stepMs: number): number {
    return useSyncExternalStore(
        subscribeToTicks,
        () => Math.floor(getServerNow().getTime() / stepMs) * stepMs,
    );
}

/** The current date in the school's time zone. */
export function useToday(): string {
    const { school } = useIdentity();
    return getLocalDate(new Date(useServerTime(15 * 60_000)), school.timezone);
}
