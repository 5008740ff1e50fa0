import { EventEmitter } from 'node:events';
import type { ServerEvents } from '../../contract/realtime';
import type { AppSocket } from '../../src/services/socket';

type ClientEventHandler = (input: unknown) => unknown;

/** Stands in for the Socket.IO client, with methods that play the server's part. */
export class FakeSocket extends EventEmitter implements AppSocket {
    connected = false;
    active = false;
    readonly sentEvents: { event: string; input: unknown }[] = [];
    private isReachable = true;
    private readonly handlersByEvent = new Map<string, ClientEventHandler>();

    connect() {
        this.active = true;
        this.connected = this.isReachable;
        if (this.connected) this.emit('connect');
        else this.emit('connect_error', new Error('websocket error'));
    }

    disconnect() {
        this.active = false;
        this.dropConnection();
    }

    async emitWithAck(event: string, _userId: unknown, input: unknown) {
        this.sentEvents.push({ event, input });
        return { output: await this.handlersByEvent.get(event)?.(input) };
    }

    handleClientEvent(event: string, handler: ClientEventHandler) {
        this.handlersByEvent.set(event, handler);
    }

    emitFromServer<Event extends keyof ServerEvents>(event: Event, payload: ServerEvents[Event]) {
        if (this.connected) this.emit(event, payload);
    }

    setReachable(isReachable: boolean) {
        this.isReachable = isReachable;
        this.dropConnection();
        if (this.active) this.connect();
    }

    private dropConnection() {
        if (!this.connected) return;
        this.connected = false;
        this.emit('disconnect', 'transport close');
    }
}
