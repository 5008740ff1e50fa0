import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useUnreadNotificationCount } from '../../hooks/use-notification-feed';
import { openScreen } from '../../src/navigation/navigate';
import { spacing } from '../../src/theme';
import CountBadge from '../ui/CountBadge';
import RoundButton from '../ui/RoundButton';

/** Opens the feed, for the roles that have no Alerts tab. */
export default function AlertsButton(): ReactNode {
    const unreadCount = useUnreadNotificationCount();
    return (
        <View>
            <RoundButton
                icon="bell"
                label={unreadCount > 0 ? `Alerts, ${unreadCount} unread` : 'Alerts'}
                onPress={() => openScreen('Alerts')}
            />
            <View style={styles.badge} aria-hidden>
                <CountBadge count={unreadCount} />
            </View>
        </View>
    );
}

const styles = StyleSheet.create({
    badge: { position: 'absolute', top: -spacing.xs, right: -spacing.xs, pointerEvents: 'none' },
});
