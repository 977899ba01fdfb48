import { AppError } from '../domain/AppError';
import { splitArray } from './chunks';

// AsyncStorage binds all keys of a call in one statement, and SQLite may allow only 999.
const MAX_KEYS_PER_CALL = 500;

export const READ_FAILED_CODE = 'storage_read_failed';
export const DAMAGED_CODE = 'storage_damaged';
export const WRITE_FAILED_CODE = 'storage_write_failed';

const ACCOUNT_KEY_PATTERN = /^account\/([^/]+)\//;

export const getAccountKeyPrefix = accountId => `account/${accountId}/`;

const translateFailure = async (code, operation) => {
  try {
    return await operation();
  } catch (error) {
    throw new AppError(code, `A storage call failed: ${error.message}`, { cause: error });
  }
};

/** Unlike a storage call that has failed, a damaged value fails again on each retry. */
export const createDamageError = (message, details) =>
  new AppError(DAMAGED_CODE, message, { details });

/** Resolves to the result of `promise`, or to that of `recover()` if it met a damaged value. */
export const catchDamage = (promise, recover) =>
  promise.catch(error => {
    if (error.code !== DAMAGED_CODE) throw error;
    return recover(error);
  });

/** Returns `undefined` if `text` is not JSON. A key that does not exist has the value `null`. */
export const parseValue = text => {
  try {
    return JSON.parse(text);
  } catch {
    return undefined;
  }
};

/** Returns the part of `storage` that belongs to one account. Its keys omit the account prefix. */
export const createAccountStorage = ({ storage, accountId }) => {
  const prefix = getAccountKeyPrefix(accountId);

  const splitKeys = keys =>
    splitArray(
      keys.map(key => prefix + key),
      MAX_KEYS_PER_CALL
    );

  return {
    listKeys: () =>
      translateFailure(READ_FAILED_CODE, async () => {
        const keys = await storage.getAllKeys();
        return keys.filter(key => key.startsWith(prefix)).map(key => key.slice(prefix.length));
      }),

    /** Returns the text of each key, or `null` for a key that does not exist. */
    readTexts: async keys => {
      const texts = [];
      for (const batch of splitKeys(keys)) {
        const textsByKey = await translateFailure(READ_FAILED_CODE, () => storage.getMany(batch));
        texts.push(...batch.map(key => textsByKey[key]));
      }
      return texts;
    },

    /** Writes `[key, text]` pairs in one storage transaction. */
    writeTexts: entries =>
      translateFailure(WRITE_FAILED_CODE, () =>
        storage.setMany(Object.fromEntries(entries.map(([key, text]) => [prefix + key, text])))
      ),

    removeKeys: keys =>
      translateFailure(WRITE_FAILED_CODE, async () => {
        for (const batch of splitKeys(keys)) await storage.removeMany(batch);
      }),
  };
};

/** Returns the ID of each account that has data on this phone. */
export const listStoredAccountIds = async storage => {
  const ids = (await storage.getAllKeys()).map(key => ACCOUNT_KEY_PATTERN.exec(key)?.[1]);
  return [...new Set(ids.filter(Boolean))];
};

export const eraseAccountData = async ({ storage, accountId }) => {
  const accountStorage = createAccountStorage({ storage, accountId });
  await accountStorage.removeKeys(await accountStorage.listKeys());
};
