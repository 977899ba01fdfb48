import { useEffect, useState } from 'react';

import { useServices } from './useServices';

/** Tells whether the app is in the foreground, where it is taken to be on mount. */
export const useIsAppActive = () => {
  const { appState } = useServices();
  const [isAppActive, setIsAppActive] = useState(true);
  useEffect(() => appState.onChange(setIsAppActive), [appState]);
  return isAppActive;
};
