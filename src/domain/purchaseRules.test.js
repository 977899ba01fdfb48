import { buildEntitlement } from '../../dev/testing/buildEntitlement';
import {
  calculateYearlySaving,
  canOfferPlans,
  findPurchaseConflict,
  getBillingStore,
} from './purchaseRules';

describe('getBillingStore', () => {
  it.each([
    ['renewing', 'google'],
    ['cancelled', null],
  ])('gives a %s plan the store %s once access has ended', (renewalState, expectedStore) => {
    const entitlement = buildEntitlement({ renewalState });

    expect(getBillingStore(entitlement, entitlement.accessUntil)).toBe(expectedStore);
  });
});

describe('canOfferPlans', () => {
  it.each([
    ['renewing', true],
    ['unconfirmed', false],
  ])('in phase %s returns %s', (phase, expectedResult) => {
    expect(canOfferPlans({ phase, billingStore: 'google', store: 'google' })).toBe(expectedResult);
  });
});

describe('findPurchaseConflict', () => {
  const SUSPENDED = { status: 'expired', renewalState: 'suspended' };

  it.each([
    ['a first purchase', { status: 'none' }, 'google', 'none'],
    ['a purchase after expiry in the other store', { status: 'expired' }, 'apple', 'none'],
    ['a plan change in the store account that pays', { status: 'active' }, 'google', 'active'],
    ['a repeated App Store request', { status: 'pending', store: 'apple' }, 'apple', 'none'],
  ])('allows %s', (name, fields, store, status) => {
    expect(findPurchaseConflict(buildEntitlement(fields), { store, status })).toBeNull();
  });

  it.each([
    ['subscription_in_other_store', { status: 'active' }, 'apple', 'none'],
    ['subscription_in_other_store', { status: 'pending' }, 'apple', 'none'],
    ['subscription_in_other_store', SUSPENDED, 'apple', 'none'],
    ['subscription_in_other_store_account', { status: 'active' }, 'google', 'none'],
    ['subscription_suspended', SUSPENDED, 'google', 'expired'],
    ['payment_already_pending', { status: 'pending' }, 'google', 'none'],
    ['payment_already_pending', { status: 'expired' }, 'google', 'pending'],
    ['payment_already_pending', { status: 'expired', hasPendingPayment: true }, 'google', 'none'],
  ])('gives %s for %j when the %s account has status %s', (expectedCode, fields, store, status) => {
    expect(findPurchaseConflict(buildEntitlement(fields), { store, status })).toBe(expectedCode);
  });
});

describe('calculateYearlySaving', () => {
  const monthlyPlan = { id: 'monthly', price: 10 };

  it.each([
    [90, 25],
    [100, 16],
    [130, 0],
  ])('gives a yearly price of %d a saving of %i, rounded down', (price, expectedPercent) => {
    expect(calculateYearlySaving([{ id: 'yearly', price }, monthlyPlan])).toBe(expectedPercent);
  });

  it('gives 0 when the storefront sells one plan', () => {
    expect(calculateYearlySaving([monthlyPlan])).toBe(0);
  });
});
