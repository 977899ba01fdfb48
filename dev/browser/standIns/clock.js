import { createEvent } from '../../../src/tasks';

/** A clock that runs at the dev server's offset from real time. */
export const createClock = async devApi => {
  const changeEvent = createEvent();
  // The preview also starts while the dev server is down.
  let offsetMs = await devApi.get('/clock').then(
    ({ data }) => data.offsetMs,
    () => 0
  );

  return {
    getTime: () => Date.now() + offsetMs,
    onChange: changeEvent.subscribe,

    /** Moves this clock and the server's. Pass 0 to adopt a move that another page made. */
    advanceTime: async advanceMs => {
      const { data } = await devApi.post('/clock', { advanceMs });
      offsetMs = data.offsetMs;
      changeEvent.emit();
    },
  };
};
