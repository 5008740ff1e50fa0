import { push } from '../../src/device/push';
import type { PushService } from '../../src/device/push/types';
import { subscribeToNotifications } from '../../src/services/notificationsApi';

/** Delivers each realtime notification to `onMessage` as well, as a push vendor would. */
export const localPush: PushService = {
    ...push,
    register: async () => (await push.register()) ?? 'local-push-token',
    onMessage: subscribeToNotifications,
};
