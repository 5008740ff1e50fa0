import { schoolEndpoints } from '../../../contract/school';
import { generateStudents, toOneRosterData } from '../../../dev/support/generated-roster';
import { startOneRosterServer } from '../../../dev/support/oneroster-server';
import { createImportClient, joinLines } from '../../support/roster-scenarios';
import { submitConnection, uploadRosterFile } from '../pages/setup';
import { getButton, getVisibleText, pressButton } from '../support/actions';
import { auditScreen } from '../support/audit';
import { expect, test, VIEWPORTS } from '../support/fixtures';

const ROSTER = joinLines(
    'Pupil,Form,Parent,Parent e-mail,Notes',
    'Maximiliana Featherstonehaugh-Cholmondeley,2 Maple,Bartholomew Featherstonehaugh-Cholmondeley,bartholomew@example.org,',
    '山田 花子,2 Maple,山田 太郎,taro@example,Allergic to nuts',
    'ليلى حداد,5 Cedar,عمر حداد,omar@example.org,',
    ',5 Cedar,Erik Lindqvist,erik@example.org,',
);

test.describe('Accessibility', () => {
    test('the checklist, school details and calendar', async ({ school, server, openApp }) => {
        const admin = await school.addPerson('admin');
        await admin.call(schoolEndpoints.saveCalendarPeriod, {
            startDate: '2027-02-15',
            endDate: '2027-02-19',
            kind: 'holiday',
            label: '春节 and mid-winter break',
            dismissalTime: null,
        });
        await admin.call(schoolEndpoints.saveCalendarPeriod, {
            startDate: '2027-02-25',
            endDate: '2027-02-25',
            kind: 'half_day',
            label: 'Parent and teacher conferences',
            dismissalTime: '12:00',
        });
        const page = await openApp(admin, { path: '/setup' });
        await expect(getVisibleText(page, 'Your progress')).toBeVisible();
        await auditScreen(page, 'SetupChecklist');

        await pressButton(page, /^Calendar/);
        await expect(getVisibleText(page, 'Coming up')).toBeVisible();
        await auditScreen(page, 'Calendar');

        await pressButton(page, /February 25/);
        await expect(getButton(page, 'Save')).toBeVisible();
        await auditScreen(page, 'CalendarPeriod');

        await page.setViewportSize(VIEWPORTS.small);
        await page.goto(`${server.url}/school`);
        await expect(getButton(page, 'Save')).toBeInViewport({ ratio: 1 });
        await auditScreen(page, 'SchoolDetails');

        await page.setViewportSize(VIEWPORTS.desk);
        await page.goto(`${server.url}/calendar`);
        await expect(getVisibleText(page, 'Coming up')).toBeVisible();
        await auditScreen(page, 'Calendar');
    });

    test('a file import', async ({ school, server, openApp }) => {
        const admin = await school.addPerson('admin');
        await createImportClient(server, admin).importFile(joinLines('Name', 'Tobi Adeyemi'));
        const page = await openApp(admin, { path: '/import' });
        await uploadRosterFile(page, 'Class lists for the spring term (final).csv', ROSTER);
        await expect(getButton(page, 'Apply the rest')).toBeVisible();
        await auditScreen(page, 'RosterImport.preview');

        await pressButton(page, /^Columns/);
        await expect(getButton(page, 'Update the preview')).toBeVisible();
        await auditScreen(page, 'RosterColumns');
        await pressButton(page, 'Back');

        await page.setViewportSize(VIEWPORTS.desk);
        await expect(page.getByRole('tab', { name: 'Students' })).toBeVisible();
        await auditScreen(page, 'RosterImport.preview');
        await pressButton(page, 'New guardian links: 3');
        await expect(getVisibleText(page, '山田 太郎')).toBeVisible();
        await auditScreen(page, 'RosterChanges');
        await pressButton(page, 'Back');

        await page.setViewportSize(VIEWPORTS.phone);
        await pressButton(page, 'Apply the rest');
        await expect(getButton(page, 'Sync from school platform')).toBeVisible();
        await auditScreen(page, 'RosterImport');
    });

    test('a platform sync', async ({ school, server, openApp }) => {
        const platform = await startOneRosterServer(toOneRosterData(generateStudents(30)));
        server.context.settings.PLATFORM_ALLOWED_ORIGINS = [platform.origin];
        try {
            const page = await openApp(await school.addPerson('admin'), { path: '/import' });
            await pressButton(page, 'Sync from school platform');
            await submitConnection(page, { ...platform.connection, secret: 'wrong' });
            await expect(getVisibleText(page, 'The connection failed')).toBeVisible();
            await auditScreen(page, 'PlatformConnection.failed');
            await pressButton(page, 'Check the details');
            await auditScreen(page, 'PlatformConnection');

            const heldRequests: (() => void)[] = [];
            platform.state.maxPageSize = 40;
            platform.state.intercept = (request, _response, next) =>
                request.query.offset === '40' ? heldRequests.push(next) : next();
            await submitConnection(page, platform.connection);
            await pressButton(page, 'Sync now');
            await expect(getVisibleText(page, 'Reading people: 40 of 72')).toBeVisible();
            await auditScreen(page, 'RosterImport.syncing');

            heldRequests.forEach((resume) => resume());
            await expect(getButton(page, 'New students: 30')).toBeVisible();
        } finally {
            platform.stop();
        }
    });
});
