import { setTimeout as sleep } from 'node:timers/promises';
import pg from 'pg';
import type { Logger } from 'pino';
import { createChunkDecoder, encodeChunks, type CommandListener } from './command-chunks';
import type { RealtimeCommand } from './commands';

const CHANNEL = 'realtime';
const APPLICATION_NAME = 'bellward-process-bus';
const BATCH_DELAY_MS = 10;
const PEER_CHECK_INTERVAL_MS = 1000;
const QUERY_TIMEOUT_MS = 10_000;

type ProcessBus = {
    /** Forwards a command to every other server process, in order. */
    publish: (command: RealtimeCommand) => void;
    stop: () => Promise<void>;
};

async function listenForCommands(client: pg.Client, onCommand: CommandListener): Promise<void> {
    // A lost connection is detected by the next peer check.
    client.on('error', () => {});
    await client.connect();
    const { rows } = await client.query<{ pid: number }>('SELECT pg_backend_pid() AS pid');
    const decodeChunk = createChunkDecoder(onCommand);
    client.on('notification', ({ processId, payload }) => {
        if (payload && processId !== rows[0]?.pid) decodeChunk(payload);
    });
    await client.query(`LISTEN ${CHANNEL}`);
}

async function listPeerPids(client: pg.Client): Promise<number[]> {
    const { rows } = await client.query<{ pid: number }>(
        `SELECT pid FROM pg_stat_activity
        WHERE datname = current_database() AND application_name = $1 AND pid <> pg_backend_pid()`,
        [APPLICATION_NAME],
    );
    return rows.map((row) => row.pid);
}

/**
 * Links server processes through LISTEN/NOTIFY. Commands can be lost when this connection drops or
 * a peer dies between commit and NOTIFY; in both cases clients are made to reconnect and refetch.
 */
export async function startProcessBus(
    databaseUrl: string,
    logger: Logger,
    onCommand: CommandListener,
): Promise<ProcessBus> {
    const stopController = new AbortController();
    let pendingCommands: RealtimeCommand[] = [];
    let lastOperation: Promise<void> = Promise.resolve();
    let peerPids: number[] = [];
    let client: pg.Client;

    async function connectClient(): Promise<void> {
        client = new pg.Client({
            connectionString: databaseUrl,
            application_name: APPLICATION_NAME,
            connectionTimeoutMillis: QUERY_TIMEOUT_MS,
            query_timeout: QUERY_TIMEOUT_MS,
        });
        await listenForCommands(client, onCommand);
        peerPids = await listPeerPids(client);
    }

    async function flushCommands(): Promise<void> {
        await sleep(BATCH_DELAY_MS);
        const chunks = encodeChunks(pendingCommands);
        pendingCommands = [];
        try {
            await client.query('SELECT pg_notify($1, chunk) FROM unnest($2::text[]) chunk', [
                CHANNEL,
                chunks,
            ]);
        } catch {
            // Ending the client fails the next peer check, which starts the recovery.
            await client.end();
        }
    }

    function publish(command: RealtimeCommand): void {
        if (peerPids.length === 0) return;
        pendingCommands.push(command);
        if (pendingCommands.length === 1) lastOperation = lastOperation.then(flushCommands);
    }

    async function checkPeers(): Promise<void> {
        const previousPids = peerPids;
        peerPids = await listPeerPids(client);
        const hasLostPeer = previousPids.some((pid) => !peerPids.includes(pid));
        if (hasLostPeer) onCommand({ type: 'reauthenticate_all' });
        // A process on its own publishes nothing, so its first peer has missed up to one interval.
        if (previousPids.length === 0) publish({ type: 'reauthenticate_all' });
    }

    async function recoverConnection(): Promise<void> {
        await client.end();
        await connectClient();
        onCommand({ type: 'reauthenticate_all' });
        publish({ type: 'reauthenticate_all' });
    }

    async function monitorConnection(): Promise<void> {
        const { signal } = stopController;
        while (await sleep(PEER_CHECK_INTERVAL_MS, true, { signal }).catch(() => false)) {
            // Chained behind flushes, because a pg client runs one query at a time.
            lastOperation = lastOperation
                .then(checkPeers)
                .catch(recoverConnection)
                .catch((error: unknown) => logger.error({ error }, 'Process bus is disconnected'));
            await lastOperation;
        }
    }

    await connectClient();
    const monitoring = monitorConnection();

    async function stop(): Promise<void> {
        stopController.abort();
        await monitoring;
        await lastOperation;
        await client.end();
    }

    return { publish, stop };
}
