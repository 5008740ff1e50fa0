import type { QueryKey } from '@tanstack/react-query';
import type { Message, MessagePage, ReadMark } from '../../contract/messages';
import { sortNewestFirst } from '../../contract/paging';
import { listMessages } from './messagesApi';
import { updatePages } from './pagedQuery';
import { buildQueryKey } from './queryClient';

/** Every member of a thread sees the same history, so the key names no user. */
export function buildHistoryKey(threadId: string): QueryKey {
    return buildQueryKey(listMessages, undefined, { threadId });
}

export function addToHistory(message: Message): Promise<void> {
    return updatePages<MessagePage>(buildHistoryKey(message.threadId), (page, pageIndex) => {
        if (pageIndex > 0 || page.messages.some(({ id }) => id === message.id)) return page;
        return { ...page, messages: sortNewestFirst([message, ...page.messages]) };
    });
}

export function applyReadMark({ threadId, userId, throughSequence }: ReadMark): Promise<void> {
    function addReader(message: Message): Message {
        const isNewReader = message.senderId !== userId && !message.readBy.includes(userId);
        if (message.sequence > throughSequence || !isNewReader) return message;
        return { ...message, readBy: [...message.readBy, userId] };
    }
    return updatePages<MessagePage>(buildHistoryKey(threadId), (page) => ({
        ...page,
        messages: page.messages.map(addReader),
    }));
}
