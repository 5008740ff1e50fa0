import { z } from 'zod';
import { defineEndpoint } from './endpoint';
import { createTextSchema, emptySchema, idSchema, timestampSchema } from './fields';
import { pageInputShape, pageOutputShape, sequenceSchema } from './paging';

export const MAX_NOTIFICATION_BATCH_SIZE = 200;

export const notificationKindSchema = z.enum([
    'status_change',
    'release',
    'boarding',
    'drop_off',
    'correction',
    'plan_change',
    'approval_request',
    'emergency',
    'emergency_objection',
    'emergency_unseen',
    'pin_locked',
    'pass_rejected',
    'restricted_release',
    'bus_near',
    'bus_delay',
    'bus_change',
    'bus_problem',
    'late_pickup',
    'day_unresolved',
    'message',
    'notice',
    'join_request',
    'deletion_request',
]);
export type NotificationKind = z.infer<typeof notificationKindSchema>;

export const notificationSchema = z.object({
    id: idSchema,
    userId: idSchema,
    sequence: z.number(),
    kind: notificationKindSchema,
    pickupId: idSchema.nullable(),
    studentId: idSchema.nullable(),
    /** The thread, notice, emergency or run that the notification is about. */
    subjectId: idSchema.nullable(),
    body: z.string(),
    /** Replaces `body` on a live banner. It quotes a message, so it is never stored. */
    preview: z.string().optional(),
    sentAt: timestampSchema,
    /** True once a device has acknowledged it. */
    delivered: z.boolean(),
    readAt: timestampSchema.nullable(),
});
export type UserNotification = z.infer<typeof notificationSchema>;

const notificationPageSchema = z.object({
    /** Newest first. */
    notifications: z.array(notificationSchema),
    unreadCount: z.number(),
    ...pageOutputShape,
});
export type NotificationPage = z.infer<typeof notificationPageSchema>;

const batchSchema = z.object({
    sequences: z.array(sequenceSchema).min(1).max(MAX_NOTIFICATION_BATCH_SIZE),
});

const notificationSettingsSchema = z.object({ isMailCoverEnabled: z.boolean() });
export type NotificationSettings = z.infer<typeof notificationSettingsSchema>;

export const notificationEndpoints = {
    /** The feed of all of the account's users. */
    listNotifications: defineEndpoint({
        method: 'GET',
        path: '/me/notifications',
        access: 'account',
        input: z.object(pageInputShape),
        output: notificationPageSchema,
    }),
    /** Marks notifications as delivered, which cancels their e-mail cover. */
    acknowledgeNotifications: defineEndpoint({
        method: 'POST',
        path: '/me/notifications/delivered',
        access: 'account',
        input: batchSchema,
        output: z.void(),
    }),
    markNotificationsRead: defineEndpoint({
        method: 'POST',
        path: '/me/notifications/read',
        access: 'account',
        input: batchSchema,
        output: z.void(),
    }),
    /** A notification after `throughSequence` was not on the screen, and stays unread. */
    markAllNotificationsRead: defineEndpoint({
        method: 'POST',
        path: '/me/notifications/read-all',
        access: 'account',
        input: z.object({ throughSequence: sequenceSchema }),
        output: z.void(),
    }),
    getNotificationSettings: defineEndpoint({
        method: 'GET',
        path: '/me/notification-settings',
        access: 'account',
        input: emptySchema,
        output: notificationSettingsSchema,
    }),
    saveNotificationSettings: defineEndpoint({
        method: 'PUT',
        path: '/me/notification-settings',
        access: 'account',
        input: notificationSettingsSchema,
        output: z.void(),
    }),
    /** Stores the requesting device's token, for a later push adapter. */
    savePushToken: defineEndpoint({
        method: 'PUT',
        path: '/me/push-token',
        access: 'account',
        input: z.object({ pushToken: createTextSchema(4096).min(1) }),
        output: z.void(),
    }),
};
