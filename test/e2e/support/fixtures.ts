import { mkdir } from 'node:fs/promises';
import { join } from 'node:path';
import {
    test as baseTest,
    expect,
    type BrowserContext,
    type BrowserContextOptions,
    type Page,
} from '@playwright/test';
import { isLoopbackUrl } from '../../../contract/server-url';
import { sessionEndpoints } from '../../../contract/session';
import { getLaunchOptions } from '../../../dev/support/chromium';
import type { Person, SchoolBuilder } from '../../../dev/support/school-builder';
import { startTestServer, type TestServer } from '../../support/test-server';
import { createCamera, getCameraArgs, type Camera } from './camera';
import { createDevicePool, type DeviceOptions, type DevicePool } from './device-pool';

export { expect };

export const VIEWPORTS = {
    small: { width: 360, height: 640 },
    phone: { width: 390, height: 844 },
    desk: { width: 1280, height: 800 },
};

const BROWSER_ARGS = [
    '--deny-permission-prompts',
    // A page lives for seconds, so V8's optimising compilers cost more CPU time than they save.
    '--js-flags=--no-maglev --no-turbofan --no-flush-bytecode --min-semi-space-size=32',
];

type AppOptions = Partial<DeviceOptions> & {
    path?: string;
    /** For a test that sets a clock or an init script, which cannot be wiped from a pooled device. */
    isNewDevice?: true;
};

type WorkerFixtures = { workerServer: TestServer; videoPath: string; devicePool: DevicePool };

type Fixtures = {
    /** Extra settings for `server`. Override it with `test.use`. */
    serverEnvironment: Record<string, string> | null;
    /** On an empty database. */
    server: TestServer;
    school: SchoolBuilder;
    camera: Camera;
    /** Page errors and requests off loopback. Any entry fails the test. */
    problems: string[];
    /** Opens a blank page on a new device. */
    openDevice: (options?: BrowserContextOptions) => Promise<Page>;
    /** Opens the production bundle on a clean device, signed in as `person` unless that is null. */
    openApp: (person: Person | null, options?: AppOptions) => Promise<Page>;
};

async function buildStoredValues(person: Person | null): Promise<Record<string, string>> {
    if (!person) return {};
    const { sessionId } = await person.call(sessionEndpoints.getAccount);
    const value = JSON.stringify({ token: person.token, sessionId, actingUserId: person.id });
    return { 'bellward.session': value };
}

export async function buildStorageState(origin: string, person: Person | null) {
    const entries = Object.entries(await buildStoredValues(person));
    const localStorage = entries.map(([name, value]) => ({ name, value }));
    return { cookies: [], origins: [{ origin, localStorage }] };
}

function collectProblems(context: BrowserContext, problems: string[]) {
    context.on('weberror', (webError) => problems.push(`Page error: ${webError.error().stack}`));
    context.on('console', (message) => {
        if (message.text().includes('Content Security Policy')) problems.push(message.text());
    });
    context.on('request', (request) => {
        const url = request.url();
        if (url.startsWith('http') && !isLoopbackUrl(url)) problems.push(`Left loopback: ${url}`);
    });
}

export const test = baseTest.extend<Fixtures, WorkerFixtures>({
    workerServer: [
        async ({}, provide) => {
            const server = await startTestServer();
            await provide(server);
            await server.stop();
        },
        { scope: 'worker' },
    ],
    videoPath: [
        async ({}, provide, { project, workerIndex }) => {
            await mkdir(project.outputDir, { recursive: true });
            await provide(join(project.outputDir, `camera-${workerIndex}.mjpeg`));
        },
        { scope: 'worker' },
    ],
    launchOptions: ({ videoPath }, provide) =>
        provide(getLaunchOptions([...BROWSER_ARGS, ...getCameraArgs(videoPath)])),
    devicePool: [
        ({ browser, workerServer }, provide) =>
            provide(createDevicePool(browser, workerServer.url)),
        { scope: 'worker' },
    ],
    serverEnvironment: [null, { option: true }],
    server: async ({ workerServer, serverEnvironment }, provide) => {
        const server = serverEnvironment ? await startTestServer(serverEnvironment) : workerServer;
        await provide(server);
        await (serverEnvironment ? server.stop() : server.reset());
    },
    school: async ({ server }, provide) => {
        await provide(await server.addSchool());
    },
    // Automatic, so that no test scans the pass of the test before it.
    camera: [
        async ({ videoPath }, provide) => provide(await createCamera(videoPath)),
        { auto: true },
    ],
    problems: async ({}, provide) => {
        const problems: string[] = [];
        await provide(problems);
        expect(problems).toEqual([]);
    },
    openDevice: async ({ browser, problems }, provide) => {
        const contexts: BrowserContext[] = [];
        await provide(async (options) => {
            const context = await browser.newContext(options);
            contexts.push(context);
            collectProblems(context, problems);
            return context.newPage();
        });
        await Promise.all(contexts.map((context) => context.close()));
    },
    openApp: async (
        { server, serverEnvironment, devicePool, openDevice, problems, viewport },
        provide,
    ) => {
        const pooledPages: Page[] = [];

        async function openPooledDevice(person: Person | null, options: DeviceOptions) {
            const page = await devicePool.acquirePage(await buildStoredValues(person), options);
            pooledPages.push(page);
            collectProblems(page.context(), problems);
            return page;
        }

        async function openNewDevice(person: Person | null, options: DeviceOptions) {
            const storageState = await buildStorageState(server.url, person);
            return openDevice({ storageState, ...options });
        }

        await provide(async (person, { path = '/', isNewDevice, ...options } = {}) => {
            const openPage = isNewDevice || serverEnvironment ? openNewDevice : openPooledDevice;
            const page = await openPage(person, { viewport: viewport!, ...options });
            await page.goto(server.url + path);
            return page;
        });
        await Promise.all(pooledPages.map(devicePool.releasePage));
    },
});
