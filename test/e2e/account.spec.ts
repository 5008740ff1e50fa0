import { peopleEndpoints } from '../../contract/people';
import { studentEndpoints } from '../../contract/students';
import {
    addRosterPerson,
    createPersonalCode,
    createRoleCode,
    INVITE_CODE_PATTERN,
} from '../support/account-scenarios';
import { addFamily } from '../support/family-scenarios';
import { enterDetails, enterInviteCode, signIn } from './pages/account';
import { getWardCard } from './pages/family';
import { getButton, getVisibleText, openTab, pressButton } from './support/actions';
import { expect, test, VIEWPORTS } from './support/fixtures';

const NO_WARDS = 'No wards linked yet';

test('New account', async ({ server, school, openApp }) => {
    const admin = await school.addPerson('admin');
    const student = await school.addStudent();
    const page = await openApp(null);

    await signIn(page, server.inbox, 'grace@example.org');
    await enterInviteCode(page, await createRoleCode(admin, 'guardian'));
    await enterDetails(page, 'Grace Okafor');
    await expect(getVisibleText(page, NO_WARDS)).toBeVisible();

    const [guardian] = await admin.call(peopleEndpoints.listPeople, { role: 'guardian' });
    await admin.call(studentEndpoints.linkGuardian, {
        studentId: student.id,
        guardianId: guardian!.id,
        relation: 'Mother',
        primary: true,
    });

    await expect(getWardCard(page, student.name)).toBeVisible();
    await expect(getVisibleText(page, NO_WARDS)).toBeHidden();
});

test('the waiting screen moves on when the office confirms', async ({
    server,
    school,
    openApp,
}) => {
    const admin = await school.addPerson('admin');
    const code = await createPersonalCode(admin, await addRosterPerson(admin));
    const officePage = await openApp(admin, { path: '/invites' });
    const page = await openApp(null);
    await signIn(page, server.inbox, 'ana.at.work@example.org');
    await enterInviteCode(page, code);
    await expect(page.getByRole('heading', { name: 'Waiting for the office' })).toBeVisible();

    await pressButton(officePage, 'Confirm Ana Ruiz');
    await pressButton(officePage, 'Yes, let them in');

    await expect(page.getByRole('textbox', { name: 'Full name' })).toHaveValue('Ana Ruiz');
});

test('an issued invite code stays on screen when the window is resized', async ({
    school,
    openApp,
}) => {
    const admin = await school.addPerson('admin');
    const person = await addRosterPerson(admin);
    const page = await openApp(admin, { path: '/invites', viewport: VIEWPORTS.phone });
    await pressButton(page, `Invite ${person.name}`);
    await expect(getButton(page, 'Done')).toBeVisible();

    await page.setViewportSize(VIEWPORTS.desk);

    await expect(page.getByText('Actions', { exact: true })).toBeAttached();
    await expect(getButton(page, 'Done')).toBeVisible();
});

test("a printed letter holds the person's name as text, and a code", async ({
    school,
    openApp,
}) => {
    const admin = await school.addPerson('admin');
    await addRosterPerson(admin, { name: 'Ana <b>Ruiz</b>', email: null });
    const page = await openApp(admin, { path: '/invites', isNewDevice: true });
    await page.addInitScript('window.print = () => {}');

    await pressButton(page, 'Print letters');
    await pressButton(page, /People with no e-mail address/);

    const letter = page.frameLocator('iframe').locator('article');
    await expect(letter).toContainText('Dear Ana <b>Ruiz</b>,');
    await expect(letter.locator('.code')).toHaveText(INVITE_CODE_PATTERN);
});

test('a device that is signed out remotely returns to sign-in', async ({ school, openApp }) => {
    const guardian = await school.addPerson('guardian');
    const lostPhone = await openApp(guardian);
    const page = await openApp(await school.signIn(guardian), { path: '/settings/devices' });
    await expect(getVisibleText(lostPhone, 'Live')).toBeVisible();

    await pressButton(page, 'Sign out Sample device');
    await pressButton(page, 'Sign out device');

    await expect(getButton(lostPhone, 'Send me a code')).toBeVisible();
});

test('after signing out, the next sign-in opens on Home', async ({ server, school, openApp }) => {
    const guardian = await school.addPerson('guardian');
    const page = await openApp(await school.addPerson('admin'), { path: '/settings' });
    await pressButton(page, 'Sign out');
    await pressButton(page, 'Yes, sign out');

    await signIn(page, server.inbox, guardian.email);

    await expect(getVisibleText(page, NO_WARDS)).toBeVisible();
});

test('Data deletion', async ({ server, school, openApp }) => {
    const { guardian, coGuardian, maya } = await addFamily(school);
    const officePage = await openApp(await school.addPerson('admin'), {
        path: '/deletion-requests',
    });
    const page = await openApp(guardian);

    await openTab(page, 'Settings');
    await pressButton(page, 'Request data deletion');
    await expect(getVisibleText(page, /A custody bar .* stays/)).toBeVisible();
    await pressButton(page, 'Request deletion');
    await expect(getVisibleText(page, 'erased by Friday, March 5, 2027')).toBeVisible();

    await expect(getVisibleText(officePage, 'Due Fri, Mar 5')).toBeVisible();
    await pressButton(officePage, 'Erase Grace Okafor');
    await pressButton(officePage, 'Erase for good');
    await expect(getVisibleText(officePage, 'No deletion requests')).toBeVisible();

    await signIn(page, server.inbox, guardian.email);
    await expect(page.getByRole('heading', { name: 'Join your school' })).toBeVisible();
    await expect(getWardCard(await openApp(coGuardian), maya.name)).toBeVisible();
});

test('the icon font loads at sign-in, which shows no icon', async ({ openApp }) => {
    const page = await openApp(null);

    await expect
        .poll(() => page.evaluate(() => [...document.fonts].map(({ status }) => status)))
        .toEqual(['loaded']);
});
