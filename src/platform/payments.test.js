import { DeviceEventEmitter, NativeModules, Platform } from 'react-native';

import '../../dev/testing/nativeModules';
import { payments } from './payments';

const { StoreBilling } = NativeModules;

const buildNativePurchase = overrides => ({
  id: '1',
  productId: 'tallywave_monthly',
  token: 'token',
  isPending: false,
  isEntitled: false,
  isFinished: false,
  ...overrides,
});

beforeEach(() => {
  const methodNames = ['getProducts', 'purchaseProduct', 'syncPurchases', 'finishTransaction'];
  for (const methodName of methodNames) StoreBilling[methodName] = jest.fn(async () => null);
  StoreBilling.getPurchases = jest.fn(async () => []);
});

it('returns the plans with the prices of the store, yearly first', async () => {
  StoreBilling.getProducts.mockResolvedValue([
    { productId: 'tallywave_monthly', displayPrice: '฿499.00', price: 499 },
    { productId: 'tallywave_yearly', displayPrice: '฿3,990.00', price: 3990 },
  ]);

  expect(await payments.getPlans()).toEqual([
    { id: 'yearly', displayPrice: '฿3,990.00', price: 3990 },
    { id: 'monthly', displayPrice: '฿499.00', price: 499 },
  ]);
});

it('rejects getPlans when the storefront sells no plan', async () => {
  StoreBilling.getProducts.mockResolvedValue([]);

  await expect(payments.getPlans()).rejects.toMatchObject({ code: 'plan_unavailable' });
});

it('passes the product ID and the account ID of a purchase to the native module', async () => {
  await payments.purchase('yearly', { accountId: 'account-1' });

  expect(StoreBilling.purchaseProduct).toHaveBeenCalledWith('tallywave_yearly', {
    accountId: 'account-1',
    replacedPurchase: null,
  });
});

it('converts a native rejection into an AppError with its code', async () => {
  StoreBilling.purchaseProduct.mockRejectedValue({ code: 'cancelled', message: 'responseCode 1' });

  await expect(payments.purchase('yearly', { accountId: 'account-1' })).rejects.toMatchObject({
    name: 'AppError',
    code: 'cancelled',
  });
});

it.each([
  ['none', []],
  ['expired', [{}]],
  ['pending', [{}, { isPending: true }]],
  ['active', [{ isPending: true }, { isEntitled: true }]],
])('reports status %s for the purchases %j', async (expectedStatus, purchases) => {
  StoreBilling.getPurchases.mockResolvedValue(purchases.map(buildNativePurchase));

  expect((await payments.getStatus()).status).toBe(expectedStatus);
});

it('delivers store events until the listener is removed', () => {
  const listener = jest.fn();
  const unsubscribe = payments.onChange(listener);

  DeviceEventEmitter.emit('storePurchasesChanged');
  unsubscribe();
  DeviceEventEmitter.emit('storePurchasesChanged');

  expect(listener).toHaveBeenCalledTimes(1);
});

describe.each([
  ['ios', 1],
  ['android', 0],
])('on %s', (platformName, expectedCallCount) => {
  beforeEach(() => {
    jest.replaceProperty(Platform, 'OS', platformName);
  });

  it('calls syncPurchases for a restore only in the App Store', async () => {
    await payments.restore();

    expect(StoreBilling.syncPurchases).toHaveBeenCalledTimes(expectedCallCount);
  });

  it('calls finishTransaction only in the App Store', async () => {
    await payments.finishPurchase(buildNativePurchase());

    expect(StoreBilling.finishTransaction).toHaveBeenCalledTimes(expectedCallCount);
  });
});
