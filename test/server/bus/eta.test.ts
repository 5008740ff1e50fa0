import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { computeAccuracy, replayRun, replayTrace } from '../../../bench/eta/score';
import { generateTrace } from '../../../bench/eta/synthetic';
import {
    getDistanceMeters,
    interpolateCoordinates,
    moveCoordinates,
    type Coordinates,
} from '../../../contract/geo';
import { learnFromRun } from '../../../server/src/eta/learn';
import {
    EMPTY_ROUTE_MODEL,
    estimateRunSeconds,
    toFix,
    type Fix,
    type RouteModel,
} from '../../../server/src/eta/legs';
import { listSegments } from '../../../server/src/eta/matching';
import { predictArrivals, type Prediction } from '../../../server/src/eta/predict';

function createPoint(eastMeters: number, northMeters: number) {
    return moveCoordinates({ lat: 45, lng: 9 }, { x: eastMeters, y: northMeters });
}

/** One fix every 100 m along `waypoints`. */
function generateFixes(waypoints: Coordinates[], metersPerSecond = 10) {
    const fixes: Fix[] = [{ ...waypoints[0]!, time: 0 }];
    for (const [from, to] of listSegments(waypoints)) {
        const stepCount = Math.round(getDistanceMeters(from, to) / 100);
        for (let step = 1; step <= stepCount; step++) {
            const time = (fixes.length * 100) / metersPerSecond;
            fixes.push({ ...interpolateCoordinates(from, to, step / stepCount), time });
        }
    }
    return fixes;
}

function predictFromFixes(model: RouteModel, stops: Coordinates[], fixes: Fix[]) {
    let prediction: Prediction | undefined;
    for (const fix of fixes)
        prediction = predictArrivals(model, stops, prediction?.progress ?? null, fix);
    return prediction!.secondsToStops;
}

function learnFromRuns(stops: Coordinates[], runs: Fix[][]) {
    return runs.reduce((model, fixes) => learnFromRun(model, stops, fixes), EMPTY_ROUTE_MODEL);
}

describe.for(['the first run', 'a learned route'])('on %s', (history) => {
    const buildModel = (stops: Coordinates[]) =>
        learnFromRuns(stops, history === 'the first run' ? [] : [generateFixes(stops)]);

    test('a skipped stop is left behind', () => {
        const stops = [
            createPoint(0, 0),
            createPoint(800, 1000),
            createPoint(0, 2000),
            createPoint(0, 4000),
        ];

        const seconds = predictFromFixes(
            buildModel(stops),
            stops,
            generateFixes([stops[0]!, createPoint(0, 2500)]),
        );

        expect(seconds).toEqual([null, null, null, expect.any(Number)]);
    });

    test('a stop that is passed on the way out is still due on the way back', () => {
        const stops = [createPoint(0, 0), createPoint(0, 3000), createPoint(10, 1000)];

        const seconds = predictFromFixes(
            buildModel(stops),
            stops,
            generateFixes([stops[0]!, createPoint(0, 1000)]),
        );

        expect(seconds[2]).toBeGreaterThan(300);
    });

    test('after doubling back, the bus is on the return leg', () => {
        const stops = [createPoint(0, 0), createPoint(0, 3000), createPoint(10, 1000)];
        const fixes = generateFixes([stops[0]!, stops[1]!, createPoint(0, 1500)]);

        expect(predictFromFixes(buildModel(stops), stops, fixes)[2]).toBeLessThan(60);
    });
});

describe('learning', () => {
    const stops = [createPoint(0, 0), createPoint(0, 3000)];

    test('a route that does not list the school learns the drive from it', () => {
        const fixes = generateFixes(
            [createPoint(0, 0), createPoint(2000, 0), createPoint(2000, 4000)],
            5,
        );
        const homeStops = [createPoint(2000, 4000)];

        const [seconds] = predictFromFixes(
            learnFromRuns(homeStops, [fixes]),
            homeStops,
            fixes.slice(0, 1),
        );

        expect(seconds).toBeGreaterThan(1020);
        expect(seconds).toBeLessThan(1200);
    });

    test('one very slow run barely moves the estimate', () => {
        const usualRuns = Array.from({ length: 5 }, () => generateFixes(stops));

        const model = learnFromRuns(stops, [...usualRuns, generateFixes(stops, 1)]);

        expect(estimateRunSeconds(model, stops)).toBeLessThan(330);
    });

    test('the model is no larger after 100 runs than after 5', () => {
        const trace = generateTrace({ seed: 1, stopCount: 5, runCount: 100 });
        const runs = trace.runs.map(({ pings }) => pings.map(toFix));
        const getModelBytes = (runCount: number) =>
            JSON.stringify(learnFromRuns(trace.stops, runs.slice(0, runCount))).length;

        expect(getModelBytes(100)).toBeLessThan(getModelBytes(5) * 1.1);
    });
});

describe('accuracy on generated routes', () => {
    test.for([
        ['a town route', {}],
        ['a rural route', { blockMeters: 1200, metersPerSecond: 16, stopCount: 6 }],
        ['a route that doubles back', { doublesBack: true }],
        ['25 m of GPS noise', { noiseMeters: 25 }],
        ['one ping a minute', { pingIntervalSeconds: 60 }],
    ] as const)('it is above 90%% with %s', ([, options]) => {
        const trace = generateTrace({ seed: 7, runCount: 7, ...options });

        expect(computeAccuracy(replayTrace(trace))).toBeGreaterThan(0.9);
    });

    test('it is above 70% with no earlier run', () => {
        const { stops, runs } = generateTrace({ seed: 7, runCount: 4 });

        const samples = runs.flatMap((run) => replayRun(EMPTY_ROUTE_MODEL, stops, run));

        expect(computeAccuracy(samples)).toBeGreaterThan(0.7);
    });
});

test('for any stops and fixes, estimates are finite, not negative and in stop order', () => {
    const offset = fc.integer({ min: -20, max: 20 }).map((step) => step * 50);
    const point = fc.tuple(offset, offset).map(([east, north]) => createPoint(east, north));
    const points = fc.array(point, { minLength: 1, maxLength: 12 });
    const run = points.map((positions) =>
        positions.map((position, index) => ({ ...position, time: index * 15 })),
    );

    fc.assert(
        fc.property(points, fc.array(run, { maxLength: 3 }), run, (stops, earlierRuns, fixes) => {
            const estimates = predictFromFixes(
                learnFromRuns(stops, earlierRuns),
                stops,
                fixes,
            ).filter((seconds) => seconds !== null);

            expect(estimates.every((seconds) => Number.isFinite(seconds) && seconds >= 0)).toBe(
                true,
            );
            expect(estimates).toEqual(estimates.toSorted((first, second) => first - second));
        }),
    );
});
