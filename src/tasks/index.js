export {
  CANCELLED_CODE,
  createYieldFunction,
  forEachInBatches,
  throwIfCancelled,
  waitForTimeout,
} from './batches';
export { createEvent } from './events';
export { subscribeToReconnection } from './reconnection';
export { StepRunner } from './StepRunner';
