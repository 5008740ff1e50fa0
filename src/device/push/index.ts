import * as Linking from 'expo-linking';
import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';
import { notificationSchema } from '../../../contract/notification';
import type { NotificationHandler, PushPermission, PushService } from './types';

const UPDATES_CHANNEL_ID = 'updates';
const EMERGENCY_CHANNEL_ID = 'emergencies';

function isRemote({ request: { trigger } }: Notifications.Notification): boolean {
    return !!trigger && 'type' in trigger && trigger.type === 'push';
}

function forwardSource(
    { request }: Notifications.Notification,
    handler: NotificationHandler,
): void {
    const sourceJson = request.content.data?.sourceJson;
    if (typeof sourceJson !== 'string') return;
    const { data: source } = notificationSchema.safeParse(JSON.parse(sourceJson));
    if (source) handler(source);
}

function toPushPermission({
    status,
    canAskAgain,
}: Notifications.NotificationPermissionsStatus): PushPermission {
    if (status === 'granted') return 'granted';
    // Android 13 reports `denied` before it has ever asked.
    return canAskAgain ? 'undetermined' : 'denied';
}

async function createAndroidChannels(): Promise<void> {
    await Notifications.setNotificationChannelAsync(UPDATES_CHANNEL_ID, {
        name: 'Pickups and messages',
        importance: Notifications.AndroidImportance.HIGH,
    });
    await Notifications.setNotificationChannelAsync(EMERGENCY_CHANNEL_ID, {
        name: 'Emergencies',
        importance: Notifications.AndroidImportance.MAX,
        enableVibrate: true,
        vibrationPattern: [0, 600, 200, 600, 200, 600],
    });
}

/** Without a handler, nothing is shown while the app is in the foreground. */
function installForegroundHandler(): void {
    Notifications.setNotificationHandler({
        handleNotification: async (notification) => {
            // A remote one goes to `onMessage`, whose subscriber presents it unless it already has.
            const isShown = !isRemote(notification);
            return {
                shouldShowBanner: isShown,
                shouldShowList: isShown,
                shouldPlaySound: isShown,
                shouldSetBadge: false,
            };
        },
    });
}

export const push: PushService = {
    async register() {
        installForegroundHandler();
        // Android 13 shows its permission prompt only once a channel exists.
        if (Platform.OS === 'android') await createAndroidChannels();
        if ((await push.getPermission()) === 'undetermined') await push.requestPermission();
        // Rejects on an Android build without a push vendor's configuration file.
        const token = await Notifications.getDevicePushTokenAsync().catch(() => null);
        return token && String(token.data);
    },

    onMessage(handler) {
        const subscription = Notifications.addNotificationReceivedListener((notification) => {
            if (isRemote(notification)) forwardSource(notification, handler);
        });
        return () => subscription.remove();
    },

    async presentLocal({ title, body, isHighPriority, source }) {
        const { MAX, HIGH } = Notifications.AndroidNotificationPriority;
        await Notifications.scheduleNotificationAsync({
            identifier: source.id,
            content: {
                title,
                body,
                // One string, so that null fields survive both platforms' native dictionaries.
                data: { sourceJson: JSON.stringify(source) },
                sound: true,
                priority: isHighPriority ? MAX : HIGH,
                interruptionLevel: isHighPriority ? 'timeSensitive' : 'active',
            },
            // A trigger with only a channel fires at once, on iOS too.
            trigger: { channelId: isHighPriority ? EMERGENCY_CHANNEL_ID : UPDATES_CHANNEL_ID },
        });
    },

    onPress(handler) {
        function handleResponse({ notification }: Notifications.NotificationResponse): void {
            // The library would otherwise report the same tap after the next sign-in or unlock.
            Notifications.clearLastNotificationResponse();
            forwardSource(notification, handler);
        }
        const launchResponse = Notifications.getLastNotificationResponse();
        if (launchResponse) handleResponse(launchResponse);
        const subscription = Notifications.addNotificationResponseReceivedListener(handleResponse);
        return () => subscription.remove();
    },

    getPermission: () => Notifications.getPermissionsAsync().then(toPushPermission),
    requestPermission: () => Notifications.requestPermissionsAsync().then(toPushPermission),
    openSettings: Linking.openSettings,
};
