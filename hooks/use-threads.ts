import type { UseQueryResult } from '@tanstack/react-query';
import type { Thread, ThreadAddress } from '../contract/messages';
import { openScreen } from '../src/navigation/navigate';
import { listThreads, startThread } from '../src/services/messagesApi';
import { useApiMutation, type ApiMutation } from './use-api-mutation';
import { useApiQuery } from './use-api-query';

export function useThreads(): UseQueryResult<Thread[]> {
    return useApiQuery(listThreads, {}, { topics: ['messages', 'people'], isEventDriven: true });
}

/** Finds or starts the thread with an address, and opens it. */
export function useOpenThread(): ApiMutation<ThreadAddress> {
    return useApiMutation(startThread, { onSuccess: (params) => openScreen('Thread', params) });
}
