import { randomUUID } from 'node:crypto';
import {
    messageEndpoints,
    type Message,
    type NewMessage,
    type Thread,
} from '../../../contract/messages';
import type { User } from '../../../contract/session';
import type { MemoryApi } from './memory-api';

/**
 * One thread, between the guardian and the teacher about the first student. Replaces any earlier
 * handlers, and returns the function that stores a message without emitting it.
 */
export function registerMessageHandlers(api: MemoryApi) {
    const { school, people, students } = api.state;
    const members = [people.guardian.user, people.staff.user];
    const callTarget = { name: 'School office', phone: school.officePhone!, isOffice: true };
    const threadId = randomUUID();
    const messages: Message[] = [];

    const listUnread = (user: User) =>
        messages.filter(
            ({ senderId, readBy }) => senderId !== user.id && !readBy.includes(user.id),
        );

    function buildThread(viewer: User): Thread {
        const counterpart = members.find(({ id }) => id !== viewer.id)!;
        return {
            id: threadId,
            kind: 'teachers',
            studentId: students[0].id,
            studentName: students[0].name,
            memberIds: members.map(({ id }) => id),
            viewerId: viewer.id,
            counterpartIds: [counterpart.id],
            title: counterpart.name,
            callTarget,
            canSend: true,
            lastMessage: messages[0] ?? null,
            unreadCount: listUnread(viewer).length,
        };
    }

    function storeMessage(sender: User, { messageId, body }: Omit<NewMessage, 'threadId'>) {
        if (!messages.some(({ id }) => id === messageId)) {
            messages.unshift({
                id: messageId,
                threadId,
                sequence: messages.length + 1,
                senderId: sender.id,
                senderName: sender.name,
                body,
                sentAt: api.state.clock.now().toISOString(),
                readBy: [],
            });
        }
        return { ...messages.find(({ id }) => id === messageId)! };
    }

    api.handle(messageEndpoints.listThreads, (_input, { user }) =>
        messages.length > 0 ? [buildThread(user)] : [],
    );
    api.handle(messageEndpoints.startThread, () => ({ threadId }));
    api.handle(messageEndpoints.getThread, (_input, { user }) => buildThread(user));
    api.handle(messageEndpoints.listMessages, () => ({ messages, nextBeforeSequence: null }));
    api.handle(messageEndpoints.sendMessage, (input, { user }) => storeMessage(user, input));
    api.handle(messageEndpoints.markThreadRead, (_input, { user }) => {
        for (const message of listUnread(user)) message.readBy = [...message.readBy, user.id];
    });
    api.handle(messageEndpoints.getWardCallTarget, () => ({ callTarget }));
    api.handle(messageEndpoints.listContacts, () => [
        {
            studentId: students[0].id,
            personId: null,
            name: people.staff.user.name,
            description: `Teacher of ${students[0].name}`,
        },
    ]);

    return storeMessage;
}
