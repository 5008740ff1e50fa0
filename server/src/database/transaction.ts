import pg from 'pg';
import type { Context } from '../context';
import { createRealtime, type RealtimeCommand } from '../realtime/commands';
import { createDatabase } from './database';

const MAX_ATTEMPT_COUNT = 3;
const DEADLOCK_DETECTED = '40P01';

type Work<Result> = (transaction: Context) => Promise<Result>;

/**
 * Runs `work` in one transaction, or in the current one if `context` is already inside it.
 * Jobs are queued with the commit and sockets are told after it. A deadlock runs `work` again.
 */
export async function runTransaction<Result>(
    context: Context,
    work: Work<Result>,
): Promise<Result> {
    if (context.database.connection !== context.database.pool) return work(context);
    for (let attemptCount = 1; ; attemptCount++) {
        try {
            return await attemptTransaction(context, work);
        } catch (error) {
            const isDeadlock =
                error instanceof pg.DatabaseError && error.code === DEADLOCK_DETECTED;
            if (!isDeadlock || attemptCount === MAX_ATTEMPT_COUNT) throw error;
        }
    }
}

async function attemptTransaction<Result>(context: Context, work: Work<Result>): Promise<Result> {
    const { pool } = context.database;
    const client = await pool.connect();
    const deferredCommands: RealtimeCommand[] = [];
    try {
        await client.query('BEGIN');
        const result = await work({
            ...context,
            database: createDatabase(pool, client),
            realtime: createRealtime((command) => deferredCommands.push(command)),
        });
        await client.query('COMMIT');
        deferredCommands.forEach(context.realtime.dispatch);
        return result;
    } catch (error) {
        // ROLLBACK fails only on a lost connection, where the first error is the informative one.
        await client.query('ROLLBACK').catch(() => {});
        throw error;
    } finally {
        client.release();
    }
}
