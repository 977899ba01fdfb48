import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';

import { SUBSCRIPTION_STATUS } from '../../domain/entitlement';
import { ROUTE } from '../../navigation/routes';
import { selectEntitlement } from '../../selectors/subscriptionSelectors';
import { IconTile } from '../display/IconTile';
import { Card } from '../layout/Card';
import { ListRow } from '../layout/ListRow';

/** The ways to make room in a full account. */
export const QuotaRemedies = ({ onNavigate }) => {
  const { t } = useTranslation('sync');
  const hasNeverSubscribed = useSelector(selectEntitlement)?.status === SUBSCRIPTION_STATUS.NONE;

  return (
    <Card hasRows>
      <ListRow
        leading={<IconTile name="trash-can-outline" tone="accent" size={36} />}
        title={t('quota.deleteTitle')}
        subtitle={t('quota.deleteMessage')}
        onPress={() => onNavigate(ROUTE.SESSIONS)}
      />
      {hasNeverSubscribed ? (
        <ListRow
          leading={<IconTile name="star-outline" tone="accent" size={36} />}
          title={t('quota.subscribeTitle')}
          subtitle={t('quota.subscribeMessage')}
          onPress={() => onNavigate(ROUTE.SUBSCRIPTION)}
        />
      ) : null}
    </Card>
  );
};
