import { useCallback, useState } from 'react';

import { useAsyncData, useServices } from '../../hooks';

/**
 * Runs `loadHints` once, when `isNeeded` first holds, and returns its result or
 * `null`. It reads other sessions or lists, so an edit of this session does not repeat it.
 */
export const useResultHints = (loadHints, { session, results, isNeeded }) => {
  const services = useServices();
  const [input, setInput] = useState(null);
  if (isNeeded && !input) setInput({ session, results });

  const loadData = useCallback(
    ({ signal }) => input && loadHints(services, input, { signal }),
    [input, loadHints, services]
  );
  return useAsyncData(loadData).data;
};
