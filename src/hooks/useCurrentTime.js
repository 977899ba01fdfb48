import { useEffect, useState } from 'react';

import { useServices } from './useServices';

const MINUTE_MS = 60000;

/** Returns the time in milliseconds, updated on each minute and when the clock jumps. */
export const useCurrentTime = () => {
  const { clock } = useServices();
  const [time, setTime] = useState(() => clock.getTime());

  useEffect(() => {
    const updateTime = () => setTime(clock.getTime());
    const timer = setTimeout(updateTime, MINUTE_MS - (time % MINUTE_MS));
    const unsubscribe = clock.onChange(updateTime);
    return () => {
      clearTimeout(timer);
      unsubscribe();
    };
  }, [clock, time]);

  return time;
};
