import { useEffect } from 'react';
import { applyReadMark } from '../src/services/messageCache';
import { receiveMessage } from '../src/services/messageOutbox';
import { invalidateTopics } from '../src/services/queryClient';
import { clearOutbox } from '../src/state/outboxStore';
import { useSessionStore } from '../src/state/sessionStore';
import { useServerEvent } from './use-server-event';

function clearOutboxIfSignedOut(): void {
    const { session, isLocked } = useSessionStore.getState();
    if (!session && !isLocked) clearOutbox();
}

/** Keeps the open thread, the thread list and its badge current for as long as someone is signed in. */
export function useMessageEvents(): void {
    useServerEvent('message:new', (message) => {
        void receiveMessage(message);
        void invalidateTopics(['messages']);
    });
    useServerEvent('message:read', (mark) => {
        void applyReadMark(mark);
        void invalidateTopics(['messages']);
    });
    useEffect(() => clearOutboxIfSignedOut, []);
}
