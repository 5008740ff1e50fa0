import type { PlannableWard } from '../../../contract/plans';
import type { Context } from '../context';
import { sql, type Sql } from '../database/database';

export type GuardianWard = PlannableWard & { mayCollect: boolean };

/** Runs a statement whose rows have a `student_id`, and returns each id once. */
export async function queryStudentIds({ database }: Context, statement: Sql): Promise<string[]> {
    const rows = await database.query<{ studentId: string }>(statement);
    return [...new Set(rows.map(({ studentId }) => studentId))];
}

export function findGuardian(
    { database }: Context,
    schoolId: string,
    guardianId: string,
): Promise<{ name: string } | undefined> {
    return database.queryFirst(sql`
        SELECT name FROM users
        WHERE id = ${guardianId} AND school_id = ${schoolId} AND role = 'guardian' AND active
    `);
}

export function listGuardianWards(
    { database }: Context,
    guardianId: string,
): Promise<GuardianWard[]> {
    return database.query(sql`
        SELECT students.id, students.name, students.default_mode, routes.name AS route_name,
            coalesce(classes.dismissal_time, schools.dismissal_time) AS dismissal_time, access.may_collect,
            (
                SELECT json_build_object('guardianName', users.name, 'givenAt', consents.created_at)
                FROM valid_walker_consents consents
                JOIN users ON users.id = consents.guardian_id
                WHERE consents.student_id = students.id
                ORDER BY consents.created_at
                LIMIT 1
            ) AS walker_consent
        FROM guardian_access access
        JOIN students ON students.id = access.student_id AND students.withdrawn_at IS NULL
        JOIN schools ON schools.id = students.school_id
        LEFT JOIN classes ON classes.id = students.class_id
        LEFT JOIN routes ON routes.id = students.route_id
        WHERE access.guardian_id = ${guardianId}
        ORDER BY students.name, students.id
    `);
}
