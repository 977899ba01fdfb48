import { combineReducers, configureStore } from '@reduxjs/toolkit';
import { PERSIST, REHYDRATE, FLUSH, REGISTER, persistReducer, persistStore } from 'redux-persist';

import { getAccountKeyPrefix } from './database';
import { reducers } from './reducers';

/** After a failed read, redux-persist writes its initial state over the key. This drops that write. */
const protectUnreadKeys = storage => {
  const unreadKeys = new Set();
  return {
    getItem: async key => {
      try {
        return await storage.getItem(key);
      } catch (error) {
        unreadKeys.add(key);
        throw error;
      }
    },
    setItem: async (key, value) => {
      if (!unreadKeys.has(key)) await storage.setItem(key, value);
    },
    removeItem: key => storage.removeItem(key),
  };
};

// redux-persist writes late, so it holds only state that does not sync.
const createRootReducer = ({ storage, account }) => {
  const protectedStorage = protectUnreadKeys(storage);
  const persistSlice = (key, keyPrefix, options) =>
    persistReducer(
      { key, keyPrefix, storage: protectedStorage, version: 1, timeout: 0, ...options },
      reducers[key]
    );

  const deviceReducers = {
    settings: persistSlice('settings', 'device/', { blacklist: ['deviceLanguage'] }),
    passwordReset: persistSlice('passwordReset', 'device/'),
    reader: persistSlice('reader', 'device/', { whitelist: ['lastReader', 'powerDbm'] }),
  };
  if (!account.id) return combineReducers({ ...reducers, ...deviceReducers });

  const accountPrefix = `${getAccountKeyPrefix(account.id)}state/`;
  return combineReducers({
    ...reducers,
    ...deviceReducers,
    listSettings: persistSlice('listSettings', accountPrefix),
    subscription: persistSlice('subscription', accountPrefix),
    notifications: persistSlice('notifications', accountPrefix, { whitelist: ['dismissals'] }),
  });
};

/** Resolves once the persisted state is loaded. Thunks receive `services` as their extra argument. */
export const createStore = async services => {
  const store = configureStore({
    reducer: createRootReducer(services),
    middleware: getDefaultMiddleware =>
      getDefaultMiddleware({
        thunk: { extraArgument: services },
        serializableCheck: { ignoredActions: [FLUSH, PERSIST, REGISTER, REHYDRATE] },
      }),
  });

  return new Promise(resolve => {
    const persistor = persistStore(store, null, () => resolve({ store, persistor }));
  });
};
