import { once } from 'node:events';
import fc from 'fast-check';
import { afterAll, beforeAll, describe, expect, test } from 'vitest';
import { WebSocket } from 'ws';
import { z } from 'zod';
import { ACTING_USER_HEADER, usesQueryString, type Endpoint } from '../../../contract/endpoint';
import { idSchema } from '../../../contract/fields';
import { messageEndpoints } from '../../../contract/messages';
import { buildInvocation, listFields } from '../../../dev/support/route-table/build-input';
import type { Fixture } from '../../../dev/support/route-table/fixture';
import { CLIENT_EVENTS, ENDPOINTS, OPERATIONS } from '../../../dev/support/route-table/operations';
import {
    buildRawRequest,
    sendRawRequest,
    type RawRequest,
} from '../../../dev/support/route-table/request';
import { startHarness, toTestCases, type Harness } from './harness';
import { listMutations } from './mutations';
import { takeSnapshot } from './snapshot';

/** Input that a schema rejects never reaches a handler, so a sample of it is enough. */
const REJECTED_SAMPLE_COUNT = 4;

/** A 401 or 429 would mean that the input was not read at all. */
const HANDLED_STATUSES = [200, 204, 400, 403, 404, 409, 413];

const NESTED_ARRAYS = '['.repeat(10_000) + ']'.repeat(10_000);

let harness: Harness;
let fixture: Fixture;
let snapshot: Awaited<ReturnType<typeof takeSnapshot>>;

beforeAll(async () => {
    harness = await startHarness();
    fixture = await harness.addFixture(await harness.server.addSchool(), 'Oyelaran');
    snapshot = await takeSnapshot(harness.server);
});
afterAll(() => harness.stop());

function buildValidRequest(endpoint: Endpoint) {
    const { caller, input, upload } = buildInvocation(endpoint, fixture);
    return buildRawRequest(endpoint, caller, input, upload);
}

async function getStatus(request: RawRequest) {
    return (await sendRawRequest(harness.server.url, request)).status;
}

describe('a wrong or extreme value in any field is answered without a server error', () => {
    test.for(toTestCases(OPERATIONS.filter((operation) => listFields(operation).length > 0)))(
        '%s',
        async ([name, operation]) => {
            const invocation = buildInvocation(operation, fixture);
            const { accepted, rejected } = listMutations(operation, invocation.input);

            for (const input of [
                ...accepted,
                ...fc.sample(fc.constantFrom(...rejected), REJECTED_SAMPLE_COUNT),
            ]) {
                const { status } = await harness.invokeOperation(operation, {
                    ...invocation,
                    input,
                });
                if (status < 400 && !name.startsWith('GET')) await snapshot.restore();

                expect(HANDLED_STATUSES, JSON.stringify(input).slice(0, 600)).toContain(status);
            }
        },
    );
});

describe('a body that is truncated, deeply nested, oversized or wrongly encoded is refused', () => {
    const endpoints = ENDPOINTS.filter((endpoint) => !usesQueryString(endpoint));

    test.for(toTestCases(endpoints))('%s', async ([, endpoint]) => {
        const request = buildValidRequest(endpoint);
        const changes = [
            { body: '{"name":' },
            { body: `${'{"a":'.repeat(20_000)}1` },
            { body: JSON.stringify({ name: 'x'.repeat(300_000) }) },
            { headers: { ...request.headers, 'content-encoding': 'gzip' } },
            {
                headers: {
                    ...request.headers,
                    'content-type': 'application/json; charset=unknown',
                },
            },
        ];

        const statuses = await Promise.all(
            changes.map((change) => getStatus({ ...request, ...change })),
        );

        expect(statuses.filter((status) => status !== 400 && status !== 413)).toEqual([]);
    });
});

describe('well-formed JSON with 10,000 nested arrays in every field is refused', () => {
    const endpoints = ENDPOINTS.filter(
        (endpoint) =>
            !usesQueryString(endpoint) &&
            listFields(endpoint).some(([field]) => !endpoint.path.includes(`:${field}`)),
    );

    test.for(toTestCases(endpoints))('%s', async ([, endpoint]) => {
        const members = listFields(endpoint).map(([field]) => `"${field}":${NESTED_ARRAYS}`);

        expect(
            await getStatus({ ...buildValidRequest(endpoint), body: `{${members.join()}}` }),
        ).toBe(400);
    });
});

describe('a path parameter with bad percent-encoding is refused', () => {
    test.for(toTestCases(ENDPOINTS.filter(({ path }) => path.includes(':'))))(
        '%s',
        async ([, endpoint]) => {
            const request = buildValidRequest(endpoint);
            const paths = ['%', '%00', '%ED%A0%80'].map(
                (text) => `/api${endpoint.path.replace(/:\w+/g, text)}`,
            );

            const statuses = await Promise.all(
                paths.map((path) => getStatus({ ...request, path })),
            );

            expect(statuses).toEqual([400, 400, 400]);
        },
    );
});

describe('an upload one byte over its limit is refused', () => {
    test.for(toTestCases(ENDPOINTS.filter(({ maxUploadBytes }) => maxUploadBytes)))(
        '%s',
        async ([, endpoint]) => {
            const body = Buffer.alloc(endpoint.maxUploadBytes! + 1);

            expect(await getStatus({ ...buildValidRequest(endpoint), body })).toBe(413);
        },
    );
});

test.for([
    { header: 'authorization', value: 'Bearer', expectedStatus: 401 },
    { header: 'authorization', value: "Basic ÿ'\\", expectedStatus: 401 },
    { header: 'authorization', value: 'x'.repeat(20_000), expectedStatus: 431 },
    { header: ACTING_USER_HEADER, value: '{"",ÿ}', expectedStatus: 403 },
    { header: 'x-forwarded-for', value: ',,ÿ', expectedStatus: 200 },
    { header: 'accept-encoding', value: ';q=;,', expectedStatus: 200 },
])('a malformed $header header gets $expectedStatus', async ({ header, value, expectedStatus }) => {
    const request = buildValidRequest(messageEndpoints.listMessages);

    expect(await getStatus({ ...request, headers: { ...request.headers, [header]: value } })).toBe(
        expectedStatus,
    );
});

test.for(['%', '%00', '%ED%A0%80', '1&beforeSequence=2'])(
    'the query value %s is refused',
    async (text) => {
        const request = buildValidRequest(messageEndpoints.listMessages);

        expect(await getStatus({ ...request, path: request.path.replace(/\d+$/, text) })).toBe(400);
    },
);

test.for(['/%', '/%00', '/assets/%2e%2e/%2e%2e/package.json', '/api/%'])(
    'the path %s gives no server error',
    async (path) => {
        expect(await getStatus({ method: 'GET', path, headers: {} })).toBeLessThan(500);
    },
);

describe.for(toTestCases(CLIENT_EVENTS))(
    'the server survives a malformed %s packet',
    ([name, event]) => {
        test.for([
            ['no arguments', `42["${name}"]`],
            ['no acknowledgement', `42["${name}","USER",{},7]`],
            ['an object as the user', `421["${name}",{"toString":1},null]`],
            ['nested arrays', `421["${name}","USER",${NESTED_ARRAYS}]`],
            ['truncated JSON', `42["${name}",`],
            ['an oversized payload', `42["${name}","${'x'.repeat(100_000)}"]`],
            ['a missing attachment', `451-["${name}",{"_placeholder":true,"num":9}]`],
            ['an object as the name', '42[{"toString":1}]'],
            ['a reserved name', '42["error",{}]'],
            ['a second handshake', '40{"token":{"length":1}}'],
        ])('with %s', async ([, packet]) => {
            const invocation = buildInvocation(event, fixture);
            const socket = new WebSocket(
                `${harness.server.url}/socket.io/?EIO=4&transport=websocket`,
            );
            await once(socket, 'message');
            socket.send(`40${JSON.stringify({ token: invocation.caller.token })}`);
            await once(socket, 'message');

            socket.send(packet!.replace('USER', invocation.caller.id));
            socket.close();
            await once(socket, 'close');

            expect(await harness.invokeOperation(event, invocation)).toMatchObject({ status: 200 });
        });
    },
);

test('none of the malformed input was logged as a server error', () => {
    expect(harness.server.logLines.filter((line) => line.includes('Request failed'))).toEqual([]);
});

test('a new route with an unknown id field fails with instructions', () => {
    const endpoint = { ...messageEndpoints.getThread, input: z.object({ lockerId: idSchema }) };

    expect(() => buildInvocation(endpoint, fixture)).toThrow(
        'no value for "lockerId". Add it to getDefaultValues',
    );
});
