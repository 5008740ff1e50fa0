import { expect } from 'vitest';
import { carLineEndpoints } from '../../../contract/car-line';
import { plansEndpoints } from '../../../contract/plans';
import type { Person, SchoolBuilder } from '../../../dev/support/school-builder';
import { listMoves } from '../../support/attendance-scenarios';
import { arrangePicker, assignBus } from '../../support/family-scenarios';
import {
    addAwaitingSibling,
    addAwaitingStudent,
    addSecondGate,
    issueSharedPass,
    releaseFamily,
    restrictPerson,
} from '../../support/gate-scenarios';
import { test } from '../fixtures';

const gate = 'Front gate';

const joinLine = (guardian: Person, chosenGate = gate) =>
    guardian.call(carLineEndpoints.joinCarLine, { gate: chosenGate });

async function listHolderNames(staff: Person) {
    const { entries } = await staff.call(carLineEndpoints.getCarLine);
    return entries.map(({ holderName }) => holderName);
}

async function addOtherGuardian(school: SchoolBuilder) {
    const guardian = await school.addPerson('guardian', { name: 'Mei Chen' });
    await school.addStudent({ name: 'Wen Chen', guardians: [guardian] });
    return guardian;
}

test('joining again keeps the arrival order', async ({ server, school }) => {
    const { staff, guardian } = await addAwaitingStudent(server, school);
    await joinLine(guardian);
    await joinLine(await addOtherGuardian(school));

    await Promise.all([joinLine(guardian), joinLine(guardian)]);

    expect(await listHolderNames(staff)).toEqual(['Grace Okafor', 'Mei Chen']);
});

test('each gate counts its own positions', async ({ server, school }) => {
    const { guardian } = await addAwaitingStudent(server, school);
    await addSecondGate(school);
    await joinLine(await addOtherGuardian(school));

    expect(await joinLine(guardian, 'Garden gate')).toMatchObject({ position: 1 });
});

test('changing gate starts at the back of the other line', async ({ server, school }) => {
    const { guardian } = await addAwaitingStudent(server, school);
    await addSecondGate(school);
    await joinLine(guardian, 'Garden gate');
    await joinLine(await addOtherGuardian(school));

    expect(await joinLine(guardian)).toMatchObject({ gate, position: 2 });
});

test('a release takes the car out of the line at once', async ({ server, school }) => {
    const { staff, guardian } = await addAwaitingStudent(server, school);
    await joinLine(guardian);

    await releaseFamily(staff, guardian);

    expect(await listHolderNames(staff)).toEqual([]);
});

test('the cars behind a released one are told that they have moved up', async ({
    server,
    school,
}) => {
    const { staff, guardian } = await addAwaitingStudent(server, school);
    const nextGuardian = await addOtherGuardian(school);
    await joinLine(guardian);
    await joinLine(nextGuardian);
    const socket = await server.connectSocket(nextGuardian);

    await releaseFamily(staff, guardian);
    await server.runSweeps();

    await expect
        .poll(() => socket.getPayloads('data:changed'))
        .toContainEqual({ topics: ['car_line'] });
    expect(await nextGuardian.call(carLineEndpoints.getOwnLineStatus)).toMatchObject({
        entry: { position: 1 },
    });
});

test("a scanned pass calls its holder's children and verifies nobody", async ({
    server,
    school,
}) => {
    const { staff, guardian, student, pickupId, classId } = await addAwaitingStudent(
        server,
        school,
    );
    await addAwaitingSibling(school, { staff, guardian, classId });
    const { code } = await issueSharedPass(guardian, await arrangePicker(guardian, [student]));

    const entry = await staff.call(carLineEndpoints.scanIntoCarLine, { gate, code });

    expect(entry.studentNames).toEqual(['Maya Okafor']);
    expect(await listMoves(school, pickupId)).toEqual(['clock_in', 'dismiss']);
});

test('picking one name calls the siblings too', async ({ server, school }) => {
    const { staff, guardian, student, classId } = await addAwaitingStudent(server, school);
    await addAwaitingSibling(school, { staff, guardian, classId });

    const entry = await staff.call(carLineEndpoints.addToCarLine, {
        gate,
        studentId: student.id,
        holderId: guardian.id,
    });

    expect(entry.studentNames).toEqual(['Leo Okafor', 'Maya Okafor']);
});

test('staff cannot add someone who may not collect the child', async ({ server, school }) => {
    const { staff, student } = await addAwaitingStudent(server, school);
    const { id: holderId } = await addOtherGuardian(school);

    await expect(
        staff.call(carLineEndpoints.addToCarLine, { gate, studentId: student.id, holderId }),
    ).rejects.toMatchObject({ code: 'conflict' });
});

test('a sibling who rides the bus is called only when asked for', async ({ server, school }) => {
    const family = await addAwaitingStudent(server, school);
    const rider = await addAwaitingSibling(school, family);
    await assignBus(school, rider);

    const byDefault = await joinLine(family.guardian);
    const onRequest = await family.guardian.call(carLineEndpoints.joinCarLine, {
        gate,
        studentIds: [rider.id],
    });

    expect(byDefault.studentNames).toEqual(['Maya Okafor']);
    expect(onRequest.studentNames).toEqual(['Leo Okafor', 'Maya Okafor']);
});

test('a sibling is not called out of a club by default', async ({ server, school }) => {
    const { guardian, classId } = await addAwaitingStudent(server, school);
    const sibling = await school.addStudent({ name: 'Leo Okafor', classId, guardians: [guardian] });
    await guardian.call(plansEndpoints.setWeeklyPlan, {
        studentId: sibling.id,
        weekdays: [3],
        mode: null,
        clubName: 'Chess club',
        clubEndTime: '16:00',
    });

    expect(await joinLine(guardian)).toMatchObject({ studentNames: ['Maya Okafor'] });
});

test('a guardian who may only see cannot join', async ({ server, school }) => {
    const { staff, guardian, student } = await addAwaitingStudent(server, school);
    await restrictPerson(school, student, guardian, 'view_only');

    await expect(joinLine(guardian)).rejects.toMatchObject({ code: 'conflict' });
    expect(await listHolderNames(staff)).toEqual([]);
});

test('a custody bar ends the calls of a guardian who is in the line', async ({
    server,
    school,
}) => {
    const { staff, guardian, student } = await addAwaitingStudent(server, school);
    await joinLine(guardian);

    await restrictPerson(school, student, guardian);

    expect(await listHolderNames(staff)).toEqual([]);
});

test('a gate that the school does not have is refused', async ({ server, school }) => {
    const { guardian } = await addAwaitingStudent(server, school);

    await expect(joinLine(guardian, 'Back fence')).rejects.toThrow(
        'This gate is no longer in use.',
    );
});

test('a guardian can leave the line', async ({ server, school }) => {
    const { staff, guardian } = await addAwaitingStudent(server, school);
    await joinLine(guardian);

    await guardian.call(carLineEndpoints.leaveCarLine);

    expect(await listHolderNames(staff)).toEqual([]);
});

test('staff can remove a car', async ({ server, school }) => {
    const { staff, guardian } = await addAwaitingStudent(server, school);
    await joinLine(guardian);
    const { entries } = await staff.call(carLineEndpoints.getCarLine);

    await staff.call(carLineEndpoints.removeFromCarLine, { entryId: entries[0]!.id });

    expect(await guardian.call(carLineEndpoints.getOwnLineStatus)).toMatchObject({ entry: null });
});

test('the line starts empty the next day', async ({ server, school }) => {
    const { staff, guardian } = await addAwaitingStudent(server, school);
    await joinLine(guardian);

    server.clock.setTime('08:00', '2027-02-04');

    expect(await listHolderNames(staff)).toEqual([]);
});
