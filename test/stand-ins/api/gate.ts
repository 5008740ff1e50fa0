import type { MemoryApi } from './memory-api';

export function registerGateHandlers(_api: MemoryApi) {}
