import { describe, expect } from 'vitest';
import { custodyEndpoints } from '../../../contract/custody';
import { locationPingEvent, runEndpoints } from '../../../contract/runs';
import { addMinutes } from '../../../contract/school-time';
import type { Person } from '../../../dev/support/school-builder';
import { rooms } from '../../../server/src/realtime/commands';
import { listPings } from '../../../server/src/runs/location-queries';
import {
    addBus,
    addBusWithRiderAboard,
    getWardRide,
    NEAR_LAST_STOP,
    STOPS,
    type Bus,
} from '../../support/bus-scenarios';
import { listNotificationBodies } from '../../support/family-scenarios';
import type { TestServer } from '../../support/test-server';
import { test } from '../fixtures';

/** Returns the `run:location` events that `listener` receives for one ping. */
async function capturePingEvents(server: TestServer, bus: Bus, listener: Person) {
    const socket = await server.connectSocket(listener);
    await bus.sendPing(STOPS[0]);
    // Events arrive in order, so once this one is in, any location event is too.
    server.context.realtime.invalidate([rooms.forUser(listener.id)], ['school']);
    await expect
        .poll(() => socket.getPayloads('data:changed'))
        .toContainEqual({ topics: ['school'] });
    return socket.getPayloads('run:location');
}

describe('who sees the position', () => {
    test("location:ping reaches a rider's guardian as run:location", async ({ server, school }) => {
        const { bus, rider } = await addBusWithRiderAboard(school);
        const guardianSocket = await server.connectSocket(rider.guardian);
        const driverSocket = await server.connectSocket(bus.driver);
        const ping = {
            runId: bus.runId,
            lat: 40.7,
            lng: -74,
            at: server.clock.now().toISOString(),
        };

        await driverSocket.emitEvent(locationPingEvent, ping);

        await expect.poll(() => guardianSocket.getPayloads('run:location')).toMatchObject([ping]);
    });

    test('a guardian whose ward has not boarded gets none', async ({ server, school }) => {
        const { bus } = await addBusWithRiderAboard(school);
        const waitingRider = await bus.addRider({ name: 'Jun Park' });

        expect(await capturePingEvents(server, bus, waitingRider.guardian)).toEqual([]);
        expect(await getWardRide(waitingRider)).toBeNull();
    });

    test('a guardian whose ward has been dropped off gets none', async ({ server, school }) => {
        const { bus, rider } = await addBusWithRiderAboard(school);

        await bus.dropRider(rider);

        expect(await capturePingEvents(server, bus, rider.guardian)).toEqual([]);
        expect(await getWardRide(rider)).toBeNull();
    });

    test('a guardian who may see but not collect gets none', async ({ server, school }) => {
        const { bus, rider } = await addBusWithRiderAboard(school);
        const { id: guardianId, name: personName } = rider.guardian;

        await bus.admin.call(custodyEndpoints.addRestriction, {
            studentIds: [rider.id],
            guardianId,
            personName,
            kind: 'view_only',
            note: '',
        });

        expect(await capturePingEvents(server, bus, rider.guardian)).toEqual([]);
        expect(await getWardRide(rider)).toBeNull();
    });

    test("another family cannot ask for a rider's ride", async ({ school }) => {
        const { rider } = await addBusWithRiderAboard(school);
        const otherGuardian = await school.addPerson('guardian');

        await expect(getWardRide(rider, otherGuardian)).rejects.toMatchObject({
            code: 'not_found',
        });
    });

    test("a guardian's view names no other rider", async ({ school }) => {
        const { bus, rider } = await addBusWithRiderAboard(school);
        const otherRider = await bus.addRider({ name: 'Jun Park' });
        await bus.boardRider(otherRider);

        const rideJson = JSON.stringify(await getWardRide(rider));

        expect(rideJson).toContain('Route 7');
        expect(rideJson).not.toMatch(
            new RegExp(`Jun Park|${otherRider.id}|${otherRider.pickupId}`),
        );
    });
});

describe('pings', () => {
    test('a 15:05 ping that arrives after the 15:10 one does not move the marker back', async ({
        server,
        school,
    }) => {
        const { bus, rider } = await addBusWithRiderAboard(school);
        server.clock.setTime('15:10');

        await bus.sendPing(NEAR_LAST_STOP);
        await bus.sendPing(STOPS[1], addMinutes(server.clock.now(), -5).toISOString());

        expect((await getWardRide(rider))?.run.location).toMatchObject(NEAR_LAST_STOP);
    });

    test.for([
        ['at 0, 0', { lat: 0, lng: 0 }, 0],
        ['from the future', STOPS[0], 5],
        ['from before the run', STOPS[0], -5],
    ] as const)(
        'a ping %s is discarded',
        async ([, position, offsetMinutes], { server, school }) => {
            const { bus } = await addBusWithRiderAboard(school);

            await bus.sendPing(
                position,
                addMinutes(server.clock.now(), offsetMinutes).toISOString(),
            );

            expect(await bus.getRun()).toMatchObject({ location: null });
        },
    );

    test('an impossibly fast jump is discarded', async ({ server, school }) => {
        const { bus } = await addBusWithRiderAboard(school);
        await bus.sendPing(STOPS[0]);
        server.clock.advanceSeconds(15);

        expect(await bus.sendPing(STOPS[2])).toEqual({ isAccepted: false });
    });

    test('a wrong first position blocks later pings for at most 90 seconds', async ({
        server,
        school,
    }) => {
        const { bus } = await addBusWithRiderAboard(school);
        await bus.sendPing({ lat: 10, lng: 10 });
        server.clock.advanceSeconds(90);

        expect(await bus.sendPing(STOPS[0])).toEqual({ isAccepted: true });
    });

    test("a ping from the driver's other device is refused", async ({ server, school }) => {
        const { bus } = await addBusWithRiderAboard(school);
        const otherDevice = await school.signIn(bus.driver);
        const ping = { ...STOPS[0], runId: bus.runId, at: server.clock.now().toISOString() };

        await expect(otherDevice.call(runEndpoints.sendPing, ping)).rejects.toThrow(
            'on another device',
        );
    });

    test('a Drop on a replacement phone moves the run to it', async ({ school }) => {
        const { bus, rider } = await addBusWithRiderAboard(school);
        const otherDevice = await school.signIn(bus.driver);

        await otherDevice.call(runEndpoints.dropRider, bus.buildAction(rider));

        expect(await otherDevice.call(runEndpoints.listDriverRuns)).toMatchObject([
            { isOnOtherDevice: false },
        ]);
    });

    test('a ping after End run is refused', async ({ school }) => {
        const bus = await addBus(school);
        await bus.startRun();
        await bus.endRun();

        await expect(bus.sendPing(STOPS[0])).rejects.toMatchObject({ code: 'conflict' });
    });

    test('a denied permission withdraws the last position', async ({ school }) => {
        const { bus, rider } = await addBusWithRiderAboard(school);
        await bus.sendPing(STOPS[0]);

        await bus.driver.call(runEndpoints.reportLocationDenied, { runId: bus.runId });

        expect((await getWardRide(rider))?.run).toMatchObject({
            isLocationDenied: true,
            location: null,
        });
    });

    test.for([
        ['2027-03-04', 1],
        ['2027-03-06', 0],
    ] as const)(
        'on %s, %i of the pings of 3 February remain',
        async ([date, expectedCount], { server, school }) => {
            const { bus } = await addBusWithRiderAboard(school);
            await bus.sendPing(STOPS[0]);

            server.clock.setTime('09:00', date);
            await server.runSweeps();

            expect(await listPings(server.context, bus.runId)).toHaveLength(expectedCount);
        },
    );
});

describe('the office', () => {
    test('it is told once of a run that has gone silent', async ({ server, school }) => {
        const { bus } = await addBusWithRiderAboard(school);
        await bus.sendPing(STOPS[0]);

        server.clock.advanceSeconds(6 * 60);
        await server.runSweeps();
        await server.runSweeps();

        expect(await listNotificationBodies(school, bus.admin, 'bus_problem')).toEqual([
            'Route 7 has sent no location for 6 minutes, with 1 child on board. Call the driver.',
        ]);
    });

    test.for([
        [35, 0],
        [50, 1],
    ] as const)(
        'after %i minutes of a 13-minute route it has %i overdue alerts',
        async ([minutes, expectedCount], { server, school }) => {
            const { bus } = await addBusWithRiderAboard(school);

            server.clock.advanceSeconds(minutes * 60);
            await server.runSweeps();
            await server.runSweeps();

            const bodies = await listNotificationBodies(school, bus.admin, 'bus_problem');
            expect(bodies.filter((body) => body.includes('overdue'))).toHaveLength(expectedCount);
        },
    );
});
