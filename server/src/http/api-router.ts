import { Router, type RequestHandler, type Response } from 'express';
import { groupBy } from '../../../contract/collections';
import { SERVER_TIME_HEADER, type Endpoint } from '../../../contract/endpoint';
import { ApiError } from '../../../contract/errors';
import { fileSchema, type FileOutput } from '../../../contract/fields';
import type { Context } from '../context';
import type { Route } from './route';

function sendOutput(response: Response, endpoint: Endpoint, output: unknown): void {
    if (endpoint.output === fileSchema) {
        const { bytes, contentType, fileName } = output as FileOutput;
        if (fileName) response.attachment(fileName);
        response.type(contentType).send(bytes);
    } else if (output === undefined) {
        response.status(204).end();
    } else {
        response.json(output);
    }
}

/** Logs the route's pattern and not its URL, because a query string can hold a searched name. */
function logWhenFinished({ logger }: Context, endpoint: Endpoint, response: Response): void {
    const startTime = performance.now();
    response.once('finish', () => {
        const { method, path } = endpoint;
        const durationMs = Math.round(performance.now() - startTime);
        logger.info({ method, path, status: response.statusCode, durationMs }, 'Request finished');
    });
}

function createRouter(context: Context, routes: Route[]): Router {
    const router = Router();
    for (const { endpoint, handle } of routes) {
        const method = endpoint.method.toLowerCase() as Lowercase<Endpoint['method']>;
        router[method](endpoint.path, async (request, response) => {
            logWhenFinished(context, endpoint, response);
            response.setHeader('cache-control', 'no-store');
            const output = await handle(context, request, response);
            response.setHeader(SERVER_TIME_HEADER, context.clock.now().getTime());
            sendOutput(response, endpoint, output);
        });
    }
    router.use(() => {
        throw new ApiError('not_found', 'The server does not know this request. Update the app.');
    });
    return router;
}

function getFirstSegment(path: string): string | undefined {
    return path.split('/', 2)[1];
}

/** Express tries routes one by one, so each first path segment gets a short list of its own. */
export function createApiRouter(context: Context, routes: Route[]): RequestHandler {
    const routesBySegment = groupBy(routes, ({ endpoint }) => getFirstSegment(endpoint.path));
    const routersBySegment = new Map(
        [...routesBySegment].map(([segment, segmentRoutes]) => [
            segment,
            createRouter(context, segmentRoutes),
        ]),
    );
    const emptyRouter = createRouter(context, []);
    return (request, response, next) => {
        const router = routersBySegment.get(getFirstSegment(request.path)) ?? emptyRouter;
        router(request, response, next);
    };
}
