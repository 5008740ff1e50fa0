import { getDistanceMeters, getOffset, type Coordinates, type Vector } from '../../../contract/geo';
import { SIDE_STREET_METERS_PER_SECOND, type Leg } from './legs';

// Every cost is in metres, so that it can be weighed against the distance from a leg's path.
const WRONG_DIRECTION_COST = 200;
const VISITED_STOP_REWARD = 60;
/** A stop that the vehicle missed by this much was skipped, and missing it by more costs no more. */
export const MAX_MISS_METERS = 400;
const GPS_ERROR_METERS = 30;

type LegMatch = { cost: number; secondsLeft: number };
type RouteMatch = LegMatch & { legIndex: number };

export function listSegments<Point>(points: readonly Point[]): [Point, Point][] {
    return points.flatMap((start, index) => {
        const end = points[index + 1];
        return end ? [[start, end] satisfies [Point, Point]] : [];
    });
}

function getDotProduct(first: Vector, second: Vector): number {
    return first.x * second.x + first.y * second.y;
}

/** The nearest point to `point` on a segment, as a fraction of the segment's length. */
export function projectOntoSegment(
    start: Coordinates,
    end: Coordinates,
    point: Coordinates,
): { fraction: number; distanceMeters: number } {
    const segment = getOffset(start, end);
    const offset = getOffset(start, point);
    const unclampedFraction =
        getDotProduct(offset, segment) / (getDotProduct(segment, segment) || 1);
    const fraction = Math.min(Math.max(unclampedFraction, 0), 1);
    const distanceMeters = Math.hypot(
        offset.x - segment.x * fraction,
        offset.y - segment.y * fraction,
    );
    return { fraction, distanceMeters };
}

/** Separates the two directions of a road that the route drives both ways. */
function getDirectionCost(segment: Vector, heading: Vector | null): number {
    if (!heading) return 0;
    const lengthProduct = Math.hypot(segment.x, segment.y) * Math.hypot(heading.x, heading.y);
    const cosine = getDotProduct(segment, heading) / (lengthProduct || 1);
    return Math.max(0, -cosine) * WRONG_DIRECTION_COST;
}

export function matchLeg(leg: Leg, position: Coordinates, heading: Vector | null): LegMatch {
    let bestMatch: LegMatch = { cost: Infinity, secondsLeft: 0 };
    for (const [start, end] of listSegments(leg.path)) {
        const { fraction, distanceMeters } = projectOntoSegment(start, end, position);
        const cost = distanceMeters + getDirectionCost(getOffset(start, end), heading);
        if (cost >= bestMatch.cost) continue;
        const pathSeconds = start.secondsLeft + (end.secondsLeft - start.secondsLeft) * fraction;
        const offPathMeters = Math.max(0, distanceMeters - GPS_ERROR_METERS);
        bestMatch = {
            cost,
            secondsLeft: pathSeconds + offPathMeters / SIDE_STREET_METERS_PER_SECOND,
        };
    }
    return bestMatch;
}

/** Half of the extra distance that calling at `stop` between two fixes would have taken. */
export function getMissMeters(from: Coordinates, to: Coordinates, stop: Coordinates): number {
    const viaStopMeters = getDistanceMeters(from, stop) + getDistanceMeters(stop, to);
    return (viaStopMeters - getDistanceMeters(from, to)) / 2;
}

/**
 * One step of a dynamic program. `passCosts[index]` is the lowest cost of any explanation of the
 * fixes so far in which the vehicle passed stops 0 to `index` in order.
 */
export function updatePassCosts(
    passCosts: readonly number[],
    stops: readonly Coordinates[],
    from: Coordinates,
    to: Coordinates,
): number[] {
    let cost = 0;
    return stops.map((stop, index) => {
        const missMeters = Math.min(getMissMeters(from, to, stop), MAX_MISS_METERS);
        cost = Math.min(passCosts[index] ?? Infinity, cost + missMeters - VISITED_STOP_REWARD);
        return cost;
    });
}

/** The leg that best explains both the stops passed so far and the present position. */
export function matchRoute(
    legs: readonly Leg[],
    passCosts: readonly number[],
    position: Coordinates,
    heading: Vector | null,
): RouteMatch {
    let bestMatch: RouteMatch = { legIndex: 0, cost: Infinity, secondsLeft: 0 };
    for (const [legIndex, leg] of legs.entries()) {
        const legMatch = matchLeg(leg, position, heading);
        const cost = (passCosts[legIndex - 1] ?? 0) + legMatch.cost;
        if (cost < bestMatch.cost) bestMatch = { ...legMatch, legIndex, cost };
    }
    return bestMatch;
}
