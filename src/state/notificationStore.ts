import AsyncStorage from '@react-native-async-storage/async-storage';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';
import type { UserNotification } from '../../contract/notification';
import { toggleItem } from '../utils/lists';
import type { MutableCategory } from '../utils/notificationLabels';

/** More than the feed's first page, which is all that a catch-up can repeat. */
const MAX_HANDLED_ID_COUNT = 200;

type NotificationState = {
    mutedCategories: MutableCategory[];
    /** Persisted, so that a restart after a lost acknowledgement repeats no banner. */
    handledIds: string[];
};

export const useNotificationStore = create<NotificationState>()(
    persist((): NotificationState => ({ mutedCategories: [], handledIds: [] }), {
        name: 'notifications',
        storage: createJSONStorage(() => AsyncStorage),
    }),
);

/** The notification that was tapped, until its screen is open. */
export const useTappedNotificationStore = create<{ tapped: UserNotification | null }>(() => ({
    tapped: null,
}));

export function toggleCategoryMute(category: MutableCategory): void {
    useNotificationStore.setState(({ mutedCategories }) => ({
        mutedCategories: toggleItem(mutedCategories, category),
    }));
}

/** Returns those of `notifications` that this device has not handled yet, and records them as handled. */
export function claimUnhandled(notifications: readonly UserNotification[]): UserNotification[] {
    const { handledIds } = useNotificationStore.getState();
    const unhandled = notifications.filter(({ id }) => !handledIds.includes(id));
    const allIds = [...handledIds, ...unhandled.map(({ id }) => id)];
    useNotificationStore.setState({ handledIds: allIds.slice(-MAX_HANDLED_ID_COUNT) });
    return unhandled;
}

export function openNotification(notification: UserNotification): void {
    useTappedNotificationStore.setState({ tapped: notification });
}
