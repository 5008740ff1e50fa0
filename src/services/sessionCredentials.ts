import { getDevices } from '../device/devices';

const CREDENTIALS_KEY = 'bellward.session';

export type StoredCredentials = {
    token: string;
    sessionId: string;
    revocationKey: string;
    actingUserId: string | null;
    /** Kept beside the token, so that wiping the app's cache cannot turn the lock off. */
    requiresBiometrics?: boolean;
    biometricFailureCount?: number;
};

/** Also works while the app is locked, so that a background task can authenticate. */
export async function readCredentials(): Promise<StoredCredentials | null> {
    const json = await getDevices().secureStorage.getItem(CREDENTIALS_KEY);
    return JSON.parse(json ?? 'null') as StoredCredentials | null;
}

export function writeCredentials(credentials: StoredCredentials): Promise<void> {
    return getDevices().secureStorage.setItem(CREDENTIALS_KEY, JSON.stringify(credentials));
}

export function deleteCredentials(): Promise<void> {
    return getDevices().secureStorage.removeItem(CREDENTIALS_KEY);
}
