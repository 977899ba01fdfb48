import { NativeModules } from 'react-native';

import '../../dev/testing/nativeModules';
import { createKeychain } from './keychain';
import { storage } from './storage';

const { RNAsyncStorage, RNKeychainManager } = NativeModules;

const CREDENTIALS = { accountId: 'account-1', email: 'shop@example.com', token: 'token-1' };
const keychain = createKeychain({ storage });

beforeEach(() => keychain.saveCredentials(CREDENTIALS));

it('reads the saved credentials', async () => {
  expect(await keychain.readCredentials()).toEqual(CREDENTIALS);
});

it('reads null after the credentials are cleared', async () => {
  await keychain.clearCredentials();

  expect(await keychain.readCredentials()).toBeNull();
});

it('keeps the entry out of backups that restore to another phone', () => {
  const [options] = RNKeychainManager.setGenericPasswordForOptions.mock.lastCall;

  expect(options.accessible).toBe('AccessibleAfterFirstUnlockThisDeviceOnly');
});

it('discards the entry of an earlier installation', async () => {
  await storage.clear();

  expect(await keychain.readCredentials()).toBeNull();
  expect(RNKeychainManager.entries.size).toBe(0);
});

it('keeps the entry when storage cannot be read', async () => {
  RNAsyncStorage.getValues.mockRejectedValue(new Error('Disk I/O error'));

  await expect(keychain.readCredentials()).rejects.toThrow();
  expect(RNKeychainManager.entries.size).toBe(1);
});

it('reads null when the entry cannot be decrypted', async () => {
  RNKeychainManager.getGenericPasswordForOptions.mockRejectedValue({ code: 'E_INTERNAL_ERROR' });

  expect(await keychain.readCredentials()).toBeNull();
});
