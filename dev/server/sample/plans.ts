import { randomUUID } from 'node:crypto';
import { DateTime } from 'luxon';
import type { z } from 'zod';
import { fetchersEndpoints, type fetcherDetailsSchema } from '../../../contract/fetchers';
import { plansEndpoints } from '../../../contract/plans';
import { addDays } from '../../../contract/school-time';
import type { Person } from '../../support/school-builder';
import type { NewSample } from './types';

const EVERY_WEEKDAY = [1, 2, 3, 4, 5, 6, 7];

async function addFetcher(
    guardian: Person,
    details: z.input<typeof fetcherDetailsSchema>,
): Promise<string> {
    const fetcherId = randomUUID();
    await guardian.call(fetchersEndpoints.saveFetcher, { ...details, fetcherId });
    return fetcherId;
}

/** Plans only later days, so that the test guardian's own pass is the plan for today. */
async function seedTestFamily({
    school,
    logins: { guardian },
    wards,
    coGuardian,
}: NewSample): Promise<void> {
    const { maya, leo, ada } = wards;
    const today = school.getToday();
    const getWeekdayAfter = (dayCount: number): number =>
        DateTime.fromISO(addDays(today, dayCount)).weekday;

    const grandmotherId = await addFetcher(guardian, {
        name: 'Ruth Bello',
        relation: 'Grandmother',
        kind: 'approved',
        studentIds: Object.values(wards).map(({ id }) => id),
    });
    const cabId = await addFetcher(guardian, {
        name: 'Tom Reid',
        relation: 'City Cabs, 7KX 214',
        kind: 'cab',
        studentIds: [maya.id, leo.id],
    });
    await addFetcher(coGuardian, {
        name: 'Chidi Eze',
        relation: 'Uncle',
        kind: 'approved',
        studentIds: [ada.id],
    });

    await guardian.call(plansEndpoints.setWeeklyPlan, {
        studentId: maya.id,
        weekdays: [getWeekdayAfter(1)],
        mode: 'fetcher',
        fetcherId: grandmotherId,
    });
    await guardian.call(plansEndpoints.setWeeklyPlan, {
        studentId: maya.id,
        weekdays: [getWeekdayAfter(3)],
        mode: null,
        clubName: 'Chess club',
        clubEndTime: '16:30',
    });
    await guardian.call(plansEndpoints.arrangePickup, {
        studentIds: [maya.id, leo.id],
        date: addDays(today, 2),
        mode: 'cab',
        fetcherId: cabId,
    });
}

async function seedOtherFamilies({
    school,
    awaitingFamilies,
    scheduledFamilies,
}: NewSample): Promise<void> {
    const [changedFamily] = awaitingFamilies;
    const [walkingFamily] = scheduledFamilies;
    if (!changedFamily || !walkingFamily)
        throw new Error('awaitingFamilies or scheduledFamilies is empty');

    const studentIds = [changedFamily.student.id];
    await changedFamily.guardian.call(plansEndpoints.arrangePickup, {
        studentIds,
        date: school.getToday(),
        mode: 'fetcher',
        fetcherId: await addFetcher(changedFamily.guardian, {
            name: 'Paolo Ricci',
            relation: 'Grandfather',
            kind: 'approved',
            studentIds,
        }),
    });

    const studentId = walkingFamily.student.id;
    await walkingFamily.guardian.call(plansEndpoints.giveWalkerConsent, { studentId });
    await walkingFamily.guardian.call(plansEndpoints.setWeeklyPlan, {
        studentId,
        weekdays: EVERY_WEEKDAY,
        mode: 'walk',
    });
}

export async function seedPlans(sample: NewSample): Promise<void> {
    await seedTestFamily(sample);
    await seedOtherFamilies(sample);
}
