import { ApiError } from '../../../contract/errors';
import type { Message, NewMessage, ReadMark } from '../../../contract/messages';
import type { Context } from '../context';
import { runTransaction } from '../database/transaction';
import { requireFound } from '../http/errors';
import { markSubjectRead } from '../notifications/read-marks';
import { notifyUsers, type NotificationContent } from '../notifications/send';
import { rooms } from '../realtime/commands';
import { consumeRateLimit, type RateLimit } from '../security/rate-limit';
import type { Actor } from '../session/authenticate';
import { advanceReadMark, findIdenticalMessage, insertMessage } from './message-queries';
import { findThread, lockThread, type ThreadRow } from './thread-queries';

const SEND_LIMIT: RateLimit = {
    name: 'message-send',
    maxCount: 60,
    windowSeconds: 60,
    message: 'You are sending messages too quickly. Wait a minute and try again.',
};

export async function requireThread(
    context: Context,
    actor: Actor,
    threadId: string,
): Promise<ThreadRow> {
    return requireFound(await findThread(context, actor.userId, threadId), 'conversation');
}

async function publishMessage(
    context: Context,
    thread: ThreadRow,
    message: Message,
): Promise<void> {
    context.realtime.emit(thread.memberIds.map(rooms.forUser), 'message:new', message);
    const topic = thread.studentName ? ` about ${thread.studentName}` : '';
    const content: NotificationContent = {
        kind: 'message',
        body: `${message.senderName} sent you a message${topic}.`,
        preview: `${message.senderName}: ${message.body}`,
        studentId: thread.studentId ?? undefined,
        subjectId: thread.id,
    };
    const recipientIds = thread.memberIds.filter((memberId) => memberId !== message.senderId);
    await notifyUsers(context, recipientIds, content, {
        includesViewOnly: thread.kind !== 'driver',
    });
}

/** A repeated send returns the stored message, and tells nobody again. */
export async function sendMessage(
    context: Context,
    actor: Actor,
    newMessage: NewMessage,
): Promise<Message> {
    await consumeRateLimit(context, SEND_LIMIT, actor.userId);
    return runTransaction(context, async (transaction) => {
        const thread = await requireThread(transaction, actor, newMessage.threadId);
        if (!thread.canSend) throw new ApiError('conflict', 'This conversation is closed.');
        await lockThread(transaction, thread.id);
        const message = await insertMessage(transaction, actor.userId, newMessage);
        if (message) {
            await publishMessage(transaction, thread, message);
            return message;
        }
        const storedMessage = await findIdenticalMessage(transaction, actor.userId, newMessage);
        if (!storedMessage)
            throw new ApiError('conflict', 'This could not be sent. Write it as a new message.');
        return storedMessage;
    });
}

export async function markThreadRead(
    context: Context,
    actor: Actor,
    mark: Omit<ReadMark, 'userId'>,
): Promise<void> {
    const thread = await requireThread(context, actor, mark.threadId);
    const advancedMark = await advanceReadMark(context, { ...mark, userId: actor.userId });
    if (!advancedMark) return;
    context.realtime.emit(thread.memberIds.map(rooms.forUser), 'message:read', advancedMark);
    await markSubjectRead(context, actor, thread.id);
}
