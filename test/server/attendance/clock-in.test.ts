import { randomUUID } from 'node:crypto';
import { expect, vi } from 'vitest';
import { attendanceEndpoints } from '../../../contract/attendance';
import { addMinutes } from '../../../contract/school-time';
import { clockIn as handleClockIn } from '../../../server/src/attendance/clock-in';
import { createDatabase } from '../../../server/src/database/database';
import { listPickupEvents } from '../../../server/src/pickups/queries';
import { authenticateActor } from '../../../server/src/session/authenticate';
import {
    addClassroom,
    buildClockIn,
    clockIn,
    listMoves,
    markAbsent,
    undoLastMove,
} from '../../support/attendance-scenarios';
import { addBusWithRiderAboard } from '../../support/bus-scenarios';
import { releaseFamily } from '../../support/gate-scenarios';
import { test } from '../fixtures';

test("a clock-in keeps the device's time beside the server's", async ({ server, school }) => {
    const { teacher, pickupId } = await addClassroom(school);
    const request = buildClockIn(school, [pickupId]);
    server.clock.setTime('11:00');

    await teacher.call(attendanceEndpoints.clockIn, request);

    expect(await listPickupEvents(server.context, [pickupId])).toMatchObject([
        {
            move: 'clock_in',
            actorId: teacher.id,
            deviceTime: request.deviceTime,
            serverTime: expect.stringContaining('T16:00'),
        },
    ]);
});

test('a clock-in before the bell runs one statement', async ({ server, school }) => {
    const { teacher, pickupId } = await addClassroom(school);
    const credentials = { token: teacher.token, userId: teacher.id };
    const actor = await authenticateActor(server.context, credentials, ['staff']);
    const { pool } = server.database;
    const querySpy = vi.fn(pool.query.bind(pool));
    const database = createDatabase(pool, { query: querySpy } as unknown as typeof pool);

    await handleClockIn({ ...server.context, database }, actor, buildClockIn(school, [pickupId]));

    expect(querySpy).toHaveBeenCalledTimes(1);
});

test('a clock-in after the bell goes straight on to awaiting', async ({ server, school }) => {
    const { teacher, student, pickupId } = await addClassroom(school);
    server.clock.setTime('15:10');

    await clockIn(school, teacher, [student]);

    expect(await listMoves(school, pickupId)).toEqual(['clock_in', 'dismiss']);
});

test('a replay after a lost reply succeeds and records one event', async ({ school }) => {
    const { teacher, pickupId } = await addClassroom(school);
    const request = buildClockIn(school, [pickupId]);
    await teacher.call(attendanceEndpoints.clockIn, request);
    await markAbsent(teacher, pickupId);

    const result = await teacher.call(attendanceEndpoints.clockIn, request);

    expect(result).toMatchObject({ conflicts: [], updates: [{ status: 'cancelled' }] });
    expect(await listMoves(school, pickupId)).toEqual(['clock_in', 'cancel']);
});

test('a replay after a correction does not clock the child in again', async ({ school }) => {
    const { teacher, student, pickupId } = await addClassroom(school);
    const request = buildClockIn(school, [pickupId]);
    await teacher.call(attendanceEndpoints.clockIn, request);
    await undoLastMove(teacher, pickupId);

    await teacher.call(attendanceEndpoints.clockIn, request);

    expect(await school.getPickup(student)).toMatchObject({ status: 'scheduled' });
});

test('a replay on the next day is still a success', async ({ server, school }) => {
    const { teacher, pickupId } = await addClassroom(school);
    const request = buildClockIn(school, [pickupId]);
    await teacher.call(attendanceEndpoints.clockIn, request);
    server.clock.setTime('08:00', '2027-02-04');

    expect(await teacher.call(attendanceEndpoints.clockIn, request)).toMatchObject({
        conflicts: [],
    });
});

test("a second teacher's clock-in is no conflict", async ({ school }) => {
    const { teacher, student, pickupId } = await addClassroom(school);
    await clockIn(school, await school.addPerson('staff'), [student]);

    const result = await clockIn(school, teacher, [student]);

    expect(result.conflicts).toEqual([]);
    expect(await listMoves(school, pickupId)).toEqual(['clock_in']);
});

test('a clock-in that syncs after Board is no conflict', async ({ school }) => {
    const { bus, rider } = await addBusWithRiderAboard(school);

    expect(await clockIn(school, bus.admin, [rider])).toMatchObject({
        conflicts: [],
        updates: [{ status: 'on_bus' }],
    });
});

test('a clock-in that syncs after Drop is no conflict', async ({ school }) => {
    const { bus, rider } = await addBusWithRiderAboard(school);
    await bus.dropRider(rider);

    expect(await clockIn(school, bus.admin, [rider])).toMatchObject({ conflicts: [] });
});

test('a clock-in of a released child is a conflict that names the cause', async ({ school }) => {
    const { teacher, guardian, student } = await addClassroom(school);
    await releaseFamily(teacher, guardian);

    await expect(clockIn(school, teacher, [student])).rejects.toMatchObject({
        code: 'conflict',
        message: 'Maya Okafor was already released.',
    });
});

test('a class clock-in refuses only the conflicting child', async ({ school }) => {
    const { teacher, student, pickupId, classId } = await addClassroom(school);
    const classmate = await school.addStudent({ name: 'Leo Okafor', classId });
    await markAbsent(teacher, pickupId);

    const result = await clockIn(school, teacher, [student, classmate]);

    expect(result).toMatchObject({
        updates: [{ studentId: classmate.id, status: 'clocked_in' }],
        conflicts: [{ pickupId, message: 'Maya Okafor is marked absent.' }],
    });
});

test('a class clock-in survives a pickup that no longer exists', async ({ school }) => {
    const { teacher, pickupId } = await addClassroom(school);
    const missingId = randomUUID();

    const result = await teacher.call(
        attendanceEndpoints.clockIn,
        buildClockIn(school, [missingId, pickupId]),
    );

    expect(result).toMatchObject({ updates: [{ pickupId }], conflicts: [{ pickupId: missingId }] });
});

test("another school's pickup is not found", async ({ server, school }) => {
    const { student } = await addClassroom(school);
    const outsider = await (await server.addSchool()).addPerson('staff');

    await expect(clockIn(school, outsider, [student])).rejects.toMatchObject({ code: 'not_found' });
});

test.for([
    { offsetMinutes: 5, cause: 'in the future' },
    { offsetMinutes: -12 * 60, cause: 'on another day' },
])('a device time $cause is refused', async ({ offsetMinutes, cause }, { server, school }) => {
    const { teacher, pickupId } = await addClassroom(school);
    const deviceTime = addMinutes(server.clock.now(), offsetMinutes).toISOString();

    await expect(
        teacher.call(attendanceEndpoints.clockIn, {
            ...buildClockIn(school, [pickupId]),
            deviceTime,
        }),
    ).rejects.toMatchObject({ code: 'conflict', message: expect.stringContaining(cause) });
    expect(await listMoves(school, pickupId)).toEqual([]);
});

test('a device clock that is one minute fast is accepted', async ({ server, school }) => {
    const { teacher, pickupId } = await addClassroom(school);
    const deviceTime = addMinutes(server.clock.now(), 1).toISOString();

    await teacher.call(attendanceEndpoints.clockIn, {
        ...buildClockIn(school, [pickupId]),
        deviceTime,
    });

    expect(await listMoves(school, pickupId)).toEqual(['clock_in']);
});
