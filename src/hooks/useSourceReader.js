import { useState } from 'react';

import { useAsyncAction } from './useAsyncAction';
import { useServices } from './useServices';

/**
 * A `useAsyncAction` that also has `runWithPickedFile((source, options) => …)`. It does not count as
 * running while the file picker is open.
 */
export const useSourceReader = () => {
  const { files, sourceReader } = useServices();
  const action = useAsyncAction();
  const [isPicking, setIsPicking] = useState(false);

  const runWithPickedFile = handleSource =>
    action.run(async options => {
      setIsPicking(true);
      const file = await files.pickFile().finally(() => setIsPicking(false));
      if (file) await handleSource(await sourceReader.readFile(file, options), options);
    });

  return { ...action, isRunning: action.isRunning && !isPicking, runWithPickedFile };
};
