import type { z } from 'zod';
import type { Role } from './roles';

export const API_PREFIX = '/api';

/** Names the User row (one school, one role) that a signed-in account is acting as. */
export const ACTING_USER_HEADER = 'x-acting-user';

/** Every successful response carries the server's clock in epoch milliseconds. */
export const SERVER_TIME_HEADER = 'x-server-time';

/** `public` needs no session, `account` any session, and a role list an acting user in one of them. */
export type Access = 'public' | 'account' | readonly Role[];

export type Endpoint<
    Input extends z.ZodType = z.ZodType,
    Output extends z.ZodType = z.ZodType,
    EndpointAccess extends Access = Access,
> = {
    method: 'GET' | 'POST' | 'PUT' | 'PATCH' | 'DELETE';
    /** Relative to `API_PREFIX`. Each `:name` segment is the `input` field of that name. */
    path: string;
    access: EndpointAccess;
    /** Path parameters merged with the JSON body, or with the query string if `usesQueryString`. */
    input: Input;
    output: Output;
    /** When set, the request body is the raw bytes of one file of at most this size. */
    maxUploadBytes?: number;
};

export type EndpointInput<Target extends Endpoint> = z.input<Target['input']>;
export type EndpointOutput<Target extends Endpoint> = z.output<Target['output']>;

export function defineEndpoint<
    Input extends z.ZodType,
    Output extends z.ZodType,
    const EndpointAccess extends Access,
>(endpoint: Endpoint<Input, Output, EndpointAccess>): Endpoint<Input, Output, EndpointAccess> {
    return endpoint;
}

export function usesQueryString({ method, maxUploadBytes }: Endpoint): boolean {
    return method === 'GET' || method === 'DELETE' || maxUploadBytes !== undefined;
}

type RequestParts = {
    path: string;
    query?: Record<string, unknown>;
    body?: Record<string, unknown>;
};

/** Distributes `input` over the path, the query string and the JSON body. */
export function buildRequestParts(endpoint: Endpoint, input: unknown): RequestParts {
    const fields: Record<string, unknown> = { ...(input as object) };
    const path = endpoint.path.replace(/:(\w+)/g, (_segment, name: string) => {
        const value = String(fields[name]);
        delete fields[name];
        return encodeURIComponent(value);
    });
    return usesQueryString(endpoint) ? { path, query: fields } : { path, body: fields };
}
