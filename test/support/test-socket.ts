import { io } from 'socket.io-client';
import type { ClientEvent, ServerEvents } from '../../contract/realtime';

/** A real socket that records every event that it receives. It does not reconnect. */
export async function connectTestSocket(serverUrl: string, person: { id: string; token: string }) {
    const socket = io(serverUrl, {
        auth: { token: person.token },
        transports: ['websocket'],
        reconnection: false,
        forceNew: true,
    });
    const received: { event: string; payload: unknown }[] = [];
    socket.onAny((event, payload) => received.push({ event, payload }));
    await new Promise<void>((resolve, reject) => {
        socket.on('connect', resolve).on('connect_error', reject);
    });

    return {
        socket,
        received,
        getPayloads: <Event extends keyof ServerEvents>(event: Event) =>
            received
                .filter((entry) => entry.event === event)
                .map((entry) => entry.payload as ServerEvents[Event]),
        /** Resolves with `{ output }` or `{ error }`. */
        emitEvent: (event: ClientEvent, input: unknown) =>
            socket.emitWithAck(event.name, person.id, input),
    };
}
