export const SUBSCRIPTION_STATUS = Object.freeze({
  NONE: 'none',
  ACTIVE: 'active',
  PENDING: 'pending',
  EXPIRED: 'expired',
});

export const RENEWAL_STATE = Object.freeze({
  RENEWING: 'renewing',
  CANCELLED: 'cancelled',
  /** The renewal payment failed, and the store still grants access. */
  GRACE_PERIOD: 'grace_period',
  /** Paused or on hold: no access, but the store can resume billing. */
  SUSPENDED: 'suspended',
});

export const PLAN = Object.freeze({ MONTHLY: 'monthly', YEARLY: 'yearly' });

export const STORE = Object.freeze({ GOOGLE: 'google', APPLE: 'apple' });

/** The page of each store on which a customer changes or cancels a subscription. */
export const MANAGE_SUBSCRIPTION_URL = Object.freeze({
  [STORE.GOOGLE]: 'https://play.google.com/store/account/subscriptions',
  [STORE.APPLE]: 'https://apps.apple.com/account/subscriptions',
});

/**
 * Returns whether the server's last `entitlement` allows scanning at `serverTime` (ms). This needs
 * no network: `accessUntil` already allows for a renewal that is not confirmed yet.
 */
export const hasScanAccess = (entitlement, serverTime) =>
  serverTime < (entitlement?.accessUntil ?? -Infinity);

/** Returns the status at `serverTime` (ms), or null if the server has never answered. */
export const getSubscriptionStatus = (entitlement, serverTime) => {
  if (!entitlement) return null;
  const hasLapsed = entitlement.accessUntil !== null && !hasScanAccess(entitlement, serverTime);
  return hasLapsed ? SUBSCRIPTION_STATUS.EXPIRED : entitlement.status;
};
