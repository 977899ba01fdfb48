import { buildEntitlement } from '../../dev/testing/buildEntitlement';
import { buildStorePurchase, createSubscriptionStore } from '../../dev/testing/subscriptionStore';
import { AppError } from '../domain/AppError';
import { selectEntitlement, selectUnreportedPlanId } from '../selectors/subscriptionSelectors';
import { purchasePlan, restorePurchases } from './purchaseActions';

const buildError = code => new AppError(code, `Simulated ${code}`);

const expectErrorCode = (promise, code) => expect(promise).rejects.toMatchObject({ code });

describe('purchasePlan', () => {
  it('buys the plan for the signed-in account', async () => {
    const { store, payments } = await createSubscriptionStore();

    expect(await store.dispatch(purchasePlan('monthly'))).toBe('subscribed');

    expect(payments.purchase).toHaveBeenCalledWith('monthly', {
      accountId: 'account-1',
      replacedPurchase: null,
    });
  });

  it('finishes a purchase that the server has recorded', async () => {
    const { store, payments } = await createSubscriptionStore();

    await store.dispatch(purchasePlan('monthly'));

    expect(payments.finishPurchase).toHaveBeenCalledWith(buildStorePurchase());
  });

  it('leaves a purchase unfinished when it does not reach the server', async () => {
    const { store, payments, server } = await createSubscriptionStore();
    server.submitPurchase.mockRejectedValue(buildError('request_timeout'));

    await expectErrorCode(store.dispatch(purchasePlan('monthly')), 'purchase_unconfirmed');

    expect(payments.finishPurchase).not.toHaveBeenCalled();
  });

  it('does not report success for a purchase that the server finds expired', async () => {
    const { store, server } = await createSubscriptionStore();
    server.submitPurchase.mockResolvedValue(buildEntitlement({ status: 'expired' }));

    await expectErrorCode(store.dispatch(purchasePlan('monthly')), 'store_failed');
  });

  it.each(['cancelled', 'purchase_refused'])('leaves the status unchanged after %s', async code => {
    const { store, payments } = await createSubscriptionStore();
    payments.purchase.mockRejectedValue(buildError(code));

    await expectErrorCode(store.dispatch(purchasePlan('monthly')), code);

    expect(selectEntitlement(store.getState()).status).toBe('none');
  });

  it('reports a pending purchase that has no token', async () => {
    const { store, payments, server } = await createSubscriptionStore();
    payments.purchase.mockResolvedValue(null);

    expect(await store.dispatch(purchasePlan('yearly'))).toBe('pending');

    expect(server.reportPending).toHaveBeenCalledWith({ planId: 'yearly' });
  });

  it('keeps a pending purchase whose report failed for the next check', async () => {
    const { store, payments, server } = await createSubscriptionStore();
    payments.purchase.mockResolvedValue(null);
    server.reportPending.mockRejectedValue(buildError('request_timeout'));

    await expectErrorCode(store.dispatch(purchasePlan('yearly')), 'purchase_unconfirmed');

    expect(selectUnreportedPlanId(store.getState())).toBe('yearly');
  });

  it('replaces the current purchase in a plan change', async () => {
    const ownedPurchase = buildStorePurchase({ isFinished: true });
    const { store, payments } = await createSubscriptionStore({ ownedPurchase });

    expect(await store.dispatch(purchasePlan('yearly'))).toBe('switched');

    expect(payments.purchase.mock.lastCall[1].replacedPurchase).toBe(ownedPurchase);
  });

  it.each(['purchase_bound_to_other_account', 'purchase_invalid'])(
    'buys although an expired transaction gets %s',
    async code => {
      const ownedPurchase = buildStorePurchase({ status: 'expired' });
      const { store, server } = await createSubscriptionStore({ ownedPurchase });
      server.submitPurchase.mockRejectedValueOnce(buildError(code));

      expect(await store.dispatch(purchasePlan('monthly'))).toBe('subscribed');
    }
  );

  describe('starts no payment', () => {
    it('while the server is unreachable', async () => {
      const { store, payments, server } = await createSubscriptionStore();
      server.reverify.mockRejectedValue(buildError('network_unavailable'));

      await expectErrorCode(store.dispatch(purchasePlan('monthly')), 'network_unavailable');

      expect(payments.purchase).not.toHaveBeenCalled();
    });

    it('for a plan that the store account already owns', async () => {
      const ownedPurchase = buildStorePurchase();
      const { store, payments } = await createSubscriptionStore({ ownedPurchase });

      expect(await store.dispatch(purchasePlan('monthly'))).toBe('subscribed');

      expect(payments.purchase).not.toHaveBeenCalled();
    });

    it('when another phone has just subscribed', async () => {
      const entitlement = buildEntitlement({ store: 'apple' });
      const { store, payments } = await createSubscriptionStore({ entitlement });

      await expectErrorCode(store.dispatch(purchasePlan('yearly')), 'subscription_in_other_store');

      expect(payments.purchase).not.toHaveBeenCalled();
    });

    it('when the store account pays for another account', async () => {
      const code = 'purchase_bound_to_other_account';
      const ownedPurchase = buildStorePurchase();
      const { store, payments, server } = await createSubscriptionStore({ ownedPurchase });
      server.submitPurchase.mockRejectedValue(buildError(code));

      await expectErrorCode(store.dispatch(purchasePlan('yearly')), code);

      expect(payments.purchase).not.toHaveBeenCalled();
    });
  });
});

describe('restorePurchases', () => {
  it('submits a purchase that is already finished', async () => {
    const ownedPurchase = buildStorePurchase({ isFinished: true });
    const { store } = await createSubscriptionStore({ ownedPurchase });

    expect(await store.dispatch(restorePurchases())).toBe('restored');

    expect(selectEntitlement(store.getState()).status).toBe('active');
  });

  it.each([
    ['Google Play', buildStorePurchase({ status: 'pending' })],
    ['the App Store, which lists no purchase', undefined],
  ])('reports a payment that is pending in %s', async (_, ownedPurchase) => {
    const entitlement = buildEntitlement({ status: 'pending' });
    const { store, server } = await createSubscriptionStore({ entitlement, ownedPurchase });
    server.submitPurchase.mockResolvedValue(entitlement);

    expect(await store.dispatch(restorePurchases())).toBe('stillPending');
  });

  it('rejects with the network error while offline', async () => {
    const { store, server } = await createSubscriptionStore();
    server.reverify.mockRejectedValue(buildError('network_unavailable'));

    await expectErrorCode(store.dispatch(restorePurchases()), 'network_unavailable');
  });

  it('rejects when the store account owns nothing', async () => {
    const { store } = await createSubscriptionStore();

    await expectErrorCode(store.dispatch(restorePurchases()), 'nothing_to_restore');
  });

  it('rejects when the server finds that the cached purchase has expired', async () => {
    const ownedPurchase = buildStorePurchase({ isFinished: true });
    const { store, server } = await createSubscriptionStore({ ownedPurchase });
    server.submitPurchase.mockResolvedValue(buildEntitlement({ status: 'expired' }));

    await expectErrorCode(store.dispatch(restorePurchases()), 'nothing_to_restore');
  });
});
