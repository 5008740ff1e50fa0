import { Platform } from 'react-native';
import { secureStorage } from '../../src/device/secure-storage';
import { wrapWebStorage } from '../../src/device/secure-storage/webStorage';

/** In a browser each tab keeps its own sign-in, so that one person can play several roles. */
export const devStorage = Platform.OS === 'web' ? wrapWebStorage(sessionStorage) : secureStorage;
