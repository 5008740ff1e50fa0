import { once } from 'node:events';
import http, { type IncomingMessage, type ServerResponse } from 'node:http';
import net, { type AddressInfo } from 'node:net';
import { pipeline, type Duplex } from 'node:stream';
import { buffer } from 'node:stream/consumers';

const HOST = '127.0.0.1';

function formatRequestHead({ method, url, headers }: IncomingMessage) {
    const headerLines = Object.entries(headers).map(([name, value]) => `${name}: ${value}`);
    return [`${method} ${url} HTTP/1.1`, ...headerLines, '', ''].join('\r\n');
}

/** A round-robin load balancer on loopback, which can drop replies and refuse sockets. */
export async function startFaultProxy(servers: { port: number; isRunning: () => boolean }[]) {
    const faults = { dropsReplies: false, refusesSockets: false };
    const droppedRequestKeys = new Set<string>();
    const openSockets = new Set<Duplex>();
    let forwardedCount = 0;

    /** With no server running, it returns a port that refuses the connection. */
    function getNextPort() {
        const runningServers = servers.filter((server) => server.isRunning());
        const candidates = runningServers.length > 0 ? runningServers : servers;
        return candidates[forwardedCount++ % candidates.length]!.port;
    }

    /** Drops every reply to a read, and the first reply to each distinct write. */
    function shouldDropReply({ method, url, headers }: IncomingMessage, body: Buffer) {
        if (!faults.dropsReplies) return false;
        const requestKey = [method, url, headers.authorization, body].join(' ');
        const isRetry = droppedRequestKeys.has(requestKey);
        droppedRequestKeys.add(requestKey);
        return method === 'GET' || !isRetry;
    }

    async function forwardRequest(request: IncomingMessage, response: ServerResponse) {
        const { method, url, headers } = request;
        const body = await buffer(request);
        const upstream = http.request({
            host: HOST,
            port: getNextPort(),
            method,
            path: url,
            headers,
        });
        upstream.on('error', () => response.destroy()).end(body);
        const [reply] = (await once(upstream, 'response')) as [IncomingMessage];
        const replyBody = await buffer(reply);
        if (shouldDropReply(request, body)) response.destroy();
        else response.writeHead(reply.statusCode!, reply.headers).end(replyBody);
    }

    function forwardSocket(request: IncomingMessage, socket: Duplex) {
        if (faults.refusesSockets) return socket.destroy();
        const upstream = net.connect(getNextPort(), HOST);
        upstream.write(formatRequestHead(request));
        openSockets.add(socket);
        pipeline(socket, upstream, socket, () => openSockets.delete(socket));
    }

    const listener = http
        .createServer((request, response) =>
            forwardRequest(request, response).catch(() => response.destroy()),
        )
        .on('upgrade', forwardSocket);
    await once(listener.listen(0, HOST), 'listening');

    return {
        url: `http://${HOST}:${(listener.address() as AddressInfo).port}`,
        faults,
        closeSockets: () => openSockets.forEach((socket) => socket.destroy()),
        stop: () => listener.close().closeAllConnections(),
    };
}
