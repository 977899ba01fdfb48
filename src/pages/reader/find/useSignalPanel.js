import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';

import { getProximityLevel, getSignalPercent } from '../../../domain/signalStrength';
import { useHasScanAccess } from '../../../hooks';
import { ROUTE } from '../../../navigation/routes';
import {
  selectIsReaderConnected,
  selectIsReaderConnecting,
} from '../../../selectors/readerSelectors';
import { selectSettings } from '../../../selectors/settingsSelectors';
import { useSignalFeedback } from './useSignalFeedback';
import { useTagSearch } from './useTagSearch';

/** Runs a `useTagSearch` with its feedback, and returns its `getFind` and a `SignalPanel`'s props. */
export const useSignalPanel = ({ epc, countedEpcs, power, isFound = false }) => {
  const { t } = useTranslation('find');
  const navigation = useNavigation();
  const isConnected = useSelector(selectIsReaderConnected);
  const isConnecting = useSelector(selectIsReaderConnecting);
  const hasAccess = useHasScanAccess();
  const isEnabled = hasAccess && isConnected && !isFound;
  const search = useTagSearch({ epc, countedEpcs, powerDbm: power.valueDbm, isEnabled });
  const { rssi, error } = search;
  useSignalFeedback(rssi, useSelector(selectSettings));

  const getStatus = () => {
    if (isFound) return 'found';
    if (!hasAccess) return 'noAccess';
    if (!isConnected) return isConnecting ? 'starting' : 'noReader';
    if (error) return 'stopped';
    if (!search.isSearching) return 'starting';
    return rssi === null ? 'noSignal' : getProximityLevel(getSignalPercent(rssi));
  };
  const status = getStatus();

  const actionsByStatus = {
    noAccess: {
      label: t('scanning:actions.subscribe'),
      onPress: () => navigation.navigate(ROUTE.SUBSCRIPTION),
    },
    noReader: { label: t('chooseReader'), onPress: () => navigation.navigate(ROUTE.READER) },
    stopped: { label: t('common:actions.retry'), onPress: search.restart },
  };

  return {
    getFind: search.getFind,
    panelProps: { status, rssi, error, action: actionsByStatus[status] },
  };
};
