import { groupBy } from '../../../contract/collections';
import type { UserNotification } from '../../../contract/notification';
import { PICKUP_MOVES } from '../../../contract/pickup-status';
import type { PickupUpdate } from '../../../contract/realtime';
import type { Context } from '../context';
import { rooms } from '../realtime/commands';
import { getMoveNotification } from './move-notification';
import type { MovedPickup, MoveDetails, MoveResult } from './move-statement';

function buildUpdate(
    { move, outcome }: MoveDetails,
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
    details: MoveDetails,
    { pickups, notifications }: MoveResult,
    sentAt: string,
): void {
    const { kind } = getMoveNotification(details.move, details.outcome);
    const notificationsByPickupId = groupBy(notifications, ({ pickupId }) => pickupId);
    for (const pickup of pickups) {
        const update = buildUpdate(details, pickup);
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
    details: MoveDetails,
    result: MoveResult,
    now: Date,
): void {
    const updates = result.pickups.map((pickup) => buildUpdate(details, pickup));
    if (updates.length === 0) return;
    emitToGuardians(context, details, result, now.toISOString());

    context.realtime.dispatch({
        type: 'emit_updates',
        room: rooms.forStaff(details.schoolId),
        updates,
    });

    if (result.pickups.some(({ routeId }) => routeId !== null)) {
        context.realtime.invalidate([rooms.forDrivers(details.schoolId)], ['runs']);
    }
}
