import type { Contact } from '../../../contract/messages';
import type { Context } from '../context';
import { sql, type Sql } from '../database/database';
import type { Actor } from '../session/authenticate';
import { selectCounterparts, type ThreadRow } from './thread-queries';

export const OFFICE_NAME = 'School office';

/** Each ward's teachers, then their drivers, then other guardians. */
function selectContactsOfGuardian(guardianId: string, now: Date): Sql {
    return sql`
        WITH wards AS (
            SELECT students.id, students.name, classes.label AS class_label
            FROM guardian_access
            JOIN students ON students.id = student_id AND students.withdrawn_at IS NULL
            LEFT JOIN classes ON classes.id = students.class_id
            WHERE guardian_id = ${guardianId}
        )
        SELECT 1 AS rank, wards.id AS student_id, NULL::uuid AS person_id,
            CASE WHEN is_office THEN ${OFFICE_NAME} ELSE teachers.names END AS name,
            CASE WHEN is_office THEN 'About ' ELSE 'Teacher of ' END || wards.name AS description
        FROM wards
        CROSS JOIN LATERAL (
            SELECT is_office, string_agg(users.name, ', ' ORDER BY users.name) AS names
            FROM student_teachers JOIN users ON users.id = user_id
            WHERE student_id = wards.id GROUP BY is_office
        ) teachers
        UNION ALL
        SELECT 2, wards.id, users.id, users.name, 'Driver of ' || wards.name || ' · ' || drivers.route_name
        FROM wards
        JOIN guardian_access ON student_id = wards.id AND guardian_id = ${guardianId} AND may_collect
        CROSS JOIN list_student_drivers(wards.id, ${now}) drivers
        JOIN users ON users.id = drivers.user_id
        UNION ALL (
            SELECT DISTINCT ON (peer_id) 3, NULL::uuid, peer_id, users.name,
                CASE WHEN is_co_guardian THEN 'Guardian of ' || wards.name ELSE 'Guardian in ' || wards.class_label END
            FROM guardian_contacts
            JOIN wards ON wards.id = student_id
            JOIN users ON users.id = peer_id
            WHERE guardian_id = ${guardianId}
            ORDER BY peer_id, is_co_guardian DESC, wards.name
        )
        ORDER BY rank, name, description`;
}

/** The guardians that match `condition`, with those of the actor's own classes first. */
function selectGuardiansWhere(actor: Actor, condition: Sql): Sql {
    return sql`
        SELECT students.id AS student_id, users.id AS person_id, users.name,
            concat_ws(' · ', access.relation || ' of ' || students.name, classes.label,
                CASE WHEN users.auth_id IS NULL THEN 'Has not joined yet' END) AS description
        FROM students
        JOIN guardian_access access ON access.student_id = students.id
        JOIN users ON users.id = access.guardian_id
        LEFT JOIN classes ON classes.id = students.class_id
        LEFT JOIN class_teachers own ON own.class_id = students.class_id AND own.user_id = ${actor.userId}
        WHERE students.school_id = ${actor.schoolId} AND students.withdrawn_at IS NULL
            AND students.id <> ALL (${actor.restrictedStudentIds}) AND ${condition}
        ORDER BY own.user_id NULLS LAST, students.name, users.name`;
}

export function listContacts({ database, clock }: Context, actor: Actor): Promise<Contact[]> {
    if (actor.role === 'guardian')
        return database.query(selectContactsOfGuardian(actor.userId, clock.now()));
    const isGuardianOfRider = sql`access.may_collect AND students.id IN (
        SELECT student_id FROM pickups
        WHERE school_id = ${actor.schoolId} AND date = ${actor.today} AND route_id = ANY (ARRAY(
            SELECT id FROM routes
            WHERE school_id = ${actor.schoolId} AND get_route_driver_id(id, ${actor.today}) = ${actor.userId}
        ))
    )`;
    return database.query(
        selectGuardiansWhere(actor, actor.role === 'driver' ? isGuardianOfRider : sql`true`),
    );
}

export function getStudentTeachers(
    { database }: Context,
    studentId: string,
): Promise<Pick<ThreadRow, 'counterparts' | 'officePhone'>> {
    const teacherIds = sql`ARRAY(SELECT user_id FROM student_teachers WHERE student_id = ${studentId})`;
    return database.queryOne(sql`
        SELECT ${selectCounterparts(teacherIds)} AS counterparts, schools.office_phone
        FROM students JOIN schools ON schools.id = students.school_id
        WHERE students.id = ${studentId}
    `);
}
