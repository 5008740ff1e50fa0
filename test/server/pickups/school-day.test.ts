import { expect } from 'vitest';
import type { BuiltStudent, SchoolBuilder } from '../../../dev/support/school-builder';
import { movePickups } from '../../../server/src/pickups/move';
import { addClassroom, undoLastMove } from '../../support/attendance-scenarios';
import { releaseFamily } from '../../support/gate-scenarios';
import { hasReceivedTopic } from '../../support/office-scenarios';
import { test } from '../fixtures';

async function clockIn(school: SchoolBuilder, student: BuiltStudent) {
    const { id, date } = await school.getPickup(student);
    await movePickups(school.context, {
        move: 'clock_in',
        schoolId: school.id,
        date,
        pickupIds: [id],
        actorId: null,
    });
}

test('the bell moves a clocked-in child to awaiting', async ({ server, school }) => {
    const student = await school.addStudent();
    await clockIn(school, student);

    server.clock.setTime('15:00');

    await expect.poll(() => school.getPickup(student)).toMatchObject({ status: 'awaiting' });
});

test("the bell waits for a class's own dismissal time", async ({ server, school }) => {
    const classId = await school.addClass({ label: '5A', dismissalTime: '15:30' });
    const student = await school.addStudent({ classId });
    await clockIn(school, student);

    server.clock.setTime('15:15');
    await server.runSweeps();

    expect(await school.getPickup(student)).toMatchObject({ status: 'clocked_in' });
});

test('a new school day gives each student a fresh pickup', async ({ server, school }) => {
    const student = await school.addStudent();
    await clockIn(school, student);

    server.clock.setTime('11:00', '2027-02-04');
    await server.runSweeps();

    expect(await school.getPickup(student)).toMatchObject({
        date: '2027-02-04',
        status: 'scheduled',
    });
});

test('a Saturday has no pickups', async ({ server, school }) => {
    const student = await school.addStudent();

    server.clock.setTime('11:00', '2027-02-06');
    await server.runSweeps();

    await expect(school.getPickup(student)).rejects.toThrow('has no pickup');
});

test('an app that is open at midnight refetches on a day with no school too', async ({
    server,
    school,
}) => {
    await server.runSweeps();
    const socket = await server.connectSocket(await school.addPerson('driver'));

    server.clock.setTime('00:00', '2027-02-06');
    await server.runSweeps();

    await expect.poll(() => hasReceivedTopic(socket, 'runs')).toBe(true);
});

test('an early sign-out moves the dismissal time to the release', async ({ school }) => {
    const { teacher, guardian, student } = await addClassroom(school);

    await releaseFamily(teacher, guardian);

    const { dismissalAt, releasedAt } = await school.getPickup(student);
    expect(dismissalAt).toBe(releasedAt);
});

test('undoing an early sign-out restores the dismissal time', async ({ school }) => {
    const { teacher, guardian, student, pickupId } = await addClassroom(school);
    const { dismissalAt } = await school.getPickup(student);
    await releaseFamily(teacher, guardian);

    await undoLastMove(teacher, pickupId);

    expect(await school.getPickup(student)).toMatchObject({ dismissalAt });
});
