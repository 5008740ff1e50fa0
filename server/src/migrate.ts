import path from 'node:path';
import { runner } from 'node-pg-migrate';

export const MIGRATIONS_DIRECTORY = path.join(__dirname, '../migrations');

/** Applies pending migrations in one transaction. Concurrent processes wait on an advisory lock. */
export async function migrateDatabase(databaseUrl: string): Promise<void> {
    await runner({
        databaseUrl,
        dir: MIGRATIONS_DIRECTORY,
        migrationsTable: 'migrations',
        direction: 'up',
        singleTransaction: true,
        advisoryLockMode: 'wait',
        log: () => {},
    });
}
