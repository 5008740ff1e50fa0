import type { ClassForm, SchoolClass } from '../../../contract/classes';
import type { Context } from '../context';
import { sql } from '../database/database';

/** Orders "2 Maple" before "10 Oak". */
export const CLASS_ORDER = sql`substring(classes.label FROM '[0-9]+')::numeric NULLS FIRST, lower(classes.label)`;

export function listClasses({ database }: Context, schoolId: string): Promise<SchoolClass[]> {
    return database.query(sql`
        SELECT classes.id, classes.label, classes.dismissal_time, classes.team_id, teams.name AS team_name,
            to_json(ARRAY(
                SELECT json_build_object('id', users.id, 'name', users.name)
                FROM class_teachers JOIN users ON users.id = class_teachers.user_id
                WHERE class_teachers.class_id = classes.id
                ORDER BY users.name
            )) AS teachers,
            (SELECT count(*) FROM students WHERE class_id = classes.id AND withdrawn_at IS NULL) AS student_count
        FROM classes
        LEFT JOIN teams ON teams.id = classes.team_id
        WHERE classes.school_id = ${schoolId}
        ORDER BY ${CLASS_ORDER}
    `);
}

/** Returns nothing if `classId` belongs to another school. */
export function upsertClass(
    { database }: Context,
    schoolId: string,
    { classId, label, dismissalTime }: ClassForm,
): Promise<{ id: string } | undefined> {
    return database.queryFirst(sql`
        INSERT INTO classes (id, school_id, label, dismissal_time)
        VALUES (${classId}, ${schoolId}, ${label}, ${dismissalTime})
        ON CONFLICT (id) DO UPDATE SET label = excluded.label, dismissal_time = excluded.dismissal_time
        WHERE classes.school_id = excluded.school_id
        RETURNING id
    `);
}

/** A teacher who stays keeps their row, and with it the record of whether an import added them. */
export async function replaceTeachers(
    { database }: Context,
    { classId, teacherIds }: ClassForm,
): Promise<void> {
    await database.query(sql`
        WITH removed AS (
            DELETE FROM class_teachers WHERE class_id = ${classId} AND user_id <> ALL (${teacherIds})
        )
        INSERT INTO class_teachers (class_id, user_id)
        SELECT ${classId}, unnest(${teacherIds}::uuid[])
        ON CONFLICT DO NOTHING
    `);
}

export async function listClassStudentIds(
    { database }: Context,
    classId: string,
): Promise<string[]> {
    const students = await database.query<{ id: string }>(
        sql`SELECT id FROM students WHERE class_id = ${classId}`,
    );
    return students.map(({ id }) => id);
}

export async function deleteClassRow({ database }: Context, classId: string): Promise<void> {
    await database.query(sql`DELETE FROM classes WHERE id = ${classId}`);
}
