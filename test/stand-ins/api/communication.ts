import type { MemoryApi } from './memory-api';

export function registerCommunicationHandlers(_api: MemoryApi) {}
