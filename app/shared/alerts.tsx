import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import TaskScreen from '../../components/layout/TaskScreen';
import NotificationRow from '../../components/notifications/NotificationRow';
import OlderPageButton from '../../components/notifications/OlderPageButton';
import PermissionPrompt from '../../components/notifications/PermissionPrompt';
import AppButton from '../../components/ui/AppButton';
import AppText from '../../components/ui/AppText';
import DataList from '../../components/ui/DataList';
import EmptyState from '../../components/ui/EmptyState';
import QueryBoundary from '../../components/ui/QueryBoundary';
import WrapRow from '../../components/ui/WrapRow';
import { useApiMutation } from '../../hooks/use-api-mutation';
import { useNotificationFeed, useUnreadNotificationCount } from '../../hooks/use-notification-feed';
import { markAllNotificationsRead } from '../../src/services/notificationsApi';
import { loadOlderPage } from '../../src/services/pagedQuery';
import { openNotification } from '../../src/state/notificationStore';

export default function AlertsScreen(): ReactNode {
    const feed = useNotificationFeed();
    const unreadCount = useUnreadNotificationCount();
    const markAllRead = useApiMutation(markAllNotificationsRead);
    const throughSequence = feed.data?.pages[0]?.notifications[0]?.sequence ?? 0;

    const header = (
        <>
            <PermissionPrompt />
            {unreadCount > 0 && (
                <WrapRow style={styles.summary}>
                    <AppText variant="heading">{`${unreadCount} unread`}</AppText>
                    <AppButton
                        label="Mark all read"
                        icon="check-all"
                        size="compact"
                        isBusy={markAllRead.isPending}
                        onPress={() => markAllRead.run({ throughSequence })}
                    />
                </WrapRow>
            )}
        </>
    );

    return (
        <TaskScreen title="Alerts" hasOwnScroll>
            <QueryBoundary query={feed} subject="your alerts">
                {({ pages }) => (
                    <DataList
                        items={pages.flatMap((page) => page.notifications)}
                        getKey={({ id }) => id}
                        renderRow={(notification) => (
                            <NotificationRow notification={notification} />
                        )}
                        isHighlighted={({ readAt }) => !readAt}
                        onPressItem={openNotification}
                        onEndReached={() => loadOlderPage(feed)}
                        header={header}
                        footer={<OlderPageButton label="Earlier alerts" query={feed} />}
                        emptyState={
                            <EmptyState
                                icon="bell-outline"
                                title="No alerts yet"
                                message="Pickup updates, messages and school notices will appear here."
                            />
                        }
                    />
                )}
            </QueryBoundary>
        </TaskScreen>
    );
}

const styles = StyleSheet.create({
    summary: { justifyContent: 'space-between' },
});
