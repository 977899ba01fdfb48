import { useNavigation } from '@react-navigation/native';
import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';

import { useAsyncData, useHasScanAccess, useServices } from '../../hooks';
import { recountWithoutScan } from '../../scanning';
import { selectScanSession } from '../../selectors/recordSelectors';
import { selectIsByLocation } from '../../selectors/settingsSelectors';
import { LoadingState } from '../../widgets';
import { SubscriptionRequired } from '../../widgets/subscription';
import { CarryOverReview } from './CarryOverReview';
import { openResults } from './openResults';
import { ScanStatusPage } from './ScanStatusPage';
import { SessionConflict } from './SessionConflict';
import { SessionError } from './SessionError';
import { usePrompt } from './usePrompt';

const selectListId = (state, { listId, sourceSessionIds }) =>
  listId ?? selectScanSession(state, sourceSessionIds[0])?.listId;

const SessionCreator = ({ request }) => {
  const { t } = useTranslation('scanning');
  const { scanner } = useServices();
  const navigation = useNavigation();
  const { prompt, ask } = usePrompt();
  const isByLocation = useSelector(state =>
    selectIsByLocation(state, selectListId(state, request))
  );

  const createSession = useCallback(
    async options => {
      const confirmReview = review => ask(review, options.signal);
      const fullRequest = { ...request, isByLocation, confirmReview };
      const { sessionId, isFinished } = request.isUpdate
        ? await recountWithoutScan(scanner, fullRequest, options)
        : { sessionId: await scanner.createSession(fullRequest, options) };
      if (options.signal.aborted) return;
      if (isFinished) openResults(navigation, sessionId);
      else navigation.replaceParams({ sessionId });
    },
    [ask, isByLocation, navigation, request, scanner]
  );
  const { error, progress, reload } = useAsyncData(createSession);

  if (prompt) return <CarryOverReview review={prompt.question} onConfirm={prompt.answer} />;

  if (error?.code === 'scan_session_conflict') {
    const { sessionId } = error.details;
    return (
      <SessionConflict
        onResume={() => navigation.replaceParams({ sessionId })}
        onReplace={() => navigation.setParams({ replacedSessionId: sessionId })}
      />
    );
  }

  return (
    <ScanStatusPage>
      {error ? (
        <SessionError error={error} onRetry={reload} />
      ) : (
        <LoadingState message={t('preparing')} progress={progress} />
      )}
    </ScanStatusPage>
  );
};

/** Creates the session that `request` describes, or shows what prevents it. */
export const NewSessionLoader = ({ request }) =>
  useHasScanAccess() ? (
    <SessionCreator request={request} />
  ) : (
    <ScanStatusPage>
      <SubscriptionRequired />
    </ScanStatusPage>
  );
