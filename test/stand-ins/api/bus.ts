import type { MemoryApi } from './memory-api';

export function registerBusHandlers(_api: MemoryApi) {}
