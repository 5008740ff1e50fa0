import { useRef, type ReactNode } from 'react';
import type { FlatList } from 'react-native';
import type { Message, Thread } from '../../contract/messages';
import { useIdentity } from '../../hooks/use-identity';
import { sendMessage } from '../../src/services/messageOutbox';
import { describeThread, listQuickReplies } from '../../src/utils/threadLabels';
import TaskScreen from '../layout/TaskScreen';
import Callout from '../ui/Callout';
import Composer from './Composer';
import MessageList from './MessageList';
import ThreadCallButton from './ThreadCallButton';

type Props = { thread: Thread };

export default function Conversation({ thread }: Props): ReactNode {
    const { role } = useIdentity().user;
    const listRef = useRef<FlatList<Message>>(null);
    const { canSend } = thread;

    function handleSend(body: string): void {
        void sendMessage(thread, body);
        listRef.current?.scrollToOffset({ offset: 0 });
    }

    return (
        <TaskScreen
            title={thread.title}
            titleLineCount={1}
            overline={describeThread(thread, role)}
            hasOwnScroll
            headerAction={<ThreadCallButton thread={thread} />}
            footer={
                !canSend && (
                    <Callout
                        tone="neutral"
                        icon="lock"
                        message="This conversation is closed. You can still read it."
                    />
                )
            }
        >
            <MessageList ref={listRef} thread={thread} />
            {canSend && (
                <Composer
                    draftKey={`${thread.viewerId}:${thread.id}`}
                    quickReplies={listQuickReplies(thread, role)}
                    onSend={handleSend}
                />
            )}
        </TaskScreen>
    );
}
