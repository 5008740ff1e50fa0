import { getDevices } from '../device/devices';
import { setBiometrics } from './profileApi';
import { readCredentials, writeCredentials } from './sessionCredentials';
import {
    discardSession,
    openStoredSession,
    setBiometricRequirement,
    signOut,
} from './sessionLifecycle';

const MAX_FAILURE_COUNT = 3;

export type UnlockOutcome =
    | { status: 'unlocked' | 'interrupted' | 'signed_out' }
    | { status: 'failed'; remainingAttemptCount: number };

/** Turning the lock on takes a passed check, so that nobody locks themselves out. */
export async function changeBiometricLock(isEnabled: boolean): Promise<boolean> {
    const isAllowed =
        !isEnabled ||
        (await getDevices().biometrics.authenticate('Turn on biometric unlock')) === 'passed';
    if (!isAllowed) return false;
    await setBiometrics({ biometricEnabled: isEnabled });
    await setBiometricRequirement(isEnabled);
    return true;
}

/** The failure count is stored with the token, so a restart keeps it and only an unlock resets it. */
export async function unlockSession(): Promise<UnlockOutcome> {
    const result = await getDevices().biometrics.authenticate('Unlock Bellward');
    const credentials = await readCredentials();
    if (!credentials) {
        await discardSession();
        return { status: 'signed_out' };
    }
    if (result === 'interrupted') return { status: 'interrupted' };
    if (result === 'passed') {
        await openStoredSession(credentials);
        return { status: 'unlocked' };
    }
    const biometricFailureCount = (credentials.biometricFailureCount ?? 0) + 1;
    if (result === 'locked_out' || biometricFailureCount >= MAX_FAILURE_COUNT) {
        await signOut();
        return { status: 'signed_out' };
    }
    await writeCredentials({ ...credentials, biometricFailureCount });
    return { status: 'failed', remainingAttemptCount: MAX_FAILURE_COUNT - biometricFailureCount };
}
