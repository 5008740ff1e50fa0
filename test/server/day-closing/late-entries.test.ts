import { describe, expect } from 'vitest';
import { busRouteEndpoints } from '../../../contract/bus-routes';
import { dayClosingEndpoints, type Resolution } from '../../../contract/day-closing';
import { recordEndpoints } from '../../../contract/record';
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

test('a day on which nobody was clocked in is not reported', async ({ server, school }) => {
    const admin = await school.addPerson('admin');
    await school.addStudent();
    await server.runSweeps();

    await advanceToNextMorning(server);

    expect(await listNotificationBodies(school, admin)).toEqual([]);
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
