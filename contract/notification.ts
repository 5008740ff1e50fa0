import { z } from 'zod';
import { idSchema, timestampSchema } from './fields';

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
    sentAt: timestampSchema,
    /** True once a device has acknowledged it. */
    delivered: z.boolean(),
    readAt: timestampSchema.nullable(),
});
export type UserNotification = z.infer<typeof notificationSchema>;
