import AsyncStorage from '@react-native-async-storage/async-storage';
import type { CacheStorage } from './types';

/** iOS and browsers have no limit for a single value. */
export const cacheStorage: CacheStorage = AsyncStorage;
