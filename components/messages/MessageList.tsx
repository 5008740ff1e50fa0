import type { ReactNode, Ref } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';
import type { Message, Thread } from '../../contract/messages';
import { useMessageHistory, useReadMark, useUnsentMessages } from '../../hooks/use-message-history';
import { useIsOffline } from '../../hooks/use-is-offline';
import { loadOlderPage } from '../../src/services/pagedQuery';
import { sizes, spacing } from '../../src/theme';
import OlderPageButton from '../notifications/OlderPageButton';
import EmptyState from '../ui/EmptyState';
import QueryBoundary from '../ui/QueryBoundary';
import MessageRow from './MessageRow';
import OfflineHistory from './OfflineHistory';
import UnsentMessageRow from './UnsentMessageRow';

/** A reader of older messages keeps their position; one at the newest follows new arrivals. */
const SCROLL_ANCHOR = { minIndexForVisible: 0, autoscrollToTopThreshold: sizes.gateTarget };

type Props = { thread: Thread; ref: Ref<FlatList<Message>> };

/** Inverted, so that the newest message stays above the composer when the keyboard opens. */
export default function MessageList({ thread, ref }: Props): ReactNode {
    const history = useMessageHistory(thread);
    const messages = history.data?.pages.flatMap((page) => page.messages) ?? [];
    const unsentMessages = useUnsentMessages(thread, messages);
    const isEmpty = messages.length + unsentMessages.length === 0;
    const isOffline = useIsOffline();
    useReadMark(thread, messages);

    function renderHistoryStart(): ReactNode {
        if (!isEmpty) return <OlderPageButton label="Earlier messages" query={history} />;
        return (
            <EmptyState
                icon="message-text-outline"
                title="No messages yet"
                message={`Write to ${thread.title}, or tap a quick reply.`}
            />
        );
    }

    return (
        <FlatList
            ref={ref}
            inverted
            data={messages}
            keyExtractor={({ id }) => id}
            renderItem={({ item, index }) => (
                <MessageRow thread={thread} message={item} previousMessage={messages[index + 1]} />
            )}
            onEndReached={() => loadOlderPage(history)}
            maintainVisibleContentPosition={SCROLL_ANCHOR}
            keyboardShouldPersistTaps="handled"
            tabIndex={0}
            contentContainerStyle={styles.content}
            ListHeaderComponent={
                <View>
                    {unsentMessages.map((message) => (
                        <UnsentMessageRow key={message.id} message={message} />
                    ))}
                </View>
            }
            ListFooterComponent={
                isOffline && !history.data ? (
                    <OfflineHistory thread={thread} />
                ) : (
                    <QueryBoundary query={history} subject="the messages">
                        {renderHistoryStart}
                    </QueryBoundary>
                )
            }
        />
    );
}

const styles = StyleSheet.create({
    content: { paddingVertical: spacing.xs },
});
