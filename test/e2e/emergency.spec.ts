import { addAwaitingStudent, listReleases } from '../support/gate-scenarios';
import { getWardCard, pressRow } from './pages/family';
import { observeNotifications } from './pages/notifications';
import { fillField, getButton, getVisibleText, pressButton } from './support/actions';
import { expect, test } from './support/fixtures';

test('Emergency pickup', async ({ server, school, openApp }) => {
    const { staff, guardian, student } = await addAwaitingStudent(server, school);
    const guardianPage = await openApp(guardian);
    const banners = await observeNotifications(guardianPage);
    const staffPage = await openApp(staff, { path: '/emergencies/new' });

    await test.step('staff name a new fetcher', async () => {
        await pressButton(staffPage, 'Child: Choose');
        await pressRow(staffPage, student.name);
        await fillField(staffPage, 'Reason', 'Car accident on the way');
        await fillField(staffPage, 'Who will collect', 'Joseph Adler');
        await fillField(staffPage, 'Relation to the child', 'Uncle');
        await pressButton(staffPage, 'Raise and alert guardians');
        await expect(getVisibleText(staffPage, 'Not seen yet')).toBeVisible();
    });

    await test.step('the guardian is alerted at high priority', async () => {
        await expect
            .poll(banners.listUrgentBodies)
            .toEqual([expect.stringContaining('Emergency pickup for Maya Okafor')]);
        await expect(
            getVisibleText(guardianPage, 'Joseph Adler (Uncle) will collect'),
        ).toBeVisible();
        await expect
            .poll(() => server.inbox.mails)
            .toMatchObject([{ to: guardian.email, subject: 'Emergency pickup for Maya Okafor' }]);
    });

    await test.step("an objection puts the guardian's number on the release screen", async () => {
        await pressButton(guardianPage, 'I object');
        await pressButton(guardianPage, 'Send objection');
        await expect(getButton(staffPage, 'Call Grace Okafor')).toBeVisible();
    });

    await test.step('staff release after an ID check, with no code', async () => {
        await pressButton(staffPage, 'Release');
        await pressButton(staffPage, 'ID matches, release');
        await expect(getWardCard(guardianPage, student.name)).toContainText('Released');
        expect(await listReleases(school)).toMatchObject([
            { method: 'emergency', collectorName: 'Joseph Adler' },
        ]);
    });
});
