import type { MemoryApi } from './memory-api';
import { registerMessageHandlers } from './messages';
import { registerNotificationHandlers } from './notifications';

export function registerCommunicationHandlers(api: MemoryApi) {
    registerMessageHandlers(api);
    registerNotificationHandlers(api);
}
