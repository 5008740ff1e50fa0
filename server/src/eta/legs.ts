import { getDistanceMeters, type Coordinates } from '../../../contract/geo';

/** `time` is in epoch seconds. */
export type Fix = Coordinates & { time: number };

/** A point on the road, with the usual time from there to the end of its leg. */
export type Checkpoint = Coordinates & { secondsLeft: number };

/** The drive to one stop from the one before it, or to the first stop from the run's origin. */
export type Leg = {
    /** At least two checkpoints. The first one's time includes the wait at the stop before. */
    path: Checkpoint[];
    /** How many runs the leg was learned from. */
    runCount: number;
};

export type RouteModel = {
    /** Keyed by the positions of both ends, so that editing a route keeps its unchanged legs. */
    legsByKey: Record<string, Leg>;
    /** The usual time from a run's first fix until the vehicle departs. */
    loadingSeconds: number;
    runCount: number;
};

export const EMPTY_ROUTE_MODEL: RouteModel = { legsByKey: {}, loadingSeconds: 0, runCount: 0 };

/** Road distance over straight-line distance. */
const CIRCUITY = 1.3;
/** This much of a leg is driven on side streets, and the rest on main roads. */
const SIDE_STREET_METERS = 1500;
export const SIDE_STREET_METERS_PER_SECOND = 25 / 3.6;
const MAIN_ROAD_METERS_PER_SECOND = 50 / 3.6;
const DWELL_SECONDS = 25;

export function toFix({ lat, lng, at }: Coordinates & { at: string }): Fix {
    return { lat, lng, time: Date.parse(at) / 1000 };
}

export function buildLegKey(from: Coordinates | undefined, to: Coordinates): string {
    return `${from ? `${from.lat},${from.lng}` : 'origin'}>${to.lat},${to.lng}`;
}

/** The estimate for a leg that has never been driven: a straight line at typical speeds. */
function createDefaultLeg(from: Coordinates, to: Coordinates): Leg {
    const roadMeters = getDistanceMeters(from, to) * CIRCUITY;
    const sideStreetMeters = Math.min(roadMeters, SIDE_STREET_METERS);
    const driveSeconds =
        sideStreetMeters / SIDE_STREET_METERS_PER_SECOND +
        (roadMeters - sideStreetMeters) / MAIN_ROAD_METERS_PER_SECOND;
    const path = [
        { lat: from.lat, lng: from.lng, secondsLeft: DWELL_SECONDS + driveSeconds },
        { lat: to.lat, lng: to.lng, secondsLeft: 0 },
    ];
    return { path, runCount: 0 };
}

/** One leg for each stop, at the stop's index. */
export function listLegs(
    model: RouteModel,
    stops: readonly Coordinates[],
    origin: Coordinates,
): Leg[] {
    return stops.map((stop, index) => {
        const previousStop = stops[index - 1];
        const learnedLeg = model.legsByKey[buildLegKey(previousStop, stop)];
        return learnedLeg ?? createDefaultLeg(previousStop ?? origin, stop);
    });
}

export function sumLegSeconds(legs: readonly Leg[]): number {
    return legs.reduce((total, { path }) => total + (path[0]?.secondsLeft ?? 0), 0);
}

/** The usual time from the start of a run to its last stop. */
export function estimateRunSeconds(model: RouteModel, stops: readonly Coordinates[]): number {
    const [firstStop] = stops;
    return firstStop ? model.loadingSeconds + sumLegSeconds(listLegs(model, stops, firstStop)) : 0;
}
