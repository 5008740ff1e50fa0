import { findAfternoonTimezone } from '../../../dev/support/afternoon-timezone';
import { LOOPBACK_SETTINGS } from '../../../dev/support/loopback-settings';
import { startMailInbox } from '../../../dev/support/mail-inbox';
import { SchoolBuilder } from '../../../dev/support/school-builder';
import { startServerProcess } from '../../../dev/support/server-process';
import type { Context } from '../../../server/src/context';
import { createDatabase, createPool } from '../../../server/src/database/database';
import { createRealtime } from '../../../server/src/realtime/commands';
import { registerCleanup } from './cleanups';
import { startFaultProxy } from './fault-proxy';
import { startPostgresCluster } from './postgres-cluster';

export type Deployment = Awaited<ReturnType<typeof startDeployment>>;

async function startRestartableServer(environment: Record<string, string>) {
    let serverProcess = await startServerProcess({ ...environment, PORT: '0' });
    registerCleanup(() => serverProcess.stop('SIGKILL'));
    const { port, url } = serverProcess;
    return {
        port,
        url,
        isRunning: () => (serverProcess.child.exitCode ?? serverProcess.child.signalCode) === null,
        kill: () => serverProcess.stop('SIGKILL'),
        async start() {
            serverProcess = await startServerProcess({ ...environment, PORT: String(port) });
        },
    };
}

async function startRestartableSmtp() {
    const inboxes = [await startMailInbox()];
    const { port, smtpUrl } = inboxes[0]!;
    return {
        url: smtpUrl,
        listMails: () => inboxes.flatMap(({ mails }) => mails),
        stop: () => inboxes.at(-1)!.stop(),
        async start(beforeReply?: () => Promise<unknown>) {
            inboxes.push(await startMailInbox(port, beforeReply));
        },
    };
}

/** Two built server processes behind a proxy, with their own PostgreSQL cluster and SMTP server. */
export async function startDeployment() {
    const cluster = await startPostgresCluster();
    const smtp = await startRestartableSmtp();
    registerCleanup(smtp.stop);
    const environment = {
        ...LOOPBACK_SETTINGS,
        DATABASE_URL: cluster.databaseUrl,
        SMTP_URL: smtp.url,
    };
    // Started together, so that both try to migrate the empty database.
    const starts = [
        startRestartableServer(environment),
        startRestartableServer(environment),
    ] as const;
    await Promise.allSettled(starts);
    const servers = await Promise.all(starts);
    const proxy = await startFaultProxy(servers);
    registerCleanup(proxy.stop);
    const database = createDatabase(createPool(cluster.databaseUrl, 4));
    registerCleanup(() => database.pool.end());
    const setupContext = {
        database,
        clock: { now: () => new Date() },
        realtime: createRealtime(() => {}),
    };

    return {
        cluster,
        smtp,
        servers,
        proxy,
        database,
        /** The `call` of its people bypasses the proxy. */
        addSchool: () =>
            SchoolBuilder.create(setupContext as Context, servers[0].url, {
                timezone: findAfternoonTimezone(new Date()),
                dismissalTime: '18:00',
                weekdays: [1, 2, 3, 4, 5, 6, 7],
            }),
    };
}
