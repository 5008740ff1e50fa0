import type { Substitution } from '../../../contract/bus-routes';
import type { Run } from '../../../contract/runs';
import { ROUTE_STOPS } from '../bus-routes/queries';
import type { Context } from '../context';
import { sql, type Sql } from '../database/database';

export type RunRow = Run & {
    schoolId: string;
    driverPhone: string | null;
    usualDriverId: string;
    driverSessionId: string | null;
    substituteVehicle: string | null;
    startedBy: string | null;
    resumedAt: string | null;
    /** Null until the first ping since the run started or was resumed. */
    lastPingAt: string | null;
    isSilenceReported: boolean;
    isOverdueReported: boolean;
    /** The current date in the school's time zone. */
    today: string;
};

/** `filter` refers to the tables `runs`, `routes` and `drivers`. The caller checks access. */
export function listRuns({ database, clock }: Context, filter: Sql): Promise<RunRow[]> {
    return database.query(sql`
        SELECT runs.id, runs.route_id, runs.date, runs.status, runs.started_by, runs.started_at,
            runs.ended_at, runs.resumed_at, runs.delay_minutes, runs.is_location_denied,
            runs.is_silence_reported, runs.is_overdue_reported, run_locations.location,
            routes.school_id, routes.name AS route_name, routes.kind, ${ROUTE_STOPS} AS stops,
            routes.driver_id AS usual_driver_id, runs.substitute_vehicle,
            (
                SELECT id FROM sessions WHERE id = runs.driver_session_id AND auth_id = drivers.auth_id
            ) AS driver_session_id,
            drivers.id AS driver_id, drivers.name AS driver_name, drivers.phone AS driver_phone,
            coalesce(runs.substitute_vehicle, routes.vehicle) AS vehicle,
            (
                SELECT max(at) FROM location_pings
                WHERE run_id = runs.id AND at >= coalesce(runs.resumed_at, runs.started_at)
            ) AS last_ping_at,
            (${clock.now()}::timestamptz AT TIME ZONE schools.timezone)::date AS today
        FROM runs
        JOIN routes ON routes.id = runs.route_id AND routes.deleted_at IS NULL
        JOIN schools ON schools.id = routes.school_id
        JOIN users drivers ON drivers.id = coalesce(runs.substitute_driver_id, routes.driver_id)
        LEFT JOIN run_locations ON run_locations.run_id = runs.id
        WHERE ${filter}
        ORDER BY routes.name, routes.id
    `);
}

/** Locks a run until the transaction ends, then reads it. Board, End run and pings take this lock. */
export async function lockRun(
    transaction: Context,
    schoolId: string,
    runId: string,
): Promise<RunRow | undefined> {
    const filter = sql`runs.id = ${runId} AND routes.school_id = ${schoolId}`;
    await transaction.database.query(sql`
        SELECT FROM runs JOIN routes ON routes.id = runs.route_id
        WHERE ${filter} FOR NO KEY UPDATE OF runs
    `);
    const [run] = await listRuns(transaction, filter);
    return run;
}

export async function insertMissingRuns(
    { database }: Context,
    schoolId: string,
    date: string,
): Promise<void> {
    await database.query(sql`
        INSERT INTO runs (route_id, date)
        SELECT id, ${date} FROM routes
        WHERE school_id = ${schoolId} AND deleted_at IS NULL AND is_school_day(${schoolId}, ${date})
            AND NOT EXISTS (SELECT FROM runs WHERE route_id = routes.id AND date = ${date})
        ORDER BY id
        ON CONFLICT DO NOTHING
    `);
}

export async function markRunStarted(
    { database, clock }: Context,
    runId: string,
    driverId: string,
): Promise<void> {
    await database.query(sql`
        UPDATE runs SET status = 'active', started_by = ${driverId}, started_at = ${clock.now()}
        WHERE id = ${runId}
    `);
}

/** Makes an ended run active again. Call it whenever a child becomes `on_bus` other than by Board. */
export async function reopenRun(
    transaction: Context,
    routeId: string,
    date: string,
): Promise<void> {
    const filter = sql`route_id = ${routeId} AND date = ${date}`;
    // Waits for an End run in progress, which the status condition below would not.
    await transaction.database.query(sql`SELECT FROM runs WHERE ${filter} FOR NO KEY UPDATE`);
    await transaction.database.query(sql`
        UPDATE runs
        SET status = 'active', ended_at = NULL, resumed_at = ${transaction.clock.now()},
            delay_minutes = NULL, is_silence_reported = false, is_overdue_reported = false
        WHERE ${filter} AND status = 'ended'
    `);
}

export async function markRunEnded({ database, clock }: Context, runId: string): Promise<void> {
    await database.query(sql`
        WITH deleted AS (DELETE FROM run_locations WHERE run_id = ${runId})
        UPDATE runs SET status = 'ended', ended_at = ${clock.now()} WHERE id = ${runId}
    `);
}

export async function updateDriverSession(
    { database }: Context,
    runId: string,
    sessionId: string,
): Promise<void> {
    await database.query(sql`UPDATE runs SET driver_session_id = ${sessionId} WHERE id = ${runId}`);
}

export async function updateDelay(
    { database }: Context,
    runId: string,
    delayMinutes: number,
): Promise<void> {
    await database.query(sql`UPDATE runs SET delay_minutes = ${delayMinutes} WHERE id = ${runId}`);
}

export async function updateSubstitutes(
    { database }: Context,
    runId: string,
    { driverId, vehicle }: Pick<Substitution, 'driverId' | 'vehicle'>,
): Promise<void> {
    await database.query(sql`
        UPDATE runs SET substitute_driver_id = ${driverId}, substitute_vehicle = ${vehicle} WHERE id = ${runId}
    `);
}

export type RunProblem = 'silence' | 'overdue';

const REPORTED_COLUMN_BY_PROBLEM: Record<RunProblem, Sql> = {
    silence: sql`is_silence_reported`,
    overdue: sql`is_overdue_reported`,
};

/** True for exactly one caller, however many server processes see the problem. */
export async function claimProblemReport(
    { database }: Context,
    runId: string,
    problem: RunProblem,
): Promise<boolean> {
    const column = REPORTED_COLUMN_BY_PROBLEM[problem];
    const rows = await database.query(sql`
        UPDATE runs SET ${column} = true WHERE id = ${runId} AND status = 'active' AND NOT ${column}
        RETURNING id
    `);
    return rows.length > 0;
}
