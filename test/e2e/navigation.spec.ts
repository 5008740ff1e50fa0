import type { SchoolBuilder } from '../../dev/support/school-builder';
import { addClassroom } from '../support/attendance-scenarios';
import { enterSignInCode, requestCode } from './pages/account';
import { getWardCard, getWardSummary } from './pages/family';
import { fillField, getButton, getVisibleText, openTab, pressButton } from './support/actions';
import { expect, test, VIEWPORTS } from './support/fixtures';

const GUARDIAN_EMAIL = 'grace@example.org';

async function addFamily(school: SchoolBuilder) {
    const guardian = await school.addPerson('guardian', { email: GUARDIAN_EMAIL });
    const ward = await school.addStudent({ guardians: [guardian] });
    return { guardian, ward };
}

test.describe('Links', () => {
    test('a link opened while signed out resumes after sign-in', async ({
        server,
        school,
        openApp,
    }) => {
        const { ward } = await addFamily(school);
        const page = await openApp(null, { path: `/wards/${ward.id}` });

        await enterSignInCode(page, await requestCode(page, server.inbox, GUARDIAN_EMAIL));

        await expect(getWardSummary(page)).toContainText(ward.name);
    });

    test('Back leads home from a linked screen', async ({ school, openApp }) => {
        const { guardian, ward } = await addFamily(school);
        const page = await openApp(guardian, { path: `/wards/${ward.id}/upcoming` });

        await pressButton(page, 'Back');

        await expect(getWardCard(page, ward.name)).toBeVisible();
    });

    test('a link to another family’s ward says so', async ({ school, openApp }) => {
        const { guardian } = await addFamily(school);
        const otherStudent = await school.addStudent({ name: 'Noah Lindqvist' });

        const page = await openApp(guardian, { path: `/wards/${otherStudent.id}` });

        await expect(getVisibleText(page, 'This child is not linked to you')).toBeVisible();
    });

    test('an unknown or malformed link opens the home screen', async ({
        server,
        school,
        openApp,
    }) => {
        const { guardian, ward } = await addFamily(school);
        const page = await openApp(guardian);

        for (const path of ['/unknown', '/messages/123', `/wards/${ward.id}/arrange?date=soon`]) {
            await page.goto(server.url + path);
            await expect(getWardCard(page, ward.name), path).toBeVisible();
        }
    });
});

test.describe('The browser', () => {
    test('Back leads home from a screen of the side rail', async ({ school, openApp }) => {
        const page = await openApp(await school.addPerson('admin'), { viewport: VIEWPORTS.desk });
        await openTab(page, 'Students');
        await expect(page).toHaveURL(/students$/);

        await page.goBack();

        await expect(page).toHaveTitle('Home · Bellward');
    });

    test('Back returns to the previous screen of the side rail', async ({ school, openApp }) => {
        const page = await openApp(await school.addPerson('admin'), { viewport: VIEWPORTS.desk });
        await openTab(page, 'People');
        await openTab(page, 'Students');
        await expect(page).toHaveURL(/students$/);

        await page.goBack();

        await expect(getButton(page, 'Add person')).toBeVisible();
    });

    test('Back leads home from a tab opened over a stack screen', async ({ school, openApp }) => {
        const page = await openApp(await school.addPerson('admin'), { viewport: VIEWPORTS.desk });
        await openTab(page, 'Students');
        await openTab(page, 'Roster');
        await expect(page).toHaveURL(/roster$/);

        await page.goBack();

        await expect(page).toHaveTitle('Home · Bellward');
    });

    test('Back returns to the previous tab from a revisited tab', async ({ school, openApp }) => {
        const page = await openApp(await school.addPerson('admin'));
        await openTab(page, 'Messages');
        await openTab(page, 'Home');
        await expect(page).toHaveURL(/\/$/);

        await page.goBack();

        await expect(page).toHaveTitle('Messages · Bellward');
    });

    test('Back returns from the projector to the classroom board', async ({ school, openApp }) => {
        const { teacher, classId } = await addClassroom(school);
        await school.addStudent({ classId });
        const page = await openApp(teacher, { path: '/classroom-board' });
        await pressButton(page, 'Projector');
        await expect(getButton(page, 'Exit projector')).toBeVisible();

        await page.goBack();

        await expect(page).toHaveTitle('Classroom board · Bellward');
        await expect(getButton(page, 'Exit projector')).toBeHidden();
    });

    test('the side rail asks before it drops an unsaved form', async ({ school, openApp }) => {
        const admin = await school.addPerson('admin');
        const page = await openApp(admin, { path: '/people', viewport: VIEWPORTS.desk });
        await pressButton(page, 'Add person');
        await fillField(page, 'Full name', 'Nora Castellanos');

        await openTab(page, 'Students');
        await pressButton(page, 'Discard');

        await expect(page).toHaveURL(/students$/);
    });

    test('a reload asks before it drops an unsaved form', async ({ school, openApp }) => {
        const page = await openApp(await school.addPerson('admin'), { path: '/people' });
        await pressButton(page, 'Add person');
        await fillField(page, 'Full name', 'Nora Castellanos');
        const dialogTypes: string[] = [];
        page.on('dialog', (dialog) => {
            dialogTypes.push(dialog.type());
            return dialog.accept();
        });

        await page.reload();

        expect(dialogTypes).toEqual(['beforeunload']);
    });
});
