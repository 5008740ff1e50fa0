import { getDistanceMeters } from '../../../contract/geo';
import { MAX_LIVE_AGE_MS } from '../../../contract/runs';
import type { Fix } from '../eta/legs';

const MAX_CLOCK_DRIFT_SECONDS = 30;
const MAX_METERS_PER_SECOND = 200 / 3.6;
const MAX_GPS_ERROR_METERS = 100;

/** Times are in epoch seconds. */
type PingCheck = { fix: Fix; previousFix: Fix | null; runStartTime: number; serverTime: number };

/** A receiver with no fix reports 0, 0. */
function isZeroPosition({ fix }: PingCheck): boolean {
    return fix.lat === 0 && fix.lng === 0;
}

function isFromFuture({ fix, serverTime }: PingCheck): boolean {
    return fix.time > serverTime + MAX_CLOCK_DRIFT_SECONDS;
}

/** A device's first fix may be a cached one, from wherever the driver was earlier. */
function isBeforeRun({ fix, runStartTime }: PingCheck): boolean {
    return fix.time < runStartTime - MAX_CLOCK_DRIFT_SECONDS;
}

function isDuplicateOrOlder({ fix, previousFix }: PingCheck): boolean {
    return previousFix !== null && fix.time <= previousFix.time;
}

/** Only a live position can reject a fix, so that one wrong position cannot block the rest of the run. */
function isImpossiblyFast({ fix, previousFix }: PingCheck): boolean {
    if (!previousFix) return false;
    const elapsedSeconds = fix.time - previousFix.time;
    const maxMeters = elapsedSeconds * MAX_METERS_PER_SECOND + MAX_GPS_ERROR_METERS;
    return (
        elapsedSeconds * 1000 < MAX_LIVE_AGE_MS && getDistanceMeters(previousFix, fix) > maxMeters
    );
}

const PING_FILTERS = [
    isZeroPosition,
    isFromFuture,
    isBeforeRun,
    isDuplicateOrOlder,
    isImpossiblyFast,
];

/** The contract's schema has already refused coordinates that are out of range. */
export function isPlausiblePing(check: PingCheck): boolean {
    return !PING_FILTERS.some((isRejected) => isRejected(check));
}
