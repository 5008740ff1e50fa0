import { expect } from 'vitest';
import {
    verificationEndpoints,
    type MatchCard,
    type RejectionReason,
} from '../../../contract/verification';
import type { Person } from '../../../dev/support/school-builder';
import { listNotificationBodies } from '../../support/family-scenarios';
import {
    addAwaitingStudent,
    addSecondGate,
    getOutcome,
    issuePass,
    releaseCard,
    requireCard,
    verifyHolder,
    verifyPin,
} from '../../support/gate-scenarios';
import { test } from '../fixtures';

function rejectCard(staff: Person, { verificationId }: MatchCard, reason: RejectionReason) {
    return staff.call(verificationEndpoints.rejectVerification, { verificationId, reason });
}

test.for(['not_this_person', 'scanned_by_mistake'] as const)(
    '%s steps the child back to awaiting',
    async (reason, { server, school }) => {
        const { staff, guardian, student } = await addAwaitingStudent(server, school);

        await rejectCard(staff, await verifyHolder(staff, guardian), reason);

        expect(await school.getPickup(student)).toMatchObject({ status: 'awaiting' });
    },
);

test.for([
    { reason: 'not_this_person', expected: 'revoked' },
    { reason: 'scanned_by_mistake', expected: 'matched' },
] as const)(
    'after $reason the same code is $expected',
    async ({ reason, expected }, { server, school }) => {
        const { staff, guardian } = await addAwaitingStudent(server, school);
        const { pin } = await issuePass(guardian);

        await rejectCard(staff, requireCard(await verifyPin(staff, pin)), reason);

        expect(getOutcome(await verifyPin(staff, pin))).toBe(expected);
    },
);

test("rejecting a person also stops another gate's card for that code", async ({
    server,
    school,
}) => {
    const { staff, guardian } = await addAwaitingStudent(server, school);
    const otherStaff = await addSecondGate(school);
    const { pin } = await issuePass(guardian);
    const otherCard = requireCard(await verifyPin(otherStaff, pin));

    await rejectCard(staff, requireCard(await verifyPin(staff, pin)), 'not_this_person');

    await expect(releaseCard(otherStaff, otherCard)).rejects.toThrow('Pass cancelled');
});

test('rejecting a person alerts the office and the guardian once, even if retried', async ({
    server,
    school,
}) => {
    const { staff, guardian } = await addAwaitingStudent(server, school);
    const admin = await school.addPerson('admin');
    const card = await verifyHolder(staff, guardian);

    await rejectCard(staff, card, 'not_this_person');
    await rejectCard(staff, card, 'not_this_person');

    for (const person of [admin, guardian]) {
        const bodies = await listNotificationBodies(school, person);
        expect(bodies.filter((body) => body.startsWith('Staff turned away'))).toHaveLength(1);
    }
});

test('a guardian can issue a new pass after a rejection', async ({ server, school }) => {
    const { staff, guardian } = await addAwaitingStudent(server, school);
    await rejectCard(staff, await verifyHolder(staff, guardian), 'not_this_person');

    const { pin } = await issuePass(guardian);

    expect(getOutcome(await verifyPin(staff, pin))).toBe('matched');
});
