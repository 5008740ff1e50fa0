import pino from 'pino';
import { createLogger } from './logger';
import { startServer } from './server';
import { parseSettings, SettingsError } from './settings';

async function runServer(): Promise<void> {
    const settings = parseSettings(process.env);
    // Buffered, so that a request does not wait for its log line. pino flushes it at exit.
    const destination = pino.destination({ sync: false, minLength: 4096, periodicFlush: 200 });
    const logger = createLogger(settings, destination);
    const server = await startServer({ settings, logger, clock: { now: () => new Date() } });
    logger.info({ host: settings.HOST, port: server.port }, 'Server is listening');

    await new Promise((resolve) => process.on('SIGINT', resolve).on('SIGTERM', resolve));
    await server.stop();
    logger.info('Server stopped');
}

runServer().catch((error: unknown) => {
    console.error(error instanceof SettingsError ? error.message : error);
    process.exit(1);
});
