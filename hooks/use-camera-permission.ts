import { useCameraPermissions, type PermissionResponse } from 'expo-camera';
import { useEffect } from 'react';
import { AppState } from 'react-native';

type CameraPermission = { permission: PermissionResponse | null; requestPermission: () => unknown };

/** Asks once for each mount, and reads the answer again when the user comes back from Settings. */
export function useCameraPermission(): CameraPermission {
    const [permission, requestPermission, refreshPermission] = useCameraPermissions();
    // Once an "Only this time" grant has lapsed, Android reports `denied` and will prompt again.
    const canAsk = permission?.granted === false && permission.canAskAgain;

    useEffect(() => {
        if (canAsk) void requestPermission();
    }, [canAsk, requestPermission]);

    useEffect(() => {
        const subscription = AppState.addEventListener('change', (appState) => {
            if (appState === 'active') void refreshPermission();
        });
        return () => subscription.remove();
    }, [refreshPermission]);

    return { permission, requestPermission };
}
