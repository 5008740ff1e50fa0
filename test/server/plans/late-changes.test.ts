import { expect } from 'vitest';
import { fetchersEndpoints } from '../../../contract/fetchers';
import { lateChangesEndpoints } from '../../../contract/late-changes';
import type { SchoolBuilder } from '../../../dev/support/school-builder';
import {
    addRiderPastCutoff,
    arrangeMode,
    arrangePicker,
    listNotificationBodies,
    moveStudent,
} from '../../support/family-scenarios';
import { issuePass, raiseEmergency, restrictPerson } from '../../support/gate-scenarios';
import { test } from '../fixtures';

const { cancelLateChange, decideLateChange, listLateChanges } = lateChangesEndpoints;

async function addLateChange(school: SchoolBuilder) {
    const family = await addRiderPastCutoff(school);
    const fetcherId = await arrangePicker(family.guardian, [family.maya]);
    const [change] = await family.admin.call(listLateChanges);
    const lateChangeId = change!.id;
    const decideChange = (isApproved: boolean) =>
        family.admin.call(decideLateChange, { lateChangeId, isApproved });
    return { ...family, fetcherId, lateChangeId, decideChange };
}

test('the office is told of a late change once, even if it is retried', async ({ school }) => {
    const { admin, guardian, maya, fetcherId } = await addLateChange(school);

    await arrangePicker(guardian, [maya], { fetcherId });

    expect(await listNotificationBodies(school, admin)).toEqual([
        expect.stringContaining('waiting for your approval'),
    ]);
});

test('a waiting picker gets no pass', async ({ school }) => {
    const { guardian, fetcherId } = await addLateChange(school);

    await expect(issuePass(guardian, { fetcherId })).rejects.toMatchObject({ code: 'conflict' });
});

test('an approved change becomes the plan', async ({ school }) => {
    const { maya, fetcherId, decideChange } = await addLateChange(school);

    await decideChange(true);

    expect(await school.getPickup(maya)).toMatchObject({ fetcherId, routeId: null });
});

test('a declined change leaves the plan', async ({ school }) => {
    const { admin, maya, decideChange } = await addLateChange(school);

    await decideChange(false);

    expect(await school.getPickup(maya)).toMatchObject({ mode: 'bus' });
    expect(await admin.call(listLateChanges)).toEqual([]);
});

test.for([
    ['approved', true],
    ['declined', false],
] as const)(
    'both guardians are told once that a change was %s',
    async ([verb, isApproved], { school }) => {
        const { guardian, coGuardian, decideChange } = await addLateChange(school);

        await decideChange(isApproved);
        await decideChange(isApproved);

        for (const person of [guardian, coGuardian]) {
            const bodies = await listNotificationBodies(school, person);
            expect(bodies.filter((body) => body.includes(`The office ${verb}`))).toHaveLength(1);
        }
    },
);

test('of two opposite simultaneous decisions, one is refused', async ({ school }) => {
    const { decideChange } = await addLateChange(school);

    const results = await Promise.allSettled([decideChange(true), decideChange(false)]);

    expect(results.map(({ status }) => status).sort()).toEqual(['fulfilled', 'rejected']);
});

test('a change that the guardian replaced cannot be approved', async ({ school }) => {
    const { guardian, maya, decideChange } = await addLateChange(school);

    await arrangeMode(guardian, maya, 'guardian');

    await expect(decideChange(true)).rejects.toThrow('no longer waiting');
});

test('a change that the guardian cancelled cannot be approved', async ({ school }) => {
    const { guardian, maya, decideChange } = await addLateChange(school);

    await guardian.call(cancelLateChange, { studentId: maya.id });

    await expect(decideChange(true)).rejects.toThrow('no longer waiting');
});

test('a change whose fetcher was removed cannot be approved', async ({ school }) => {
    const { guardian, fetcherId, decideChange } = await addLateChange(school);

    await guardian.call(fetchersEndpoints.removeFetcher, { fetcherId });

    await expect(decideChange(true)).rejects.toThrow('no longer waiting');
});

test('a change whose guardian was barred cannot be approved', async ({ school }) => {
    const { guardian, maya, decideChange } = await addLateChange(school);

    await restrictPerson(school, maya, guardian);

    await expect(decideChange(true)).rejects.toThrow('no longer waiting');
});

test('a change lapses when the child boards', async ({ school }) => {
    const { admin, maya, decideChange } = await addLateChange(school);

    for (const move of ['clock_in', 'dismiss', 'board'] as const)
        await moveStudent(school, maya, move);

    expect(await admin.call(listLateChanges)).toEqual([]);
    await expect(decideChange(true)).rejects.toThrow('no longer waiting');
});

test('a change cannot be approved while an emergency stands', async ({ school }) => {
    const { admin, maya, decideChange } = await addLateChange(school);

    await raiseEmergency(admin, maya);

    await expect(decideChange(true)).rejects.toThrow('emergency pickup');
});

test('another school’s office neither sees nor decides a change', async ({ server, school }) => {
    const { lateChangeId } = await addLateChange(school);
    const outsider = await (await server.addSchool()).addPerson('admin');

    expect(await outsider.call(listLateChanges)).toEqual([]);
    await expect(
        outsider.call(decideLateChange, { lateChangeId, isApproved: true }),
    ).rejects.toMatchObject({ code: 'not_found' });
});
