import { stringify, type ParsedUrlQueryInput } from 'node:querystring';
import { getGlobalDispatcher } from 'undici';
import {
    ACTING_USER_HEADER,
    API_PREFIX,
    buildRequestParts,
    type Endpoint,
} from '../../../contract/endpoint';

/** A session token and the id of the user to act as. */
export type CallerCredentials = { id?: string; token?: string };

export type RawRequest = {
    method: Endpoint['method'];
    /** Sent as it is, with its query string. */
    path: string;
    headers: Record<string, string | undefined>;
    body?: string | Buffer;
};

export type RawResponse = { status: number; text: string };

export function buildRawRequest(
    endpoint: Endpoint,
    { id, token }: CallerCredentials,
    input: object,
    upload?: Buffer,
): RawRequest {
    const { path, query, body } = buildRequestParts(endpoint, input);
    const queryEntries = Object.entries(query ?? {}).filter(([, value]) => value !== undefined);
    const queryString = stringify(Object.fromEntries(queryEntries) as ParsedUrlQueryInput);
    return {
        method: endpoint.method,
        path: `${API_PREFIX}${path}?${queryString}`,
        headers: {
            authorization: token && `Bearer ${token}`,
            [ACTING_USER_HEADER]: id,
            'content-type': upload ? 'application/octet-stream' : 'application/json',
        },
        body: upload ?? (body && JSON.stringify(body)),
    };
}

/** Resolves for any status, and follows no redirect. */
export async function sendRawRequest(serverUrl: string, request: RawRequest): Promise<RawResponse> {
    const response = await getGlobalDispatcher().request({ ...request, origin: serverUrl });
    return { status: response.statusCode, text: await response.body.text() };
}
