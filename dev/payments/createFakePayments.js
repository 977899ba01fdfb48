import axios from 'axios';
import { v4 as createUuid } from 'uuid';

import { STORE } from '../../src/domain/entitlement';
import { createPayments } from '../../src/platform/createPayments';
import { createEvent } from '../../src/tasks';
import { createFakeBilling } from './fakeBilling';

const SETTINGS_KEY = 'dev/store';

/**
 * Returns the real `payments` service on a fake native module, and the controls of that fake.
 * Purchases live in the dev server's fake stores, where the server verifies them.
 */
export const createFakePayments = ({ apiBaseUrl, storage, keychain }) => {
  const storeApi = axios.create({ baseURL: `${apiBaseUrl}/dev/store` });
  const changeEvent = createEvent();
  const settings = {
    store: STORE.GOOGLE,
    /** Identifies the store account that this phone is signed in to. */
    customerId: createUuid(),
    /** Of the next purchases: 'paid', 'pending', 'cancelled' or 'refused'. */
    outcome: 'paid',
    isReachable: true,
    delayMs: 0,
  };

  const saveSettings = patch => {
    Object.assign(settings, patch);
    return storage.setItem(SETTINGS_KEY, JSON.stringify(settings));
  };

  let loadPromise;
  const loadSettings = async () => {
    loadPromise ??= storage.getItem(SETTINGS_KEY).then(json => saveSettings(JSON.parse(json)));
    await loadPromise;
    return settings;
  };

  const listPurchases = async () => {
    const { store, customerId } = await loadSettings();
    const accountId = (await keychain.readCredentials())?.accountId;
    return (await storeApi.get('/purchases', { params: { store, customerId, accountId } })).data;
  };

  const billing = createFakeBilling({ storeApi, loadSettings, listPurchases });
  const payments = createPayments({
    getStore: () => settings.store,
    billing,
    onChange: changeEvent.subscribe,
  });

  return {
    ...payments,
    listPurchases,
    loadSettings,

    /** Changes `settings`, which survive a restart. */
    changeSettings: async patch => {
      await loadSettings();
      await saveSettings(patch);
    },

    /** Moves the latest purchase to `state`, a FakeState of server/dev/stores/ledger.py. */
    changePurchaseState: async (state, { shouldNotifyApp = false } = {}) => {
      const purchase = (await listPurchases()).at(-1);
      await storeApi.patch(`/purchases/${purchase.id}`, { state });
      if (shouldNotifyApp) changeEvent.emit();
    },
  };
};
