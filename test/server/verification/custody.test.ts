import { describe, expect } from 'vitest';
import { passesEndpoints } from '../../../contract/passes';
import { addClassroom } from '../../support/attendance-scenarios';
import {
    addFamily,
    approveFetcher,
    arrangeFetcher,
    arrangePicker,
} from '../../support/family-scenarios';
import {
    addSecondGate,
    getOutcome,
    getOwnQr,
    issuePass,
    listAttempts,
    restrictPerson,
    verifyHolder,
    verifyPin,
    verifyQr,
} from '../../support/gate-scenarios';
import { test } from '../fixtures';

describe.for(['barred', 'view_only'] as const)('a parent who becomes %s', (kind) => {
    test("can use neither their own pass nor their picker's", async ({ school }) => {
        const { teacher, guardian, student } = await addClassroom(school);
        const ownQr = await getOwnQr(guardian);
        const picker = await issuePass(guardian, {
            fetcherId: await arrangePicker(guardian, [student]),
        });

        await restrictPerson(school, student, guardian, kind);

        expect(getOutcome(await verifyQr(teacher, ownQr))).toBe('not_allowed');
        expect(getOutcome(await verifyPin(teacher, picker.pin))).toBe('not_allowed');
    });

    test("cannot use the pass that they issued for the other parent's fetcher", async ({
        school,
    }) => {
        const { guardian, coGuardian, maya } = await addFamily(school);
        const fetcherId = await approveFetcher(guardian, [maya]);
        await arrangeFetcher(guardian, [maya], fetcherId);
        const { pin } = await issuePass(coGuardian, { fetcherId });

        await restrictPerson(school, maya, coGuardian, kind);

        expect(getOutcome(await verifyPin(await addSecondGate(school), pin))).toBe('not_allowed');
    });

    test('has no pass to show', async ({ school }) => {
        const { guardian, student } = await addClassroom(school);
        await issuePass(guardian);

        await restrictPerson(school, student, guardian, kind);

        expect(await guardian.call(passesEndpoints.getOwnPass)).toMatchObject({
            wards: [],
            pass: null,
        });
    });
});

test("a barred parent's attempt goes on the child's record", async ({ school }) => {
    const { teacher, guardian, student, pickupId } = await addClassroom(school);
    const { pin } = await issuePass(guardian);
    await restrictPerson(school, student, guardian);

    await verifyPin(teacher, pin);

    expect(await listAttempts(school)).toEqual([
        { pickupId, method: 'pin', refusal: 'not_allowed' },
    ]);
});

test('a parent barred from one child has only the other on their card', async ({ school }) => {
    const { guardian, maya } = await addFamily(school);
    await restrictPerson(school, maya, guardian);

    const card = await verifyHolder(await addSecondGate(school), guardian);

    expect(card.wards.map(({ studentName }) => studentName)).toEqual(['Leo Okafor']);
});

test("the match card carries the child's custody warning", async ({ school }) => {
    const { teacher, guardian, student } = await addClassroom(school);
    await restrictPerson(school, student, { name: 'Victor Hale' });

    const card = await verifyHolder(teacher, guardian);

    expect(card.wards[0]!.custodyWarnings).toMatchObject([
        { personName: 'Victor Hale', kind: 'barred' },
    ]);
});
