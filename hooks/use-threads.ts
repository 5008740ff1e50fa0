import type { UseQueryResult } from '@tanstack/react-query';
import type { Thread, ThreadAddress } from '../contract/messages';
import { openScreen } from '../src/navigation/navigate';
import { listThreads, startThread } from '../src/services/messagesApi';
import { useApiMutation, type ApiMutation } from './use-api-mutation';
import { useApiQuery } from './use-api-query';
import { useIdentity } from './use-identity';

/** The list spans schools, so it is always requested as one user and survives a switch of school. */
export function useThreads({ isEnabled = true } = {}): UseQueryResult<Thread[]> {
    const { account, user } = useIdentity();
    const userId = account.users.find(({ role }) => role === user.role)?.id;
    return useApiQuery(
        listThreads,
        {},
        {
            userId,
            isEnabled,
            topics: ['messages', 'people'],
            isEventDriven: true,
            isPersisted: true,
        },
    );
}

/** The threads that are on the device. It makes no request. */
export function useCachedThreads(): Thread[] {
    return useThreads({ isEnabled: false }).data ?? [];
}

function isTeachersThread(thread: Thread, { studentId, personId }: ThreadAddress): boolean {
    return personId === null && thread.kind === 'teachers' && thread.studentId === studentId;
}

/** Finds or starts the thread with an address, and opens it. A known one with teachers opens offline. */
export function useOpenThread(): ApiMutation<ThreadAddress> {
    const cachedThreads = useCachedThreads();

    async function resolveThread(address: ThreadAddress): Promise<{ threadId: string }> {
        const cachedThread = cachedThreads.find((thread) => isTeachersThread(thread, address));
        return cachedThread ? { threadId: cachedThread.id } : startThread(address);
    }

    return useApiMutation(resolveThread, { onSuccess: (params) => openScreen('Thread', params) });
}
