import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { UserNotification } from '../../contract/notification';
import { useIdentity } from '../../hooks/use-identity';
import { useTimestampFormatter } from '../../hooks/use-timestamp-formatter';
import { colors, radii, spacing } from '../../src/theme';
import { formatNotificationBody, NOTIFICATION_LABELS } from '../../src/utils/notificationLabels';
import { ROLE_LABELS } from '../../src/utils/roleLabels';
import AppText from '../ui/AppText';
import IconTile from '../ui/IconTile';

type Props = { notification: UserNotification };

export default function NotificationRow({ notification }: Props): ReactNode {
    const { account } = useIdentity();
    const recipient = account.users.find(({ id }) => id === notification.userId);
    const school = account.schools.find(({ id }) => id === recipient?.schoolId);
    const formatTimestamp = useTimestampFormatter(notification.userId);
    const { title, icon, tone } = NOTIFICATION_LABELS[notification.kind];
    const recipientLabel =
        account.users.length > 1 && recipient && school
            ? ` · ${ROLE_LABELS[recipient.role]}, ${school.name}`
            : '';
    return (
        <View style={styles.row}>
            <IconTile icon={icon} tone={tone} />
            <View style={styles.text}>
                <AppText variant="strong">{title}</AppText>
                <AppText numberOfLines={notification.kind === 'notice' ? 3 : undefined}>
                    {formatNotificationBody(notification)}
                </AppText>
                <AppText variant="caption">
                    {formatTimestamp(notification.sentAt) + recipientLabel}
                </AppText>
            </View>
            {!notification.readAt && (
                <View role="img" aria-label="Unread" style={styles.unreadDot} />
            )}
        </View>
    );
}

const styles = StyleSheet.create({
    row: { flexDirection: 'row', gap: spacing.md },
    text: { flex: 1, gap: 2 },
    unreadDot: {
        width: spacing.md,
        height: spacing.md,
        marginTop: spacing.xs,
        borderRadius: radii.pill,
        backgroundColor: colors.navy,
    },
});
