import { describe, expect } from 'vitest';
import { schoolEndpoints, type CalendarPeriod } from '../../../contract/school';
import { sessionEndpoints } from '../../../contract/session';
import type { Person } from '../../../dev/support/school-builder';
import { movePickups } from '../../../server/src/pickups/move';
import { TEST_DATE, TEST_TIMEZONE, toTestTimestamp } from '../../support/test-clock';
import { test as serverTest } from '../fixtures';

const test = serverTest.extend<{ admin: Person }>({
    admin: async ({ school }, provide) => provide(await school.addPerson('admin')),
});

const DETAILS = {
    name: 'Birch Lane School',
    timezone: TEST_TIMEZONE,
    dismissalTime: '15:30',
    officePhone: '+1 202 555 0199',
    changeCutoffTime: '13:00',
    lateAfterMinutes: 20,
};

const HOLIDAY: CalendarPeriod = {
    startDate: TEST_DATE,
    endDate: TEST_DATE,
    kind: 'holiday',
    label: 'Snow day',
    dismissalTime: null,
};
const HALF_DAY: CalendarPeriod = { ...HOLIDAY, kind: 'half_day', dismissalTime: '12:00' };

describe('school details', () => {
    test('a new dismissal time moves today’s pickups', async ({ admin, school }) => {
        const student = await school.addStudent();

        await admin.call(schoolEndpoints.updateSchoolDetails, DETAILS);

        expect(await school.getPickup(student)).toMatchObject({
            dismissalAt: toTestTimestamp('15:30'),
        });
    });

    test.for([
        ['europe/london', 'Europe/London'],
        ['US/Central', 'America/Chicago'],
        ['Asia/Calcutta', 'Asia/Kolkata'],
        ['Etc/UTC', 'UTC'],
    ] as const)(
        'the time zone %s is stored as %s',
        async ([timezone, expectedTimezone], { admin }) => {
            await admin.call(schoolEndpoints.updateSchoolDetails, { ...DETAILS, timezone });

            expect((await admin.call(sessionEndpoints.getAccount)).schools).toMatchObject([
                { timezone: expectedTimezone },
            ]);
        },
    );

    test.for(['Mars/Olympus', '+05:00', 'EST', 'Etc/GMT+5'])(
        'the time zone %s is refused',
        async (timezone, { admin }) => {
            await expect(
                admin.call(schoolEndpoints.updateSchoolDetails, { ...DETAILS, timezone }),
            ).rejects.toMatchObject({
                code: 'invalid_input',
            });
        },
    );

    test('a time zone on another date is refused while a child is clocked in', async ({
        admin,
        school,
    }) => {
        const { id, date } = await school.getPickup(await school.addStudent());
        await movePickups(school.context, {
            move: 'clock_in',
            schoolId: school.id,
            date,
            pickupIds: [id],
            actorId: null,
        });

        await expect(
            admin.call(schoolEndpoints.updateSchoolDetails, {
                ...DETAILS,
                timezone: 'Pacific/Auckland',
            }),
        ).rejects.toMatchObject({ code: 'conflict' });
    });
});

describe('the calendar', () => {
    test('a holiday today removes the day’s pickups', async ({ admin, school }) => {
        const student = await school.addStudent();

        await admin.call(schoolEndpoints.saveCalendarPeriod, HOLIDAY);

        await expect(school.getPickup(student)).rejects.toThrow('has no pickup');
    });

    test('removing today’s holiday brings the pickups back', async ({ admin, school }) => {
        const student = await school.addStudent();
        await admin.call(schoolEndpoints.saveCalendarPeriod, HOLIDAY);

        await admin.call(schoolEndpoints.deleteCalendarPeriod, {
            startDate: TEST_DATE,
            endDate: TEST_DATE,
        });

        expect(await school.getPickup(student)).toMatchObject({ status: 'scheduled' });
    });

    test('a half day today moves the dismissal time', async ({ admin, school }) => {
        const student = await school.addStudent();

        await admin.call(schoolEndpoints.saveCalendarPeriod, HALF_DAY);

        expect(await school.getPickup(student)).toMatchObject({
            dismissalAt: toTestTimestamp('12:00'),
        });
    });

    test('a range of half days does not open the school at the weekend', async ({ admin }) => {
        await admin.call(schoolEndpoints.saveCalendarPeriod, {
            ...HALF_DAY,
            startDate: '2027-02-04',
            endDate: '2027-02-09',
        });

        expect(await admin.call(schoolEndpoints.listCalendarPeriods)).toMatchObject([
            { startDate: '2027-02-04', endDate: '2027-02-05' },
            { startDate: '2027-02-08', endDate: '2027-02-09' },
        ]);
    });

    test('shortening a holiday clears the dates that it gave up', async ({ admin }) => {
        await admin.call(schoolEndpoints.saveCalendarPeriod, { ...HOLIDAY, endDate: '2027-02-12' });

        await admin.call(schoolEndpoints.saveCalendarPeriod, {
            ...HOLIDAY,
            previousStartDate: TEST_DATE,
            previousEndDate: '2027-02-12',
        });

        expect(await admin.call(schoolEndpoints.listCalendarPeriods)).toEqual([HOLIDAY]);
    });

    test('closing today’s weekday removes the day’s pickups', async ({ admin, school }) => {
        const student = await school.addStudent();

        await admin.call(schoolEndpoints.updateWeekdays, { weekdays: [1, 2, 4, 5] });

        await expect(school.getPickup(student)).rejects.toThrow('has no pickup');
    });
});

describe('the set-up status', () => {
    test('it counts the school’s own records', async ({ admin, school, server }) => {
        await (await server.addSchool()).addStudent();
        await school.addStudent({ guardians: [await school.addPerson('guardian')] });

        expect(await admin.call(schoolEndpoints.getSetupStatus)).toMatchObject({
            studentCount: 1,
            guardianCount: 1,
            invitedGuardianCount: 1,
        });
    });

    test('a team without members does not count', async ({ admin, school }) => {
        await school.addTeam({ members: [] });

        expect(await admin.call(schoolEndpoints.getSetupStatus)).toMatchObject({
            staffedTeamCount: 0,
        });
    });
});
