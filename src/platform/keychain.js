import {
  ACCESSIBLE,
  getGenericPassword,
  resetGenericPassword,
  setGenericPassword,
} from 'react-native-keychain';

const SERVICE = 'com.tallywave.app.credentials';

// An iOS keychain entry outlives the app, and storage does not. Without this key, the entry
// belongs to an earlier installation.
const HAS_CREDENTIALS_KEY = 'device/hasCredentials';

export const createKeychain = ({ storage }) => ({
  readCredentials: async () => {
    if (!(await storage.getItem(HAS_CREDENTIALS_KEY))) {
      await resetGenericPassword({ service: SERVICE });
      return null;
    }
    // Android can invalidate its Keystore key. Signing in again then replaces the entry.
    const entry = await getGenericPassword({ service: SERVICE }).catch(() => false);
    return entry ? JSON.parse(entry.password) : null;
  },

  saveCredentials: async credentials => {
    await setGenericPassword(credentials.accountId, JSON.stringify(credentials), {
      service: SERVICE,
      accessible: ACCESSIBLE.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
    });
    await storage.setItem(HAS_CREDENTIALS_KEY, 'true');
  },

  clearCredentials: async () => {
    await resetGenericPassword({ service: SERVICE });
  },
});
