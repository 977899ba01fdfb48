import { useIsFocused } from '@react-navigation/native';
import { useMemo, useState } from 'react';
import { useSelector } from 'react-redux';

import { listCombinableSessions } from '../../domain/carryOver';
import { useCurrentTime } from '../../hooks';
import { selectFinishedSessions } from '../../selectors/recordSelectors';
import { CombineSelection } from './CombineSelection';
import { ListFilterChip } from './ListFilterChip';
import { SessionHistory } from './SessionHistory';

/** Returns the lists that `sessions` are of, deleted ones included, most recently checked first. */
const listCheckedLists = (sessions, listsById) => {
  const namesById = new Map();
  for (const { listId, listName } of sessions) {
    if (!namesById.has(listId)) namesById.set(listId, listsById[listId]?.name ?? listName);
  }
  return [...namesById].map(([id, name]) => ({ id, name }));
};

/** The optional route parameter `listId` filters the sessions, for as long as the list has any. */
export const SessionsPage = ({ route, navigation }) => {
  const isFocused = useIsFocused();
  const now = useCurrentTime();
  const allSessions = useSelector(selectFinishedSessions);
  const listsById = useSelector(state => state.stockLists);
  const [isSelecting, setIsSelecting] = useState(false);

  const lists = useMemo(() => listCheckedLists(allSessions, listsById), [allSessions, listsById]);
  const canFilter = lists.length > 1;
  const listId = (canFilter && lists.find(({ id }) => id === route.params?.listId)?.id) || null;
  const sessions = useMemo(
    () => allSessions.filter(session => listId === null || session.listId === listId),
    [allSessions, listId]
  );
  const combinableSessions = useMemo(
    () => listCombinableSessions(sessions, now).filter(session => listsById[session.listId]),
    [listsById, now, sessions]
  );
  const canCombine = combinableSessions.length > 0;
  if (isSelecting && !(canCombine && isFocused)) setIsSelecting(false);

  if (isSelecting) {
    return <CombineSelection sessions={combinableSessions} onClose={() => setIsSelecting(false)} />;
  }
  const changeList = id => navigation.setParams({ listId: id });
  return (
    <SessionHistory
      sessions={sessions}
      filterChip={
        canFilter ? <ListFilterChip lists={lists} listId={listId} onChange={changeList} /> : null
      }
      onCombine={canCombine ? () => setIsSelecting(true) : null}
    />
  );
};
