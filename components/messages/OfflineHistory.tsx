import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Thread } from '../../contract/messages';
import { useTimestampFormatter } from '../../hooks/use-timestamp-formatter';
import { spacing } from '../../src/theme';
import Callout from '../ui/Callout';
import Bubble from './Bubble';

type Props = { thread: Thread };

/** The device keeps only the last message of each thread. */
export default function OfflineHistory({ thread: { lastMessage, viewerId } }: Props): ReactNode {
    const formatTimestamp = useTimestampFormatter(viewerId);
    return (
        <View style={styles.history}>
            <Callout
                tone="neutral"
                icon="cloud-off-outline"
                message="Earlier messages load when you are back online."
            />
            {lastMessage && (
                <Bubble
                    isOwn={lastMessage.senderId === viewerId}
                    body={lastMessage.body}
                    footnote={formatTimestamp(lastMessage.sentAt)}
                />
            )}
        </View>
    );
}

const styles = StyleSheet.create({
    history: { gap: spacing.sm },
});
