import { z } from 'zod';
import { defineEndpoint } from './endpoint';
import { createTextSchema, emptySchema, idSchema, timestampSchema } from './fields';
import { pageInputShape, pageOutputShape, sequenceSchema } from './paging';
import { defineClientEvent } from './realtime';
import { ALL_ROLES } from './roles';

export const MAX_MESSAGE_LENGTH = 1000;

export const messageBodySchema = createTextSchema(MAX_MESSAGE_LENGTH).min(1, 'Write a message.');

/** Who is on the other side from the thread's guardian. */
const threadKindSchema = z.enum(['teachers', 'staff', 'driver', 'guardian']);
export type ThreadKind = z.infer<typeof threadKindSchema>;

const messageSchema = z.object({
    id: idSchema,
    threadId: idSchema,
    sequence: z.number(),
    senderId: idSchema,
    senderName: z.string(),
    body: z.string(),
    sentAt: timestampSchema,
    /** Never includes the sender. */
    readBy: z.array(idSchema),
});
export type Message = z.infer<typeof messageSchema>;

/** For a guardian this is the school office, unless the other person shares their number. */
const callTargetSchema = z.object({ name: z.string(), phone: z.string(), isOffice: z.boolean() });
export type CallTarget = z.infer<typeof callTargetSchema>;

const threadSchema = z.object({
    id: idSchema,
    kind: threadKindSchema,
    studentId: idSchema.nullable(),
    studentName: z.string().nullable(),
    memberIds: z.array(idSchema),
    /** The account's own user in this thread. The fields below are from their side. */
    viewerId: idSchema,
    counterpartIds: z.array(idSchema),
    title: z.string(),
    callTarget: callTargetSchema.nullable(),
    /** False once the other side has lost access. */
    canSend: z.boolean(),
    lastMessage: messageSchema.pick({ senderId: true, body: true, sentAt: true }).nullable(),
    unreadCount: z.number(),
});
export type Thread = z.infer<typeof threadSchema>;

/** A null `personId` is the student's teachers. Between two guardians, `studentId` is null. */
const threadAddressSchema = z.object({
    studentId: idSchema.nullable(),
    personId: idSchema.nullable(),
});
export type ThreadAddress = z.infer<typeof threadAddressSchema>;

const contactSchema = threadAddressSchema.extend({ name: z.string(), description: z.string() });
export type Contact = z.infer<typeof contactSchema>;

const messagePageSchema = z.object({
    /** Newest first. */
    messages: z.array(messageSchema),
    ...pageOutputShape,
});
export type MessagePage = z.infer<typeof messagePageSchema>;

const newMessageSchema = z.object({
    threadId: idSchema,
    messageId: idSchema,
    body: messageBodySchema,
});
export type NewMessage = z.infer<typeof newMessageSchema>;

const readMarkSchema = z.object({ threadId: idSchema, throughSequence: sequenceSchema });
export type ReadMark = z.infer<typeof readMarkSchema> & { userId: string };

export type MessageEvents = { 'message:new': Message; 'message:read': ReadMark };

export const sendMessageEvent = defineClientEvent({
    name: 'message:send',
    access: ALL_ROLES,
    input: newMessageSchema,
    output: messageSchema,
});

export const messageEndpoints = {
    /** Threads that have a message, latest first, in every school where the account has the acting role. */
    listThreads: defineEndpoint({
        method: 'GET',
        path: '/threads',
        access: ALL_ROLES,
        input: emptySchema,
        output: z.array(threadSchema),
    }),
    /** Returns the existing thread if there is one. */
    startThread: defineEndpoint({
        method: 'POST',
        path: '/threads',
        access: ALL_ROLES,
        input: threadAddressSchema,
        output: z.object({ threadId: idSchema }),
    }),
    getThread: defineEndpoint({
        method: 'GET',
        path: '/threads/:threadId',
        access: ALL_ROLES,
        input: z.object({ threadId: idSchema }),
        output: threadSchema,
    }),
    listMessages: defineEndpoint({
        method: 'GET',
        path: '/threads/:threadId/messages',
        access: ALL_ROLES,
        input: z.object({ threadId: idSchema, ...pageInputShape }),
        output: messagePageSchema,
    }),
    /** The same as the `message:send` event, for a client without a socket. */
    sendMessage: defineEndpoint({
        method: 'POST',
        path: '/threads/:threadId/messages',
        access: ALL_ROLES,
        input: newMessageSchema,
        output: messageSchema,
    }),
    markThreadRead: defineEndpoint({
        method: 'POST',
        path: '/threads/:threadId/read',
        access: ALL_ROLES,
        input: readMarkSchema,
        output: z.void(),
    }),
    /** Everyone with whom the acting user may start a thread. */
    listContacts: defineEndpoint({
        method: 'GET',
        path: '/contacts',
        access: ALL_ROLES,
        input: emptySchema,
        output: z.array(contactSchema),
    }),
    /** Whom Call dials from a ward's screen. */
    getWardCallTarget: defineEndpoint({
        method: 'GET',
        path: '/wards/:studentId/call-target',
        access: ['guardian'],
        input: z.object({ studentId: idSchema }),
        output: z.object({ callTarget: callTargetSchema.nullable() }),
    }),
};
