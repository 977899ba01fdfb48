import { useIsFocused, useNavigation } from '@react-navigation/native';
import { useCallback, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';

import { useAsyncData, useServices } from '../../hooks';
import { ITEMS_DAMAGED_CODE } from '../../scanning';
import { selectScanSession } from '../../selectors/recordSelectors';
import { LoadingState } from '../../widgets';
import { DamagedSession } from './DamagedSession';
import { openResults } from './openResults';
import { ScanStatusPage } from './ScanStatusPage';
import { ScanView } from './ScanView';
import { SessionError } from './SessionError';
import { useOpenSession } from './useOpenSession';

/** Shows the session `sessionId` while it is open, and leaves once it is finished or discarded. */
export const OpenSessionLoader = ({ sessionId }) => {
  const { t } = useTranslation('scanning');
  const { scanner } = useServices();
  const navigation = useNavigation();
  const isFocused = useIsFocused();
  const snapshot = useOpenSession(sessionId);
  const hasResults = useSelector(state => Boolean(selectScanSession(state, sessionId)));
  const [usesCurrentItems, setUsesCurrentItems] = useState(false);

  const loading = useAsyncData(
    useCallback(
      options =>
        usesCurrentItems
          ? scanner.resumeWithCurrentItems(sessionId, options)
          : scanner.resumeSession(sessionId, options),
      [scanner, sessionId, usesCurrentItems]
    )
  );
  const shouldLeave = isFocused && !snapshot && !loading.isLoading && !loading.error;

  useEffect(() => {
    if (!shouldLeave) return;
    if (hasResults) openResults(navigation, sessionId);
    else navigation.goBack();
  }, [hasResults, navigation, sessionId, shouldLeave]);

  useEffect(
    () => () => {
      scanner.releaseSession(sessionId);
    },
    [scanner, sessionId]
  );

  if (snapshot) return <ScanView snapshot={snapshot} isFocused={isFocused} />;
  if (loading.error?.code === ITEMS_DAMAGED_CODE) {
    return <DamagedSession onUseCurrentItems={() => setUsesCurrentItems(true)} />;
  }

  return (
    <ScanStatusPage>
      {loading.error ? <SessionError error={loading.error} onRetry={loading.reload} /> : null}
      {loading.isLoading ? (
        <LoadingState message={t('preparing')} progress={loading.progress} />
      ) : null}
    </ScanStatusPage>
  );
};
