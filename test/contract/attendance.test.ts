import { randomUUID } from 'node:crypto';
import { expect } from 'vitest';
import { attendanceEndpoints } from '../../contract/attendance';
import { carLineEndpoints } from '../../contract/car-line';
import { studentDayEndpoints } from '../../contract/student-day';
import { TEST_DATE } from '../support/test-clock';
import { describeContract } from './targets';

const { getRoster, listRosterRows, clockIn, cancelPickup, reinstatePickup } = attendanceEndpoints;

function buildClockIn({ pickupId, clock }: { pickupId: string; clock: { now: () => Date } }) {
    return { pickupIds: [pickupId], actionId: randomUUID(), deviceTime: clock.now().toISOString() };
}

function buildAbsence({ pickupId }: { pickupId: string }) {
    return { pickupId, actionId: randomUUID(), outcome: 'absent' } as const;
}

describeContract((test) => {
    test("the roster lists today's students and the caller's classes", async ({ target }) => {
        expect(await target.callers.staff(getRoster)).toMatchObject({
            date: TEST_DATE,
            ownClassLabels: ['2 Maple'],
            rows: [{ status: 'scheduled' }, { status: 'scheduled' }],
        });
    });

    test('a request for some roster rows returns only those', async ({ target }) => {
        const { rows } = await target.callers.staff(listRosterRows, {
            studentIds: [target.studentId],
        });

        expect(rows).toMatchObject([{ studentName: 'Maya Okafor' }]);
    });

    test('a replayed clock-in leaves one event, with its device time', async ({ target }) => {
        const request = buildClockIn(target);

        await target.callers.staff(clockIn, request);
        await target.callers.staff(clockIn, request);

        const day = await target.callers.staff(studentDayEndpoints.getStudentDay, {
            studentId: target.studentId,
        });
        expect(day.events).toMatchObject([{ move: 'clock_in', deviceTime: request.deviceTime }]);
    });

    test('a clock-in of an absent child is a conflict', async ({ target }) => {
        await target.callers.staff(cancelPickup, buildAbsence(target));

        await expect(target.callers.staff(clockIn, buildClockIn(target))).rejects.toMatchObject({
            code: 'conflict',
            message: 'Maya Okafor is marked absent.',
        });
    });

    test('an absent child who is found at school is clocked in', async ({ target }) => {
        const { callers, pickupId, studentId } = target;
        await callers.staff(cancelPickup, buildAbsence(target));

        await callers.staff(reinstatePickup, {
            pickupId,
            actionId: randomUUID(),
            reason: 'Arrived late',
        });

        const { rows } = await callers.staff(listRosterRows, { studentIds: [studentId] });
        expect(rows).toMatchObject([{ status: 'clocked_in', outcome: null }]);
    });

    test("the car line starts empty at the school's gate", async ({ target }) => {
        expect(await target.callers.staff(carLineEndpoints.getCarLine)).toEqual({
            gates: ['Front gate'],
            entries: [],
        });
    });
});
