export {
  CANCELLED_CODE,
  createYieldFunction,
  forEachInBatches,
  throwIfCancelled,
  waitForTimeout,
} from './batches';
export { createEvent } from './events';
export { StepRunner } from './StepRunner';
