import express, { Router } from 'express';

/** Serves the exported browser app. Any other path is one of the app's own links. */
export function createWebRouter(webDirectory: string): Router {
    const router = Router();
    // The export puts a content hash in the name of every file under these two directories.
    for (const hashedPath of ['/_expo', '/assets']) {
        const options = { immutable: true, maxAge: '1y', fallthrough: false };
        router.use(hashedPath, express.static(webDirectory + hashedPath, options));
    }
    router.use(express.static(webDirectory));
    router.get('/{*appPath}', (_request, response) => {
        response.sendFile('index.html', { root: webDirectory });
    });
    return router;
}
