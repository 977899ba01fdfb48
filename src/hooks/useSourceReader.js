import { useState } from 'react';
import { useDispatch } from 'react-redux';

import { readFileSource } from '../actions/importActions';
import { useAsyncAction } from './useAsyncAction';
import { useServices } from './useServices';

/**
 * A `useAsyncAction` that also has `runWithPickedFile((source, task) => …)`. It does not count as
 * running while the file picker is open.
 */
export const useSourceReader = () => {
  const dispatch = useDispatch();
  const { files } = useServices();
  const action = useAsyncAction();
  const [isPicking, setIsPicking] = useState(false);

  const runWithPickedFile = handleSource =>
    action.run(async task => {
      setIsPicking(true);
      const file = await files.pickFile().finally(() => setIsPicking(false));
      if (file) await handleSource(await dispatch(readFileSource(file, task)), task);
    });

  return { ...action, isRunning: action.isRunning && !isPicking, runWithPickedFile };
};
