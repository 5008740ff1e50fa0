import { notificationEndpoints, type UserNotification } from '../../contract/notification';
import { bindEndpoint } from './httpClient';
import { subscribeToSocket } from './socket';

export const listNotifications = bindEndpoint(notificationEndpoints.listNotifications);
export const acknowledgeNotifications = bindEndpoint(
    notificationEndpoints.acknowledgeNotifications,
);
export const markNotificationsRead = bindEndpoint(notificationEndpoints.markNotificationsRead);
export const markAllNotificationsRead = bindEndpoint(
    notificationEndpoints.markAllNotificationsRead,
);
export const getNotificationSettings = bindEndpoint(notificationEndpoints.getNotificationSettings);
export const saveNotificationSettings = bindEndpoint(
    notificationEndpoints.saveNotificationSettings,
);
export const savePushToken = bindEndpoint(notificationEndpoints.savePushToken);

/** Subscribes to both realtime events that carry a notification. Returns the function that unsubscribes. */
export function subscribeToNotifications(
    listener: (notification: UserNotification) => void,
): () => void {
    const unsubscribers = [
        subscribeToSocket('notification:new', listener),
        subscribeToSocket('pickup:update', ({ notification }) => {
            if (notification) listener(notification);
        }),
    ];
    return () => unsubscribers.forEach((unsubscribe) => unsubscribe());
}
