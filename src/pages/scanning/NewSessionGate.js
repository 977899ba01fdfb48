import { useNavigation } from '@react-navigation/native';
import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';

import { createScanSession } from '../../actions/sessionActions';
import { useAsyncData } from '../../hooks';
import { LoadingState } from '../../widgets';
import { SubscriptionRequired } from '../../widgets/subscription';
import { GatePage } from './GatePage';
import { SessionConflict } from './SessionConflict';
import { SessionError } from './SessionError';
import { useHasScanAccess } from './useHasScanAccess';

const SessionCreator = ({ request }) => {
  const { t } = useTranslation('scanning');
  const dispatch = useDispatch();
  const navigation = useNavigation();

  const createSession = useCallback(
    async task => {
      const sessionId = await dispatch(createScanSession(request, task));
      if (!task.signal.aborted) navigation.replaceParams({ sessionId });
    },
    [dispatch, navigation, request]
  );
  const { error, progress, reload } = useAsyncData(createSession);

  if (error?.code === 'scan_session_conflict') {
    const { sessionId } = error.details;
    return (
      <SessionConflict
        sessionId={sessionId}
        onResume={() => navigation.replaceParams({ sessionId })}
        onReplace={() => navigation.setParams({ replacedSessionId: sessionId })}
      />
    );
  }

  return (
    <GatePage>
      {error ? (
        <SessionError error={error} onRetry={reload} />
      ) : (
        <LoadingState message={t('preparing')} progress={progress} />
      )}
    </GatePage>
  );
};

/** Creates the session that `request` describes, or shows what prevents it. */
export const NewSessionGate = ({ request }) =>
  useHasScanAccess() ? (
    <SessionCreator request={request} />
  ) : (
    <GatePage>
      <SubscriptionRequired />
    </GatePage>
  );
