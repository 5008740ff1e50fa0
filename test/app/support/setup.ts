import { format } from 'node:util';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { configure } from '@testing-library/react-native';
import { AppState, DeviceEventEmitter } from 'react-native';

// These replace native modules, which Jest cannot load. The app's own stand-ins are in test/stand-ins.
jest.mock('@react-native-async-storage/async-storage', () =>
    jest.requireActual('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock('@react-native-community/netinfo', () =>
    jest.requireActual('@react-native-community/netinfo/jest/netinfo-mock'),
);
jest.mock(
    'react-native-safe-area-context',
    () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);
jest.mock('expo-crypto', () => jest.requireActual('node:crypto'));
jest.mock('@shopify/flash-list', () => ({
    FlashList: jest.requireActual('react-native').FlatList,
}));

// The preset's mock emits no events.
jest.mocked(AppState.addEventListener).mockImplementation((_type, listener) =>
    DeviceEventEmitter.addListener('appStateDidChange', listener),
);

// React captures a stack trace for each element, which is slow at Jest's limit of 100 frames.
Error.stackTraceLimit = 10;

configure({ asyncUtilTimeout: 5000 });

// Fake timers let a test wait out a timeout at once, and keep one test's timers out of the next.
jest.useFakeTimers();

beforeEach(() => AsyncStorage.clear());

// React reports a missing key, a missing `act` and a caught render error only through the console.
const consoleSpies = [jest.spyOn(console, 'error'), jest.spyOn(console, 'warn')];

afterEach(() => {
    const messages = consoleSpies.flatMap((spy) => spy.mock.calls.map((args) => format(...args)));
    consoleSpies.forEach((spy) => spy.mockClear());
    expect(messages).toEqual([]);
});
