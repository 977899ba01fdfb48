import { useTranslation } from 'react-i18next';

import { Card, SectionHeader } from '../../../widgets';
import { PowerControl, useStoredPower } from '../../../widgets/reader';

export const PowerSection = () => {
  const { t } = useTranslation('reader');
  const power = useStoredPower();
  return (
    <>
      <SectionHeader title={t('power.title')} />
      <Card>
        <PowerControl power={power} />
      </Card>
    </>
  );
};
