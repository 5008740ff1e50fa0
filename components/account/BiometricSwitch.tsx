import { useQuery } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useApiMutation } from '../../hooks/use-api-mutation';
import { getDevices } from '../../src/device/devices';
import { changeBiometricLock } from '../../src/services/biometricLock';
import { showToast } from '../../src/services/toasts';
import { useSessionStore } from '../../src/state/sessionStore';
import SwitchRow from '../ui/SwitchRow';

/** Draws nothing on a device without biometrics. */
export default function BiometricSwitch(): ReactNode {
    const isOn = useSessionStore((state) => state.session?.requiresBiometrics ?? false);
    const { data: isAvailable } = useQuery({
        queryKey: ['biometrics-available'],
        queryFn: () => getDevices().biometrics.isAvailable(),
    });
    const change = useApiMutation(changeBiometricLock, {
        onSuccess: (isChanged) => {
            if (!isChanged)
                showToast('error', 'The check did not pass, so biometric unlock is still off.');
        },
    });
    if (!isAvailable && !isOn) return null;
    return (
        <SwitchRow
            icon="fingerprint"
            title="Biometric unlock"
            subtitle="Face or fingerprint when Bellward starts"
            isOn={isOn}
            isDisabled={change.isPending}
            onChange={change.run}
        />
    );
}
