import { useTranslation } from 'react-i18next';

import { MANAGE_SUBSCRIPTION_URL } from '../../domain/entitlement';
import { useServices, useSubscription } from '../../hooks';
import { Button } from '../controls/Button';

/** Opens the subscriptions page of the store that bills this account, or else of this phone. */
export const ManageSubscriptionButton = buttonProps => {
  const { t } = useTranslation('subscription');
  const { links, payments } = useServices();
  const { billingStore } = useSubscription();

  return (
    <Button
      role="link"
      variant="text"
      icon="open-in-new"
      label={t('manage')}
      onPress={() => links.openUrl(MANAGE_SUBSCRIPTION_URL[billingStore ?? payments.getStore()])}
      {...buttonProps}
    />
  );
};
