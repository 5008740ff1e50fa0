import { describe, expect } from 'vitest';
import { passesEndpoints } from '../../../contract/passes';
import { plansEndpoints } from '../../../contract/plans';
import { addDays } from '../../../contract/school-time';
import { addClassroom } from '../../support/attendance-scenarios';
import { arrangePicker } from '../../support/family-scenarios';
import {
    getOutcome,
    getOwnQr,
    issuePass,
    issueSharedPass,
    listAttempts,
    verifyPin,
    verifyQr,
} from '../../support/gate-scenarios';
import { TEST_DATE } from '../../support/test-clock';
import { test } from '../fixtures';

test.for([
    { offsetMs: -60_001, expected: 'not_yet_valid' },
    { offsetMs: -60_000, expected: 'matched' },
    { offsetMs: -1, expected: 'matched' },
    { offsetMs: 0, expected: 'expired' },
])(
    "a guardian's QR scanned $offsetMs ms from its expiry is $expected",
    async ({ offsetMs, expected }, { server, school }) => {
        const { teacher, guardian } = await addClassroom(school);
        await issuePass(guardian);
        const { code, expiresAt } = (await guardian.call(passesEndpoints.getOwnPass)).pass!
            .codes[5]!;

        server.clock.freezeAt(new Date(Date.parse(expiresAt) + offsetMs));

        expect(getOutcome(await verifyQr(teacher, code))).toBe(expected);
    },
);

describe.for(['2027-03-12', '2027-03-14', '2027-03-15', '2027-11-05', '2027-11-08'])(
    'with a 15:00 dismissal in Los Angeles on %s',
    (date) => {
        test.for([
            { time: '16:30', expected: 'matched' },
            { time: '17:01', expected: 'expired' },
        ])('a PIN given at $time is $expected', async ({ time, expected }, { server }) => {
            const timezone = 'America/Los_Angeles';
            server.clock.setTime('01:00', date, timezone);
            const school = await server.addSchool({ timezone, weekdays: [1, 5, 7] });
            const { teacher, guardian } = await addClassroom(school);
            const { pin } = await issuePass(guardian, { date });

            server.clock.setTime(time, date, timezone);

            expect(getOutcome(await verifyPin(teacher, pin))).toBe(expected);
        });
    },
);

test("a picker's QR expires with the PIN", async ({ server, school }) => {
    const { teacher, guardian, student } = await addClassroom(school);
    const { code } = await issueSharedPass(guardian, await arrangePicker(guardian, [student]));

    server.clock.setTime('17:01');

    expect(getOutcome(await verifyQr(teacher, code))).toBe('expired');
});

test('a printed pass follows a club that was added after printing', async ({ server, school }) => {
    const { teacher, guardian, student } = await addClassroom(school);
    const { code } = await issueSharedPass(guardian, await arrangePicker(guardian, [student]));
    await guardian.call(plansEndpoints.setWeeklyPlan, {
        studentId: student.id,
        weekdays: [3],
        mode: null,
        clubName: 'Chess',
        clubEndTime: '16:30',
    });

    server.clock.setTime('18:00');

    expect(getOutcome(await verifyQr(teacher, code))).toBe('matched');
});

test("a very late guardian's QR still works", async ({ server, school }) => {
    const { teacher, guardian } = await addClassroom(school);

    server.clock.setTime('18:30');

    expect(getOutcome(await verifyQr(teacher, await getOwnQr(guardian)))).toBe('matched');
});

test("tomorrow's QR and PIN are refused today, with their date", async ({ school }) => {
    const { teacher, guardian, student } = await addClassroom(school);
    const date = addDays(TEST_DATE, 1);

    const { code, pin } = await issueSharedPass(
        guardian,
        await arrangePicker(guardian, [student], { date }),
        date,
    );

    const expected = { refusals: [{ reason: 'another_day', passDate: date }] };
    expect(await verifyQr(teacher, code)).toMatchObject(expected);
    expect(await verifyPin(teacher, pin)).toMatchObject(expected);
});

test("another school's QR is refused with no names, and logged", async ({ server, school }) => {
    const { teacher } = await addClassroom(school);
    const { guardian } = await addClassroom(await server.addSchool());

    const result = await verifyQr(teacher, await getOwnQr(guardian));

    expect(result).toEqual({ outcome: 'refused', refusals: [{ reason: 'another_school' }] });
    expect(await listAttempts(school)).toEqual([
        { pickupId: null, method: 'qr', refusal: 'another_school' },
    ]);
});

test("another school's PIN is a wrong PIN", async ({ server, school }) => {
    const { teacher } = await addClassroom(school);
    const { guardian } = await addClassroom(await server.addSchool());

    const { pin } = await issuePass(guardian);

    expect(getOutcome(await verifyPin(teacher, pin))).toBe('wrong_pin');
});

test('a QR that is not a pass is refused', async ({ school }) => {
    const { teacher } = await addClassroom(school);

    expect(getOutcome(await verifyQr(teacher, 'WIFI:S:Guest;;'))).toBe('unknown_code');
});

test("a picker's pass stops working when the plan changes", async ({ school }) => {
    const { teacher, guardian, student } = await addClassroom(school);
    const { pin } = await issueSharedPass(guardian, await arrangePicker(guardian, [student]));

    await arrangePicker(guardian, [student], { name: 'Tom Weber' });

    expect(getOutcome(await verifyPin(teacher, pin))).toBeOneOf(['not_allowed', 'revoked']);
});
