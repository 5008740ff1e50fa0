import { randomUUID } from 'node:crypto';
import { messageEndpoints } from '../../contract/messages';
import { noticeEndpoints, type NewNotice } from '../../contract/notices';
import { notificationEndpoints } from '../../contract/notification';
import type { Person, SchoolBuilder } from '../../dev/support/school-builder';
import { addClassroom } from './attendance-scenarios';

type Caller = Pick<Person, 'call'>;

export async function startThread(
    starter: Caller,
    { student, person }: { student?: { id: string }; person?: { id: string } },
) {
    const { threadId } = await starter.call(messageEndpoints.startThread, {
        studentId: student?.id ?? null,
        personId: person?.id ?? null,
    });
    return threadId;
}

export function sendMessage(sender: Caller, threadId: string, body = 'Running 10 minutes late') {
    return sender.call(messageEndpoints.sendMessage, { threadId, messageId: randomUUID(), body });
}

/** A classroom whose guardian has sent the teacher one message. */
export async function addConversation(school: SchoolBuilder) {
    const classroom = await addClassroom(school);
    const threadId = await startThread(classroom.guardian, { student: classroom.student });
    return { ...classroom, threadId, message: await sendMessage(classroom.guardian, threadId) };
}

export function sendNotice(
    sender: Caller,
    fields: Partial<NewNotice> & Pick<NewNotice, 'audience'>,
) {
    return sender.call(noticeEndpoints.sendNotice, {
        noticeId: randomUUID(),
        body: 'Pickup moves to the Garden gate today.',
        ...fields,
    });
}

/** The first page, newest first. */
export async function listFeed(person: Caller) {
    return (await person.call(notificationEndpoints.listNotifications)).notifications;
}

export async function listFeedSequences(person: Caller) {
    return (await listFeed(person)).map(({ sequence }) => sequence);
}
