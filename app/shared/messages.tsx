import { useState, type ReactNode } from 'react';
import TaskScreen from '../../components/layout/TaskScreen';
import ThreadRow from '../../components/messages/ThreadRow';
import AppButton from '../../components/ui/AppButton';
import DataList from '../../components/ui/DataList';
import EmptyState from '../../components/ui/EmptyState';
import QueryBoundary from '../../components/ui/QueryBoundary';
import SearchField from '../../components/ui/SearchField';
import type { Thread } from '../../contract/messages';
import { useThreads } from '../../hooks/use-threads';
import { openScreen } from '../../src/navigation/navigate';
import { switchActingUser } from '../../src/services/sessionLifecycle';
import { createSearchMatcher } from '../../src/utils/search';

const MIN_SEARCHABLE_COUNT = 8;

/** The thread may be in another of the account's schools. */
async function openThread({ id, viewerId }: Thread): Promise<void> {
    await switchActingUser(viewerId);
    openScreen('Thread', { threadId: id });
}

export default function MessagesScreen(): ReactNode {
    const query = useThreads();
    const [searchText, setSearchText] = useState('');
    const isMatch = createSearchMatcher(searchText);
    const emptyState = searchText ? (
        <EmptyState icon="magnify" title="No conversation matches that search" />
    ) : (
        <EmptyState
            icon="message-text-outline"
            title="No conversations yet"
            message="Messages that you send and receive will appear here."
        />
    );
    return (
        <TaskScreen
            title="Messages"
            hasOwnScroll
            footer={
                <AppButton
                    label="New message"
                    icon="square-edit-outline"
                    onPress={() => openScreen('NewMessage')}
                />
            }
        >
            <QueryBoundary query={query} subject="your messages">
                {(threads) => (
                    <DataList
                        items={threads.filter(({ title, studentName }) =>
                            isMatch(`${title} ${studentName ?? ''}`),
                        )}
                        getKey={({ id }) => id}
                        renderRow={(thread) => <ThreadRow thread={thread} />}
                        isHighlighted={({ unreadCount }) => unreadCount > 0}
                        onPressItem={openThread}
                        header={
                            (threads.length >= MIN_SEARCHABLE_COUNT || searchText !== '') && (
                                <SearchField
                                    label="Search conversations"
                                    value={searchText}
                                    onChange={setSearchText}
                                />
                            )
                        }
                        emptyState={emptyState}
                    />
                )}
            </QueryBoundary>
        </TaskScreen>
    );
}
