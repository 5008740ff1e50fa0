import type { Pickup } from '../../../contract/pickups';
import type { CollectableWard, Ward } from '../../../contract/wards';
import type { Context } from '../context';
import { sql } from '../database/database';
import { listPickups, PICKUP_ROWS, type NamedPickup } from '../pickups/queries';
import { LATE_CHANGE_ROWS } from '../plans/late-change-queries';

type WardRow = Pickup &
    Omit<CollectableWard, 'id' | 'mayCollect' | 'pickup'> & {
        wardId: string;
        wardSchoolId: string;
        today: string;
        mayCollect: boolean;
        hasPickup: boolean;
    };

/** The rows hold every field. `wardSchema` strips those that a view-only guardian may not see. */
export async function listAccountWards(
    { database, clock }: Context,
    authId: string,
): Promise<Ward[]> {
    const rows = await database.query<WardRow>(sql`
        SELECT pickups.*, pickups.id IS NOT NULL AS has_pickup, students.id AS ward_id,
            students.school_id AS ward_school_id, students.name, classes.label AS class_label,
            build_photo_url(students.photo_id) AS photo_url, access.guardian_id, access.may_collect,
            local.today,
            (
                SELECT json_build_object('name', collector_name, 'relation', collector_relation,
                    'isRestricted', is_restricted)
                FROM releases WHERE pickup_id = pickups.id AND undone_at IS NULL
            ) AS collected_by,
            (
                SELECT requested_plan FROM ${LATE_CHANGE_ROWS} late_changes
                WHERE student_id = students.id AND date = local.today
            ) AS pending_plan
        FROM users
        JOIN schools ON schools.id = users.school_id
        CROSS JOIN LATERAL (SELECT (${clock.now()}::timestamptz AT TIME ZONE schools.timezone)::date) local (today)
        JOIN guardian_access access ON access.guardian_id = users.id
        JOIN students ON students.id = access.student_id
        LEFT JOIN classes ON classes.id = students.class_id
        LEFT JOIN LATERAL (
            SELECT * FROM ${PICKUP_ROWS} pickups WHERE student_id = students.id AND date = local.today LIMIT 1
        ) pickups ON true
        WHERE users.auth_id = ${authId} AND (students.withdrawn_at IS NULL OR pickups.id IS NOT NULL)
        ORDER BY schools.name, students.name, students.id
    `);
    return rows.map((row) => ({
        ...row,
        id: row.wardId,
        schoolId: row.wardSchoolId,
        date: row.today,
        pickup: row.hasPickup ? row : null,
    }));
}

export function listStudentPickups(
    context: Context,
    studentIds: readonly string[],
    date: string,
): Promise<NamedPickup[]> {
    return listPickups(context, sql`student_id = ANY (${studentIds}) AND date = ${date}`);
}
