import * as LocalAuthentication from 'expo-local-authentication';
import type { BiometricService } from './types';

/** A prompt stays open after a mismatch and reports only how it closed, so Cancel counts as well. */
const FAILURE_ERRORS: LocalAuthentication.LocalAuthenticationError[] = [
    'authentication_failed',
    'user_cancel',
    'user_fallback',
    'timeout',
];

export const biometrics: BiometricService = {
    isAvailable: async () =>
        (await LocalAuthentication.hasHardwareAsync()) && LocalAuthentication.isEnrolledAsync(),

    authenticate: async (promptMessage) => {
        const result = await LocalAuthentication.authenticateAsync({
            promptMessage,
            cancelLabel: 'Cancel',
            // Children often know a parent's passcode. An empty label hides iOS's button for it.
            disableDeviceFallback: true,
            fallbackLabel: '',
        });
        if (result.success) return 'passed';
        if (result.error === 'lockout') return 'locked_out';
        return FAILURE_ERRORS.includes(result.error) ? 'failed' : 'interrupted';
    },
};
