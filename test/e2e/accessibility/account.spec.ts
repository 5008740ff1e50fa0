import { deletionEndpoints } from '../../../contract/deletion';
import { inviteEndpoints } from '../../../contract/invites';
import { peopleEndpoints } from '../../../contract/people';
import {
    addRosterPerson,
    createPersonalCode,
    createRoleCode,
    signInByMail,
} from '../../support/account-scenarios';
import { enterInviteCode, enterSignInCode, requestCode } from '../pages/account';
import { getButton, getVisibleText, pressButton } from '../support/actions';
import { auditScreen } from '../support/audit';
import { expect, test, VIEWPORTS } from '../support/fixtures';

const LONG_NAME = 'Maximiliana Featherstonehaugh-Cholmondeley';
const LONG_EMAIL = 'maximiliana.featherstonehaugh.cholmondeley@example.org';

/** Only their buttons are drawn. Nothing listens at the issuer. */
const PROVIDERS = ['google', 'microsoft', 'apple'].map((providerId) => ({
    providerId,
    issuer: 'http://127.0.0.1:1',
    clientId: 'unused',
    clientSecret: 'unused',
    teamId: 'unused',
    keyId: 'unused',
    privateKey: '-----BEGIN unused',
}));

test.describe('Accessibility', () => {
    test.use({ serverEnvironment: { SOCIAL_LOGIN_PROVIDERS: JSON.stringify(PROVIDERS) } });

    test('signing in and joining', async ({ server, school, openApp }) => {
        const admin = await school.addPerson('admin');
        const person = await addRosterPerson(admin, { name: LONG_NAME });
        const page = await openApp(null, { viewport: VIEWPORTS.small });
        await expect(getButton(page, 'Continue with Apple')).toBeInViewport({ ratio: 1 });
        await auditScreen(page, 'SignIn');

        const code = await requestCode(page, server.inbox, LONG_EMAIL);
        await auditScreen(page, 'SignInCode');
        await enterSignInCode(page, code);
        await expect(getButton(page, 'Join')).toBeVisible();
        await auditScreen(page, 'JoinSchool');

        await enterInviteCode(page, await createPersonalCode(admin, person));
        await expect(getVisibleText(page, 'Waiting for the office')).toBeVisible();
        await auditScreen(page, 'JoinSchool.waiting');

        const [request] = await admin.call(inviteEndpoints.listJoinRequests);
        await admin.call(inviteEndpoints.decideJoinRequest, {
            inviteId: request!.inviteId,
            decision: 'accepted',
        });
        await expect(getButton(page, 'Continue')).toBeInViewport({ ratio: 1 });
        await auditScreen(page, 'YourDetails');

        await admin.call(peopleEndpoints.deactivatePerson, { userId: person.id });
        await expect(getVisibleText(page, 'Your access has ended')).toBeVisible();
        await auditScreen(page, 'JoinSchool.removed');
    });
});

test.describe('Accessibility', () => {
    test('the lock screen', async ({ school, openApp }) => {
        const page = await openApp(await school.addPerson('guardian'), {
            viewport: VIEWPORTS.small,
            isNewDevice: true,
        });
        // A browser has no sensor with which to turn the lock on.
        await page.addInitScript(() => {
            const credentials = JSON.parse(localStorage.getItem('bellward.session')!);
            localStorage.setItem(
                'bellward.session',
                JSON.stringify({ ...credentials, requiresBiometrics: true }),
            );
        });
        await page.reload();
        await expect(getButton(page, 'Unlock')).toBeEnabled();
        await auditScreen(page, 'Unlock');
    });

    test('settings', async ({ server, school, openApp }) => {
        const details = { name: LONG_NAME, email: LONG_EMAIL };
        const guardian = await school.addPerson('guardian', details);
        const otherSchool = await server.addSchool({ name: '桜ヶ丘インターナショナルスクール' });
        await otherSchool.addPerson('staff', details);
        const page = await openApp(guardian, { path: '/settings', viewport: VIEWPORTS.small });
        await expect(getButton(page, 'Sign out')).toBeVisible();
        await auditScreen(page, 'Settings');

        await pressButton(page, /Join another school/);
        await auditScreen(page, 'Settings.join');
        await pressButton(page, 'Cancel');
        await pressButton(page, 'Request data deletion');
        await auditScreen(page, 'Settings.deletion');
        await pressButton(page, 'Request deletion');
        await expect(getButton(page, 'Withdraw request')).toBeVisible();
        await pressButton(page, 'Close');
        await getButton(page, 'Sign out').scrollIntoViewIfNeeded();
        await auditScreen(page, 'Settings.deletionRequested');

        await pressButton(page, 'Signed-in devices');
        await auditScreen(page, 'Devices');
        await pressButton(page, 'Back');
        await pressButton(page, /Edit profile/);
        await auditScreen(page, 'Profile');
    });

    test('invites and deletion requests', async ({ server, school, openApp }) => {
        const admin = await school.addPerson('admin');
        await addRosterPerson(admin, { name: 'فاطمة الزهراء بنت عبد الرحمن', email: null });
        await addRosterPerson(admin, { name: '王秀英', role: 'staff' });
        await createPersonalCode(
            admin,
            await addRosterPerson(admin, { name: LONG_NAME, email: LONG_EMAIL }),
        );
        const page = await openApp(admin, { path: '/invites', viewport: VIEWPORTS.small });
        await expect(getButton(page, 'Print letters')).toBeVisible();
        await auditScreen(page, 'Invites');
        await pressButton(page, `Invite ${LONG_NAME}`);
        await expect(getButton(page, 'Done')).toBeVisible();
        await auditScreen(page, 'Invites.code');
        await pressButton(page, 'Done');
        await page.setViewportSize(VIEWPORTS.desk);
        await auditScreen(page, 'Invites');

        await createRoleCode(admin, 'driver');
        await (
            await signInByMail(server)
        ).redeemInvite(await createPersonalCode(admin, await addRosterPerson(admin)));
        await page.setViewportSize(VIEWPORTS.small);
        await expect(getButton(page, 'Confirm Ana Ruiz')).toBeVisible();
        await auditScreen(page, 'Invites.joinRequest');

        await (
            await school.addPerson('guardian', { name: LONG_NAME })
        ).call(deletionEndpoints.requestDeletion);
        await page.goto(`${server.url}/deletion-requests`);
        await expect(getButton(page, `Erase ${LONG_NAME}`)).toBeVisible();
        await auditScreen(page, 'DeletionRequests');
    });
});
