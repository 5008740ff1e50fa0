export type BiometricService = object;
