import AsyncStorage from '@react-native-async-storage/async-storage';
import { ApiError } from '../../contract/errors';
import type { Revocation } from '../../contract/session';
import { revokeSession } from './sessionApi';

const STORAGE_KEY_PREFIX = 'revocation:';
export const REVOCATION_RETRY_DELAY_MS = 10_000;

let retryTimer: ReturnType<typeof setTimeout> | undefined;

export function storeRevocation({ sessionId, revocationKey }: Revocation): Promise<void> {
    return AsyncStorage.setItem(STORAGE_KEY_PREFIX + sessionId, revocationKey);
}

async function sendRevocation(storageKey: string): Promise<void> {
    const sessionId = storageKey.slice(STORAGE_KEY_PREFIX.length);
    const revocationKey = await AsyncStorage.getItem(storageKey);
    try {
        if (revocationKey) await revokeSession({ sessionId, revocationKey });
    } catch (error) {
        // A key that the server does not recognise would be refused on every retry.
        if (!(error instanceof ApiError && error.code === 'not_found')) throw error;
    }
    await AsyncStorage.removeItem(storageKey);
}

/** Never rejects: it retries until the server has answered for every stored revocation. */
export async function sendStoredRevocations(): Promise<void> {
    try {
        const allKeys = await AsyncStorage.getAllKeys();
        const storageKeys = allKeys.filter((key) => key.startsWith(STORAGE_KEY_PREFIX));
        await Promise.all(storageKeys.map(sendRevocation));
    } catch {
        clearTimeout(retryTimer);
        retryTimer = setTimeout(sendStoredRevocations, REVOCATION_RETRY_DELAY_MS);
    }
}
