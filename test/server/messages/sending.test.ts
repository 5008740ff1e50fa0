import { randomUUID } from 'node:crypto';
import { expect } from 'vitest';
import { messageEndpoints, sendMessageEvent } from '../../../contract/messages';
import { addClassroom } from '../../support/attendance-scenarios';
import {
    addConversation,
    listFeed,
    sendMessage,
    startThread,
} from '../../support/communication-scenarios';
import { test } from '../fixtures';

test('a message sent over the socket reaches the teacher live', async ({ server, school }) => {
    const { guardian, teacher, threadId } = await addConversation(school);
    const guardianSocket = await server.connectSocket(guardian);
    const teacherSocket = await server.connectSocket(teacher);

    await guardianSocket.emitEvent(sendMessageEvent, {
        threadId,
        messageId: randomUUID(),
        body: 'On my way',
    });

    await expect
        .poll(() => teacherSocket.getPayloads('message:new'))
        .toMatchObject([{ threadId, senderId: guardian.id, body: 'On my way' }]);
});

test('a read mark reaches the sender live', async ({ server, school }) => {
    const { guardian, teacher, threadId, message } = await addConversation(school);
    const guardianSocket = await server.connectSocket(guardian);
    const mark = { threadId, throughSequence: message.sequence };

    await teacher.call(messageEndpoints.markThreadRead, mark);

    await expect
        .poll(() => guardianSocket.getPayloads('message:read'))
        .toEqual([{ ...mark, userId: teacher.id }]);
});

test('a read mark beyond the last message does not cover the next one', async ({ school }) => {
    const { guardian, teacher, threadId } = await addConversation(school);
    await teacher.call(messageEndpoints.markThreadRead, {
        threadId,
        throughSequence: Number.MAX_SAFE_INTEGER,
    });

    await sendMessage(guardian, threadId);

    expect(await teacher.call(messageEndpoints.listThreads)).toMatchObject([{ unreadCount: 1 }]);
});

test('reading a thread marks its notifications as read', async ({ school }) => {
    const { teacher, threadId, message } = await addConversation(school);

    await teacher.call(messageEndpoints.markThreadRead, {
        threadId,
        throughSequence: message.sequence,
    });

    expect(await listFeed(teacher)).toMatchObject([
        { kind: 'message', readAt: expect.any(String) },
    ]);
});

test('a stored notification does not copy the message text', async ({ school }) => {
    const { teacher, message } = await addConversation(school);

    const feed = await listFeed(teacher);

    expect(feed).toMatchObject([{ body: 'Grace Okafor sent you a message about Maya Okafor.' }]);
    expect(JSON.stringify(feed)).not.toContain(message.body);
});

test('a repeated send notifies the teacher once', async ({ school }) => {
    const { guardian, teacher, threadId, message } = await addConversation(school);

    await guardian.call(messageEndpoints.sendMessage, {
        threadId,
        messageId: message.id,
        body: message.body,
    });

    expect(await listFeed(teacher)).toHaveLength(1);
});

test("a send with the id of someone else's message is a conflict", async ({ school }) => {
    const { teacher, threadId, message } = await addConversation(school);

    await expect(
        teacher.call(messageEndpoints.sendMessage, {
            threadId,
            messageId: message.id,
            body: message.body,
        }),
    ).rejects.toMatchObject({ code: 'conflict' });
});

test('a message may have 1,000 characters and no more', async ({ school }) => {
    const { guardian, threadId } = await addConversation(school);

    expect((await sendMessage(guardian, threadId, 'a'.repeat(1000))).body).toHaveLength(1000);
    await expect(sendMessage(guardian, threadId, 'a'.repeat(1001))).rejects.toThrow(
        'Use at most 1,000 characters.',
    );
});

test('the 61st message in a minute is refused', async ({ school }) => {
    const { guardian, threadId } = await addConversation(school);
    await Promise.all(Array.from({ length: 59 }, () => sendMessage(guardian, threadId)));

    await expect(sendMessage(guardian, threadId)).rejects.toMatchObject({ code: 'rate_limited' });
});

test('the second page of history continues where the first ended', async ({ school }) => {
    const { teacher, threadId, message } = await addConversation(school);
    await Promise.all(Array.from({ length: 40 }, () => sendMessage(teacher, threadId)));
    const { nextBeforeSequence } = await teacher.call(messageEndpoints.listMessages, { threadId });

    const secondPage = await teacher.call(messageEndpoints.listMessages, {
        threadId,
        beforeSequence: nextBeforeSequence!,
    });

    expect(secondPage).toEqual({ messages: [message], nextBeforeSequence: null });
});

test('a thread is not listed until it has a message', async ({ school }) => {
    const { guardian, teacher, student } = await addClassroom(school);

    await startThread(guardian, { student });

    expect(await teacher.call(messageEndpoints.listThreads)).toEqual([]);
});

test("a guardian's list has their threads from both schools, latest first", async ({
    server,
    school,
}) => {
    const { guardian } = await addConversation(school);
    const secondSchool = await server.addSchool();
    await secondSchool.addPerson('admin');
    const secondUser = await secondSchool.addPerson('guardian', { email: guardian.email });
    const student = await secondSchool.addStudent({ guardians: [secondUser] });

    await sendMessage(secondUser, await startThread(secondUser, { student }));

    expect(await guardian.call(messageEndpoints.listThreads)).toMatchObject([
        { viewerId: secondUser.id },
        { viewerId: guardian.id },
    ]);
});
