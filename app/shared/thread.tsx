import type { ReactNode } from 'react';
import QueryScreen from '../../components/layout/QueryScreen';
import Conversation from '../../components/messages/Conversation';
import { useApiQuery } from '../../hooks/use-api-query';
import type { ScreenProps } from '../../src/navigation/types';
import { getThread } from '../../src/services/messagesApi';

export default function ThreadScreen({ route }: ScreenProps<'Thread'>): ReactNode {
    const { threadId } = route.params;
    const query = useApiQuery(getThread, { threadId }, { topics: ['messages', 'people'] });
    return (
        <QueryScreen title="Conversation" query={query} subject="this conversation">
            {(thread) => <Conversation thread={thread} />}
        </QueryScreen>
    );
}
