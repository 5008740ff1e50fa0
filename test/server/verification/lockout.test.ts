import { expect } from 'vitest';
import { verificationEndpoints } from '../../../contract/verification';
import type { BuiltStudent, Person } from '../../../dev/support/school-builder';
import { listNotificationBodies } from '../../support/family-scenarios';
import {
    addAwaitingSibling,
    addAwaitingStudent,
    addSecondGate,
    getOutcome,
    getOwnQr,
    listAttempts,
    issuePass,
    verifyHolder,
    verifyPin,
    verifyQr,
} from '../../support/gate-scenarios';
import { test } from '../fixtures';

/** No test has issued a pass at the time that it gives this PIN. */
const WRONG_PIN = '000000';

function submitWrongPins(count: number, staff: Person, student?: BuiltStudent) {
    return Promise.all(Array.from({ length: count }, () => verifyPin(staff, WRONG_PIN, student)));
}

async function submitCorrectPin(staff: Person, guardian: Person, student?: BuiltStudent) {
    const { pin } = await issuePass(guardian);
    return getOutcome(await verifyPin(staff, pin, student));
}

test.for([
    { missCount: 4, expected: 'matched' },
    { missCount: 5, expected: 'locked' },
])(
    'after $missCount wrong PINs the right one is $expected',
    async ({ missCount, expected }, { server, school }) => {
        const { staff, guardian, student } = await addAwaitingStudent(server, school);

        await submitWrongPins(missCount, staff, student);

        expect(await submitCorrectPin(staff, guardian)).toBe(expected);
    },
);

test('of many guesses at two gates at once, only five are checked', async ({ server, school }) => {
    const { staff, student } = await addAwaitingStudent(server, school);
    const otherStaff = await addSecondGate(school);

    await Promise.all([
        submitWrongPins(6, staff, student),
        submitWrongPins(6, otherStaff, student),
    ]);

    const attempts = await listAttempts(school);
    expect(attempts.filter(({ refusal }) => refusal === 'wrong_pin')).toHaveLength(5);
});

test('misses over ten minutes old do not count', async ({ server, school }) => {
    const { staff, guardian, student } = await addAwaitingStudent(server, school);
    await submitWrongPins(4, staff, student);
    server.clock.advanceSeconds(601);

    await submitWrongPins(1, staff, student);

    expect(await submitCorrectPin(staff, guardian)).toBe('matched');
});

test('the lock outlasts the ten minutes', async ({ server, school }) => {
    const { staff, guardian, student } = await addAwaitingStudent(server, school);
    await submitWrongPins(5, staff, student);

    server.clock.setTime('16:45');

    expect(await submitCorrectPin(staff, guardian)).toBe('locked');
});

test('the QR still works while the PIN is locked', async ({ server, school }) => {
    const { staff, guardian, student } = await addAwaitingStudent(server, school);

    await submitWrongPins(5, staff, student);

    expect(getOutcome(await verifyQr(staff, await getOwnQr(guardian)))).toBe('matched');
});

test("a lock leaves a sibling's pickup open", async ({ server, school }) => {
    const family = await addAwaitingStudent(server, school);
    await addAwaitingSibling(school, family);
    await submitWrongPins(5, family.staff, family.student);

    const { wards } = await verifyHolder(family.staff, family.guardian);

    expect(wards.map(({ refusal }) => refusal?.reason)).toEqual([undefined, 'locked']);
});

test('guardians are told of a lock once', async ({ server, school }) => {
    const { staff, guardian, student } = await addAwaitingStudent(server, school);

    await submitWrongPins(7, staff, student);

    const bodies = await listNotificationBodies(school, guardian);
    expect(bodies.filter((body) => body.includes('PINs are locked'))).toHaveLength(1);
});

test('a miss counts against the child who is chosen after it', async ({ server, school }) => {
    const { staff, student } = await addAwaitingStudent(server, school);
    await submitWrongPins(4, staff, student);
    const miss = await verifyPin(staff, WRONG_PIN);
    const attemptId = miss.outcome === 'refused' ? miss.unassignedAttemptId! : '';

    const result = await staff.call(verificationEndpoints.assignAttempt, {
        attemptId,
        studentId: student.id,
    });

    expect(result).toEqual({ isPinLocked: true });
});

test('after five misses with no child, that staff member must choose the child first', async ({
    server,
    school,
}) => {
    const { staff, guardian, student } = await addAwaitingStudent(server, school);

    await submitWrongPins(5, staff);

    expect(await submitCorrectPin(staff, guardian)).toBe('student_required');
    expect(await submitCorrectPin(staff, guardian, student)).toBe('matched');
});

test("one staff member's misses with no child do not hold up another", async ({
    server,
    school,
}) => {
    const { staff, guardian } = await addAwaitingStudent(server, school);

    await submitWrongPins(5, staff);

    expect(await submitCorrectPin(await addSecondGate(school), guardian)).toBe('matched');
});

test("an admin's lift unlocks the PIN and restarts the count", async ({ server, school }) => {
    const { staff, guardian, student } = await addAwaitingStudent(server, school);
    const admin = await school.addPerson('admin');
    await submitWrongPins(5, staff, student);

    await admin.call(verificationEndpoints.liftPinLock, { studentId: student.id });
    await submitWrongPins(4, staff, student);

    expect(await submitCorrectPin(staff, guardian)).toBe('matched');
});
