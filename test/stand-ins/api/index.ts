import type { PickupUpdate } from '../../../contract/realtime';
import { registerAccountHandlers } from './account';
import { registerAttendanceHandlers } from './attendance';
import { registerBusHandlers } from './bus';
import { registerCommunicationHandlers } from './communication';
import { registerFamilyHandlers } from './family';
import { registerGateHandlers } from './gate';
import { registerOfficeHandlers } from './office';
import { registerOversightHandlers } from './oversight';
import { registerSetupHandlers } from './setup';
import { MemoryApi } from './memory-api';
import { createMemoryState } from './state';

export function createMemoryApi(onPickupUpdate: (update: PickupUpdate) => void = () => {}) {
    const api = new MemoryApi(createMemoryState(onPickupUpdate));
    registerAccountHandlers(api);
    registerAttendanceHandlers(api);
    registerBusHandlers(api);
    registerCommunicationHandlers(api);
    registerFamilyHandlers(api);
    registerGateHandlers(api);
    registerOfficeHandlers(api);
    registerOversightHandlers(api);
    registerSetupHandlers(api);
    return api;
}
