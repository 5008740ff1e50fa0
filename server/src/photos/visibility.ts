import { STAFF_ROLES } from '../../../contract/roles';
import type { Context } from '../context';
import { sql, type Sql } from '../database/database';

const IS_OWN_PHOTO = sql`(
    photos.uploaded_by = viewer.id
    OR viewer.photo_id = photos.id
    OR EXISTS (SELECT FROM fetchers WHERE photo_id = photos.id AND guardian_id = viewer.id)
)`;

const IS_FAMILY_PHOTO = sql`EXISTS (
    SELECT FROM guardian_access ward
    JOIN students ON students.id = ward.student_id
    WHERE ward.guardian_id = viewer.id AND (
        students.photo_id = photos.id
        OR ward.may_collect AND photos.id IN (
            SELECT users.photo_id
            FROM guardian_access access JOIN users ON users.id = access.guardian_id
            WHERE access.student_id = ward.student_id
            UNION ALL
            SELECT fetchers.photo_id
            FROM fetcher_access access JOIN fetchers ON fetchers.id = access.fetcher_id
            WHERE access.student_id = ward.student_id
        )
    )
)`;

function buildRiderCondition(now: Date): Sql {
    return sql`EXISTS (
        SELECT FROM students
        JOIN schools ON schools.id = students.school_id
        JOIN pickups ON pickups.student_id = students.id
            AND pickups.date = (${now}::timestamptz AT TIME ZONE schools.timezone)::date
        WHERE students.photo_id = photos.id AND get_route_driver_id(pickups.route_id, pickups.date) = viewer.id
    )`;
}

/** Returns the photo if any active user of the account `authId` may see the person in it. */
export function findVisiblePhoto(
    { database, clock }: Context,
    authId: string,
    photoId: string,
): Promise<{ jpeg: Buffer } | undefined> {
    return database.queryFirst(sql`
        SELECT jpeg FROM photos
        WHERE id = ${photoId} AND EXISTS (
            SELECT FROM users viewer
            WHERE viewer.auth_id = ${authId} AND viewer.school_id = photos.school_id AND viewer.active
                AND (
                    viewer.role = ANY (${STAFF_ROLES})
                    OR ${IS_OWN_PHOTO}
                    OR viewer.role = 'guardian' AND ${IS_FAMILY_PHOTO}
                    OR viewer.role = 'driver' AND ${buildRiderCondition(clock.now())}
                )
        )
    `);
}
