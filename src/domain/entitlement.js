export const SUBSCRIPTION_STATUS = Object.freeze({
  NONE: 'none',
  ACTIVE: 'active',
  PENDING: 'pending',
  EXPIRED: 'expired',
});

/** A status in the detail that the screens explain. The first four are the API's `renewalState`. */
export const SUBSCRIPTION_PHASE = Object.freeze({
  RENEWING: 'renewing',
  /** Renewal is off, and the paid period is still running. */
  CANCELLED: 'cancelled',
  /** The renewal payment failed, and the store still grants access. */
  GRACE_PERIOD: 'grace_period',
  /** Paused or on hold: no access, but the store can resume billing. */
  SUSPENDED: 'suspended',
  /** The period has ended, and access continues until the renewal is confirmed. */
  RENEWAL_DUE: 'renewal_due',
  /** Access ran out on this phone before the server could confirm the renewal. */
  UNCONFIRMED: 'unconfirmed',
  PENDING: 'pending',
  /** A pending payment did not clear in time. */
  UNPAID: 'unpaid',
  EXPIRED: 'expired',
  NONE: 'none',
  /** The server has never answered on this phone. */
  UNKNOWN: 'unknown',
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

/** Returns the SUBSCRIPTION_PHASE that `entitlement` has reached at `serverTime` (ms). */
export const getSubscriptionPhase = (entitlement, serverTime) => {
  if (!entitlement) return SUBSCRIPTION_PHASE.UNKNOWN;
  const { status, periodEnd, renewalState } = entitlement;
  const hasAccess = hasScanAccess(entitlement, serverTime);

  if (status === SUBSCRIPTION_STATUS.NONE) return SUBSCRIPTION_PHASE.NONE;
  if (renewalState === SUBSCRIPTION_PHASE.SUSPENDED) return SUBSCRIPTION_PHASE.SUSPENDED;
  if (periodEnd === null) return hasAccess ? SUBSCRIPTION_PHASE.PENDING : SUBSCRIPTION_PHASE.UNPAID;
  if (renewalState === SUBSCRIPTION_PHASE.RENEWING && serverTime >= periodEnd) {
    return hasAccess ? SUBSCRIPTION_PHASE.RENEWAL_DUE : SUBSCRIPTION_PHASE.UNCONFIRMED;
  }
  return hasAccess ? renewalState : SUBSCRIPTION_PHASE.EXPIRED;
};
