import { expect } from 'vitest';
import { plansEndpoints } from '../../../contract/plans';
import { addDays } from '../../../contract/school-time';
import {
    addFamily,
    approveFetcher,
    arrangeFetcher,
    arrangePicker,
    assignBus,
    listNotificationBodies,
    moveStudent,
} from '../../support/family-scenarios';
import { TEST_DATE } from '../../support/test-clock';
import { test } from '../fixtures';

const { arrangePickup, getWardPlan, withdrawArrangement } = plansEndpoints;
const TOMORROW = addDays(TEST_DATE, 1);

test('a guardian who arranges to collect takes the child off the bus', async ({ school }) => {
    const { guardian, maya } = await addFamily(school);
    await assignBus(school, maya);

    await guardian.call(arrangePickup, {
        studentIds: [maya.id],
        date: TEST_DATE,
        mode: 'guardian',
    });

    expect(await school.getPickup(maya)).toMatchObject({
        mode: 'guardian',
        collectorName: 'Grace Okafor',
        routeId: null,
    });
});

test('one one-time picker is arranged for siblings together', async ({ school }) => {
    const { guardian, maya, leo } = await addFamily(school);

    const fetcherId = await arrangePicker(guardian, [maya, leo]);

    expect(await school.getPickup(maya)).toMatchObject({ mode: 'one_time', fetcherId });
    expect(await school.getPickup(leo)).toMatchObject({ mode: 'one_time', fetcherId });
});

test('a cab is arranged by its fetcher id', async ({ school }) => {
    const { guardian, maya } = await addFamily(school);
    const fetcherId = await approveFetcher(guardian, [maya], { kind: 'cab', name: 'Tom Reid' });

    await guardian.call(arrangePickup, {
        studentIds: [maya.id],
        date: TEST_DATE,
        mode: 'cab',
        fetcherId,
    });

    expect(await school.getPickup(maya)).toMatchObject({ mode: 'cab', collectorName: 'Tom Reid' });
});

test('an arrangement applies on its own date only', async ({ server, school }) => {
    const { guardian, maya } = await addFamily(school);
    await arrangePicker(guardian, [maya], { date: TOMORROW });

    const modes = [];
    for (const date of [TEST_DATE, TOMORROW, addDays(TOMORROW, 1)]) {
        server.clock.setTime('09:00', date);
        await server.runSweeps();
        modes.push((await school.getPickup(maya)).mode);
    }

    expect(modes).toEqual(['guardian', 'one_time', 'guardian']);
});

test('the other guardian is told of an arrangement, and its author is not', async ({ school }) => {
    const { guardian, coGuardian, maya } = await addFamily(school);

    await arrangePicker(guardian, [maya]);

    expect(await listNotificationBodies(school, coGuardian)).toEqual([
        'Maya Okafor goes home with Ana Ruiz on Wednesday 3 February. By Grace Okafor.',
    ]);
    expect(await listNotificationBodies(school, guardian)).toEqual([]);
});

test('a retried arrangement notifies once', async ({ school }) => {
    const { guardian, coGuardian, maya } = await addFamily(school);
    const fetcherId = await arrangePicker(guardian, [maya]);

    await arrangePicker(guardian, [maya], { fetcherId });

    expect(await listNotificationBodies(school, coGuardian)).toHaveLength(1);
});

test('two simultaneous arrangements leave the later one in effect', async ({ school }) => {
    const { guardian, coGuardian, maya } = await addFamily(school);

    await Promise.all([
        arrangePicker(guardian, [maya]),
        arrangePicker(coGuardian, [maya], { name: 'Ben Cole' }),
    ]);

    const [latestChange] = await guardian.call(plansEndpoints.listPlanChanges, {
        studentId: maya.id,
    });
    expect(latestChange?.summary).toContain((await school.getPickup(maya)).collectorName);
});

test('either guardian can withdraw an arrangement', async ({ school }) => {
    const { guardian, coGuardian, maya } = await addFamily(school);
    await arrangePicker(guardian, [maya]);

    await coGuardian.call(withdrawArrangement, { studentId: maya.id, date: TEST_DATE });

    expect(await school.getPickup(maya)).toMatchObject({ planSource: 'default', fetcherId: null });
    expect(await listNotificationBodies(school, guardian)).toEqual([
        expect.stringContaining('back on the usual plan'),
    ]);
});

test('an arrangement months ahead is listed as upcoming', async ({ school }) => {
    const { guardian, maya } = await addFamily(school);
    const date = addDays(TEST_DATE, 140);
    await arrangePicker(guardian, [maya], { date });

    const { upcomingPickups } = await guardian.call(getWardPlan, { studentId: maya.id });

    expect(upcomingPickups.at(-1)).toMatchObject({
        date,
        planSource: 'arrangement',
        collectorName: 'Ana Ruiz',
    });
});

test.for([
    ['a past date', addDays(TEST_DATE, -1), 'That day has passed.'],
    ['a Saturday', addDays(TEST_DATE, 3), 'There is no school on Saturday 6 February.'],
    ['a date too far ahead', addDays(TEST_DATE, 182), 'Choose a date in the next 180 days.'],
])('an arrangement for %s is refused', async ([, date, message], { school }) => {
    const { guardian, maya } = await addFamily(school);

    await expect(arrangePicker(guardian, [maya], { date })).rejects.toMatchObject({
        fieldErrors: { date: message },
    });
});

test.for([
    ['bus', 'is not on a route'],
    ['cab', 'is not on a route'],
    ['walk', 'needs a guardian’s consent'],
    ['fetcher', 'Choose who will collect'],
] as const)('the mode %s is refused without what it needs', async ([mode, message], { school }) => {
    const { guardian, maya } = await addFamily(school);

    await expect(
        guardian.call(arrangePickup, { studentIds: [maya.id], date: TEST_DATE, mode }),
    ).rejects.toThrow(message);
});

test('a fetcher approved for one sibling is arranged for neither when both are asked', async ({
    school,
}) => {
    const { guardian, maya, leo } = await addFamily(school);
    const fetcherId = await approveFetcher(guardian, [maya]);

    await expect(arrangeFetcher(guardian, [maya, leo], fetcherId)).rejects.toThrow(
        'Ruth Bello is not approved for Leo Okafor.',
    );

    expect(await school.getPickup(maya)).toMatchObject({ planSource: 'default' });
});

test('another family’s child is not found', async ({ school }) => {
    const { maya } = await addFamily(school);
    const stranger = await school.addPerson('guardian', { name: 'Erik Lindqvist' });

    await expect(arrangePicker(stranger, [maya])).rejects.toMatchObject({ code: 'not_found' });
});

test('today’s plan cannot change once the child is on the bus', async ({ school }) => {
    const { guardian, maya } = await addFamily(school);
    for (const move of ['clock_in', 'dismiss', 'board'] as const)
        await moveStudent(school, maya, move);

    await expect(arrangePicker(guardian, [maya])).rejects.toThrow(
        'Maya Okafor has already left school today.',
    );
});
