import { generateStudents, toCsvFile } from '../../dev/support/generated-roster';
import { SchoolBuilder } from '../../dev/support/school-builder';
import { insertSchool } from '../../server/src/school/queries';
import { TEST_TIMEZONE } from '../support/test-clock';
import { addTeam } from './pages/office';
import { uploadRosterFile } from './pages/setup';
import { fillField, getButton, getVisibleText, pressButton } from './support/actions';
import { expect, test } from './support/fixtures';

test('School set-up', async ({ server, openApp }) => {
    const { id } = await insertSchool(server.context, {
        name: 'Birch Lane School',
        timezone: TEST_TIMEZONE,
        dismissalTime: '15:00',
        weekdays: [1, 2, 3, 4, 5],
    });
    const school = new SchoolBuilder(server.context, server.url, TEST_TIMEZONE, id);
    const admin = await school.addPerson('admin');
    const page = await openApp(admin);

    await test.step('an empty school cannot invite anyone yet', async () => {
        await pressButton(page, /^Continue set-up/);
        await expect(getVisibleText(page, '0 of 6 done')).toBeVisible();
        await expect(getButton(page, 'Import the roster to unlock Invites')).toBeVisible();
    });

    await test.step('school details', async () => {
        await pressButton(page, /^School details/);
        await fillField(page, 'Office phone', '(202) 555-0100');
        await pressButton(page, 'Save');
        await expect(getVisibleText(page, '1 of 6 done')).toBeVisible();
    });

    await test.step('calendar', async () => {
        await pressButton(page, /^Calendar/);
        await pressButton(page, /February 15/);
        await pressButton(page, /^Last day/);
        await pressButton(page, /February 19/);
        await pressButton(page, 'Save');
        await expect(getButton(page, /February 17, 2027, Holiday/)).toBeVisible();
        await pressButton(page, 'Back');
    });

    await test.step('roster', async () => {
        await pressButton(page, /^Roster/);
        const download = page.waitForEvent('download');
        await pressButton(page, 'Download the template');
        expect((await download).suggestedFilename()).toBe('bellward-roster.csv');
        await uploadRosterFile(page, 'roster.csv', toCsvFile(generateStudents(12)));
        await expect(getButton(page, 'New students: 12')).toBeVisible();
        await pressButton(page, 'Apply import');
        await expect(getVisibleText(page, 'Roster imported')).toBeVisible();
        await pressButton(page, 'Back');
    });

    await test.step('teams and routes', async () => {
        await pressButton(page, /^Teams/);
        await addTeam(page, {
            name: 'Front team',
            gate: 'Front gate',
            leadName: admin.name,
            classLabels: ['Room 1'],
        });
        await pressButton(page, 'Back');
        await pressButton(page, 'We have no buses');
        await expect(getVisibleText(page, '5 of 6 done')).toBeVisible();
    });

    await test.step('invites', async () => {
        await pressButton(page, /^Invites/);
        await pressButton(page, 'E-mail everyone');
        await pressButton(page, 'Send invites');
        await expect
            .poll(() => server.inbox.mails.filter(({ to }) => /\.g\d+@/.test(to)))
            .toHaveLength(16);
        await pressButton(page, 'Back');
        await expect(getVisibleText(page, 'Ready for dismissal')).toBeVisible();
    });
});
