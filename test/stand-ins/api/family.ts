import type { MemoryApi } from './memory-api';

export function registerFamilyHandlers(_api: MemoryApi) {}
