import type { Context } from '../context';
import { sql } from '../database/database';
import type { FamilyScope } from './authority';
import { queryStudentIds } from './family-queries';

/** Returns the students who were not already reported absent. */
export function insertAbsences(
    context: Context,
    { studentIds, guardianId, actor }: FamilyScope,
    date: string,
): Promise<string[]> {
    return queryStudentIds(
        context,
        sql`
        INSERT INTO absences (student_id, date, guardian_id, created_by, created_at)
        SELECT unnest(${studentIds}::uuid[]), ${date}, ${guardianId}, ${actor.userId}, ${context.clock.now()}
        ON CONFLICT DO NOTHING
        RETURNING student_id
    `,
    );
}

export function deleteAbsences(
    context: Context,
    studentIds: string[],
    date: string,
): Promise<string[]> {
    return queryStudentIds(
        context,
        sql`DELETE FROM absences WHERE student_id = ANY (${studentIds}) AND date = ${date} RETURNING student_id`,
    );
}

/** Pickups that are absent on the family's word. After a clock-in, an absence is the school's. */
export async function listReportedPickupIds(
    { database }: Context,
    studentIds: string[],
    date: string,
): Promise<string[]> {
    const rows = await database.query<{ id: string }>(sql`
        SELECT pickups.id
        FROM pickups
        JOIN absences USING (student_id, date)
        WHERE student_id = ANY (${studentIds}) AND date = ${date} AND pickups.outcome = 'absent'
            AND 'scheduled' = (
                SELECT from_status FROM pickup_events WHERE pickup_id = pickups.id ORDER BY id DESC LIMIT 1
            )
    `);
    return rows.map(({ id }) => id);
}

export function listAbsentStudentIds(
    context: Context,
    studentIds: string[],
    date: string,
): Promise<string[]> {
    return queryStudentIds(
        context,
        sql`SELECT student_id FROM absences WHERE student_id = ANY (${studentIds}) AND date = ${date}`,
    );
}
