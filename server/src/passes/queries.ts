import { randomBytes } from 'node:crypto';
import type { OwnPass } from '../../../contract/passes';
import { CODE_VALIDITY_HOURS } from '../../../contract/pickups';
import type { Context } from '../context';
import { sql, type Sql } from '../database/database';
import { PICKUP_ROWS } from '../pickups/queries';
import type { Actor } from '../session/authenticate';
import { NONCE_BYTES } from './qr-code';

export type DevicePass = {
    id: string;
    date: string;
    pickupId: string | null;
    nonce: Buffer;
    isRevoked: boolean;
};

type FetcherDay = {
    date: string;
    studentNames: string[];
    expiresAt: string;
    /** Any one of the day's pickups. Null for a day that has not opened. */
    pickupId: string | null;
    isCollected: boolean;
};

type NewPass = Pick<DevicePass, 'id' | 'date' | 'pickupId'> & {
    pinHash: Buffer;
    fetcherId?: string;
};

/** The actor's device's passes for `holderId` from `fromDate` on, one a date, a live one if any. */
export function listDevicePasses(
    { database }: Context,
    actor: Actor,
    holderId: string,
    fromDate: string,
): Promise<DevicePass[]> {
    return database.query(sql`
        SELECT DISTINCT ON (date) id, date, qr_pickup_id AS pickup_id, qr_nonce AS nonce, is_revoked
        FROM passes
        WHERE session_id = ${actor.sessionId} AND issued_by = ${actor.userId}
            AND holder_id = ${holderId} AND date >= ${fromDate}
        ORDER BY date, is_revoked
    `);
}

export function listCollectableWards(
    { database }: Context,
    { userId, today }: Actor,
): Promise<(OwnPass['wards'][number] & { pickupId: string })[]> {
    return database.query(sql`
        SELECT pickups.id AS pickup_id, pickups.student_id, student_name, status, outcome, code_expires_at,
            EXISTS (SELECT FROM pin_locks WHERE pickup_id = pickups.id AND lifted_at IS NULL) AS is_pin_locked
        FROM guardian_access access
        JOIN ${PICKUP_ROWS} pickups ON pickups.student_id = access.student_id AND pickups.date = ${today}
        WHERE access.guardian_id = ${userId} AND access.guardian_id = ANY (ARRAY(
            SELECT holder_id FROM pickup_collectors WHERE pickup_id = pickups.id
        ))
        ORDER BY student_name
    `);
}

/** The fetcher's approved students for whom the actor may hold a pass. */
function selectManagedStudentIds(actor: Actor, fetcherId: string): Sql {
    return sql`
        SELECT student_id FROM fetcher_approvals approvals
        WHERE fetcher_id = ${fetcherId} AND student_id <> ALL (${actor.restrictedStudentIds})
            AND (${actor.role === 'admin'} OR (
                SELECT may_collect FROM guardian_access
                WHERE student_id = approvals.student_id AND guardian_id = ${actor.userId}
            ))`;
}

/** A person named in an emergency has no guardian, and no pass. */
export function findManagedFetcher(
    { database }: Context,
    actor: Actor,
    fetcherId: string,
): Promise<{ name: string } | undefined> {
    return database.queryFirst(sql`
        SELECT name FROM fetchers
        WHERE id = ${fetcherId} AND school_id = ${actor.schoolId} AND guardian_id IS NOT NULL
            AND EXISTS (${selectManagedStudentIds(actor, fetcherId)})
    `);
}

/** The school days, among `dayCount` from `fromDate`, on which a plan names the fetcher. */
export function listFetcherDays(
    { database }: Context,
    actor: Actor,
    fetcherId: string,
    { fromDate, dayCount }: { fromDate: string; dayCount: number },
): Promise<FetcherDay[]> {
    return database.query(sql`
        SELECT days.date, array_agg(students.name ORDER BY students.name) AS student_names,
            max(plan.dismissal_at) + make_interval(hours => ${CODE_VALIDITY_HOURS}) AS expires_at,
            min(pickups.id::text) AS pickup_id, bool_and(pickups.released_at IS NOT NULL) AS is_collected
        FROM (SELECT ${fromDate}::date + generate_series(0, ${dayCount}::integer - 1) AS date) days
        JOIN students ON students.id = ANY (ARRAY(${selectManagedStudentIds(actor, fetcherId)}))
        CROSS JOIN LATERAL resolve_plan(students.id, days.date) plan
        LEFT JOIN pickups ON pickups.student_id = students.id AND pickups.date = days.date
        WHERE days.date >= ${actor.today} AND is_school_day(${actor.schoolId}, days.date)
            AND students.withdrawn_at IS NULL
            AND plan.fetcher_id = ${fetcherId}
            AND pickups.plan_source IS DISTINCT FROM 'emergency'
        GROUP BY days.date
        ORDER BY days.date
    `);
}

/** Locks the holder until commit, and returns their live passes for `date`. */
export async function lockHolderPasses(
    { database }: Context,
    holderId: string,
    date: string,
): Promise<{ id: string; sessionId: string | null; pinHash: Buffer }[]> {
    await database.query(sql`SELECT pg_advisory_xact_lock(hashtextextended(${holderId}, 0))`);
    return database.query(sql`
        SELECT id, session_id, pin_hash FROM passes
        WHERE holder_id = ${holderId} AND date = ${date} AND NOT is_revoked
    `);
}

/** Returns false if `pass.id` is already in use. */
export async function insertPass(
    { database, clock }: Context,
    actor: Actor,
    pass: NewPass,
): Promise<boolean> {
    const rows = await database.query(sql`
        INSERT INTO passes (id, school_id, date, guardian_id, fetcher_id, qr_nonce, qr_pickup_id,
            pin_hash, issued_by, session_id, created_at)
        VALUES (${pass.id}, ${actor.schoolId}, ${pass.date}, ${pass.fetcherId ? null : actor.userId},
            ${pass.fetcherId}, ${randomBytes(NONCE_BYTES)}, ${pass.pickupId}, ${pass.pinHash},
            ${actor.userId}, ${actor.sessionId}, ${clock.now()})
        ON CONFLICT (id) DO NOTHING
        RETURNING id
    `);
    return rows.length > 0;
}
