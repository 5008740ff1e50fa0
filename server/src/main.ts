import { createLogger } from './logger';
import { startServer } from './server';
import { parseSettings, SettingsError } from './settings';

async function runServer(): Promise<void> {
    const settings = parseSettings(process.env);
    const logger = createLogger(settings);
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
