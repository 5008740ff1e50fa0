import { expect } from 'vitest';
import { verificationEndpoints } from '../../../contract/verification';
import { listPickupEvents } from '../../../server/src/pickups/queries';
import { addClassroom, markAbsent, undoLastMove } from '../../support/attendance-scenarios';
import {
    addAwaitingSibling,
    addAwaitingStudent,
    addSecondGate,
    getOwnQr,
    listAttempts,
    listReleases,
    releaseCard,
    releaseFamily,
    verifyHolder,
    verifyQr,
} from '../../support/gate-scenarios';
import { test } from '../fixtures';

test('one release hands over every sibling on the card', async ({ server, school }) => {
    const family = await addAwaitingStudent(server, school);
    const sibling = await addAwaitingSibling(school, family);
    const card = await verifyHolder(family.staff, family.guardian);

    await releaseCard(family.staff, card);

    const expected = { status: 'released', releasedBy: family.staff.id };
    expect(await school.getPickup(family.student)).toMatchObject(expected);
    expect(await school.getPickup(sibling)).toMatchObject(expected);
});

test('a release records who collected, how, where and on whose authority', async ({
    server,
    school,
}) => {
    const { staff, guardian } = await addAwaitingStudent(server, school);

    await releaseFamily(staff, guardian);

    expect(await listReleases(school)).toMatchObject([
        {
            collectorName: 'Grace Okafor',
            collectorRelation: 'Parent',
            method: 'pin',
            gate: 'Front gate',
            authorisedBy: guardian.id,
            releasedBy: staff.id,
        },
    ]);
});

test('guardians are told with whom and where the child left', async ({ server, school }) => {
    const { staff, guardian } = await addAwaitingStudent(server, school);
    const socket = await server.connectSocket(guardian);

    await releaseFamily(staff, guardian);

    await expect
        .poll(() => socket.getPayloads('pickup:update').at(-1)?.notification?.body)
        .toBe('Maya Okafor left school with Grace Okafor at Front gate.');
});

test('someone on two teams chooses the gate', async ({ server, school }) => {
    const { staff, guardian } = await addAwaitingStudent(server, school);
    const teamId = await school.addTeam({ members: [staff], name: 'West team', gate: 'West gate' });

    await releaseCard(staff, await verifyHolder(staff, guardian), { teamId });

    expect(await listReleases(school)).toMatchObject([{ gate: 'West gate' }]);
});

test.for(['staff', 'admin'] as const)(
    '%s on no team cannot release',
    async (role, { server, school }) => {
        const { guardian } = await addAwaitingStudent(server, school);
        const outsider = await school.addPerson(role);
        const card = await verifyHolder(outsider, guardian);

        await expect(releaseCard(outsider, card)).rejects.toMatchObject({ code: 'forbidden' });
    },
);

test("staff cannot release from a colleague's match card", async ({ server, school }) => {
    const { staff, guardian } = await addAwaitingStudent(server, school);
    const card = await verifyHolder(staff, guardian);

    const release = releaseCard(await addSecondGate(school), card);

    await expect(release).rejects.toMatchObject({ code: 'not_found' });
});

test('a card cannot release a child who is not on it', async ({ server, school }) => {
    const { staff, guardian, classId } = await addAwaitingStudent(server, school);
    const otherGuardian = await school.addPerson('guardian', { name: 'Yuki Sato' });
    const otherFamily = { staff, classId, guardian: otherGuardian };
    await addAwaitingSibling(school, otherFamily, 'Hana Sato');
    const otherCard = await verifyHolder(staff, otherGuardian);
    const { verificationId } = await verifyHolder(staff, guardian);

    const release = releaseCard(staff, otherCard, { verificationId });

    await expect(release).rejects.toMatchObject({ code: 'not_found' });
});

test('a sibling who is left out goes back to awaiting', async ({ server, school }) => {
    const family = await addAwaitingStudent(server, school);
    const sibling = await addAwaitingSibling(school, family);
    const card = await verifyHolder(family.staff, family.guardian);

    await releaseCard(family.staff, card, { pickupIds: [family.pickupId] });

    expect(await school.getPickup(family.student)).toMatchObject({ status: 'released' });
    expect(await school.getPickup(sibling)).toMatchObject({ status: 'awaiting' });
});

test('a retry after a lost reply succeeds without a second release', async ({ server, school }) => {
    const { staff, guardian } = await addAwaitingStudent(server, school);
    const card = await releaseFamily(staff, guardian);

    await releaseCard(staff, card);

    expect(await listReleases(school)).toHaveLength(1);
});

test('a pass scanned at a second gate says who released the child and when', async ({
    server,
    school,
}) => {
    const { staff, guardian, student } = await addAwaitingStudent(server, school);
    await releaseFamily(staff, guardian);
    const releasedAt = Date.parse((await school.getPickup(student)).releasedAt!);

    const result = await verifyQr(await addSecondGate(school), await getOwnQr(guardian));

    const departure = {
        staffName: 'Sam Whitfield',
        detail: 'with Grace Okafor at Front gate',
        at: expect.toSatisfy((at) => Date.parse(at) === releasedAt),
    };
    expect(result).toMatchObject({ refusals: [{ reason: 'already_released', departure }] });
    expect(await listReleases(school)).toHaveLength(1);
});

test('an early sign-out needs a reason', async ({ school }) => {
    const { teacher, guardian } = await addClassroom(school);
    const card = await verifyHolder(teacher, guardian);

    await expect(releaseCard(teacher, card)).rejects.toThrow(
        'Give a reason for the early sign-out.',
    );
});

test('an early sign-out makes each missing move in order', async ({ school }) => {
    const { teacher, guardian, pickupId } = await addClassroom(school);
    const card = await verifyHolder(teacher, guardian);

    await releaseCard(teacher, card, { earlySignOutReason: 'Dentist' });

    expect(await listPickupEvents(school.context, [pickupId])).toMatchObject([
        { move: 'clock_in', reason: 'Early sign-out: Dentist' },
        { move: 'dismiss', reason: 'Early sign-out: Dentist' },
        { move: 'verify' },
        { move: 'release' },
    ]);
});

test('a child marked absent after the scan is not released', async ({ server, school }) => {
    const { staff, guardian, pickupId } = await addAwaitingStudent(server, school);
    const card = await verifyHolder(staff, guardian);
    await markAbsent(staff, pickupId);

    const release = releaseCard(staff, card, { earlySignOutReason: 'Dentist' });

    await expect(release).rejects.toThrow('Verify again');
});

test('an undone release needs a new verification', async ({ server, school }) => {
    const { staff, guardian, pickupId } = await addAwaitingStudent(server, school);
    const card = await releaseFamily(staff, guardian);
    await undoLastMove(staff, pickupId);

    await expect(releaseCard(staff, card)).rejects.toThrow('Verify again');
});

test('a card older than five minutes is refused, and the refusal is logged', async ({
    server,
    school,
}) => {
    const { staff, guardian, pickupId } = await addAwaitingStudent(server, school);
    const card = await verifyHolder(staff, guardian);
    server.clock.advanceSeconds(300);

    await expect(releaseCard(staff, card)).rejects.toThrow('Verify again');

    expect((await listAttempts(school)).at(-1)).toMatchObject({ pickupId, refusal: 'card_closed' });
});

test.for([
    { elapsedSeconds: 240, status: 'verified' },
    { elapsedSeconds: 300, status: 'awaiting' },
])(
    '$elapsedSeconds s after a scan with no release the child is $status',
    async ({ elapsedSeconds, status }, { server, school }) => {
        const { staff, guardian, student } = await addAwaitingStudent(server, school);
        await verifyHolder(staff, guardian);

        server.clock.advanceSeconds(elapsedSeconds);
        await server.runSweeps();

        expect(await school.getPickup(student)).toMatchObject({ status });
    },
);

test("a mistaken scan at one gate leaves another gate's card open", async ({ server, school }) => {
    const { staff, guardian, student } = await addAwaitingStudent(server, school);
    const otherStaff = await addSecondGate(school);
    const card = await verifyHolder(staff, guardian);
    const { verificationId } = await verifyHolder(otherStaff, await school.signIn(guardian));
    await otherStaff.call(verificationEndpoints.rejectVerification, {
        verificationId,
        reason: 'scanned_by_mistake',
    });

    await releaseCard(staff, card);

    expect(await school.getPickup(student)).toMatchObject({ status: 'released' });
});
