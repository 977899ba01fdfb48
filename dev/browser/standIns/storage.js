import { createAsyncStorage } from '@react-native-async-storage/async-storage';

const CREDENTIALS_KEY = 'credentials';

/** AsyncStorage on IndexedDB, with switches that make reads or writes fail. Removals work. */
export const createStorage = () => {
  const storage = createAsyncStorage('tallywave');
  const faults = { read: false, write: false };

  const wrapMethod =
    (methodName, operation) =>
    async (...args) => {
      if (faults[operation]) throw new Error(`Simulated ${operation} failure in ${methodName}`);
      return storage[methodName](...args);
    };

  return {
    getItem: wrapMethod('getItem', 'read'),
    getMany: wrapMethod('getMany', 'read'),
    getAllKeys: wrapMethod('getAllKeys', 'read'),
    setItem: wrapMethod('setItem', 'write'),
    setMany: wrapMethod('setMany', 'write'),
    removeItem: wrapMethod('removeItem'),
    removeMany: wrapMethod('removeMany'),

    /** @param {{ read?: boolean, write?: boolean }} patch */
    setFaults: patch => {
      Object.assign(faults, patch);
    },
  };
};

export const createKeychain = () => ({
  readCredentials: async () => JSON.parse(localStorage.getItem(CREDENTIALS_KEY)),
  saveCredentials: async credentials =>
    localStorage.setItem(CREDENTIALS_KEY, JSON.stringify(credentials)),
  clearCredentials: async () => localStorage.removeItem(CREDENTIALS_KEY),
});
