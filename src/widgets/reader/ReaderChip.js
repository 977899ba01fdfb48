import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';

import { useIsNarrowScreen } from '../../hooks';
import { ROUTE } from '../../navigation/routes';
import { selectIsBatteryLow, selectReaderState } from '../../selectors/readerSelectors';
import { Chip } from '../controls/Chip';

const getAppearance = ({ isConnected, pendingConnection, batteryPercent }, isBatteryLow) => {
  if (pendingConnection) return { labelKey: 'connecting', icon: 'bluetooth', tone: 'warning' };
  if (!isConnected) return { labelKey: 'connect', icon: 'bluetooth-off' };
  const labelKey = batteryPercent === null ? 'connected' : 'battery';
  return isBatteryLow
    ? { labelKey, icon: 'battery-alert-variant-outline', tone: 'warning' }
    : { labelKey, icon: 'bluetooth-connect', tone: 'matched' };
};

/** The reader's status in a page header. It opens the Reader page. `isShort` leaves room for an action. */
export const ReaderChip = ({ isShort = false }) => {
  const { t } = useTranslation('reader');
  const navigation = useNavigation();
  const isNarrowScreen = useIsNarrowScreen();
  const readerState = useSelector(selectReaderState);
  const { labelKey, ...appearance } = getAppearance(readerState, useSelector(selectIsBatteryLow));
  const values = { batteryPercent: readerState.batteryPercent };
  const label = t(`chip.${labelKey}`, values);

  const getVisibleLabel = () => {
    if (isShort && isNarrowScreen) return null;
    return isShort || isNarrowScreen ? t(`shortChip.${labelKey}`, values) : label;
  };

  return (
    <Chip
      {...appearance}
      aria-label={label}
      label={getVisibleLabel()}
      onPress={() => navigation.navigate(ROUTE.READER)}
    />
  );
};
