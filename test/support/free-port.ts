import { once } from 'node:events';
import net, { type AddressInfo } from 'node:net';

/** A loopback port on which nothing is listening. */
export async function findFreePort() {
    const server = net.createServer().listen(0, '127.0.0.1');
    await once(server, 'listening');
    const { port } = server.address() as AddressInfo;
    await once(server.close(), 'close');
    return port;
}
