import { useTranslation } from 'react-i18next';
import { useDispatch, useSelector } from 'react-redux';

import { faultChanged } from '../../reducers/readerReducer';
import { selectReaderFault } from '../../selectors/readerSelectors';
import { ErrorBanner } from '../feedback/ErrorBanner';

/** Shows the fault that stopped the reader, until it reads again or reconnects. */
export const ReaderFaultBanner = () => {
  const { t } = useTranslation('reader');
  const dispatch = useDispatch();

  return (
    <ErrorBanner
      error={useSelector(selectReaderFault)}
      title={t('faultTitle')}
      action={{ label: t('common:actions.dismiss'), onPress: () => dispatch(faultChanged(null)) }}
    />
  );
};
