import { setTimeout as sleep } from 'node:timers/promises';
import { afterAll, beforeAll, describe, expect, test } from 'vitest';
import { runCleanups } from './support/cleanups';
import { prepareDismissal, type Dismissal } from './support/dismissal';
import {
    listDuplicateEffects,
    listExitedServerPorts,
    listLostEffects,
    listStalePhones,
} from './support/invariants';
import { listStatuses, ringBell, SCENARIOS, waitForEmptyJobQueue } from './support/scenarios';

const MINUTE_MS = 60_000;
/** Leaves time to kill both servers before the bell. */
const MIN_BELL_DELAY_MS = 5000;

function defineInvariantTests(runDismissal: (dismissal: Dismissal) => Promise<unknown>) {
    let dismissal: Dismissal;

    beforeAll(async () => {
        dismissal = await prepareDismissal();
        await runDismissal(dismissal);
        await waitForEmptyJobQueue(dismissal.deployment);
    });

    afterAll(runCleanups);

    test('every child has left', async () => {
        expect(await listStatuses(dismissal.deployment)).toEqual(['arrived_home', 'released']);
    });

    test('every phone ends on the true state with no manual refresh', async () => {
        await expect.poll(() => listStalePhones(dismissal)).toEqual([]);
    });

    test('nothing acknowledged is lost', async () => {
        expect(await listLostEffects(dismissal)).toEqual([]);
    });

    test('nothing happens twice', async () => {
        expect(await listDuplicateEffects(dismissal)).toEqual([]);
    });

    test('no server process exits', () => {
        expect(listExitedServerPorts(dismissal)).toEqual([]);
    });
}

describe.for(Object.entries(SCENARIOS))('when %s', ([, runScenario]) => {
    defineInvariantTests(async (dismissal) => {
        await ringBell(dismissal);
        await runScenario(dismissal);
    });
});

describe('when no server is running at the bell', () => {
    let statusesBeforeStart: string[];
    let statusesAfterStart: string[];

    defineInvariantTests(async ({ deployment, setBellTime, releaseAllFamilies }) => {
        const bellTime = Math.ceil((Date.now() + MIN_BELL_DELAY_MS) / MINUTE_MS) * MINUTE_MS;
        await setBellTime(new Date(bellTime));
        await Promise.all(deployment.servers.map((server) => server.kill()));
        await sleep(bellTime - Date.now());
        statusesBeforeStart = await listStatuses(deployment);
        await Promise.all(deployment.servers.map((server) => server.start()));
        statusesAfterStart = await listStatuses(deployment);
        await releaseAllFamilies();
    });

    test('a starting server rings the missed bell before it listens', () => {
        expect(statusesBeforeStart).toEqual(['clocked_in', 'scheduled']);
        expect(statusesAfterStart).toEqual(['awaiting', 'scheduled']);
    });
});
