import { useTranslation } from 'react-i18next';

import { Card, IconTile, ListRow, SectionHeader } from '../../widgets';
import { useEntitlementText } from '../../widgets/subscription';

const STEPS = [
  { name: 'pay', icon: 'cash-clock', tone: 'warning' },
  { name: 'paid', icon: 'check-circle', tone: 'matched' },
  { name: 'unpaid', icon: 'lock-outline' },
];

export const PendingSteps = ({ entitlement }) => {
  const { t } = useTranslation('subscription');
  const entitlementText = useEntitlementText(entitlement);

  return (
    <>
      <SectionHeader title={t('pendingSteps.title')} />
      <Card hasRows>
        {STEPS.map(({ name, icon, tone }) => (
          <ListRow
            key={name}
            leading={<IconTile name={icon} tone={tone} />}
            title={t(`pendingSteps.${name}.title`)}
            subtitle={t(`pendingSteps.${name}.message`, entitlementText)}
          />
        ))}
      </Card>
    </>
  );
};
