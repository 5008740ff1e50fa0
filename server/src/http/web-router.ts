import express, { Router } from 'express';
import servePrecompressed from 'express-static-gzip';

const HASHED_FILE_OPTIONS = {
    enableBrotli: true,
    serveStatic: { immutable: true, maxAge: '1y', fallthrough: false },
};

/** Serves the exported browser app. Any other path is one of the app's own links. */
export function createWebRouter(webDirectory: string): Router {
    const router = Router();
    // The export puts a content hash in the name of every file under these two directories.
    for (const hashedPath of ['/_expo', '/assets']) {
        router.use(hashedPath, servePrecompressed(webDirectory + hashedPath, HASHED_FILE_OPTIONS));
    }
    router.use(express.static(webDirectory));
    router.get('/{*appPath}', (_request, response) => {
        response.sendFile('index.html', { root: webDirectory });
    });
    return router;
}
