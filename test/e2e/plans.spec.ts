import { addDays } from '../../contract/school-time';
import {
    addFamily,
    addUnjoinedGuardian,
    approveFetcher,
    assignBus,
    setChangeCutoff,
} from '../support/family-scenarios';
import { TEST_DATE } from '../support/test-clock';
import {
    arrangeOneTimePicker,
    chooseOption,
    getRow,
    getWardCard,
    getWardSummary,
    openWard,
    pressRow,
} from './pages/family';
import { fillField, getButton, getVisibleText, openTab, pressButton } from './support/actions';
import { expect, test, VIEWPORTS } from './support/fixtures';

test('Weekly plan', async ({ server, school, openApp }) => {
    const { guardian, maya } = await addFamily(school);
    await assignBus(school, maya);
    await approveFetcher(guardian, [maya]);
    const page = await openApp(guardian);
    await openWard(page, 'Maya Okafor');
    await pressRow(page, 'Weekly plan');

    await test.step('a grandmother on Tuesdays', async () => {
        await pressRow(page, 'Tuesday');
        await pressRow(page, 'Way home');
        await pressRow(page, 'Ruth Bello');
        await pressButton(page, 'Save');
        await expect(getRow(page, 'Tuesday')).toContainText('Ruth Bello');
    });

    await test.step('a club on Thursdays, otherwise the bus', async () => {
        await pressRow(page, 'Thursday');
        await fillField(page, 'Club (optional)', 'Chess club');
        await fillField(page, 'Club ends at', '4:30pm');
        await pressButton(page, 'Save');
        await expect(getRow(page, 'Thursday')).toContainText('Chess club until 4:30 PM');
        await expect(getRow(page, 'Friday')).toContainText('Route 7');
    });

    await test.step('a pass opens weeks ahead', async () => {
        await pressButton(page, 'Upcoming dates and passes');
        await pressButton(page, 'Pass, Tue, Feb 16');
        await expect(getVisibleText(page, 'Tuesday, February 16')).toBeVisible();
    });

    await test.step('each day’s card follows the plan', async () => {
        await page.goto(server.url);
        for (const [dayCount, planText] of [
            [1, 'Chess club until 4:30 PM'],
            [2, 'Route 7'],
            [6, 'Ruth Bello'],
        ] as const) {
            server.clock.setTime('09:00', addDays(TEST_DATE, dayCount));
            await server.runSweeps();
            await expect(getWardCard(page, 'Maya Okafor')).toContainText(planText);
        }
    });
});

test('Change cut-off', async ({ school, openApp }) => {
    const { guardian, maya } = await addFamily(school);
    await assignBus(school, maya);
    await setChangeCutoff(school, '08:30');
    const page = await openApp(guardian, { path: `/wards/${maya.id}` });
    const officePage = await openApp(await school.addPerson('admin'), { viewport: VIEWPORTS.desk });

    async function requestOwnPickup() {
        await pressButton(page, 'Arrange pickup');
        await chooseOption(page, 'I will collect');
        await pressButton(page, 'Confirm pickup');
        await expect(getVisibleText(getWardSummary(page), 'Waiting for the office')).toBeVisible();
    }

    await test.step('leaving the bus waits for the office', async () => {
        await requestOwnPickup();
        await expect(getWardSummary(page)).toContainText('Route 7 · Bus');
        await expect(officePage.getByRole('tab', { name: 'Late changes' })).toContainText('1');
    });

    await test.step('a declined change keeps the bus', async () => {
        await openTab(officePage, 'Late changes');
        await pressButton(officePage, 'Decline the change for Maya Okafor');
        await pressButton(officePage, 'Decline');
        await expect(getWardSummary(page)).not.toContainText('Waiting for the office');
        await expect(getWardSummary(page)).toContainText('Route 7 · Bus');
    });

    await test.step('an approved change applies', async () => {
        await requestOwnPickup();
        await pressButton(officePage, 'Approve the change for Maya Okafor');
        await expect(getWardSummary(page)).not.toContainText('Route 7');
        await expect(getWardSummary(page)).toContainText('Grace Okafor · Guardian');
        await expect(getVisibleText(officePage, 'Nothing is waiting')).toBeVisible();
    });
});

test('Family phones in', async ({ school, openApp }) => {
    const { guardian, maya } = await addFamily(school);
    await addUnjoinedGuardian(school, maya);
    const guardianPage = await openApp(guardian);
    const officePage = await openApp(await school.addPerson('admin'), { viewport: VIEWPORTS.desk });

    await openTab(officePage, 'Family phoned in');
    await pressRow(officePage, 'Maya Okafor');
    await chooseOption(officePage, 'Ngozi Adeyemi');
    await officePage.reload();
    await arrangeOneTimePicker(officePage, 'Ana Ruiz', 'Neighbour');

    await expect(officePage).toHaveURL(/pass/);
    await expect(getWardCard(guardianPage, 'Maya Okafor')).toContainText('Ana Ruiz');
    await pressButton(officePage, 'Back');
    await pressRow(officePage, 'Change history');
    await expect(
        getVisibleText(officePage, 'By Alma Reyes in the office, for Ngozi Adeyemi.'),
    ).toBeVisible();
});

test('A later pickup is arranged, changed and withdrawn', async ({ school, openApp }) => {
    const { guardian, maya } = await addFamily(school);
    const page = await openApp(guardian, { path: `/wards/${maya.id}/upcoming` });
    const row = page.getByTestId('list-row');

    await test.step('a date is chosen on the calendar', async () => {
        await pressButton(page, 'Arrange pickup');
        await pressRow(page, 'Date');
        await expect(getButton(page, 'Saturday, February 13, 2027')).toBeDisabled();
        await pressButton(page, 'Friday, February 12, 2027');
        await chooseOption(page, 'I will collect');
        await pressButton(page, 'Confirm pickup');
        await expect(row).toContainText('Grace Okafor · Guardian');
    });

    await test.step('it is changed to a walk, with consent', async () => {
        await pressButton(page, 'Change, Fri, Feb 12');
        await chooseOption(page, 'Walks home');
        await pressButton(page, 'Give consent for Maya Okafor');
        await pressButton(page, 'Give consent');
        await expect(getVisibleText(page, 'Staff sign them out')).toBeVisible();
        await pressButton(page, 'Confirm pickup');
        await expect(row).toContainText('Walks home');
    });

    await test.step('it is withdrawn', async () => {
        await pressButton(page, 'Withdraw, Fri, Feb 12');
        await pressButton(page, 'Withdraw');
        await expect(getVisibleText(page, 'Every day follows the usual plan')).toBeVisible();
    });
});
