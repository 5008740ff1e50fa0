import { expect } from 'vitest';
import { authEndpoints } from '../../contract/auth';
import { deletionEndpoints } from '../../contract/deletion';
import { inviteEndpoints } from '../../contract/invites';
import { profileEndpoints } from '../../contract/profile';
import { sessionEndpoints } from '../../contract/session';
import { STAND_IN_SIGN_IN_CODE } from '../stand-ins/api/account';
import { describeContract } from './targets';

describeContract((test) => {
    test('a sign-in code that was never sent is refused', async ({ target }) => {
        const input = {
            email: 'guardian@example.org',
            code: STAND_IN_SIGN_IN_CODE,
            deviceName: 'Pixel 9',
        };

        await expect(
            target.callers.stranger(authEndpoints.verifySignInCode, input),
        ).rejects.toMatchObject({ code: 'invalid_input' });
    });

    test('no social provider is offered by default', async ({ target }) => {
        expect(await target.callers.stranger(authEndpoints.listSocialProviders)).toEqual([]);
    });

    test('a saved profile shows in the account and its user', async ({ target }) => {
        const details = { name: 'Grace Adeyemi', phone: '020 7946 0958' };

        await target.callers.guardian(profileEndpoints.updateProfile, details);

        expect(await target.callers.guardian(sessionEndpoints.getAccount)).toMatchObject({
            ...details,
            users: [details],
        });
    });

    test('changing one privacy choice leaves the other off', async ({ target }) => {
        await target.callers.guardian(profileEndpoints.updatePrivacy, { isListed: true });

        expect(await target.callers.guardian(profileEndpoints.getPrivacy)).toEqual({
            isListed: true,
            sharesPhone: false,
        });
    });

    test('the device list holds the current session', async ({ target }) => {
        const { sessionId } = await target.callers.staff(sessionEndpoints.getAccount);

        expect(await target.callers.staff(profileEndpoints.listDevices)).toMatchObject([
            { sessionId },
        ]);
    });

    test('turning biometrics on sets biometricEnabled', async ({ target }) => {
        await target.callers.staff(profileEndpoints.setBiometrics, { biometricEnabled: true });

        expect(await target.callers.staff(sessionEndpoints.getAccount)).toMatchObject({
            users: [{ biometricEnabled: true }],
        });
    });

    test('a deletion request reaches the office, due in 30 days', async ({ target }) => {
        target.clock.freezeAt(new Date('2027-02-03T14:00:00Z'));

        await target.callers.guardian(deletionEndpoints.requestDeletion);

        expect(await target.callers.admin(deletionEndpoints.listDeletionRequests)).toMatchObject([
            { name: 'Grace Okafor', roles: ['guardian'], dueAt: '2027-03-05T14:00:00.000Z' },
        ]);
    });

    test('a deletion request can be withdrawn', async ({ target }) => {
        await target.callers.guardian(deletionEndpoints.requestDeletion);

        await target.callers.guardian(deletionEndpoints.withdrawDeletion);

        expect(await target.callers.guardian(deletionEndpoints.getOwnDeletion)).toEqual({
            request: null,
        });
    });

    test('the invite overview counts who has joined', async ({ target }) => {
        expect(await target.callers.admin(inviteEndpoints.getInviteOverview)).toEqual({
            joinedCount: 4,
            unjoinedPeople: [],
            roleInvites: [],
        });
    });
});
