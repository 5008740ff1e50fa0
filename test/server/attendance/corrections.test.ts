import { expect } from 'vitest';
import { correctionEndpoints } from '../../../contract/corrections';
import { wardsEndpoints } from '../../../contract/wards';
import type { Person, SchoolBuilder } from '../../../dev/support/school-builder';
import { listPickupEvents } from '../../../server/src/pickups/queries';
import {
    addClassroom,
    arrangeWalk,
    clockIn,
    listMoves,
    markAbsent,
    signOutWalker,
    undoLastMove,
} from '../../support/attendance-scenarios';
import { addBusWithRiderAboard } from '../../support/bus-scenarios';
import { arrangePicker, listNotificationBodies } from '../../support/family-scenarios';
import {
    addAwaitingStudent,
    listReleases,
    releaseCard,
    releaseFamily,
    restrictPerson,
} from '../../support/gate-scenarios';
import { test } from '../fixtures';

async function buildUndo(person: Person, pickupId: string) {
    const [correction] = await person.call(correctionEndpoints.listCorrections, { pickupId });
    return { pickupId, eventId: correction!.eventId, reason: 'Wrong child' };
}

async function addClockedInStudent(school: SchoolBuilder) {
    const classroom = await addClassroom(school);
    await clockIn(school, classroom.teacher, [classroom.student]);
    return { ...classroom, undo: await buildUndo(classroom.teacher, classroom.pickupId) };
}

test('a correction is recorded with its reason', async ({ school }) => {
    const { teacher, pickupId, undo } = await addClockedInStudent(school);

    await teacher.call(correctionEndpoints.undoMove, undo);

    expect(await listPickupEvents(school.context, [pickupId])).toMatchObject([
        { move: 'clock_in' },
        {
            move: 'undo_clock_in',
            toStatus: 'scheduled',
            actorId: teacher.id,
            reason: 'Wrong child',
        },
    ]);
});

test('guardians are told of a correction', async ({ school }) => {
    const { teacher, guardian, undo } = await addClockedInStudent(school);

    await teacher.call(correctionEndpoints.undoMove, undo);

    expect(await listNotificationBodies(school, guardian)).toContain(
        'Maya Okafor was clocked in by mistake.',
    );
});

test('a clock-in can be undone after the bell has moved it on', async ({ server, school }) => {
    const { staff, student, pickupId } = await addAwaitingStudent(server, school);

    await undoLastMove(staff, pickupId);

    expect(await school.getPickup(student)).toMatchObject({ status: 'scheduled' });
});

test('concurrent retries step back only once', async ({ school }) => {
    const { teacher, pickupId } = await addClockedInStudent(school);
    await markAbsent(teacher, pickupId);
    const undo = await buildUndo(teacher, pickupId);

    await Promise.all([1, 2, 3].map(() => teacher.call(correctionEndpoints.undoMove, undo)));

    expect(await listMoves(school, pickupId)).toEqual([
        'clock_in',
        'cancel',
        'undo_cancel_to_clocked_in',
    ]);
});

test('a move that is no longer the last cannot be undone', async ({ school }) => {
    const { teacher, guardian, undo } = await addClockedInStudent(school);
    await releaseFamily(teacher, guardian);

    await expect(teacher.call(correctionEndpoints.undoMove, undo)).rejects.toMatchObject({
        code: 'conflict',
    });
});

test('whoever made a move cannot undo it after ten minutes', async ({ server, school }) => {
    const { teacher, undo } = await addClockedInStudent(school);
    server.clock.advanceSeconds(601);

    await expect(teacher.call(correctionEndpoints.undoMove, undo)).rejects.toMatchObject({
        code: 'forbidden',
    });
});

test("staff cannot undo a colleague's move", async ({ school }) => {
    const { undo } = await addClockedInStudent(school);
    const colleague = await school.addPerson('staff');

    await expect(colleague.call(correctionEndpoints.undoMove, undo)).rejects.toMatchObject({
        code: 'forbidden',
    });
});

test("an admin can undo anyone's move hours later", async ({ server, school }) => {
    const { student, undo } = await addClockedInStudent(school);
    server.clock.setTime('13:00');

    await (await school.addPerson('admin')).call(correctionEndpoints.undoMove, undo);

    expect(await school.getPickup(student)).toMatchObject({ status: 'scheduled' });
});

test.for(['guardian', 'driver'] as const)(
    'an unrelated %s does not find the pickup',
    async (role, { school }) => {
        const { undo } = await addClockedInStudent(school);
        const outsider = await school.addPerson(role);

        await expect(outsider.call(correctionEndpoints.undoMove, undo)).rejects.toMatchObject({
            code: 'not_found',
        });
    },
);

test('an undone release goes back to awaiting and leaves the standing record', async ({
    server,
    school,
}) => {
    const { staff, guardian, student, pickupId } = await addAwaitingStudent(server, school);
    await releaseFamily(staff, guardian);

    await undoLastMove(staff, pickupId);

    expect(await school.getPickup(student)).toMatchObject({ status: 'awaiting', releasedAt: null });
    expect(await listReleases(school)).toEqual([]);
});

test('the match card of an undone release cannot release again', async ({ server, school }) => {
    const { staff, guardian, pickupId } = await addAwaitingStudent(server, school);
    const card = await releaseFamily(staff, guardian);
    await undoLastMove(staff, pickupId);

    await expect(releaseCard(staff, card)).rejects.toMatchObject({ code: 'conflict' });
});

test('an undone release drops a plan that a custody bar has since voided', async ({
    server,
    school,
}) => {
    const { staff, guardian, student, pickupId } = await addAwaitingStudent(server, school);
    await releaseFamily(staff, guardian, { fetcherId: await arrangePicker(guardian, [student]) });
    await restrictPerson(school, student, { name: 'Ana Ruiz' });

    await undoLastMove(staff, pickupId);

    expect(await school.getPickup(student)).toMatchObject({ mode: 'guardian', fetcherId: null });
});

test("an undone walker's sign-out goes back to awaiting", async ({ server, school }) => {
    const { staff, guardian, student, pickupId } = await addAwaitingStudent(server, school);
    await arrangeWalk(school, guardian, student);
    await signOutWalker(staff, pickupId);

    await undoLastMove(staff, pickupId);

    expect(await school.getPickup(student)).toMatchObject({ status: 'awaiting', outcome: null });
});

test('a guardian can undo their own "Arrived home" and nothing before it', async ({
    server,
    school,
}) => {
    const { staff, guardian, student, pickupId } = await addAwaitingStudent(server, school);
    await releaseFamily(staff, guardian);
    await guardian.call(wardsEndpoints.confirmArrival, { studentId: student.id });

    await undoLastMove(guardian, pickupId);

    expect(await school.getPickup(student)).toMatchObject({ status: 'released' });
    expect(await guardian.call(correctionEndpoints.listCorrections, { pickupId })).toEqual([]);
});

test('a driver lists the last move of each of their riders in one call', async ({ school }) => {
    const { bus, rider } = await addBusWithRiderAboard(school);
    await bus.boardRider(await bus.addRider({ name: 'Leo Okafor' }));
    await bus.dropRider(rider);

    expect(await bus.driver.call(correctionEndpoints.listCorrections)).toMatchObject([
        { move: 'drop' },
        { move: 'board' },
    ]);
});

test('an undone boarding goes back to awaiting', async ({ school }) => {
    const { bus, rider } = await addBusWithRiderAboard(school);

    await undoLastMove(bus.driver, rider.pickupId);

    expect(await school.getPickup(rider)).toMatchObject({ status: 'awaiting' });
});
