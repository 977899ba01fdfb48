import { useSelector } from 'react-redux';

import { listUnsettledEvents } from '../../domain/listState';
import { selectHiddenLosses } from '../../selectors/activitySelectors';
import { selectFinishedSessions } from '../../selectors/recordSelectors';

/** Returns the events that took a loss of `list` out of sight since its last whole-file check. */
export const useHiddenLosses = list => {
  const sessions = useSelector(selectFinishedSessions);
  const events = useSelector(state => selectHiddenLosses(state, list.id));
  return listUnsettledEvents(events, sessions, list);
};
