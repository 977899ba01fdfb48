import { useIsFocused, useNavigation } from '@react-navigation/native';
import { useCallback, useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { useDispatch, useSelector } from 'react-redux';

import { releaseScanSession, resumeScanSession } from '../../actions/sessionActions';
import { SESSION_STATUS } from '../../domain/records';
import { useAsyncData } from '../../hooks';
import { ROUTE } from '../../navigation/routes';
import { selectScanSession } from '../../selectors/recordSelectors';
import { LoadingState } from '../../widgets';
import { GatePage } from './GatePage';
import { ScanView } from './ScanView';
import { SessionError } from './SessionError';
import { useOpenSession } from './useOpenSession';

/** Replaces this page, and also the outdated Results that a recount was started from. */
const openResults = (navigation, sessionId) => {
  const earlierRoutes = navigation
    .getState()
    .routes.filter(({ name }) => name !== ROUTE.SCAN_SESSION && name !== ROUTE.RESULTS);
  navigation.reset({
    index: earlierRoutes.length,
    routes: [...earlierRoutes, { name: ROUTE.RESULTS, params: { sessionId, isEditable: true } }],
  });
};

/** Shows the session `sessionId` while it is open, and leaves once it is finished or discarded. */
export const OpenSessionLoader = ({ sessionId }) => {
  const { t } = useTranslation('scanning');
  const dispatch = useDispatch();
  const navigation = useNavigation();
  const isFocused = useIsFocused();
  const { session, progress } = useOpenSession(sessionId);
  const storedStatus = useSelector(state => selectScanSession(state, sessionId)?.status);

  const loading = useAsyncData(
    useCallback(task => dispatch(resumeScanSession(sessionId, task)), [dispatch, sessionId])
  );
  const shouldLeave = isFocused && !session && !loading.isLoading && !loading.error;

  useEffect(() => {
    if (!shouldLeave) return;
    if (storedStatus === SESSION_STATUS.FINISHED) {
      openResults(navigation, sessionId);
    } else {
      navigation.goBack();
    }
  }, [navigation, sessionId, shouldLeave, storedStatus]);

  useEffect(
    () => () => {
      dispatch(releaseScanSession(sessionId));
    },
    [dispatch, sessionId]
  );

  if (session) return <ScanView session={session} progress={progress} isFocused={isFocused} />;

  return (
    <GatePage>
      {loading.error ? <SessionError error={loading.error} onRetry={loading.reload} /> : null}
      {loading.isLoading ? (
        <LoadingState message={t('preparing')} progress={loading.progress} />
      ) : null}
    </GatePage>
  );
};
