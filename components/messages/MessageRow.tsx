import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Message, Thread } from '../../contract/messages';
import { addDays, getLocalDate } from '../../contract/school-time';
import { useFormatters } from '../../hooks/use-formatters';
import { useIdentity } from '../../hooks/use-identity';
import { useToday } from '../../hooks/use-server-time';
import { colors, spacing } from '../../src/theme';
import AppText from '../ui/AppText';
import Bubble from './Bubble';

type Props = { thread: Thread; message: Message; previousMessage: Message | undefined };

/** A stored message, under its date if it is the first of a day. */
export default function MessageRow({ thread, message, previousMessage }: Props): ReactNode {
    const { timezone } = useIdentity().school;
    const { formatTime, formatDate } = useFormatters();
    const today = useToday();
    const date = getLocalDate(new Date(message.sentAt), timezone);
    const dateLabels = { [today]: 'Today', [addDays(today, -1)]: 'Yesterday' };
    const startsDay =
        !previousMessage || getLocalDate(new Date(previousMessage.sentAt), timezone) !== date;
    const startsGroup = startsDay || previousMessage.senderId !== message.senderId;
    const isRead = message.readBy.some((userId) => thread.counterpartIds.includes(userId));
    const time = formatTime(message.sentAt);

    return (
        <View style={startsGroup && styles.groupStart}>
            {startsDay && (
                <AppText variant="overline" color={colors.navy} isCentered style={styles.date}>
                    {dateLabels[date] ?? formatDate(date)}
                </AppText>
            )}
            {message.senderId === thread.viewerId ? (
                <Bubble
                    isOwn
                    body={message.body}
                    footnote={`${time} · ${isRead ? 'Read' : 'Sent'}`}
                    footnoteIcon={isRead ? 'check-all' : 'check'}
                />
            ) : (
                <Bubble
                    isOwn={false}
                    body={message.body}
                    senderName={startsGroup ? message.senderName : undefined}
                    footnote={time}
                />
            )}
        </View>
    );
}

const styles = StyleSheet.create({
    groupStart: { paddingTop: spacing.sm },
    date: { paddingVertical: spacing.sm },
});
