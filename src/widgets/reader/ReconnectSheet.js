import { useNavigation } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useDispatch, useSelector } from 'react-redux';

import { disconnectReader, reconnectReader } from '../../actions/readerActions';
import { READER_ERROR } from '../../bluetooth';
import { useFormatters, useServices } from '../../hooks';
import { ROUTE } from '../../navigation/routes';
import { linkLossDismissed } from '../../reducers/readerReducer';
import { selectReaderState } from '../../selectors/readerSelectors';
import { Button } from '../controls/Button';
import { Typography } from '../display/Typography';
import { Banner } from '../feedback/Banner';
import { BottomSheet } from '../sheets/BottomSheet';

/** Says what to switch on: the phone's Bluetooth while that is off, and otherwise the reader. */
const ReconnectInstruction = () => {
  const { t } = useTranslation('reader');
  const { reader } = useServices();
  const [isBluetoothOn, setIsBluetoothOn] = useState(null);
  useEffect(() => reader.onBluetoothChange(setIsBluetoothOn), [reader]);
  if (isBluetoothOn === null) return null;

  return (
    <Typography aria-live="polite" color="textMuted">
      {t(isBluetoothOn ? 'reconnect.instruction' : 'errors.bluetooth_off')}
    </Typography>
  );
};

/**
 * Opens when the link is lost, and stays until the reader is back or the user closes it.
 * `children` say what became of the work that was interrupted.
 */
export const ReconnectSheet = ({ children }) => {
  const { t } = useTranslation('reader');
  const { formatError } = useFormatters();
  const navigation = useNavigation();
  const dispatch = useDispatch();
  const { isLinkLost, pendingConnection, connectionError } = useSelector(selectReaderState);

  const chooseAnotherReader = () => {
    dispatch(disconnectReader());
    navigation.navigate(ROUTE.READER);
  };

  return (
    <BottomSheet
      isOpen={isLinkLost}
      onClose={() => dispatch(linkLossDismissed())}
      title={t('reconnect.title')}
      icon="bluetooth-off"
      tone="warning"
      footer={
        <>
          <Button
            icon="bluetooth-connect"
            label={t('reconnect.action')}
            onPress={() => dispatch(reconnectReader())}
          />
          <Button
            variant="secondary"
            label={t('reconnect.chooseAnother')}
            onPress={chooseAnotherReader}
          />
        </>
      }
    >
      {children}
      <ReconnectInstruction />
      {pendingConnection ? (
        <Banner
          aria-live="polite"
          icon="autorenew"
          message={t('reconnect.attempt', { replace: pendingConnection })}
        />
      ) : null}
      {connectionError && connectionError.code !== READER_ERROR.BLUETOOTH_OFF ? (
        <Banner aria-live="polite" message={formatError(connectionError)} />
      ) : null}
    </BottomSheet>
  );
};
