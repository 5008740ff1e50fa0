import { useEffect, useState } from 'react';
import { AppState } from 'react-native';
import { getDevices } from '../src/device/devices';
import type { PushPermission } from '../src/device/push/types';

type PushPermissionState = {
    /** Undefined until the device has answered. */
    permission: PushPermission | undefined;
    requestPermission: () => Promise<void>;
};

/** Reads the permission again whenever the user returns, as from the system's settings. */
export function usePushPermission(): PushPermissionState {
    const [permission, setPermission] = useState<PushPermission>();

    useEffect(() => {
        const readPermission = (): void =>
            void getDevices().push.getPermission().then(setPermission);
        readPermission();
        const subscription = AppState.addEventListener('change', readPermission);
        return () => subscription.remove();
    }, []);

    return {
        permission,
        requestPermission: () => getDevices().push.requestPermission().then(setPermission),
    };
}
