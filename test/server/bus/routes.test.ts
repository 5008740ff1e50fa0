import { randomUUID } from 'node:crypto';
import { describe, expect } from 'vitest';
import { busRouteEndpoints } from '../../../contract/bus-routes';
import { runEndpoints } from '../../../contract/runs';
import { removeDriver } from '../../../server/src/bus-routes/substitutions';
import { addBus, addBusWithRiderAboard, getWardRide, STOPS } from '../../support/bus-scenarios';
import { listNotificationBodies } from '../../support/family-scenarios';
import { TEST_DATE } from '../../support/test-clock';
import { test } from '../fixtures';

const { assignRiders, deleteRoute, getRoute, removeRider, saveRoute, setSubstitution } =
    busRouteEndpoints;

describe('routes', () => {
    test('reordering stops keeps each rider at their stop', async ({ school }) => {
        const { admin, routeId, fields, addRider } = await addBus(school);
        await addRider({ stopIndex: 2 });

        await admin.call(saveRoute, { ...fields, stops: fields.stops.toReversed() });

        const { stops, riders } = await admin.call(getRoute, { routeId });
        expect(stops[0]).toMatchObject({ order: 0, label: 'Mill Pond', id: riders[0]!.stopId });
    });

    test('a stop with riders cannot be removed', async ({ school }) => {
        const { admin, fields, addRider } = await addBus(school);
        await addRider({ stopIndex: 2 });

        const saving = admin.call(saveRoute, { ...fields, stops: fields.stops.slice(0, 2) });

        await expect(saving).rejects.toThrow('Mill Pond still has riders');
    });

    test("another school's route cannot be overwritten", async ({ server, school }) => {
        const { routeId } = await addBus(await server.addSchool());
        const { admin, fields } = await addBus(school);

        await expect(admin.call(saveRoute, { ...fields, routeId })).rejects.toThrow(
            'This route was not found.',
        );
    });

    test("another route's stop cannot be overwritten", async ({ school }) => {
        const { admin, fields } = await addBus(school);

        await expect(admin.call(saveRoute, { ...fields, routeId: randomUUID() })).rejects.toThrow(
            'This stop was not found.',
        );
    });

    test.for(['bus', 'cab'] as const)(
        "assigning a student to a %s route makes it today's plan",
        async (kind, { school }) => {
            const bus = await addBus(school, { kind });

            const rider = await bus.addRider();

            expect(await school.getPickup(rider)).toMatchObject({
                mode: kind,
                routeId: bus.routeId,
                planSource: 'default',
            });
        },
    );

    test('a change of stop keeps the must-be-met mark', async ({ school }) => {
        const { admin, routeId, fields, addRider } = await addBus(school);
        const rider = await addRider({ mustBeMet: true });
        const { stopId } = fields.stops[1]!;

        await admin.call(assignRiders, { routeId, stopId, studentIds: [rider.id] });

        expect((await admin.call(getRoute, { routeId })).riders).toMatchObject([
            { stopId, mustBeMet: true },
        ]);
    });

    test('a rider who is removed while aboard stays on the run, at their stop', async ({
        school,
    }) => {
        const { bus, rider } = await addBusWithRiderAboard(school);

        await bus.admin.call(removeRider, { routeId: bus.routeId, studentId: rider.id });

        expect((await bus.getRun()).riders).toMatchObject([
            { state: 'aboard', stopId: bus.fields.stops[2]!.stopId },
        ]);
    });

    test('deleting a route returns its riders to their guardians, who are told', async ({
        school,
    }) => {
        const { admin, routeId, addRider } = await addBus(school);
        const rider = await addRider();

        await admin.call(deleteRoute, { routeId });

        expect(await school.getPickup(rider)).toMatchObject({ mode: 'guardian', routeId: null });
        expect(await listNotificationBodies(school, rider.guardian, 'bus_change')).toEqual([
            expect.stringContaining('Route 7 no longer runs'),
        ]);
    });

    test('a route cannot be deleted during its run', async ({ school }) => {
        const { bus } = await addBusWithRiderAboard(school);

        await expect(bus.admin.call(deleteRoute, { routeId: bus.routeId })).rejects.toThrow(
            'is under way',
        );
    });
});

describe('substitutes', () => {
    test('guardians are told once of a substitute driver and vehicle', async ({ school }) => {
        const { admin, routeId, addRider } = await addBus(school);
        const rider = await addRider();
        const substitute = await school.addPerson('driver', { name: 'Rosa Medina' });
        const substitution = {
            routeId,
            date: TEST_DATE,
            driverId: substitute.id,
            vehicle: 'Van 3',
        };

        await admin.call(setSubstitution, substitution);
        await admin.call(setSubstitution, substitution);

        expect(await listNotificationBodies(school, rider.guardian, 'bus_change')).toEqual([
            'Today, Rosa Medina drives Route 7 in Van 3.',
        ]);
    });

    test('the map follows the substitute and not the usual driver', async ({ server, school }) => {
        const { bus, rider } = await addBusWithRiderAboard(school);
        const substitute = await school.addPerson('driver', { name: 'Rosa Medina' });
        await bus.sendPing(STOPS[0]);

        await bus.admin.call(setSubstitution, {
            routeId: bus.routeId,
            date: TEST_DATE,
            driverId: substitute.id,
            vehicle: 'Van 3',
        });
        await substitute.call(runEndpoints.sendPing, {
            ...STOPS[1],
            runId: bus.runId,
            at: server.clock.now().toISOString(),
        });

        await expect(bus.sendPing(STOPS[0])).rejects.toMatchObject({ code: 'not_found' });
        expect((await getWardRide(rider))?.run).toMatchObject({
            driverName: 'Rosa Medina',
            vehicle: 'Van 3',
            location: { lat: STOPS[1].lat },
        });
    });

    test("tomorrow's substitute does not get today's run", async ({ school }) => {
        const { admin, routeId } = await addBus(school);
        const substitute = await school.addPerson('driver');

        await admin.call(setSubstitution, {
            routeId,
            date: '2027-02-04',
            driverId: substitute.id,
            vehicle: null,
        });

        expect(await substitute.call(runEndpoints.listDriverRuns)).toEqual([]);
    });

    test.for([
        ['2027-02-02', 'Choose today or a later date.'],
        ['2027-02-06', 'There is no school on this date.'],
    ] as const)('a substitution on %s is refused', async ([date, message], { school }) => {
        const { admin, routeId } = await addBus(school);

        await expect(
            admin.call(setSubstitution, { routeId, date, driverId: null, vehicle: 'Van 3' }),
        ).rejects.toThrow(message);
    });

    test('removing a substitute returns the run to the usual driver and tells the office', async ({
        school,
    }) => {
        const { admin, driver, routeId, getRun } = await addBus(school);
        const substitute = await school.addPerson('driver');
        await admin.call(setSubstitution, {
            routeId,
            date: TEST_DATE,
            driverId: substitute.id,
            vehicle: null,
        });

        await removeDriver(school.context, school.id, substitute.id);

        expect(await getRun()).toMatchObject({ driverId: driver.id });
        expect(await listNotificationBodies(school, admin, 'bus_problem')).toEqual([
            expect.stringContaining('Choose who drives Route 7'),
        ]);
    });
});
