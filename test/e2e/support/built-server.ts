import { execFileSync, spawnSync } from 'node:child_process';
import { readFileSync } from 'node:fs';
import { dropDatabase, getDatabaseUrl } from '../../../dev/support/database';
import { LOOPBACK_SETTINGS } from '../../../dev/support/loopback-settings';
import { startMailInbox } from '../../../dev/support/mail-inbox';
import {
    BUILT_SERVER_FILE,
    startServerProcess,
    type ServerProcess,
} from '../../../dev/support/server-process';
import { createTestDatabase } from '../../support/test-database';
import { test as baseTest } from './fixtures';

type Environment = Record<string, string>;

type Fixtures = {
    databaseName: string;
    environment: Environment;
    /** Self-signed, for 127.0.0.1. */
    certificate: { pem: string; settings: Environment };
    startBuiltServer: (overrides?: Environment) => Promise<ServerProcess>;
};

const CERTIFICATE_ARGS =
    'req -x509 -newkey rsa:2048 -nodes -days 1 -subj /CN=127.0.0.1 -addext subjectAltName=IP:127.0.0.1';

/** For settings that the server must refuse. A server that starts is stopped by the timeout. */
export function runBuiltServerToExit(environment: Environment) {
    return spawnSync(process.execPath, [BUILT_SERVER_FILE], {
        env: { ...process.env, ...environment },
        encoding: 'utf8',
        timeout: 60_000,
    });
}

export const test = baseTest.extend<Fixtures>({
    databaseName: async ({}, provide) => {
        const databaseName = await createTestDatabase();
        await provide(databaseName);
        await dropDatabase(databaseName);
    },
    environment: async ({ databaseName }, provide) => {
        const inbox = await startMailInbox();
        await provide({
            ...LOOPBACK_SETTINGS,
            PORT: '0',
            DATABASE_URL: getDatabaseUrl(databaseName),
            SMTP_URL: inbox.smtpUrl,
        });
        await inbox.stop();
    },
    certificate: async ({}, provide, testInfo) => {
        const TLS_CERT_FILE = testInfo.outputPath('certificate.pem');
        const TLS_KEY_FILE = testInfo.outputPath('key.pem');
        const fileArgs = ['-out', TLS_CERT_FILE, '-keyout', TLS_KEY_FILE];
        execFileSync('openssl', [...CERTIFICATE_ARGS.split(' '), ...fileArgs], { stdio: 'pipe' });
        await provide({
            pem: readFileSync(TLS_CERT_FILE, 'utf8'),
            settings: { TLS_CERT_FILE, TLS_KEY_FILE, TLS_PROXY_COUNT: '' },
        });
    },
    startBuiltServer: async ({ environment }, provide) => {
        let server: ServerProcess | undefined;
        await provide(async (overrides) => {
            server = await startServerProcess({ ...environment, ...overrides });
            return server;
        });
        await server?.stop('SIGKILL');
    },
});
