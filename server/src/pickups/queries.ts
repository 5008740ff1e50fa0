import { pickupMoveSchema, type PickupMove } from '../../../contract/pickup-status';
import { CODE_VALIDITY_HOURS, type Pickup, type PickupEvent } from '../../../contract/pickups';
import type { Context } from '../context';
import { sql, type Sql } from '../database/database';

export type NamedPickup = Pickup & { studentName: string };

/** A subquery with the columns of `NamedPickup` and `school_id`. Give it an alias and filter it. */
export const PICKUP_ROWS = sql`(
    SELECT pickups.id, pickups.school_id, pickups.student_id, students.name AS student_name,
        pickups.date, pickups.status, pickups.outcome, pickups.mode, pickups.plan_source,
        pickups.fetcher_id, pickups.route_id, pickups.club_name, pickups.dismissal_at,
        pickups.plan_changed_at, pickups.released_by, pickups.released_at, pickups.updated_at,
        pickups.dismissal_at + make_interval(hours => ${CODE_VALIDITY_HOURS}) AS code_expires_at,
        CASE
            WHEN pickups.fetcher_id IS NOT NULL THEN (SELECT name FROM fetchers WHERE id = pickups.fetcher_id)
            WHEN pickups.route_id IS NOT NULL THEN (SELECT name FROM routes WHERE id = pickups.route_id)
            WHEN pickups.mode = 'guardian' THEN (SELECT name FROM users WHERE id = pickups.authorised_by)
        END AS collector_name,
        pickups.plan_source = 'emergency' AS emergency,
        CASE WHEN pickups.plan_source = 'emergency' THEN (
            SELECT reason FROM emergencies WHERE pickup_id = pickups.id AND fetcher_id = pickups.fetcher_id LIMIT 1
        ) END AS emergency_reason
    FROM pickups
    JOIN students ON students.id = pickups.student_id
)`;

/** `filter` refers to the columns of `PICKUP_ROWS`. The caller has checked access. */
export function listPickups({ database }: Context, filter: Sql): Promise<NamedPickup[]> {
    return database.query(
        sql`SELECT * FROM ${PICKUP_ROWS} pickups WHERE ${filter} ORDER BY student_name`,
    );
}

/**
 * Locks pickups until the transaction ends, then reads them. Everything that decides or changes who
 * may take a child holds this lock, so a check made after it stays true until commit.
 * Ids of another school are left out.
 */
export async function lockPickups(
    transaction: Context,
    schoolId: string,
    pickupIds: readonly string[],
): Promise<NamedPickup[]> {
    const filter = sql`id = ANY (${pickupIds}) AND school_id = ${schoolId}`;
    await transaction.database.query(
        sql`SELECT FROM pickups WHERE ${filter} ORDER BY id FOR NO KEY UPDATE`,
    );
    return listPickups(transaction, filter);
}

/** Oldest first. */
export function listPickupEvents(
    { database }: Context,
    pickupIds: readonly string[],
    moves: readonly PickupMove[] = pickupMoveSchema.options,
): Promise<PickupEvent[]> {
    return database.query(sql`
        SELECT events.id, events.pickup_id, events.move, events.from_status, events.to_status,
            events.outcome, events.actor_id, users.name AS actor_name, events.reason, events.detail,
            events.device_time, events.server_time
        FROM pickup_events events
        LEFT JOIN users ON users.id = events.actor_id
        WHERE events.pickup_id = ANY (${pickupIds}) AND events.move = ANY (${moves})
        ORDER BY events.id
    `);
}
