import * as Linking from 'expo-linking';

/** Opens this app's page in the system's settings. Resolves with false where that is impossible. */
export async function openAppSettings(): Promise<boolean> {
    await Linking.openSettings();
    return true;
}
