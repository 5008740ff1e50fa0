import os from 'node:os';
import pg from 'pg';

/** `DATABASE_URL` or a local default, pointed at `databaseName` if one is given. */
export function getDatabaseUrl(databaseName?: string): string {
    const url = new URL(process.env.DATABASE_URL || 'postgres://127.0.0.1:5432/bellward_dev');
    // pg falls back to the USER variable, which many containers do not set.
    url.username ||= process.env.PGUSER ?? os.userInfo().username;
    if (databaseName) url.pathname = databaseName;
    return url.toString();
}

/** Connects to the maintenance database, from which others are created and dropped. */
export async function withMaintenanceClient<Result>(
    work: (client: pg.Client) => Promise<Result>,
): Promise<Result> {
    const url = getDatabaseUrl('postgres');
    const client = new pg.Client(url);
    await client.connect().catch((error: NodeJS.ErrnoException) => {
        throw new Error(
            `Cannot connect to PostgreSQL at ${new URL(url).host} (${error.message || error.code}). Start it, or set DATABASE_URL.`,
        );
    });
    try {
        return await work(client);
    } finally {
        await client.end();
    }
}

export async function hasDatabase(client: pg.Client, databaseName: string): Promise<boolean> {
    const result = await client.query('SELECT FROM pg_database WHERE datname = $1', [databaseName]);
    return result.rowCount === 1;
}

export function createDatabaseIfMissing(databaseName: string): Promise<void> {
    return withMaintenanceClient(async (client) => {
        if (await hasDatabase(client, databaseName)) return;
        const identifier = pg.escapeIdentifier(databaseName);
        await client.query(`CREATE DATABASE ${identifier} TEMPLATE template0 ENCODING 'UTF8'`);
    });
}

/** Ends the current role's connections only, since only a superuser may end an autovacuum worker. */
export async function terminateConnections(client: pg.Client, databaseName: string): Promise<void> {
    await client.query(
        'SELECT pg_terminate_backend(pid) FROM pg_stat_activity WHERE datname = $1 AND usename = current_user',
        [databaseName],
    );
}

/** A plain DROP stops an autovacuum worker, whereas `WITH (FORCE)` fails on one for most roles. */
export async function dropDatabase(databaseName: string): Promise<void> {
    await withMaintenanceClient(async (client) => {
        await terminateConnections(client, databaseName);
        await client.query(`DROP DATABASE IF EXISTS ${pg.escapeIdentifier(databaseName)}`);
    });
}
