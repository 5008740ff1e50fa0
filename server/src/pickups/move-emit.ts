import { groupBy } from '../../../contract/collections';
import type { UserNotification } from '../../../contract/notification';
import { PICKUP_MOVES } from '../../../contract/pickup-status';
import type { PickupUpdate } from '../../../contract/realtime';
import type { Context } from '../context';
import { rooms } from '../realtime/commands';
import { getMoveNotification } from './move-notification';
import type { MovedPickup, MoveRequest, MoveResult } from './move-statement';

function buildUpdate(
    { move, outcome }: MoveRequest,
    { id, studentId, updatedAt }: MovedPickup,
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
    { pickups, notifications }: MoveResult,
    sentAt: string,
): void {
    const { kind } = getMoveNotification(request.move, request.outcome);
    const notificationsByPickupId = groupBy(notifications, ({ pickupId }) => pickupId);
    for (const pickup of pickups) {
        const update = buildUpdate(request, pickup);
        const { pickupId, studentId } = update;
        for (const { id, userId, sequence, body } of notificationsByPickupId.get(pickupId) ?? []) {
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
    result: MoveResult,
    now: Date,
): void {
    const updates = result.pickups.map((pickup) => buildUpdate(request, pickup));
    const [firstUpdate] = updates;
    if (!firstUpdate) return;
    emitToGuardians(context, request, result, now.toISOString());

    const staffRooms = [rooms.forStaff(request.schoolId)];
    if (updates.length === 1) context.realtime.emit(staffRooms, 'pickup:update', firstUpdate);
    else context.realtime.emit(staffRooms, 'pickup:batch', updates);

    if (result.pickups.some(({ routeId }) => routeId !== null)) {
        context.realtime.invalidate([rooms.forDrivers(request.schoolId)], ['runs']);
    }
}
