import { expect } from 'vitest';
import { messageEndpoints } from '../../contract/messages';
import { notificationEndpoints } from '../../contract/notification';
import type { ApiCaller } from '../../dev/support/api-client';
import { sendMessage, startThread } from '../support/communication-scenarios';
import { describeContract } from './targets';

async function messageTeacher(call: ApiCaller, studentId: string) {
    return sendMessage({ call }, await startThread({ call }, { student: { id: studentId } }));
}

describeContract((test) => {
    test("a guardian's message is unread in the teacher's list", async ({ target }) => {
        const { body } = await messageTeacher(target.callers.guardian, target.studentId);

        expect(await target.callers.staff(messageEndpoints.listThreads)).toMatchObject([
            {
                title: 'Grace Okafor',
                studentName: 'Maya Okafor',
                unreadCount: 1,
                lastMessage: { body },
            },
        ]);
    });

    test('a repeated send stores one message', async ({ target }) => {
        const { guardian } = target.callers;
        const { id, threadId, body } = await messageTeacher(guardian, target.studentId);

        await guardian(messageEndpoints.sendMessage, { messageId: id, threadId, body });

        expect(await guardian(messageEndpoints.listMessages, { threadId })).toMatchObject({
            messages: [{ id }],
        });
    });

    test('a read mark adds the reader to the message', async ({ target }) => {
        const { guardian, staff } = target.callers;
        const { threadId, sequence } = await messageTeacher(guardian, target.studentId);
        const { viewerId } = await staff(messageEndpoints.getThread, { threadId });

        await staff(messageEndpoints.markThreadRead, { threadId, throughSequence: sequence });

        expect(await guardian(messageEndpoints.listMessages, { threadId })).toMatchObject({
            messages: [{ readBy: [viewerId] }],
        });
    });

    test('the e-mail cover is on by default', async ({ target }) => {
        expect(
            await target.callers.guardian(notificationEndpoints.getNotificationSettings),
        ).toEqual({ isMailCoverEnabled: true });
    });
});
