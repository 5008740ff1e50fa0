import { randomUUID } from 'node:crypto';
import { expect } from 'vitest';
import { inviteEndpoints } from '../../../contract/invites';
import { peopleEndpoints } from '../../../contract/people';
import { sessionEndpoints } from '../../../contract/session';
import type { Person } from '../../../dev/support/school-builder';
import {
    addRosterPerson,
    createPersonalCode,
    createRoleCode,
    INVITE_CODE_PATTERN,
    signInByMail,
} from '../../support/account-scenarios';
import { addUnjoinedGuardian, listNotificationBodies } from '../../support/family-scenarios';
import { restrictPerson } from '../../support/gate-scenarios';
import type { TestServer } from '../../support/test-server';
import { test as serverTest } from '../fixtures';

const test = serverTest.extend<{ admin: Person }>({
    admin: async ({ school }, provide) => provide(await school.addPerson('admin')),
});

async function redeemFromAnotherAddress(server: TestServer, admin: Person) {
    const person = await addRosterPerson(admin);
    const code = await createPersonalCode(admin, person);
    const account = await signInByMail(server);
    await account.redeemInvite(code);
    const [request] = await admin.call(inviteEndpoints.listJoinRequests);
    return { person, code, account, inviteId: request!.inviteId };
}

async function mailInvite(
    server: TestServer,
    admin: Person,
    person: { id: string; email: string | null },
    requestId = randomUUID(),
) {
    await admin.call(inviteEndpoints.invitePeople, {
        requestId,
        userIds: [person.id],
        sendsMail: true,
    });
    await server.runSweeps();
    return server.inbox.mails.filter(({ to }) => to === person.email);
}

test("a mailed code takes effect at once from that person's address", async ({ server, admin }) => {
    const person = await addRosterPerson(admin);
    const [mail] = await mailInvite(server, admin, person);
    const account = await signInByMail(server, person.email!);

    const redemption = await account.redeemInvite(INVITE_CODE_PATTERN.exec(mail!.text)![0]);

    expect(redemption.userId).toBe(person.id);
});

test('from another address it gives no role yet', async ({ server, admin }) => {
    const { account } = await redeemFromAnotherAddress(server, admin);

    expect(await account.call(sessionEndpoints.getAccount)).toMatchObject({ users: [] });
    expect(await account.call(inviteEndpoints.getMembership)).toMatchObject({
        joinRequests: [{ state: 'pending' }],
    });
});

test('the office is notified of a join request', async ({ server, school, admin }) => {
    await redeemFromAnotherAddress(server, admin);

    expect(await listNotificationBodies(school, admin)).toEqual([
        expect.stringContaining('Ana Ruiz'),
    ]);
});

test('the letter of a person with no address waits for the office', async ({ server, admin }) => {
    const code = await createPersonalCode(admin, await addRosterPerson(admin, { email: null }));

    expect(await (await signInByMail(server)).redeemInvite(code)).toMatchObject({ userId: null });
});

test('confirming a request gives the role', async ({ server, admin }) => {
    const { person, account, inviteId } = await redeemFromAnotherAddress(server, admin);

    await admin.call(inviteEndpoints.decideJoinRequest, { inviteId, decision: 'accepted' });

    expect(await account.call(sessionEndpoints.getAccount)).toMatchObject({
        users: [{ id: person.id }],
    });
});

test('declining a request uses the code up', async ({ server, admin }) => {
    const { account, code, inviteId } = await redeemFromAnotherAddress(server, admin);

    await admin.call(inviteEndpoints.decideJoinRequest, { inviteId, decision: 'declined' });

    await expect(account.redeemInvite(code)).rejects.toThrow('already used');
});

test('a request cannot be confirmed once the real person has joined', async ({ server, admin }) => {
    const { person, inviteId } = await redeemFromAnotherAddress(server, admin);
    const realPerson = await signInByMail(server, person.email!);

    await realPerson.redeemInvite(await createPersonalCode(admin, person));

    await expect(
        admin.call(inviteEndpoints.decideJoinRequest, { inviteId, decision: 'accepted' }),
    ).rejects.toMatchObject({ code: 'conflict' });
});

test("another school's admin cannot confirm a request", async ({ server, admin }) => {
    const { inviteId } = await redeemFromAnotherAddress(server, admin);
    const otherAdmin = await (await server.addSchool()).addPerson('admin');

    await expect(
        otherAdmin.call(inviteEndpoints.decideJoinRequest, { inviteId, decision: 'accepted' }),
    ).rejects.toMatchObject({ code: 'not_found' });
});

test("a deactivated person's code is refused", async ({ server, admin }) => {
    const person = await addRosterPerson(admin);
    const code = await createPersonalCode(admin, person);

    await admin.call(peopleEndpoints.deactivatePerson, { userId: person.id });

    await expect(
        (await signInByMail(server, person.email!)).redeemInvite(code),
    ).rejects.toMatchObject({ code: 'conflict' });
});

test('a staff code does not open the admin role that its person was given later', async ({
    server,
    admin,
}) => {
    const person = await addRosterPerson(admin, { role: 'staff' });
    const code = await createPersonalCode(admin, person);

    await admin.call(peopleEndpoints.changeRole, { userId: person.id, role: 'admin' });

    await expect(
        (await signInByMail(server, person.email!)).redeemInvite(code),
    ).rejects.toMatchObject({ code: 'conflict' });
});

test("revoking a person's invite ends their earlier codes too", async ({ server, admin }) => {
    const person = await addRosterPerson(admin);
    const firstCode = await createPersonalCode(admin, person);
    await createPersonalCode(admin, person);

    await admin.call(inviteEndpoints.revokePersonalInvites, { userId: person.id });

    await expect(
        (await signInByMail(server, person.email!)).redeemInvite(firstCode),
    ).rejects.toMatchObject({ code: 'not_found' });
});

test('a second mail is a reminder', async ({ server, admin }) => {
    const person = await addRosterPerson(admin);
    await mailInvite(server, admin, person);

    const mails = await mailInvite(server, admin, person);

    expect(mails.map(({ subject }) => subject.startsWith('Reminder'))).toEqual([false, true]);
});

test('a reminder leaves the printed code valid', async ({ server, admin }) => {
    const person = await addRosterPerson(admin);
    const printedCode = await createPersonalCode(admin, person);

    await mailInvite(server, admin, person);

    expect(
        await (await signInByMail(server, person.email!)).redeemInvite(printedCode),
    ).toMatchObject({ userId: person.id });
});

test('a retried mailing mails nobody twice', async ({ server, admin }) => {
    const person = await addRosterPerson(admin);
    const requestId = randomUUID();
    await mailInvite(server, admin, person, requestId);

    expect(await mailInvite(server, admin, person, requestId)).toHaveLength(1);
});

async function createLetter(admin: Person, userId: string) {
    const request = { requestId: randomUUID(), userIds: [userId], sendsMail: false };
    const [invite] = await admin.call(inviteEndpoints.invitePeople, request);
    return invite;
}

test('a guardian’s letter names their child and class', async ({ school, admin }) => {
    const student = await school.addStudent({
        classId: await school.addClass({ label: '2 Maple' }),
    });
    const guardianId = await addUnjoinedGuardian(school, student);

    const letter = await createLetter(admin, guardianId);

    expect(letter).toMatchObject({ wardLabel: '2 Maple · Maya Okafor' });
});

test('the letter of a guardian who may not collect names no child', async ({ school, admin }) => {
    const student = await school.addStudent();
    const guardianId = await addUnjoinedGuardian(school, student);
    await restrictPerson(school, student, { id: guardianId, name: 'Ngozi Adeyemi' }, 'view_only');

    const letter = await createLetter(admin, guardianId);

    expect(letter).toMatchObject({ wardLabel: null });
});

test('the overview shows whose invite has expired', async ({ server, admin }) => {
    await createPersonalCode(admin, await addRosterPerson(admin));

    server.clock.advanceSeconds(14 * 24 * 3600);

    expect(await admin.call(inviteEndpoints.getInviteOverview)).toMatchObject({
        unjoinedPeople: [
            { name: 'Ana Ruiz', lastInvitedAt: expect.any(String), hasUsableInvite: false },
        ],
    });
});

test('someone who joined with a general code takes over their roster record', async ({
    server,
    admin,
}) => {
    const person = await addRosterPerson(admin);
    const account = await signInByMail(server, person.email!);
    await account.redeemInvite(await createRoleCode(admin, 'guardian'));

    await account.redeemInvite(await createPersonalCode(admin, person));

    expect(await admin.call(peopleEndpoints.listPeople, { role: 'guardian' })).toMatchObject([
        { id: person.id, hasJoined: true },
    ]);
});

test('a guardian who has wards keeps their record when they redeem a second one', async ({
    school,
    admin,
}) => {
    const person = await addRosterPerson(admin);
    const guardian = await school.addPerson('guardian', { email: person.email! });
    await school.addStudent({ guardians: [guardian] });
    const code = await createPersonalCode(admin, person);

    await expect(guardian.call(inviteEndpoints.redeemInvite, { code })).rejects.toThrow(
        'already has this role',
    );

    expect(await guardian.call(sessionEndpoints.getAccount)).toMatchObject({
        users: [{ id: guardian.id }],
    });
});
