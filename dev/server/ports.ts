import { once } from 'node:events';
import net from 'node:net';
import { DEV_PORTS } from '../addresses';

/** Expo would offer another port for the app, but the API accepts no other origin. */
export async function assertPortsAreFree(): Promise<void> {
    for (const port of Object.values(DEV_PORTS)) {
        const server = net.createServer().listen(port, '127.0.0.1');
        await once(server, 'listening').catch(() => {
            throw new Error(`Port ${port} is in use. Stop the process that is listening on it.`);
        });
        await once(server.close(), 'close');
    }
}
