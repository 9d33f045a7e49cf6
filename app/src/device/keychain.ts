import {
  ACCESSIBLE,
  getGenericPassword,
  resetGenericPassword,
  setGenericPassword,
  STORAGE_TYPE,
} from 'react-native-keychain';
import type {Keychain} from './types';

const service = 'companion.session';

export const keychain: Keychain = {
  async read() {
    const entry = await getGenericPassword({service});
    return entry ? entry.password : null;
  },

  async write(secret) {
    // Tokens are refreshed while the phone is locked in a pocket.
    const stored = await setGenericPassword('tokens', secret, {
      service,
      accessible: ACCESSIBLE.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
      storage: STORAGE_TYPE.AES_GCM_NO_AUTH,
    });
    if (!stored) {
      throw new Error('The keychain did not store the secret');
    }
  },

  async clear() {
    await resetGenericPassword({service});
  },
};
