import type { Sweep } from '../background/sweeps';
import type { Context } from '../context';
import { sql } from '../database/database';
import { runTransaction } from '../database/transaction';
import { movePickups } from './move';
import { syncPickups } from './sync';

type SchoolDate = { schoolId: string; date: string };

/** A day is synced throughout its first minute, to catch a change that committed across midnight. */
function listUnopenedDays({ database, clock }: Context): Promise<SchoolDate[]> {
    return database.query(sql`
        SELECT schools.id AS school_id, today.date
        FROM schools
        CROSS JOIN LATERAL (SELECT (${clock.now()}::timestamptz AT TIME ZONE timezone)::date AS date) today
        WHERE NOT EXISTS (
            SELECT FROM opened_days
            WHERE school_id = schools.id AND date = today.date
                AND synced_at >= (today.date + time '00:01') AT TIME ZONE schools.timezone
        )
    `);
}

async function openDay(transaction: Context, { schoolId, date }: SchoolDate): Promise<void> {
    await transaction.database.query(sql`
        INSERT INTO opened_days (school_id, date, synced_at)
        VALUES (${schoolId}, ${date}, ${transaction.clock.now()})
        ON CONFLICT (school_id, date) DO UPDATE SET synced_at = excluded.synced_at
    `);
    await syncPickups(transaction, schoolId);
}

function listDuePickups({
    database,
    clock,
}: Context): Promise<(SchoolDate & { pickupIds: string[] })[]> {
    const now = clock.now();
    return database.query(sql`
        SELECT schools.id AS school_id, due.date, due.pickup_ids
        FROM schools
        CROSS JOIN LATERAL (
            SELECT date, array_agg(id) AS pickup_ids
            FROM pickups
            WHERE school_id = schools.id
                AND date = (${now}::timestamptz AT TIME ZONE schools.timezone)::date
                AND status = 'clocked_in'
                AND dismissal_at <= ${now}
            GROUP BY date
        ) due
    `);
}

export const dayOpeningSweep: Sweep = {
    name: 'day-opening',
    intervalMs: 5000,
    run: async (context) => {
        for (const day of await listUnopenedDays(context)) {
            await runTransaction(context, (transaction) => openDay(transaction, day));
        }
    },
};

export const bellSweep: Sweep = {
    name: 'bell',
    intervalMs: 1000,
    isAligned: true,
    run: async (context) => {
        const dueGroups = await listDuePickups(context);
        await Promise.all(
            dueGroups.map((due) =>
                movePickups(context, { ...due, move: 'dismiss', actorId: null }),
            ),
        );
    },
};
