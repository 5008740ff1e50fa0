import type { z } from 'zod';
import type { BusRoute, routeFieldsSchema, Substitution } from '../../../contract/bus-routes';
import type { Context } from '../context';
import { sql, type Sql } from '../database/database';

export type RouteFields = z.infer<typeof routeFieldsSchema> & { routeId: string };

/** The contract's `Stop[]` for the row of `routes` in the enclosing query. */
export const ROUTE_STOPS = sql`(
    SELECT coalesce(json_agg(
        json_build_object('id', id, 'order', stop_order, 'label', label, 'lat', lat, 'lng', lng)
        ORDER BY stop_order
    ), '[]')
    FROM route_stops WHERE route_stops.route_id = routes.id
)`;

export function listRoutes(
    { database }: Context,
    schoolId: string,
    filter: Sql = sql`true`,
): Promise<BusRoute[]> {
    return database.query(sql`
        SELECT routes.id, routes.school_id, routes.name, routes.kind, routes.driver_id, routes.vehicle,
            drivers.name AS driver_name, drivers.active AND drivers.role = 'driver' AS is_driver_active,
            ${ROUTE_STOPS} AS stops,
            (SELECT count(*) FROM students WHERE route_id = routes.id AND withdrawn_at IS NULL) AS rider_count
        FROM routes
        JOIN users drivers ON drivers.id = routes.driver_id
        WHERE routes.school_id = ${schoolId} AND routes.deleted_at IS NULL AND ${filter}
        ORDER BY routes.name, routes.id
    `);
}

export async function findRoute(
    context: Context,
    schoolId: string,
    routeId: string,
): Promise<BusRoute | undefined> {
    const [route] = await listRoutes(context, schoolId, sql`routes.id = ${routeId}`);
    return route;
}

/** Locks a route until the transaction ends, then reads it. */
export async function lockRoute(
    transaction: Context,
    schoolId: string,
    routeId: string,
): Promise<BusRoute | undefined> {
    await transaction.database.query(sql`
        SELECT FROM routes WHERE id = ${routeId} AND school_id = ${schoolId} FOR NO KEY UPDATE
    `);
    return findRoute(transaction, schoolId, routeId);
}

/** False when `routeId` is a deleted route or another school's. */
export async function upsertRoute(
    { database }: Context,
    schoolId: string,
    fields: RouteFields,
): Promise<boolean> {
    const rows = await database.query(sql`
        INSERT INTO routes (id, school_id, name, kind, driver_id, vehicle)
        VALUES (${fields.routeId}, ${schoolId}, ${fields.name}, ${fields.kind}, ${fields.driverId}, ${fields.vehicle})
        ON CONFLICT (id) DO UPDATE
        SET name = excluded.name, kind = excluded.kind, driver_id = excluded.driver_id, vehicle = excluded.vehicle
        WHERE routes.school_id = excluded.school_id AND routes.deleted_at IS NULL
        RETURNING id
    `);
    return rows.length > 0;
}

/** False when one of the stop ids belongs to another route. */
export async function replaceStops(
    { database }: Context,
    { routeId, stops }: RouteFields,
): Promise<boolean> {
    const stopIds = stops.map(({ stopId }) => stopId);
    await database.query(sql`
        UPDATE students SET stop_id = NULL WHERE route_id = ${routeId} AND stop_id <> ALL (${stopIds})
    `);
    await database.query(
        sql`DELETE FROM route_stops WHERE route_id = ${routeId} AND id <> ALL (${stopIds})`,
    );
    const rows = await database.query(sql`
        INSERT INTO route_stops (id, route_id, stop_order, label, lat, lng)
        SELECT "stopId", ${routeId}, ordinality - 1, label, lat, lng
        FROM ROWS FROM (
            json_to_recordset(${JSON.stringify(stops)}) AS ("stopId" uuid, label text, lat float8, lng float8)
        ) WITH ORDINALITY
        ON CONFLICT (id) DO UPDATE
        SET stop_order = excluded.stop_order, label = excluded.label, lat = excluded.lat, lng = excluded.lng
        WHERE route_stops.route_id = excluded.route_id
        RETURNING id
    `);
    return rows.length === stops.length;
}

/** The predictor's state and its estimates are indexed by stop, so they restart with the next ping. */
export async function deleteRunLocations({ database }: Context, routeId: string): Promise<void> {
    await database.query(sql`
        DELETE FROM run_locations
        WHERE run_id IN (SELECT id FROM runs WHERE route_id = ${routeId} AND status = 'active')
    `);
}

/** Locks the date's run, so that it cannot start before the transaction ends. */
export async function isRunActive(
    { database }: Context,
    routeId: string,
    date: string,
): Promise<boolean> {
    const run = await database.queryFirst<{ status: string }>(sql`
        SELECT status FROM runs WHERE route_id = ${routeId} AND date = ${date} FOR NO KEY UPDATE
    `);
    return run?.status === 'active';
}

export async function markRouteDeleted(
    { database, clock }: Context,
    routeId: string,
): Promise<void> {
    await database.query(sql`
        WITH deleted_stops AS (DELETE FROM route_stops WHERE route_id = ${routeId}),
        deleted_model AS (DELETE FROM route_models WHERE route_id = ${routeId})
        UPDATE routes SET deleted_at = ${clock.now()} WHERE id = ${routeId}
    `);
}

export function listSubstitutions(
    { database }: Context,
    routeId: string,
    fromDate: string,
): Promise<Substitution[]> {
    return database.query(sql`
        SELECT runs.date, drivers.id AS driver_id, drivers.name AS driver_name, runs.substitute_vehicle AS vehicle
        FROM runs
        LEFT JOIN users drivers ON drivers.id = runs.substitute_driver_id
        WHERE runs.route_id = ${routeId} AND runs.date >= ${fromDate}
            AND num_nonnulls(runs.substitute_driver_id, runs.substitute_vehicle) > 0
        ORDER BY runs.date
    `);
}
