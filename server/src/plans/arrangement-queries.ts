import type { Context } from '../context';
import { sql, type Sql } from '../database/database';
import type { FamilyScope } from './authority';
import { queryStudentIds } from './family-queries';
import type { PlanChoice } from './rules';

export type ArrangementSource = 'arrangement' | 'weekly' | 'default';

/** Returns the students whose arrangement changed, so that a repeated request changes nothing. */
export async function replaceArrangements(
    context: Context,
    { studentIds, guardianId, actor }: FamilyScope,
    date: string,
    { mode, fetcherId }: PlanChoice,
): Promise<string[]> {
    await context.database.query(sql`
        UPDATE arrangements SET state = 'withdrawn'
        WHERE student_id = ANY (${studentIds}) AND date = ${date} AND state IN ('active', 'pending')
            AND (state, source, mode, fetcher_id, guardian_id)
                IS DISTINCT FROM ('active', 'arrangement', ${mode}, ${fetcherId}, ${guardianId})
    `);
    return queryStudentIds(
        context,
        sql`
        INSERT INTO arrangements (student_id, date, mode, fetcher_id, guardian_id, created_by, created_at)
        SELECT unnest(${studentIds}::uuid[]), ${date}, ${mode}, ${fetcherId}, ${guardianId},
            ${actor.userId}, ${context.clock.now()}
        ON CONFLICT (student_id, date) WHERE state = 'active' DO NOTHING
        RETURNING student_id
    `,
    );
}

/** Withdraws active and pending rows, and returns the students who had one. */
export function withdrawArrangements(
    context: Context,
    studentIds: string[],
    date: string,
    sources: ArrangementSource[] = ['arrangement', 'weekly', 'default'],
): Promise<string[]> {
    return queryStudentIds(
        context,
        sql`
        UPDATE arrangements SET state = 'withdrawn'
        WHERE student_id = ANY (${studentIds}) AND date = ${date}
            AND state IN ('active', 'pending') AND source = ANY (${sources})
        RETURNING student_id
    `,
    );
}

/** `filter` refers to columns that arrangements and weekly plans share. Clubs are kept. */
async function removePlans(
    { database }: Context,
    studentIds: string[],
    firstDate: string,
    filter: Sql,
): Promise<void> {
    await database.query(sql`
        WITH withdrawn AS (
            UPDATE arrangements SET state = 'withdrawn'
            WHERE student_id = ANY (${studentIds}) AND date >= ${firstDate}
                AND state IN ('active', 'pending') AND ${filter}
        )
        UPDATE weekly_plans SET mode = NULL, fetcher_id = NULL
        WHERE student_id = ANY (${studentIds}) AND ${filter}
    `);
}

export function removeFetcherPlans(
    context: Context,
    studentIds: string[],
    firstDate: string,
    fetcherId: string,
): Promise<void> {
    return removePlans(context, studentIds, firstDate, sql`fetcher_id = ${fetcherId}`);
}

export function removeWalkPlans(
    context: Context,
    studentIds: string[],
    firstDate: string,
): Promise<void> {
    return removePlans(context, studentIds, firstDate, sql`mode = 'walk'`);
}
