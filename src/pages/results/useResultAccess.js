import { useRoute } from '@react-navigation/native';
import { useMemo } from 'react';
import { useSelector } from 'react-redux';

import { canCarryOver } from '../../domain/carryOver';
import { findSupersedingSession } from '../../domain/sessionHistory';
import { canEditResults } from '../../domain/sessions';
import { useCurrentTime } from '../../hooks';
import { selectFinishedSessions, selectStockList } from '../../selectors/recordSelectors';

/**
 * Returns what the user can do with the results of `session`. A page that was opened with
 * `isReadOnly` is not editable until the user continues the session.
 */
export const useResultAccess = session => {
  const { isReadOnly = false } = useRoute().params;
  const now = useCurrentTime();
  const hasList = useSelector(state => Boolean(selectStockList(state, session.listId)));
  const sessions = useSelector(selectFinishedSessions);
  const laterSession = useMemo(
    () => findSupersedingSession(session, sessions),
    [session, sessions]
  );
  const canEdit = canEditResults(session, { now, isSuperseded: Boolean(laterSession) });

  return {
    laterSession,
    isEditable: canEdit && !isReadOnly,
    canContinue: canEdit && isReadOnly,
    canRecount: hasList && !laterSession && canCarryOver(session, now),
  };
};
