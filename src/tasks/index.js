export {
  CANCELLED_CODE,
  createCheckpoint,
  forEachInBatches,
  scaleProgress,
  throwIfCancelled,
  waitForTimeout,
} from './batches';
export { createEvent } from './events';
