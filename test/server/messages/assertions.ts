import { expect } from 'vitest';
import { messageEndpoints } from '../../../contract/messages';
import type { Person } from '../../../dev/support/school-builder';
import { sendMessage } from '../../support/communication-scenarios';

export const NOT_FOUND = { code: 'not_found' };

export async function expectNoAccess(person: Person, threadId: string) {
    const { listThreads, getThread, listMessages, markThreadRead } = messageEndpoints;
    expect(await person.call(listThreads)).toEqual([]);
    await expect(person.call(getThread, { threadId })).rejects.toMatchObject(NOT_FOUND);
    await expect(person.call(listMessages, { threadId })).rejects.toMatchObject(NOT_FOUND);
    await expect(
        person.call(markThreadRead, { threadId, throughSequence: 1 }),
    ).rejects.toMatchObject(NOT_FOUND);
    await expect(sendMessage(person, threadId)).rejects.toMatchObject(NOT_FOUND);
}
