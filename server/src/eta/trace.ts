import { getDistanceMeters, interpolateCoordinates, type Coordinates } from '../../../contract/geo';
import type { Fix } from './legs';
import {
    getMissMeters,
    listSegments,
    MAX_MISS_METERS,
    projectOntoSegment,
    updatePassCosts,
} from './matching';

/** Arriving is entering this radius. The closest fix may be any moment of the wait at the stop. */
const ARRIVAL_RADIUS_METERS = 50;
/** Of two passes of one stop whose costs differ only by noise, the first counts. */
const COST_TOLERANCE = 10;
const CHECKPOINT_SPACING_METERS = 50;
const MAX_CHECKPOINT_COUNT = 60;

function interpolateFix(from: Fix, to: Fix, fraction: number): Fix {
    const time = from.time + (to.time - from.time) * fraction;
    return { ...interpolateCoordinates(from, to, fraction), time };
}

/** The moment at which the vehicle came within `ARRIVAL_RADIUS_METERS` of `passage`. */
function findArrival(fixes: readonly Fix[], passage: Fix): Fix {
    let inside = passage;
    for (const fix of fixes.filter(({ time }) => time < passage.time).reverse()) {
        const meters = getDistanceMeters(passage, fix);
        if (meters > ARRIVAL_RADIUS_METERS) {
            const insideMeters = getDistanceMeters(passage, inside);
            const fraction = (ARRIVAL_RADIUS_METERS - insideMeters) / (meters - insideMeters);
            return interpolateFix(inside, fix, fraction);
        }
        inside = fix;
    }
    return inside;
}

/** Where and when a finished run reached each stop, by backtracking `updatePassCosts`. Null if it did not. */
export function findArrivals(stops: readonly Coordinates[], fixes: readonly Fix[]): (Fix | null)[] {
    let passCosts: number[] = [];
    let steps = listSegments(fixes).map(([from, to]) => {
        passCosts = updatePassCosts(passCosts, stops, from, to);
        return { from, to, passCosts };
    });

    const arrivals: (Fix | null)[] = stops.map(() => null);
    for (const [stopIndex, stop] of [...stops.entries()].reverse()) {
        const costs = steps.map((step) => step.passCosts[stopIndex] ?? Infinity);
        const lowestCost = costs.at(-1) ?? Infinity;
        const stepIndex = costs.findIndex((cost) => cost <= lowestCost + COST_TOLERANCE);
        const step = steps[stepIndex];
        steps = steps.slice(0, stepIndex + 1);
        if (!step || getMissMeters(step.from, step.to, stop) >= MAX_MISS_METERS) continue;
        const { fraction } = projectOntoSegment(step.from, step.to, stop);
        arrivals[stopIndex] = findArrival(fixes, interpolateFix(step.from, step.to, fraction));
    }
    return arrivals;
}

/** Evenly spaced fixes along `fixes`, with both ends, so that a path's size is independent of the ping rate. */
export function resampleFixes(fixes: readonly Fix[]): Fix[] {
    const segments = listSegments(fixes);
    const totalMeters = segments.reduce(
        (total, [from, to]) => total + getDistanceMeters(from, to),
        0,
    );
    const spacingMeters = Math.max(CHECKPOINT_SPACING_METERS, totalMeters / MAX_CHECKPOINT_COUNT);

    const samples = fixes.slice(0, 1);
    for (const [from, to] of segments) {
        // Measured from the last sample, so that GPS noise around a standing vehicle adds none.
        const anchor = samples.at(-1) ?? from;
        const startMeters = getDistanceMeters(anchor, from);
        const endMeters = getDistanceMeters(anchor, to);
        for (let meters = spacingMeters; meters <= endMeters; meters += spacingMeters) {
            if (meters <= startMeters) continue;
            samples.push(
                interpolateFix(from, to, (meters - startMeters) / (endMeters - startMeters)),
            );
        }
    }
    return [...samples, ...fixes.slice(-1)];
}
