import type { Stop } from '../../contract/bus-routes';
import { isAboard, MAX_LIVE_AGE_MS, type Rider, type RunLocation } from '../../contract/runs';

type RiderCounts = Record<'total' | 'expected' | 'aboard' | 'dropped', number>;

/** `stop` is null for riders whose stop is not on the route. */
export type StopGroup<Item> = { stop: Stop | null; riders: Item[] };

export function countRiders(riders: readonly Rider[]): RiderCounts {
    return {
        total: riders.length,
        expected: riders.filter(({ state }) => state === 'expected').length,
        aboard: riders.filter(isAboard).length,
        dropped: riders.filter(({ state }) => state === 'dropped').length,
    };
}

export function groupByStop<Item extends { stopId: string | null }>(
    stops: readonly Stop[],
    riders: readonly Item[],
): StopGroup<Item>[] {
    const groups = stops.map((stop) => ({
        stop,
        riders: riders.filter(({ stopId }) => stopId === stop.id),
    }));
    const otherRiders = riders.filter(({ stopId }) => !stops.some(({ id }) => id === stopId));
    return otherRiders.length > 0 ? [...groups, { stop: null, riders: otherRiders }] : groups;
}

export function isLive(location: RunLocation, now: number): boolean {
    return now - Date.parse(location.at) < MAX_LIVE_AGE_MS;
}

export function isStopPassed(
    location: RunLocation | null,
    { order }: Pick<Stop, 'order'>,
): boolean {
    return location?.etas[order] === null;
}

/** Null once the position is too old for an estimate to be trusted. */
export function findLiveEta(
    location: RunLocation | null,
    { order }: Stop,
    now: number,
): string | null {
    return location && isLive(location, now) ? (location.etas[order] ?? null) : null;
}
