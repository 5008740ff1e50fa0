import type { LateChange } from '../../../contract/late-changes';
import { OPEN_STATUSES } from '../../../contract/pickup-status';
import type { PlanSummary } from '../../../contract/plans';
import type { Context } from '../context';
import { sql } from '../database/database';
import { PICKUP_ROWS } from '../pickups/queries';
import { queryStudentIds } from './family-queries';
import type { PlanChoice } from './rules';
import { PLAN_COLLECTOR_NAME } from './schedule-queries';

type ArrangementState = 'active' | 'pending' | 'declined' | 'withdrawn';

export type ArrangementRow = PlanChoice & {
    id: string;
    studentId: string;
    date: string;
    state: ArrangementState;
    createdBy: string;
};

/**
 * A subquery of the changes that are waiting for the office. A request lapses once the pickup is
 * over, or with its guardian's right to collect.
 */
export const LATE_CHANGE_ROWS = sql`(
    SELECT plan.id, plan.student_id, plan.date, plan.created_by, plan.created_at, pickups.id AS pickup_id,
        json_build_object('mode', plan.mode, 'fetcherId', plan.fetcher_id, 'collectorName', ${PLAN_COLLECTOR_NAME})
            AS requested_plan
    FROM arrangements plan
    JOIN pickups USING (student_id, date)
    WHERE plan.state = 'pending' AND pickups.status = ANY (${OPEN_STATUSES}) AND (
        SELECT may_collect FROM guardian_access WHERE student_id = plan.student_id AND guardian_id = plan.created_by
    )
)`;

export function listLateChanges(
    { database }: Context,
    schoolId: string,
    date: string,
): Promise<LateChange[]> {
    return database.query(sql`
        SELECT late_changes.id, late_changes.student_id, students.name AS student_name,
            build_photo_url(students.photo_id) AS student_photo_url, classes.label AS class_label,
            users.name AS guardian_name, users.phone AS guardian_phone,
            late_changes.requested_plan, late_changes.created_at AS requested_at,
            json_build_object(
                'mode', pickups.mode, 'fetcherId', pickups.fetcher_id, 'collectorName', pickups.collector_name
            ) AS current_plan
        FROM ${LATE_CHANGE_ROWS} late_changes
        JOIN ${PICKUP_ROWS} pickups ON pickups.id = late_changes.pickup_id
        JOIN students ON students.id = late_changes.student_id
        LEFT JOIN classes ON classes.id = students.class_id
        JOIN users ON users.id = late_changes.created_by
        WHERE late_changes.date = ${date} AND students.school_id = ${schoolId}
        ORDER BY late_changes.created_at, students.name
    `);
}

export async function findPendingPlan(
    { database }: Context,
    studentId: string,
    date: string,
): Promise<PlanSummary | null> {
    const row = await database.queryFirst<{ requestedPlan: PlanSummary }>(sql`
        SELECT requested_plan FROM ${LATE_CHANGE_ROWS} late_changes
        WHERE student_id = ${studentId} AND date = ${date}
    `);
    return row?.requestedPlan ?? null;
}

export function findArrangement(
    { database }: Context,
    schoolId: string,
    arrangementId: string,
): Promise<ArrangementRow | undefined> {
    return database.queryFirst(sql`
        SELECT arrangements.id, student_id, date, mode, fetcher_id, state, created_by
        FROM arrangements
        JOIN students ON students.id = arrangements.student_id
        WHERE arrangements.id = ${arrangementId} AND students.school_id = ${schoolId}
    `);
}

export async function activateArrangement(
    { database }: Context,
    { id, studentId, date }: ArrangementRow,
): Promise<void> {
    await database.query(sql`
        UPDATE arrangements SET state = 'withdrawn'
        WHERE student_id = ${studentId} AND date = ${date} AND state = 'active'
    `);
    await database.query(sql`UPDATE arrangements SET state = 'active' WHERE id = ${id}`);
}

export async function declineArrangement(
    { database }: Context,
    arrangementId: string,
): Promise<void> {
    await database.query(
        sql`UPDATE arrangements SET state = 'declined' WHERE id = ${arrangementId}`,
    );
}

export function withdrawPendingArrangements(
    context: Context,
    studentIds: string[],
    date: string,
): Promise<string[]> {
    return queryStudentIds(
        context,
        sql`
        UPDATE arrangements SET state = 'withdrawn'
        WHERE student_id = ANY (${studentIds}) AND date = ${date} AND state = 'pending'
        RETURNING student_id
    `,
    );
}
