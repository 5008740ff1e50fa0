import { randomUUID } from 'node:crypto';
import { setTimeout as sleep } from 'node:timers/promises';
import { correctionEndpoints } from '../../contract/corrections';
import { getDistanceMeters, interpolateCoordinates, type Coordinates } from '../../contract/geo';
import { runEndpoints, type Rider, type RiderAction, type RunDetail } from '../../contract/runs';
import { sql } from '../../server/src/database/database';
import type { Person } from '../support/school-builder';
import { SIMULATED_DRIVER_EMAIL } from './sample/bus';
import type { Sample } from './sample/types';

/** Shorter than a phone's interval, so that the movement is easy to watch. */
const STEP_SECONDS = 5;
const METERS_PER_SECOND = 6;
const DWELL_STEP_COUNT = 3;
const LAP_PAUSE_MS = 20_000;

function buildAction(run: RunDetail, { pickupId }: Rider): RiderAction {
    return {
        runId: run.id,
        pickupId,
        actionId: randomUUID(),
        deviceTime: new Date().toISOString(),
    };
}

/** A child goes home once a day, so for a later lap the office undoes the drop-off. */
async function loadRiders(driver: Person, admin: Person, run: RunDetail): Promise<void> {
    for (const rider of run.riders) {
        if (rider.state === 'expected')
            await driver.call(runEndpoints.boardRider, buildAction(run, rider));
        if (rider.state !== 'dropped') continue;
        const [correction] = await admin.call(correctionEndpoints.listCorrections, {
            pickupId: rider.pickupId,
        });
        if (!correction) continue;
        await admin.call(correctionEndpoints.undoMove, {
            ...correction,
            reason: 'The sample run starts again',
        });
    }
}

async function driveLeg(
    driver: Person,
    runId: string,
    from: Coordinates,
    to: Coordinates,
): Promise<void> {
    const stepCount =
        1 + Math.floor(getDistanceMeters(from, to) / METERS_PER_SECOND / STEP_SECONDS);
    for (let step = 1; step <= stepCount + DWELL_STEP_COUNT; step++) {
        const position = interpolateCoordinates(from, to, Math.min(step / stepCount, 1));
        await driver.call(runEndpoints.sendPing, {
            runId,
            ...position,
            at: new Date().toISOString(),
        });
        await sleep(STEP_SECONDS * 1000);
    }
}

async function dropRiders(driver: Person, stopId: string): Promise<void> {
    for (const run of await driver.call(runEndpoints.listDriverRuns)) {
        const dueRiders = run.riders.filter(
            (rider) => rider.stopId === stopId && rider.state === 'aboard',
        );
        for (const rider of dueRiders)
            await driver.call(runEndpoints.dropRider, buildAction(run, rider));
    }
}

/** Continues from the run's last position, if the dev server was restarted during a lap. */
async function driveLap(driver: Person, admin: Person): Promise<void> {
    const [run] = await driver.call(runEndpoints.listDriverRuns);
    if (!run) return;
    await driver.call(runEndpoints.startRun, { runId: run.id });
    await loadRiders(driver, admin, run);
    let position: Coordinates | null = run.location;
    for (const stop of run.stops) {
        if (run.location?.etas[stop.order] !== null) {
            await driveLeg(driver, run.id, position ?? stop, stop);
            position = stop;
        }
        await dropRiders(driver, stop.id);
    }
    await driver.call(runEndpoints.endRun, { runId: run.id, isVehicleChecked: true });
}

async function driveLaps({ school, logins }: Sample): Promise<void> {
    const driver = await school.signIn(
        await school.context.database.queryOne<Person>(sql`
            SELECT id, auth_id, school_id, role, name, email FROM users
            WHERE school_id = ${school.id} AND email = ${SIMULATED_DRIVER_EMAIL}
        `),
    );
    for (;;) {
        await driveLap(driver, logins.admin).catch(logFailure);
        await sleep(LAP_PAUSE_MS);
    }
}

/** A developer may edit or delete the route during a lap, which must not end the dev server. */
function logFailure(error: Error): void {
    console.warn(`Bus simulator: ${error.message}`);
}

/** Drives the sample's first route through the public API until the process ends. */
export function startBusSimulator(sample: Sample): void {
    driveLaps(sample).catch(logFailure);
}
