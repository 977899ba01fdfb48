import { useCallback, useEffect, useState } from 'react';

import { throttleProgress } from './throttleProgress';

/**
 * Calls `loadData({ signal, onProgress })` on mount and whenever it changes, so memoize it with
 * `useCallback`. The previous `data` stays available while the next load runs.
 */
export const useAsyncData = loadData => {
  const [state, setState] = useState({ data: null, error: null, isLoading: true, progress: null });
  const [attemptCount, setAttemptCount] = useState(0);

  useEffect(() => {
    const controller = new AbortController();
    const updateState = patch => {
      if (!controller.signal.aborted) setState(current => ({ ...current, ...patch }));
    };

    const runLoad = async () => {
      updateState({ error: null, isLoading: true, progress: null });
      try {
        const onProgress = throttleProgress(progress => updateState({ progress }));
        const data = await loadData({ signal: controller.signal, onProgress });
        updateState({ data, isLoading: false });
      } catch (error) {
        updateState({ data: null, error, isLoading: false });
      }
    };

    runLoad();
    return () => controller.abort();
  }, [loadData, attemptCount]);

  const reload = useCallback(() => setAttemptCount(count => count + 1), []);

  return { ...state, reload };
};
