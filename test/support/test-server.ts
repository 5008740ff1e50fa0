import { createApiCaller } from '../../dev/support/api-client';
import { dropDatabase, getDatabaseUrl } from '../../dev/support/database';
import { LOOPBACK_SETTINGS } from '../../dev/support/loopback-settings';
import { startMailInbox } from '../../dev/support/mail-inbox';
import { SchoolBuilder, type Person, type SchoolOptions } from '../../dev/support/school-builder';
import { runTransaction } from '../../server/src/database/transaction';
import { createLogger } from '../../server/src/logger';
import { startServer } from '../../server/src/server';
import { parseSettings } from '../../server/src/settings';
import { deleteAllRows, listTables, lockTables } from './tables';
import { createTestClock } from './test-clock';
import { createTestDatabase } from './test-database';
import { connectTestSocket } from './test-socket';

export type TestServer = Awaited<ReturnType<typeof startTestServer>>;

/** The production server on an empty database, with a test clock and a local SMTP inbox. */
export async function startTestServer(environmentOverrides: Record<string, string> = {}) {
    const databaseName = await createTestDatabase();
    const inbox = await startMailInbox();
    const clock = createTestClock();
    const environment = {
        ...LOOPBACK_SETTINGS,
        PORT: '0',
        DATABASE_URL: getDatabaseUrl(databaseName),
        DATABASE_POOL_SIZE: '6',
        SMTP_URL: inbox.smtpUrl,
        LOG_LEVEL: 'debug',
        ...environmentOverrides,
    };
    const settings = parseSettings(environment);
    const logLines: string[] = [];
    const logger = createLogger(settings, {
        write: (line) => {
            logLines.push(line);
            if (JSON.parse(line).level >= logger.levels.values.error!) console.error(line);
        },
    });
    const server = await startServer({ settings, clock, logger });
    const url = `http://127.0.0.1:${server.port}`;
    const tables = await listTables(server.context);

    return {
        url,
        environment,
        clock,
        inbox,
        logLines,
        context: server.context,
        database: server.context.database,
        runSweeps: server.runSweeps,
        callAsStranger: createApiCaller({ serverUrl: url }),
        addSchool: (options?: SchoolOptions) => SchoolBuilder.create(server.context, url, options),
        connectSocket: (person: Pick<Person, 'id' | 'token'>) => connectTestSocket(url, person),
        /** Makes the server as good as new, in a fraction of the time that a new one takes. */
        async reset() {
            await runTransaction(server.context, async (transaction) => {
                await lockTables(transaction, tables);
                await deleteAllRows(transaction, tables);
            });
            // Waits for a job that is already running, so that its mail cannot arrive later.
            await server.runSweeps();
            Object.assign(settings, parseSettings(environment));
            clock.setTime('09:00');
            inbox.mails.length = 0;
            logLines.length = 0;
        },
        async stop() {
            await server.stop();
            await inbox.stop();
            await dropDatabase(databaseName);
        },
    };
}
