import { raw } from 'sql-template-tag';
import type { Context } from '../../server/src/context';
import { sql } from '../../server/src/database/database';

export type Table = { tableName: string; writableColumns: string };

/** Every table that holds the server's data. */
export function listTables({ database }: Context) {
    return database.query<Table>(sql`
        SELECT table_name, string_agg(quote_ident(column_name), ', ') AS writable_columns
        FROM information_schema.tables JOIN information_schema.columns USING (table_schema, table_name)
        WHERE table_schema = 'public' AND table_type = 'BASE TABLE' AND is_generated = 'NEVER'
            AND table_name <> 'migrations'
        GROUP BY table_name
    `);
}

export function joinTableNames(tables: Table[]) {
    return raw(tables.map(({ tableName }) => tableName).join());
}

/** Foreign keys are checked when a statement ends, so the order of `statements` does not matter. */
export function combineStatements(statements: string[]) {
    const steps = statements.map((statement, index) => `step_${index} AS (${statement})`);
    return raw(steps.length > 0 ? `WITH ${steps.join(', ')} SELECT` : 'SELECT');
}

/**
 * Keeps the server's sweeps from writing until the commit. It retries instead of waiting, because
 * a wait while it holds some of the locks can deadlock.
 */
export function lockTables({ database }: Context, tables: Table[]) {
    return database.query(sql`
        DO $$ BEGIN
            LOOP
                BEGIN
                    LOCK ${joinTableNames(tables)} IN EXCLUSIVE MODE NOWAIT;
                    RETURN;
                EXCEPTION WHEN lock_not_available THEN
                    PERFORM pg_sleep(0.005);
                END;
            END LOOP;
        END $$
    `);
}

/** Also deletes queued jobs. Call `lockTables` first. */
export async function deleteAllRows({ database }: Context, tables: Table[]) {
    await database.query(sql`DELETE FROM pgboss.job`);
    await database.query(
        combineStatements(tables.map(({ tableName }) => `DELETE FROM ${tableName}`)),
    );
}
