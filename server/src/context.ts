import type { Logger } from 'pino';
import type { JobQueue } from './background/jobs';
import type { Database } from './database/database';
import type { Realtime } from './realtime/commands';
import type { Settings } from './settings';

export type Clock = { now: () => Date };

/** Everything with a side effect. Inside `runTransaction`, the same shape joins the transaction. */
export type Context = {
    settings: Settings;
    clock: Clock;
    logger: Logger;
    database: Database;
    realtime: Realtime;
    jobQueue: JobQueue;
};
