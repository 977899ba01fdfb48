import { useCallback, useState } from 'react';
import { useDispatch } from 'react-redux';

import { useAsyncData } from '../../hooks';

/**
 * Runs the thunk `loadHints` once, when `isNeeded` first holds, and returns its map by EPC or
 * `null`. It reads other sessions or lists, so an edit of this session does not repeat it.
 */
export const useResultHints = (loadHints, { session, results, isNeeded }) => {
  const dispatch = useDispatch();
  const [input, setInput] = useState(null);
  if (isNeeded && !input) setInput({ session, results });

  const loadData = useCallback(
    ({ signal }) => input && dispatch(loadHints(input, { signal })),
    [dispatch, input, loadHints]
  );
  return useAsyncData(loadData).data;
};
