import { DateTime } from 'luxon';
import type { z } from 'zod';
import type { PlanResult, weeklyPlanInputSchema } from '../../../contract/plans';
import type { Context } from '../context';
import { sql } from '../database/database';
import { createFieldError } from '../http/errors';
import { applyPlanChange } from './apply-change';
import { withdrawArrangements } from './arrangement-queries';
import type { FamilyScope } from './authority';
import { queryStudentIds } from './family-queries';
import { assertChoiceAllowed } from './rules';

type WeeklyPlanInput = z.output<typeof weeklyPlanInputSchema>;

function assertClubValid(
    { wards }: FamilyScope,
    { mode, fetcherId, clubName, clubEndTime }: WeeklyPlanInput,
): void {
    if (!clubName && !clubEndTime) return;
    if (!clubName) throw createFieldError('clubName', 'Enter the name of the club.');
    if (!clubEndTime)
        throw createFieldError('clubEndTime', 'Enter the time at which the club ends.');
    if (wards.some((ward) => clubEndTime <= ward.dismissalTime)) {
        throw createFieldError('clubEndTime', 'A club must end after the usual dismissal time.');
    }
    if ((mode === 'bus' || mode === 'cab') && !fetcherId) {
        throw createFieldError(
            'mode',
            'The route leaves before the club ends. Choose another way home.',
        );
    }
}

/** Returns the students whose plan changed, so that a repeated request changes nothing. */
function upsertWeeklyPlans(
    context: Context,
    { studentIds, guardianId, actor }: FamilyScope,
    { weekdays, mode, fetcherId, clubName, clubEndTime }: WeeklyPlanInput,
): Promise<string[]> {
    return queryStudentIds(
        context,
        sql`
        INSERT INTO weekly_plans AS plans (student_id, weekday, mode, fetcher_id, guardian_id,
            club_name, club_end_time, created_by, created_at)
        SELECT student_id, weekday, ${mode}, ${fetcherId}, ${guardianId}, nullif(${clubName}, ''),
            ${clubEndTime}, ${actor.userId}, ${context.clock.now()}
        FROM unnest(${studentIds}::uuid[]) student_id, unnest(${weekdays}::smallint[]) weekday
        ON CONFLICT (student_id, weekday) DO UPDATE
        SET mode = excluded.mode, fetcher_id = excluded.fetcher_id, guardian_id = excluded.guardian_id,
            club_name = excluded.club_name, club_end_time = excluded.club_end_time,
            created_by = excluded.created_by, created_at = excluded.created_at
        WHERE (plans.mode, plans.fetcher_id, plans.guardian_id, plans.club_name, plans.club_end_time)
            IS DISTINCT FROM
            (excluded.mode, excluded.fetcher_id, excluded.guardian_id, excluded.club_name, excluded.club_end_time)
        RETURNING student_id
    `,
    );
}

export async function setWeeklyPlan(
    transaction: Context,
    scope: FamilyScope,
    input: WeeklyPlanInput,
): Promise<PlanResult> {
    const { mode, fetcherId, clubEndTime } = input;
    const { today } = scope.actor;
    const weekdays = [...new Set(input.weekdays)].sort();
    if (mode) await assertChoiceAllowed(transaction, scope, { mode, fetcherId });
    else if (fetcherId) throw createFieldError('mode', 'Choose who will collect.');
    assertClubValid(scope, input);

    async function writePlans(): Promise<string[]> {
        const changedIds = await upsertWeeklyPlans(transaction, scope, { ...input, weekdays });
        if (weekdays.includes(DateTime.fromISO(today).weekday)) {
            // Rows that an earlier late change left for today would otherwise outrank the new plan.
            await withdrawArrangements(transaction, changedIds, today, ['weekly', 'default']);
        }
        return changedIds;
    }

    const hasClub = clubEndTime !== null;
    return applyPlanChange(
        transaction,
        scope,
        { kind: 'weekly_plan_set', weekdays, mode, fetcherId, hasClub },
        writePlans,
    );
}
