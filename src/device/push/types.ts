import type { UserNotification } from '../../../contract/notification';

/** `denied` can be changed only in the system's or the browser's settings. */
export type PushPermission = 'granted' | 'undetermined' | 'denied';

export type LocalNotification = {
    title: string;
    body: string;
    isHighPriority: boolean;
    /** Passed to the `onPress` handler when the banner is tapped. */
    source: UserNotification;
};

export type NotificationHandler = (notification: UserNotification) => void;
type Unsubscribe = () => void;

export type PushService = {
    /** Prepares the device for banners. Resolves with its push token, or null if it has none. */
    register: () => Promise<string | null>;
    /** Subscribes to notifications that a push vendor delivers while the app is running. */
    onMessage: (handler: NotificationHandler) => Unsubscribe;
    presentLocal: (notification: LocalNotification) => Promise<void>;
    /** Subscribes to taps on banners, including the tap that launched the app. */
    onPress: (handler: NotificationHandler) => Unsubscribe;
    getPermission: () => Promise<PushPermission>;
    requestPermission: () => Promise<PushPermission>;
    /** Absent in a browser, where a page cannot open the settings. */
    openSettings?: () => Promise<void>;
};
