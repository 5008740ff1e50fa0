import { createHash, randomUUID } from 'node:crypto';
import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import {
    createDatabaseIfMissing,
    getDatabaseUrl,
    hasDatabase,
    withMaintenanceClient,
} from '../../dev/support/database';
import { migrateDatabase, MIGRATIONS_DIRECTORY } from '../../server/src/migrate';

function getTemplateName() {
    const hash = createHash('sha256');
    for (const fileName of readdirSync(MIGRATIONS_DIRECTORY)) {
        hash.update(fileName).update(readFileSync(path.join(MIGRATIONS_DIRECTORY, fileName)));
    }
    return `bellward_template_${hash.digest('hex').slice(0, 12)}`;
}

/** Copies a template that is migrated once for each version of the schema. Returns the copy's name. */
export function createTestDatabase() {
    const templateName = getTemplateName();
    const databaseName = `bellward_test_${randomUUID().slice(0, 8)}`;
    return withMaintenanceClient(async (client) => {
        await client.query('SELECT pg_advisory_lock(hashtext($1))', [templateName]);
        if (!(await hasDatabase(client, templateName))) {
            // Renamed last, so that a failed migration leaves no template behind.
            await createDatabaseIfMissing(databaseName);
            await migrateDatabase(getDatabaseUrl(databaseName));
            await client.query(`ALTER DATABASE ${databaseName} RENAME TO ${templateName}`);
        }
        await client.query('SELECT pg_advisory_unlock_all()');
        await client.query(`CREATE DATABASE ${databaseName} TEMPLATE ${templateName}`);
        await client.query(`ALTER DATABASE ${databaseName} SET synchronous_commit = off`);
        return databaseName;
    });
}
