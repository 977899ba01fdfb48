import { useTranslation } from 'react-i18next';

import { Card, SectionHeader } from '../../../widgets';
import { PowerControl } from '../../../widgets/reader';

export const PowerSection = () => {
  const { t } = useTranslation('reader');
  return (
    <>
      <SectionHeader title={t('power.title')} />
      <Card>
        <PowerControl />
      </Card>
    </>
  );
};
