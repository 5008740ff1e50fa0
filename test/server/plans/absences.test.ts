import { expect } from 'vitest';
import { plansEndpoints } from '../../../contract/plans';
import { addDays } from '../../../contract/school-time';
import { addClassroom, clockIn } from '../../support/attendance-scenarios';
import {
    addFamily,
    arrangePicker,
    listNotificationBodies,
    moveStudent,
} from '../../support/family-scenarios';
import { TEST_DATE } from '../../support/test-clock';
import { test } from '../fixtures';

const { reportAbsence, withdrawAbsence } = plansEndpoints;
const DATES = [
    ['today', TEST_DATE],
    ['tomorrow', addDays(TEST_DATE, 1)],
] as const;

test.for(DATES)(
    'an absence for %s cancels that day’s pickup',
    async ([, date], { server, school }) => {
        const { guardian, maya } = await addFamily(school);

        await guardian.call(reportAbsence, { studentIds: [maya.id], date });
        server.clock.setTime('10:00', date);
        await server.runSweeps();

        expect(await school.getPickup(maya)).toMatchObject({
            status: 'cancelled',
            outcome: 'absent',
        });
    },
);

test.for(DATES)('an absence for %s can be taken back', async ([, date], { server, school }) => {
    const { guardian, coGuardian, maya } = await addFamily(school);
    await guardian.call(reportAbsence, { studentIds: [maya.id], date });

    await coGuardian.call(withdrawAbsence, { studentId: maya.id, date });
    server.clock.setTime('10:00', date);
    await server.runSweeps();

    expect(await school.getPickup(maya)).toMatchObject({ status: 'scheduled' });
});

test.for(DATES)(
    'a retried absence for %s tells the other guardian once',
    async ([, date], { school }) => {
        const { guardian, coGuardian, maya } = await addFamily(school);

        await guardian.call(reportAbsence, { studentIds: [maya.id], date });
        await guardian.call(reportAbsence, { studentIds: [maya.id], date });

        expect(await listNotificationBodies(school, coGuardian)).toEqual([
            expect.stringContaining('absent'),
        ]);
    },
);

test.for(DATES)('no pickup is arranged over an absence for %s', async ([, date], { school }) => {
    const { guardian, maya } = await addFamily(school);
    await guardian.call(reportAbsence, { studentIds: [maya.id], date });

    await expect(arrangePicker(guardian, [maya], { date })).rejects.toThrow('absent');
});

test('a sibling who is clocked in refuses the whole report', async ({ school }) => {
    const { guardian, maya, leo } = await addFamily(school);
    await moveStudent(school, maya, 'clock_in');

    await expect(
        guardian.call(reportAbsence, { studentIds: [leo.id, maya.id], date: TEST_DATE }),
    ).rejects.toThrow('Maya Okafor is already clocked in');

    expect(await school.getPickup(leo)).toMatchObject({ status: 'scheduled' });
});

test('a guardian cannot take back an absence that the school marked', async ({ school }) => {
    const { guardian, maya } = await addFamily(school);
    await moveStudent(school, maya, 'cancel', { outcome: 'absent' });
    await guardian.call(reportAbsence, { studentIds: [maya.id], date: TEST_DATE });

    await expect(
        guardian.call(withdrawAbsence, { studentId: maya.id, date: TEST_DATE }),
    ).rejects.toThrow('Only staff can correct that');
});

test('of a simultaneous absence report and clock-in, one is refused', async ({ school }) => {
    const { teacher, guardian, student } = await addClassroom(school);

    const results = await Promise.allSettled([
        guardian.call(reportAbsence, { studentIds: [student.id], date: TEST_DATE }),
        clockIn(school, teacher, [student]),
    ]);

    expect(results.map(({ status }) => status).sort()).toEqual(['fulfilled', 'rejected']);
});
