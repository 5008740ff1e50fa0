import { emergenciesEndpoints } from '../../../contract/emergencies';
import { plansEndpoints } from '../../../contract/plans';
import type { SchoolBuilder } from '../../../dev/support/school-builder';
import { addClassroom, clockIn } from '../../support/attendance-scenarios';
import { approveFetcher, assignBus } from '../../support/family-scenarios';
import {
    getWrongPin,
    issuePass,
    raiseEmergency,
    restrictPerson,
    verifyPin,
} from '../../support/gate-scenarios';
import { TEST_DATE } from '../../support/test-clock';
import { pressRow } from '../pages/family';
import { enterPin, getPassQr, pressRelease, revealPin } from '../pages/gate';
import { getButton, getVisibleText, pressButton } from '../support/actions';
import { auditScreen } from '../support/audit';
import { expect, test, VIEWPORTS } from '../support/fixtures';

async function addLongNamedFamily(school: SchoolBuilder) {
    const { teacher: staff, classId } = await addClassroom(school);
    const guardian = await school.addPerson('guardian', {
        name: 'Oluwafunmilayo Adeyemi-Featherstonehaugh',
    });
    const options = { classId, guardians: [guardian] };
    const student = await school.addStudent({
        ...options,
        name: 'Maximiliana Adeyemi-Featherstonehaugh',
    });
    await school.addStudent({ ...options, name: '李美玲' });
    await clockIn(school, staff, [student]);
    return { staff, guardian, student };
}

test.describe('Accessibility', () => {
    test.use({ viewport: VIEWPORTS.small });
    test.beforeEach(({ server }) => server.clock.setTime('15:05'));

    test('passes', async ({ school, openApp }) => {
        const { guardian, student } = await addLongNamedFamily(school);
        const fetcherId = await approveFetcher(guardian, [student], {
            name: 'فاطمة الزهراء بن عبد الله',
        });
        await guardian.call(plansEndpoints.setWeeklyPlan, {
            studentId: student.id,
            weekdays: [3],
            mode: 'fetcher',
            fetcherId,
        });

        const page = await openApp(guardian, { path: '/pass' });
        await revealPin(page);
        await auditScreen(page, 'MyPass');

        await page.goto(new URL(`/passes/${fetcherId}/${TEST_DATE}`, page.url()).href);
        await expect(getPassQr(page)).toBeInViewport({ ratio: 1 });
        await auditScreen(page, 'SharedPass');
    });

    test('verification', async ({ school, openApp }) => {
        const { staff, guardian, student } = await addLongNamedFamily(school);
        await assignBus(school, student);
        await restrictPerson(school, student, { name: 'Виктор Соколов' });
        const { pin } = await issuePass(guardian);

        const page = await openApp(staff, { path: '/verify', permissions: ['camera'] });
        await enterPin(page, getWrongPin(pin));
        await expect(page.getByRole('dialog')).toContainText(student.name);
        await auditScreen(page, 'Verify.wrongPin');
        await pressRow(page, student.name);
        await expect(getVisibleText(page, `Here for ${student.name}`)).toBeVisible();
        await auditScreen(page, 'Verify');

        await enterPin(page, pin);
        await expect(getButton(page, 'Release 1 of 2')).toBeInViewport({ ratio: 1 });
        await expect(getButton(page, 'Release 1 of 2')).toBeEnabled();
        await auditScreen(page, 'Verify.matchCard');
        await pressButton(page, 'Reject');
        await auditScreen(page, 'Verify.reject');
        await pressButton(page, 'Cancel');

        await test.step('an error toast leaves Reject free', async () => {
            await page.route('**/release*', (route) => route.abort(), { times: 1 });
            await pressRelease(page);
            const toastBox = (await page.getByTestId('toast').boundingBox())!;
            const rejectBox = (await getButton(page, 'Reject').boundingBox())!;
            expect(toastBox.x + toastBox.width).toBeLessThanOrEqual(rejectBox.x);
        });

        await page.getByRole('checkbox', { name: '李美玲' }).click();
        await pressRelease(page);
        await auditScreen(page, 'Verify.earlySignOut');
    });

    test('a locked PIN, which the office lifts', async ({ school, openApp }) => {
        const { staff, student } = await addLongNamedFamily(school);
        for (let missCount = 0; missCount < 5; missCount++)
            await verifyPin(staff, getWrongPin(), student);

        const page = await openApp(await school.addPerson('admin'), {
            path: `/roster/${student.id}`,
            viewport: VIEWPORTS.desk,
        });
        await expect(getButton(page, 'Lift PIN lock')).toBeVisible();
        await auditScreen(page, 'StudentDay.pinLocked');

        await pressButton(page, 'Lift PIN lock');
        await pressButton(page, 'Lift the lock');
        await expect(getButton(page, 'Lift PIN lock')).toBeHidden();
    });

    test('emergencies', async ({ server, school, openApp }) => {
        const { staff, guardian, student } = await addLongNamedFamily(school);
        const page = await openApp(staff, { path: `/emergencies/new?studentId=${student.id}` });
        await expect(getVisibleText(page, student.name)).toBeVisible();
        await auditScreen(page, 'RaiseEmergency');

        const { id: emergencyId } = await raiseEmergency(staff, student, {
            fetcherName: 'Κωνσταντίνος Παπαδημητρίου',
        });
        server.clock.advanceSeconds(120);
        await server.runSweeps();
        await pressButton(page, 'Back');
        await expect(getVisibleText(page, 'Call the family')).toBeVisible();
        await auditScreen(page, 'StaffHome.emergency');
        await pressRow(page, student.name);
        await expect(getVisibleText(page, 'No guardian has seen this')).toBeVisible();
        await auditScreen(page, 'Emergency');

        const guardianPage = await openApp(guardian);
        await expect(getButton(guardianPage, 'I object')).toBeVisible();
        await auditScreen(guardianPage, 'GuardianHome.emergency');

        await guardian.call(emergenciesEndpoints.respondToEmergency, {
            emergencyId,
            response: 'objection',
        });
        await page.setViewportSize(VIEWPORTS.desk);
        await expect(getVisibleText(page, 'A guardian objects')).toBeVisible();
        await auditScreen(page, 'Emergency.objection');
        await pressButton(page, 'Change');
        await auditScreen(page, 'Emergency.change');
    });
});
