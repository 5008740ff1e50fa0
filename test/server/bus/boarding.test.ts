import { describe, expect } from 'vitest';
import { plansEndpoints } from '../../../contract/plans';
import { runEndpoints } from '../../../contract/runs';
import { studentEndpoints } from '../../../contract/students';
import { listPickupEvents } from '../../../server/src/pickups/queries';
import { markAbsent } from '../../support/attendance-scenarios';
import { addBus, addBusWithRiderAboard, type BusRider } from '../../support/bus-scenarios';
import { listNotificationBodies } from '../../support/family-scenarios';
import { releaseFamily } from '../../support/gate-scenarios';
import { TEST_DATE } from '../../support/test-clock';
import { test } from '../fixtures';

function arrangeOwnPickup({ id, guardian }: BusRider) {
    return guardian.call(plansEndpoints.arrangePickup, {
        studentIds: [id],
        date: TEST_DATE,
        mode: 'guardian',
    });
}

describe("the driver's list", () => {
    test('it holds only the riders of their own route', async ({ school }) => {
        const bus = await addBus(school);
        await bus.addRider({ name: 'Maya Okafor' });
        await (await addBus(school, { name: 'Route 9' })).addRider({ name: 'Jun Park' });

        expect(await bus.driver.call(runEndpoints.listDriverRuns)).toMatchObject([
            {
                routeName: 'Route 7',
                status: 'not_started',
                riders: [{ name: 'Maya Okafor', state: 'expected' }],
            },
        ]);
    });

    test('a change of plan reaches it at once', async ({ server, school }) => {
        const bus = await addBus(school);
        const rider = await bus.addRider();
        const socket = await server.connectSocket(bus.driver);

        await arrangeOwnPickup(rider);

        await expect
            .poll(() => socket.getPayloads('data:changed'))
            .toContainEqual({ topics: ['runs'] });
        expect(await bus.driver.call(runEndpoints.listDriverRuns)).toMatchObject([{ riders: [] }]);
    });

    test('it leaves out an absent child', async ({ school }) => {
        const bus = await addBus(school);
        const rider = await bus.addRider();

        await markAbsent(bus.admin, rider.pickupId);

        expect(await bus.driver.call(runEndpoints.listDriverRuns)).toMatchObject([{ riders: [] }]);
    });
});

describe('Board and Drop', () => {
    test('Board makes the missing moves and records that it caused them', async ({ school }) => {
        const { rider } = await addBusWithRiderAboard(school);

        expect(await listPickupEvents(school.context, [rider.pickupId])).toMatchObject([
            { move: 'clock_in', reason: 'Boarded Route 7' },
            { move: 'dismiss', reason: 'Boarded Route 7' },
            { move: 'board', toStatus: 'on_bus' },
        ]);
    });

    test('Board starts a run that has not started', async ({ school }) => {
        const { bus } = await addBusWithRiderAboard(school);

        expect(await bus.getRun()).toMatchObject({ status: 'active' });
    });

    test("Drop records the stop and the device's time", async ({ server, school }) => {
        const { bus, rider } = await addBusWithRiderAboard(school);
        const action = bus.buildAction(rider);
        server.clock.advanceSeconds(120);

        await bus.driver.call(runEndpoints.dropRider, action);

        expect((await listPickupEvents(school.context, [rider.pickupId])).at(-1)).toMatchObject({
            toStatus: 'arrived_home',
            detail: 'at Mill Pond',
            deviceTime: action.deviceTime,
        });
    });

    test('a Board that is replayed after the Drop succeeds and changes nothing', async ({
        school,
    }) => {
        const bus = await addBus(school);
        const rider = await bus.addRider();
        const action = bus.buildAction(rider);
        await bus.driver.call(runEndpoints.boardRider, action);
        await bus.dropRider(rider);

        await bus.driver.call(runEndpoints.boardRider, action);

        const events = await listPickupEvents(school.context, [rider.pickupId]);
        expect(events.map(({ move }) => move)).toEqual(['clock_in', 'dismiss', 'board', 'drop']);
    });

    test('a second tap on Board tells the guardian nothing new', async ({ school }) => {
        const { bus, rider } = await addBusWithRiderAboard(school);

        await bus.boardRider(rider);

        expect(await listNotificationBodies(school, rider.guardian, 'boarding')).toEqual([
            'Maya Okafor is on board Route 7 (Bus 12).',
        ]);
    });

    test('a refused Board alerts the office once, however often it is replayed', async ({
        school,
    }) => {
        const bus = await addBus(school);
        const rider = await bus.addRider();
        const action = bus.buildAction(rider);
        await arrangeOwnPickup(rider);

        await expect(bus.driver.call(runEndpoints.boardRider, action)).rejects.toMatchObject({
            code: 'conflict',
        });
        await expect(bus.driver.call(runEndpoints.boardRider, action)).rejects.toMatchObject({
            code: 'conflict',
        });

        expect(await listNotificationBodies(school, bus.admin, 'bus_problem')).toEqual([
            expect.stringMatching(/tapped Board for Maya Okafor.*going home another way/),
        ]);
    });

    test('Board of a child who was withdrawn meanwhile alerts the office', async ({ school }) => {
        const bus = await addBus(school);
        const rider = await bus.addRider();
        await bus.admin.call(studentEndpoints.withdrawStudent, { studentId: rider.id });

        await expect(bus.boardRider(rider)).rejects.toMatchObject({ code: 'not_found' });

        expect(await listNotificationBodies(school, bus.admin, 'bus_problem')).toEqual([
            expect.stringContaining('a child who has left the roster'),
        ]);
    });

    test('a Drop of a child who never boarded is refused and alerts the office', async ({
        school,
    }) => {
        const bus = await addBus(school);
        const rider = await bus.addRider();

        await expect(bus.dropRider(rider)).rejects.toThrow('is not recorded as on board');

        expect(await listNotificationBodies(school, bus.admin, 'bus_problem')).toEqual([
            expect.stringContaining('tapped Drop'),
        ]);
    });

    test("Board of another route's rider is refused without their name", async ({ school }) => {
        const bus = await addBus(school);
        const otherRider = await (await addBus(school)).addRider();

        await expect(bus.boardRider(otherRider)).rejects.toMatchObject({
            code: 'not_found',
            message: 'This child is not on this run today.',
        });
    });

    test("a driver cannot board onto another driver's run", async ({ school }) => {
        const bus = await addBus(school);
        const action = bus.buildAction(await bus.addRider());
        const otherDriver = await school.addPerson('driver');

        await expect(otherDriver.call(runEndpoints.boardRider, action)).rejects.toMatchObject({
            code: 'not_found',
        });
    });

    test('a device time in the future is refused', async ({ school }) => {
        const bus = await addBus(school);
        const action = {
            ...bus.buildAction(await bus.addRider()),
            deviceTime: `${TEST_DATE}T22:00:00Z`,
        };

        await expect(bus.driver.call(runEndpoints.boardRider, action)).rejects.toThrow(
            'in the future',
        );
    });

    test('of a concurrent Board and gate release, exactly one hands the child over', async ({
        school,
    }) => {
        const bus = await addBus(school);
        const rider = await bus.addRider();
        await school.addTeam({ members: [bus.admin] });

        await Promise.allSettled([releaseFamily(bus.admin, rider.guardian), bus.boardRider(rider)]);

        const events = await listPickupEvents(school.context, [rider.pickupId]);
        expect(events.filter(({ move }) => move === 'board' || move === 'release')).toHaveLength(1);
    });
});

describe('a child whom nobody met', () => {
    test('the guardian and the office are each told once', async ({ school }) => {
        const { bus, rider } = await addBusWithRiderAboard(school);

        await bus.reportUnmet(rider);
        await bus.reportUnmet(rider);

        const expectedBodies = [expect.stringContaining('Nobody met Maya Okafor at Mill Pond')];
        expect(await listNotificationBodies(school, rider.guardian, 'bus_problem')).toEqual(
            expectedBodies,
        );
        expect(await listNotificationBodies(school, bus.admin, 'bus_problem')).toEqual(
            expectedBodies,
        );
    });

    test('the run can end once staff have taken the child back', async ({ school }) => {
        const { bus, rider } = await addBusWithRiderAboard(school);
        const staff = await school.addPerson('staff');
        await bus.reportUnmet(rider);

        await staff.call(runEndpoints.takeBackRider, {
            runId: bus.runId,
            pickupId: rider.pickupId,
        });
        await bus.endRun();

        expect(await bus.getRun()).toMatchObject({
            status: 'ended',
            riders: [{ status: 'awaiting', state: 'returned' }],
        });
    });
});
