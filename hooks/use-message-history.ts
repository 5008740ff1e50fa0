import { useIsFocused } from '@react-navigation/native';
import {
    useInfiniteQuery,
    type InfiniteData,
    type UseInfiniteQueryResult,
} from '@tanstack/react-query';
import { useEffect } from 'react';
import { AppState } from 'react-native';
import type { Message, MessagePage, Thread } from '../contract/messages';
import { buildHistoryKey } from '../src/services/messageCache';
import { listMessages, markThreadRead } from '../src/services/messagesApi';
import { PAGING_OPTIONS } from '../src/services/pagedQuery';
import { removeUnsentMessage, useOutboxStore, type UnsentMessage } from '../src/state/outboxStore';
import { useIsOffline } from './use-is-offline';

type MessageHistory = UseInfiniteQueryResult<InfiniteData<MessagePage>>;

export function useMessageHistory({ id: threadId, viewerId }: Thread): MessageHistory {
    return useInfiniteQuery({
        ...PAGING_OPTIONS,
        queryKey: buildHistoryKey(threadId),
        queryFn: ({ pageParam }) =>
            listMessages({ threadId, beforeSequence: pageParam }, { userId: viewerId }),
        meta: { topics: ['people'], isEventDriven: true },
    });
}

/** Marks `messages`, which are newest first, as read only while the user can see them. */
export function useReadMark({ id: threadId, viewerId }: Thread, messages: Message[]): void {
    const isFocused = useIsFocused();
    const isOffline = useIsOffline();
    const throughSequence = messages.find(
        ({ senderId, readBy }) => senderId !== viewerId && !readBy.includes(viewerId),
    )?.sequence;

    useEffect(() => {
        if (throughSequence === undefined || !isFocused || isOffline) return undefined;
        const markIfVisible = (): void => {
            if (AppState.currentState === 'background') return;
            // After a failure the messages stay unread, and the next visit marks them.
            markThreadRead({ threadId, throughSequence }, { userId: viewerId }).catch(() => {});
        };
        markIfVisible();
        const subscription = AppState.addEventListener('change', markIfVisible);
        return () => subscription.remove();
    }, [threadId, viewerId, throughSequence, isFocused, isOffline]);
}

/** The viewer's outbox for `thread`, without what `storedMessages` shows to have arrived after all. */
export function useUnsentMessages(thread: Thread, storedMessages: Message[]): UnsentMessage[] {
    const ownMessages = useOutboxStore((state) => state.unsentMessages).filter(
        ({ threadId, senderId }) => threadId === thread.id && senderId === thread.viewerId,
    );
    const isStored = ({ id }: UnsentMessage): boolean =>
        storedMessages.some((stored) => stored.id === id);
    const storedId = ownMessages.find(isStored)?.id;

    useEffect(() => {
        if (storedId) removeUnsentMessage(storedId);
    }, [storedId]);

    return ownMessages.filter((message) => !isStored(message));
}
