import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useDispatch, useSelector } from 'react-redux';

import { disconnectReader, reconnectReader } from '../../actions/readerActions';
import { useFormatters } from '../../hooks';
import { ROUTE } from '../../navigation/routes';
import { linkLossDismissed } from '../../reducers/readerReducer';
import { selectReaderState } from '../../selectors/readerSelectors';
import { Button } from '../controls/Button';
import { Span } from '../display/Span';
import { Typography } from '../display/Typography';
import { Banner } from '../feedback/Banner';
import { BottomSheet } from '../sheets/BottomSheet';

const SavedTagsMessage = ({ tagCount }) => {
  const { t } = useTranslation('reader');
  // `Trans` would hide the text from `Typography`, which sets the line height by script.
  const [before, emphasized, after] = t('reconnect.saved', { count: tagCount }).split(/<\/?b>/);
  return (
    <Typography color="textMuted">
      {before}
      <Span>{emphasized}</Span>
      {after} {t('reconnect.instruction')}
    </Typography>
  );
};

/**
 * Opens when the link is lost, and stays until the reader is back or the user closes it.
 *
 * @param {{ tagCount?: number }} props The number of tags that the paused check has read.
 */
export const ReconnectSheet = ({ tagCount = 0 }) => {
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
      {tagCount > 0 ? (
        <SavedTagsMessage tagCount={tagCount} />
      ) : (
        <Typography color="textMuted">{t('reconnect.instruction')}</Typography>
      )}
      {pendingConnection ? (
        <Banner
          aria-live="polite"
          icon="autorenew"
          message={t('reconnect.attempt', { replace: pendingConnection })}
        />
      ) : null}
      {connectionError ? (
        <Banner aria-live="polite" message={formatError(connectionError)} />
      ) : null}
    </BottomSheet>
  );
};
