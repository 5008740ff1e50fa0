import { AppState } from 'react-native';
import type { UserNotification } from '../../contract/notification';
import { getDevices } from '../device/devices';
import { isPassOpen, isThreadOpen } from '../navigation/notificationTargets';
import { claimUnhandled, openNotification, useNotificationStore } from '../state/notificationStore';
import { getServerNow } from '../state/serverClock';
import { selectMissedBanners } from '../utils/missedBanners';
import { isHighPriority, NOTIFICATION_LABELS } from '../utils/notificationLabels';
import { enqueueAcknowledgement } from './acknowledgementQueue';
import { showToast } from './toasts';

type BannerSelector = (notifications: UserNotification[]) => UserNotification[];

function isInBackground(): boolean {
    return AppState.currentState === 'background';
}

function needsBanner({ kind, subjectId }: UserNotification): boolean {
    const { mutedCategories } = useNotificationStore.getState();
    const isMuted = mutedCategories.some((muted) => muted === NOTIFICATION_LABELS[kind].category);
    const isOnScreen = kind === 'message' && !isInBackground() && isThreadOpen(subjectId);
    return !isMuted && !isOnScreen;
}

function presentToast(notification: UserNotification): void {
    const { kind, preview, body } = notification;
    // A toast would cover the QR just as it is being scanned.
    if (!isHighPriority(kind) && isPassOpen()) return;
    const action = { label: 'View', onPress: () => openNotification(notification) };
    showToast(isHighPriority(kind) ? 'error' : 'info', preview ?? body, action);
}

async function presentBanner(notification: UserNotification): Promise<void> {
    const { kind, preview, body } = notification;
    try {
        await getDevices().push.presentLocal({
            title: NOTIFICATION_LABELS[kind].title,
            body: preview ?? body,
            isHighPriority: isHighPriority(kind),
            source: notification,
        });
    } catch {
        presentToast(notification);
    }
}

async function presentOnce(
    notifications: UserNotification[],
    selectBanners: BannerSelector,
): Promise<void> {
    const hasPermission = (await getDevices().push.getPermission()) === 'granted';
    // Nobody would see a toast. Left unacknowledged, these go out by e-mail or at the next catch-up.
    if (!hasPermission && isInBackground()) return;
    const banners = selectBanners(claimUnhandled(notifications)).filter(needsBanner);
    for (const notification of banners) {
        if (hasPermission) await presentBanner(notification);
        else presentToast(notification);
    }
    notifications.forEach(({ sequence }) => enqueueAcknowledgement(sequence));
}

export function presentLiveNotification(notification: UserNotification): Promise<void> {
    return presentOnce([notification], (unhandled) => unhandled);
}

/** Catches up on the notifications in `feed` that no device has acknowledged. */
export async function presentMissedNotifications(feed: readonly UserNotification[]): Promise<void> {
    const undelivered = feed.filter(({ delivered }) => !delivered);
    if (undelivered.length === 0) return;
    await presentOnce(undelivered, (unhandled) => selectMissedBanners(unhandled, getServerNow()));
}
