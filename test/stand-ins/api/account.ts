import { randomUUID } from 'node:crypto';
import { sessionEndpoints } from '../../../contract/session';
import type { MemoryApi } from './memory-api';

export function registerAccountHandlers(api: MemoryApi) {
    api.handle(sessionEndpoints.getAccount, (_input, caller) => caller.account);
    api.handle(sessionEndpoints.signOut, (_input, caller) => {
        caller.token = randomUUID();
    });
}
