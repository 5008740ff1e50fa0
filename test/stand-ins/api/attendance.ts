import type { MemoryApi } from './memory-api';

export function registerAttendanceHandlers(_api: MemoryApi) {}
