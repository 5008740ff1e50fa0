import AsyncStorage from '@react-native-async-storage/async-storage';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';
import type { Message } from '../../contract/messages';

export type UnsentMessage = Pick<Message, 'id' | 'threadId' | 'senderId' | 'body'>;

type OutboxState = {
    /** Oldest first. One that is not in `sendingIds` has failed. */
    unsentMessages: UnsentMessage[];
    sendingIds: string[];
    draftsByKey: Record<string, string>;
};

const EMPTY_OUTBOX: OutboxState = { unsentMessages: [], sendingIds: [], draftsByKey: {} };

/** Text that the server does not have yet. It survives a restart, but not a sign-out. */
export const useOutboxStore = create<OutboxState>()(
    persist(() => EMPTY_OUTBOX, {
        name: 'message-outbox',
        storage: createJSONStorage(() => AsyncStorage),
        partialize: ({ unsentMessages, draftsByKey }) => ({ unsentMessages, draftsByKey }),
    }),
);

export function saveDraft(draftKey: string, text: string): void {
    const draftsByKey = { ...useOutboxStore.getState().draftsByKey, [draftKey]: text };
    if (text === '') delete draftsByKey[draftKey];
    useOutboxStore.setState({ draftsByKey });
}

export function addUnsentMessage(message: UnsentMessage): void {
    useOutboxStore.setState(({ unsentMessages }) => ({
        unsentMessages: [...unsentMessages, message],
    }));
}

export function removeUnsentMessage(messageId: string): void {
    useOutboxStore.setState(({ unsentMessages }) => ({
        unsentMessages: unsentMessages.filter(({ id }) => id !== messageId),
    }));
}

export function setSending(messageId: string, isSending: boolean): void {
    const otherIds = useOutboxStore.getState().sendingIds.filter((id) => id !== messageId);
    useOutboxStore.setState({ sendingIds: isSending ? [...otherIds, messageId] : otherIds });
}

export function clearOutbox(): void {
    useOutboxStore.setState(EMPTY_OUTBOX);
}
