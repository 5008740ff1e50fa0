import {
    test as baseTest,
    expect,
    type Browser,
    type BrowserContext,
    type BrowserContextOptions,
    type Page,
} from '@playwright/test';
import { isLoopbackUrl } from '../../../contract/server-url';
import { sessionEndpoints } from '../../../contract/session';
import type { Person, SchoolBuilder } from '../../../dev/support/school-builder';
import { startTestServer, type TestServer } from '../../support/test-server';

export { expect };

export const VIEWPORTS = {
    small: { width: 360, height: 640 },
    phone: { width: 390, height: 844 },
    desk: { width: 1280, height: 800 },
};

type DeviceOptions = BrowserContextOptions & { path?: string; browser?: Browser };

type Fixtures = {
    /** Extra settings for `server`. Override it with `test.use`. */
    serverEnvironment: Record<string, string>;
    server: TestServer;
    school: SchoolBuilder;
    /** Opens a blank page on a new device. A page error or a request off loopback fails the test. */
    openDevice: (options?: DeviceOptions) => Promise<Page>;
    /** Opens the production bundle on a new device, signed in as `person` unless that is null. */
    openApp: (person: Person | null, options?: DeviceOptions) => Promise<Page>;
};

export async function buildStorageState(origin: string, person: Person) {
    const { sessionId } = await person.call(sessionEndpoints.getAccount);
    const value = JSON.stringify({ token: person.token, sessionId, actingUserId: person.id });
    return {
        cookies: [],
        origins: [{ origin, localStorage: [{ name: 'bellward.session', value }] }],
    };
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

export const test = baseTest.extend<Fixtures>({
    serverEnvironment: [{}, { option: true }],
    server: async ({ serverEnvironment }, provide) => {
        const server = await startTestServer(serverEnvironment);
        await provide(server);
        await server.stop();
    },
    school: async ({ server }, provide) => {
        await provide(await server.addSchool());
    },
    openDevice: async ({ browser: sharedBrowser }, provide) => {
        const contexts: BrowserContext[] = [];
        const problems: string[] = [];
        await provide(async ({ browser = sharedBrowser, ...contextOptions } = {}) => {
            const context = await browser.newContext(contextOptions);
            contexts.push(context);
            collectProblems(context, problems);
            return context.newPage();
        });
        await Promise.all(contexts.map((context) => context.close()));
        expect(problems).toEqual([]);
    },
    openApp: async ({ server, openDevice }, provide) => {
        await provide(async (person, { path = '/', ...options } = {}) => {
            const storageState = person ? await buildStorageState(server.url, person) : undefined;
            const page = await openDevice({ storageState, ...options });
            await page.goto(server.url + path);
            return page;
        });
    },
});
