export {
  CANCELLED_CODE,
  createYieldFunction,
  forEachInBatches,
  throwIfCancelled,
  waitForTimeout,
} from './batches';
export { createEvent } from './events';
export { reportForegroundWork, waitForIdleForeground } from './priority';
export { subscribeToReconnection } from './reconnection';
export { StepRunner } from './StepRunner';
