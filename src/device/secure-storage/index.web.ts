import { wrapWebStorage } from './webStorage';

/** A browser has no keychain. The content security policy keeps other scripts from this origin. */
export const secureStorage = wrapWebStorage(localStorage);
