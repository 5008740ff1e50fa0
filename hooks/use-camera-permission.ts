import { useCameraPermissions, type PermissionResponse } from 'expo-camera';
import { useEffect } from 'react';
import { AppState } from 'react-native';

type CameraPermission = { permission: PermissionResponse | null; requestPermission: () => unknown };

/** Asks the first time, and reads the answer again when the user comes back from Settings. */
export function useCameraPermission(): CameraPermission {
    const [permission, requestPermission, refreshPermission] = useCameraPermissions();
    const isUndetermined = permission?.status === 'undetermined';

    useEffect(() => {
        if (isUndetermined) void requestPermission();
    }, [isUndetermined, requestPermission]);

    useEffect(() => {
        const subscription = AppState.addEventListener('change', (appState) => {
            if (appState === 'active') void refreshPermission();
        });
        return () => subscription.remove();
    }, [refreshPermission]);

    return { permission, requestPermission };
}
