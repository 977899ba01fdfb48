export const PendingPaymentBanner = () => null;
export const SubscriptionSettingsRow = () => null;
export const SubscriptionRequired = () => null;
