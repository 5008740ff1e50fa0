import type { BiometricService } from './types';

export const biometrics: BiometricService = {};
