import type { Context } from '../context';
import { sql, type Sql } from '../database/database';

/** Selects a `Snapshot` as JSON text. Every list is ordered, so that equal data has an equal hash. */
function buildSnapshotSql(schoolId: string): Sql {
    return sql`
        WITH class_rows AS (
            SELECT id, label FROM classes WHERE school_id = ${schoolId} ORDER BY id
        ),
        student_rows AS (
            SELECT id, name, class_id AS "classId", platform_student_id AS "platformId",
                is_imported AS "isImported",
                CASE
                    WHEN withdrawn_at IS NULL THEN 'enrolled'
                    WHEN withdrawn_at = import_withdrawn_at THEN 'withdrawn_by_import'
                    ELSE 'withdrawn_by_office'
                END AS state,
                EXISTS (
                    SELECT FROM custody_restrictions WHERE student_id = students.id AND lifted_at IS NULL
                ) AS "hasRestriction"
            FROM students
            WHERE school_id = ${schoolId}
            ORDER BY id
        ),
        user_rows AS (
            SELECT id, role, name, email, phone, platform_user_id AS "platformId", active AS "isActive",
                (SELECT email FROM accounts WHERE id = users.auth_id) AS "accountEmail"
            FROM users
            WHERE school_id = ${schoolId} AND erased_at IS NULL
            ORDER BY active DESC, auth_id IS NULL, id
        ),
        link_rows AS (
            SELECT student_id AS "studentId", guardian_id AS "guardianId",
                source = 'import' AS "isImported", unlinked_at IS NOT NULL AS "isUnlinked"
            FROM guardian_links
            WHERE student_id IN (SELECT id FROM students WHERE school_id = ${schoolId})
            ORDER BY student_id, guardian_id
        ),
        class_teacher_rows AS (
            SELECT class_id AS "classId", user_id AS "userId", source = 'import' AS "isImported"
            FROM class_teachers
            WHERE class_id IN (SELECT id FROM classes WHERE school_id = ${schoolId})
            ORDER BY class_id, user_id
        ),
        snapshot AS MATERIALIZED (
            SELECT json_build_object(
                'platformSchoolId', platform_school_id,
                'classes', ARRAY(SELECT class_rows FROM class_rows),
                'students', ARRAY(SELECT student_rows FROM student_rows),
                'users', ARRAY(SELECT user_rows FROM user_rows),
                'links', ARRAY(SELECT link_rows FROM link_rows),
                'classTeachers', ARRAY(SELECT class_teacher_rows FROM class_teacher_rows)
            )::text AS snapshot_json
            FROM schools
            WHERE id = ${schoolId}
        )
        SELECT snapshot_json, encode(sha256(convert_to(snapshot_json, 'UTF8')), 'hex') AS snapshot_hash
        FROM snapshot
    `;
}

export function getSnapshot(
    { database }: Context,
    schoolId: string,
): Promise<{ snapshotJson: string; snapshotHash: string }> {
    return database.queryOne(buildSnapshotSql(schoolId));
}

export async function getSnapshotHash({ database }: Context, schoolId: string): Promise<string> {
    const { snapshotHash } = await database.queryOne<{ snapshotHash: string }>(
        sql`SELECT snapshot_hash FROM (${buildSnapshotSql(schoolId)}) hashed`,
    );
    return snapshotHash;
}
