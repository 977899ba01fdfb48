import { useCallback, useMemo, useReducer, useState } from 'react';
import { useSelector } from 'react-redux';

import { useAsyncData, useReconnection, useServices } from '../../hooks';
import { listCoveringSessions, loadHistoryEntry } from '../../results';
import { selectFinishedSessions } from '../../selectors/recordSelectors';
import { RESULTS_OFFLINE_CODE } from '../../sync';

const getRevisionKey = ({ id, revision }) => `${id}/${revision}`;

/**
 * Loads what each session found of an item, from the results on this phone first. The `entry` of a
 * step is `undefined` until it is loaded, and stays so after a failure, which is `error`.
 */
export const useItemHistory = ({ listId, sessionId, itemEpc, itemRows }) => {
  const services = useServices();
  const allSessions = useSelector(selectFinishedSessions);
  const sessions = useMemo(
    () => listCoveringSessions(allSessions, { listId, itemRows, sessionId }),
    [allSessions, itemRows, listId, sessionId]
  );
  const [entriesByKey] = useState(() => new Map());
  const [, showNewEntry] = useReducer(count => count + 1, 0);

  const loadEntries = useCallback(
    async ({ signal }) => {
      const isStored = ({ id }) => services.resultRepository.hasResults(id);
      const queue = [...sessions.filter(isStored), ...sessions.filter(other => !isStored(other))];
      let firstError = null;
      for (const session of queue) {
        const key = getRevisionKey(session);
        if (entriesByKey.has(key)) continue;
        try {
          entriesByKey.set(key, await loadHistoryEntry(services, session.id, itemEpc, { signal }));
          showNewEntry();
        } catch (error) {
          if (signal.aborted || error.code === RESULTS_OFFLINE_CODE) throw error;
          firstError ??= error;
        }
      }
      if (firstError) throw firstError;
    },
    [entriesByKey, itemEpc, services, sessions]
  );
  const { error, isLoading, reload } = useAsyncData(loadEntries);
  const isOffline = error?.code === RESULTS_OFFLINE_CODE;
  useReconnection(isOffline, reload);

  const steps = sessions
    .map(session => ({ session, entry: entriesByKey.get(getRevisionKey(session)) }))
    .filter(({ entry }) => entry !== null);
  return { steps, error, isOffline, isLoading, reload };
};
