import { randomUUID } from 'node:crypto';
import { messageEndpoints } from '../../../contract/messages';
import { noticeEndpoints } from '../../../contract/notices';
import type { NewSample } from './types';

export async function seedMessages({ logins, wards }: NewSample): Promise<void> {
    const { guardian, staff, admin } = logins;
    const { threadId } = await guardian.call(messageEndpoints.startThread, {
        studentId: wards.maya.id,
        personId: null,
    });
    const question = await guardian.call(messageEndpoints.sendMessage, {
        threadId,
        messageId: randomUUID(),
        body: 'Maya left her blue coat at school yesterday. Could she bring it out with her today?',
    });
    await staff.call(messageEndpoints.markThreadRead, {
        threadId,
        throughSequence: question.sequence,
    });
    await staff.call(messageEndpoints.sendMessage, {
        threadId,
        messageId: randomUUID(),
        body: 'Found it in the library. It is in her bag now.',
    });
    await admin.call(noticeEndpoints.sendNotice, {
        noticeId: randomUUID(),
        audience: 'school',
        body: 'Alder Road is closed for resurfacing this week. Please join the car line from Mill Lane.',
    });
}
