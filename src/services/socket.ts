import { io } from 'socket.io-client';
import type { z } from 'zod';
import { ApiError } from '../../contract/errors';
import type { Acknowledgement, ClientEvent, ServerEvents } from '../../contract/realtime';
import { useSessionStore } from '../state/sessionStore';
import { ConnectionError, REQUEST_TIMEOUT_MS } from './httpClient';

type SocketEvents = ServerEvents & { connect: void; disconnect: string; connect_error: Error };
type Listener<Event extends keyof SocketEvents> = (payload: SocketEvents[Event]) => void;

/** The part of a Socket.IO client that the app uses. */
export type AppSocket = {
    readonly connected: boolean;
    /** Whether the client will reconnect by itself. */
    readonly active: boolean;
    connect(): unknown;
    disconnect(): unknown;
    on<Payload>(event: string, listener: (payload: Payload) => void): unknown;
    off<Payload>(event: string, listener: (payload: Payload) => void): unknown;
    emitWithAck(event: string, ...payloads: unknown[]): Promise<unknown>;
};

let installedSocket: AppSocket | undefined;

export function createSocket(serverUrl: string): AppSocket {
    return io(serverUrl, {
        transports: ['websocket'],
        autoConnect: false,
        timeout: REQUEST_TIMEOUT_MS,
        ackTimeout: REQUEST_TIMEOUT_MS,
        reconnectionDelay: 500,
        reconnectionDelayMax: 5000,
        auth: (sendAuth) => sendAuth({ token: useSessionStore.getState().session?.token }),
    });
}

export function installSocket(socket: AppSocket): void {
    installedSocket = socket;
}

export function getSocket(): AppSocket {
    if (!installedSocket) throw new Error('getSocket was called before createApp');
    return installedSocket;
}

/** Returns the function that unsubscribes. A `pickup:update` listener also gets each of a batch. */
export function subscribeToSocket<Event extends keyof SocketEvents>(
    event: Event,
    listener: Listener<Event>,
): () => void {
    const socket = getSocket();
    const handleBatch = (payloads: SocketEvents[Event][]): void =>
        payloads.forEach((payload) => listener(payload));
    socket.on(event, listener);
    if (event === 'pickup:update') socket.on('pickup:batch', handleBatch);
    return () => {
        socket.off(event, listener);
        socket.off('pickup:batch', handleBatch);
    };
}

/** Rejects as an HTTP call does. Nothing is buffered, so nothing is sent under a later sign-in. */
export async function emitClientEvent<Input extends z.ZodType, Output extends z.ZodType>(
    event: ClientEvent<Input, Output>,
    userId: string,
    input: z.input<Input>,
): Promise<z.output<Output>> {
    const socket = getSocket();
    const reply =
        socket.connected && (await socket.emitWithAck(event.name, userId, input).catch(() => null));
    if (!reply) throw new ConnectionError();
    const acknowledgement = reply as Acknowledgement<z.output<Output>>;
    if (!('error' in acknowledgement)) return acknowledgement.output;
    const { code, message, fieldErrors } = acknowledgement.error;
    throw new ApiError(code, message, fieldErrors);
}
