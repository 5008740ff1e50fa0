import { randomUUID } from 'node:crypto';
import { notificationEndpoints, type UserNotification } from '../../../contract/notification';
import type { MemoryApi } from './memory-api';

/** Replaces any earlier handlers. Returns the function that stores a notification without emitting it. */
export function registerNotificationHandlers(api: MemoryApi) {
    const notifications: UserNotification[] = [];
    let settings = { isMailCoverEnabled: true };
    const getNow = () => api.state.clock.now().toISOString();

    function updateWhere(
        isMatch: (sequence: number) => boolean,
        changes: Partial<UserNotification>,
    ) {
        notifications
            .filter(({ sequence }) => isMatch(sequence))
            .forEach((row) => Object.assign(row, changes));
    }

    api.handle(notificationEndpoints.listNotifications, (_input, { user }) => {
        const feed = notifications.filter(({ userId }) => userId === user.id).reverse();
        const unreadCount = feed.filter(({ readAt }) => !readAt).length;
        return { notifications: feed, unreadCount, nextBeforeSequence: null };
    });
    api.handle(notificationEndpoints.acknowledgeNotifications, ({ sequences }) =>
        updateWhere((sequence) => sequences.includes(sequence), { delivered: true }),
    );
    api.handle(notificationEndpoints.markNotificationsRead, ({ sequences }) =>
        updateWhere((sequence) => sequences.includes(sequence), {
            delivered: true,
            readAt: getNow(),
        }),
    );
    api.handle(notificationEndpoints.getNotificationSettings, () => settings);
    api.handle(notificationEndpoints.saveNotificationSettings, (input) => void (settings = input));
    api.handle(notificationEndpoints.savePushToken, ({ pushToken }, { user }) => {
        user.pushToken = pushToken;
    });

    return function storeNotification(fields: Partial<UserNotification> = {}) {
        const [student] = api.state.students;
        const notification: UserNotification = {
            id: randomUUID(),
            userId: api.state.people.guardian.user.id,
            sequence: notifications.length + 1,
            kind: 'status_change',
            pickupId: student.pickup.id,
            studentId: student.id,
            subjectId: null,
            body: `${student.name} is clocked in at school.`,
            sentAt: getNow(),
            delivered: false,
            readAt: null,
            ...fields,
        };
        notifications.push(notification);
        return { ...notification };
    };
}
