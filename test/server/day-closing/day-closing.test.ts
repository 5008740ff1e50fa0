import { describe, expect } from 'vitest';
import { attendanceEndpoints } from '../../../contract/attendance';
import { dayClosingEndpoints } from '../../../contract/day-closing';
import type { Person } from '../../../dev/support/school-builder';
import { listNotificationBodies } from '../../support/family-scenarios';
import { addAwaitingStudent, releaseFamily } from '../../support/gate-scenarios';
import { TEST_DATE } from '../../support/test-clock';
import { test } from '../fixtures';

const { closeDay, getDayClosing, listUnresolvedDays, resolvePickups } = dayClosingEndpoints;
const LATE_BODY = 'Maya Okafor has not been collected and is still at school.';

describe('a child who is not collected', () => {
    test('is raised to the guardians once', async ({ server, school }) => {
        const { guardian } = await addAwaitingStudent(server, school);

        server.clock.setTime('15:30');
        await server.runSweeps();
        await server.runSweeps();

        const bodies = await listNotificationBodies(school, guardian);
        expect(bodies.filter((body) => body === LATE_BODY)).toHaveLength(1);
    });

    test('is not raised before the set time', async ({ server, school }) => {
        const { guardian } = await addAwaitingStudent(server, school);

        server.clock.setTime('15:28');
        await server.runSweeps();

        expect(await listNotificationBodies(school, guardian)).not.toContain(LATE_BODY);
    });

    test.for([
        { time: '15:38', expectedCount: 0 },
        { time: '15:42', expectedCount: 1 },
    ])(
        'gives the office $expectedCount alerts by $time',
        async ({ time, expectedCount }, { server, school }) => {
            const admin = await school.addPerson('admin');
            await addAwaitingStudent(server, school);
            server.clock.setTime('15:30');
            await server.runSweeps();

            server.clock.setTime(time);
            await server.runSweeps();

            expect(await listNotificationBodies(school, admin)).toHaveLength(expectedCount);
        },
    );
});

describe('closing the day', () => {
    test('is refused while a child is unresolved', async ({ server, school }) => {
        const admin = await school.addPerson('admin');
        await addAwaitingStudent(server, school);

        await expect(admin.call(closeDay, { date: TEST_DATE })).rejects.toThrow(
            '1 child still needs an answer.',
        );
    });

    test('records who closed it once every child has an answer', async ({ server, school }) => {
        const admin = await school.addPerson('admin');
        const { pickupId } = await addAwaitingStudent(server, school);
        await admin.call(resolvePickups, {
            date: TEST_DATE,
            pickupIds: [pickupId],
            resolution: 'other',
            reason: 'After-school care',
        });

        await admin.call(closeDay, { date: TEST_DATE });

        expect(await admin.call(getDayClosing, { date: TEST_DATE })).toMatchObject({
            closedByName: admin.name,
        });
    });

    test('does not overwrite a release made meanwhile', async ({ server, school }) => {
        const admin = await school.addPerson('admin');
        const { pickupId, staff, guardian, student } = await addAwaitingStudent(server, school);
        await releaseFamily(staff, guardian);

        await admin.call(resolvePickups, {
            date: TEST_DATE,
            pickupIds: [pickupId],
            resolution: 'absent',
            reason: 'Register',
        });

        expect(await school.getPickup(student)).toMatchObject({ status: 'released' });
    });
});

describe('when Monday ends with a pickup still awaiting', () => {
    const mondayTest = test.extend<{ admin: Person }>({
        admin: async ({ server, school }, provide) => {
            server.clock.setTime('09:00', '2027-02-08');
            await server.runSweeps();
            await addAwaitingStudent(server, school);
            const admin = await school.addPerson('admin');
            server.clock.setTime('07:00', '2027-02-09');
            await server.runSweeps();
            await provide(admin);
        },
    });

    mondayTest('the office is told once', async ({ server, school, admin }) => {
        await server.runSweeps();

        expect(await listNotificationBodies(school, admin)).toEqual([
            'Monday 8 February ended with 1 child not accounted for.',
        ]);
    });

    mondayTest('Monday is listed as unresolved', async ({ admin }) => {
        expect(await admin.call(listUnresolvedDays)).toEqual([
            { date: '2027-02-08', unresolvedCount: 1 },
        ]);
    });

    mondayTest("Tuesday's counts start clean", async ({ admin }) => {
        const { rows } = await admin.call(attendanceEndpoints.getRoster);

        expect(rows).toMatchObject([{ date: '2027-02-09', status: 'scheduled' }]);
    });
});
