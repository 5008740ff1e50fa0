import AsyncStorage from '@react-native-async-storage/async-storage';
import { getDevices } from '../device/devices';

/** Secure storage cannot list its keys, so AsyncStorage holds a marker for each stored PIN. */
const MARKER_PREFIX = 'stored-pin:';

/** The key includes the session, so that a later sign-in on this device never reads it. */
function buildPinKey(sessionId: string, passId: string): string {
    return `bellward.pin.${sessionId}.${passId}`;
}

export function readPin(sessionId: string, passId: string): Promise<string | null> {
    return getDevices().secureStorage.getItem(buildPinKey(sessionId, passId));
}

export async function writePin(
    sessionId: string,
    { passId, date }: { passId: string; date: string },
    pin: string,
): Promise<void> {
    await AsyncStorage.setItem(`${MARKER_PREFIX}${sessionId}:${date}:${passId}`, 'true');
    await getDevices().secureStorage.setItem(buildPinKey(sessionId, passId), pin);
}

export async function deletePins(
    isObsolete: (pin: { sessionId: string; date: string }) => boolean,
): Promise<void> {
    const keys = await AsyncStorage.getAllKeys();
    for (const marker of keys.filter((key) => key.startsWith(MARKER_PREFIX))) {
        const [, sessionId = '', date = '', passId = ''] = marker.split(':');
        if (!isObsolete({ sessionId, date })) continue;
        await getDevices().secureStorage.removeItem(buildPinKey(sessionId, passId));
        await AsyncStorage.removeItem(marker);
    }
}
