import { useSelector } from 'react-redux';

import { selectStockList } from '../selectors/recordSelectors';

/** Returns the current name of a session's list, or the session's copy once the list is deleted. */
export const useListName = session =>
  useSelector(state => selectStockList(state, session?.listId)?.name) ?? session?.listName;
