const DAY_MS = 24 * 60 * 60 * 1000;

const NO_SUBSCRIPTION = {
  store: null,
  planId: null,
  nextPlanId: null,
  periodEnd: null,
  accessUntil: null,
  renewalState: null,
  hasPendingPayment: false,
};

/** Returns a response of GET /subscription with the fields that are typical of `status`. */
export const buildEntitlement = ({ status = 'active', serverTime = 0, ...overrides } = {}) => {
  const plan = { store: 'google', planId: 'monthly' };
  const addDays = dayCount => serverTime + dayCount * DAY_MS;
  const fieldsByStatus = {
    active: { ...plan, periodEnd: addDays(30), accessUntil: addDays(33), renewalState: 'renewing' },
    pending: { ...plan, accessUntil: addDays(3), hasPendingPayment: true },
    expired: { ...plan, periodEnd: addDays(-1) },
  };
  return { ...NO_SUBSCRIPTION, ...fieldsByStatus[status], status, serverTime, ...overrides };
};
