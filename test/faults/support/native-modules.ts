import { randomUUID } from 'node:crypto';
import { environmentManager } from '@tanstack/react-query';
import { vi } from 'vitest';

type NetworkListener = (state: { isConnected: boolean }) => void;

function createAsyncStorage() {
    const valuesByKey = new Map<string, string>();
    return {
        getItem: async (key: string) => valuesByKey.get(key) ?? null,
        setItem: async (key: string, value: string) => void valuesByKey.set(key, value),
        removeItem: async (key: string) => void valuesByKey.delete(key),
        getAllKeys: async () => [...valuesByKey.keys()],
        multiGet: async (keys: string[]) => keys.map((key) => [key, valuesByKey.get(key)]),
    };
}

function createNetInfo() {
    const listeners = new Set<NetworkListener>();
    return {
        addEventListener(listener: NetworkListener) {
            listeners.add(listener);
            return () => listeners.delete(listener);
        },
        reportNetworkRestored: () =>
            listeners.forEach((listener) => listener({ isConnected: true })),
    };
}

/** Replaces the libraries that Node cannot load. Each call gives later imports an empty storage. */
export function mockNativeModules() {
    const netInfo = createNetInfo();
    environmentManager.setIsServer(() => false);
    vi.stubGlobal('IS_REACT_NATIVE_TEST_ENVIRONMENT', true);
    vi.doMock('@react-native-async-storage/async-storage', () => ({
        default: createAsyncStorage(),
    }));
    vi.doMock('@react-native-community/netinfo', () => ({ default: netInfo }));
    vi.doMock('@react-navigation/native', () => ({
        createNavigationContainerRef: () => ({ current: null }),
    }));
    vi.doMock('expo-constants', () => ({ default: {} }));
    vi.doMock('expo-crypto', () => ({ randomUUID }));
    vi.doMock('react-native', () => ({
        AccessibilityInfo: {
            announceForAccessibility: vi.fn(),
            announceForAccessibilityWithOptions: vi.fn(),
        },
        AppState: { currentState: 'active', addEventListener: () => ({ remove: vi.fn() }) },
    }));
    vi.doMock('react-native-paper', () => ({
        configureFonts: vi.fn(),
        MD3LightTheme: { colors: {} },
    }));
    vi.doMock('react-native-toast-message', () => ({ default: { show: vi.fn() } }));
    return { reportNetworkRestored: netInfo.reportNetworkRestored };
}
