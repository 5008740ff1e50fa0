import type { PickupUpdate } from '../../../contract/realtime';
import type { Room } from './commands';

const WINDOW_MS = 250;

type UpdateSender = (room: Room, updates: PickupUpdate[]) => void;

/**
 * Sends a room's first updates at once, and those that follow within the window together. Every
 * move goes to every staff socket, so in a rush these are most of the server's writes.
 */
export function coalesceUpdates(sendUpdates: UpdateSender): UpdateSender {
    const pendingByRoom = new Map<Room, PickupUpdate[]>();

    function flushRoom(room: Room, updates: PickupUpdate[]): void {
        if (updates.length === 0) return void pendingByRoom.delete(room);
        sendUpdates(room, updates);
        const pendingUpdates: PickupUpdate[] = [];
        pendingByRoom.set(room, pendingUpdates);
        setTimeout(() => flushRoom(room, pendingUpdates), WINDOW_MS).unref();
    }

    return (room, updates) => {
        const pendingUpdates = pendingByRoom.get(room);
        if (pendingUpdates) pendingUpdates.push(...updates);
        else flushRoom(room, updates);
    };
}
