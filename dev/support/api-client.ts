import axios, { type AxiosAdapter } from 'axios';
import {
    ACTING_USER_HEADER,
    API_PREFIX,
    buildRequestParts,
    type Endpoint,
    type EndpointInput,
    type EndpointOutput,
} from '../../contract/endpoint';
import { ApiError, errorBodySchema } from '../../contract/errors';
import { fileSchema } from '../../contract/fields';

type ApiClientOptions = {
    serverUrl: string;
    token?: string;
    userId?: string;
    adapter?: AxiosAdapter;
};

/** Rejects with an `ApiError` when the server refuses the call. */
export type ApiCaller = <Target extends Endpoint>(
    endpoint: Target,
    input?: EndpointInput<Target>,
    upload?: Buffer,
) => Promise<EndpointOutput<Target>>;

/** A Node client of the public API, for the sample school, tests and benchmarks. */
export function createApiCaller({
    serverUrl,
    token,
    userId,
    adapter,
}: ApiClientOptions): ApiCaller {
    const client = axios.create({
        baseURL: serverUrl + API_PREFIX,
        headers: { authorization: token && `Bearer ${token}`, [ACTING_USER_HEADER]: userId },
        responseType: 'arraybuffer',
        validateStatus: null,
        maxRedirects: 0,
        proxy: false,
        adapter,
    });

    return async <Target extends Endpoint>(endpoint: Target, input: unknown, upload?: Buffer) => {
        const { path, query, body } = buildRequestParts(endpoint, input);
        const { status, headers, data } = await client.request<Buffer>({
            method: endpoint.method,
            url: path,
            params: query,
            data: upload ?? body,
        });
        if (status >= 400) {
            const { code, message, fieldErrors } = errorBodySchema.parse(JSON.parse(String(data)));
            throw new ApiError(code, message, fieldErrors);
        }
        if (endpoint.output === fileSchema) {
            return { contentType: headers['content-type'], bytes: data } as EndpointOutput<Target>;
        }
        return (status === 204 ? undefined : JSON.parse(String(data))) as EndpointOutput<Target>;
    };
}
