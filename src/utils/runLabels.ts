import type { Stop } from '../../contract/bus-routes';
import type { Rider, RiderState, Run, RunLocation, WardRide } from '../../contract/runs';
import { joinDetails } from '../../contract/text';
import type { StatusAppearance } from './pickupLabels';
import { countRiders, findLiveEta, isLive, isStopPassed } from './runProgress';

/** What a guardian or the office is told about a vehicle's position. */
export type TrackingStatus = StatusAppearance & { detail: string };

export const RUN_APPEARANCES: Record<Run['status'], StatusAppearance> = {
    not_started: { label: 'Not started', icon: 'clock-outline', tone: 'neutral' },
    active: { label: 'Under way', icon: 'navigation-variant', tone: 'info' },
    ended: { label: 'Run ended', icon: 'flag-checkered', tone: 'success' },
};

export const RIDER_APPEARANCES: Record<RiderState, StatusAppearance> = {
    expected: { label: 'Not on board', icon: 'account-clock', tone: 'neutral' },
    aboard: { label: 'On board', icon: 'seat-passenger', tone: 'info' },
    dropped: { label: 'Dropped off', icon: 'check-circle', tone: 'success' },
    unmet: { label: 'Nobody met', icon: 'account-alert', tone: 'danger' },
    returned: { label: 'Back at school', icon: 'school', tone: 'warning' },
};

export function formatStopTitle(stop: Stop | null): string {
    return stop ? `${stop.order + 1}. ${stop.label}` : 'No stop listed';
}

export function formatRiderProgress(riders: readonly Rider[]): string {
    const { total, expected, aboard, dropped } = countRiders(riders);
    const returned = total - expected - aboard - dropped;
    const summary = joinDetails(
        expected > 0 && `${expected} to board`,
        aboard > 0 && `${aboard} on board`,
        dropped > 0 && `${dropped} dropped off`,
        returned > 0 && `${returned} back at school`,
    );
    return summary || 'No riders today';
}

function formatAge({ at }: RunLocation, now: number): string {
    const seconds = Math.floor((now - Date.parse(at)) / 1000);
    if (seconds < 5) return 'just now';
    return seconds < 120 ? `${seconds} sec ago` : `${Math.floor(seconds / 60)} min ago`;
}

export function describeLocation(location: RunLocation | null, now: number): TrackingStatus {
    if (!location) {
        const detail = 'Each drop-off is still reported';
        return {
            label: 'Live location unavailable',
            detail,
            icon: 'map-marker-off',
            tone: 'warning',
        };
    }
    const age = formatAge(location, now);
    return isLive(location, now)
        ? {
              label: 'On the way',
              detail: `Position updated ${age}`,
              icon: 'map-marker-radius',
              tone: 'info',
          }
        : {
              label: `Last seen ${age}`,
              detail: 'Waiting for a new position',
              icon: 'map-marker-question',
              tone: 'warning',
          };
}

export function describeRide(
    { run, stopId, isUnmet }: WardRide,
    location: RunLocation | null,
    now: number,
): TrackingStatus {
    const status = describeLocation(location, now);
    if (isUnmet) {
        return {
            label: 'Going back to school',
            detail: 'Nobody was at the stop',
            icon: 'account-alert',
            tone: 'danger',
        };
    }
    const stop = run.stops.find(({ id }) => id === stopId);
    if (!stop || !location || !isLive(location, now)) return status;
    if (isStopPassed(location, stop)) return { ...status, label: `Has passed ${stop.label}` };

    const eta = findLiveEta(location, stop, now);
    if (!eta) return status;
    const minutes = Math.round((Date.parse(eta) - now) / 60_000);
    const label =
        minutes < 1 ? `Arriving at ${stop.label}` : `About ${minutes} min to ${stop.label}`;
    return { ...status, label, icon: 'bus-clock' };
}
