import { expect } from 'vitest';
import { plansEndpoints } from '../../../contract/plans';
import { sql } from '../../../server/src/database/database';
import {
    addFamily,
    approveFetcher,
    arrangeMode,
    assignBus,
    listNotificationBodies,
} from '../../support/family-scenarios';
import { TEST_DATE, toTestTimestamp } from '../../support/test-clock';
import { test } from '../fixtures';

const { getWardPlan, giveWalkerConsent, setWeeklyPlan, withdrawWalkerConsent } = plansEndpoints;
const WEDNESDAY_CLUB = { weekdays: [3], mode: null, clubName: 'Chess club', clubEndTime: '16:30' };

test('a weekly fetcher is listed on each such weekday for six weeks', async ({ school }) => {
    const { guardian, maya } = await addFamily(school);
    const fetcherId = await approveFetcher(guardian, [maya]);

    await guardian.call(setWeeklyPlan, {
        studentId: maya.id,
        weekdays: [2],
        mode: 'fetcher',
        fetcherId,
    });

    const { upcomingPickups } = await guardian.call(getWardPlan, { studentId: maya.id });
    const dates = upcomingPickups
        .filter((pickup) => pickup.fetcherId === fetcherId)
        .map(({ date }) => date);
    expect(dates).toEqual([
        '2027-02-09',
        '2027-02-16',
        '2027-02-23',
        '2027-03-02',
        '2027-03-09',
        '2027-03-16',
    ]);
});

test('the other guardian is told of a weekly plan once, even if it is retried', async ({
    school,
}) => {
    const { guardian, coGuardian, maya } = await addFamily(school);
    const input = { studentId: maya.id, weekdays: [4, 1, 4], mode: 'guardian' as const };

    await guardian.call(setWeeklyPlan, input);
    await guardian.call(setWeeklyPlan, input);

    expect(await listNotificationBodies(school, coGuardian)).toEqual([
        'Maya Okafor goes home with Grace Okafor on Mondays and Thursdays. By Grace Okafor.',
    ]);
});

test('a club is a later dismissal time', async ({ school }) => {
    const { guardian, maya } = await addFamily(school);

    await guardian.call(setWeeklyPlan, { studentId: maya.id, ...WEDNESDAY_CLUB });

    expect(await school.getPickup(maya)).toMatchObject({
        clubName: 'Chess club',
        dismissalAt: toTestTimestamp('16:30'),
    });
});

test('a club takes a rider off the bus', async ({ school }) => {
    const { guardian, maya } = await addFamily(school);
    await assignBus(school, maya);

    await guardian.call(setWeeklyPlan, { studentId: maya.id, ...WEDNESDAY_CLUB });

    expect(await school.getPickup(maya)).toMatchObject({ mode: 'guardian', routeId: null });
});

test('arranging the bus skips that day’s club', async ({ school }) => {
    const { guardian, maya } = await addFamily(school);
    await assignBus(school, maya);
    await guardian.call(setWeeklyPlan, { studentId: maya.id, ...WEDNESDAY_CLUB });

    await arrangeMode(guardian, maya, 'bus');

    expect(await school.getPickup(maya)).toMatchObject({
        mode: 'bus',
        clubName: null,
        dismissalAt: toTestTimestamp('15:00'),
    });
});

test('a half day has no club', async ({ server, school }) => {
    const { guardian, maya } = await addFamily(school);
    await server.database.query(sql`
        INSERT INTO calendar_days (school_id, date, kind, dismissal_time)
        VALUES (${school.id}, ${TEST_DATE}, 'half_day', '12:00')
    `);

    await guardian.call(setWeeklyPlan, { studentId: maya.id, ...WEDNESDAY_CLUB });

    expect(await school.getPickup(maya)).toMatchObject({
        clubName: null,
        dismissalAt: toTestTimestamp('12:00'),
    });
});

test.for([
    ['that ends before dismissal', { clubEndTime: '14:00' }, 'must end after'],
    ['with no end time', { clubEndTime: null }, 'Enter the time'],
    ['with a blank name', { clubName: '  ' }, 'Enter the name'],
    ['followed by the bus', { mode: 'bus' }, 'leaves before the club ends'],
] as const)('a club %s is refused', async ([, overrides, message], { school }) => {
    const { guardian, maya } = await addFamily(school);
    await assignBus(school, maya);

    await expect(
        guardian.call(setWeeklyPlan, { studentId: maya.id, ...WEDNESDAY_CLUB, ...overrides }),
    ).rejects.toThrow(message);
});

test('a weekly walk needs a consent', async ({ school }) => {
    const { guardian, maya } = await addFamily(school);

    await expect(
        guardian.call(setWeeklyPlan, { studentId: maya.id, weekdays: [3], mode: 'walk' }),
    ).rejects.toThrow('needs a guardian’s consent');
});

test('a consent is on record under its guardian’s name', async ({ school }) => {
    const { guardian, coGuardian, maya } = await addFamily(school);

    await coGuardian.call(giveWalkerConsent, { studentId: maya.id });

    const { ward } = await guardian.call(getWardPlan, { studentId: maya.id });
    expect(ward.walkerConsent).toMatchObject({ guardianName: 'Daniel Okafor' });
});

test('either guardian’s withdrawal of a consent ends the walks for good', async ({ school }) => {
    const { guardian, coGuardian, maya } = await addFamily(school);
    const studentId = maya.id;
    await guardian.call(giveWalkerConsent, { studentId });
    await guardian.call(setWeeklyPlan, { studentId, weekdays: [1], mode: 'walk' });
    await arrangeMode(guardian, maya, 'walk');

    await coGuardian.call(withdrawWalkerConsent, { studentId });
    await guardian.call(giveWalkerConsent, { studentId });

    const { upcomingPickups } = await guardian.call(getWardPlan, { studentId });
    expect(new Set(upcomingPickups.map(({ mode }) => mode))).toEqual(new Set(['guardian']));
});
