import type { Student, StudentForm, StudentRecord } from '../../../contract/students';
import type { Context } from '../context';
import { sql, type Sql } from '../database/database';

type StudentRow = Student & Pick<StudentRecord, 'teamName' | 'routeName'>;

function selectStudents(
    { database }: Context,
    schoolId: string,
    filter: Sql,
): Promise<StudentRow[]> {
    return database.query(sql`
        SELECT students.id, students.school_id, students.name, students.class_id, students.team_id,
            students.platform_student_id, students.route_id, students.default_mode, students.withdrawn_at,
            coalesce(classes.label, '') AS class_label, build_photo_url(students.photo_id) AS photo_url,
            teams.name AS team_name, routes.name AS route_name,
            ARRAY(
                SELECT users.name
                FROM guardian_links links
                JOIN users ON users.id = links.guardian_id AND users.active
                WHERE links.student_id = students.id AND links.unlinked_at IS NULL
                ORDER BY links.is_primary DESC, users.name
            ) AS guardian_names,
            EXISTS (
                SELECT FROM custody_restrictions WHERE student_id = students.id AND lifted_at IS NULL
            ) AS has_custody_restriction
        FROM students
        LEFT JOIN classes ON classes.id = students.class_id
        LEFT JOIN teams ON teams.id = coalesce(students.team_id, classes.team_id)
        LEFT JOIN routes ON routes.id = students.route_id
        WHERE students.school_id = ${schoolId} AND ${filter}
        ORDER BY split_name_words(students.name), students.id
    `);
}

export function listStudents(context: Context, schoolId: string): Promise<StudentRow[]> {
    return selectStudents(context, schoolId, sql`true`);
}

export async function findStudent(
    context: Context,
    schoolId: string,
    studentId: string,
): Promise<StudentRow | undefined> {
    const [student] = await selectStudents(context, schoolId, sql`students.id = ${studentId}`);
    return student;
}

export async function findStudentByPlatformId(
    context: Context,
    schoolId: string,
    platformStudentId: string,
): Promise<StudentRow | undefined> {
    const filter = sql`students.platform_student_id = ${platformStudentId}`;
    const [student] = await selectStudents(context, schoolId, filter);
    return student;
}

export function listSiblings(
    context: Context,
    schoolId: string,
    studentId: string,
): Promise<StudentRow[]> {
    const filter = sql`students.withdrawn_at IS NULL AND students.id IN (
        SELECT other.student_id
        FROM guardian_links own
        JOIN guardian_links other ON other.guardian_id = own.guardian_id AND other.student_id <> own.student_id
        WHERE own.student_id = ${studentId} AND own.unlinked_at IS NULL AND other.unlinked_at IS NULL
    )`;
    return selectStudents(context, schoolId, filter);
}

/** Serialises changes to these students' links, custody and plans. */
export async function lockStudents(
    { database }: Context,
    schoolId: string,
    studentIds: readonly string[],
): Promise<void> {
    await database.query(sql`
        SELECT FROM students WHERE id = ANY (${studentIds}) AND school_id = ${schoolId}
        ORDER BY id FOR NO KEY UPDATE
    `);
}

/** Returns nothing if `studentId` belongs to another school. */
export function upsertStudent(
    { database }: Context,
    schoolId: string,
    { studentId, name, classId, teamId, platformStudentId, defaultMode }: StudentForm,
): Promise<{ routeId: string | null } | undefined> {
    return database.queryFirst(sql`
        INSERT INTO students (id, school_id, name, class_id, team_id, platform_student_id, default_mode)
        VALUES (${studentId}, ${schoolId}, ${name}, ${classId}, ${teamId},
            nullif(${platformStudentId}, ''), ${defaultMode})
        ON CONFLICT (id) DO UPDATE
        SET name = excluded.name, class_id = excluded.class_id, team_id = excluded.team_id,
            platform_student_id = excluded.platform_student_id, default_mode = excluded.default_mode
        WHERE students.school_id = excluded.school_id
        RETURNING route_id
    `);
}

export async function setWithdrawnAt(
    { database }: Context,
    studentId: string,
    withdrawnAt: Date | null,
): Promise<void> {
    await database.query(
        sql`UPDATE students SET withdrawn_at = ${withdrawnAt} WHERE id = ${studentId}`,
    );
}
