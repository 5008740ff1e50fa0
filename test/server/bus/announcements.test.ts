import { expect } from 'vitest';
import { busRouteEndpoints } from '../../../contract/bus-routes';
import { runEndpoints } from '../../../contract/runs';
import { addBus, addBusWithRiderAboard } from '../../support/bus-scenarios';
import { listNotificationBodies } from '../../support/family-scenarios';
import { test } from '../fixtures';

test('a guardian is told once that their ward is put on a route', async ({ school }) => {
    const { admin, routeId, fields, addRider } = await addBus(school);
    const rider = await addRider();

    await admin.call(busRouteEndpoints.assignRiders, {
        routeId,
        stopId: fields.stops.at(-1)!.stopId,
        studentIds: [rider.id],
        mustBeMet: true,
    });

    expect(await listNotificationBodies(school, rider.guardian, 'plan_change')).toEqual([
        'Maya Okafor now rides Route 7 and gets off at Mill Pond.',
    ]);
});

test("a guardian is told of the route's new driver", async ({ school }) => {
    const { admin, fields, addRider } = await addBus(school);
    const { guardian } = await addRider();
    const driver = await school.addPerson('driver', { name: 'Rosa Medina' });

    await admin.call(busRouteEndpoints.saveRoute, { ...fields, driverId: driver.id });

    expect(await listNotificationBodies(school, guardian, 'bus_change')).toEqual([
        'From now on, Rosa Medina drives Route 7 in Bus 12.',
    ]);
});

test('a return to school that no device acknowledges is mailed', async ({ server, school }) => {
    const { bus, rider } = await addBusWithRiderAboard(school);
    await bus.admin.call(runEndpoints.takeBackRider, {
        runId: bus.runId,
        pickupId: rider.pickupId,
    });

    server.clock.advanceSeconds(61);
    await server.runSweeps();

    await expect
        .poll(() => server.inbox.mails.find(({ to }) => to === rider.guardian.email)?.text)
        .toContain('is back at school');
});
