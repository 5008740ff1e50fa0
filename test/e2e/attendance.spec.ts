import { listPickupEvents } from '../../server/src/pickups/queries';
import { addClassroom, arrangeWalk } from '../support/attendance-scenarios';
import { addAwaitingStudent, releaseFamily } from '../support/gate-scenarios';
import { openStudentDay, submitReason } from './pages/attendance';
import { getWardCard } from './pages/family';
import { observeNotifications } from './pages/notifications';
import { getButton, getListRow, getVisibleText, openTab, pressButton } from './support/actions';
import { expect, test } from './support/fixtures';

test('Clock-in notification', async ({ school, openApp }) => {
    const { teacher, guardian, student } = await addClassroom(school);
    const guardianPage = await openApp(guardian);
    const banners = await observeNotifications(guardianPage);
    const wardCard = getWardCard(guardianPage, student.name);
    await expect(wardCard).toContainText('Scheduled');
    const staffPage = await openApp(teacher);
    await openTab(staffPage, 'Roster');

    await pressButton(staffPage, 'Clock in Maya Okafor');

    await expect
        .poll(banners.listBodies, { timeout: 5000 })
        .toEqual(['Maya Okafor is clocked in at school.']);
    await expect(wardCard).toContainText('Clocked in');
});

test('Offline clock-in', async ({ server, school, openApp }) => {
    const { teacher, classId, student } = await addClassroom(school);
    const students = [
        student,
        await school.addStudent({ name: 'Leo Okafor', classId }),
        await school.addStudent({ name: 'Wen Chen', classId }),
    ];
    const page = await openApp(teacher, { path: '/roster' });
    await expect(getListRow(page, student.name)).toBeVisible();

    await page.context().setOffline(true);
    for (const { name } of students) await pressButton(page, `Clock in ${name}`);
    await expect(page.getByText('You are offline · 3 actions waiting to sync')).toBeVisible();
    await expect(getListRow(page, 'Waiting to sync')).toHaveCount(3);
    server.clock.setTime('11:00');
    await page.context().setOffline(false);

    await expect(page.getByText(/waiting to sync/i)).toHaveCount(0);
    const pickups = await Promise.all(students.map((child) => school.getPickup(child)));
    const pickupIds = pickups.map(({ id }) => id);
    // 09:00 and 11:00 at the school are 14:00 and 16:00 UTC.
    await expect
        .poll(() => listPickupEvents(server.context, pickupIds))
        .toMatchObject(
            pickupIds.map((pickupId) => ({
                pickupId,
                deviceTime: expect.stringContaining('T14:0'),
                serverTime: expect.stringContaining('T16:0'),
            })),
        );
});

test("Two offline tabs keep each other's clock-ins", async ({ school, openApp }) => {
    const { teacher, classId } = await addClassroom(school);
    await school.addStudent({ name: 'Leo Okafor', classId });
    const firstTab = await openApp(teacher, { path: '/roster' });
    await expect(getListRow(firstTab, 'Scheduled')).toHaveCount(2);
    const secondTab = await firstTab.context().newPage();
    await secondTab.goto(firstTab.url());
    await expect(getListRow(secondTab, 'Scheduled')).toHaveCount(2);

    await firstTab.context().setOffline(true);
    await pressButton(firstTab, 'Clock in Maya Okafor');
    await pressButton(secondTab, 'Clock in Leo Okafor');
    await firstTab.close();
    await secondTab.context().setOffline(false);

    await expect(secondTab.getByRole('checkbox', { name: 'In class: 2' })).toBeVisible();
});

test('Corrections', async ({ school, openApp }) => {
    const { teacher, guardian, student } = await addClassroom(school);
    const wardCard = getWardCard(await openApp(guardian), student.name);
    const page = await openApp(teacher, { path: '/roster' });

    async function undoStep(stepName: string) {
        await pressButton(page, `Undo ${stepName} for Maya Okafor`);
        await submitReason(page, 'Wrong child', 'Undo');
    }

    await test.step('a clock-in is undone', async () => {
        await pressButton(page, 'Clock in Maya Okafor');
        await expect(wardCard).toContainText('Clocked in');
        await openStudentDay(page, student.name);
        await undoStep('clock-in');
        await expect(wardCard).toContainText('Scheduled');
    });

    await test.step('an absence is undone', async () => {
        await pressButton(page, 'Mark absent');
        await submitReason(page, 'Family called', 'Mark absent');
        await expect(wardCard).toContainText('Absent');
        await undoStep('absence');
        await expect(wardCard).toContainText('Scheduled');
    });

    await test.step('a release is undone', async () => {
        await releaseFamily(teacher, guardian);
        await expect(wardCard).toContainText('Released');
        await undoStep('release');
        await expect(wardCard).toContainText('Awaiting pickup');
    });

    await expect(page.getByText('Wrong child · by Sam Whitfield')).toHaveCount(3);
});

test('Walker sign-out', async ({ server, school, openApp }) => {
    const { staff, guardian, student } = await addAwaitingStudent(server, school);
    const page = await openApp(staff, { path: `/roster/${student.id}` });
    await expect(getButton(page, 'Verify a fetcher')).toBeVisible();
    await arrangeWalk(school, guardian, student);

    await pressButton(page, 'Sign out to walk home');
    await pressButton(page, 'Sign out');

    await expect(getVisibleText(page, 'Walked home')).toBeVisible();
});

test.describe('Tap budgets', () => {
    test('clock in a class 2', async ({ school, openApp }) => {
        const { teacher, classId } = await addClassroom(school);
        await school.addStudent({ name: 'Leo Okafor', classId });
        await school.addStudent({
            name: 'Wen Chen',
            classId: await school.addClass({ label: '1 Oak' }),
        });
        const page = await openApp(teacher, { path: '/roster' });

        await pressButton(page, 'Clock in a class');
        await pressButton(page.getByRole('dialog'), /^2 Maple/);

        await expect(page.getByRole('checkbox', { name: 'In class: 2' })).toBeVisible();
        await expect(getListRow(page, 'Wen Chen')).toContainText('Scheduled');
    });
});
