import type { MemoryApi } from './memory-api';
import { registerNotificationHandlers } from './notifications';

export function registerCommunicationHandlers(api: MemoryApi) {
    registerNotificationHandlers(api);
}
