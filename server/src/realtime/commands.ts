import type { PickupUpdate, ServerEvents, Topic } from '../../../contract/realtime';

type RoomKind = 'session' | 'account' | 'user' | 'staff' | 'admin' | 'driver' | 'school';
export type Room = `${RoomKind}:${string}`;

/** There is no room for a student or a run: those audiences are read from the database each time. */
export const rooms = {
    forSession: (sessionId: string): Room => `session:${sessionId}`,
    forAccount: (authId: string): Room => `account:${authId}`,
    forUser: (userId: string): Room => `user:${userId}`,
    /** Staff and admins. */
    forStaff: (schoolId: string): Room => `staff:${schoolId}`,
    forAdmins: (schoolId: string): Room => `admin:${schoolId}`,
    forDrivers: (schoolId: string): Room => `driver:${schoolId}`,
    forSchool: (schoolId: string): Room => `school:${schoolId}`,
};

export type Emission = {
    rooms: Room[];
    excludedRooms?: Room[];
    event: keyof ServerEvents;
    payload: unknown;
};

export type RealtimeCommand =
    | ({ type: 'emit' } & Emission)
    | { type: 'emit_updates'; room: Room; updates: PickupUpdate[] }
    | { type: 'reauthenticate'; rooms: Room[] }
    | { type: 'reauthenticate_all' };

export type Realtime = {
    emit: <Event extends keyof ServerEvents>(
        targetRooms: Room[],
        event: Event,
        payload: ServerEvents[Event],
        excludedRooms?: Room[],
    ) => void;
    /** Makes clients refetch their queries on `topics`. */
    invalidate: (targetRooms: Room[], topics: Topic[], studentIds?: string[]) => void;
    /** Drops connections. Clients reconnect, get the rooms they are now entitled to, and refetch. */
    reauthenticate: (targetRooms: Room[]) => void;
    dispatch: (command: RealtimeCommand) => void;
};

export function createRealtime(dispatch: Realtime['dispatch']): Realtime {
    const emit: Realtime['emit'] = (targetRooms, event, payload, excludedRooms) =>
        dispatch({ type: 'emit', rooms: targetRooms, excludedRooms, event, payload });
    return {
        emit,
        invalidate: (targetRooms, topics, studentIds) =>
            emit(targetRooms, 'data:changed', { topics, studentIds }),
        reauthenticate: (targetRooms) => dispatch({ type: 'reauthenticate', rooms: targetRooms }),
        dispatch,
    };
}
