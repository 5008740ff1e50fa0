import { Platform } from 'react-native';
import { biometrics } from '../../src/device/biometrics';
import type { BiometricService } from '../../src/device/biometrics/types';
import { requestConfirmation } from '../../src/state/confirmationStore';

const passOrFailBiometrics: BiometricService = {
    isAvailable: async () => true,
    authenticate: async (promptMessage) => {
        const isPassed = await requestConfirmation({
            title: promptMessage,
            message: 'This dialog stands in for the face or fingerprint check of a phone.',
            confirmLabel: 'Pass',
            cancelLabel: 'Fail',
        });
        return isPassed ? 'passed' : 'failed';
    },
};

export const devBiometrics = Platform.OS === 'web' ? passOrFailBiometrics : biometrics;
