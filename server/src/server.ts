import { once } from 'node:events';
import type { AddressInfo } from 'node:net';
import type { Logger } from 'pino';
import { createJobSweep, startJobQueue } from './background/jobs';
import { startSweep } from './background/sweeps';
import type { Clock, Context } from './context';
import { createDatabase, createPool } from './database/database';
import { features } from './features';
import { createExpressApp } from './http/app';
import { createHttpServer } from './http/http-server';
import { migrateDatabase } from './migrate';
import { createRealtime } from './realtime/commands';
import { startProcessBus } from './realtime/process-bus';
import { createSocketServer } from './realtime/socket-server';
import type { Settings } from './settings';

/** How long requests in progress may take to finish at shutdown. */
const DRAIN_TIMEOUT_MS = 5000;

type ServerOptions = { settings: Settings; clock: Clock; logger: Logger };

export type RunningServer = {
    port: number;
    context: Context;
    /** Runs every sweep and then one batch of each job, without waiting for their intervals. */
    runSweeps: () => Promise<void>;
    stop: () => Promise<void>;
};

export async function startServer({
    settings,
    clock,
    logger,
}: ServerOptions): Promise<RunningServer> {
    const routes = features.flatMap((feature) => feature.routes ?? []);
    const eventHandlers = features.flatMap((feature) => feature.eventHandlers ?? []);
    const jobs = features.flatMap((feature) => feature.jobs ?? []);
    const sweeps = features.flatMap((feature) => feature.sweeps ?? []);

    await migrateDatabase(settings.DATABASE_URL);
    const database = createDatabase(createPool(settings.DATABASE_URL, settings.DATABASE_POOL_SIZE));
    const jobQueue = await startJobQueue(database, logger, jobs);
    const socketServer = createSocketServer();
    const processBus = await startProcessBus(
        settings.DATABASE_URL,
        logger,
        socketServer.applyCommand,
    );
    const realtime = createRealtime((command) => {
        socketServer.applyCommand(command);
        processBus.publish(command);
    });
    const context: Context = { settings, clock, logger, database, realtime, jobQueue };

    // Catches up on a missed midnight or bell before the first request is answered.
    for (const sweep of sweeps) await sweep.run(context);

    const httpServer = createHttpServer(settings, createExpressApp(context, routes));
    socketServer.attach(httpServer, context, eventHandlers);
    await once(httpServer.listen(settings.PORT, settings.HOST), 'listening');
    const runners = [...sweeps, ...jobs.map(createJobSweep)].map((sweep) =>
        startSweep(context, sweep),
    );

    async function runSweeps(): Promise<void> {
        for (const runner of runners) await runner.runNow();
    }

    async function stop(): Promise<void> {
        const idleTimer = setInterval(() => httpServer.closeIdleConnections(), 50);
        const drainTimer = setTimeout(() => httpServer.closeAllConnections(), DRAIN_TIMEOUT_MS);
        await Promise.all([socketServer.close(), ...runners.map((runner) => runner.stop())]);
        clearInterval(idleTimer);
        clearTimeout(drainTimer);
        await jobQueue.stop({ graceful: false });
        await processBus.stop();
        await database.pool.end();
    }

    return { port: (httpServer.address() as AddressInfo).port, context, runSweeps, stop };
}
