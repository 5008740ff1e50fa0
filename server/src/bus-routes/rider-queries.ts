import type { AssignedRider, BusRoute, RouteKind } from '../../../contract/bus-routes';
import type { Context } from '../context';
import { sql } from '../database/database';
import type { Recipient } from '../notifications/send';

export type Assignment = { stopId: string; studentIds: string[]; mustBeMet?: boolean };

export function listAssignedRiders(
    { database }: Context,
    routeId: string,
): Promise<AssignedRider[]> {
    return database.query(sql`
        SELECT students.id AS student_id, students.name, students.stop_id, students.must_be_met,
            classes.label AS class_label, build_photo_url(students.photo_id) AS photo_url
        FROM students
        LEFT JOIN classes ON classes.id = students.class_id
        WHERE students.route_id = ${routeId} AND students.withdrawn_at IS NULL
        ORDER BY students.name
    `);
}

/** Each guardian who may collect a rider of the route, once, with one of those riders. */
export function listRouteRecipients({ database }: Context, routeId: string): Promise<Recipient[]> {
    return database.query(sql`
        SELECT DISTINCT ON (access.guardian_id) access.guardian_id AS user_id, access.student_id
        FROM students
        JOIN guardian_access access ON access.student_id = students.id AND access.may_collect
        WHERE students.route_id = ${routeId} AND students.withdrawn_at IS NULL
    `);
}

export async function updateAssignments(
    { database }: Context,
    route: BusRoute,
    { stopId, studentIds, mustBeMet }: Assignment,
): Promise<void> {
    await database.query(sql`
        UPDATE students
        SET route_id = ${route.id}, stop_id = ${stopId}, must_be_met = coalesce(${mustBeMet}, must_be_met),
            -- A change of stop keeps the default of a student who rides only when it is arranged.
            default_mode = CASE WHEN route_id = ${route.id} THEN default_mode ELSE ${route.kind} END
        WHERE id = ANY (${studentIds})
    `);
}

/** Without `studentId`, clears every student of the route. Returns the ids of those who were on it. */
export async function clearAssignments(
    { database }: Context,
    routeId: string,
    studentId?: string,
): Promise<string[]> {
    const rows = await database.query<{ id: string }>(sql`
        UPDATE students SET route_id = NULL, stop_id = NULL, default_mode = 'guardian'
        WHERE route_id = ${routeId} AND id = coalesce(${studentId}, id)
        RETURNING id
    `);
    return rows.map(({ id }) => id);
}

export async function updateDefaultModes(
    { database }: Context,
    routeId: string,
    kind: RouteKind,
): Promise<void> {
    await database.query(sql`
        UPDATE students SET default_mode = ${kind}
        WHERE route_id = ${routeId} AND default_mode NOT IN ('guardian', ${kind})
    `);
}
