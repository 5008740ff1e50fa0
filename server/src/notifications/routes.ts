import { notificationEndpoints } from '../../../contract/notification';
import { splitPage } from '../../../contract/paging';
import { defineRoute } from '../http/route';
import { countUnreadNotifications, listNotifications, markDelivered } from './queries';
import { markAllRead, markRead } from './read-marks';
import {
    getNotificationSettings,
    saveNotificationSettings,
    savePushToken,
} from './settings-queries';

const PAGE_SIZE = 30;

export const notificationRoutes = [
    defineRoute(notificationEndpoints.listNotifications, async ({ context, session, input }) => {
        const { rows, nextBeforeSequence } = splitPage(
            await listNotifications(context, session.authId, PAGE_SIZE + 1, input.beforeSequence),
            PAGE_SIZE,
        );
        const unreadCount = await countUnreadNotifications(context, session.authId);
        return { notifications: rows, nextBeforeSequence, unreadCount };
    }),

    defineRoute(notificationEndpoints.acknowledgeNotifications, ({ context, session, input }) =>
        markDelivered(context, { authId: session.authId, sequences: input.sequences }),
    ),

    defineRoute(notificationEndpoints.markNotificationsRead, ({ context, session, input }) =>
        markRead(context, session.authId, input.sequences),
    ),

    defineRoute(notificationEndpoints.markAllNotificationsRead, ({ context, session, input }) =>
        markAllRead(context, session.authId, input.throughSequence),
    ),

    defineRoute(notificationEndpoints.getNotificationSettings, ({ context, session }) =>
        getNotificationSettings(context, session.authId),
    ),

    defineRoute(notificationEndpoints.saveNotificationSettings, ({ context, session, input }) =>
        saveNotificationSettings(context, session.authId, input),
    ),

    defineRoute(notificationEndpoints.savePushToken, ({ context, session, input }) =>
        savePushToken(context, session.sessionId, input.pushToken),
    ),
];
