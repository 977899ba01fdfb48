import { buildEntitlement } from '../../dev/testing/buildEntitlement';
import { getSubscriptionPhase, hasScanAccess } from './entitlement';

const PERIOD_END = 1000;
const ACCESS_UNTIL = 2000;

const buildPaidEntitlement = (renewalState, accessUntil = PERIOD_END) =>
  buildEntitlement({ renewalState, periodEnd: PERIOD_END, accessUntil });

const ENTITLEMENTS = {
  absent: null,
  none: buildEntitlement({ status: 'none' }),
  renewing: buildPaidEntitlement('renewing', ACCESS_UNTIL),
  cancelled: buildPaidEntitlement('cancelled'),
  gracePeriod: buildPaidEntitlement('grace_period'),
  pending: buildEntitlement({ status: 'pending', accessUntil: ACCESS_UNTIL }),
  neverPaid: buildEntitlement({ status: 'expired', periodEnd: null }),
  suspended: buildEntitlement({ status: 'expired', renewalState: 'suspended' }),
  expired: buildEntitlement({ status: 'expired' }),
};

describe('hasScanAccess', () => {
  it.each(['renewing', 'pending'])('allows a %s entitlement before accessUntil', name => {
    expect(hasScanAccess(ENTITLEMENTS[name], ACCESS_UNTIL - 1)).toBe(true);
  });

  it.each(['renewing', 'pending'])('refuses a %s entitlement at accessUntil', name => {
    expect(hasScanAccess(ENTITLEMENTS[name], ACCESS_UNTIL)).toBe(false);
  });

  it.each(['absent', 'none', 'suspended', 'expired'])('refuses the entitlement %s', name => {
    expect(hasScanAccess(ENTITLEMENTS[name], -1)).toBe(false);
  });
});

describe('getSubscriptionPhase', () => {
  it.each([
    ['absent', 0, 'unknown'],
    ['none', 0, 'none'],
    ['renewing', PERIOD_END - 1, 'renewing'],
    ['renewing', PERIOD_END, 'renewal_due'],
    ['renewing', ACCESS_UNTIL, 'unconfirmed'],
    ['cancelled', PERIOD_END - 1, 'cancelled'],
    ['cancelled', PERIOD_END, 'expired'],
    ['gracePeriod', PERIOD_END - 1, 'grace_period'],
    ['gracePeriod', PERIOD_END, 'expired'],
    ['pending', ACCESS_UNTIL - 1, 'pending'],
    ['pending', ACCESS_UNTIL, 'unpaid'],
    ['neverPaid', 0, 'unpaid'],
    ['suspended', 0, 'suspended'],
    ['expired', 0, 'expired'],
  ])('maps the entitlement %s at time %i to %s', (name, serverTime, expectedPhase) => {
    expect(getSubscriptionPhase(ENTITLEMENTS[name], serverTime)).toBe(expectedPhase);
  });
});
