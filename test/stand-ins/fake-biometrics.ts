import type { BiometricResult } from '../../src/device/biometrics/types';

/** A sensor that answers every prompt with `result`. */
export function createFakeBiometrics() {
    const sensor = {
        hasHardware: true,
        result: 'passed' as BiometricResult,
        isAvailable: async () => sensor.hasHardware,
        authenticate: async () => sensor.result,
    };
    return sensor;
}
