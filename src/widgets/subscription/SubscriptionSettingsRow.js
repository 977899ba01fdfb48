import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { useSubscription } from '../../hooks';
import { ROUTE } from '../../navigation/routes';
import { IconTile } from '../display/IconTile';
import { ListRow } from '../layout/ListRow';
import { useEntitlementText } from './useEntitlementText';

export const SubscriptionSettingsRow = () => {
  const { t } = useTranslation('subscription');
  const navigation = useNavigation();
  const { entitlement, phase } = useSubscription();
  const entitlementText = useEntitlementText(entitlement);

  return (
    <ListRow
      leading={<IconTile name="credit-card-outline" />}
      title={t('title')}
      subtitle={t(`phase.${phase}.summary`, entitlementText)}
      onPress={() => navigation.navigate(ROUTE.SUBSCRIPTION)}
    />
  );
};
