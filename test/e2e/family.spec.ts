import sharp from 'sharp';
import { addFamily, approveFetcher, moveStudent } from '../support/family-scenarios';
import { restrictPerson } from '../support/gate-scenarios';
import {
    chooseOption,
    getRow,
    getWardCard,
    getWardSummary,
    openWard,
    pressRow,
} from './pages/family';
import { fillField, getButton, getVisibleText, pressButton } from './support/actions';
import { expect, test, VIEWPORTS } from './support/fixtures';

test('Approved fetchers', async ({ school, openApp }) => {
    const { guardian, coGuardian, maya } = await addFamily(school);
    await restrictPerson(school, maya, { name: 'Victor Hale' });
    const page = await openApp(guardian);
    const coGuardianPage = await openApp(coGuardian);

    await test.step('a barred name is sent to the office', async () => {
        await pressRow(page, 'Approved fetchers');
        await pressButton(page, 'Add a fetcher');
        await fillField(page, 'Full name', 'victor HALE');
        await fillField(page, 'Relation', 'Grandmother');
        await page.getByRole('checkbox', { name: 'Maya Okafor' }).click();
        await pressButton(page, 'Save fetcher');
        await expect(getVisibleText(page, 'Please contact the school office')).toBeVisible();
    });

    await test.step('a fetcher is added with a photo, for one child', async () => {
        const buffer = await sharp({
            create: { width: 200, height: 200, channels: 3, background: 'teal' },
        })
            .png()
            .toBuffer();
        await fillField(page, 'Full name', 'Ruth Bello');
        const fileChooser = page.waitForEvent('filechooser');
        await pressButton(page, 'Choose photo');
        await (await fileChooser).setFiles({ name: 'ruth.png', mimeType: 'image/png', buffer });
        await expect(getButton(page, 'Remove photo')).toBeVisible();
        await pressButton(page, 'Save fetcher');
        await expect(getRow(page, 'Ruth Bello')).toContainText('For Maya Okafor');
        await expect(getRow(page, 'Ruth Bello').locator('img')).toBeVisible();
    });

    await test.step('the fetcher is edited', async () => {
        await pressRow(page, 'Ruth Bello');
        await fillField(page, 'Relation', 'Great-aunt');
        await pressButton(page, 'Save fetcher');
        await expect(getRow(page, 'Ruth Bello')).toContainText('Great-aunt');
    });

    await test.step('the other guardian arranges the fetcher', async () => {
        await openWard(coGuardianPage, 'Maya Okafor');
        await pressButton(coGuardianPage, 'Arrange pickup');
        await chooseOption(coGuardianPage, 'Ruth Bello');
        await pressButton(coGuardianPage, 'Confirm pickup');
        await expect(coGuardianPage).toHaveURL(/pass/);
        await pressButton(coGuardianPage, 'Back');
        await expect(getWardSummary(coGuardianPage)).toContainText('Ruth Bello');
    });

    await test.step('removing the fetcher restores the default plan', async () => {
        await pressRow(page, 'Ruth Bello');
        await pressButton(page, 'Remove fetcher');
        await pressButton(page, 'Remove');
        await expect(getVisibleText(page, 'No approved fetchers yet')).toBeVisible();
        await expect(getWardSummary(coGuardianPage)).not.toContainText('Ruth Bello');
    });
});

test('A link opens the ward of another school', async ({ server, school, openApp }) => {
    const { guardian } = await addFamily(school);
    const otherSchool = await server.addSchool({ name: 'Birch Lane School' });
    const otherUser = await otherSchool.addPerson('guardian', { email: guardian.email });
    const ada = await otherSchool.addStudent({ name: 'Ada Okafor', guardians: [otherUser] });
    const page = await openApp(guardian, { path: `/wards/${ada.id}/arrange` });

    await chooseOption(page, 'I will collect');
    await pressButton(page, 'Confirm pickup');

    await expect(getWardCard(page, 'Ada Okafor')).toContainText('Grace Okafor · Guardian');
    await expect(getWardCard(page, 'Maya Okafor')).toContainText('Alder Grove School');
});

test('A status change is announced in the browser', async ({ school, openApp }) => {
    const { guardian, maya } = await addFamily(school);
    const page = await openApp(guardian);
    await expect(page.getByText('Live', { exact: true })).toBeVisible();

    await moveStudent(school, maya, 'clock_in');

    await expect(page.getByRole('log')).toHaveText('Maya Okafor: Clocked in');
});

test.describe('Tap budgets', () => {
    test('switch today to an approved fetcher 4', async ({ school, openApp }) => {
        const { guardian, maya } = await addFamily(school);
        const fetcherId = await approveFetcher(guardian, [maya]);
        const page = await openApp(guardian, { viewport: VIEWPORTS.small });
        const taps = [
            getWardCard(page, 'Maya Okafor'),
            getButton(page, 'Arrange pickup'),
            page.getByRole('radio', { name: 'Ruth Bello' }),
            getButton(page, 'Confirm pickup'),
        ];

        for (const target of taps) await target.click();

        await expect
            .poll(() => school.getPickup(maya))
            .toMatchObject({ mode: 'fetcher', fetcherId });
    });
});
