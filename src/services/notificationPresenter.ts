import { AppState } from 'react-native';
import type { UserNotification } from '../../contract/notification';
import { getDevices } from '../device/devices';
import type { LocalNotification } from '../device/push/types';
import { isPassOpen, isThreadOpen } from '../navigation/notificationTargets';
import { claimUnhandled, openNotification, useNotificationStore } from '../state/notificationStore';
import { getServerNow } from '../state/serverClock';
import { selectMissedBanners } from '../utils/missedBanners';
import {
    formatNotificationBody,
    isHighPriority,
    NOTIFICATION_LABELS,
} from '../utils/notificationLabels';
import { enqueueAcknowledgements } from './acknowledgementQueue';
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

function buildBanner(source: UserNotification): LocalNotification {
    return {
        title: NOTIFICATION_LABELS[source.kind].title,
        body: source.preview ?? formatNotificationBody(source),
        isHighPriority: isHighPriority(source.kind),
        source,
    };
}

function presentToast(banner: LocalNotification): void {
    // A toast would cover the QR just as it is being scanned.
    if (!banner.isHighPriority && isPassOpen()) return;
    const action = { label: 'View', onPress: () => openNotification(banner.source) };
    showToast(banner.isHighPriority ? 'error' : 'info', banner.body, action);
}

/** Resolves with false if the system refused a banner. */
async function presentSystemBanners(banners: LocalNotification[]): Promise<boolean> {
    try {
        for (const banner of banners) await getDevices().push.presentLocal(banner);
        return true;
    } catch {
        return false;
    }
}

/** Nobody sees a toast in the background, so it is not acknowledged there, and the e-mail cover applies. */
async function presentOnce(
    notifications: UserNotification[],
    selectBanners: BannerSelector,
): Promise<void> {
    const hasPermission = (await getDevices().push.getPermission()) === 'granted';
    if (!hasPermission && isInBackground()) return;
    const banners = selectBanners(claimUnhandled(notifications))
        .filter(needsBanner)
        .map(buildBanner);
    const isPresented = hasPermission && (await presentSystemBanners(banners));
    if (!isPresented && isInBackground()) return;
    if (!isPresented) banners.forEach(presentToast);
    enqueueAcknowledgements(notifications.map(({ sequence }) => sequence));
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
