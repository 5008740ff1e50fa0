import path from 'node:path';
import { runner } from 'node-pg-migrate';
import pg from 'pg';
import { SettingsError } from './settings';

export const MIGRATIONS_DIRECTORY = path.join(__dirname, '../migrations');

/** Applies pending migrations in one transaction. Concurrent processes wait on an advisory lock. */
export async function migrateDatabase(databaseUrl: string): Promise<void> {
    const client = new pg.Client(databaseUrl);
    await client.connect().catch((error: NodeJS.ErrnoException) => {
        const cause = error.message || error.code;
        throw new SettingsError(`Cannot connect to DATABASE_URL: ${cause}`);
    });
    await runner({
        dbClient: client,
        dir: MIGRATIONS_DIRECTORY,
        migrationsTable: 'migrations',
        direction: 'up',
        singleTransaction: true,
        advisoryLockMode: 'wait',
        log: () => {},
    }).finally(() => client.end());
}
