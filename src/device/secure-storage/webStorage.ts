import type { SecureStorage } from './types';

export function wrapWebStorage(storage: Storage): SecureStorage {
    return {
        getItem: async (key) => storage.getItem(key),
        setItem: async (key, value) => storage.setItem(key, value),
        removeItem: async (key) => storage.removeItem(key),
    };
}
