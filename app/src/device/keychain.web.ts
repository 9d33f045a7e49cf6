import type {Keychain} from './types';

const KEY = 'keychain';

/** A browser has no keychain. The preview only ever holds a demo account's tokens. */
export const keychain: Keychain = {
  read: async () => window.localStorage.getItem(KEY),
  write: async secret => window.localStorage.setItem(KEY, secret),
  clear: async () => window.localStorage.removeItem(KEY),
};
