import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';

import { ROUTE } from '../../navigation/routes';
import { selectIsBatteryLow, selectReaderState } from '../../selectors/readerSelectors';
import { Chip } from '../controls/Chip';

/** The reader's status in a page header. It opens the Reader page. */
export const ReaderChip = () => {
  const { t } = useTranslation('reader');
  const navigation = useNavigation();
  const { isConnected, pendingConnection, batteryPercent } = useSelector(selectReaderState);
  const isBatteryLow = useSelector(selectIsBatteryLow);

  const getAppearance = () => {
    if (pendingConnection)
      return { label: t('chip.connecting'), icon: 'bluetooth', tone: 'warning' };
    if (!isConnected) return { label: t('chip.connect'), icon: 'bluetooth-off' };
    const label = batteryPercent === null ? t('title') : t('chip.battery', { batteryPercent });
    return isBatteryLow
      ? { label, icon: 'battery-alert-variant-outline', tone: 'warning' }
      : { label, icon: 'bluetooth-connect', tone: 'matched' };
  };

  return <Chip {...getAppearance()} onPress={() => navigation.navigate(ROUTE.READER)} />;
};
