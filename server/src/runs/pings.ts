import { groupBy } from '../../../contract/collections';
import { ApiError } from '../../../contract/errors';
import { MAX_LIVE_AGE_MS, type LocationPing, type RunLocation } from '../../../contract/runs';
import { formatCount, formatList } from '../../../contract/text';
import type { Context } from '../context';
import { toFix } from '../eta/legs';
import { predictArrivals, type Prediction } from '../eta/predict';
import { notifyUsers } from '../notifications/send';
import { rooms } from '../realtime/commands';
import {
    invalidateRun,
    listAboardGuardians,
    listGuardianRooms,
    listRestrictedStaffRooms,
} from './audience';
import { clearLocation, findRunProgress, getRouteModel, storeLocation } from './location-queries';
import { isPlausiblePing } from './ping-filters';
import { markNearAlertsSent, type RiderGuardian } from './rider-queries';
import type { RunRow } from './run-queries';

const NEAR_ALERT_SECONDS = 300;

function toTimestamp(epochSeconds: number): string {
    return new Date(Math.round(epochSeconds * 1000)).toISOString();
}

/** Sends one alert to each guardian for each stop, so siblings share one. */
async function sendNearAlerts(
    transaction: Context,
    run: RunRow,
    guardians: readonly RiderGuardian[],
    { secondsToStops }: Prediction,
): Promise<void> {
    for (const stop of run.stops) {
        const seconds = secondsToStops[stop.order] ?? Infinity;
        const dueRows = guardians.filter((row) => row.isNearAlertDue && row.stopId === stop.id);
        if (seconds > NEAR_ALERT_SECONDS || dueRows.length === 0) continue;

        await markNearAlertsSent(
            transaction,
            dueRows.map(({ pickupId }) => pickupId),
        );
        const minutesText = formatCount(Math.max(1, Math.round(seconds / 60)), 'minute');
        for (const [guardianId, wards] of groupBy(dueRows, (row) => row.guardianId)) {
            const names = formatList(wards.map(({ studentName }) => studentName));
            await notifyUsers(transaction, [guardianId], {
                kind: 'bus_near',
                body: `${names} will reach ${stop.label} in about ${minutesText}.`,
                studentId: wards[0]?.studentId,
                subjectId: run.id,
            });
        }
    }
}

/** Returns whether the ping was accepted. The caller holds the run's lock. */
export async function recordPing(
    transaction: Context,
    run: RunRow,
    ping: LocationPing,
): Promise<boolean> {
    if (run.status !== 'active' || !run.startedAt) {
        throw new ApiError('conflict', 'This run is not under way.');
    }
    const fix = toFix(ping);
    const serverTime = transaction.clock.now().getTime() / 1000;
    const previousFix = run.location && toFix(run.location);
    const runStartTime = Date.parse(run.resumedAt ?? run.startedAt) / 1000;
    if (!isPlausiblePing({ fix, previousFix, runStartTime, serverTime })) return false;

    const model = await getRouteModel(transaction, run.routeId);
    const progress = await findRunProgress(transaction, run.id);
    const prediction = predictArrivals(model, run.stops, progress, fix);
    const etas = prediction.secondsToStops.map((seconds) =>
        seconds === null ? null : toTimestamp(fix.time + seconds),
    );
    const location: RunLocation = { lat: fix.lat, lng: fix.lng, at: toTimestamp(fix.time), etas };
    await storeLocation(transaction, run.id, location, prediction.progress);
    if (run.isLocationDenied) await invalidateRun(transaction, run);

    const guardians = await listAboardGuardians(transaction, run);
    transaction.realtime.emit(
        [
            rooms.forStaff(run.schoolId),
            rooms.forUser(run.driverId),
            ...listGuardianRooms(guardians),
        ],
        'run:location',
        { runId: run.id, ...location },
        await listRestrictedStaffRooms(transaction, run),
    );
    const isLive = (serverTime - fix.time) * 1000 < MAX_LIVE_AGE_MS;
    if (isLive && prediction.progress.hasDeparted) {
        await sendNearAlerts(transaction, run, guardians, prediction);
    }
    return true;
}

export async function recordLocationDenial(transaction: Context, run: RunRow): Promise<void> {
    if (run.isLocationDenied) return;
    await clearLocation(transaction, run.id, true);
    await invalidateRun(transaction, run);
}
