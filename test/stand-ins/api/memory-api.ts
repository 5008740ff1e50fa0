import { AxiosError, type AxiosAdapter, type InternalAxiosRequestConfig } from 'axios';
import type { z } from 'zod';
import { ACTING_USER_HEADER, SERVER_TIME_HEADER, type Endpoint } from '../../../contract/endpoint';
import { ApiError, HTTP_STATUS_BY_ERROR_CODE } from '../../../contract/errors';
import type { MemoryState } from './state';

type Caller = MemoryState['people']['guardian'];
type Handler<Target extends Endpoint> = (
    input: z.output<Target['input']>,
    caller: Caller,
) => z.input<Target['output']>;

/** `lost_reply` carries the request out and then loses the response. */
type Failure = ApiError | 'timeout' | 'unreachable' | 'lost_reply';

function matchPath(pattern: string, path = '') {
    const match = new RegExp(`^${pattern.replace(/:(\w+)/g, '(?<$1>[^/]+)')}$`).exec(path);
    return match && { ...match.groups };
}

/** An in-memory server behind an axios adapter. The contract supplies its routing and validation. */
export class MemoryApi {
    isReachable = true;
    readonly state: MemoryState;
    private readonly handlersByEndpoint = new Map<Endpoint, Handler<Endpoint>>();
    private readonly failuresByEndpoint = new Map<Endpoint, Failure>();
    private readonly calls: { endpoint: Endpoint; input: unknown }[] = [];

    constructor(state: MemoryState) {
        this.state = state;
    }

    /** Implements `endpoint`, replacing any earlier handler. */
    handle<Target extends Endpoint>(endpoint: Target, handler: Handler<Target>) {
        this.handlersByEndpoint.set(endpoint, handler as Handler<Endpoint>);
    }

    /** Makes `endpoint` fail until the returned function is called. */
    fail(endpoint: Endpoint, failure: Failure) {
        this.failuresByEndpoint.set(endpoint, failure);
        return () => void this.failuresByEndpoint.delete(endpoint);
    }

    getInputs<Target extends Endpoint>(endpoint: Target) {
        return this.calls
            .filter((call) => call.endpoint === endpoint)
            .map(({ input }) => input as z.output<Target['input']>);
    }

    readonly adapter: AxiosAdapter = async (config) => {
        const endpoint = this.findEndpoint(config);
        const failure = this.isReachable ? this.failuresByEndpoint.get(endpoint) : 'unreachable';
        if (failure === 'unreachable') throw new AxiosError('Network Error', 'ERR_NETWORK', config);
        if (failure === 'timeout') {
            await new Promise((resolve) => setTimeout(resolve, config.timeout));
            throw new AxiosError('Timeout', 'ETIMEDOUT', config);
        }
        const { status, body } = this.respond(endpoint, config, failure);
        if (failure === 'lost_reply') throw new AxiosError('Network Error', 'ERR_NETWORK', config);
        const headers = { [SERVER_TIME_HEADER]: String(this.state.clock.now().getTime()) };
        const response = { status, statusText: '', headers, config, data: JSON.stringify(body) };
        if (config.validateStatus?.(status) === false)
            throw new AxiosError('Refused', undefined, config, null, response);
        return response;
    };

    private findEndpoint({ method = '', url }: InternalAxiosRequestConfig) {
        const candidates = [...this.handlersByEndpoint.keys()].filter(
            (candidate) =>
                candidate.method === method.toUpperCase() && matchPath(candidate.path, url),
        );
        const endpoint = candidates.find(({ path }) => path === url) ?? candidates[0];
        if (!endpoint)
            throw new ApiError('internal', `The stand-in has no handler for ${method} ${url}`);
        return endpoint;
    }

    private authenticate({ access }: Endpoint, { headers }: InternalAxiosRequestConfig) {
        const caller = Object.values(this.state.people).find(
            ({ token }) => headers.get('authorization') === `Bearer ${token}`,
        );
        if (access === 'public') return caller!;
        if (!caller) throw new ApiError('unauthenticated', 'Please sign in again.');
        const isAllowed =
            access === 'account' ||
            (headers.get(ACTING_USER_HEADER) === caller.user.id &&
                access.includes(caller.user.role));
        if (!isAllowed) throw new ApiError('forbidden', 'You do not have access to this.');
        return caller;
    }

    private respond(endpoint: Endpoint, config: InternalAxiosRequestConfig, failure?: Failure) {
        try {
            if (failure instanceof ApiError) throw failure;
            const caller = this.authenticate(endpoint, config);
            const body = typeof config.data === 'string' ? JSON.parse(config.data) : {};
            const input = endpoint.input.safeParse({
                ...config.params,
                ...body,
                ...matchPath(endpoint.path, config.url),
            });
            if (!input.success) throw new ApiError('invalid_input', input.error.issues[0]!.message);
            this.calls.push({ endpoint, input: input.data });
            const output = endpoint.output.parse(
                this.handlersByEndpoint.get(endpoint)!(input.data, caller),
            );
            return { status: output === undefined ? 204 : 200, body: output };
        } catch (error) {
            const { code, message, fieldErrors } =
                error instanceof ApiError ? error : new ApiError('internal', String(error));
            return {
                status: HTTP_STATUS_BY_ERROR_CODE[code],
                body: { code, message, fieldErrors },
            };
        }
    }
}
