import type { SecureStorage } from '../../src/device/secure-storage/types';

export function createMemoryStorage(): SecureStorage {
    const valuesByKey = new Map<string, string>();
    return {
        getItem: async (key) => valuesByKey.get(key) ?? null,
        setItem: async (key, value) => {
            // expo-secure-store refuses any other key.
            if (!/^[\w.-]+$/.test(key)) throw new Error(`Invalid secure storage key: ${key}`);
            valuesByKey.set(key, value);
        },
        removeItem: async (key) => void valuesByKey.delete(key),
    };
}
