import { randomUUID } from 'node:crypto';
import { authEndpoints } from '../../contract/auth';
import { inviteEndpoints } from '../../contract/invites';
import { peopleEndpoints } from '../../contract/people';
import type { Role } from '../../contract/roles';
import { sessionEndpoints } from '../../contract/session';
import { createApiCaller } from '../../dev/support/api-client';
import type { MailInbox } from '../../dev/support/mail-inbox';
import type { Person } from '../../dev/support/school-builder';
import type { TestServer } from './test-server';

export const INVITE_CODE_PATTERN = /\b(?:[0-9A-Z]{4}-){3}[0-9A-Z]{4}\b/;

export function createUniqueEmail() {
    return `person.${randomUUID().slice(0, 8)}@example.org`;
}

/** Oldest first. */
export function listSignInCodes(inbox: MailInbox, email: string) {
    return inbox.mails
        .filter(({ to }) => to === email)
        .flatMap(({ text }) => /(?<=sign-in code is )\d+(?: \d+)*/.exec(text) ?? []);
}

export async function requestSignInCode(server: TestServer, email: string) {
    await server.callAsStranger(authEndpoints.requestSignInCode, { email });
    await server.runSweeps();
    return listSignInCodes(server.inbox, email).at(-1)!;
}

export function verifySignInCode(server: TestServer, email: string, code: string) {
    return server.callAsStranger(authEndpoints.verifySignInCode, {
        email,
        code,
        deviceName: 'Pixel 9',
    });
}

/** Signs in through the real mail. `callAs` acts as one of the account's users. */
export async function signInByMail(server: TestServer, email = createUniqueEmail()) {
    const { token } = await verifySignInCode(server, email, await requestSignInCode(server, email));
    const callAs = (userId?: string | null) =>
        createApiCaller({ serverUrl: server.url, token, userId: userId ?? undefined });
    const call = callAs();
    const redeemInvite = (code: string) => call(inviteEndpoints.redeemInvite, { code });
    return { email, token, call, callAs, redeemInvite };
}

export async function signOut({ call }: Pick<Person, 'call'>) {
    const { sessionId, revocationKey } = await call(sessionEndpoints.getAccount);
    await call(sessionEndpoints.revokeSession, { sessionId, revocationKey });
}

export async function createRoleCode(admin: Person, role: Role) {
    const invite = await admin.call(inviteEndpoints.createRoleInvite, {
        requestId: randomUUID(),
        role,
    });
    return invite.code;
}

type RosterDetails = { name?: string; role?: Role; email?: string | null; phone?: string | null };

/** Adds a person who has not joined. */
export function addRosterPerson(admin: Person, details: RosterDetails = {}) {
    return admin.call(peopleEndpoints.addPerson, {
        userId: randomUUID(),
        role: 'guardian',
        name: 'Ana Ruiz',
        email: createUniqueEmail(),
        phone: '+1 202 555 0177',
        ...details,
    });
}

export async function createPersonalCode(admin: Person, person: { id: string }) {
    const [invite] = await admin.call(inviteEndpoints.invitePeople, {
        requestId: randomUUID(),
        userIds: [person.id],
        sendsMail: false,
    });
    return invite!.code;
}
