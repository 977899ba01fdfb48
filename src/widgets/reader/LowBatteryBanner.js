import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';

import { selectIsBatteryLow } from '../../selectors/readerSelectors';
import { Banner } from '../feedback/Banner';

export const LowBatteryBanner = () => {
  const { t } = useTranslation('reader');
  const isBatteryLow = useSelector(selectIsBatteryLow);
  if (!isBatteryLow) return null;

  return (
    <Banner aria-live="polite" icon="battery-alert-variant-outline" message={t('lowBattery')} />
  );
};
