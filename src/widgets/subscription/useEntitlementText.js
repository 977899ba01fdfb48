import { useTranslation } from 'react-i18next';

import { useFormatters } from '../../hooks';

const preventLineBreaks = text => text.replaceAll(' ', '\u00A0');

/** Returns the fields of `entitlement` as the text that the `subscription` strings interpolate. */
export const useEntitlementText = entitlement => {
  const { t } = useTranslation('subscription');
  const { formatDate, formatDateTime } = useFormatters();
  if (!entitlement?.planId) return {};

  const { accessUntil, periodEnd, planId, store } = entitlement;
  return {
    plan: t(`plan.${planId}.title`),
    store: t(`store.${store}`),
    periodEnd: periodEnd && preventLineBreaks(formatDate(periodEnd)),
    accessUntil: accessUntil && preventLineBreaks(formatDateTime(accessUntil, { isInline: true })),
  };
};
