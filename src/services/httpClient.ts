import axios, { isAxiosError, type AxiosAdapter, type AxiosResponse } from 'axios';
import {
    ACTING_USER_HEADER,
    API_PREFIX,
    buildRequestParts,
    SERVER_TIME_HEADER,
    type Endpoint,
    type EndpointInput,
    type EndpointOutput,
} from '../../contract/endpoint';
import { ApiError, errorBodySchema } from '../../contract/errors';
import { fileSchema } from '../../contract/fields';
import { recordServerTime } from '../state/serverClock';
import { findActingUser, useSessionStore } from '../state/sessionStore';

export const REQUEST_TIMEOUT_MS = 10_000;
const UPLOAD_TIMEOUT_MS = 120_000;

/** The server gave no answer, so the call may or may not have taken effect. */
export class ConnectionError extends Error {
    constructor(message = 'Cannot reach the server. Check your connection.') {
        super(message);
    }
}

export type CallOptions = {
    /** Acts as another of the account's users than the chosen one. */
    userId?: string;
    /** Authenticates a call that is made before the session is in the store. */
    token?: string;
    /** The file's bytes, for an endpoint with `maxUploadBytes`. */
    upload?: ArrayBuffer;
};

export type ApiFunction<Input, Output> = {
    (input: Input, options?: CallOptions): Promise<Output>;
    path: string;
};

type HttpClientOptions = {
    serverUrl: string;
    adapter?: AxiosAdapter;
    onUnauthenticated: () => void;
};

const httpClient = axios.create({ transitional: { clarifyTimeoutError: true } });
let onUnauthenticated: (() => void) | undefined;

export function configureHttpClient(options: HttpClientOptions): void {
    httpClient.defaults.baseURL = options.serverUrl + API_PREFIX;
    httpClient.defaults.adapter = options.adapter ?? axios.defaults.adapter;
    onUnauthenticated = options.onUnauthenticated;
}

export function buildApiUrl(path: string): string {
    return httpClient.getUri({ url: path });
}

function readErrorData({ data }: AxiosResponse): unknown {
    if (!(data instanceof ArrayBuffer)) return data;
    try {
        return JSON.parse(new TextDecoder().decode(data));
    } catch {
        return undefined;
    }
}

/** A response without the contract's error body came from a proxy or a captive portal. */
function translateError(error: unknown): unknown {
    if (!isAxiosError(error)) return error;
    const body = error.response && errorBodySchema.safeParse(readErrorData(error.response)).data;
    if (body) return new ApiError(body.code, body.message, body.fieldErrors);
    if (error.code !== 'ETIMEDOUT') return new ConnectionError();
    return new ConnectionError('The server is taking too long to answer.');
}

function readOutput(endpoint: Endpoint, response: AxiosResponse, sentAt: number): unknown {
    const serverTime = Number(response.headers[SERVER_TIME_HEADER]);
    // A captive portal answers 200 too, and must not pass for a saved action.
    if (!serverTime) throw new ConnectionError();
    recordServerTime(serverTime, sentAt, Date.now());
    if (endpoint.output !== fileSchema) return response.status === 204 ? undefined : response.data;
    return { contentType: response.headers['content-type'], bytes: new Uint8Array(response.data) };
}

async function callEndpoint(
    endpoint: Endpoint,
    input: unknown,
    options: CallOptions,
): Promise<unknown> {
    const { session } = useSessionStore.getState();
    const token = options.token ?? session?.token;
    const { path, query, body } = buildRequestParts(endpoint, input);
    const sentAt = Date.now();
    try {
        const response = await httpClient.request({
            method: endpoint.method,
            url: path,
            params: query,
            data: options.upload ?? body,
            timeout: options.upload ? UPLOAD_TIMEOUT_MS : REQUEST_TIMEOUT_MS,
            responseType: endpoint.output === fileSchema ? 'arraybuffer' : undefined,
            headers: {
                authorization: token && `Bearer ${token}`,
                [ACTING_USER_HEADER]: options.userId ?? findActingUser(session)?.id,
                'content-type': options.upload ? 'application/octet-stream' : 'application/json',
            },
        });
        return readOutput(endpoint, response, sentAt);
    } catch (rawError) {
        const error = translateError(rawError);
        const isRejected = error instanceof ApiError && error.code === 'unauthenticated';
        // A late 401 for an earlier sign-in must not end the current one.
        const isCurrentToken = token && token === useSessionStore.getState().session?.token;
        if (isRejected && isCurrentToken) onUnauthenticated?.();
        throw error;
    }
}

/** Makes a typed function of a contract endpoint. It rejects with `ApiError` or `ConnectionError`. */
export function bindEndpoint<Target extends Endpoint>(
    endpoint: Target,
): ApiFunction<EndpointInput<Target>, EndpointOutput<Target>> {
    const call = (input: unknown, options: CallOptions = {}): Promise<EndpointOutput<Target>> =>
        callEndpoint(endpoint, input, options) as Promise<EndpointOutput<Target>>;
    return Object.assign(call, { path: endpoint.path });
}
