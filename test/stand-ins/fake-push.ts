import type { UserNotification } from '../../contract/notification';
import type {
    LocalNotification,
    NotificationHandler,
    PushPermission,
    PushService,
} from '../../src/device/push/types';

/** Records banners, with methods that play the parts of the vendor and the user. */
class FakePush implements PushService {
    permission: PushPermission = 'granted';
    token: string | null = null;
    readonly banners: LocalNotification[] = [];
    private messageHandler?: NotificationHandler;
    private pressHandler?: NotificationHandler;
    private launchNotification?: UserNotification;

    async register() {
        return this.token;
    }

    onMessage(handler: NotificationHandler) {
        this.messageHandler = handler;
        return () => (this.messageHandler = undefined);
    }

    async presentLocal(banner: LocalNotification) {
        this.banners.push(banner);
    }

    onPress(handler: NotificationHandler) {
        this.pressHandler = handler;
        if (this.launchNotification) handler(this.launchNotification);
        this.launchNotification = undefined;
        return () => (this.pressHandler = undefined);
    }

    async getPermission() {
        return this.permission;
    }

    async requestPermission() {
        if (this.permission === 'undetermined') this.permission = 'granted';
        return this.permission;
    }

    deliverMessage(notification: UserNotification) {
        this.messageHandler?.(notification);
    }

    /** While the app is not running, the tap is kept for its launch. */
    pressBanner(notification: UserNotification) {
        if (this.pressHandler) this.pressHandler(notification);
        else this.launchNotification = notification;
    }
}

export function createFakePush() {
    return new FakePush();
}
