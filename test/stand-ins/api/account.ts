import { randomUUID } from 'node:crypto';
import { authEndpoints, normalizeSignInCode } from '../../../contract/auth';
import { DELETION_PERIOD_DAYS, deletionEndpoints } from '../../../contract/deletion';
import { ApiError } from '../../../contract/errors';
import { inviteEndpoints } from '../../../contract/invites';
import { profileEndpoints, type Privacy } from '../../../contract/profile';
import { addMinutes } from '../../../contract/school-time';
import { sessionEndpoints, type User } from '../../../contract/session';
import type { MemoryApi } from './memory-api';

export const STAND_IN_SIGN_IN_CODE = '480213';

function registerSessionHandlers(api: MemoryApi) {
    api.handle(sessionEndpoints.getAccount, (_input, caller) => caller.account);
    api.handle(sessionEndpoints.revokeSession, ({ sessionId, revocationKey }) => {
        const person = Object.values(api.state.people).find(
            ({ account }) =>
                account.sessionId === sessionId && account.revocationKey === revocationKey,
        );
        if (!person) throw new ApiError('not_found', 'That device could not be found.');
        person.token = randomUUID();
    });

    const codeRecipients = new Set<string>();
    api.handle(authEndpoints.listSocialProviders, () => []);
    api.handle(authEndpoints.requestSignInCode, ({ email }) => {
        codeRecipients.add(email);
        return { isFallback: false };
    });
    api.handle(authEndpoints.verifySignInCode, ({ email, code }) => {
        const person = Object.values(api.state.people).find(
            ({ account }) => account.email === email,
        );
        if (
            !person ||
            normalizeSignInCode(code) !== STAND_IN_SIGN_IN_CODE ||
            !codeRecipients.delete(email)
        ) {
            throw new ApiError('invalid_input', 'That code is not right. Check the latest e-mail.');
        }
        return { token: person.token };
    });
}

function registerProfileHandlers(api: MemoryApi) {
    const privacyByUserId = new Map<string, Privacy>();
    const getPrivacy = ({ id }: User) =>
        privacyByUserId.get(id) ?? { sharesPhone: false, isListed: false };
    api.handle(profileEndpoints.getPrivacy, (_input, { user }) => getPrivacy(user));
    api.handle(profileEndpoints.updatePrivacy, (changes, { user }) => {
        privacyByUserId.set(user.id, { ...getPrivacy(user), ...changes });
    });
    api.handle(profileEndpoints.updateProfile, ({ name, phone }, { user, account }) => {
        Object.assign(user, { name, phone });
        Object.assign(account, { name, phone });
    });
    api.handle(profileEndpoints.setBiometrics, ({ biometricEnabled }, { user }) => {
        user.biometricEnabled = biometricEnabled;
    });
    api.handle(profileEndpoints.listDevices, (_input, { account }) => [
        {
            sessionId: account.sessionId,
            name: 'Sample device',
            signedInAt: api.state.clock.now().toISOString(),
        },
    ]);
}

function findDeletionDates({ deletionRequestedAt: requestedAt }: User) {
    if (!requestedAt) return null;
    const dueAt = addMinutes(new Date(requestedAt), DELETION_PERIOD_DAYS * 24 * 60).toISOString();
    return { requestedAt, dueAt };
}

function registerDeletionHandlers(api: MemoryApi) {
    api.handle(deletionEndpoints.getOwnDeletion, (_input, { user }) => ({
        request: findDeletionDates(user),
    }));
    api.handle(deletionEndpoints.requestDeletion, (_input, { user }) => {
        user.deletionRequestedAt ??= api.state.clock.now().toISOString();
    });
    api.handle(deletionEndpoints.withdrawDeletion, (_input, { user }) => {
        user.deletionRequestedAt = null;
    });
    api.handle(deletionEndpoints.listDeletionRequests, () =>
        Object.values(api.state.people).flatMap(({ user }) => {
            const dates = findDeletionDates(user);
            return dates
                ? [{ ...dates, userId: user.id, name: user.name, roles: [user.role] }]
                : [];
        }),
    );
}

export function registerAccountHandlers(api: MemoryApi) {
    registerSessionHandlers(api);
    registerProfileHandlers(api);
    registerDeletionHandlers(api);
    api.handle(inviteEndpoints.getMembership, () => ({ joinRequests: [], formerSchoolNames: [] }));
    api.handle(inviteEndpoints.listJoinRequests, () => []);
    api.handle(inviteEndpoints.getInviteOverview, () => ({
        joinedCount: Object.keys(api.state.people).length,
        unjoinedPeople: [],
        roleInvites: [],
    }));
}
