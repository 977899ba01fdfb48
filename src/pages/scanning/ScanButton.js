import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { useDispatch, useSelector } from 'react-redux';

import { startScan } from '../../actions/scanActions';
import { useHasScanAccess, useIsScanning, useServices } from '../../hooks';
import { ROUTE } from '../../navigation/routes';
import { selectIsReaderConnected, selectIsReaderConnecting } from '../../selectors/readerSelectors';
import { Button } from '../../widgets';

/** Start or Pause. While something prevents a start, it leads to the screen that resolves it. */
export const ScanButton = memo(({ variant }) => {
  const { t } = useTranslation('scanning');
  const dispatch = useDispatch();
  const { scanner } = useServices();
  const navigation = useNavigation();
  const hasAccess = useHasScanAccess();
  const isScanning = useIsScanning();
  const isConnected = useSelector(selectIsReaderConnected);
  const isConnecting = useSelector(selectIsReaderConnecting);

  if (isScanning) {
    return (
      <Button
        variant={variant}
        icon="pause"
        label={t('actions.pause')}
        onPress={() => scanner.pause()}
      />
    );
  }
  if (!hasAccess) {
    return (
      <Button
        variant={variant}
        label={t('actions.subscribe')}
        onPress={() => navigation.navigate(ROUTE.SUBSCRIPTION)}
      />
    );
  }
  if (!isConnected) {
    return (
      <Button
        variant={variant}
        icon="bluetooth"
        label={t(isConnecting ? 'actions.connecting' : 'actions.connect')}
        isLoading={isConnecting}
        onPress={() => navigation.navigate(ROUTE.READER)}
      />
    );
  }
  return (
    <Button
      variant={variant}
      icon="play"
      label={t('actions.start')}
      onPress={() => dispatch(startScan())}
    />
  );
});
