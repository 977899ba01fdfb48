import { useTranslation } from 'react-i18next';

import { MANAGE_SUBSCRIPTION_URL } from '../../domain/entitlement';
import { useServices, useSubscription } from '../../hooks';
import { LinkButton } from '../controls/LinkButton';

/** Opens the subscriptions page of the store that bills this account, or else of this phone. */
export const ManageSubscriptionButton = buttonProps => {
  const { t } = useTranslation('subscription');
  const { payments } = useServices();
  const { billingStore } = useSubscription();

  return (
    <LinkButton
      icon="open-in-new"
      label={t('manage')}
      url={MANAGE_SUBSCRIPTION_URL[billingStore ?? payments.getStore()]}
      {...buttonProps}
    />
  );
};
