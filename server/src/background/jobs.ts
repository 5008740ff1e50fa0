import { setTimeout as sleep } from 'node:timers/promises';
import PgBoss from 'pg-boss';
import type { Logger } from 'pino';
import type { Context } from '../context';
import type { Database } from '../database/database';
import type { Sweep } from './sweeps';

const POLL_INTERVAL_MS = 500;
const MAX_RUN_MS = 2000;
const COMPLETION_TIMEOUT_MS = 30_000;

export type JobQueue = PgBoss;

/** Durable work that runs at least once. */
export type Job<Payload extends object> = {
    name: string;
    /** How many jobs one process runs at a time. */
    concurrency: number;
    /** After this time a job is presumed lost with its process, and is retried. */
    expireInSeconds: number;
    retryLimit: number;
    retryDelaySeconds: number;
    run: (context: Context, payload: Payload) => Promise<void>;
};

function toBossDatabase({ connection }: Database): PgBoss.Db {
    return { executeSql: (text, values) => connection.query(text, values) };
}

export async function startJobQueue(
    database: Database,
    logger: Logger,
    jobs: Job<never>[],
): Promise<JobQueue> {
    const jobQueue = new PgBoss({
        db: toBossDatabase(database),
        schedule: false,
        maintenanceIntervalSeconds: 5,
        archiveCompletedAfterSeconds: 60,
        deleteAfterMinutes: 1,
    });
    jobQueue.on('error', (error) => logger.error({ error }, 'Job queue maintenance failed'));
    // Processes that start together would deadlock in `createQueue`.
    const lockClient = await database.pool.connect();
    try {
        await lockClient.query("SELECT pg_advisory_lock(hashtext('job-queue-setup'))");
        await jobQueue.start();
        for (const job of jobs) await jobQueue.createQueue(job.name);
    } finally {
        // Destroying the connection releases its lock.
        lockClient.release(true);
    }
    return jobQueue;
}

/** Inside a transaction, the jobs exist only if the transaction commits. */
export async function enqueueJobs<Payload extends object>(
    context: Context,
    job: Job<Payload>,
    payloads: Payload[],
    priority = 0,
): Promise<void> {
    const { name, expireInSeconds, retryLimit, retryDelaySeconds: retryDelay } = job;
    await context.jobQueue.insert(
        payloads.map((data) => ({ name, data, priority, expireInSeconds, retryLimit, retryDelay })),
        { db: toBossDatabase(context.database) },
    );
}

export function enqueueJob<Payload extends object>(
    context: Context,
    job: Job<Payload>,
    payload: Payload,
    priority = 0,
): Promise<void> {
    return enqueueJobs(context, job, [payload], priority);
}

/** Outlasts a database restart, because a finished job that is left in the queue would run again. */
async function deleteFinishedJob(
    { jobQueue }: Context,
    { name, id }: PgBoss.Job<never>,
): Promise<void> {
    const timeout = AbortSignal.timeout(COMPLETION_TIMEOUT_MS);
    for (;;) {
        try {
            return await jobQueue.deleteJob(name, id);
        } catch (error) {
            if (timeout.aborted) throw error;
            await sleep(POLL_INTERVAL_MS);
        }
    }
}

async function runJob(context: Context, job: Job<never>, queued: PgBoss.Job<never>): Promise<void> {
    try {
        await job.run(context, queued.data);
    } catch (error) {
        context.logger.warn({ error, job: job.name, jobId: queued.id }, 'Job failed');
        await context.jobQueue.fail(job.name, queued.id);
        return;
    }
    await deleteFinishedJob(context, queued);
}

/** pg-boss's own `work` fails a whole batch for one job, and does not await its completions. */
export function createJobSweep(job: Job<never>): Sweep {
    return {
        name: `${job.name}-jobs`,
        intervalMs: POLL_INTERVAL_MS,
        run: async (context) => {
            // A backlog is worked through without pauses, but one run stays short for shutdown's sake.
            const deadline = performance.now() + MAX_RUN_MS;
            let batch: PgBoss.Job<never>[];
            do {
                batch = await context.jobQueue.fetch(job.name, { batchSize: job.concurrency });
                await Promise.all(batch.map((queued) => runJob(context, job, queued)));
            } while (batch.length === job.concurrency && performance.now() < deadline);
        },
    };
}
