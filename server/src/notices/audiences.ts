import {
    ID_FIELD_BY_AUDIENCE,
    type Audience,
    type AudienceOption,
    type NewNotice,
} from '../../../contract/notices';
import type { Context } from '../context';
import { sql, type Sql } from '../database/database';
import type { Recipient } from '../notifications/send';

const STUDENT_COLUMN_BY_AUDIENCE: Record<Audience, Sql> = {
    student: sql`students.id`,
    class: sql`students.class_id`,
    route: sql`students.route_id`,
    school: sql`students.school_id`,
};

function selectAudienceOptions(schoolId: string): Sql {
    return sql`
        SELECT 'student' AS audience, students.id, students.name, classes.label AS description
        FROM students LEFT JOIN classes ON classes.id = students.class_id
        WHERE students.school_id = ${schoolId} AND students.withdrawn_at IS NULL
        UNION ALL
        SELECT 'class', id, label, NULL FROM classes WHERE school_id = ${schoolId}
        UNION ALL
        SELECT 'route', id, name, vehicle FROM routes WHERE school_id = ${schoolId} AND deleted_at IS NULL
        UNION ALL
        SELECT 'school', id, name, NULL FROM schools WHERE id = ${schoolId}`;
}

export function listAudienceOptions(
    { database }: Context,
    schoolId: string,
): Promise<AudienceOption[]> {
    return database.query(sql`${selectAudienceOptions(schoolId)} ORDER BY name`);
}

export function findAudienceOption(
    { database }: Context,
    schoolId: string,
    notice: NewNotice,
): Promise<AudienceOption | undefined> {
    const id =
        notice.audience === 'school' ? schoolId : notice[ID_FIELD_BY_AUDIENCE[notice.audience]];
    return database.queryFirst(sql`
        SELECT * FROM (${selectAudienceOptions(schoolId)}) options WHERE audience = ${notice.audience} AND id = ${id}
    `);
}

/** A route's notice tells how a child travels, which a guardian who may not collect must not learn. */
export function reachesViewOnlyGuardians(audience: Audience): boolean {
    return audience !== 'route';
}

/** Each guardian once, with one of their wards in the audience. */
export function listAudienceGuardians(
    { database }: Context,
    { audience, id }: AudienceOption,
): Promise<Recipient[]> {
    return database.query(sql`
        SELECT DISTINCT ON (guardian_id) guardian_id AS user_id, student_id
        FROM students
        JOIN guardian_access ON student_id = students.id
        WHERE ${STUDENT_COLUMN_BY_AUDIENCE[audience]} = ${id}
            AND students.withdrawn_at IS NULL
            AND (may_collect OR ${reachesViewOnlyGuardians(audience)})
        ORDER BY guardian_id, students.name
    `);
}
