import type { LocationPing, RunLocation } from '../../../contract/runs';
import type { Context } from '../context';
import { sql } from '../database/database';
import { EMPTY_ROUTE_MODEL, type RouteModel } from '../eta/legs';
import type { RunProgress } from '../eta/predict';

export async function getRouteModel({ database }: Context, routeId: string): Promise<RouteModel> {
    const row = await database.queryFirst<{ model: RouteModel }>(
        sql`SELECT model FROM route_models WHERE route_id = ${routeId}`,
    );
    return row?.model ?? EMPTY_ROUTE_MODEL;
}

export async function upsertRouteModel(
    { database }: Context,
    routeId: string,
    model: RouteModel,
): Promise<void> {
    await database.query(sql`
        INSERT INTO route_models (route_id, model) VALUES (${routeId}, ${JSON.stringify(model)})
        ON CONFLICT (route_id) DO UPDATE SET model = excluded.model
    `);
}

export async function findRunProgress(
    { database }: Context,
    runId: string,
): Promise<RunProgress | null> {
    const row = await database.queryFirst<{ progress: RunProgress }>(
        sql`SELECT progress FROM run_locations WHERE run_id = ${runId}`,
    );
    return row?.progress ?? null;
}

export async function storeLocation(
    { database }: Context,
    runId: string,
    location: RunLocation,
    progress: RunProgress,
): Promise<void> {
    await database.query(sql`
        WITH recorded AS (
            INSERT INTO location_pings (run_id, at, lat, lng)
            VALUES (${runId}, ${location.at}, ${location.lat}, ${location.lng})
            ON CONFLICT DO NOTHING
        ),
        permitted AS (UPDATE runs SET is_location_denied = false WHERE id = ${runId} AND is_location_denied)
        INSERT INTO run_locations (run_id, location, progress)
        VALUES (${runId}, ${JSON.stringify(location)}, ${JSON.stringify(progress)})
        ON CONFLICT (run_id) DO UPDATE SET location = excluded.location, progress = excluded.progress
    `);
}

export async function clearLocation(
    { database }: Context,
    runId: string,
    isDenied: boolean,
): Promise<void> {
    await database.query(sql`
        WITH cleared AS (UPDATE run_locations SET location = NULL WHERE run_id = ${runId})
        UPDATE runs SET is_location_denied = ${isDenied} WHERE id = ${runId}
    `);
}

/** Oldest first. */
export function listPings({ database }: Context, runId: string): Promise<LocationPing[]> {
    return database.query(sql`
        SELECT run_id, at, lat, lng FROM location_pings WHERE run_id = ${runId} ORDER BY at
    `);
}

export async function deleteLocationsBefore({ database }: Context, cutoff: Date): Promise<void> {
    await database.query(sql`
        WITH deleted AS (DELETE FROM location_pings WHERE at < ${cutoff})
        DELETE FROM run_locations
        WHERE (SELECT started_at FROM runs WHERE id = run_locations.run_id) < ${cutoff}
    `);
}
