import type { MemoryApi } from './memory-api';

export function registerOversightHandlers(_api: MemoryApi) {}
