import type { BiometricService } from './types';

/** A browser offers no sensor, so Settings hides the toggle there. */
export const biometrics: BiometricService = {
    isAvailable: async () => false,
    authenticate: async () => 'interrupted',
};
