import { isAxiosError } from 'axios';

import { STORE } from '../../src/domain/entitlement';
import { waitForTimeout } from '../../src/tasks';

const ERROR_CODE_BY_OUTCOME = { cancelled: 'cancelled', refused: 'purchase_refused' };

const LISTED_GOOGLE_STATES = ['pending', 'on_hold', 'paused'];

// The App Store has no transaction for a purchase that was never paid.
const isUnfinishedTransaction = ({ state, isFinished }) =>
  !isFinished && !state.startsWith('pending');

const isListed = (purchase, store) =>
  purchase.isEntitled ||
  (store === STORE.GOOGLE
    ? LISTED_GOOGLE_STATES.includes(purchase.state)
    : isUnfinishedTransaction(purchase));

const createNativeError = code => Object.assign(new Error(`Simulated ${code}`), { code });

const convertPurchase = ({ state, ...fields }) => ({ ...fields, isPending: state === 'pending' });

/** Returns a fake of the StoreBilling native module that buys through `storeApi`. */
export const createFakeBilling = ({ storeApi, loadSettings, listPurchases }) => {
  const defineMethod =
    callStore =>
    async (...args) => {
      const settings = await loadSettings();
      await waitForTimeout(settings.delayMs);
      if (!settings.isReachable) throw createNativeError('store_unreachable');
      try {
        return await callStore(settings, ...args);
      } catch (error) {
        throw isAxiosError(error) ? createNativeError('store_unreachable') : error;
      }
    };

  return {
    getProducts: defineMethod(async () => (await storeApi.get('/products')).data),

    getPurchases: defineMethod(async ({ store }) =>
      (await listPurchases()).filter(purchase => isListed(purchase, store)).map(convertPurchase)
    ),

    purchaseProduct: defineMethod(async ({ store, customerId, outcome }, productId, options) => {
      if (outcome in ERROR_CODE_BY_OUTCOME) throw createNativeError(ERROR_CODE_BY_OUTCOME[outcome]);
      // StoreKit answers with an unfinished transaction of the product, and sells nothing.
      const unfinishedPurchase = (await listPurchases()).find(
        owned => owned.productId === productId && isUnfinishedTransaction(owned)
      );
      if (store === STORE.APPLE && unfinishedPurchase) return convertPurchase(unfinishedPurchase);

      const isPending = outcome === 'pending';
      const { data: purchase } = await storeApi.post('/purchases', {
        store,
        customerId,
        productId,
        isPending,
        accountId: options.accountId,
        replacedId: options.replacedPurchase?.id,
      });
      return isPending && store === STORE.APPLE ? null : convertPurchase(purchase);
    }),

    syncPurchases: defineMethod(() => {}),

    finishTransaction: defineMethod((settings, transactionId) =>
      storeApi.patch(`/purchases/${transactionId}`, { isFinished: true })
    ),
  };
};
