import type { UpcomingPickup, WeeklyPlan } from '../../../contract/plans';
import type { Context } from '../context';
import { sql } from '../database/database';

/** The fetcher, route or guardian named by a relation `plan` that has the columns of `arrangements`. */
export const PLAN_COLLECTOR_NAME = sql`
    CASE
        WHEN plan.fetcher_id IS NOT NULL THEN (SELECT name FROM fetchers WHERE id = plan.fetcher_id)
        WHEN plan.mode IN ('bus', 'cab') THEN (
            SELECT routes.name FROM students JOIN routes ON routes.id = students.route_id
            WHERE students.id = plan.student_id
        )
        WHEN plan.mode = 'guardian' THEN (SELECT name FROM users WHERE id = plan.guardian_id)
    END`;

/** Both bounds are included. */
export async function listSchoolDates(
    { database }: Context,
    schoolId: string,
    firstDate: string,
    lastDate: string,
): Promise<string[]> {
    const rows = await database.query<{ date: string }>(sql`
        SELECT ${firstDate}::date + day_offset AS date
        FROM generate_series(0, ${lastDate}::date - ${firstDate}::date) day_offset
        WHERE is_school_day(${schoolId}, ${firstDate}::date + day_offset)
        ORDER BY day_offset
    `);
    return rows.map(({ date }) => date);
}

/** A plan that has lapsed is listed with a null mode, since the default mode is what applies. */
export function listWeeklyPlans({ database }: Context, studentId: string): Promise<WeeklyPlan[]> {
    return database.query(sql`
        SELECT plan.weekday, plan.club_name, plan.club_end_time, valid.*
        FROM weekly_plans plan
        LEFT JOIN LATERAL (
            SELECT plan.mode, plan.fetcher_id, ${PLAN_COLLECTOR_NAME} AS collector_name
            FROM validate_plan(plan.student_id, plan.mode, plan.fetcher_id, plan.guardian_id)
            WHERE is_valid
        ) valid ON true
        WHERE plan.student_id = ${studentId} AND (valid.mode IS NOT NULL OR plan.club_name IS NOT NULL)
        ORDER BY plan.weekday
    `);
}

/** The plan for each of `dates`. One after `lastRoutineDate` needs an arrangement or an absence. */
export function listFuturePickups(
    { database }: Context,
    studentId: string,
    dates: string[],
    lastRoutineDate: string,
): Promise<UpcomingPickup[]> {
    return database.query(sql`
        SELECT plan.date, plan.source AS plan_source, plan.mode, plan.fetcher_id, plan.club_name,
            plan.dismissal_at, ${PLAN_COLLECTOR_NAME} AS collector_name,
            absences.date IS NOT NULL AS is_reported_absent,
            absences.date IS NULL AS can_arrange, absences.date IS NULL AS can_report_absence
        FROM (
            SELECT ${studentId}::uuid AS student_id, date, resolved.*
            FROM unnest(${dates}::date[]) date, resolve_plan(${studentId}, date) resolved
        ) plan
        LEFT JOIN absences USING (student_id, date)
        WHERE plan.date <= ${lastRoutineDate} OR plan.source = 'arrangement' OR absences.date IS NOT NULL
        ORDER BY plan.date
    `);
}
