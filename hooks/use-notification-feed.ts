import {
    useInfiniteQuery,
    type InfiniteData,
    type UseInfiniteQueryResult,
} from '@tanstack/react-query';
import type { NotificationPage, UserNotification } from '../contract/notification';
import { sortNewestFirst } from '../contract/paging';
import { presentMissedNotifications } from '../src/services/notificationPresenter';
import { listNotifications } from '../src/services/notificationsApi';
import { PAGING_OPTIONS, updatePages } from '../src/services/pagedQuery';
import { buildQueryKey } from '../src/services/queryClient';

/** The feed belongs to the account, so it outlives a switch of the acting user. */
const FEED_QUERY_KEY = buildQueryKey(listNotifications, undefined, {});

async function fetchPage(beforeSequence: number | undefined): Promise<NotificationPage> {
    const page = await listNotifications({ beforeSequence });
    void presentMissedNotifications(page.notifications);
    return page;
}

/** One query serves the feed, its badge and the catch-up after a reconnect or restart. */
export function useNotificationFeed(): UseInfiniteQueryResult<InfiniteData<NotificationPage>> {
    return useInfiniteQuery({
        ...PAGING_OPTIONS,
        queryKey: FEED_QUERY_KEY,
        queryFn: ({ pageParam }) => fetchPage(pageParam),
        staleTime: Infinity,
        meta: { topics: ['notifications', 'people'], isEventDriven: true },
    });
}

export function addToFeed(notification: UserNotification): Promise<void> {
    return updatePages<NotificationPage>(FEED_QUERY_KEY, (page, pageIndex) => {
        const isListed = page.notifications.some(({ id }) => id === notification.id);
        if (pageIndex > 0 || isListed) return page;
        const notifications = sortNewestFirst([notification, ...page.notifications]);
        return { ...page, notifications, unreadCount: page.unreadCount + 1 };
    });
}

export function useUnreadNotificationCount(): number {
    return useNotificationFeed().data?.pages[0]?.unreadCount ?? 0;
}
