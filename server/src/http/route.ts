import { promisify } from 'node:util';
import express, { type Request, type Response } from 'express';
import type { z } from 'zod';
import {
    ACTING_USER_HEADER,
    usesQueryString,
    type Access,
    type Endpoint,
} from '../../../contract/endpoint';
import { assertUnrestricted } from '../access/restricted-employees';
import type { Context } from '../context';
import {
    assertAccessDeclared,
    authenticateActor,
    authenticateSession,
    type Actor,
    type Session,
} from '../session/authenticate';
import { parseInput } from './input';

const MAX_JSON_BYTES = 256 * 1024;

type Caller<RouteAccess extends Access> = RouteAccess extends 'public'
    ? { ipAddress: string }
    : RouteAccess extends 'account'
      ? { session: Session }
      : { actor: Actor };

type RouteRequest<Target extends Endpoint> = Caller<Target['access']> & {
    context: Context;
    input: z.output<Target['input']>;
    /** The request body of an endpoint with `maxUploadBytes`; otherwise empty. */
    upload: Buffer;
};

export type Route = {
    endpoint: Endpoint;
    handle: (context: Context, request: Request, response: Response) => Promise<unknown>;
};

async function identifyCaller(
    context: Context,
    request: Request,
    access: Access,
): Promise<Caller<Access>> {
    if (access === 'public') return { ipAddress: request.ip ?? '' };
    const credentials = {
        token: request.headers.authorization?.replace(/^Bearer /i, ''),
        userId: request.headers[ACTING_USER_HEADER],
    };
    if (access === 'account') return { session: await authenticateSession(context, credentials) };
    return { actor: await authenticateActor(context, credentials, access) };
}

/** Covers every endpoint whose input has a `studentId`. Handlers check the other ways to name a child. */
function assertStudentAllowed(caller: Caller<Access>, { studentId }: { studentId?: string }): void {
    if ('actor' in caller && studentId) assertUnrestricted(caller.actor, [studentId]);
}

/** Binds `handler` to a contract endpoint: checks access, then input, then strips the output. */
export function defineRoute<Target extends Endpoint>(
    endpoint: Target,
    handler: (request: RouteRequest<Target>) => Promise<z.input<Target['output']>>,
): Route {
    assertAccessDeclared(`${endpoint.method} ${endpoint.path}`, endpoint.access);
    const readBody = promisify(
        endpoint.maxUploadBytes === undefined
            ? express.json({ limit: MAX_JSON_BYTES, inflate: false })
            : express.raw({ limit: endpoint.maxUploadBytes, inflate: false, type: () => true }),
    );
    return {
        endpoint,
        handle: async (context, request, response) => {
            // Access is checked first, so that a stranger's upload is never buffered.
            const caller = await identifyCaller(context, request, endpoint.access);
            await readBody(request, response);
            const fields: object = usesQueryString(endpoint) ? request.query : request.body;
            const input = parseInput(endpoint.input, { ...fields, ...request.params });
            assertStudentAllowed(caller, input as object);
            const upload = Buffer.isBuffer(request.body) ? request.body : Buffer.alloc(0);
            const routeRequest: object = { ...caller, context, input, upload };
            return endpoint.output.parse(await handler(routeRequest as RouteRequest<Target>));
        },
    };
}
