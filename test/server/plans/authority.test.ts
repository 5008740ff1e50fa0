import { describe, expect } from 'vitest';
import { lateChangesEndpoints } from '../../../contract/late-changes';
import { plansEndpoints } from '../../../contract/plans';
import type { BuiltStudent, Person } from '../../../dev/support/school-builder';
import {
    addFamily,
    addUnjoinedGuardian,
    approveFetcher,
    arrangeMode,
    arrangePicker,
    listNotificationBodies,
} from '../../support/family-scenarios';
import { raiseEmergency, restrictPerson } from '../../support/gate-scenarios';
import { TEST_DATE } from '../../support/test-clock';
import { test } from '../fixtures';

/** Calls every endpoint that plans for a ward, and returns the distinct error codes, or `accepted`. */
async function collectOutcomes(caller: Person, student: BuiltStudent, guardianId?: string) {
    const input = { guardianId, studentId: student.id, date: TEST_DATE };
    const requests = [
        () => caller.call(plansEndpoints.getWardPlan, input),
        () => caller.call(plansEndpoints.listPlanChanges, input),
        () => approveFetcher(caller, [student], { guardianId }),
        () => arrangeMode(caller, student, 'guardian', { guardianId }),
        () => arrangePicker(caller, [student], { guardianId }),
        () => caller.call(plansEndpoints.withdrawArrangement, input),
        () =>
            caller.call(plansEndpoints.setWeeklyPlan, {
                ...input,
                weekdays: [1],
                mode: 'guardian',
            }),
        () => caller.call(plansEndpoints.giveWalkerConsent, input),
        () => caller.call(plansEndpoints.withdrawWalkerConsent, input),
        () => caller.call(plansEndpoints.reportAbsence, { ...input, studentIds: [student.id] }),
        () => caller.call(plansEndpoints.withdrawAbsence, input),
        () => caller.call(lateChangesEndpoints.cancelLateChange, input),
    ];
    const outcomes = new Set<string>();
    for (const sendRequest of requests) {
        outcomes.add(
            await sendRequest().then(
                () => 'accepted',
                (error) => error.code,
            ),
        );
    }
    return [...outcomes];
}

describe.for([
    ['view_only', 'forbidden'],
    ['barred', 'not_found'],
] as const)('a %s guardian', ([kind, code]) => {
    test('plans nothing', async ({ school }) => {
        const { guardian, maya } = await addFamily(school);
        await restrictPerson(school, maya, guardian, kind);

        expect(await collectOutcomes(guardian, maya)).toEqual([code]);
    });

    test('plans nothing through the office', async ({ school }) => {
        const { guardian, maya } = await addFamily(school);
        await restrictPerson(school, maya, guardian, kind);

        expect(await collectOutcomes(await school.addPerson('admin'), maya, guardian.id)).toEqual([
            code,
        ]);
    });
});

test('the office does everything for a guardian who has never signed in', async ({ school }) => {
    const student = await school.addStudent();
    const guardianId = await addUnjoinedGuardian(school, student);

    expect(await collectOutcomes(await school.addPerson('admin'), student, guardianId)).toEqual([
        'accepted',
    ]);
});

test('the office must name a guardian', async ({ school }) => {
    const { maya } = await addFamily(school);

    expect(await collectOutcomes(await school.addPerson('admin'), maya)).toEqual(['not_found']);
});

test('another school’s office cannot act for a guardian', async ({ server, school }) => {
    const { guardian, maya } = await addFamily(school);
    const outsider = await (await server.addSchool()).addPerson('admin');

    expect(await collectOutcomes(outsider, maya, guardian.id)).toEqual(['not_found']);
});

test('a guardian cannot act for another guardian', async ({ school }) => {
    const { guardian, coGuardian, maya } = await addFamily(school);

    expect(await collectOutcomes(guardian, maya, coGuardian.id)).toEqual(['not_found']);
});

test('the record names the admin and the guardian who phoned', async ({ school }) => {
    const { guardian, maya } = await addFamily(school);

    await arrangePicker(await school.addPerson('admin'), [maya], { guardianId: guardian.id });

    expect(
        await guardian.call(plansEndpoints.listPlanChanges, { studentId: maya.id }),
    ).toMatchObject([{ attribution: 'By Alma Reyes in the office, for Grace Okafor.' }]);
});

test('a guardian is told of a change made in their name', async ({ school }) => {
    const { guardian, maya } = await addFamily(school);

    await arrangePicker(await school.addPerson('admin'), [maya], { guardianId: guardian.id });

    expect(await listNotificationBodies(school, guardian)).toEqual([
        expect.stringContaining('Ana Ruiz'),
    ]);
});

test('a guardian cannot change today while an emergency stands', async ({ school }) => {
    const { guardian, maya } = await addFamily(school);
    await raiseEmergency(await school.addPerson('staff'), maya);
    const input = { studentId: maya.id, studentIds: [maya.id], date: TEST_DATE };

    await expect(arrangeMode(guardian, maya, 'guardian')).rejects.toThrow('Only staff');
    await expect(guardian.call(plansEndpoints.withdrawArrangement, input)).rejects.toThrow(
        'Only staff',
    );
    await expect(guardian.call(plansEndpoints.reportAbsence, input)).rejects.toThrow('Only staff');
});
