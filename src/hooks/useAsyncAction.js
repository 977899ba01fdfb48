import { useCallback, useEffect, useRef, useState } from 'react';

import { throttleProgress } from './throttleProgress';

const IDLE_STATE = { isRunning: false, progress: null, error: null };

/**
 * Tracks work that the user starts. `run(options => …)` passes `{ signal, onProgress }` to the
 * callback, ignores a call while another is running, and stores a failure in `error`.
 * `cancel()` and unmounting abort the signal.
 */
export const useAsyncAction = () => {
  const [state, setState] = useState(IDLE_STATE);
  const controllerRef = useRef(null);

  const run = useCallback(async callback => {
    if (controllerRef.current) return;
    const controller = new AbortController();
    controllerRef.current = controller;
    const onProgress = throttleProgress(progress =>
      setState(current => ({ ...current, progress }))
    );

    setState({ ...IDLE_STATE, isRunning: true });
    try {
      await callback({ signal: controller.signal, onProgress });
      setState(IDLE_STATE);
    } catch (error) {
      setState({ ...IDLE_STATE, error: controller.signal.aborted ? null : error });
    } finally {
      controllerRef.current = null;
    }
  }, []);

  const cancel = useCallback(() => controllerRef.current?.abort(), []);
  const clearError = useCallback(() => setState(current => ({ ...current, error: null })), []);

  useEffect(() => cancel, [cancel]);

  return { ...state, run, cancel, clearError };
};
