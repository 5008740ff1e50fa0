import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Thread } from '../../contract/messages';
import { useIdentity } from '../../hooks/use-identity';
import { useTimestampFormatter } from '../../hooks/use-timestamp-formatter';
import { useOutboxStore } from '../../src/state/outboxStore';
import { colors, spacing } from '../../src/theme';
import { describeThread } from '../../src/utils/threadLabels';
import AppText from '../ui/AppText';
import Avatar from '../ui/Avatar';
import CountBadge from '../ui/CountBadge';
import TonePill from '../ui/TonePill';

type Props = { thread: Thread };

export default function ThreadRow({ thread }: Props): ReactNode {
    const { title, lastMessage, unreadCount, viewerId } = thread;
    const { role } = useIdentity().user;
    const formatTimestamp = useTimestampFormatter(viewerId);
    const hasFailedSend = useOutboxStore(({ unsentMessages, sendingIds }) =>
        unsentMessages.some(
            ({ id, threadId }) => threadId === thread.id && !sendingIds.includes(id),
        ),
    );
    const previewVariant = unreadCount > 0 ? 'strong' : 'body';
    return (
        <View style={styles.row}>
            <Avatar name={title} />
            <View style={styles.fill}>
                <View style={styles.line}>
                    <AppText variant="strong" numberOfLines={1} style={styles.fill}>
                        {title}
                    </AppText>
                    {lastMessage && (
                        <AppText variant="caption">{formatTimestamp(lastMessage.sentAt)}</AppText>
                    )}
                </View>
                <AppText variant="caption" color={colors.goldDark} numberOfLines={1}>
                    {describeThread(thread, role)}
                </AppText>
                <View style={styles.line}>
                    <View style={styles.preview}>
                        {/* Apart from the body, which would lose its start if it reads right to left. */}
                        {lastMessage?.senderId === viewerId && (
                            <AppText variant={previewVariant}>You:</AppText>
                        )}
                        <AppText variant={previewVariant} numberOfLines={1} style={styles.fill}>
                            {lastMessage?.body}
                        </AppText>
                    </View>
                    {hasFailedSend && (
                        <TonePill label="Not sent" icon="alert-circle" tone="danger" />
                    )}
                    {unreadCount > 0 && (
                        <View role="img" aria-label={`${unreadCount} unread`}>
                            <CountBadge count={unreadCount} />
                        </View>
                    )}
                </View>
            </View>
        </View>
    );
}

const styles = StyleSheet.create({
    row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
    line: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
    preview: { flex: 1, flexDirection: 'row', gap: spacing.xs },
    fill: { flex: 1 },
});
