import { setTimeout as sleep } from 'node:timers/promises';
import { sql } from '../../../server/src/database/database';
import type { Deployment } from './deployment';
import type { Dismissal } from './dismissal';
import { waitUntil } from './wait-until';

/** Longer than the interval of the frequent sweeps and of the job queue's maintenance. */
const DATABASE_OUTAGE_MS = 6000;

async function listJobStates({ database }: Deployment) {
    const rows = await database.query<{ state: string }>(sql`SELECT state FROM pgboss.job`);
    return rows.map(({ state }) => state);
}

export function waitForEmptyJobQueue(deployment: Deployment) {
    return waitUntil(
        'the job queue is empty',
        async () => (await listJobStates(deployment)).length === 0,
    );
}

export async function listStatuses({ database }: Deployment) {
    const rows = await database.query<{ status: string }>(
        sql`SELECT DISTINCT status::text FROM pickups ORDER BY 1`,
    );
    return rows.map(({ status }) => status);
}

export async function ringBell({ deployment, setBellTime }: Dismissal) {
    await setBellTime(new Date());
    await waitUntil(
        'the bell has rung',
        async () => !(await listStatuses(deployment)).includes('clocked_in'),
    );
}

async function restartDatabase({ cluster }: Deployment) {
    await cluster.crash();
    await sleep(DATABASE_OUTAGE_MS);
    await cluster.start();
}

async function restoreSmtp(deployment: Deployment) {
    await waitUntil('a mail has failed', async () =>
        (await listJobStates(deployment)).includes('retry'),
    );
    await deployment.smtp.start();
}

function disconnectSockets({ proxy }: Deployment) {
    proxy.faults.refusesSockets = true;
    proxy.closeSockets();
}

function reconnectSockets({ deployment, phones, waitForPhones }: Dismissal) {
    deployment.proxy.faults.refusesSockets = false;
    phones.forEach((phone) => phone.reportNetworkRestored());
    return waitForPhones();
}

/** Each scenario sends every child home after the bell, injects its fault meanwhile, and ends it. */
export const SCENARIOS: Record<string, (dismissal: Dismissal) => Promise<unknown>> = {
    'a server is killed': async ({ deployment, releaseAllFamilies }) => {
        await releaseAllFamilies(deployment.servers[1].kill);
        await deployment.servers[1].start();
    },

    'the database crashes and restarts': ({ deployment, releaseAllFamilies }) =>
        releaseAllFamilies(() => restartDatabase(deployment)),

    'SMTP is stopped': async ({ deployment, releaseAllFamilies }) => {
        await releaseAllFamilies(deployment.smtp.stop);
        await restoreSmtp(deployment);
    },

    'the database crashes while SMTP accepts a mail': async ({
        deployment,
        releaseAllFamilies,
    }) => {
        const { smtp, cluster } = deployment;
        await releaseAllFamilies(smtp.stop);
        let crash: Promise<unknown> | undefined;
        await smtp.start(() => (crash ??= cluster.crash()));
        await waitUntil('a mail has arrived', () => crash !== undefined);
        await crash;
        await sleep(DATABASE_OUTAGE_MS);
        await cluster.start();
    },

    'replies are dropped': async ({ deployment, releaseAllFamilies }) => {
        const { faults } = deployment.proxy;
        await releaseAllFamilies(() => (faults.dropsReplies = true));
        faults.dropsReplies = false;
    },

    'every socket reconnects at once': async (dismissal) => {
        await dismissal.releaseAllFamilies(() => disconnectSockets(dismissal.deployment));
        await reconnectSockets(dismissal);
    },

    'everything fails together': async (dismissal) => {
        const { deployment } = dismissal;
        const { proxy, servers, smtp } = deployment;
        await dismissal.releaseAllFamilies(() => {
            proxy.faults.dropsReplies = true;
            disconnectSockets(deployment);
            return Promise.all([servers[1].kill(), smtp.stop(), restartDatabase(deployment)]);
        });
        await servers[1].start();
        await restoreSmtp(deployment);
        // Replies come back last, so the refetch that follows each reconnect is lost too.
        await reconnectSockets(dismissal);
        proxy.faults.dropsReplies = false;
    },
};
