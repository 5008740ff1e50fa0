import pMap from 'p-map';
import type { Topic } from '../../../contract/realtime';
import type { Sweep } from '../background/sweeps';
import type { Context } from '../context';
import { sql } from '../database/database';
import { runTransaction } from '../database/transaction';
import { rooms } from '../realtime/commands';
import { movePickups } from './move';
import { syncPickups } from './sync';

/** One batch is being sent to guardians while the next are written, and the gate keeps connections. */
const BELL_BATCH_SIZE = 150;
const BELL_CONCURRENCY = 5;

const DATED_TOPICS: Topic[] = ['pickups', 'plans', 'runs'];

type SchoolDate = { schoolId: string; date: string };
type UnopenedDay = SchoolDate & { isFirstSync: boolean };

/** A day is synced throughout its first minute, to catch a change that committed across midnight. */
function listUnopenedDays({ database, clock }: Context): Promise<UnopenedDay[]> {
    return database.query(sql`
        SELECT schools.id AS school_id, today.date,
            NOT EXISTS (SELECT FROM opened_days WHERE school_id = schools.id AND date = today.date) AS is_first_sync
        FROM schools
        CROSS JOIN LATERAL (SELECT (${clock.now()}::timestamptz AT TIME ZONE timezone)::date AS date) today
        WHERE NOT EXISTS (
            SELECT FROM opened_days
            WHERE school_id = schools.id AND date = today.date
                AND synced_at >= (today.date + time '00:01') AT TIME ZONE schools.timezone
        )
    `);
}

async function openDay(
    transaction: Context,
    { schoolId, date, isFirstSync }: UnopenedDay,
): Promise<void> {
    await transaction.database.query(sql`
        INSERT INTO opened_days (school_id, date, synced_at)
        VALUES (${schoolId}, ${date}, ${transaction.clock.now()})
        ON CONFLICT (school_id, date) DO UPDATE SET synced_at = excluded.synced_at
    `);
    await syncPickups(transaction, schoolId);
    // On a date with no school, syncPickups changes nothing and so invalidates nothing.
    if (isFirstSync) transaction.realtime.invalidate([rooms.forSchool(schoolId)], DATED_TOPICS);
}

function listDueBatches({
    database,
    clock,
}: Context): Promise<(SchoolDate & { pickupIds: string[] })[]> {
    const now = clock.now();
    return database.query(sql`
        SELECT schools.id AS school_id, due.date, due.pickup_ids
        FROM schools
        CROSS JOIN LATERAL (
            SELECT date, array_agg(id) AS pickup_ids
            FROM (
                SELECT id, date, row_number() OVER () / ${BELL_BATCH_SIZE} AS batch_index
                FROM pickups
                WHERE school_id = schools.id
                    AND date = (${now}::timestamptz AT TIME ZONE schools.timezone)::date
                    AND status = 'clocked_in'
                    AND dismissal_at <= ${now}
            ) numbered
            GROUP BY date, batch_index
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
        await pMap(
            await listDueBatches(context),
            (batch) => movePickups(context, { ...batch, move: 'dismiss', actorId: null }),
            { concurrency: BELL_CONCURRENCY },
        );
    },
};
