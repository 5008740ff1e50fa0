import type { UserNotification } from '../../../contract/notification';
import { PICKUP_MOVES } from '../../../contract/pickup-status';
import type { PickupUpdate } from '../../../contract/realtime';
import type { Context } from '../context';
import { rooms } from '../realtime/commands';
import { getMoveNotification } from './move-notification';
import type { MovedRow, MoveRequest } from './move-statement';

function buildUpdate(
    { move, outcome }: MoveRequest,
    { id, studentId, updatedAt }: MovedRow,
): PickupUpdate {
    return {
        pickupId: id,
        studentId,
        status: PICKUP_MOVES[move].to,
        outcome: outcome ?? null,
        updatedAt,
    };
}

function emitToGuardians(
    { realtime }: Context,
    request: MoveRequest,
    rows: MovedRow[],
    sentAt: string,
): void {
    const { kind } = getMoveNotification(request.move, request.outcome);
    for (const row of rows) {
        const update = buildUpdate(request, row);
        const { pickupId, studentId } = update;
        for (const { id, userId, sequence, body } of row.notifications ?? []) {
            const notification: UserNotification = {
                id,
                userId,
                sequence,
                kind,
                pickupId,
                studentId,
                subjectId: null,
                body,
                sentAt,
                delivered: false,
                readAt: null,
            };
            realtime.emit([rooms.forUser(userId)], 'pickup:update', { ...update, notification });
        }
    }
}

export function emitMove(
    context: Context,
    request: MoveRequest,
    rows: MovedRow[],
    now: Date,
): void {
    const updates = rows.map((row) => buildUpdate(request, row));
    const [firstUpdate] = updates;
    if (!firstUpdate) return;
    emitToGuardians(context, request, rows, now.toISOString());

    const staffRooms = [rooms.forStaff(request.schoolId)];
    if (updates.length === 1) context.realtime.emit(staffRooms, 'pickup:update', firstUpdate);
    else context.realtime.emit(staffRooms, 'pickup:batch', updates);

    if (rows.some(({ routeId }) => routeId !== null)) {
        context.realtime.invalidate([rooms.forDrivers(request.schoolId)], ['runs']);
    }
}
