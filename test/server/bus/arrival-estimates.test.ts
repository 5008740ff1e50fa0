import { describe, expect } from 'vitest';
import { runEndpoints } from '../../../contract/runs';
import { addMinutes } from '../../../contract/school-time';
import { createApiCaller } from '../../../dev/support/api-client';
import { startServer } from '../../../server/src/server';
import { addBus, addBusWithRiderAboard, NEAR_LAST_STOP, STOPS } from '../../support/bus-scenarios';
import { listNotificationBodies } from '../../support/family-scenarios';
import { isolatedTest, test } from '../fixtures';

describe('arrival estimates', () => {
    test('siblings at one stop bring one "nearly there" alert, whatever order pings arrive in', async ({
        server,
        school,
    }) => {
        const { bus, rider } = await addBusWithRiderAboard(school);
        await bus.boardRider(
            await bus.addRider({ name: 'Leo Okafor', guardians: [rider.guardian] }),
        );
        await bus.sendPing(STOPS[0]);
        server.clock.advanceSeconds(420);

        await bus.sendPing({ lat: 40.725, lng: -74 });
        await bus.sendPing(STOPS[1], addMinutes(server.clock.now(), -5).toISOString());
        server.clock.advanceSeconds(240);
        await bus.sendPing(NEAR_LAST_STOP);

        expect(await listNotificationBodies(school, rider.guardian, 'bus_near')).toEqual([
            'Leo Okafor and Maya Okafor will reach Mill Pond in about 5 minutes.',
        ]);
    });

    test('a nearby stop gets no alert while the bus is still loading', async ({ school }) => {
        const bus = await addBus(school);
        const rider = await bus.addRider({ stopIndex: 1 });
        await bus.boardRider(rider);

        await bus.sendPing(STOPS[0]);

        expect(await listNotificationBodies(school, rider.guardian, 'bus_near')).toEqual([]);
    });

    isolatedTest(
        'a second server continues from the stops already passed',
        async ({ server, school }) => {
            const bus = await addBus(school, { stops: [STOPS[0], STOPS[2], STOPS[1]] });
            await bus.startRun();
            for (const position of [STOPS[0], STOPS[2]]) {
                await bus.sendPing(position);
                server.clock.advanceSeconds(600);
            }
            const peer = await startServer(server.context);
            const callPeer = createApiCaller({
                serverUrl: `http://127.0.0.1:${peer.port}`,
                token: bus.driver.token,
                userId: bus.driver.id,
            });

            await callPeer(runEndpoints.sendPing, {
                runId: bus.runId,
                lat: 40.72,
                lng: -74,
                at: server.clock.now().toISOString(),
            }).finally(peer.stop);

            expect((await bus.getRun()).location?.etas).toEqual([null, null, expect.any(String)]);
        },
    );

    test("the next day's estimate follows how long the first run took", async ({
        server,
        school,
    }) => {
        const bus = await addBus(school);
        await bus.startRun();
        for (let step = 0; step <= 10; step++) {
            await bus.sendPing({ lat: 40.7 + step * 0.005, lng: -74 });
            server.clock.advanceSeconds(150);
        }
        await bus.endRun();
        server.clock.setTime('15:00', '2027-02-04');
        const { id: runId } = await bus.getRun();
        const at = server.clock.now().toISOString();

        await bus.driver.call(runEndpoints.startRun, { runId });
        await bus.driver.call(runEndpoints.sendPing, { ...STOPS[0], runId, at });

        const { location } = await bus.getRun();
        const etaMinutes = (Date.parse(location!.etas[2]!) - Date.parse(at)) / 60_000;
        expect(etaMinutes).toBeGreaterThan(21);
        expect(etaMinutes).toBeLessThan(25);
    });
});
