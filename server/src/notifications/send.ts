import type { NotificationKind, UserNotification } from '../../../contract/notification';
import { listGuardianAccess } from '../access/guardians';
import type { Context } from '../context';
import { sql } from '../database/database';
import { rooms } from '../realtime/commands';
import { NOTIFICATION_COLUMNS } from './queries';

export type NotificationContent = {
    kind: NotificationKind;
    body: string;
    preview?: string;
    pickupId?: string;
    studentId?: string;
    subjectId?: string;
};

export type Recipient = { userId: string; studentId: string | null };

type Visibility = { includesViewOnly?: boolean };

/**
 * Stores one notification for each recipient, and sends it to their connected devices. Without
 * `includesViewOnly`, a guardian who may collect the student sees it only for as long as they may.
 */
export async function notifyRecipients(
    context: Context,
    recipients: readonly Recipient[],
    content: Omit<NotificationContent, 'studentId'>,
    { includesViewOnly = false }: Visibility = {},
): Promise<UserNotification[]> {
    const userIds = recipients.map(({ userId }) => userId);
    const studentIds = recipients.map(({ studentId }) => studentId);
    const notifications = await context.database.query<UserNotification>(sql`
        INSERT INTO notifications (user_id, student_id, kind, body, pickup_id, subject_id, sent_at,
            is_for_collectors)
        SELECT user_id, student_id, ${content.kind}, ${content.body}, ${content.pickupId},
            ${content.subjectId}, ${context.clock.now()},
            NOT ${includesViewOnly} AND (
                SELECT may_collect FROM guardian_access access
                WHERE access.student_id = recipient.student_id AND access.guardian_id = recipient.user_id
            ) IS TRUE
        FROM unnest(${userIds}::uuid[], ${studentIds}::uuid[]) recipient (user_id, student_id)
        RETURNING ${NOTIFICATION_COLUMNS}
    `);
    for (const notification of notifications) {
        context.realtime.emit([rooms.forUser(notification.userId)], 'notification:new', {
            ...notification,
            preview: content.preview,
        });
    }
    return notifications;
}

export function notifyUsers(
    context: Context,
    userIds: readonly string[],
    content: NotificationContent,
    visibility: Visibility = {},
): Promise<UserNotification[]> {
    const studentId = content.studentId ?? null;
    const recipients = [...new Set(userIds)].map((userId) => ({ userId, studentId }));
    return notifyRecipients(context, recipients, content, visibility);
}

/** Set `includesViewOnly` only if the body names neither a collector nor a place on a route. */
export async function notifyGuardians(
    context: Context,
    content: NotificationContent & { studentId: string },
    options: Visibility & { excludedUserId?: string } = {},
): Promise<UserNotification[]> {
    const guardianIds = (await listGuardianAccess(context, [content.studentId]))
        .filter((access) => access.mayCollect || options.includesViewOnly)
        .map((access) => access.guardianId)
        .filter((guardianId) => guardianId !== options.excludedUserId);
    return notifyUsers(context, guardianIds, content, options);
}

export async function notifyOffice(
    context: Context,
    schoolId: string,
    content: NotificationContent,
): Promise<UserNotification[]> {
    const admins = await context.database.query<{ id: string }>(sql`
        SELECT id FROM users WHERE school_id = ${schoolId} AND role = 'admin' AND active AND NOT EXISTS (
            SELECT FROM restricted_employees WHERE user_id = users.id AND student_id = ${content.studentId}
        )
    `);
    const adminIds = admins.map(({ id }) => id);
    return notifyUsers(context, adminIds, content);
}
