import type { MemoryApi } from './memory-api';

export function registerOfficeHandlers(_api: MemoryApi) {}
