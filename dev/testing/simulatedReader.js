import { Reader } from '../../src/bluetooth';
import { createReaderSimulation, SIMULATED_DEVICES } from '../reader';

const MAX_TIMER_COUNT = 5000;

/** Advances Jest's fake timers until `promise` settles, and returns it. */
export const advanceUntilSettled = async promise => {
  let isSettled = false;
  const markSettled = () => {
    isSettled = true;
  };
  promise.then(markSettled, markSettled);

  await jest.advanceTimersByTimeAsync(0);
  for (let timerCount = 0; !isSettled; timerCount += 1) {
    if (timerCount === MAX_TIMER_COUNT) {
      throw new Error(`promise is still pending after ${MAX_TIMER_COUNT} timers`);
    }
    await jest.advanceTimersToNextTimerAsync();
  }
  return promise;
};

/** Returns an array that receives the argument of each later event. */
export const recordEvents = subscribe => {
  const events = [];
  subscribe(event => events.push(event));
  return events;
};

export const createSimulatedReader = simulationOptions => {
  const simulation = createReaderSimulation(simulationOptions);
  return { simulation, reader: new Reader(simulation) };
};

/** Requires fake timers. */
export const connectSimulatedReader = async (modelId, simulationOptions) => {
  const { simulation, reader } = createSimulatedReader(simulationOptions);
  await advanceUntilSettled(reader.connect(SIMULATED_DEVICES[modelId].id));
  return { simulation, reader };
};
