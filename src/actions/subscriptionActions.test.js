import { buildEntitlement } from '../../dev/testing/buildEntitlement';
import { TEST_TIME } from '../../dev/testing/builders';
import { buildStorePurchase, createSubscriptionStore } from '../../dev/testing/subscriptionStore';
import { AppError } from '../domain/AppError';
import { pendingPurchaseStarted } from '../reducers/subscriptionReducer';
import { selectEntitlement, selectHasScanAccess } from '../selectors/subscriptionSelectors';
import { waitForTimeout } from '../tasks';
import {
  recheckPayment,
  refreshSubscription,
  submitPurchase,
  watchSubscription,
} from './subscriptionActions';

const NETWORK_ERROR = new AppError('network_unavailable', 'No connection');
const STORE_ERROR = new AppError('store_unreachable', 'No connection');

const startWatcher = async store => {
  const stopWatcher = store.dispatch(watchSubscription());
  await waitForTimeout(0);
  return stopWatcher;
};

describe('refreshSubscription', () => {
  it('resolves to false when the server does not answer', async () => {
    const { store, server } = await createSubscriptionStore();
    server.getEntitlement.mockRejectedValue(NETWORK_ERROR);

    expect(await store.dispatch(refreshSubscription())).toBe(false);
  });

  it('stores an entitlement that gives access after an offline restart', async () => {
    const firstRun = await createSubscriptionStore({ entitlement: buildEntitlement() });
    await firstRun.store.dispatch(refreshSubscription());
    await firstRun.persistor.flush();

    const { store, server } = await createSubscriptionStore({ storage: firstRun.services.storage });
    server.getEntitlement.mockRejectedValue(NETWORK_ERROR);
    await startWatcher(store);

    expect(selectHasScanAccess(store.getState(), TEST_TIME)).toBe(true);
  });

  it.each([-86400000, 86400000])('corrects for a server clock offset of %i ms', async offsetMs => {
    const serverTime = TEST_TIME + offsetMs;
    const entitlement = buildEntitlement({ serverTime, accessUntil: serverTime + 1000 });
    const { store } = await createSubscriptionStore({ entitlement });

    await store.dispatch(refreshSubscription());

    expect(selectHasScanAccess(store.getState(), TEST_TIME + 999)).toBe(true);
    expect(selectHasScanAccess(store.getState(), TEST_TIME + 1000)).toBe(false);
  });

  it('ignores its response when a concurrent purchase has stored a newer one', async () => {
    const { store, server } = await createSubscriptionStore();
    server.getEntitlement.mockImplementation(async () => {
      await store.dispatch(submitPurchase(buildStorePurchase()));
      return buildEntitlement({ status: 'none', serverTime: -1 });
    });

    await store.dispatch(refreshSubscription());

    expect(selectEntitlement(store.getState()).status).toBe('active');
  });
});

describe('watchSubscription', () => {
  it.each(['active', 'pending'])('submits an unfinished %s purchase at launch', async status => {
    const ownedPurchase = buildStorePurchase({ status });
    const { store, server } = await createSubscriptionStore({ ownedPurchase });

    await startWatcher(store);

    expect(server.submitPurchase).toHaveBeenCalledWith({ store: 'google', token: 'token-1' });
  });

  it.each([
    ['purchase_bound_to_other_account', 1],
    ['purchase_invalid', 0],
    ['store_failed', 0],
  ])('after %s, finishes the purchase %i times', async (code, expectedCount) => {
    const ownedPurchase = buildStorePurchase();
    const { store, payments, server } = await createSubscriptionStore({ ownedPurchase });
    server.submitPurchase.mockRejectedValue(new AppError(code, 'The server refused the token'));

    await startWatcher(store);

    expect(payments.finishPurchase).toHaveBeenCalledTimes(expectedCount);
  });

  it('gives no access for a purchase that only the phone reports as active', async () => {
    const ownedPurchase = buildStorePurchase({ isFinished: true });
    const { store } = await createSubscriptionStore({ ownedPurchase });

    await startWatcher(store);

    expect(selectHasScanAccess(store.getState(), TEST_TIME)).toBe(false);
  });

  it('gets the entitlement while the store is unreachable', async () => {
    const { store, payments } = await createSubscriptionStore({ entitlement: buildEntitlement() });
    payments.getStatus.mockRejectedValue(STORE_ERROR);

    await startWatcher(store);

    expect(selectHasScanAccess(store.getState(), TEST_TIME)).toBe(true);
  });

  it('sends an unreported pending purchase once', async () => {
    const { store, server } = await createSubscriptionStore();
    store.dispatch(pendingPurchaseStarted('yearly'));

    await startWatcher(store);
    await startWatcher(store);

    expect(server.reportPending.mock.calls).toEqual([[{ planId: 'yearly' }]]);
  });

  it('has the server ask the store again while the subscription is suspended', async () => {
    const entitlement = buildEntitlement({ status: 'expired', renewalState: 'suspended' });
    const { store, server } = await createSubscriptionStore({ entitlement });
    await store.dispatch(refreshSubscription());

    await startWatcher(store);

    expect(server.reverify).toHaveBeenCalledTimes(1);
  });

  it.each([
    ['clock', [undefined], 1],
    ['payments', [undefined], 1],
    ['network', [false, true], 1],
    ['network', [true], 0],
  ])('after %s emits %j, checks %i times', async (serviceName, values, expectedCheckCount) => {
    const { store, server, services } = await createSubscriptionStore();
    await startWatcher(store);
    server.getEntitlement.mockClear();

    values.forEach(value => services[serviceName].emitChange(value));

    expect(server.getEntitlement).toHaveBeenCalledTimes(expectedCheckCount);
  });

  it('does not check after it is stopped', async () => {
    const { store, server, payments } = await createSubscriptionStore();
    const stopWatcher = await startWatcher(store);

    stopWatcher();
    payments.emitChange();

    expect(server.getEntitlement).toHaveBeenCalledTimes(1);
  });
});

describe('recheckPayment', () => {
  const entitlement = buildEntitlement({ status: 'pending' });

  it('finds a payment that only the store of the phone knows', async () => {
    const ownedPurchase = buildStorePurchase();
    const { store } = await createSubscriptionStore({ entitlement, ownedPurchase });

    expect(await store.dispatch(recheckPayment())).toBe('paid');
  });

  it('finds a payment through the server on a phone without a store', async () => {
    const { store, payments, server } = await createSubscriptionStore({ entitlement });
    server.reverify.mockResolvedValue(buildEntitlement());
    payments.getStatus.mockRejectedValue(STORE_ERROR);

    expect(await store.dispatch(recheckPayment())).toBe('paid');
  });

  it('does not call a plan change paid while the old plan is active', async () => {
    const { store, server } = await createSubscriptionStore({
      entitlement: buildEntitlement({ hasPendingPayment: true }),
    });
    await store.dispatch(refreshSubscription());
    server.reverify.mockResolvedValue(buildEntitlement());

    expect(await store.dispatch(recheckPayment())).toBe('unpaid');
  });

  it('leaves the payment pending when the store is unreachable', async () => {
    const { store, payments } = await createSubscriptionStore({ entitlement });
    payments.getStatus.mockRejectedValue(STORE_ERROR);

    await expect(store.dispatch(recheckPayment())).rejects.toBe(STORE_ERROR);

    expect(selectEntitlement(store.getState()).status).toBe('pending');
  });
});
