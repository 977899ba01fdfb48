import throttle from 'lodash.throttle';

import { reportForegroundWork } from '../tasks';

const PROGRESS_INTERVAL_MS = 200;

/**
 * Limits the calls of `showProgress`, because each renders a page in time taken from the task. The
 * first call passes at once, and none is delivered after the task has ended.
 */
export const throttleProgress = showProgress => {
  const showThrottled = throttle(showProgress, PROGRESS_INTERVAL_MS, { trailing: false });
  return fraction => {
    reportForegroundWork();
    showThrottled(fraction);
  };
};
