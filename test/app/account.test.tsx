import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, screen } from '@testing-library/react-native';
import { authEndpoints } from '../../contract/auth';
import { ApiError } from '../../contract/errors';
import { inviteEndpoints } from '../../contract/invites';
import { profileEndpoints } from '../../contract/profile';
import { sessionEndpoints } from '../../contract/session';
import type { MenuScreenName } from '../../src/navigation/menus';
import { openScreen } from '../../src/navigation/navigate';
import { readCredentials } from '../../src/services/sessionCredentials';
import { signOut } from '../../src/services/sessionLifecycle';
import { REVOCATION_RETRY_DELAY_MS } from '../../src/services/sessionRevocation';
import { STAND_IN_SIGN_IN_CODE } from '../stand-ins/api/account';
import { advanceTime, createPhone, fillField, pressButton } from './support/phone';

const SAMPLE_ID = '7c9e6679-7425-40de-944b-e07fc1f90ae7';

async function showScreen(name: MenuScreenName) {
    act(() => openScreen(name));
    await advanceTime();
}

async function createLockedPhone() {
    const phone = createPhone();
    await phone.launch('guardian');
    await showScreen('Settings');
    await pressButton(/Biometric unlock/, 'switch');
    return phone;
}

function querySignInField() {
    return screen.queryByLabelText('E-mail address');
}

test('Biometric unlock', async () => {
    const phone = await createLockedPhone();
    phone.devices.biometrics.result = 'failed';

    await phone.launch();
    await pressButton('Unlock');
    await pressButton('Unlock');

    expect(querySignInField()).toBeOnTheScreen();
    expect(await readCredentials()).toBeNull();
    expect(phone.api.getInputs(sessionEndpoints.revokeSession)).toHaveLength(1);
});

test('a passed check opens the stored session with no signal', async () => {
    const phone = await createLockedPhone();
    await phone.setOnline(false);

    await phone.launch();

    expect(screen.getByText('Grace Okafor')).toBeOnTheScreen();
});

test('a locked app draws nothing private and opens no socket', async () => {
    const phone = await createLockedPhone();
    phone.devices.biometrics.result = 'failed';

    await phone.launch();

    expect(screen.getByText('Bellward is locked')).toBeOnTheScreen();
    expect(screen.queryByText(/Okafor|Alder Grove/, { includeHiddenElements: true })).toBeNull();
    expect(phone.socket.connected).toBe(false);
});

test('a restart does not reset the failure count', async () => {
    const phone = await createLockedPhone();
    phone.devices.biometrics.result = 'failed';
    await phone.launch();

    await phone.launch();

    expect(screen.getByText(/1 try left/)).toBeOnTheScreen();
});

test('a sensor lockout requires full sign-in at once', async () => {
    const phone = await createLockedPhone();
    phone.devices.biometrics.result = 'locked_out';

    await phone.launch();

    expect(querySignInField()).toBeOnTheScreen();
});

test('the biometric toggle is hidden without the hardware', async () => {
    const phone = createPhone();
    phone.devices.biometrics.hasHardware = false;
    await phone.launch('guardian');

    await showScreen('Settings');

    expect(screen.getByText('Signed-in devices')).toBeOnTheScreen();
    expect(screen.queryByText('Biometric unlock')).toBeNull();
});

test('a 401 leads to full sign-in', async () => {
    const phone = createPhone();
    await phone.launch('guardian');
    phone.api.fail(
        profileEndpoints.listDevices,
        new ApiError('unauthenticated', 'Please sign in again.'),
    );

    await showScreen('Devices');

    expect(querySignInField()).toBeOnTheScreen();
    expect(await readCredentials()).toBeNull();
});

test('a new person goes from the code through the invite and their details to home', async () => {
    const phone = createPhone();
    const { account, user } = phone.state.people.guardian;
    Object.assign(account, { name: null, users: [] });
    phone.api.handle(inviteEndpoints.redeemInvite, () => {
        account.users = [user];
        return { userId: user.id, schoolName: phone.state.school.name };
    });
    await phone.launch();

    await fillField('E-mail address', account.email);
    await pressButton('Send me a code');
    await fillField('Sign-in code', STAND_IN_SIGN_IN_CODE);
    await fillField('Invite code', 'abcd efgh 1234 5678');
    await pressButton('Join');
    await fillField('Full name', 'Grace Adeyemi');
    await pressButton('Continue');

    expect(await screen.findByText('Grace Adeyemi')).toBeOnTheScreen();
});

test('a first sign-in asks whether to be listed to the class', async () => {
    const phone = createPhone();
    phone.state.people.guardian.account.name = null;
    await phone.launch('guardian');

    await pressButton(/List me to my child’s class/, 'switch');
    await pressButton('Continue');

    expect(phone.api.getInputs(profileEndpoints.updatePrivacy)).toEqual([
        { isListed: true, sharesPhone: false },
    ]);
});

test('a fallback code submits itself only at its 16th digit', async () => {
    const phone = createPhone();
    phone.api.handle(authEndpoints.requestSignInCode, () => ({ isFallback: true }));
    await phone.launch();
    await fillField('E-mail address', 'grace@example.org');
    await pressButton('Send me a code');

    await fillField('Sign-in code', '1234 56');
    await fillField('Sign-in code', '1234 5678 9012 3456');

    expect(phone.api.getInputs(authEndpoints.verifySignInCode)).toMatchObject([
        { code: '1234 5678 9012 3456' },
    ]);
});

describe('a sign-out with no signal', () => {
    async function signOutOffline() {
        const phone = createPhone();
        await phone.launch('guardian');
        await phone.setOnline(false);
        await act(signOut);
        const { sessionId, revocationKey } = phone.state.people.guardian.account;
        return { phone, revocation: { sessionId, revocationKey } };
    }

    test('leaves the revocation key on the device, and not the token', async () => {
        const { phone, revocation } = await signOutOffline();

        const storedText = String(await AsyncStorage.multiGet(await AsyncStorage.getAllKeys()));

        expect(storedText).toContain(revocation.revocationKey);
        expect(storedText).not.toContain(phone.state.people.guardian.token);
        expect(await readCredentials()).toBeNull();
    });

    test('revokes the session once, when the signal returns', async () => {
        const { phone, revocation } = await signOutOffline();

        await phone.setOnline(true);
        await advanceTime(2 * REVOCATION_RETRY_DELAY_MS);

        expect(phone.api.getInputs(sessionEndpoints.revokeSession)).toEqual([revocation]);
    });

    test('revokes the session at the next start', async () => {
        const { phone, revocation } = await signOutOffline();
        await phone.setOnline(true);

        await phone.launch();

        expect(phone.api.getInputs(sessionEndpoints.revokeSession)).toEqual([revocation]);
    });
});

test('someone who waits for the office is not asked for a code when offline', async () => {
    const phone = createPhone();
    phone.state.people.guardian.account.users = [];
    phone.api.handle(inviteEndpoints.getMembership, () => ({
        joinRequests: [
            { inviteId: SAMPLE_ID, schoolName: phone.state.school.name, state: 'pending' as const },
        ],
        formerSchoolNames: [],
    }));
    await phone.launch('guardian');
    await phone.setOnline(false);

    await phone.launch();

    expect(screen.getByText('Waiting for the office')).toBeOnTheScreen();
});

test('a confirmation closes when its screen is left', async () => {
    await createPhone().launch('guardian');
    await showScreen('Settings');
    await pressButton('Sign out');
    const question = screen.getByText('Sign out?');

    await showScreen('Alerts');

    expect(question).not.toBeOnTheScreen();
});

test('a saved profile shows in Settings', async () => {
    await createPhone().launch('guardian');
    await showScreen('Settings');
    await pressButton(/Edit profile/);

    await fillField('Full name', 'Grace Adeyemi');
    await pressButton('Save');

    expect(await screen.findByRole('button', { name: /Grace Adeyemi/ })).toBeOnTheScreen();
});

test('the current device is marked and cannot be signed out remotely', async () => {
    await createPhone().launch('guardian');

    await showScreen('Devices');

    expect(screen.getByText('This device')).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: /Sign out/ })).toBeNull();
});

test('signing out warns of actions that are still waiting', async () => {
    const phone = createPhone();
    await phone.launch('staff');
    await showScreen('Roster');
    await phone.setOnline(false);
    await pressButton('Clock in Maya Okafor');
    await showScreen('Settings');

    await pressButton('Sign out');

    expect(screen.getByText(/1 action has not reached the school/)).toBeOnTheScreen();
});

test('e-mailing everyone leaves out people who have no address', async () => {
    const phone = createPhone();
    const uninvited = { role: 'guardian', lastInvitedAt: null, hasUsableInvite: false } as const;
    phone.api.handle(inviteEndpoints.invitePeople, () => []);
    phone.api.handle(inviteEndpoints.getInviteOverview, () => ({
        joinedCount: 1,
        roleInvites: [],
        unjoinedPeople: [
            { ...uninvited, userId: SAMPLE_ID, name: 'Ana Ruiz', email: 'ana@example.org' },
            {
                ...uninvited,
                userId: phone.state.people.guardian.user.id,
                name: 'Bo Chen',
                email: null,
            },
        ],
    }));
    await phone.launch('admin');
    await showScreen('Invites');

    await pressButton('E-mail everyone');
    await pressButton('Send invites');

    expect(phone.api.getInputs(inviteEndpoints.invitePeople)).toMatchObject([
        { userIds: [SAMPLE_ID] },
    ]);
});

test('the office sees a deletion request with its due date', async () => {
    const phone = createPhone();
    phone.state.people.guardian.user.deletionRequestedAt = '2027-02-01T15:00:00.000Z';
    await phone.launch('admin');

    await showScreen('DeletionRequests');

    expect(screen.getByText('Due Wed, Mar 3')).toBeOnTheScreen();
});
