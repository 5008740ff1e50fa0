import { useEffect } from 'react';
import type { UserNotification } from '../contract/notification';
import type { Role } from '../contract/roles';
import { getDevices } from '../src/device/devices';
import { navigationRef } from '../src/navigation/navigate';
import { openNotificationTarget } from '../src/navigation/notificationTargets';
import { markNotificationsRead } from '../src/services/notificationsApi';
import { switchActingUser } from '../src/services/sessionLifecycle';
import { openNotification, useTappedNotificationStore } from '../src/state/notificationStore';
import { useIdentity } from './use-identity';

function completeTap(notification: UserNotification, role: Role): void {
    useTappedNotificationStore.setState({ tapped: null });
    openNotificationTarget(notification, role);
    if (notification.readAt) return;
    // With no signal it stays unread, which the feed shows.
    markNotificationsRead({ sequences: [notification.sequence] }).catch(() => {});
}

/** Opens the screen of a tapped banner, toast or feed row, as the user whom it was sent to. */
export function useNotificationTaps(): void {
    const { account, user } = useIdentity();
    const tapped = useTappedNotificationStore((state) => state.tapped);

    useEffect(() => getDevices().push.onPress(openNotification), []);

    useEffect(() => {
        if (!tapped) return undefined;
        if (!account.users.some(({ id }) => id === tapped.userId)) {
            // The banner is left over from another person's sign-in.
            useTappedNotificationStore.setState({ tapped: null });
        } else if (tapped.userId !== user.id) {
            void switchActingUser(tapped.userId);
        } else if (navigationRef.isReady()) {
            completeTap(tapped, user.role);
        } else {
            // A launch or a change of role mounts a new navigator.
            return navigationRef.addListener('ready', () => completeTap(tapped, user.role));
        }
        return undefined;
    }, [tapped, account, user]);
}
