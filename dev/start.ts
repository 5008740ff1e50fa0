import { once } from 'node:events';
import { parseArgs } from 'node:util';
import { spawnExpo } from '../scripts/expo-cli';
import { createLogger } from '../server/src/logger';
import { startServer } from '../server/src/server';
import { parseSettings } from '../server/src/settings';
import { DEV_PORTS, DEV_URLS } from './addresses';
import { startBusSimulator } from './server/bus-simulator';
import { startDevIdentityProvider } from './server/identity-provider';
import { assertPortsAreFree } from './server/ports';
import { openSample } from './server/sample';
import { startDevSchoolPlatform } from './server/school-platform';
import { startToolsServer } from './server/tools-server';
import { createDatabaseIfMissing, getDatabaseUrl } from './support/database';
import { LOOPBACK_SETTINGS } from './support/loopback-settings';
import { startMailInbox } from './support/mail-inbox';

/** Returns the lines to print. */
async function startBackend(isFresh: boolean): Promise<string[]> {
    const databaseUrl = getDatabaseUrl();
    await createDatabaseIfMissing(new URL(databaseUrl).pathname.slice(1));
    const inbox = await startMailInbox();
    const identityProvider = await startDevIdentityProvider();
    const schoolPlatform = await startDevSchoolPlatform();
    const settings = parseSettings({
        ...LOOPBACK_SETTINGS,
        ...identityProvider.settings,
        ...schoolPlatform.settings,
        PORT: String(DEV_PORTS.api),
        DATABASE_URL: databaseUrl,
        SMTP_URL: inbox.smtpUrl,
        CORS_ORIGINS: DEV_URLS.appOrigins.join(','),
        LOG_LEVEL: 'debug',
    });
    // Errors keep the full messages of the debug level, without a line for every request.
    const logger = createLogger(settings).child({}, { level: 'warn' });
    const { context } = await startServer({ settings, logger, clock: { now: () => new Date() } });
    const sample = await openSample(context, DEV_URLS.api, isFresh);
    await startToolsServer(inbox, sample);
    startBusSimulator(sample);
    return [...sample.hints, ...identityProvider.hints, ...schoolPlatform.hints];
}

async function runDevelopment(): Promise<void> {
    const { values } = parseArgs({ options: { fresh: { type: 'boolean', default: false } } });
    await assertPortsAreFree();
    const hints = await startBackend(values.fresh);
    const lines = [
        `App         ${DEV_URLS.app}  (a test login for each role is under the sign-in card)`,
        `Mail inbox  ${DEV_URLS.tools}`,
        `API         ${DEV_URLS.api}/api`,
        '',
        ...hints,
    ];
    console.log(`\nBellward is starting.\n\n${lines.map((line) => `  ${line}`).join('\n')}\n`);

    const expo = spawnExpo(['start', 'dev', '--localhost', '--port', String(DEV_PORTS.app)], {
        EXPO_UNSTABLE_HEADLESS: '1',
    });
    process.on('SIGINT', () => expo.kill()).on('SIGTERM', () => expo.kill());
    const [exitCode] = await once(expo, 'exit');
    process.exit(exitCode ?? 0);
}

runDevelopment().catch((error: Error) => {
    console.error(error.message);
    process.exit(1);
});
