import { expect } from 'vitest';
import { fetchersEndpoints } from '../../../contract/fetchers';
import { lateChangesEndpoints } from '../../../contract/late-changes';
import { plansEndpoints } from '../../../contract/plans';
import { addDays } from '../../../contract/school-time';
import { wardsEndpoints } from '../../../contract/wards';
import {
    addRiderPastCutoff,
    approveFetcher,
    arrangeFetcher,
    arrangeMode,
    arrangePicker,
} from '../../support/family-scenarios';
import { restrictPerson } from '../../support/gate-scenarios';
import { TEST_DATE } from '../../support/test-clock';
import { test } from '../fixtures';

const { giveWalkerConsent, setWeeklyPlan, withdrawArrangement, withdrawWalkerConsent } =
    plansEndpoints;
const { listLateChanges } = lateChangesEndpoints;
const WEDNESDAY = 3;
const BEFORE_CUTOFF = '08:29';
const AFTER_CUTOFF = '08:30';

test('a change before the cut-off applies at once', async ({ server, school }) => {
    const { guardian, maya } = await addRiderPastCutoff(school);
    server.clock.setTime(BEFORE_CUTOFF);

    await arrangeMode(guardian, maya, 'guardian');

    expect(await school.getPickup(maya)).toMatchObject({ mode: 'guardian' });
});

test('leaving the bus after the cut-off does not touch the pickup', async ({ server, school }) => {
    const { guardian, maya } = await addRiderPastCutoff(school);
    const pickup = await school.getPickup(maya);
    server.clock.setTime(AFTER_CUTOFF);

    const result = await arrangeMode(guardian, maya, 'guardian');

    expect(result).toEqual({ pendingStudentIds: [maya.id] });
    expect(await school.getPickup(maya)).toEqual(pickup);
});

test('both guardians see the waiting change', async ({ school }) => {
    const { guardian, coGuardian, maya } = await addRiderPastCutoff(school);

    await arrangePicker(guardian, [maya]);

    for (const person of [guardian, coGuardian]) {
        const wards = await person.call(wardsEndpoints.listWards);
        expect(wards.find(({ id }) => id === maya.id)).toMatchObject({
            pendingPlan: { mode: 'one_time', collectorName: 'Ana Ruiz' },
        });
    }
});

test('of two siblings, only the rider’s change waits', async ({ school }) => {
    const { guardian, maya, leo } = await addRiderPastCutoff(school);

    await arrangePicker(guardian, [maya, leo]);

    expect(await school.getPickup(maya)).toMatchObject({ mode: 'bus' });
    expect(await school.getPickup(leo)).toMatchObject({ mode: 'one_time' });
});

test('letting a child walk waits', async ({ school }) => {
    const { guardian, leo } = await addRiderPastCutoff(school);
    await guardian.call(giveWalkerConsent, { studentId: leo.id });

    expect(await arrangeMode(guardian, leo, 'walk')).toEqual({ pendingStudentIds: [leo.id] });
    expect(await school.getPickup(leo)).toMatchObject({ mode: 'guardian' });
});

test('a change for a later day does not wait', async ({ school }) => {
    const { guardian, maya } = await addRiderPastCutoff(school);

    const result = await arrangeMode(guardian, maya, 'guardian', { date: addDays(TEST_DATE, 1) });

    expect(result).toEqual({ pendingStudentIds: [] });
});

test('the office’s own change does not wait', async ({ school }) => {
    const { admin, guardian, maya } = await addRiderPastCutoff(school);

    await arrangeMode(admin, maya, 'guardian', { guardianId: guardian.id });

    expect(await school.getPickup(maya)).toMatchObject({ mode: 'guardian' });
});

test('a withdrawal that returns the child to the bus waits', async ({ server, school }) => {
    const { guardian, maya } = await addRiderPastCutoff(school);
    server.clock.setTime(BEFORE_CUTOFF);
    const fetcherId = await arrangePicker(guardian, [maya]);
    server.clock.setTime(AFTER_CUTOFF);

    const result = await guardian.call(withdrawArrangement, {
        studentId: maya.id,
        date: TEST_DATE,
    });

    expect(result).toEqual({ pendingStudentIds: [maya.id] });
    expect(await school.getPickup(maya)).toMatchObject({ planSource: 'arrangement', fetcherId });
});

test('a weekly plan waits for today and applies to next week', async ({ school }) => {
    const { guardian, maya } = await addRiderPastCutoff(school);

    await guardian.call(setWeeklyPlan, {
        studentId: maya.id,
        weekdays: [WEDNESDAY],
        mode: 'guardian',
    });

    const plan = await guardian.call(plansEndpoints.getWardPlan, { studentId: maya.id });
    const modesByDate = Object.fromEntries(
        plan.upcomingPickups.map(({ date, mode }) => [date, mode]),
    );
    expect(modesByDate).toMatchObject({ [TEST_DATE]: 'bus', [addDays(TEST_DATE, 7)]: 'guardian' });
    expect(plan.pendingPlan).toMatchObject({ mode: 'guardian' });
});

test('reverting a late weekly plan removes its request', async ({ school }) => {
    const { admin, guardian, maya } = await addRiderPastCutoff(school);
    const wednesdays = { studentId: maya.id, weekdays: [WEDNESDAY] };
    await guardian.call(setWeeklyPlan, { ...wednesdays, mode: 'guardian' });

    await guardian.call(setWeeklyPlan, { ...wednesdays, mode: null });

    expect(await admin.call(listLateChanges)).toEqual([]);
});

test('a club that takes the child off today’s bus waits', async ({ school }) => {
    const { guardian, maya } = await addRiderPastCutoff(school);
    const club = { clubName: 'Chess club', clubEndTime: '16:30' };

    const result = await guardian.call(setWeeklyPlan, {
        studentId: maya.id,
        weekdays: [WEDNESDAY],
        mode: null,
        ...club,
    });

    expect(result).toEqual({ pendingStudentIds: [maya.id] });
    expect(await school.getPickup(maya)).toMatchObject({ mode: 'bus', clubName: null });
});

test('a withdrawn consent stops the walk at once, while the return to the bus waits', async ({
    server,
    school,
}) => {
    const { admin, guardian, maya } = await addRiderPastCutoff(school);
    server.clock.setTime(BEFORE_CUTOFF);
    await guardian.call(giveWalkerConsent, { studentId: maya.id });
    await arrangeMode(guardian, maya, 'walk');
    server.clock.setTime(AFTER_CUTOFF);

    await guardian.call(withdrawWalkerConsent, { studentId: maya.id });

    expect(await admin.call(listLateChanges)).toMatchObject([
        { currentPlan: { mode: 'guardian' }, requestedPlan: { mode: 'bus' } },
    ]);
});

test('an absence that is taken back does not get a change past the cut-off', async ({ school }) => {
    const { guardian, maya } = await addRiderPastCutoff(school);
    await guardian.call(plansEndpoints.reportAbsence, { studentIds: [maya.id], date: TEST_DATE });
    await guardian.call(setWeeklyPlan, {
        studentId: maya.id,
        weekdays: [WEDNESDAY],
        mode: 'guardian',
    });

    await guardian.call(plansEndpoints.withdrawAbsence, { studentId: maya.id, date: TEST_DATE });

    expect(await school.getPickup(maya)).toMatchObject({ status: 'scheduled', mode: 'bus' });
});

test('removing a fetcher applies at once', async ({ server, school }) => {
    const { guardian, maya } = await addRiderPastCutoff(school);
    server.clock.setTime(BEFORE_CUTOFF);
    const fetcherId = await approveFetcher(guardian, [maya]);
    await arrangeFetcher(guardian, [maya], fetcherId);
    server.clock.setTime(AFTER_CUTOFF);

    await guardian.call(fetchersEndpoints.removeFetcher, { fetcherId });

    expect(await school.getPickup(maya)).toMatchObject({ mode: 'bus', fetcherId: null });
});

test('barring an unrelated person does not release a waiting weekly plan', async ({ school }) => {
    const { guardian, maya } = await addRiderPastCutoff(school);
    await guardian.call(setWeeklyPlan, {
        studentId: maya.id,
        weekdays: [WEDNESDAY],
        mode: 'guardian',
    });

    await restrictPerson(school, maya, { name: 'Victor Hale' });

    expect(await school.getPickup(maya)).toMatchObject({ mode: 'bus' });
});

test('falling back from a removed fetcher to a weekly walk waits', async ({ server, school }) => {
    const { admin, guardian, leo } = await addRiderPastCutoff(school);
    const fetcherId = await approveFetcher(guardian, [leo]);
    await arrangeFetcher(guardian, [leo], fetcherId);
    await guardian.call(giveWalkerConsent, { studentId: leo.id });
    await guardian.call(setWeeklyPlan, { studentId: leo.id, weekdays: [WEDNESDAY], mode: 'walk' });
    server.clock.setTime(AFTER_CUTOFF);

    await guardian.call(fetchersEndpoints.removeFetcher, { fetcherId });

    expect(await admin.call(listLateChanges)).toMatchObject([
        { currentPlan: { mode: 'guardian', fetcherId: null }, requestedPlan: { mode: 'walk' } },
    ]);
});
