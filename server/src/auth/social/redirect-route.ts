import { promisify } from 'node:util';
import express from 'express';
import type { z } from 'zod';
import type { Endpoint } from '../../../../contract/endpoint';
import { parseInput } from '../../http/input';
import type { Context } from '../../context';
import type { Route } from '../../http/route';

const readForm = promisify(express.urlencoded({ limit: 32 * 1024, inflate: false }));

type RedirectRequest<Input> = {
    context: Context;
    input: Input;
    ipAddress: string;
    serverOrigin: string;
};

/** Binds `getLocation` to a public endpoint that a browser navigates to, by link or by form. */
export function defineRedirectRoute<Input extends z.ZodType>(
    endpoint: Endpoint<Input, z.ZodType<{ location: string }>, 'public'>,
    getLocation: (request: RedirectRequest<z.output<Input>>) => Promise<string>,
): Route {
    return {
        endpoint,
        handle: async (context, request, response) => {
            await readForm(request, response);
            const location = await getLocation({
                context,
                input: parseInput(endpoint.input, { ...request.query, ...request.body }),
                ipAddress: request.ip ?? '',
                serverOrigin: `${request.protocol}://${request.host}`,
            });
            response.status(303).location(location);
            return { location };
        },
    };
}
