import type { RequestHandler } from 'express';
import { describe, expect } from 'vitest';
import type { SyncProgress } from '../../../contract/roster-import';
import { startOneRosterServer, type OneRosterServer } from '../../../dev/support/oneroster-server';
import {
    OneRosterClient,
    type PlatformCredentials,
} from '../../../server/src/roster-import/platform/client';
import type { HttpPolicy } from '../../../server/src/roster-import/platform/http';
import { readPlatform } from '../../../server/src/roster-import/platform/read-platform';
import { PLATFORM_USER_COUNT, platformTest as test } from './fixtures';

type Overrides = Partial<PlatformCredentials & HttpPolicy> & {
    onProgress?: (progress: SyncProgress) => void;
};

function readRoster(
    platform: OneRosterServer,
    { onProgress = () => {}, ...overrides }: Overrides = {},
) {
    const policy = { allowedOrigins: [platform.origin], retryDelaysMs: [0, 0], ...overrides };
    return readPlatform(
        new OneRosterClient({ ...platform.connection, ...overrides }, policy),
        onProgress,
    );
}

/** Lets `handler` answer the second page of users, `requestCount` times. */
function interceptSecondPage(
    platform: OneRosterServer,
    requestCount: number,
    handler: RequestHandler,
) {
    let remainingCount = requestCount;
    platform.state.maxPageSize = 4;
    platform.state.intercept = (request, response, next) => {
        const isSecondPage = request.path.endsWith('/users') && request.query.offset === '4';
        return isSecondPage && remainingCount-- > 0 ? handler(request, response, next) : next();
    };
}

function recordRequests(platform: OneRosterServer) {
    const requests: { path: string; scope?: string }[] = [];
    platform.state.intercept = (request, _response, next) => {
        requests.push({ path: request.path, scope: request.body?.scope });
        next();
    };
    return requests;
}

describe('paging', () => {
    test('pages smaller than requested are all read', async ({ platform }) => {
        platform.state.maxPageSize = 4;

        expect((await readRoster(platform)).users).toHaveLength(PLATFORM_USER_COUNT);
    });

    test('a server without paging headers is read to the end', async ({ platform }) => {
        Object.assign(platform.state, { maxPageSize: 5, sendsTotalCount: false });

        expect((await readRoster(platform)).users).toHaveLength(PLATFORM_USER_COUNT);
    });

    test('progress is reported for each page', async ({ platform }) => {
        platform.state.maxPageSize = 10;
        const reports: SyncProgress[] = [];

        await readRoster(platform, { onProgress: (progress) => reports.push(progress) });

        expect(reports).toContainEqual({
            collection: 'users',
            recordCount: 10,
            totalCount: PLATFORM_USER_COUNT,
        });
    });

    test('a repeated page fails the read', async ({ platform }) => {
        interceptSecondPage(platform, 1, (_request, response) =>
            response.json({ users: platform.state.data.users.slice(0, 4) }),
        );

        await expect(readRoster(platform)).rejects.toThrow('same page of users twice');
    });

    test('an empty page before the announced total fails the read', async ({ platform }) => {
        interceptSecondPage(platform, 1, (_request, response) => response.json({ users: [] }));

        await expect(readRoster(platform)).rejects.toThrow('announced 15 users but sent 4');
    });

    test('a page that is not JSON fails the read', async ({ platform }) => {
        interceptSecondPage(platform, 1, (_request, response) =>
            response.send('<h1>Maintenance</h1>'),
        );

        await expect(readRoster(platform)).rejects.toThrow('not a OneRoster list of users');
    });
});

describe('retries', () => {
    test('a 429 is retried after Retry-After instead of the back-off', async ({ platform }) => {
        interceptSecondPage(platform, 1, (_request, response) =>
            response.set('retry-after', '0').sendStatus(429),
        );

        const document = await readRoster(platform, { retryDelaysMs: [100_000] });

        expect(document.users).toHaveLength(PLATFORM_USER_COUNT);
    });

    test('a 429 that asks for an hour’s wait fails at once', async ({ platform }) => {
        interceptSecondPage(platform, 1, (_request, response) =>
            response.set('retry-after', '3600').sendStatus(429),
        );

        await expect(readRoster(platform)).rejects.toThrow('too many requests');
    });

    test('a dropped connection is retried', async ({ platform }) => {
        interceptSecondPage(platform, 1, (request) => request.socket.destroy());

        expect((await readRoster(platform)).users).toHaveLength(PLATFORM_USER_COUNT);
    });

    test('a lasting server error halfway fails the read', async ({ platform }) => {
        interceptSecondPage(platform, Infinity, (_request, response) =>
            response.status(502).send('Bad gateway'),
        );

        await expect(readRoster(platform)).rejects.toThrow('failed while sending its users');
    });
});

describe('authentication', () => {
    test('an expired token is renewed', async ({ platform }) => {
        interceptSecondPage(platform, 1, (_request, _response, next) => {
            platform.state.validTokens.clear();
            next();
        });

        expect((await readRoster(platform)).users).toHaveLength(PLATFORM_USER_COUNT);
    });

    test('a token is renewed only once for a page', async ({ platform }) => {
        interceptSecondPage(platform, 2, (_request, response) => response.sendStatus(401));

        await expect(readRoster(platform)).rejects.toThrow('Check the credentials');
    });

    test('a fixed bearer token needs no token address', async ({ platform }) => {
        platform.state.validTokens.add('fixed-token');

        const document = await readRoster(platform, {
            authMethod: 'bearer_token',
            tokenUrl: null,
            secret: 'fixed-token',
        });

        expect(document.users).toHaveLength(PLATFORM_USER_COUNT);
    });
});

describe('versions', () => {
    test('1.2 uses its own scope and path', async ({ platform }) => {
        const requests = recordRequests(platform);

        await readRoster(platform, { version: '1.2' });

        expect(requests.slice(0, 2)).toEqual([
            {
                path: '/token',
                scope: 'https://purl.imsglobal.org/spec/or/v1p2/scope/roster-core.readonly',
            },
            { path: '/ims/oneroster/rostering/v1p2/orgs' },
        ]);
    });

    test('a 1.2 user’s list of roles is read with its dates', async ({ platform }) => {
        const org = { sourcedId: 'alder' };
        platform.state.data.users = [
            {
                sourcedId: 'sam',
                givenName: null,
                roles: [
                    { role: 'teacher', org, endDate: '2027-07-01' },
                    { role: 'guardian', org },
                ],
            },
        ];

        expect((await readRoster(platform, { version: '1.2' })).roles).toMatchObject([
            { userId: 'sam', role: 'teacher', orgId: 'alder', endDate: '2027-07-01' },
            { userId: 'sam', role: 'guardian', orgId: 'alder', endDate: '' },
        ]);
    });

    test('an address that already ends in the standard path is not extended', async ({
        platform,
    }) => {
        const document = await readRoster(platform, {
            baseUrl: `${platform.origin}/ims/oneroster/v1p1/`,
        });

        expect(document.users).toHaveLength(PLATFORM_USER_COUNT);
    });
});

describe('addresses that the operator has not allowed', () => {
    test('plain HTTP is refused', async ({ platform }) => {
        await expect(readRoster(platform, { allowedOrigins: [] })).rejects.toThrow(
            'not a public HTTPS address',
        );
    });

    test.for(['https://127.0.0.1', 'https://localhost'])(
        'the private host %s is refused',
        async (host, { platform }) => {
            const baseUrl = platform.origin.replace('http://127.0.0.1', host);

            await expect(readRoster(platform, { baseUrl })).rejects.toThrow(
                'not a public HTTPS address',
            );
        },
    );

    test('a private token address is refused', async ({ platform }) => {
        const tokenUrl = `${platform.origin.replace('http:', 'https:')}/token`;

        await expect(readRoster(platform, { tokenUrl })).rejects.toThrow(
            'not a public HTTPS address',
        );
    });

    test('a redirect to another origin is not followed', async ({ platform, onTestFinished }) => {
        const otherServer = await startOneRosterServer(platform.state.data);
        onTestFinished(otherServer.stop);
        const otherRequests = recordRequests(otherServer);
        interceptSecondPage(platform, 1, (request, response) =>
            response.redirect(otherServer.origin + request.url),
        );

        await expect(readRoster(platform)).rejects.toThrow('redirects to another server');
        expect(otherRequests).toEqual([]);
    });

    test('a redirect within the origin is followed', async ({ platform }) => {
        interceptSecondPage(platform, 1, (request, response) => response.redirect(request.url));

        expect((await readRoster(platform)).users).toHaveLength(PLATFORM_USER_COUNT);
    });
});
