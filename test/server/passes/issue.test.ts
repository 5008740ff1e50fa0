import { randomUUID } from 'node:crypto';
import { expect } from 'vitest';
import { passesEndpoints } from '../../../contract/passes';
import { plansEndpoints } from '../../../contract/plans';
import { addDays } from '../../../contract/school-time';
import { sql } from '../../../server/src/database/database';
import { hashPin } from '../../../server/src/passes/pin';
import { signOut } from '../../support/account-scenarios';
import { addClassroom } from '../../support/attendance-scenarios';
import { approveFetcher, arrangePicker } from '../../support/family-scenarios';
import {
    addAwaitingStudent,
    getOutcome,
    issuePass,
    issueSharedPass,
    releaseFamily,
    verifyPin,
    verifyQr,
} from '../../support/gate-scenarios';
import { TEST_DATE } from '../../support/test-clock';
import { test } from '../fixtures';

const CANDIDATES = Array.from({ length: 16 }, (_, index) => String(700_000 + index));

test('the server takes one of the candidates and stores its keyed hash', async ({ school }) => {
    const { guardian } = await addClassroom(school);

    const { passId, pin } = await issuePass(guardian, { pinCandidates: CANDIDATES });

    expect(CANDIDATES).toContain(pin);
    expect(
        await school.context.database.queryOne(
            sql`SELECT pin_hash FROM passes WHERE id = ${passId}`,
        ),
    ).toEqual({
        pinHash: hashPin(school.context, school.id, pin),
    });
});

test('a repeated request gives the same PIN', async ({ school }) => {
    const { guardian } = await addClassroom(school);
    const request = { passId: randomUUID(), pinCandidates: CANDIDATES };

    const replies = await Promise.all([issuePass(guardian, request), issuePass(guardian, request)]);

    expect(replies[0]).toEqual(replies[1]);
});

test("yesterday's PINs are not reissued today", async ({ server, school }) => {
    const guardians = await Promise.all(CANDIDATES.map(() => school.addPerson('guardian')));
    await school.addStudent({ guardians });
    const issuePasses = (issuers: typeof guardians) =>
        Promise.all(
            issuers.map((issuer) =>
                issuePass(issuer, { date: school.getToday(), pinCandidates: CANDIDATES }),
            ),
        );
    const yesterdaysPasses = await issuePasses(guardians.slice(0, 8));
    server.clock.setTime('09:00', addDays(TEST_DATE, 1));
    await server.runSweeps();

    const todaysPasses = await issuePasses(guardians.slice(8));

    expect([...yesterdaysPasses, ...todaysPasses].map(({ pin }) => pin).sort()).toEqual(CANDIDATES);
});

test('resending the same candidates cannot reveal which are taken', async ({ school }) => {
    const { guardian } = await addClassroom(school);
    for (let count = 0; count < 4; count++)
        await issuePass(guardian, { pinCandidates: CANDIDATES });

    const issue = issuePass(guardian, { pinCandidates: CANDIDATES });

    await expect(issue).rejects.toThrow('The pass could not be issued.');
});

test('issuing is rate-limited', async ({ school }) => {
    const { guardian } = await addClassroom(school);
    for (let count = 0; count < 100; count++) await issuePass(guardian);

    await expect(issuePass(guardian)).rejects.toMatchObject({ code: 'rate_limited' });
});

test("a second device's PIN leaves the first device's working", async ({ school }) => {
    const { teacher, guardian } = await addClassroom(school);
    const firstPass = await issuePass(guardian);

    const secondPass = await issuePass(await school.signIn(guardian));

    expect(getOutcome(await verifyPin(teacher, firstPass.pin))).toBe('matched');
    expect(getOutcome(await verifyPin(teacher, secondPass.pin))).toBe('matched');
});

test('replacing a lost pass revokes the one that another device issued', async ({ school }) => {
    const { teacher, guardian, student } = await addClassroom(school);
    const fetcherId = await arrangePicker(guardian, [student]);
    const lostPass = await issueSharedPass(guardian, fetcherId);

    await issuePass(await school.addPerson('admin'), { fetcherId, revokesOtherPasses: true });

    expect(getOutcome(await verifyQr(teacher, lostPass.code))).toBe('revoked');
});

test("signing out ends a guardian's own pass, but not one that they shared", async ({ school }) => {
    const { teacher, guardian, student } = await addClassroom(school);
    const ownPass = await issuePass(guardian);
    const sharedPass = await issuePass(guardian, {
        fetcherId: await arrangePicker(guardian, [student]),
    });

    await signOut(guardian);

    expect(getOutcome(await verifyPin(teacher, ownPass.pin))).toBe('revoked');
    expect(getOutcome(await verifyPin(teacher, sharedPass.pin))).toBe('matched');
});

test('the office can issue a pass for a family', async ({ school }) => {
    const { teacher, guardian, student } = await addClassroom(school);
    const fetcherId = await arrangePicker(guardian, [student]);

    const { code } = await issueSharedPass(await school.addPerson('admin'), fetcherId);

    expect(await verifyQr(teacher, code)).toMatchObject({ card: { holder: { name: 'Ana Ruiz' } } });
});

test("another family's fetcher is not found", async ({ school }) => {
    const { guardian, student } = await addClassroom(school);
    const fetcherId = await arrangePicker(guardian, [student]);
    const otherGuardian = await school.addPerson('guardian', { name: 'Yuki Sato' });

    await expect(issuePass(otherGuardian, { fetcherId })).rejects.toMatchObject({
        code: 'not_found',
    });
});

test('a fetcher gets no pass for a day on which no plan names them', async ({ school }) => {
    const { guardian, student } = await addClassroom(school);
    const fetcherId = await approveFetcher(guardian, [student]);

    await expect(issuePass(guardian, { fetcherId })).rejects.toThrow(
        'Ruth Bello is not due to collect',
    );
});

test("a weekly fetcher's pass, issued weeks ahead, works on its day", async ({
    server,
    school,
}) => {
    const { teacher, guardian, student } = await addClassroom(school);
    const fetcherId = await approveFetcher(guardian, [student]);
    await guardian.call(plansEndpoints.setWeeklyPlan, {
        studentId: student.id,
        weekdays: [2],
        mode: 'fetcher',
        fetcherId,
    });
    const { code } = await issueSharedPass(guardian, fetcherId, '2027-02-23');

    server.clock.setTime('15:05', '2027-02-23');
    await server.runSweeps();

    expect(getOutcome(await verifyQr(teacher, code))).toBe('matched');
});

test('a guardian gets distinct codes for the next half hour', async ({ server, school }) => {
    const { guardian } = await addClassroom(school);
    await issuePass(guardian);
    server.clock.freezeAt(new Date('2027-02-03T14:00:59Z'));

    const { pass } = await guardian.call(passesEndpoints.getOwnPass);

    expect(new Set(pass!.codes.map(({ code }) => code)).size).toBe(31);
    expect(pass!.codes.at(-1)!.expiresAt).toBe('2027-02-03T14:31:00.000Z');
});

test('a shared pass counts as collected once its child is released', async ({ server, school }) => {
    const { staff, guardian, student } = await addAwaitingStudent(server, school);
    const fetcherId = await arrangePicker(guardian, [student]);
    const listPasses = () =>
        guardian.call(passesEndpoints.listSharedPasses, { fetcherId, date: TEST_DATE });
    expect((await listPasses()).days).toMatchObject([{ isCollected: false }]);

    await releaseFamily(staff, guardian, { fetcherId });

    expect((await listPasses()).days).toMatchObject([{ isCollected: true }]);
});
