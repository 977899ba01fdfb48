import { createEvent } from '../../src/tasks';
import { buildEntitlement } from './buildEntitlement';
import { createTestStore } from './testStore';

export const buildStorePurchase = overrides => ({
  id: '1',
  productId: 'tallywave_monthly',
  token: 'token-1',
  status: 'active',
  isFinished: false,
  ...overrides,
});

/**
 * Returns a store with mocks of the payments service and of each subscription route.
 *
 * @param {object} [options]
 * @param {object} [options.entitlement] The answer of the routes that submit nothing.
 * @param {object} [options.ownedPurchase] What the store account of the phone owns.
 */
export const createSubscriptionStore = async ({
  entitlement = buildEntitlement({ status: 'none' }),
  ownedPurchase,
  ...serviceOverrides
} = {}) => {
  const server = {
    getEntitlement: jest.fn(async () => entitlement),
    reverify: jest.fn(async () => entitlement),
    submitPurchase: jest.fn(async () => buildEntitlement()),
    reportPending: jest.fn(async () => buildEntitlement({ status: 'pending' })),
  };
  const handlerByPath = {
    '/subscription': server.getEntitlement,
    '/subscription/verification': server.reverify,
    '/subscription/purchases': server.submitPurchase,
    '/subscription/pending-purchase': server.reportPending,
  };
  const sendRequest = async (path, body) => ({ data: await handlerByPath[path](body) });

  const storeStatus = ownedPurchase
    ? { status: ownedPurchase.status, purchases: [ownedPurchase] }
    : { status: 'none', purchases: [] };
  const changeEvent = createEvent();
  const payments = {
    getStore: () => 'google',
    getStatus: jest.fn(async () => storeStatus),
    restore: async () => storeStatus,
    purchase: jest.fn(async () => buildStorePurchase()),
    finishPurchase: jest.fn(async () => {}),
    onChange: changeEvent.subscribe,
    emitChange: changeEvent.emit,
  };

  const api = { get: sendRequest, post: sendRequest };
  return { ...(await createTestStore({ api, payments, ...serviceOverrides })), payments, server };
};
