import compression from 'compression';
import cors from 'cors';
import express, { type Express } from 'express';
import helmet from 'helmet';
import { API_PREFIX, SERVER_TIME_HEADER } from '../../../contract/endpoint';
import type { Context } from '../context';
import { createApiRouter } from './api-router';
import { createErrorHandler } from './errors';
import type { Route } from './route';
import { createWebRouter } from './web-router';

const CONTENT_SECURITY_DIRECTIVES = {
    // The QR decoder is WebAssembly.
    scriptSrc: ["'self'", "'wasm-unsafe-eval'"],
    // Photos are fetched with the session token, and picked files are read, as blob or data URLs.
    imgSrc: ["'self'", 'blob:', 'data:'],
    connectSrc: ["'self'", 'blob:', 'data:'],
    fontSrc: ["'self'"],
    styleSrc: ["'self'", "'unsafe-inline'"],
    upgradeInsecureRequests: null,
};

export function createExpressApp(context: Context, routes: Route[]): Express {
    const { CORS_ORIGINS, TLS_PROXY_COUNT, WEB_DIRECTORY } = context.settings;
    const app = express();
    app.set('trust proxy', TLS_PROXY_COUNT);
    app.set('etag', false);
    app.use(
        helmet({
            contentSecurityPolicy: { directives: CONTENT_SECURITY_DIRECTIVES },
            // Social login returns its result through a pop-up's `window.opener`.
            crossOriginOpenerPolicy: false,
        }),
    );
    if (CORS_ORIGINS) {
        const exposedHeaders = [SERVER_TIME_HEADER, 'content-disposition'];
        app.use(cors({ origin: CORS_ORIGINS, exposedHeaders, maxAge: 3600 }));
    }
    // Only reads are large enough to gain from compression.
    app.get('/{*path}', compression());
    app.use(API_PREFIX, createApiRouter(context, routes));
    app.use(createWebRouter(WEB_DIRECTORY));
    app.use(createErrorHandler(context.logger));
    return app;
}
