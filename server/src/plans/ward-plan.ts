import {
    MAX_PLANNING_DAYS,
    UPCOMING_DAYS,
    type PlannableWard,
    type UpcomingPickup,
    type WardPlan,
} from '../../../contract/plans';
import { addDays } from '../../../contract/school-time';
import type { Context } from '../context';
import { listApprovedFetchers } from '../fetchers/queries';
import { listStudentPickups } from '../wards/queries';
import { listReportedPickupIds } from './absence-queries';
import { listPlannableWards, type Authority } from './authority';
import { findPendingPlan } from './late-change-queries';
import { getChangeRefusal } from './rules';
import { listFuturePickups, listSchoolDates, listWeeklyPlans } from './schedule-queries';

/** Today's plan is read from the pickup, which also reflects an emergency or a departure. */
async function listTodayPickups(
    context: Context,
    studentId: string,
    today: string,
): Promise<UpcomingPickup[]> {
    const pickups = await listStudentPickups(context, [studentId], today);
    const reportedPickupIds = await listReportedPickupIds(context, [studentId], today);
    return pickups.map((pickup) => {
        const canArrange = getChangeRefusal(pickup) === null;
        return {
            ...pickup,
            isReportedAbsent: reportedPickupIds.includes(pickup.id),
            canArrange,
            canReportAbsence: canArrange && pickup.status === 'scheduled',
        };
    });
}

export async function getWardPlan(
    context: Context,
    authority: Authority,
    ward: PlannableWard,
): Promise<WardPlan> {
    const { schoolId, today } = authority.actor;
    const wards = listPlannableWards(authority);
    const schoolDates = await listSchoolDates(
        context,
        schoolId,
        today,
        addDays(today, MAX_PLANNING_DAYS),
    );
    const futureDates = schoolDates.filter((date) => date > today);
    return {
        guardianName: authority.guardianName,
        ward,
        siblings: wards.filter(({ id }) => id !== ward.id),
        fetchers: await listApprovedFetchers(
            context,
            wards.map(({ id }) => id),
        ),
        schoolDates,
        weeklyPlans: await listWeeklyPlans(context, ward.id),
        upcomingPickups: [
            ...(await listTodayPickups(context, ward.id, today)),
            ...(await listFuturePickups(
                context,
                ward.id,
                futureDates,
                addDays(today, UPCOMING_DAYS),
            )),
        ],
        pendingPlan: await findPendingPlan(context, ward.id, today),
    };
}
