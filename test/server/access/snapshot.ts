import { raw } from 'sql-template-tag';
import type { Context } from '../../../server/src/context';
import { sql } from '../../../server/src/database/database';
import { runTransaction } from '../../../server/src/database/transaction';
import {
    combineStatements,
    deleteAllRows,
    joinTableNames,
    listTables,
    lockTables,
    type Table,
} from '../../support/tables';
import type { TestServer } from '../../support/test-server';

/** Each restore leaves dead rows, which slow all later scans. */
const RESTORES_PER_VACUUM = 40;

export type TableRow = { tableName: string; json: string };

function buildDifferenceQuery(tableName: string) {
    return raw(`SELECT '${tableName}' AS table_name, json FROM (
        SELECT to_json(row)::text AS json FROM public.${tableName} row
        UNION ALL SELECT to_json(row)::text FROM snapshot.${tableName} row
    ) rows GROUP BY json HAVING count(*) = 1`);
}

/** A table's version changes with any committed write, and costs far less than a comparison of rows. */
function buildVersionQuery(tables: Table[]) {
    const versions = tables.map(
        ({ tableName }) => `(SELECT count(*) || ':' || sum(xmin::text::bigint) FROM ${tableName})`,
    );
    return raw(`SELECT ARRAY[${versions.join()}] AS versions`);
}

function buildInsertion(tables: Table[]) {
    return combineStatements(
        tables.map(
            ({ tableName, writableColumns }) => `INSERT INTO ${tableName} (${writableColumns})
                OVERRIDING SYSTEM VALUE SELECT ${writableColumns} FROM snapshot.${tableName}`,
        ),
    );
}

/** Pairs each table with itself and with every table that references it, directly or not. */
function listDependencies({ database }: Context) {
    return database.query<{ tableName: string; dependentName: string }>(sql`
        WITH RECURSIVE dependencies (table_id, dependent_id) AS (
            SELECT oid, oid FROM pg_class WHERE relnamespace = 'public'::regnamespace AND relkind = 'r'
            UNION SELECT table_id, conrelid FROM dependencies JOIN pg_constraint ON confrelid = dependent_id
        )
        SELECT table_id::regclass::text AS table_name, dependent_id::regclass::text AS dependent_name
        FROM dependencies
    `);
}

/** Copies every table, so that each request can start from the same data without a new fixture. */
export async function takeSnapshot({ context, database, runSweeps }: TestServer) {
    await runSweeps();
    const tables = await listTables(context);
    await database.query(sql`CREATE SCHEMA snapshot`);
    for (const { tableName } of tables) {
        await database.query(raw(`CREATE TABLE snapshot.${tableName} AS TABLE ${tableName}`));
    }
    const dependencies = await listDependencies(context);
    const versionQuery = buildVersionQuery(tables);

    const getVersions = async (reader: Context) =>
        (await reader.database.queryOne<{ versions: (string | null)[] }>(versionQuery)).versions;
    let snapshotVersions = await getVersions(context);
    let restoreCount = 0;

    async function listChangedTableNames(reader: Context) {
        const versions = await getVersions(reader);
        return tables
            .filter((_table, index) => versions[index] !== snapshotVersions[index])
            .map(({ tableName }) => tableName);
    }

    /** Rewrites the changed tables, and the tables that deleting their rows would cascade to. */
    async function restoreChangedTables(transaction: Context) {
        await lockTables(transaction, tables);
        const changedNames = await listChangedTableNames(transaction);
        const staleNames = dependencies
            .filter(({ tableName }) => changedNames.includes(tableName))
            .map(({ dependentName }) => dependentName);
        const staleTables = tables.filter(({ tableName }) => staleNames.includes(tableName));
        await deleteAllRows(transaction, staleTables);
        await transaction.database.query(buildInsertion(staleTables));
        snapshotVersions = await getVersions(transaction);
    }

    return {
        /** An updated row is listed twice: as it was and as it is. */
        async listChangedRows() {
            const queries = (await listChangedTableNames(context))
                .filter((tableName) => tableName !== 'rate_limits')
                .map((tableName) => database.query<TableRow>(buildDifferenceQuery(tableName)));
            return (await Promise.all(queries)).flat();
        },
        async restore() {
            await runTransaction(context, restoreChangedTables);
            if (++restoreCount % RESTORES_PER_VACUUM === 0) {
                await database.query(sql`VACUUM ${joinTableNames(tables)}`);
            }
        },
    };
}
