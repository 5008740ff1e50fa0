import type { AsyncStorageStatic } from '@react-native-async-storage/async-storage';

/** Unencrypted storage for values of several megabytes. A write replaces a value atomically. */
export type CacheStorage = Pick<AsyncStorageStatic, 'getItem' | 'setItem' | 'removeItem'>;
