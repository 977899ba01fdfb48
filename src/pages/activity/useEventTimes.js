import { useSelector } from 'react-redux';

import { getLogTime } from '../../domain/activity';
import { selectClockOffsetMs } from '../../selectors/recordSelectors';

/** Returns a function that gives the times of an event on this phone's clock. */
export const useEventTimes = () => {
  const clockOffsetMs = useSelector(selectClockOffsetMs);
  return event => ({
    occurredAt: event.occurredAt - clockOffsetMs,
    logTime: getLogTime(event) - clockOffsetMs,
  });
};
