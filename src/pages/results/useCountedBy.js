import { useMemo } from 'react';
import { useSelector } from 'react-redux';

import { listOperatorNames } from '../../domain/sessionHistory';
import { selectFinishedSessions } from '../../selectors/recordSelectors';

/** Returns the names of all who counted for `session` or for its sources, or `null` for none. */
export const useCountedBy = session => {
  const sessions = useSelector(selectFinishedSessions);
  return useMemo(
    () => listOperatorNames(session, sessions).join(', ') || null,
    [session, sessions]
  );
};
