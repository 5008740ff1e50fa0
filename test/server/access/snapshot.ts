import { join, raw } from 'sql-template-tag';
import type { Context } from '../../../server/src/context';
import { sql } from '../../../server/src/database/database';
import { runTransaction } from '../../../server/src/database/transaction';
import type { TestServer } from '../../support/test-server';

export type TableRow = { tableName: string; json: string };
type Table = { tableName: string; writableColumns: string };

function listTables({ database }: Context) {
    return database.query<Table>(sql`
        SELECT table_name, string_agg(quote_ident(column_name), ', ') AS writable_columns
        FROM information_schema.tables JOIN information_schema.columns USING (table_schema, table_name)
        WHERE table_schema = 'public' AND table_type = 'BASE TABLE' AND is_generated = 'NEVER'
        GROUP BY table_name
    `);
}

function buildDifferenceQuery(tables: Table[]) {
    const selections = tables.map(({ tableName }) =>
        raw(`SELECT '${tableName}' AS table_name, json FROM (
            SELECT to_json(row)::text AS json FROM public.${tableName} row
            UNION ALL SELECT to_json(row)::text FROM snapshot.${tableName} row
        ) rows GROUP BY json HAVING count(*) = 1`),
    );
    return join(selections, ' UNION ALL ');
}

/** Changes with any committed write, and costs far less than a comparison of rows. */
function buildVersionQuery(tables: Table[]) {
    const selections = tables.map(({ tableName }) => `SELECT xmin FROM ${tableName}`);
    return raw(`SELECT count(*) || ':' || sum(xmin::text::bigint) AS version
        FROM (${selections.join(' UNION ALL ')}) rows`);
}

/** Foreign keys are checked when a statement ends, so the order of `statements` does not matter. */
function combineStatements(statements: string[]) {
    const steps = statements.map((statement, index) => `step_${index} AS (${statement})`);
    return raw(`WITH ${steps.join(', ')} SELECT`);
}

/** Copies every table, so that each request can start from the same data without a new fixture. */
export async function takeSnapshot({ context, database, runSweeps }: TestServer) {
    await runSweeps();
    const tables = await listTables(context);
    await database.query(sql`CREATE SCHEMA snapshot`);
    for (const { tableName } of tables) {
        await database.query(raw(`CREATE TABLE snapshot.${tableName} AS TABLE ${tableName}`));
    }
    const comparedTables = tables.filter(({ tableName }) => tableName !== 'rate_limits');
    const differenceQuery = buildDifferenceQuery(comparedTables);
    const versionQuery = buildVersionQuery(comparedTables);
    // Keeps the server's sweeps from writing during a restore.
    const lock = raw(`LOCK ${tables.map(({ tableName }) => tableName).join()} IN EXCLUSIVE MODE`);
    const deletion = combineStatements(tables.map(({ tableName }) => `DELETE FROM ${tableName}`));
    const insertion = combineStatements(
        tables.map(
            ({ tableName, writableColumns }) => `INSERT INTO ${tableName} (${writableColumns})
                OVERRIDING SYSTEM VALUE SELECT ${writableColumns} FROM snapshot.${tableName}`,
        ),
    );

    const getVersion = async (reader: Context) =>
        (await reader.database.queryOne<{ version: string }>(versionQuery)).version;
    let snapshotVersion = await getVersion(context);

    return {
        /** An updated row is listed twice: as it was and as it is. */
        async listChangedRows() {
            const isUnchanged = (await getVersion(context)) === snapshotVersion;
            return isUnchanged ? [] : database.query<TableRow>(differenceQuery);
        },
        restore: () =>
            runTransaction(context, async (transaction) => {
                await transaction.database.query(lock);
                await transaction.database.query(sql`DELETE FROM pgboss.job`);
                await transaction.database.query(deletion);
                await transaction.database.query(insertion);
                snapshotVersion = await getVersion(transaction);
            }),
    };
}
