import { plansEndpoints } from '../../../contract/plans';
import { addDays } from '../../../contract/school-time';
import type { SchoolBuilder } from '../../../dev/support/school-builder';
import {
    approveFetcher,
    arrangeFetcher,
    arrangePicker,
    assignBus,
    moveStudent,
    setChangeCutoff,
} from '../../support/family-scenarios';
import { releaseFamily, restrictPerson } from '../../support/gate-scenarios';
import { TEST_DATE } from '../../support/test-clock';
import { chooseOption, getWardCard, getWardSummary, openWard, pressRow } from '../pages/family';
import { getButton, getVisibleText, openTab, pressButton } from '../support/actions';
import { auditScreen } from '../support/audit';
import { expect, test, VIEWPORTS } from '../support/fixtures';

const LONG_NAME = 'Anastasia Wolfeschlegelstein-Okafor';

/** One ward with a weekly plan, upcoming changes and a late change, and one who has been collected. */
async function addBusyFamily(school: SchoolBuilder) {
    const staff = await school.addPerson('staff');
    await school.addTeam({ members: [staff] });
    const classId = await school.addClass({ label: '2 Maple', teachers: [staff] });
    const guardian = await school.addPerson('guardian');
    const coGuardian = await school.addPerson('guardian', { name: 'محمد عبد الرحمن' });
    const viewer = await school.addPerson('guardian', { name: 'Victor Hale' });
    const ward = await school.addStudent({
        name: LONG_NAME,
        classId,
        guardians: [guardian, coGuardian, viewer],
    });
    const sibling = await school.addStudent({ name: 'Лев Окафор', classId, guardians: [guardian] });
    await restrictPerson(school, ward, viewer, 'view_only');
    await assignBus(school, ward);

    const fetcherId = await approveFetcher(guardian, [ward, sibling]);
    await approveFetcher(guardian, [ward], {
        kind: 'cab',
        name: 'Tom Reid',
        relation: 'City Cabs, 7KX 214',
    });
    await approveFetcher(coGuardian, [ward], {
        name: 'Αικατερίνη Παπαδοπούλου-Κωνσταντίνου',
        relation: 'Aunt',
    });
    const studentId = ward.id;
    await guardian.call(plansEndpoints.setWeeklyPlan, {
        studentId,
        weekdays: [2],
        mode: 'fetcher',
        fetcherId,
        clubName: 'Chess club',
        clubEndTime: '16:30',
    });
    await arrangePicker(guardian, [ward], { date: addDays(TEST_DATE, 1) });
    await guardian.call(plansEndpoints.reportAbsence, {
        studentIds: [studentId],
        date: addDays(TEST_DATE, 2),
    });

    await setChangeCutoff(school, '08:30');
    await arrangeFetcher(guardian, [ward, sibling], fetcherId);
    await moveStudent(school, ward, 'clock_in', { actorId: staff.id });
    await releaseFamily(staff, guardian, { fetcherId });
    return { guardian, sibling };
}

test.describe('Accessibility', () => {
    test('a guardian’s screens', async ({ school, openApp }) => {
        const { guardian, sibling } = await addBusyFamily(school);
        const page = await openApp(guardian, { viewport: VIEWPORTS.small });
        await expect(getWardCard(page, sibling.name)).toBeInViewport({ ratio: 1 });
        await auditScreen(page, 'GuardianHome');

        await openWard(page, sibling.name);
        await expect(getWardSummary(page)).toContainText('Collected by Ruth Bello');
        await expect(getButton(page, 'Arrived home')).toBeInViewport({ ratio: 1 });
        await auditScreen(page, 'WardDetail.released');
        await pressButton(page, 'Back');
        await openWard(page, LONG_NAME);
        await auditScreen(page, 'WardDetail');

        await pressButton(page, 'Arrange pickup');
        await chooseOption(page, 'Ruth Bello');
        await auditScreen(page, 'ArrangePickup');
        await chooseOption(page, 'One-time picker');
        await pressButton(page, 'Confirm pickup');
        await expect(getVisibleText(page, 'Enter a name.')).toBeVisible();
        await auditScreen(page, 'ArrangePickup.picker');
        await chooseOption(page, 'Ruth Bello');
        await pressButton(page, 'Back');

        for (const { title, screenName } of [
            { title: 'Upcoming pickups', screenName: 'UpcomingPickups' },
            { title: 'Report an absence', screenName: 'ReportAbsence' },
            { title: 'Change history', screenName: 'PlanHistory' },
        ]) {
            await pressRow(page, title);
            await auditScreen(page, screenName);
            await pressButton(page, 'Back');
        }

        await pressRow(page, 'Weekly plan');
        await auditScreen(page, 'WeeklyPlan');
        await pressRow(page, 'Tuesday');
        await auditScreen(page, 'WeeklyPlan.dialog');
        await pressButton(page, 'Cancel');
        await pressButton(page, 'Back');

        await pressRow(page, 'Approved fetchers');
        await auditScreen(page, 'Fetchers');
        await pressRow(page, 'Tom Reid');
        await auditScreen(page, 'FetcherForm');
    });

    test('the office’s family screens', async ({ school, openApp }) => {
        await addBusyFamily(school);
        const page = await openApp(await school.addPerson('admin'), {
            viewport: VIEWPORTS.small,
            path: '/late-changes',
        });
        await expect(getButton(page, /^Approve/)).toBeInViewport({ ratio: 1 });
        await auditScreen(page, 'Approvals');

        await page.setViewportSize(VIEWPORTS.desk);
        await openTab(page, 'Family phoned in');
        await auditScreen(page, 'FamilyRequest.search');
        await pressRow(page, LONG_NAME);
        await chooseOption(page, 'Grace Okafor');
        await auditScreen(page, 'FamilyRequest');
    });
});
