import { afterAll, beforeAll, expect, test } from 'vitest';
import { sql } from '../../server/src/database/database';
import { runCleanups } from './support/cleanups';
import { prepareDismissal, type Dismissal } from './support/dismissal';
import {
    listDuplicateEffects,
    listExitedServerPorts,
    listLostEffects,
    listStalePhones,
} from './support/invariants';
import { ringBell, waitForEmptyJobQueue } from './support/scenarios';

// Each test corrupts a finished dismissal, to show that one invariant check can fail.

let dismissal: Dismissal;

beforeAll(async () => {
    dismissal = await prepareDismissal();
    await ringBell(dismissal);
    await dismissal.releaseAllFamilies();
    await waitForEmptyJobQueue(dismissal.deployment);
});

afterAll(runCleanups);

test('a deleted release is reported as lost', async () => {
    const { pickupId } = dismissal.families[0]!;

    await dismissal.deployment.database.query(
        sql`DELETE FROM pickup_events WHERE pickup_id = ${pickupId} AND move = 'release'`,
    );

    expect(await listLostEffects(dismissal)).toEqual([`release ${pickupId}`]);
});

test('a second boarding is reported as a duplicate', async () => {
    const { pickupId } = dismissal.families[1]!;

    await dismissal.deployment.database.query(sql`
        INSERT INTO pickup_events (pickup_id, move, from_status, to_status, server_time)
        VALUES (${pickupId}, 'board', 'awaiting', 'on_bus', ${new Date()})
    `);

    expect(await listDuplicateEffects(dismissal)).toEqual([`board ${pickupId}`]);
});

test('a status that changed with no event is reported on each phone that shows it', async () => {
    const { pickupId } = dismissal.families[2]!;
    await expect.poll(() => listStalePhones(dismissal)).toEqual([]);
    dismissal.phones.forEach((phone) => phone.stop());

    await dismissal.deployment.database.query(
        sql`UPDATE pickups SET status = 'released' WHERE id = ${pickupId}`,
    );

    const stalePhones = await listStalePhones(dismissal);
    expect(stalePhones.map(({ role }) => role)).toEqual(['staff', 'staff', 'guardian']);
});

test('a killed server is reported as exited', async () => {
    const server = dismissal.deployment.servers[1];

    await server.kill();

    expect(listExitedServerPorts(dismissal)).toEqual([server.port]);
});
