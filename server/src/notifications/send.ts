import type { NotificationKind, UserNotification } from '../../../contract/notification';
import { listGuardianAccess } from '../access/guardians';
import type { Context } from '../context';
import { sql } from '../database/database';
import { rooms } from '../realtime/commands';

export type NotificationContent = {
    kind: NotificationKind;
    body: string;
    pickupId?: string;
    studentId?: string;
    subjectId?: string;
};

/** Stores one notification for each user, and sends it to their connected devices. */
export async function notifyUsers(
    context: Context,
    userIds: readonly string[],
    content: NotificationContent,
): Promise<UserNotification[]> {
    const notifications = await context.database.query<UserNotification>(sql`
        INSERT INTO notifications (user_id, kind, body, pickup_id, student_id, subject_id, sent_at)
        SELECT user_id, ${content.kind}, ${content.body}, ${content.pickupId}, ${content.studentId},
            ${content.subjectId}, ${context.clock.now()}
        FROM unnest(${[...new Set(userIds)]}::uuid[]) user_id
        RETURNING id, user_id, sequence, kind, pickup_id, student_id, subject_id, body, sent_at,
            delivered, read_at
    `);
    for (const notification of notifications) {
        context.realtime.emit(
            [rooms.forUser(notification.userId)],
            'notification:new',
            notification,
        );
    }
    return notifications;
}

/** Set `includesViewOnly` only if the body names neither a collector nor a place on a route. */
export async function notifyGuardians(
    context: Context,
    content: NotificationContent & { studentId: string },
    options: { includesViewOnly?: boolean; excludedUserId?: string } = {},
): Promise<UserNotification[]> {
    const guardianIds = (await listGuardianAccess(context, [content.studentId]))
        .filter((access) => access.mayCollect || options.includesViewOnly)
        .map((access) => access.guardianId)
        .filter((guardianId) => guardianId !== options.excludedUserId);
    return notifyUsers(context, guardianIds, content);
}

export async function notifyOffice(
    context: Context,
    schoolId: string,
    content: NotificationContent,
): Promise<UserNotification[]> {
    const admins = await context.database.query<{ id: string }>(sql`
        SELECT id FROM users WHERE school_id = ${schoolId} AND role = 'admin' AND active
    `);
    const adminIds = admins.map(({ id }) => id);
    return notifyUsers(context, adminIds, content);
}
