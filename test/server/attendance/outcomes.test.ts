import { randomUUID } from 'node:crypto';
import { expect } from 'vitest';
import { attendanceEndpoints } from '../../../contract/attendance';
import { plansEndpoints } from '../../../contract/plans';
import type { SchoolBuilder } from '../../../dev/support/school-builder';
import {
    addClassroom,
    arrangeWalk,
    clockIn,
    listMoves,
    markAbsent,
    signOutWalker,
} from '../../support/attendance-scenarios';
import { raiseEmergency, releaseFamily, restrictPerson } from '../../support/gate-scenarios';
import { TEST_DATE } from '../../support/test-clock';
import { test } from '../fixtures';

const buildAction = (pickupId: string) => ({
    pickupId,
    actionId: randomUUID(),
    reason: 'Seen in class',
});

async function addWalker(school: SchoolBuilder) {
    const classroom = await addClassroom(school);
    await arrangeWalk(school, classroom.guardian, classroom.student);
    await clockIn(school, classroom.teacher, [classroom.student]);
    return classroom;
}

test('a retried absence records one event', async ({ school }) => {
    const { teacher, pickupId } = await addClassroom(school);
    const request = { ...buildAction(pickupId), outcome: 'absent' } as const;

    await teacher.call(attendanceEndpoints.cancelPickup, request);
    await teacher.call(attendanceEndpoints.cancelPickup, request);

    expect(await listMoves(school, pickupId)).toEqual(['cancel']);
});

test('a cancellation with another outcome needs a reason', async ({ school }) => {
    const { teacher, pickupId } = await addClassroom(school);

    await expect(
        teacher.call(attendanceEndpoints.cancelPickup, {
            pickupId,
            actionId: randomUUID(),
            outcome: 'other',
        }),
    ).rejects.toMatchObject({ fieldErrors: { reason: 'Give a reason.' } });
});

test('a released child cannot be marked absent', async ({ school }) => {
    const { teacher, guardian, pickupId } = await addClassroom(school);
    await releaseFamily(teacher, guardian);

    await expect(markAbsent(teacher, pickupId)).rejects.toThrow(
        'Maya Okafor was already released.',
    );
});

test('a child found at school after the bell is awaiting', async ({ server, school }) => {
    const { teacher, student, pickupId } = await addClassroom(school);
    await markAbsent(teacher, pickupId);
    server.clock.setTime('15:10');

    await teacher.call(attendanceEndpoints.reinstatePickup, buildAction(pickupId));

    expect(await school.getPickup(student)).toMatchObject({ status: 'awaiting', outcome: null });
});

test("finding a child at school withdraws the family's absence report", async ({ school }) => {
    const { teacher, guardian, student, pickupId } = await addClassroom(school);
    await guardian.call(plansEndpoints.reportAbsence, {
        studentIds: [student.id],
        date: TEST_DATE,
    });

    await teacher.call(attendanceEndpoints.reinstatePickup, buildAction(pickupId));

    const plan = await guardian.call(plansEndpoints.getWardPlan, { studentId: student.id });
    expect(plan.upcomingPickups[0]).toMatchObject({ date: TEST_DATE, isReportedAbsent: false });
});

test('a team member signs a walker out after the bell', async ({ server, school }) => {
    const { teacher, student, pickupId } = await addWalker(school);
    server.clock.setTime('15:00');

    await signOutWalker(teacher, pickupId);

    expect(await school.getPickup(student)).toMatchObject({
        outcome: 'walked_home',
        releasedBy: teacher.id,
    });
});

test('a walker cannot be signed out before the bell', async ({ school }) => {
    const { teacher, pickupId } = await addWalker(school);

    await expect(signOutWalker(teacher, pickupId)).rejects.toThrow('before dismissal');
});

test('staff on no team cannot sign a walker out', async ({ server, school }) => {
    const { pickupId } = await addWalker(school);
    server.clock.setTime('15:00');

    await expect(signOutWalker(await school.addPerson('admin'), pickupId)).rejects.toMatchObject({
        code: 'forbidden',
    });
});

test("a walker cannot be signed out on a barred guardian's consent", async ({ server, school }) => {
    const { teacher, guardian, student, pickupId } = await addWalker(school);
    await restrictPerson(school, student, guardian);
    server.clock.setTime('15:00');

    await expect(signOutWalker(teacher, pickupId)).rejects.toMatchObject({ code: 'conflict' });
});

test('a walker under an emergency cannot be signed out', async ({ server, school }) => {
    const { teacher, student, pickupId } = await addWalker(school);
    await raiseEmergency(teacher, student);
    server.clock.setTime('15:00');

    await expect(signOutWalker(teacher, pickupId)).rejects.toThrow('is not planned to walk home');
});
