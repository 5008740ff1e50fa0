import type { Rider } from '../../../contract/runs';
import type { Context } from '../context';
import { sql } from '../database/database';

export type RiderRow = Rider & { routeId: string };
type RouteDate = { routeId: string; date: string };

/** Leaves out a child who is planned for the route but is absent, or was released at a gate. */
export function listRiders(
    { database }: Context,
    routeIds: readonly string[],
    date: string,
): Promise<RiderRow[]> {
    return database.query(sql`
        SELECT pickups.id AS pickup_id, pickups.student_id, pickups.route_id, pickups.status,
            pickups.club_name, students.name, students.must_be_met,
            classes.label AS class_label, build_photo_url(students.photo_id) AS photo_url,
            coalesce(last_event.device_time, last_event.server_time) AS moved_at,
            ARRAY(
                SELECT DISTINCT person_name FROM custody_restrictions
                WHERE student_id = students.id AND lifted_at IS NULL
            ) AS restricted_names,
            CASE WHEN pickups.status IN ('on_bus', 'arrived_home')
                THEN boardings.stop_id ELSE students.stop_id
            END AS stop_id,
            CASE
                WHEN pickups.status = 'arrived_home' THEN 'dropped'
                WHEN pickups.status = 'on_bus' AND boardings.is_unmet THEN 'unmet'
                WHEN pickups.status = 'on_bus' THEN 'aboard'
                WHEN boardings.is_unmet THEN 'returned'
                ELSE 'expected'
            END AS state
        FROM pickups
        JOIN students ON students.id = pickups.student_id
        LEFT JOIN classes ON classes.id = students.class_id
        LEFT JOIN boardings ON boardings.pickup_id = pickups.id
        LEFT JOIN LATERAL (
            SELECT device_time, server_time FROM pickup_events
            WHERE pickup_id = pickups.id ORDER BY id DESC LIMIT 1
        ) last_event ON true
        WHERE pickups.route_id = ANY (${routeIds}) AND pickups.date = ${date}
            AND pickups.status NOT IN ('cancelled', 'released')
            AND NOT EXISTS (SELECT FROM releases WHERE pickup_id = pickups.id AND undone_at IS NULL)
        ORDER BY students.name
    `);
}

export type RiderGuardian = Pick<Rider, 'pickupId' | 'studentId' | 'status' | 'stopId'> & {
    guardianId: string;
    studentName: string;
    isNearAlertDue: boolean;
};

/** One row for each rider who is not home yet and each guardian who may collect them. */
export function listRiderGuardians(
    { database }: Context,
    { routeId, date }: RouteDate,
): Promise<RiderGuardian[]> {
    return database.query(sql`
        SELECT pickups.id AS pickup_id, pickups.student_id, pickups.status, access.guardian_id,
            students.name AS student_name, boardings.stop_id,
            (boardings.is_near_alert_sent OR boardings.is_unmet) IS FALSE AS is_near_alert_due
        FROM pickups
        JOIN students ON students.id = pickups.student_id
        JOIN guardian_access access ON access.student_id = pickups.student_id AND access.may_collect
        LEFT JOIN boardings ON boardings.pickup_id = pickups.id
        WHERE pickups.route_id = ${routeId} AND pickups.date = ${date}
            AND pickups.status NOT IN ('cancelled', 'released', 'arrived_home')
        ORDER BY students.name
    `);
}

/** The staff and admins whom a custody restriction on one of the run's riders names. */
export function listRestrictedStaff(
    { database }: Context,
    { routeId, date }: RouteDate,
): Promise<{ userId: string }[]> {
    return database.query(sql`
        SELECT user_id
        FROM restricted_employees
        JOIN pickups USING (student_id)
        JOIN users ON users.id = user_id AND users.role <> 'driver'
        WHERE pickups.route_id = ${routeId} AND pickups.date = ${date}
    `);
}

type Boarding = { routeId: string; stopId: string | null; isUnmet: boolean };

/** Undefined unless the student is aboard. */
export function findBoarding(
    { database }: Context,
    studentId: string,
    date: string,
): Promise<Boarding | undefined> {
    return database.queryFirst(sql`
        SELECT pickups.route_id, boardings.stop_id, boardings.is_unmet IS TRUE AS is_unmet
        FROM pickups
        LEFT JOIN boardings ON boardings.pickup_id = pickups.id
        WHERE pickups.student_id = ${studentId} AND pickups.date = ${date} AND pickups.status = 'on_bus'
    `);
}

export async function upsertBoarding(
    { database }: Context,
    pickupId: string,
    studentId: string,
): Promise<void> {
    await database.query(sql`
        INSERT INTO boardings (pickup_id, stop_id)
        SELECT ${pickupId}, stop_id FROM students WHERE id = ${studentId}
        ON CONFLICT (pickup_id) DO UPDATE
        SET stop_id = excluded.stop_id, is_unmet = false, is_near_alert_sent = false
    `);
}

export async function updateUnmet(
    { database }: Context,
    pickupId: string,
    isUnmet: boolean,
): Promise<void> {
    await database.query(
        sql`UPDATE boardings SET is_unmet = ${isUnmet} WHERE pickup_id = ${pickupId}`,
    );
}

export async function markNearAlertsSent(
    { database }: Context,
    pickupIds: readonly string[],
): Promise<void> {
    await database.query(sql`
        UPDATE boardings SET is_near_alert_sent = true WHERE pickup_id = ANY (${pickupIds})
    `);
}

export async function isAssignedToRoute(
    { database }: Context,
    studentId: string,
    routeId: string,
): Promise<boolean> {
    const rows = await database.query(
        sql`SELECT FROM students WHERE id = ${studentId} AND route_id = ${routeId}`,
    );
    return rows.length > 0;
}

/** False when this action has been refused before. */
export async function insertRefusal(
    { database }: Context,
    runId: string,
    actionId: string,
): Promise<boolean> {
    const rows = await database.query(sql`
        INSERT INTO refused_run_actions (run_id, action_id) VALUES (${runId}, ${actionId})
        ON CONFLICT DO NOTHING
        RETURNING run_id
    `);
    return rows.length > 0;
}
