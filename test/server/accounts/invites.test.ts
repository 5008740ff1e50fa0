import { randomUUID } from 'node:crypto';
import fc from 'fast-check';
import { expect } from 'vitest';
import { inviteEndpoints } from '../../../contract/invites';
import { peopleEndpoints } from '../../../contract/people';
import { sessionEndpoints } from '../../../contract/session';
import { studentEndpoints } from '../../../contract/students';
import { wardsEndpoints } from '../../../contract/wards';
import type { SchoolBuilder } from '../../../dev/support/school-builder';
import { generateInviteCode, hashInviteCode } from '../../../server/src/invites/issue';
import { createRoleCode, signInByMail } from '../../support/account-scenarios';
import { test } from '../fixtures';

type SignedInAccount = Awaited<ReturnType<typeof signInByMail>>;

async function joinAsGuardian(school: SchoolBuilder, account: SignedInAccount, wardName: string) {
    const admin = await school.addPerson('admin');
    const student = await school.addStudent({ name: wardName });
    const { userId } = await account.redeemInvite(await createRoleCode(admin, 'guardian'));
    await admin.call(studentEndpoints.linkGuardian, {
        studentId: student.id,
        guardianId: userId!,
        relation: 'Mother',
        primary: true,
    });
    return { admin, callAsGuardian: account.callAs(userId) };
}

test('case, spaces, dashes and look-alike letters do not change a code', () => {
    const keystrokes = fc.array(
        fc.record({
            isLowerCase: fc.boolean(),
            separator: fc.constantFrom('', ' ', '-', '–', '\u00a0'),
        }),
        { minLength: 16, maxLength: 16 },
    );
    fc.assert(
        fc.property(fc.stringMatching(/^[0-9A-HJKMNP-TV-Z]{16}$/), keystrokes, (code, strokes) => {
            const characters = code.replace('0', 'O').replace('1', 'L');
            const typedCode = strokes
                .map(
                    ({ isLowerCase, separator }, index) =>
                        (isLowerCase ? characters[index]!.toLowerCase() : characters[index]) +
                        separator,
                )
                .join('');
            expect(hashInviteCode(typedCode)).toEqual(hashInviteCode(code));
        }),
    );
});

test('5,000 generated codes are all different', () => {
    expect(new Set(Array.from({ length: 5000 }, generateInviteCode)).size).toBe(5000);
});

test('a general code gives its role and links no child', async ({ server, school }) => {
    await school.addStudent();
    const code = await createRoleCode(await school.addPerson('admin'), 'guardian');
    const account = await signInByMail(server);

    const { userId } = await account.redeemInvite(code.toLowerCase().replaceAll('-', ' '));

    expect(await account.callAs(userId)(wardsEndpoints.listWards)).toEqual([]);
});

test('of two people who redeem one code at once, one joins', async ({ server, school }) => {
    const code = await createRoleCode(await school.addPerson('admin'), 'staff');
    const accounts = [await signInByMail(server), await signInByMail(server)];

    const results = await Promise.allSettled(accounts.map((account) => account.redeemInvite(code)));

    expect(results.map(({ status }) => status).sort()).toEqual(['fulfilled', 'rejected']);
});

test('a retried redemption gives the same user', async ({ server, school }) => {
    const code = await createRoleCode(await school.addPerson('admin'), 'staff');
    const account = await signInByMail(server);
    const firstResult = await account.redeemInvite(code);

    expect(await account.redeemInvite(code)).toEqual(firstResult);
});

test('a code expires after 14 days', async ({ server, school }) => {
    const code = await createRoleCode(await school.addPerson('admin'), 'staff');
    const account = await signInByMail(server);

    server.clock.advanceSeconds(14 * 24 * 3600);

    await expect(account.redeemInvite(code)).rejects.toThrow('has expired');
});

test('a revoked code is refused', async ({ server, school }) => {
    const admin = await school.addPerson('admin');
    const code = await createRoleCode(admin, 'staff');
    const { roleInvites } = await admin.call(inviteEndpoints.getInviteOverview);

    await admin.call(inviteEndpoints.revokeInvite, { inviteId: roleInvites[0]!.inviteId });

    await expect((await signInByMail(server)).redeemInvite(code)).rejects.toMatchObject({
        code: 'not_found',
    });
});

test("another school's admin cannot revoke a code", async ({ server, school }) => {
    const admin = await school.addPerson('admin');
    const otherAdmin = await (await server.addSchool()).addPerson('admin');
    await createRoleCode(admin, 'staff');
    const { roleInvites } = await admin.call(inviteEndpoints.getInviteOverview);

    await expect(
        otherAdmin.call(inviteEndpoints.revokeInvite, { inviteId: roleInvites[0]!.inviteId }),
    ).rejects.toMatchObject({ code: 'not_found' });
});

test('a retried creation leaves one code', async ({ school }) => {
    const admin = await school.addPerson('admin');
    const input = { requestId: randomUUID(), role: 'staff' } as const;
    await admin.call(inviteEndpoints.createRoleInvite, input);

    await admin.call(inviteEndpoints.createRoleInvite, input);

    expect((await admin.call(inviteEndpoints.getInviteOverview)).roleInvites).toHaveLength(1);
});

test('a removed admin cannot rejoin with a general code that they made', async ({
    server,
    school,
}) => {
    const admin = await school.addPerson('admin');
    const removedAdmin = await school.addPerson('admin');
    const code = await createRoleCode(removedAdmin, 'admin');

    await admin.call(peopleEndpoints.deactivatePerson, { userId: removedAdmin.id });

    await expect((await signInByMail(server)).redeemInvite(code)).rejects.toMatchObject({
        code: 'conflict',
    });
});

test('a general code does not restore a removed role', async ({ school }) => {
    const admin = await school.addPerson('admin');
    const guardian = await school.addPerson('guardian');
    await admin.call(peopleEndpoints.deactivatePerson, { userId: guardian.id });
    const code = await createRoleCode(admin, 'guardian');

    await expect(guardian.call(inviteEndpoints.redeemInvite, { code })).rejects.toThrow(
        'removed this role',
    );
});

test('a code for a role that the account holds is refused and stays unused', async ({ school }) => {
    const admin = await school.addPerson('admin');
    const code = await createRoleCode(admin, 'admin');

    await expect(admin.call(inviteEndpoints.redeemInvite, { code })).rejects.toThrow(
        'already joined',
    );

    expect((await admin.call(inviteEndpoints.getInviteOverview)).roleInvites).toHaveLength(1);
});

test('an account that has tried 20 codes in ten minutes is refused', async ({ school }) => {
    const guardian = await school.addPerson('guardian');
    const tryCode = () =>
        guardian.call(inviteEndpoints.redeemInvite, { code: generateInviteCode() });
    await Promise.allSettled(Array.from({ length: 20 }, tryCode));

    await expect(tryCode()).rejects.toMatchObject({ code: 'rate_limited' });
});

test('a person whose last role was removed is told by which school', async ({ school }) => {
    const admin = await school.addPerson('admin');
    const staff = await school.addPerson('staff');

    await admin.call(peopleEndpoints.deactivatePerson, { userId: staff.id });

    expect(await staff.call(inviteEndpoints.getMembership)).toMatchObject({
        formerSchoolNames: ['Alder Grove School'],
    });
});

test('a teacher whose own child attends has both roles on one sign-in', async ({
    server,
    school,
}) => {
    const account = await signInByMail(server);
    await account.redeemInvite(await createRoleCode(await school.addPerson('admin'), 'staff'));

    await joinAsGuardian(school, account, 'Ivy Whitfield');

    expect(await account.call(sessionEndpoints.getAccount)).toMatchObject({
        users: [{ role: 'staff' }, { role: 'guardian' }],
    });
});

test('a guardian who redeems invites from two schools has two cards', async ({
    server,
    school,
}) => {
    const account = await signInByMail(server);
    await joinAsGuardian(school, account, 'Leo Okafor');

    const { callAsGuardian } = await joinAsGuardian(
        await server.addSchool(),
        account,
        'Maya Okafor',
    );

    const wards = await callAsGuardian(wardsEndpoints.listWards);
    expect(wards.map(({ name }) => name).sort()).toEqual(['Leo Okafor', 'Maya Okafor']);
});

test("each of a guardian's two schools sees only its own child", async ({ server, school }) => {
    const account = await signInByMail(server);
    const { admin } = await joinAsGuardian(school, account, 'Leo Okafor');

    await joinAsGuardian(await server.addSchool(), account, 'Maya Okafor');

    expect(await admin.call(peopleEndpoints.listPeople, { role: 'guardian' })).toMatchObject([
        { wards: [{ name: 'Leo Okafor' }] },
    ]);
});
