import { z } from 'zod';
import { defineEndpoint } from './endpoint';
import { emptySchema, idSchema, timestampSchema } from './fields';
import { messageBodySchema } from './messages';
import { STAFF_ROLES } from './roles';

const audienceSchema = z.enum(['student', 'class', 'route', 'school']);
export type Audience = z.infer<typeof audienceSchema>;

export const ID_FIELD_BY_AUDIENCE = {
    student: 'studentId',
    class: 'classId',
    route: 'routeId',
} as const;

/** Only the id field that belongs to `audience` is read. */
export const noticeContentSchema = z
    .object({
        audience: audienceSchema,
        studentId: idSchema.nullish(),
        classId: idSchema.nullish(),
        routeId: idSchema.nullish(),
        body: messageBodySchema,
    })
    .superRefine((notice, refinement) => {
        if (notice.audience === 'school') return;
        const idField = ID_FIELD_BY_AUDIENCE[notice.audience];
        if (notice[idField]) return;
        refinement.addIssue({
            code: 'custom',
            path: [idField],
            message: 'Choose whose guardians to alert.',
        });
    });
export type NoticeContent = z.infer<typeof noticeContentSchema>;

const newNoticeSchema = noticeContentSchema.safeExtend({ noticeId: idSchema });
export type NewNotice = z.infer<typeof newNoticeSchema>;

const noticeSchema = z.object({
    id: idSchema,
    senderName: z.string(),
    audience: audienceSchema,
    audienceName: z.string(),
    body: z.string(),
    sentAt: timestampSchema,
});
export type Notice = z.infer<typeof noticeSchema>;

const sentNoticeSchema = noticeSchema.extend({ recipientCount: z.number(), readCount: z.number() });
export type SentNotice = z.infer<typeof sentNoticeSchema>;

const unreadRecipientSchema = z.object({
    guardianId: idSchema,
    name: z.string(),
    phone: z.string().nullable(),
    studentName: z.string(),
    /** False until they redeem an invite. Until then only a call reaches them. */
    hasJoined: z.boolean(),
});
export type UnreadRecipient = z.infer<typeof unreadRecipientSchema>;

const audienceOptionSchema = z.object({
    audience: audienceSchema,
    id: idSchema,
    name: z.string(),
    description: z.string().nullable(),
});
export type AudienceOption = z.infer<typeof audienceOptionSchema>;

const noticeIdSchema = z.object({ noticeId: idSchema });

export const noticeEndpoints = {
    /** Only an admin may choose the whole school. */
    sendNotice: defineEndpoint({
        method: 'POST',
        path: '/sent-notices',
        access: STAFF_ROLES,
        input: newNoticeSchema,
        output: sentNoticeSchema,
    }),
    /** The latest notices: a staff member's own, or for an admin the school's. */
    listSentNotices: defineEndpoint({
        method: 'GET',
        path: '/sent-notices',
        access: STAFF_ROLES,
        input: emptySchema,
        output: z.array(sentNoticeSchema),
    }),
    getSentNotice: defineEndpoint({
        method: 'GET',
        path: '/sent-notices/:noticeId',
        access: STAFF_ROLES,
        input: noticeIdSchema,
        output: sentNoticeSchema.extend({ unreadRecipients: z.array(unreadRecipientSchema) }),
    }),
    /** The students, classes and routes that a notice can be sent about. */
    listAudienceOptions: defineEndpoint({
        method: 'GET',
        path: '/notice-audiences',
        access: STAFF_ROLES,
        input: emptySchema,
        output: z.array(audienceOptionSchema),
    }),
    getReceivedNotice: defineEndpoint({
        method: 'GET',
        path: '/notices/:noticeId',
        access: ['guardian'],
        input: noticeIdSchema,
        output: noticeSchema,
    }),
};
