import { useCallback } from 'react';
import { useSelector } from 'react-redux';

import { AppError } from '../../domain/AppError';
import { indexCheck } from '../../exporter/counts';
import { useAsyncData, useServices } from '../../hooks';
import { selectStockList } from '../../selectors/recordSelectors';
import { StepRunner } from '../../tasks';

/** Loads the `CheckIndex` of `session`, and again when the session or its list changes. */
export const useCheckIndex = session => {
  const { listRepository, resultRepository } = useServices();
  const list = useSelector(state => selectStockList(state, session?.listId)) ?? null;

  const loadCheck = useCallback(
    async options => {
      if (!session) throw new AppError('counts_session_deleted', 'The session was deleted');
      const steps = new StepRunner(3, options);
      const results = await steps.runNext(step => resultRepository.loadResults(session.id, step));
      const items = await steps.runNext(
        step => list && listRepository.loadItems(list.snapshotId, step)
      );
      const sessions = resultRepository.listSessions();
      return steps.runNext(step => indexCheck({ session, sessions, results, list, items }, step));
    },
    [listRepository, resultRepository, session, list]
  );
  return useAsyncData(loadCheck);
};
