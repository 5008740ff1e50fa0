import { getDistanceMeters, getOffset, type Coordinates, type Vector } from '../../../contract/geo';
import { listLegs, sumLegSeconds, type Fix, type Leg, type RouteModel } from './legs';
import { matchRoute, updatePassCosts } from './matching';

/** A vehicle within this distance of a stop or of the run's origin is still there. */
export const STOP_RADIUS_METERS = 75;
/** A shorter movement may be GPS noise, so it gives no heading. */
const MIN_HEADING_METERS = 50;

/**
 * `weightSeconds` is the driving time after which today's pace counts as much as the model's.
 * `maxRatio` keeps one breakdown from stretching the rest of the run.
 */
const LEARNED_PACE_PRIOR = { weightSeconds: 7200, maxRatio: 1.25 };
const DEFAULT_PACE_PRIOR = { weightSeconds: 300, maxRatio: 2.5 };

/** Multiplies the square root of the time left, with which the spread of arrivals grows. */
const EARLY_MARGIN_FACTOR = 3.3;

/** All that the predictor keeps between two fixes of a run. It is plain JSON of a fixed size. */
export type RunProgress = {
    firstFix: Fix;
    lastFix: Fix;
    heading: Vector | null;
    /** Where `heading` was last measured. */
    headingAnchor: Coordinates;
    passCosts: number[];
    hasDeparted: boolean;
    /** The last fix at the origin: its time, and the model's time from there to the last stop. */
    departure: { time: number; routeSecondsLeft: number };
};

export type Prediction = {
    progress: RunProgress;
    /** Seconds from the fix to each stop. Null for a stop that is behind the vehicle. */
    secondsToStops: (number | null)[];
};

function startProgress(fix: Fix): RunProgress {
    return {
        firstFix: fix,
        lastFix: fix,
        heading: null,
        headingAnchor: fix,
        passCosts: [],
        hasDeparted: false,
        departure: { time: fix.time, routeSecondsLeft: 0 },
    };
}

function advanceProgress(
    progress: RunProgress,
    stops: readonly Coordinates[],
    fix: Fix,
): RunProgress {
    const { firstFix, lastFix, headingAnchor } = progress;
    const hasMoved = getDistanceMeters(headingAnchor, fix) >= MIN_HEADING_METERS;
    return {
        ...progress,
        lastFix: fix,
        heading: hasMoved ? getOffset(headingAnchor, fix) : progress.heading,
        headingAnchor: hasMoved ? fix : headingAnchor,
        passCosts: updatePassCosts(progress.passCosts, stops, lastFix, fix),
        hasDeparted: progress.hasDeparted || getDistanceMeters(firstFix, fix) > STOP_RADIUS_METERS,
    };
}

/** Today's driving time over the model's, shrunk towards 1 while there is little evidence. */
function estimatePaceRatio(
    legs: readonly Leg[],
    { departure, lastFix }: RunProgress,
    routeSecondsLeft: number,
): number {
    const isMostlyLearned = legs.filter((leg) => leg.runCount > 0).length >= legs.length / 2;
    const { weightSeconds, maxRatio } = isMostlyLearned ? LEARNED_PACE_PRIOR : DEFAULT_PACE_PRIOR;
    const actualSeconds = lastFix.time - departure.time;
    const expectedSeconds = Math.max(0, departure.routeSecondsLeft - routeSecondsLeft);
    const ratio = (actualSeconds + weightSeconds) / (expectedSeconds + weightSeconds);
    return Math.min(Math.max(ratio, 1 / maxRatio), maxRatio);
}

/** A guardian who comes late is worse than one who waits, so the estimate errs early. */
function subtractEarlyMargin(seconds: number): number {
    return Math.max(0, seconds - EARLY_MARGIN_FACTOR * Math.sqrt(seconds));
}

/** Takes one fix, which must be newer than the last. `previous` is null for a run's first. */
export function predictArrivals(
    model: RouteModel,
    stops: readonly Coordinates[],
    previous: RunProgress | null,
    fix: Fix,
): Prediction {
    const progress = advanceProgress(previous ?? startProgress(fix), stops, fix);
    const legs = listLegs(model, stops, progress.firstFix);
    const { legIndex, secondsLeft } = matchRoute(legs, progress.passCosts, fix, progress.heading);
    const getModelSeconds = (stopIndex: number): number =>
        secondsLeft + sumLegSeconds(legs.slice(legIndex + 1, stopIndex + 1));

    const routeSecondsLeft = getModelSeconds(stops.length - 1);
    if (!progress.hasDeparted) progress.departure = { time: fix.time, routeSecondsLeft };
    const paceRatio = estimatePaceRatio(legs, progress, routeSecondsLeft);
    const usualDepartureTime = progress.firstFix.time + model.loadingSeconds;
    const loadingSecondsLeft = progress.hasDeparted
        ? 0
        : Math.max(0, usualDepartureTime - fix.time);

    const secondsToStops = stops.map((stop, stopIndex) => {
        if (stopIndex < legIndex)
            return getDistanceMeters(stop, fix) <= STOP_RADIUS_METERS ? 0 : null;
        return subtractEarlyMargin(loadingSecondsLeft + getModelSeconds(stopIndex) * paceRatio);
    });
    return { progress, secondsToStops };
}
