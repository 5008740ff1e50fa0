import sharp from 'sharp';
import { expect } from 'vitest';
import { fetchersEndpoints, MAX_FETCHER_COUNT } from '../../../contract/fetchers';
import { photoEndpoints } from '../../../contract/photos';
import { plansEndpoints } from '../../../contract/plans';
import { addDays } from '../../../contract/school-time';
import {
    addFamily,
    approveFetcher,
    arrangeFetcher,
    arrangePicker,
    listNotificationBodies,
} from '../../support/family-scenarios';
import {
    addAwaitingSibling,
    addAwaitingStudent,
    getOutcome,
    issuePass,
    releaseCard,
    requireCard,
    restrictPerson,
    verifyHolder,
    verifyPin,
} from '../../support/gate-scenarios';
import { TEST_DATE } from '../../support/test-clock';
import { test } from '../fixtures';

const { listFetchers, removeFetcher } = fetchersEndpoints;
const RESTRICTED_NAME_MESSAGE =
    'This person cannot be added here. Please contact the school office.';

test('a retried addition gives one fetcher and one notification', async ({ school }) => {
    const { guardian, coGuardian, maya } = await addFamily(school);
    const fetcherId = await approveFetcher(guardian, [maya]);

    await approveFetcher(guardian, [maya], { fetcherId });

    const { fetchers } = await guardian.call(listFetchers);
    expect(fetchers).toMatchObject([{ id: fetcherId, name: 'Ruth Bello', studentIds: [maya.id] }]);
    expect(await listNotificationBodies(school, coGuardian)).toHaveLength(1);
});

test('the other guardian is told when a fetcher is renamed', async ({ school }) => {
    const { guardian, coGuardian, maya } = await addFamily(school);
    const fetcherId = await approveFetcher(guardian, [maya]);

    await approveFetcher(guardian, [maya], { fetcherId, name: 'Ben Cole' });

    expect((await listNotificationBodies(school, coGuardian)).at(-1)).toContain(
        'The details of Ben Cole',
    );
});

test('changing a fetcher to a cab changes the mode of their plans', async ({ school }) => {
    const { guardian, maya } = await addFamily(school);
    const fetcherId = await approveFetcher(guardian, [maya]);
    await arrangeFetcher(guardian, [maya], fetcherId);

    await approveFetcher(guardian, [maya], { fetcherId, kind: 'cab' });

    expect(await school.getPickup(maya)).toMatchObject({ mode: 'cab', fetcherId });
});

test('only the guardian who approved a fetcher edits or removes them', async ({ school }) => {
    const { guardian, coGuardian, maya } = await addFamily(school);
    const fetcherId = await approveFetcher(guardian, [maya]);

    await expect(approveFetcher(coGuardian, [maya], { fetcherId })).rejects.toMatchObject({
        code: 'not_found',
    });
    await expect(coGuardian.call(removeFetcher, { fetcherId })).rejects.toMatchObject({
        code: 'not_found',
    });
});

test('another guardian’s fetcher is listed without the children who are not shared', async ({
    school,
}) => {
    const { guardian, coGuardian, maya } = await addFamily(school);
    const halfSibling = await school.addStudent({ name: 'Tobi Adeyemi', guardians: [coGuardian] });

    await approveFetcher(coGuardian, [maya, halfSibling]);

    expect((await guardian.call(listFetchers)).fetchers).toMatchObject([{ studentIds: [maya.id] }]);
});

test('a step-parent approved for one sibling never has the other on their match card', async ({
    server,
    school,
}) => {
    const family = await addAwaitingStudent(server, school);
    const { staff, guardian, student } = family;
    await addAwaitingSibling(school, family);
    const fetcherId = await approveFetcher(guardian, [student], {
        name: 'Paul Webb',
        relation: 'Stepfather',
    });
    await arrangeFetcher(guardian, [student], fetcherId);

    const card = await verifyHolder(staff, guardian, { fetcherId });

    expect(card.wards.map(({ studentName }) => studentName)).toEqual([student.name]);
});

test.for(['barred', 'view_only'] as const)(
    'a %s person’s name is refused, however it is typed',
    async (kind, { school }) => {
        const { guardian, coGuardian, maya, leo } = await addFamily(school);
        await restrictPerson(school, maya, coGuardian, kind);
        const name = 'Mr. OKAFOR,  Dániel';

        await expect(approveFetcher(guardian, [leo, maya], { name })).rejects.toMatchObject({
            message: RESTRICTED_NAME_MESSAGE,
        });
        await expect(arrangePicker(guardian, [maya], { name })).rejects.toMatchObject({
            message: RESTRICTED_NAME_MESSAGE,
        });
    },
);

test('a fetcher cannot be renamed to a barred person', async ({ school }) => {
    const { guardian, maya } = await addFamily(school);
    const fetcherId = await approveFetcher(guardian, [maya]);
    await restrictPerson(school, maya, { name: 'Victor Hale' });

    await expect(
        approveFetcher(guardian, [maya], { fetcherId, name: 'Victor Hale' }),
    ).rejects.toThrow(RESTRICTED_NAME_MESSAGE);

    expect((await guardian.call(listFetchers)).fetchers).toMatchObject([{ name: 'Ruth Bello' }]);
});

test('removing a fetcher revokes their pass', async ({ server, school }) => {
    const { staff, guardian, student } = await addAwaitingStudent(server, school);
    const fetcherId = await approveFetcher(guardian, [student]);
    await arrangeFetcher(guardian, [student], fetcherId);
    const { pin } = await issuePass(guardian, { fetcherId });

    await guardian.call(removeFetcher, { fetcherId });

    expect(getOutcome(await verifyPin(staff, pin))).toBe('revoked');
});

test('removing a fetcher stops a release from an open match card', async ({ server, school }) => {
    const { staff, guardian, student } = await addAwaitingStudent(server, school);
    const fetcherId = await approveFetcher(guardian, [student]);
    await arrangeFetcher(guardian, [student], fetcherId);
    const card = await verifyHolder(staff, guardian, { fetcherId });

    await guardian.call(removeFetcher, { fetcherId });

    await expect(releaseCard(staff, card)).rejects.toMatchObject({ code: 'conflict' });
    expect(await school.getPickup(student)).toMatchObject({ status: 'awaiting' });
});

test('removing a fetcher tells the other guardian', async ({ school }) => {
    const { guardian, coGuardian, maya } = await addFamily(school);
    const fetcherId = await approveFetcher(guardian, [maya]);

    await guardian.call(removeFetcher, { fetcherId });

    expect((await listNotificationBodies(school, coGuardian)).at(-1)).toContain(
        'can no longer be collected by Ruth Bello',
    );
});

test('removing a fetcher deletes their photo', async ({ school }) => {
    const { guardian, maya } = await addFamily(school);
    const image = sharp({ create: { width: 8, height: 8, channels: 3, background: 'teal' } });
    const { photoId } = await guardian.call(
        photoEndpoints.uploadPhoto,
        {},
        await image.jpeg().toBuffer(),
    );
    const fetcherId = await approveFetcher(guardian, [maya], { photoId });

    await guardian.call(removeFetcher, { fetcherId });

    await expect(guardian.call(photoEndpoints.getPhoto, { photoId })).rejects.toMatchObject({
        code: 'not_found',
    });
});

test('a delayed save does not bring a removed fetcher back', async ({ school }) => {
    const { guardian, maya } = await addFamily(school);
    const fetcherId = await approveFetcher(guardian, [maya]);
    await guardian.call(removeFetcher, { fetcherId });

    await expect(approveFetcher(guardian, [maya], { fetcherId })).rejects.toMatchObject({
        code: 'not_found',
    });
});

test('ending one child’s approval takes only that child off a shared pass', async ({
    server,
    school,
}) => {
    const family = await addAwaitingStudent(server, school);
    const { staff, guardian, student } = family;
    const sibling = await addAwaitingSibling(school, family);
    const fetcherId = await approveFetcher(guardian, [student, sibling]);
    await arrangeFetcher(guardian, [student, sibling], fetcherId);
    const { pin } = await issuePass(guardian, { fetcherId });

    await approveFetcher(guardian, [sibling], { fetcherId });

    const card = requireCard(await verifyPin(staff, pin));
    expect(card.wards.map(({ studentName }) => studentName)).toEqual([sibling.name]);
});

test('approving a child again restores none of the ended plans', async ({ school }) => {
    const { guardian, maya, leo } = await addFamily(school);
    const fetcherId = await approveFetcher(guardian, [maya, leo]);
    await arrangeFetcher(guardian, [maya], fetcherId, addDays(TEST_DATE, 1));
    await guardian.call(plansEndpoints.setWeeklyPlan, {
        studentId: maya.id,
        weekdays: [3],
        mode: 'fetcher',
        fetcherId,
    });

    await approveFetcher(guardian, [leo], { fetcherId });
    await approveFetcher(guardian, [maya, leo], { fetcherId });

    const { upcomingPickups } = await guardian.call(plansEndpoints.getWardPlan, {
        studentId: maya.id,
    });
    expect(new Set(upcomingPickups.map(({ planSource }) => planSource))).toEqual(
        new Set(['default']),
    );
});

test('a fetcher past the limit is refused', async ({ school }) => {
    const { guardian, maya } = await addFamily(school);
    for (let index = 0; index < MAX_FETCHER_COUNT; index++) await approveFetcher(guardian, [maya]);

    await expect(approveFetcher(guardian, [maya])).rejects.toThrow('up to 30 fetchers');
});
