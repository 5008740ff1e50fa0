import { once } from 'node:events';
import http from 'node:http';
import https from 'node:https';
import { io } from 'socket.io-client';
import { terminateConnections, withMaintenanceClient } from '../../dev/support/database';
import { findFreePort } from '../support/free-port';
import { runBuiltServerToExit, test } from './support/built-server';
import { expect } from './support/fixtures';

/** Null when the server accepts no connection. */
async function getStatus(url: string) {
    const response = await fetch(url).catch(() => null);
    return response?.status ?? null;
}

function setDatabaseAvailability(databaseName: string, isAvailable: boolean) {
    return withMaintenanceClient(async (client) => {
        await client.query(`ALTER DATABASE ${databaseName} ALLOW_CONNECTIONS ${isAvailable}`);
        await terminateConnections(client, databaseName);
    });
}

test.describe('Start-up', () => {
    test('is refused with neither a certificate nor a proxy', ({ environment }) => {
        const { status, stderr } = runBuiltServerToExit({ ...environment, TLS_PROXY_COUNT: '' });

        expect(status).toBe(1);
        expect(stderr).toContain('TLS_CERT_FILE and TLS_KEY_FILE are required');
    });

    test('names each missing setting', ({ environment }) => {
        const { status, stderr } = runBuiltServerToExit({
            ...environment,
            SECRET_KEY: '',
            SMTP_URL: '',
        });

        expect(status).toBe(1);
        expect(stderr).toContain(
            'Invalid settings:\n  SECRET_KEY is required\n  SMTP_URL is required\n',
        );
    });

    test('names a certificate file that does not exist', ({ environment, certificate }) => {
        const settings = { ...certificate.settings, TLS_KEY_FILE: 'missing.pem' };

        const { stderr } = runBuiltServerToExit({ ...environment, ...settings });

        expect(stderr).toContain('TLS_KEY_FILE must be the path of an existing file');
    });

    test('names DATABASE_URL when PostgreSQL is unreachable', async ({ environment }) => {
        const DATABASE_URL = `postgres://bellward@127.0.0.1:${await findFreePort()}/bellward`;

        const { status, stderr } = runBuiltServerToExit({ ...environment, DATABASE_URL });

        expect(status).toBe(1);
        expect(stderr).toContain('Cannot connect to DATABASE_URL');
    });
});

test.describe('With a certificate', () => {
    // The built server becomes a peer of `server`, which must then not be the shared one.
    test.use({ serverEnvironment: {} });

    test('the server serves the app over HTTPS', async ({ certificate, startBuiltServer }) => {
        const { port } = await startBuiltServer(certificate.settings);

        const [response] = await once(
            https.get(`https://127.0.0.1:${port}/`, { ca: certificate.pem }),
            'response',
        );

        expect(response.statusCode).toBe(200);
        expect(response.headers['content-type']).toContain('text/html');
    });

    test('the server accepts a socket over WSS', async ({
        server,
        school,
        certificate,
        startBuiltServer,
    }) => {
        const { DATABASE_URL } = server.environment;
        server.clock.freezeAt(new Date());
        const { token } = await school.addPerson('staff');
        const { port } = await startBuiltServer({ ...certificate.settings, DATABASE_URL });

        const socket = io(`wss://127.0.0.1:${port}`, {
            ca: certificate.pem,
            auth: { token },
            transports: ['websocket'],
            reconnection: false,
        });
        // Not `socket.connected`: the servers drop every socket when they first find each other.
        const outcome = await new Promise((resolve) => {
            socket.on('connect', () => resolve('connected')).on('connect_error', resolve);
        });

        expect(outcome).toBe('connected');
    });

    test('the server answers no plain HTTP', async ({ certificate, startBuiltServer }) => {
        const { port } = await startBuiltServer(certificate.settings);

        expect(await getStatus(`http://127.0.0.1:${port}/api/health`)).toBeNull();
    });
});

test('The app and the API are sent with security headers', async ({ startBuiltServer }) => {
    const { url } = await startBuiltServer();

    for (const path of ['/', '/api/roster']) {
        const { headers } = await fetch(url + path);
        expect(Object.fromEntries(headers), path).toMatchObject({
            'content-security-policy': expect.stringContaining(
                "script-src 'self' 'wasm-unsafe-eval';",
            ),
            'strict-transport-security': expect.stringContaining('max-age=31536000'),
            'referrer-policy': 'no-referrer',
            'x-content-type-options': 'nosniff',
            'x-frame-options': 'SAMEORIGIN',
        });
    }
});

test.describe('While the database is down', () => {
    test('the server is live but not ready', async ({ databaseName, startBuiltServer }) => {
        const { url } = await startBuiltServer();

        await setDatabaseAvailability(databaseName, false);

        await expect.poll(() => getStatus(`${url}/api/ready`)).toBe(503);
        expect(await getStatus(`${url}/api/health`)).toBe(204);
    });

    test('the server waits, and is ready again when it returns', async ({
        databaseName,
        startBuiltServer,
    }) => {
        const { url } = await startBuiltServer();
        await setDatabaseAvailability(databaseName, false);
        await expect.poll(() => getStatus(`${url}/api/ready`)).toBe(503);

        await setDatabaseAvailability(databaseName, true);

        await expect.poll(() => getStatus(`${url}/api/ready`)).toBe(204);
    });

    test('the server still shuts down cleanly', async ({ databaseName, startBuiltServer }) => {
        const { stop } = await startBuiltServer();
        await setDatabaseAvailability(databaseName, false);

        expect(await stop('SIGTERM')).toBe(0);
    });
});

test('A shutdown finishes the request in progress', async ({ startBuiltServer }) => {
    const { url, stop } = await startBuiltServer();
    // The 100 Continue reply shows that the server has begun the request and awaits its body.
    const headers = { 'content-type': 'application/json', expect: '100-continue' };
    const request = http.request(`${url}/api/auth/codes`, { method: 'POST', headers });
    await once(request, 'continue');

    const exitCode = stop('SIGTERM');
    await expect.poll(() => getStatus(`${url}/api/health`)).toBeNull();
    const [response] = await once(
        request.end(JSON.stringify({ email: 'grace@example.org' })),
        'response',
    );

    expect(response.statusCode).toBe(200);
    expect(await exitCode).toBe(0);
});

test('The bundle is sent as the build compressed it', async ({ server }) => {
    const [bundlePath] = (await (await fetch(server.url)).text()).match(/\/_expo\/[^"]+\.js/)!;

    // The compression middleware skips HEAD, so only a stored file can give this encoding.
    const { headers } = await fetch(server.url + bundlePath, {
        method: 'HEAD',
        headers: { 'accept-encoding': 'br' },
    });

    expect(headers.get('content-encoding')).toBe('br');
});
