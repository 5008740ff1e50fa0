import { busRouteEndpoints } from '../../contract/bus-routes';
import { listPickupEvents } from '../../server/src/pickups/queries';
import { addBus, addBusWithRiderAboard } from '../support/bus-scenarios';
import {
    addStop,
    endRun,
    getRiderRow,
    getVehiclePin,
    LOCATED_DEVICE,
    toGeolocation,
} from './pages/bus';
import { getWardCard, getWardSummary, openWard, pressRow } from './pages/family';
import { fillField, getButton, getVisibleText, pressButton } from './support/actions';
import { expect, test } from './support/fixtures';

test('Bus run', async ({ server, school, openApp }) => {
    const bus = await addBus(school);
    const rider = await bus.addRider({ stopIndex: 1 });
    const guardianPage = await openApp(rider.guardian);
    const driverPage = await openApp(bus.driver, LOCATED_DEVICE);
    await driverPage.clock.install();

    await test.step('the guardian sees the ward on the bus, and the bus on the map', async () => {
        await pressRow(driverPage, 'Open today’s run');
        await pressButton(driverPage, 'Start run');
        await expect(getVisibleText(driverPage, 'Still to board: Maya Okafor')).toBeVisible();
        await pressButton(driverPage, 'Board Maya Okafor');

        await expect(getWardCard(guardianPage, rider.name)).toContainText('On the bus');
        await expect(getWardCard(guardianPage, rider.name)).toContainText(
            /About \d min to Oak Street/,
        );
        await openWard(guardianPage, rider.name);
        await expect(getVehiclePin(guardianPage)).toBeVisible();
    });

    await test.step('the marker follows the phone north', async () => {
        const getPinTop = async () => (await getVehiclePin(guardianPage).boundingBox())!.y;
        const firstTop = await getPinTop();

        await driverPage.context().setGeolocation(toGeolocation({ lat: 40.706, lng: -74 }));
        server.clock.advanceSeconds(13);
        await driverPage.clock.fastForward(13_000);

        await expect.poll(getPinTop).toBeLessThan(firstTop - 10);
    });

    await test.step('the timeline says where the ward got off', async () => {
        await pressButton(driverPage, 'Drop Maya Okafor');

        await expect(getWardSummary(guardianPage)).toContainText('Arrived home');
        await expect(getVisibleText(guardianPage, /^at Oak Street/)).toBeVisible();
        await expect(getVehiclePin(guardianPage)).toBeHidden();
    });

    await endRun(driverPage);
    await expect(getVisibleText(driverPage, '1 of 1 dropped off')).toBeVisible();
});

test('Location denied', async ({ school, openApp }) => {
    const bus = await addBus(school);
    const rider = await bus.addRider();
    const guardianPage = await openApp(rider.guardian);
    const driverPage = await openApp(bus.driver, { path: '/run', permissions: [] });

    await pressButton(driverPage, 'Start run');
    await expect(getVisibleText(driverPage, 'Location is off')).toBeVisible();
    await pressButton(driverPage, 'Board Maya Okafor');

    await expect(getWardCard(guardianPage, rider.name)).toContainText('Live location unavailable');
    await expect.poll(bus.getRun).toMatchObject({ status: 'active', isLocationDenied: true });
});

test('Offline bus run', async ({ server, school, openApp }) => {
    const bus = await addBus(school);
    const rider = await bus.addRider();
    const page = await openApp(bus.driver, { path: '/run', ...LOCATED_DEVICE });
    await expect(getRiderRow(page, rider.name)).toBeVisible();

    await page.context().setOffline(true);
    await pressButton(page, 'Board Maya Okafor');
    await pressButton(page, 'Drop Maya Okafor');
    await expect(getRiderRow(page, rider.name)).toContainText('Waiting to sync');
    await expect(getVisibleText(page, /2 actions/)).toBeVisible();
    server.clock.advanceSeconds(240);
    await page.context().setOffline(false);

    await expect(getRiderRow(page, rider.name)).toContainText('Dropped off');
    await expect.poll(() => school.getPickup(rider)).toMatchObject({ status: 'arrived_home' });
    const drop = (await listPickupEvents(school.context, [rider.pickupId])).at(-1)!;
    expect(Date.parse(drop.serverTime) - Date.parse(drop.deviceTime!)).toBeGreaterThan(230_000);
});

test('Child left aboard', async ({ school, openApp }) => {
    const { bus, rider } = await addBusWithRiderAboard(school);
    const driverPage = await openApp(bus.driver, { path: '/run', ...LOCATED_DEVICE });
    const staffPage = await openApp(await school.addPerson('staff'), { path: '/runs' });

    await test.step('the run cannot end, and the child is named', async () => {
        await pressButton(driverPage, 'End run');

        await expect(
            driverPage.getByRole('dialog', { name: '1 child is still on board' }),
        ).toContainText(rider.name);
        await pressButton(driverPage, 'Back to the list');
    });

    await test.step('it can end once staff have the child', async () => {
        await pressRow(driverPage, rider.name);
        await pressButton(driverPage, 'Nobody met');
        await pressButton(staffPage, 'Take back Maya Okafor');
        await pressButton(staffPage, 'Yes, take back');
        await expect(getRiderRow(driverPage, rider.name)).toContainText('Back at school');
        await endRun(driverPage);

        await expect.poll(bus.getRun).toMatchObject({ status: 'ended' });
    });
});

test('a driver undoes a mis-tapped Drop', async ({ school, openApp }) => {
    const { bus, rider } = await addBusWithRiderAboard(school);
    const page = await openApp(bus.driver, { path: '/run', ...LOCATED_DEVICE });
    await pressButton(page, 'Drop Maya Okafor');

    await pressButton(page, 'Undo drop-off for Maya Okafor');
    await page.getByRole('radio', { name: 'Wrong child' }).click();
    await pressButton(page, 'Undo');

    await expect(getRiderRow(page, rider.name)).toContainText('On board');
});

test('the office builds a route and puts two students on it', async ({ school, openApp }) => {
    const admin = await school.addPerson('admin');
    await school.addPerson('driver');
    await school.addStudent({ name: 'Maya Okafor' });
    await school.addStudent({ name: 'Jun Park' });
    const page = await openApp(admin, { path: '/routes', ...LOCATED_DEVICE });

    await pressButton(page, 'Add route');
    await fillField(page, 'Route name', 'Harbour route');
    await pressButton(page, 'Driver: Choose');
    await pressRow(page, 'Dev Kapoor');
    await fillField(page, 'Vehicle', 'Bus 4');
    await pressButton(page, 'Add stop');
    await fillField(page, 'Stop name', 'School gate');
    await pressButton(page, 'Use where I am now');
    await expect(page.getByRole('textbox', { name: 'Position' })).toHaveValue(
        '40.700000, -74.000000',
    );
    await pressButton(page, 'Done');
    await addStop(page, 'Pier 9', `40°43'48.0"N 74°00'36.0"W`);
    await addStop(page, 'Market', '40,715; -74,005');
    await pressButton(page, 'Move Market earlier');
    await pressButton(page, 'Save route');
    await pressButton(page, 'Add riders at Pier 9');
    await page.getByRole('checkbox', { name: /^Maya Okafor/ }).click();
    await page.getByRole('checkbox', { name: /^Jun Park/ }).click();
    await pressButton(page, 'Add 2 riders');

    await expect(getVisibleText(page, 'Bus 4 · 2 riders')).toBeVisible();
    const [route] = await admin.call(busRouteEndpoints.listRoutes);
    expect(route!.stops).toMatchObject([
        { label: 'School gate', lat: 40.7, lng: -74 },
        { label: 'Market', lat: 40.715, lng: -74.005 },
        { label: 'Pier 9', lat: 40.73, lng: -74.01 },
    ]);
});

test.describe('Tap budgets', () => {
    test('board or drop 1', async ({ school, openApp }) => {
        const bus = await addBus(school);
        const rider = await bus.addRider({ mustBeMet: true });
        await bus.startRun();
        const page = await openApp(bus.driver, { path: '/run', ...LOCATED_DEVICE });

        for (const [label, status] of [
            ['Board', 'on_bus'],
            ['Drop', 'arrived_home'],
        ]) {
            const button = getButton(page, `${label} Maya Okafor`);
            expect((await button.boundingBox())!.height).toBeGreaterThanOrEqual(64);
            await button.click();
            await expect.poll(() => school.getPickup(rider)).toMatchObject({ status });
        }
    });
});
