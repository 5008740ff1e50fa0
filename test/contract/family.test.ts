import { randomUUID } from 'node:crypto';
import { expect } from 'vitest';
import { fetchersEndpoints } from '../../contract/fetchers';
import { lateChangesEndpoints } from '../../contract/late-changes';
import { plansEndpoints } from '../../contract/plans';
import { wardsEndpoints } from '../../contract/wards';
import { TEST_DATE } from '../support/test-clock';
import { describeContract } from './targets';

const GRANDMOTHER = { name: 'Ruth Bello', relation: 'Grandmother', kind: 'approved' } as const;

describeContract((test) => {
    test('a guardian’s wards come with today’s pickups', async ({
        target: { callers, studentId, pickupId },
    }) => {
        const wards = await callers.guardian(wardsEndpoints.listWards);

        expect(wards.find(({ id }) => id === studentId)).toMatchObject({
            name: 'Maya Okafor',
            classLabel: '2 Maple',
            pickup: { id: pickupId, status: 'scheduled' },
        });
    });

    test('an arrival before a release is a conflict', async ({
        target: { callers, studentId },
    }) => {
        await expect(
            callers.guardian(wardsEndpoints.confirmArrival, { studentId }),
        ).rejects.toMatchObject({ code: 'conflict' });
    });

    test('a reported absence is on the timeline', async ({ target: { callers, studentId } }) => {
        await callers.guardian(plansEndpoints.reportAbsence, {
            studentIds: [studentId],
            date: TEST_DATE,
        });

        expect(await callers.guardian(wardsEndpoints.listWardEvents, { studentId })).toMatchObject([
            { move: 'cancel', outcome: 'absent' },
        ]);
    });

    test('an approved fetcher can be today’s plan', async ({ target: { callers, studentId } }) => {
        const ids = { fetcherId: randomUUID(), studentIds: [studentId] };
        await callers.guardian(fetchersEndpoints.saveFetcher, { ...GRANDMOTHER, ...ids });

        await callers.guardian(plansEndpoints.arrangePickup, {
            ...ids,
            date: TEST_DATE,
            mode: 'fetcher',
        });

        const { upcomingPickups } = await callers.guardian(plansEndpoints.getWardPlan, {
            studentId,
        });
        expect(upcomingPickups[0]).toMatchObject({
            planSource: 'arrangement',
            collectorName: 'Ruth Bello',
        });
    });

    test('a one-time picker is today’s plan but not an approved fetcher', async ({
        target: { callers, studentId },
    }) => {
        const ids = { fetcherId: randomUUID(), studentIds: [studentId] };

        await callers.guardian(plansEndpoints.arrangeOneTimePicker, {
            ...GRANDMOTHER,
            ...ids,
            date: TEST_DATE,
        });

        const { upcomingPickups, fetchers } = await callers.guardian(plansEndpoints.getWardPlan, {
            studentId,
        });
        expect(upcomingPickups[0]).toMatchObject({ mode: 'one_time', fetcherId: ids.fetcherId });
        expect(fetchers).toEqual([]);
    });

    test('a removed fetcher is not listed', async ({ target: { callers, studentId } }) => {
        const fetcherId = randomUUID();
        await callers.guardian(fetchersEndpoints.saveFetcher, {
            ...GRANDMOTHER,
            fetcherId,
            studentIds: [studentId],
        });

        await callers.guardian(fetchersEndpoints.removeFetcher, { fetcherId });

        expect(await callers.guardian(fetchersEndpoints.listFetchers)).toMatchObject({
            fetchers: [],
        });
    });

    test('no change waits at a school without a cut-off', async ({ target: { callers } }) => {
        expect(await callers.admin(lateChangesEndpoints.listLateChanges)).toEqual([]);
    });
});
