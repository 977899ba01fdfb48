import EventEmitter from 'eventemitter3';

/** Returns one event. Its `subscribe(listener)` returns the function that unsubscribes. */
export const createEvent = () => {
  const emitter = new EventEmitter();
  return {
    emit: payload => emitter.emit('event', payload),
    subscribe: listener => {
      emitter.on('event', listener);
      return () => {
        emitter.off('event', listener);
      };
    },
  };
};
