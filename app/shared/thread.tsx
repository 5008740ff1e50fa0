import type { ReactNode } from 'react';
import QueryScreen from '../../components/layout/QueryScreen';
import Conversation from '../../components/messages/Conversation';
import { useApiQuery } from '../../hooks/use-api-query';
import { useCachedThreads } from '../../hooks/use-threads';
import type { ScreenProps } from '../../src/navigation/types';
import { getThread } from '../../src/services/messagesApi';

export default function ThreadScreen({ route }: ScreenProps<'Thread'>): ReactNode {
    const { threadId } = route.params;
    const { data, error, isFetching, refetch } = useApiQuery(
        getThread,
        { threadId },
        { topics: ['messages', 'people'] },
    );
    const cachedThread = useCachedThreads().find(({ id }) => id === threadId);
    const query = { data: data ?? cachedThread, error, isFetching, refetch };
    return (
        <QueryScreen title="Conversation" query={query} subject="this conversation">
            {(thread) => <Conversation thread={thread} />}
        </QueryScreen>
    );
}
