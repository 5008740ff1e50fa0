import type { NotificationHandler, PushPermission, PushService } from './types';

const pressHandlers = new Set<NotificationHandler>();

function toPushPermission(permission: NotificationPermission): PushPermission {
    return permission === 'default' ? 'undetermined' : permission;
}

export const push: PushService = {
    // A browser has no push token, and accepts a permission request only from a tap.
    register: async () => null,
    onMessage: () => () => {},

    /** Rejects in Chrome on Android, which shows banners only for a service worker. */
    async presentLocal({ title, body, isHighPriority, source }) {
        // The tag makes several open tabs show one banner.
        const banner = new Notification(title, {
            body,
            tag: source.id,
            requireInteraction: isHighPriority,
        });
        banner.addEventListener('click', () => {
            window.focus();
            banner.close();
            pressHandlers.forEach((handler) => handler(source));
        });
    },

    onPress(handler) {
        pressHandlers.add(handler);
        return () => pressHandlers.delete(handler);
    },

    // Safari on iOS has no Notification API in a tab.
    getPermission: async () =>
        'Notification' in window ? toPushPermission(Notification.permission) : 'denied',
    requestPermission: () => Notification.requestPermission().then(toPushPermission),
};
