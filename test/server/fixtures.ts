import { test as baseTest } from 'vitest';
import type { SchoolBuilder } from '../../dev/support/school-builder';
import { startTestServer, type TestServer } from '../support/test-server';

type Fixtures = {
    workerServer: TestServer;
    fileServer: TestServer;
    server: TestServer;
    school: SchoolBuilder;
};

// Vitest sets a worker fixture up again for each `test.extend`, and these make them all one server.
let serverStart: Promise<TestServer> | undefined;
let serverStop: Promise<void> | undefined;

/** Each test file starts on an empty database. Each test gets the clock back at 09:00, and its own school. */
export const test = baseTest.extend<Fixtures>({
    workerServer: [
        async ({}, provide) => {
            const server = await (serverStart ??= startTestServer());
            await provide(server);
            await (serverStop ??= server.stop());
        },
        { scope: 'worker' },
    ],
    fileServer: [
        async ({ workerServer }, provide) => {
            await provide(workerServer);
            await workerServer.reset();
        },
        { scope: 'file' },
    ],
    server: async ({ fileServer }, provide) => {
        fileServer.clock.setTime('09:00');
        await provide(fileServer);
    },
    school: async ({ server }, provide) => {
        await provide(await server.addSchool());
    },
});

/**
 * For a test that stops the inbox, or starts a peer process. A server drops all of its sockets up to
 * a second after a peer stops, which on the shared server would fail a later test.
 */
export const isolatedTest = test.extend<Pick<Fixtures, 'server'>>({
    server: async ({}, provide) => {
        const server = await startTestServer();
        await provide(server);
        await server.stop();
    },
});
