import { busRouteEndpoints } from '../../../contract/bus-routes';
import { runEndpoints } from '../../../contract/runs';
import type { SchoolBuilder } from '../../../dev/support/school-builder';
import { addBus } from '../../support/bus-scenarios';
import type { TestServer } from '../../support/test-server';
import { getVehiclePin, LOCATED_DEVICE, toGeolocation } from '../pages/bus';
import { openWard, pressRow } from '../pages/family';
import { getButton, getVisibleText, pressButton } from '../support/actions';
import { auditScreen } from '../support/audit';
import { expect, test, VIEWPORTS } from '../support/fixtures';

const STOPS = [
    { label: 'School gate', lat: 44.05, lng: -123.09 },
    { label: 'Public library', lat: 44.0562, lng: -123.0851 },
    { label: 'Martin Luther King Jr. Boulevard and 42nd', lat: 44.0548, lng: -123.0729 },
    { label: 'Ferry Bridge', lat: 44.0627, lng: -123.0678 },
    { label: 'Willow Lane', lat: 44.0641, lng: -123.0542 },
] as const;
const POSITION = { lat: 44.0556, lng: -123.079 };

async function addRunUnderWay(server: TestServer, school: SchoolBuilder) {
    const classId = await school.addClass({ label: '2 Maple' });
    const bus = await addBus(school, { name: 'Riverside route', stops: STOPS });
    await addBus(school, { name: 'Northern villages contracted cab', kind: 'cab' });
    const unmetRider = await bus.addRider({
        name: '佐藤 花子',
        classId,
        stopIndex: 1,
        mustBeMet: true,
    });
    const rider = await bus.addRider({ name: 'Maya Okafor', classId, stopIndex: 4 });
    await bus.addRider({ name: 'Maximiliana Featherstonehaugh-Oyelaran', classId, stopIndex: 2 });
    await bus.addRider({ name: 'ليلى حداد', classId, stopIndex: 2 });
    server.clock.setTime('15:05');
    await bus.boardRider(rider);
    await bus.boardRider(unmetRider);
    for (const position of [STOPS[0], STOPS[1], POSITION]) {
        server.clock.advanceSeconds(130);
        await bus.sendPing(position);
    }
    await bus.reportUnmet(unmetRider);
    await bus.driver.call(runEndpoints.reportDelay, { runId: bus.runId, delayMinutes: 5 });
    return { bus, rider, unmetRider };
}

test.describe('Accessibility', () => {
    test("a driver's screens", async ({ server, school, openApp }) => {
        const { bus, rider, unmetRider } = await addRunUnderWay(server, school);
        const page = await openApp(bus.driver, {
            ...LOCATED_DEVICE,
            geolocation: toGeolocation(POSITION),
            viewport: VIEWPORTS.small,
        });

        await expect(getButton(page, /^Continue the run/)).toBeInViewport({ ratio: 1 });
        await expect(getButton(page, 'Call the office')).toBeInViewport({ ratio: 1 });
        await auditScreen(page, 'DriverHome');
        await pressRow(page, 'Continue the run');
        await expect(getButton(page, 'Drop 佐藤 花子')).toBeInViewport({ ratio: 1 });
        await auditScreen(page, 'DriverRun');
        await pressRow(page, rider.name);
        await auditScreen(page, 'DriverRun.rider');
        await pressButton(page, 'Close');
        await pressButton(page, 'End run');
        await auditScreen(page, 'DriverRun.aboard');
        await bus.dropRider(rider);
        await bus.dropRider(unmetRider);
        await expect(getButton(page, 'Every seat is empty')).toBeVisible();
        await auditScreen(page, 'DriverRun.end');
    });

    test("a guardian's view of the bus", async ({ server, school, openApp }) => {
        const { rider } = await addRunUnderWay(server, school);
        const page = await openApp(rider.guardian);

        await expect(getVisibleText(page, /min to Willow Lane/)).toBeVisible();
        await auditScreen(page, 'GuardianHome.bus');
        await openWard(page, rider.name);
        await expect(getVehiclePin(page)).toBeVisible();
        await auditScreen(page, 'WardDetail.bus');
    });

    for (const size of ['phone', 'desk'] as const) {
        test(`the runs at ${size} width`, async ({ server, school, openApp }) => {
            await addRunUnderWay(server, school);
            const staff = await school.addPerson('staff');
            const page = await openApp(staff, { path: '/runs', viewport: VIEWPORTS[size] });

            await expect(getVisibleText(page, 'Coming back to school')).toBeVisible();
            await auditScreen(page, 'Runs');
            await pressRow(page, 'Riverside route');
            await expect(getVehiclePin(page)).toBeVisible();
            await auditScreen(page, 'Run');
        });
    }

    test('the routes', async ({ server, school, openApp }) => {
        const { bus } = await addRunUnderWay(server, school);
        await bus.admin.call(busRouteEndpoints.setSubstitution, {
            routeId: bus.routeId,
            date: '2027-02-04',
            driverId: null,
            vehicle: 'Van 3',
        });
        const admin = await school.addPerson('admin');
        const page = await openApp(admin, { path: '/routes', viewport: VIEWPORTS.desk });

        await expect(getVisibleText(page, 'Riverside route')).toBeVisible();
        await auditScreen(page, 'Routes');
        await page.setViewportSize(VIEWPORTS.phone);
        await pressButton(page, 'Add route');
        await pressButton(page, 'Save route');
        await expect(getVisibleText(page, 'Add at least one stop.')).toBeVisible();
        await auditScreen(page, 'NewRoute');
        await pressButton(page, 'Back');
        await auditScreen(page, 'Routes');
        await pressRow(page, 'Riverside route');
        await auditScreen(page, 'Route');
        for (const [name, state] of [
            ['Add riders at Willow Lane', 'assign'],
            ['Maya Okafor', 'rider'],
            ['Name a substitute', 'substitute'],
        ] as const) {
            await pressRow(page, name);
            await auditScreen(page, `Route.${state}`);
            await pressButton(page, 'Cancel');
        }
        await pressButton(page, 'Edit route');
        await getButton(page, 'Edit Public library').scrollIntoViewIfNeeded();
        await auditScreen(page, 'EditRoute');
        await pressButton(page, 'Edit Public library');
        await auditScreen(page, 'EditRoute.stop');
    });
});
