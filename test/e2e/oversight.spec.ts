import { readFile } from 'node:fs/promises';
import { arrangePicker } from '../support/family-scenarios';
import {
    addAwaitingSibling,
    addAwaitingStudent,
    releaseFamily,
    verifyPin,
} from '../support/gate-scenarios';
import { getWardCard } from './pages/family';
import { fillField, getButton, getVisibleText, openTab, pressButton } from './support/actions';
import { expect, test, VIEWPORTS } from './support/fixtures';

test('Day close', async ({ server, school, openApp }) => {
    const scenario = await addAwaitingStudent(server, school);
    await addAwaitingSibling(school, scenario);
    const guardianPage = await openApp(scenario.guardian);
    const gatePage = await openApp(scenario.staff);
    const officePage = await openApp(await school.addPerson('admin'), { viewport: VIEWPORTS.desk });

    await openTab(officePage, 'Close the day');
    await expect(getVisibleText(officePage, '2 children need an answer')).toBeVisible();
    await expect(getButton(officePage, 'Close the day')).toBeDisabled();

    await pressButton(officePage, /^Leo Okafor/);
    await pressButton(officePage, 'Walked home');
    await officePage.getByRole('radio', { name: 'Guardian confirmed by phone' }).click();
    await pressButton(officePage, 'Record');
    await expect(getWardCard(guardianPage, 'Leo Okafor')).toContainText('Walked home');

    await pressButton(officePage, /^Maya Okafor/);
    await pressButton(officePage, /^Was collected/);
    await officePage.getByRole('radio', { name: 'Grace Okafor' }).click();
    await fillField(officePage, 'Time', '3:02pm');
    await pressButton(officePage, /^Handed over by/);
    await pressButton(officePage, /^Sam Whitfield/);
    await pressButton(officePage, 'Record hand-over');
    await expect(getWardCard(guardianPage, 'Maya Okafor')).toContainText('Released');
    await expect(guardianPage.getByText(/emergency/i)).toHaveCount(0);
    await expect(getButton(gatePage, 'Left or away: 2')).toBeVisible();

    await pressButton(officePage, 'Close the day');
    await expect(getVisibleText(officePage, /Closed by Alma Reyes/)).toBeVisible();
});

test('Pickup record', async ({ server, school, openApp }) => {
    const { staff, guardian, student } = await addAwaitingStudent(server, school);
    await verifyPin(staff, '000000', student);
    await releaseFamily(staff, guardian, { fetcherId: await arrangePicker(guardian, [student]) });
    server.clock.setTime('10:00', '2027-02-10');
    await server.runSweeps();
    const page = await openApp(await school.addPerson('admin'), { viewport: VIEWPORTS.desk });

    await openTab(page, 'Pickup record');
    await pressButton(page, /^Date:/);
    await pressButton(page, 'Wednesday, February 3, 2027');
    await pressButton(page, /^Maya Okafor.*Ana Ruiz/);
    await page.reload();

    for (const fact of [
        'Ana Ruiz · Neighbour',
        'Grace Okafor',
        'PIN',
        'Front gate',
        'Sam Whitfield',
        '3:05 PM',
    ]) {
        await expect(page.getByTestId('hand-over')).toContainText(fact);
    }
    await expect(getVisibleText(page, 'Wrong PIN')).toBeVisible();

    await pressButton(page, 'Export to CSV');
    const [download] = await Promise.all([
        page.waitForEvent('download'),
        pressButton(page, 'Export'),
    ]);
    expect(await readFile(await download.path(), 'utf8')).toContain(
        '"Maya Okafor","2 Maple","Released","Ana Ruiz"',
    );
});

test('Paper sheet', async ({ server, school, openApp }) => {
    await addAwaitingSibling(school, await addAwaitingStudent(server, school), '<b>Leo</b> Okafor');
    const page = await openApp(await school.addPerson('admin'), {
        path: '/paper',
        isNewDevice: true,
    });
    await page.addInitScript(() => (window.print = () => {}));

    await pressButton(page, 'Print today’s sheet');

    const sheet = page.frameLocator('iframe').locator('section');
    await expect(sheet).toContainText(/2 Maple.*<b>Leo<\/b> Okafor.*Grace Okafor · Parent/s);
});
