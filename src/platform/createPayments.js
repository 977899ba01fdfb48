import { AppError } from '../domain/AppError';
import { PLAN, STORE, SUBSCRIPTION_STATUS } from '../domain/entitlement';

/**
 * @typedef {object} Plan
 * @property {'monthly' | 'yearly'} id
 * @property {string} displayPrice The renewal price, formatted by the store.
 * @property {number} price The same price in units of the storefront's currency.
 *
 * @typedef {object} StorePurchase
 * @property {string} id
 * @property {string} productId
 * @property {string} token Google's purchase token or Apple's signed transaction.
 * @property {'active' | 'pending' | 'expired'} status Unverified, so it never grants access.
 * @property {boolean} isFinished Whether the store knows that the server has recorded it.
 *
 * @typedef {object} StoreStatus What the store account of this phone owns.
 * @property {'none' | 'active' | 'pending' | 'expired'} status
 * @property {StorePurchase[]} purchases
 */

const { NONE, ACTIVE, PENDING, EXPIRED } = SUBSCRIPTION_STATUS;

const PRODUCT_ID_BY_PLAN = {
  [PLAN.YEARLY]: 'tallywave_yearly',
  [PLAN.MONTHLY]: 'tallywave_monthly',
};

const callBilling = promise =>
  promise.catch(error => {
    throw new AppError(error.code, error.message, { cause: error });
  });

const convertPurchase = ({ isPending, isEntitled, ...fields }) => {
  if (isPending) return { ...fields, status: PENDING };
  return { ...fields, status: isEntitled ? ACTIVE : EXPIRED };
};

/**
 * Creates the `payments` service. Its calls reject with AppError `cancelled`, `store_unreachable`,
 * `purchase_refused`, `plan_unavailable`, `plan_already_owned` or `store_failed`.
 *
 * @param {object} options
 * @param {() => 'google' | 'apple'} options.getStore
 * @param {object} options.billing The StoreBilling native module.
 * @param {(listener: () => void) => () => void} options.onChange Subscribes to purchases that
 *   change outside a call of `purchase`, such as a pending payment that clears.
 */
export const createPayments = ({ getStore, billing, onChange }) => {
  /** @returns {Promise<Plan[]>} The plans that this storefront sells, yearly first. */
  const getPlans = async () => {
    const productIds = Object.values(PRODUCT_ID_BY_PLAN);
    const products = await callBilling(billing.getProducts(productIds));
    if (products.length === 0) {
      throw new AppError('plan_unavailable', `The store has none of productIds ${productIds}`);
    }
    return Object.entries(PRODUCT_ID_BY_PLAN).flatMap(([id, productId]) =>
      products
        .filter(product => product.productId === productId)
        .map(({ displayPrice, price }) => ({ id, displayPrice, price }))
    );
  };

  /**
   * @param {'monthly' | 'yearly'} planId
   * @param {{ accountId: string, replacedPurchase?: StorePurchase | null }} options
   * @returns {Promise<StorePurchase | null>} Null for a pending purchase in the App Store, which
   *   has no transaction.
   */
  const purchase = async (planId, { accountId, replacedPurchase = null }) => {
    const nativePurchase = await callBilling(
      billing.purchaseProduct(PRODUCT_ID_BY_PLAN[planId], { accountId, replacedPurchase })
    );
    return nativePurchase ? convertPurchase(nativePurchase) : null;
  };

  /** @returns {Promise<StoreStatus>} Never prompts. */
  const getStatus = async () => {
    const purchases = (await callBilling(billing.getPurchases())).map(convertPurchase);
    const statuses = purchases.map(({ status }) => status);
    const status = [ACTIVE, PENDING, EXPIRED].find(candidate => statuses.includes(candidate));
    return { status: status ?? NONE, purchases };
  };

  /** @returns {Promise<StoreStatus>} The App Store prompts for credentials first. */
  const restore = async () => {
    if (getStore() === STORE.APPLE) await callBilling(billing.syncPurchases());
    return getStatus();
  };

  /** Confirms that the server has recorded a purchase. With Google, the server itself does so. */
  const finishPurchase = async ({ id }) => {
    if (getStore() === STORE.APPLE) await callBilling(billing.finishTransaction(id));
  };

  return { getStore, getPlans, purchase, restore, getStatus, finishPurchase, onChange };
};
