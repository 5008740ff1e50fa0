import { carLineEndpoints } from '../../../contract/car-line';
import type { SchoolBuilder } from '../../../dev/support/school-builder';
import { addClassroom, arrangeWalk, clockIn, markAbsent } from '../../support/attendance-scenarios';
import { arrangePicker, assignBus } from '../../support/family-scenarios';
import { addSecondGate, restrictPerson } from '../../support/gate-scenarios';
import { openJoinDialog, openStudentDay } from '../pages/attendance';
import { getButton, getListRow, getVisibleText, pressButton } from '../support/actions';
import { auditScreen } from '../support/audit';
import { expect, test, VIEWPORTS } from '../support/fixtures';

const LONG_NAME = 'Alexandria Wolfeschlegelsteinhausen-Montgomery';

/** A class in mid-dismissal, with every way home and two cars in the line. */
async function addBusyClass(school: SchoolBuilder) {
    const classroom = await addClassroom(school);
    const { teacher, guardian, classId, student } = classroom;
    await addSecondGate(school);
    const firstDriver = await school.addPerson('guardian', {
        name: 'Bartholomew Wolfeschlegelsteinhausen',
    });
    const secondDriver = await school.addPerson('guardian', { name: '陈美玲' });
    const addChild = (name: string, ...guardians: (typeof guardian)[]) =>
        school.addStudent({ name, classId, guardians });
    const alexandria = await addChild(LONG_NAME, firstDriver);
    const twins = [
        await addChild('陈小明', secondDriver),
        await addChild('Wen Chen', secondDriver),
    ];
    const walker = await addChild('فاطمة الزهراء', guardian);
    const rider = await addChild('Tobi Okafor', guardian);
    const latecomer = await addChild('Ada Nguyễn');
    await addChild('Bo Lindqvist');
    await restrictPerson(school, alexandria, { name: 'Victor Hale' });
    await arrangePicker(firstDriver, [alexandria]);
    await arrangeWalk(school, guardian, walker);
    await assignBus(school, rider);
    await clockIn(school, teacher, [student, alexandria, ...twins, walker, rider]);
    for (const driver of [firstDriver, secondDriver]) {
        await driver.call(carLineEndpoints.joinCarLine, { gate: 'Front gate' });
    }
    return { ...classroom, latecomer };
}

test.describe('Accessibility', () => {
    test.beforeEach(({ server }) => server.clock.setTime('15:05'));

    test("the roster and a student's day", async ({ school, openApp }) => {
        const { teacher } = await addBusyClass(school);
        const page = await openApp(teacher, { path: '/roster', viewport: VIEWPORTS.desk });
        await expect(getListRow(page, LONG_NAME)).toBeVisible();
        await auditScreen(page, 'Roster');
        await page.setViewportSize(VIEWPORTS.small);
        await expect(getVisibleText(page, /^2 Maple · Guardian/)).toBeVisible();
        await auditScreen(page, 'Roster');

        await pressButton(page, 'Clock in a class');
        await auditScreen(page, 'Roster.class-chooser');
        await pressButton(page, 'Cancel');

        await openStudentDay(page, LONG_NAME);
        await expect(getButton(page, /^Undo clock-in/)).toBeVisible();
        await auditScreen(page, 'StudentDay');
        await page.getByText('by Sam Whitfield').scrollIntoViewIfNeeded();
        await auditScreen(page, 'StudentDay.timeline');
        await pressButton(page, /^Undo clock-in/);
        await auditScreen(page, 'StudentDay.undo');
        await pressButton(page, 'Cancel');

        await pressButton(page, 'Verify a fetcher');
        await expect(getButton(page, /^Here for Alexandria/)).toBeVisible();
        await auditScreen(page, 'StudentVerify');
    });

    test('the offline queue', async ({ school, openApp }) => {
        const { teacher, latecomer } = await addBusyClass(school);
        const page = await openApp(teacher, { path: '/roster', viewport: VIEWPORTS.small });
        await expect(getListRow(page, latecomer.name)).toBeVisible();
        await page.context().setOffline(true);
        await pressButton(page, `Clock in ${latecomer.name}`);
        await expect(page.getByText('You are offline · 1 action waiting')).toBeVisible();
        await auditScreen(page, 'Roster.offline');

        await markAbsent(teacher, (await school.getPickup(latecomer)).id);
        await page.context().setOffline(false);
        await expect(getButton(page, 'Dismiss')).toBeVisible();
        await auditScreen(page, 'Roster.conflict');
    });

    test('the car line', async ({ school, openApp }) => {
        const { teacher } = await addBusyClass(school);
        const page = await openApp(teacher, { path: '/car-line', viewport: VIEWPORTS.small });
        await expect(getListRow(page, LONG_NAME)).toBeVisible();
        await auditScreen(page, 'CarLine');

        await pressButton(page, 'Scan a pass');
        await auditScreen(page, 'CarLine.scanner');
        await pressButton(page, 'Done');

        await pressButton(page, 'Pick a name');
        await auditScreen(page, 'CarLine.students');
        await pressButton(page.getByRole('dialog'), /^Maya Okafor/);
        await auditScreen(page, 'CarLine.collectors');
        await pressButton(page.getByRole('dialog'), /^Grace Okafor/);
        await expect(page.getByRole('radio', { name: 'Front gate · 3' })).toBeVisible();

        await pressButton(page, /^Verify Bartholomew/);
        await expect(getButton(page, /^Here for Alexandria/)).toBeVisible();
        await auditScreen(page, 'CarLineVerify');
    });

    test("a guardian's I'm here", async ({ school, openApp }) => {
        const { guardian } = await addBusyClass(school);
        const page = await openApp(guardian, {
            viewport: VIEWPORTS.small,
            permissions: ['notifications'],
        });
        await openJoinDialog(page);
        await auditScreen(page, 'GuardianHome.join-line');
        await pressButton(page, 'Join the line');
        await expect(page.getByText('2 cars ahead at Front gate')).toBeVisible();
        await auditScreen(page, 'GuardianHome.in-line');
    });

    test('the classroom board', async ({ school, openApp }) => {
        const { teacher } = await addBusyClass(school);
        const page = await openApp(teacher, {
            path: '/classroom-board',
            viewport: VIEWPORTS.small,
        });
        await expect(getButton(page, 'Sent: Wen Chen')).toBeVisible();
        await auditScreen(page, 'ClassroomBoard');
        await pressButton(page, 'Sent: Wen Chen');
        await getButton(page, 'Not sent: Wen Chen').scrollIntoViewIfNeeded();
        await auditScreen(page, 'ClassroomBoard.sent');

        await page.setViewportSize(VIEWPORTS.desk);
        await pressButton(page, 'Projector');
        await expect(getButton(page, 'Exit projector')).toBeVisible();
        await auditScreen(page, 'ClassroomProjector');
    });
});
