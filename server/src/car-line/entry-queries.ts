import type { Context } from '../context';
import { sql, type Sql } from '../database/database';
import type { Actor } from '../session/authenticate';

type DeletedEntry = {
    schoolId: string;
    studentIds: string[];
    /** The entry's own holder and those behind it, whose positions have changed. */
    affectedHolderIds: string[];
};

/** A filter for `deleteEntries`. */
export const HAS_NO_LIVE_CALL = sql`
    (SELECT count(*) FROM live_car_line_calls WHERE entry_id = entries.id) = 0`;

/** `filter` refers to `car_line_entries` as `entries`. */
export function deleteEntries({ database }: Context, filter: Sql): Promise<DeletedEntry[]> {
    return database.query(sql`
        DELETE FROM car_line_entries entries
        WHERE ${filter}
        RETURNING school_id,
            ARRAY(
                SELECT student_id FROM car_line_calls JOIN pickups ON pickups.id = pickup_id
                WHERE entry_id = entries.id
            ) AS student_ids,
            ARRAY(
                SELECT holder_id FROM car_line_entries behind
                WHERE (behind.school_id, behind.date, behind.gate) = (entries.school_id, entries.date, entries.gate)
                    AND behind.sequence >= entries.sequence
            ) AS affected_holder_ids
    `);
}

/** An existing entry of `holderId` keeps its position and gains the calls that it lacks. */
export async function upsertEntry(
    { database, clock }: Context,
    { schoolId, today }: Actor,
    { holderId, gate, pickupIds }: { holderId: string; gate: string; pickupIds: string[] },
): Promise<void> {
    await database.query(sql`
        WITH entry AS (
            INSERT INTO car_line_entries (school_id, date, gate, holder_id, joined_at)
            VALUES (${schoolId}, ${today}, ${gate}, ${holderId}, ${clock.now()})
            ON CONFLICT (holder_id, date) DO UPDATE SET gate = excluded.gate
            RETURNING id
        )
        INSERT INTO car_line_calls (entry_id, pickup_id)
        SELECT entry.id, unnest(${pickupIds}::uuid[]) FROM entry
        ON CONFLICT DO NOTHING
    `);
}
