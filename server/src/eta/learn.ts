import { getDistanceMeters, getOffset, type Coordinates } from '../../../contract/geo';
import { buildLegKey, type Fix, type Leg, type RouteModel } from './legs';
import { listSegments, matchLeg } from './matching';
import { STOP_RADIUS_METERS } from './predict';
import { findArrivals, resampleFixes } from './trace';

/** A mean is plain up to this many runs, and exponentially weighted after, so that it follows change. */
const AVERAGED_RUN_COUNT = 10;
/** About two standard deviations of a driving time, as a multiple of its square root. */
const OUTLIER_FACTOR = 6;
const MIN_OUTLIER_SECONDS = 30;
/** A leg with a longer gap between two fixes is not learned, because its path is unknown. */
const MAX_FIX_GAP_SECONDS = 180;

/** Adds the `runCount`th observation to a mean. A delay has no upper bound, so a long one is capped. */
function updateMean(meanSeconds: number, observedSeconds: number, runCount: number): number {
    if (runCount === 1) return observedSeconds;
    const maxExcessSeconds = Math.max(MIN_OUTLIER_SECONDS, OUTLIER_FACTOR * Math.sqrt(meanSeconds));
    const excessSeconds = Math.min(observedSeconds - meanSeconds, maxExcessSeconds);
    return meanSeconds + excessSeconds / Math.min(runCount, AVERAGED_RUN_COUNT);
}

function roundTo(value: number, digitCount: number): number {
    return Number(value.toFixed(digitCount));
}

/** The new path is the one just driven, and each of its times blends the old estimate with this run's. */
function learnLeg(previous: Leg | undefined, fixes: readonly Fix[], arrivalTime: number): Leg {
    const runCount = (previous?.runCount ?? 0) + 1;
    const samples = resampleFixes(fixes);
    const path = samples.map((sample, index) => {
        const heading = getOffset(samples[index - 1] ?? sample, samples[index + 1] ?? sample);
        const matchedSeconds = previous ? matchLeg(previous, sample, heading).secondsLeft : 0;
        // The ends correspond exactly. Matching them by position would shorten the leg on every run.
        const previousEnd = index === 0 ? previous?.path[0] : undefined;
        const meanSeconds = previousEnd?.secondsLeft ?? matchedSeconds;
        const isLast = index === samples.length - 1;
        const secondsLeft = isLast
            ? 0
            : updateMean(meanSeconds, arrivalTime - sample.time, runCount);
        return {
            lat: roundTo(sample.lat, 5),
            lng: roundTo(sample.lng, 5),
            secondsLeft: roundTo(secondsLeft, 1),
        };
    });
    return { path, runCount };
}

function hasLongGap(fixes: readonly Fix[]): boolean {
    return listSegments(fixes).some(([from, to]) => to.time - from.time > MAX_FIX_GAP_SECONDS);
}

/** Folds a finished run, oldest fix first, into the model. Legs that the route no longer has are dropped. */
export function learnFromRun(
    model: RouteModel,
    stops: readonly Coordinates[],
    fixes: readonly Fix[],
): RouteModel {
    const [firstFix] = fixes;
    if (!firstFix) return model;
    const departureIndex =
        fixes.findIndex((fix) => getDistanceMeters(firstFix, fix) > STOP_RADIUS_METERS) - 1;
    const departure = fixes[departureIndex];
    if (!departure) return model;

    const legEnds = [departure, ...findArrivals(stops, fixes.slice(departureIndex))];
    const legsByKey: RouteModel['legsByKey'] = {};
    for (const [index, stop] of stops.entries()) {
        const key = buildLegKey(stops[index - 1], stop);
        const previous = model.legsByKey[key];
        if (previous) legsByKey[key] = previous;

        const [start, end] = legEnds.slice(index);
        if (!start || !end || end.time < start.time) continue;
        const innerFixes = fixes.filter(({ time }) => time > start.time && time < end.time);
        const legFixes = [start, ...innerFixes, end];
        if (!hasLongGap(legFixes)) legsByKey[key] = learnLeg(previous, legFixes, end.time);
    }

    const runCount = model.runCount + 1;
    const loadingSeconds = updateMean(
        model.loadingSeconds,
        departure.time - firstFix.time,
        runCount,
    );
    return { legsByKey, loadingSeconds, runCount };
}
