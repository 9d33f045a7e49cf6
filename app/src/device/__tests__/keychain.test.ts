import {NativeModules} from 'react-native';
import {keychain} from '../keychain';

const store = NativeModules.RNKeychainManager.setGenericPasswordForOptions;

test('gives back the last secret until it is cleared', async () => {
  expect(await keychain.read()).toBeNull();
  await keychain.write('first');
  await keychain.write('second');
  expect(await keychain.read()).toBe('second');
  await keychain.clear();
  expect(await keychain.read()).toBeNull();
});

test('keeps the secret out of backups, and readable on a locked phone', async () => {
  await keychain.write('secret');
  expect(store.mock.lastCall[0]).toMatchObject({
    accessible: 'AccessibleAfterFirstUnlockThisDeviceOnly',
    storage: 'KeystoreAESGCM_NoAuth',
  });
});

test('rejects when nothing was stored', async () => {
  store.mockResolvedValueOnce(false);
  await expect(keychain.write('secret')).rejects.toThrow('did not store');
});
