import { describe, expect } from 'vitest';
import { busRouteEndpoints } from '../../../contract/bus-routes';
import { dayClosingEndpoints, type Resolution } from '../../../contract/day-closing';
import { recordEndpoints } from '../../../contract/record';
import { addDays } from '../../../contract/school-time';
import type { SchoolBuilder } from '../../../dev/support/school-builder';
import { markAbsent, undoLastMove } from '../../support/attendance-scenarios';
import { addBusWithRiderAboard } from '../../support/bus-scenarios';
import { listNotificationBodies } from '../../support/family-scenarios';
import { addAwaitingStudent } from '../../support/gate-scenarios';
import { TEST_DATE } from '../../support/test-clock';
import type { TestServer } from '../../support/test-server';
import { test } from '../fixtures';

const { closeDay, getDayClosing, listUnresolvedDays, resolvePickups } = dayClosingEndpoints;
const NEXT_DATE = '2027-02-04';

/** The office has given `resolution` for the school's one student, and has closed the day. */
async function addClosedDay(
    server: TestServer,
    school: SchoolBuilder,
    resolution: Resolution = 'absent',
) {
    await server.runSweeps();
    const admin = await school.addPerson('admin');
    const scenario = await addAwaitingStudent(server, school);
    await admin.call(resolvePickups, {
        date: TEST_DATE,
        pickupIds: [scenario.pickupId],
        resolution,
        reason: 'Staff confirmed',
    });
    await admin.call(closeDay, { date: TEST_DATE });
    return { ...scenario, admin };
}

async function advanceToNextMorning(server: TestServer) {
    server.clock.setTime('08:00', NEXT_DATE);
    await server.runSweeps();
}

test('the answer "Walked home" puts no sign-out on the record', async ({ server, school }) => {
    const { admin } = await addClosedDay(server, school, 'walked_home');

    const { rows } = await admin.call(recordEndpoints.getDayRecord, { date: TEST_DATE });

    expect(rows).toMatchObject([
        { outcome: 'walked_home', method: null, releasedByName: null, releasedAt: null },
    ]);
});

test('the answer "Came back to school" applies a change made during the ride', async ({
    school,
}) => {
    const { bus, rider } = await addBusWithRiderAboard(school);
    await bus.admin.call(busRouteEndpoints.removeRider, {
        routeId: bus.routeId,
        studentId: rider.id,
    });

    await bus.admin.call(resolvePickups, {
        date: TEST_DATE,
        pickupIds: [rider.pickupId],
        resolution: 'returned_to_school',
        reason: 'Staff confirmed',
    });

    expect(await school.getPickup(rider)).toMatchObject({ status: 'awaiting', mode: 'guardian' });
});

test('a closed day has to be closed again after a correction', async ({ server, school }) => {
    const { admin, pickupId } = await addClosedDay(server, school);
    server.clock.advanceSeconds(60);

    await undoLastMove(admin, pickupId);
    await markAbsent(admin, pickupId);

    expect(await admin.call(getDayClosing, { date: TEST_DATE })).toMatchObject({ closedAt: null });
});

test('a school that has never clocked a child in is not told of its days', async ({
    server,
    school,
}) => {
    const admin = await school.addPerson('admin');
    await school.addStudent();
    await server.runSweeps();

    await advanceToNextMorning(server);

    expect(await listNotificationBodies(school, admin)).toEqual([]);
});

describe('a day on which a school in use clocks nobody in', () => {
    async function addDaysWithoutAttendance(
        server: TestServer,
        school: SchoolBuilder,
        dayCount: number,
    ) {
        const { admin } = await addClosedDay(server, school, 'walked_home');
        for (let dayIndex = 0; dayIndex <= dayCount; dayIndex++) {
            server.clock.setTime('08:00', addDays(NEXT_DATE, dayIndex));
            await server.runSweeps();
        }
        return admin;
    }

    test('is reported to the office', async ({ server, school }) => {
        const admin = await addDaysWithoutAttendance(server, school, 1);

        expect(await listNotificationBodies(school, admin)).toEqual([
            'Thursday 4 February ended with 1 child not accounted for.',
        ]);
    });

    test('is reported for at most three school days in a row', async ({ server, school }) => {
        const admin = await addDaysWithoutAttendance(server, school, 7);

        const days = await admin.call(listUnresolvedDays);

        expect(days.map(({ date }) => date)).toEqual(['2027-02-04', '2027-02-05', '2027-02-08']);
    });

    test('can be closed afterwards without an answer for each child', async ({
        server,
        school,
    }) => {
        const admin = await addDaysWithoutAttendance(server, school, 1);

        await admin.call(closeDay, { date: NEXT_DATE });

        expect(await admin.call(listUnresolvedDays)).toEqual([]);
    });

    test('cannot be closed that way before it has ended', async ({ server, school }) => {
        const admin = await addDaysWithoutAttendance(server, school, 0);

        await expect(admin.call(closeDay, { date: NEXT_DATE })).rejects.toThrow(
            '1 child still needs an answer.',
        );
    });
});

describe("a correction of yesterday's record", () => {
    test('lists that day as unresolved again', async ({ server, school }) => {
        const { admin, pickupId } = await addClosedDay(server, school);
        await advanceToNextMorning(server);

        await undoLastMove(admin, pickupId);

        expect(await admin.call(listUnresolvedDays)).toEqual([
            { date: TEST_DATE, unresolvedCount: 1 },
        ]);
    });

    test('tells the guardian which day it is about', async ({ server, school }) => {
        const { admin, guardian, pickupId } = await addClosedDay(server, school);
        await advanceToNextMorning(server);

        await undoLastMove(admin, pickupId);

        expect((await listNotificationBodies(school, guardian)).at(-1)).toBe(
            'Maya Okafor had a step on their pickup record undone. The office recorded this afterwards, for Wednesday 3 February.',
        );
    });

    test('is not offered to staff, even within ten minutes', async ({ server, school }) => {
        const { staff, pickupId } = await addAwaitingStudent(server, school);
        server.clock.setTime('23:58');
        await markAbsent(staff, pickupId);

        server.clock.setTime('00:02', NEXT_DATE);

        expect(await undoLastMove(staff, pickupId)).toBe(false);
    });
});
