import AsyncStorage from '@react-native-async-storage/async-storage';
import type { CacheStorage } from './types';

/** Android cannot read a row above 2 MB, and a UTF-16 code unit takes up to three bytes there. */
const MAX_CHUNK_LENGTH = 500_000;
const HIGH_SURROGATE_PATTERN = /[\uD800-\uDBFF]/;

const buildChunkPrefix = (key: string): string => `${key}:chunk:`;
const buildChunkKey = (key: string, index: number): string => buildChunkPrefix(key) + index;

function splitIntoChunks(value: string): string[] {
    const chunks: string[] = [];
    let start = 0;
    while (start < value.length) {
        let end = start + MAX_CHUNK_LENGTH;
        // Half of a surrogate pair does not survive the conversion to UTF-8.
        if (HIGH_SURROGATE_PATTERN.test(value.charAt(end - 1))) end--;
        chunks.push(value.slice(start, end));
        start = end;
    }
    return chunks;
}

async function listChunkKeys(key: string): Promise<string[]> {
    const storedKeys = await AsyncStorage.getAllKeys();
    const { length } = storedKeys.filter((stored) => stored.startsWith(buildChunkPrefix(key)));
    return Array.from({ length }, (_, index) => buildChunkKey(key, index));
}

/** Stores a value as several rows, which `multiSet` writes in one transaction. */
export const cacheStorage: CacheStorage = {
    async getItem(key) {
        const chunkCount = await AsyncStorage.getItem(key);
        if (chunkCount === null) return null;
        const chunkKeys = (await listChunkKeys(key)).slice(0, Number(chunkCount));
        return (await AsyncStorage.multiGet(chunkKeys)).map(([, chunk]) => chunk).join('');
    },

    async setItem(key, value) {
        const chunks = splitIntoChunks(value);
        await AsyncStorage.multiSet([
            [key, String(chunks.length)],
            ...chunks.map((chunk, index): [string, string] => [buildChunkKey(key, index), chunk]),
        ]);
        const unusedKeys = (await listChunkKeys(key)).slice(chunks.length);
        if (unusedKeys.length > 0) await AsyncStorage.multiRemove(unusedKeys);
    },

    async removeItem(key) {
        await AsyncStorage.multiRemove([key, ...(await listChunkKeys(key))]);
    },
};
