import { useSelector } from 'react-redux';

import { useServices } from '../../hooks';
import { selectScanProgress } from '../../selectors/scanSelectors';

/**
 * Returns the scanner's mutable `session` and its latest `progress`, or `null` for both unless
 * `sessionId` is open. Each change to the session produces a new `progress`, and so a render.
 */
export const useOpenSession = sessionId => {
  const { scanner } = useServices();
  const progress = useSelector(state => selectScanProgress(state, sessionId));
  return { progress, session: progress && scanner.getSession(sessionId) };
};
