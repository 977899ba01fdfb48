import { useIsFocused } from '@react-navigation/native';
import { useMemo, useState } from 'react';
import { useSelector } from 'react-redux';

import { listCombinableSessions } from '../../domain/carryOver';
import { useCurrentTime } from '../../hooks';
import { selectFinishedSessions } from '../../selectors/recordSelectors';
import { CombineSelection } from './CombineSelection';
import { SessionHistory } from './SessionHistory';

export const SessionsPage = () => {
  const isFocused = useIsFocused();
  const now = useCurrentTime();
  const sessions = useSelector(selectFinishedSessions);
  const listsById = useSelector(state => state.stockLists);
  const [isSelecting, setIsSelecting] = useState(false);

  const combinableSessions = useMemo(
    () => listCombinableSessions(sessions, now).filter(({ listId }) => listsById[listId]),
    [listsById, now, sessions]
  );
  const canCombine = combinableSessions.length > 0;
  if (isSelecting && !(canCombine && isFocused)) setIsSelecting(false);

  return isSelecting ? (
    <CombineSelection sessions={combinableSessions} onClose={() => setIsSelecting(false)} />
  ) : (
    <SessionHistory
      sessions={sessions}
      onCombine={canCombine ? () => setIsSelecting(true) : null}
    />
  );
};
