import { test as baseTest } from 'vitest';
import type { SchoolBuilder } from '../../dev/support/school-builder';
import { startTestServer, type TestServer } from '../support/test-server';

type Fixtures = { fileServer: TestServer; server: TestServer; school: SchoolBuilder };

/** One server for each test file. Each test gets the clock back at 09:00, and its own school. */
export const test = baseTest.extend<Fixtures>({
    fileServer: [
        async ({}, provide) => {
            const server = await startTestServer();
            await provide(server);
            await server.stop();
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
