import type { MemoryApi } from './memory-api';

export function registerSetupHandlers(_api: MemoryApi) {}
