import type { Context } from '../context';
import { sql, type Sql } from '../database/database';

// These fragments refer to a row aliased `plan`.
const COLLECTING_GUARDIAN_IDS = sql`ARRAY(
    SELECT guardian_id FROM guardian_access WHERE student_id = plan.student_id AND may_collect
)`;

const HAS_LAPSED_GUARDIAN = sql`(
    plan.guardian_id IS NOT NULL AND plan.guardian_id <> ALL (${COLLECTING_GUARDIAN_IDS})
)`;

const IS_LAPSED_REQUEST = sql`(plan.state = 'pending' AND plan.created_by <> ALL (${COLLECTING_GUARDIAN_IDS}))`;

const HAS_LAPSED_FETCHER = sql`(plan.fetcher_id IS NOT NULL AND plan.fetcher_id <> ALL (ARRAY(
    SELECT fetcher_id FROM fetcher_access WHERE student_id = plan.student_id
)))`;

function buildToday({ clock }: Context, schoolId: string): Sql {
    return sql`(
        SELECT (${clock.now()}::timestamptz AT TIME ZONE timezone)::date FROM schools WHERE id = ${schoolId}
    )`;
}

/** Returns the students who lost a plan. A club stays, because the child still attends it. */
export function withdrawLapsedPlans(
    context: Context,
    schoolId: string,
    studentIds: readonly string[],
): Promise<{ id: string; name: string }[]> {
    const today = buildToday(context, schoolId);
    const isInScope = sql`plan.student_id = ANY (${studentIds})`;
    const hasLapsed = sql`(${HAS_LAPSED_GUARDIAN} OR ${HAS_LAPSED_FETCHER})`;
    return context.database.query(sql`
        WITH withdrawn_arrangements AS (
            UPDATE arrangements plan SET state = 'withdrawn'
            WHERE ${isInScope} AND date >= ${today} AND state IN ('active', 'pending')
                AND (${hasLapsed} OR ${IS_LAPSED_REQUEST})
            RETURNING student_id
        ), cleared_weekdays AS (
            UPDATE weekly_plans plan SET mode = NULL, fetcher_id = NULL
            WHERE ${isInScope} AND ${hasLapsed} AND mode IS NOT NULL
            RETURNING student_id
        ), deleted_consents AS (
            DELETE FROM walker_consents plan WHERE ${isInScope} AND ${HAS_LAPSED_GUARDIAN}
            RETURNING student_id
        ), deleted_absences AS (
            DELETE FROM absences plan WHERE ${isInScope} AND ${HAS_LAPSED_GUARDIAN} AND date > ${today}
            RETURNING student_id
        )
        SELECT id, name FROM students
        WHERE id IN (
            TABLE withdrawn_arrangements UNION TABLE cleared_weekdays
            UNION TABLE deleted_consents UNION TABLE deleted_absences
        )
    `);
}

/** A pass covers siblings too, so it stays while its holder and issuer may both collect any child. */
export async function revokeLapsedPasses(
    context: Context,
    schoolId: string,
    studentIds: readonly string[],
): Promise<void> {
    await context.database.query(sql`
        UPDATE passes SET revoked_at = ${context.clock.now()}
        WHERE revoked_at IS NULL
            AND date >= ${buildToday(context, schoolId)}
            AND holder_id = ANY (ARRAY(
                SELECT guardian_id FROM guardian_links WHERE student_id = ANY (${studentIds})
                UNION
                SELECT fetcher_id FROM fetcher_approvals WHERE student_id = ANY (${studentIds})
            ))
            AND NOT EXISTS (SELECT FROM guardian_access WHERE guardian_id = passes.holder_id AND may_collect)
            AND NOT EXISTS (
                SELECT FROM fetcher_access plan
                JOIN users issuer ON issuer.id = passes.issued_by
                WHERE plan.fetcher_id = passes.holder_id
                    AND (issuer.role <> 'guardian' OR issuer.id = ANY (${COLLECTING_GUARDIAN_IDS}))
            )
    `);
}

export async function deleteLapsedApprovals(
    { database }: Context,
    studentIds: readonly string[],
): Promise<void> {
    await database.query(sql`
        DELETE FROM fetcher_approvals plan WHERE student_id = ANY (${studentIds}) AND ${HAS_LAPSED_FETCHER}
    `);
}

/** Includes barred guardians, whom `guardian_access` leaves out. */
export async function listLinkedGuardianIds(
    { database }: Context,
    studentIds: readonly string[],
): Promise<string[]> {
    const links = await database.query<{ guardianId: string }>(sql`
        SELECT DISTINCT guardian_id FROM guardian_links
        WHERE student_id = ANY (${studentIds}) AND unlinked_at IS NULL
    `);
    return links.map(({ guardianId }) => guardianId);
}
