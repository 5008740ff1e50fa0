import AsyncStorage from '@react-native-async-storage/async-storage';
import { configure } from '@testing-library/react-native';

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

configure({ asyncUtilTimeout: 5000 });

// Fake timers let a test wait out a timeout at once, and keep one test's timers out of the next.
jest.useFakeTimers();

beforeEach(() => AsyncStorage.clear());
