import { useEffect } from 'react';
import { AppState } from 'react-native';
import type { UserNotification } from '../contract/notification';
import { getDevices } from '../src/device/devices';
import { flushAcknowledgements } from '../src/services/acknowledgementQueue';
import { presentLiveNotification } from '../src/services/notificationPresenter';
import { savePushToken, subscribeToNotifications } from '../src/services/notificationsApi';
import { useIdentity } from './use-identity';
import { addToFeed, useNotificationFeed } from './use-notification-feed';

function receiveNotification(notification: UserNotification): void {
    void addToFeed(notification);
    void presentLiveNotification(notification);
}

async function registerDevice(storedToken: string | null): Promise<void> {
    const pushToken = await getDevices().push.register();
    if (pushToken && pushToken !== storedToken) await savePushToken({ pushToken });
}

/** Registers the device, and presents and acknowledges notifications however they arrive. */
export function useNotificationDelivery(): void {
    const { pushToken } = useIdentity().user;
    const { refetch: refetchFeed } = useNotificationFeed();

    useEffect(() => {
        // Banners work without a stored token, and the next launch tries again.
        registerDevice(pushToken).catch(() => {});
    }, [pushToken]);

    useEffect(() => subscribeToNotifications(receiveNotification), []);
    useEffect(() => getDevices().push.onMessage(receiveNotification), []);

    useEffect(() => {
        const subscription = AppState.addEventListener('change', (appState) => {
            if (appState === 'active') void refetchFeed();
            else flushAcknowledgements();
        });
        return () => {
            subscription.remove();
            flushAcknowledgements();
        };
    }, [refetchFeed]);
}
