export { ManageSubscriptionButton } from './ManageSubscriptionButton';
export { PendingPaymentBanner } from './PendingPaymentBanner';
export { SubscriptionRequired } from './SubscriptionRequired';
export { SubscriptionSettingsRow } from './SubscriptionSettingsRow';
export { useEntitlementText } from './useEntitlementText';
