import { clockIn } from '../../support/attendance-scenarios';
import {
    addAwaitingSibling,
    addAwaitingStudent,
    releaseFamily,
    restrictPerson,
    verifyPin,
} from '../../support/gate-scenarios';
import { pressButton } from '../support/actions';
import { auditScreen } from '../support/audit';
import { test } from '../support/fixtures';

test.describe('Accessibility', () => {
    test('overview, closing, record and paper screens', async ({ server, school, openApp }) => {
        const admin = await school.addPerson('admin');
        const scenario = await addAwaitingStudent(server, school);
        const { staff, guardian, student } = scenario;
        for (const [date, time] of [
            ['2027-02-04', '15:18'],
            ['2027-02-05', '15:11'],
            ['2027-02-08', '15:14'],
        ] as const) {
            server.clock.setTime(time, date);
            await server.runSweeps();
            await clockIn(school, staff, [student]);
            await verifyPin(staff, '000000', student);
            await releaseFamily(staff, guardian, { date });
        }
        const sibling = await addAwaitingSibling(
            school,
            scenario,
            'Maximiliana Featherstonehaugh-Cholmondeley',
        );
        await addAwaitingSibling(school, scenario, '王小明');
        await restrictPerson(school, sibling, { name: 'Victor Hale' });
        server.clock.setTime('15:40', '2027-02-08');
        const page = await openApp(admin);

        await page.getByText('2 children have not been collected').waitFor();
        await auditScreen(page, 'StaffHome');
        await page.getByRole('tab', { name: 'Office' }).click();
        await auditScreen(page, 'Office');
        const visits = [
            { entry: 'Who is still here', screenName: 'StillHere' },
            { entry: 'Close the day', screenName: 'CloseDay' },
            { entry: 'Reports', screenName: 'Reports' },
            {
                entry: 'Pickup record',
                screenName: 'PickupRecord',
                row: /^Maya/,
                detailScreenName: 'StudentRecord',
            },
            {
                entry: 'Paper sheet',
                screenName: 'PaperSheet',
                row: /Maximiliana/,
                detailScreenName: 'PaperRelease',
            },
        ];
        for (const { entry, screenName, row, detailScreenName } of visits) {
            await pressButton(page, entry);
            await auditScreen(page, screenName);
            if (row) {
                await pressButton(page, row);
                await auditScreen(page, detailScreenName);
                await pressButton(page, 'Back');
            }
            await pressButton(page, 'Back');
        }
    });
});
