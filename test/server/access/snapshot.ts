import { raw } from 'sql-template-tag';
import type { Context } from '../../../server/src/context';
import { sql } from '../../../server/src/database/database';
import { runTransaction } from '../../../server/src/database/transaction';
import {
    combineStatements,
    deleteAllRows,
    joinTableNames,
    listTables,
    type Table,
} from '../../support/tables';
import type { TestServer } from '../../support/test-server';

/** Each restore leaves a dead copy of every row, which slows all later scans. */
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

/** Copies every table, so that each request can start from the same data without a new fixture. */
export async function takeSnapshot({ context, database, runSweeps }: TestServer) {
    await runSweeps();
    const tables = await listTables(context);
    await database.query(sql`CREATE SCHEMA snapshot`);
    for (const { tableName } of tables) {
        await database.query(raw(`CREATE TABLE snapshot.${tableName} AS TABLE ${tableName}`));
    }
    const comparedTables = tables.filter(({ tableName }) => tableName !== 'rate_limits');
    const versionQuery = buildVersionQuery(comparedTables);
    const insertion = combineStatements(
        tables.map(
            ({ tableName, writableColumns }) => `INSERT INTO ${tableName} (${writableColumns})
                OVERRIDING SYSTEM VALUE SELECT ${writableColumns} FROM snapshot.${tableName}`,
        ),
    );

    const getVersions = async (reader: Context) =>
        (await reader.database.queryOne<{ versions: (string | null)[] }>(versionQuery)).versions;
    let snapshotVersions = await getVersions(context);
    let restoreCount = 0;

    return {
        /** An updated row is listed twice: as it was and as it is. */
        async listChangedRows() {
            const versions = await getVersions(context);
            const queries = comparedTables
                .filter((_table, index) => versions[index] !== snapshotVersions[index])
                .map(({ tableName }) => database.query<TableRow>(buildDifferenceQuery(tableName)));
            return (await Promise.all(queries)).flat();
        },
        async restore() {
            await runTransaction(context, async (transaction) => {
                await deleteAllRows(transaction, tables);
                await transaction.database.query(insertion);
                snapshotVersions = await getVersions(transaction);
            });
            if (++restoreCount % RESTORES_PER_VACUUM === 0) {
                await database.query(sql`VACUUM ${joinTableNames(tables)}`);
            }
        },
    };
}
