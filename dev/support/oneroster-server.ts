import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import type { AddressInfo } from 'node:net';
import express, { type RequestHandler } from 'express';
import type { PlatformCollection } from '../../contract/roster-import';
import type { PlatformConnectionInput } from '../../contract/school-platform';

const CLIENT_ID = 'bellward';
const CLIENT_SECRET = 'sample-platform-secret';
const API_PATHS = ['/ims/oneroster/v1p1/:collection', '/ims/oneroster/rostering/v1p2/:collection'];

export type OneRosterData = Record<PlatformCollection, object[]>;

/** Changes take effect with the next request. */
export type OneRosterState = {
    data: OneRosterData;
    maxPageSize: number;
    sendsTotalCount: boolean;
    validTokens: Set<string>;
    /** Runs before every request, to inject a fault. */
    intercept: RequestHandler;
};

export type OneRosterServer = {
    origin: string;
    connection: PlatformConnectionInput & { secret: string };
    state: OneRosterState;
    stop: () => void;
};

function createOneRosterState(data: OneRosterData): OneRosterState {
    return {
        data,
        maxPageSize: 500,
        sendsTotalCount: true,
        validTokens: new Set(),
        intercept: (_request, _response, next) => next(),
    };
}

function createOneRosterApp(state: OneRosterState): express.Express {
    const app = express();
    app.use(express.urlencoded(), (request, response, next) =>
        state.intercept(request, response, next),
    );

    app.post('/token', (request, response) => {
        const isAuthorized =
            request.headers.authorization === `Basic ${btoa(`${CLIENT_ID}:${CLIENT_SECRET}`)}` &&
            request.body?.grant_type === 'client_credentials';
        if (!isAuthorized) return response.status(401).json({ error: 'invalid_client' });
        const token = randomUUID();
        state.validTokens.add(token);
        return response.json({ access_token: token, token_type: 'bearer', expires_in: 3600 });
    });

    app.get(API_PATHS, (request, response) => {
        const token = request.headers.authorization?.replace('Bearer ', '') ?? '';
        if (!state.validTokens.has(token)) return response.sendStatus(401);
        const collection = request.params.collection as PlatformCollection;
        if (!Object.hasOwn(state.data, collection)) return response.sendStatus(404);
        const records = state.data[collection];
        const offset = Number(request.query.offset ?? 0);
        const limit = Math.min(Number(request.query.limit ?? 100), state.maxPageSize);
        if (state.sendsTotalCount) response.set('x-total-count', String(records.length));
        return response.json({ [collection]: records.slice(offset, offset + limit) });
    });
    return app;
}

/** A OneRoster REST server on loopback, in place of a school's platform. */
export async function startOneRosterServer(
    data: OneRosterData,
    port = 0,
): Promise<OneRosterServer> {
    const state = createOneRosterState(data);
    const server = createOneRosterApp(state).listen(port, '127.0.0.1');
    await once(server, 'listening');
    const origin = `http://127.0.0.1:${(server.address() as AddressInfo).port}`;
    return {
        origin,
        state,
        connection: {
            baseUrl: origin,
            version: '1.1',
            authMethod: 'client_credentials',
            tokenUrl: `${origin}/token`,
            oauthClient: CLIENT_ID,
            secret: CLIENT_SECRET,
            scope: null,
        },
        stop: () => server.close().closeAllConnections(),
    };
}
