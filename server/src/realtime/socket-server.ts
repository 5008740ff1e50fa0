import type { Server as HttpServer } from 'node:http';
import { Server, type Socket } from 'socket.io';
import { ApiError } from '../../../contract/errors';
import type { Acknowledgement } from '../../../contract/realtime';
import { isStaffRole } from '../../../contract/roles';
import type { Context } from '../context';
import { toErrorBody } from '../http/errors';
import { authenticateSession } from '../session/authenticate';
import { listSessionUsers } from '../session/queries';
import { rooms, type Emission, type RealtimeCommand, type Room } from './commands';
import type { EventHandler } from './event-handler';
import { coalesceUpdates } from './update-coalescer';

const MAX_EVENT_BYTES = 32 * 1024;

/** A browser's tabs share one session. */
const MAX_SESSION_SOCKET_COUNT = 50;

type SocketServer = {
    /** Carries out a command on this process's sockets. */
    applyCommand: (command: RealtimeCommand) => void;
    attach: (httpServer: HttpServer, context: Context, handlers: EventHandler[]) => void;
    /** Closes the sockets, then the HTTP server once its requests have finished. */
    close: () => Promise<void>;
};

function getToken(socket: Socket): string | undefined {
    const { token } = socket.handshake.auth;
    return typeof token === 'string' ? token : undefined;
}

async function listSocketRooms(context: Context, socket: Socket): Promise<Room[]> {
    const session = await authenticateSession(context, { token: getToken(socket) });
    const socketRooms = [rooms.forSession(session.sessionId), rooms.forAccount(session.authId)];
    for (const user of await listSessionUsers(context, session.sessionId)) {
        socketRooms.push(rooms.forUser(user.id), rooms.forSchool(user.schoolId));
        if (isStaffRole(user.role)) socketRooms.push(rooms.forStaff(user.schoolId));
        if (user.role === 'admin') socketRooms.push(rooms.forAdmins(user.schoolId));
        if (user.role === 'driver') socketRooms.push(rooms.forDrivers(user.schoolId));
    }
    return socketRooms;
}

function registerHandler(context: Context, socket: Socket, handler: EventHandler): void {
    socket.on(handler.event.name, async (userId: unknown, input: unknown, acknowledge: unknown) => {
        let acknowledgement: Acknowledgement<unknown>;
        try {
            const credentials = { token: getToken(socket), userId };
            acknowledgement = { output: await handler.handle(context, credentials, input) };
        } catch (error) {
            acknowledgement = { error: toErrorBody(context.logger, error) };
        }
        if (typeof acknowledge === 'function') acknowledge(acknowledgement);
    });
}

/** Closes the transport: unlike after `socket.disconnect()`, the client then reconnects itself. */
function dropConnection(socket: Socket): void {
    socket.conn.close();
}

export function createSocketServer(): SocketServer {
    const io = new Server({
        // Long polling would need sticky sessions between processes.
        transports: ['websocket'],
        serveClient: false,
        maxHttpBufferSize: MAX_EVENT_BYTES,
    });
    /** For each handshake in progress, the rooms that were reauthenticated since it began. */
    const staleRoomSets = new Set<Set<Room>>();

    function reauthenticateRoom(room: Room): void {
        staleRoomSets.forEach((staleRooms) => staleRooms.add(room));
        for (const socketId of [...(io.sockets.adapter.rooms.get(room) ?? [])]) {
            const socket = io.sockets.sockets.get(socketId);
            if (socket) dropConnection(socket);
        }
    }

    function emitToRooms({
        rooms: targetRooms,
        excludedRooms = [],
        event,
        payload,
    }: Emission): void {
        const occupiedRooms = targetRooms.filter((room) => io.sockets.adapter.rooms.has(room));
        // Socket.IO treats an empty room list as "everyone".
        if (occupiedRooms.length > 0)
            io.to(occupiedRooms).except(excludedRooms).emit(event, payload);
    }

    const emitUpdates = coalesceUpdates((room, updates) => {
        if (updates.length === 1)
            emitToRooms({ rooms: [room], event: 'pickup:update', payload: updates[0] });
        else emitToRooms({ rooms: [room], event: 'pickup:batch', payload: updates });
    });

    function applyCommand(command: RealtimeCommand): void {
        switch (command.type) {
            case 'emit':
                return emitToRooms(command);
            case 'emit_updates':
                return emitUpdates(command.room, command.updates);
            case 'reauthenticate':
                return command.rooms.forEach(reauthenticateRoom);
            case 'reauthenticate_all':
                return io.sockets.sockets.forEach(dropConnection);
        }
    }

    /** Looks again if access changed while the rooms were being read. */
    async function listCurrentRooms(context: Context, socket: Socket): Promise<Room[]> {
        const staleRooms = new Set<Room>();
        staleRoomSets.add(staleRooms);
        const socketRooms = await listSocketRooms(context, socket).finally(() =>
            staleRoomSets.delete(staleRooms),
        );
        const isStale = socketRooms.some((room) => staleRooms.has(room));
        return isStale ? listCurrentRooms(context, socket) : socketRooms;
    }

    function assertBelowSocketLimit(socketRooms: Room[]): void {
        const sessionRoom = socketRooms.find((room) => room.startsWith('session:')) ?? '';
        const socketCount = io.sockets.adapter.rooms.get(sessionRoom)?.size ?? 0;
        if (socketCount >= MAX_SESSION_SOCKET_COUNT) {
            throw new ApiError('rate_limited', 'Bellward is open in too many tabs.');
        }
    }

    function attach(httpServer: HttpServer, context: Context, handlers: EventHandler[]): void {
        io.use(async (socket, next) => {
            try {
                const socketRooms = await listCurrentRooms(context, socket);
                assertBelowSocketLimit(socketRooms);
                await socket.join(socketRooms);
                next();
            } catch (error) {
                next(new Error(toErrorBody(context.logger, error).code));
            }
        });
        io.on('connection', (socket) => {
            handlers.forEach((handler) => registerHandler(context, socket, handler));
        });
        io.attach(httpServer);
        // Nothing reads the handshake's HTTP request, and 10,000 of them hold much memory.
        io.engine.on(
            'connection',
            (connection: { request: unknown }) => (connection.request = null),
        );
    }

    return { applyCommand, attach, close: () => io.close() };
}
