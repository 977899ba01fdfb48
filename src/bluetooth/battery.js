import { AppError } from '../domain/AppError';
import { READER_ERROR } from './errors';

const FAULT_MILLIVOLTS = 0xffff;
// The voltage recovers a little after each load. A smaller rise than this is not charging.
const MIN_RISE_PERCENT = 5;

// Points of the vendor's discharge curves. A transmitting reader has a lower voltage.
const IDLE_CURVE = {
  millivolts: [2982, 3362, 3457, 3584, 3652, 3732, 3774, 3901, 4011, 4212],
  percents: [0, 5, 11, 25, 36, 45, 58, 73, 84, 100],
};
const READING_CURVE = {
  millivolts: [3135, 3251, 3399, 3484, 3584, 3637, 3711, 3816, 3937, 4106],
  percents: [0, 2, 15, 27, 39, 51, 63, 76, 88, 100],
};

export const getBatteryPercent = (batteryMillivolts, isReading) => {
  const { millivolts, percents } = isReading ? READING_CURVE : IDLE_CURVE;
  const upperIndex = millivolts.findIndex(value => value > batteryMillivolts);
  if (upperIndex === -1) return 100;
  if (upperIndex === 0) return 0;

  const lowerIndex = upperIndex - 1;
  const slope =
    (percents[upperIndex] - percents[lowerIndex]) /
    (millivolts[upperIndex] - millivolts[lowerIndex]);
  return Math.floor(percents[lowerIndex] + slope * (batteryMillivolts - millivolts[lowerIndex]));
};

/** Returns a function that takes each voltage reading, and reports only what has changed. */
export const createBatteryMonitor = ({ onChange, onFault }) => {
  let reportedPercent = Infinity;
  let previousMillivolts = null;

  return (millivolts, isReading) => {
    const isRepeat = millivolts === previousMillivolts;
    previousMillivolts = millivolts;
    if (isRepeat) return;
    if (millivolts === FAULT_MILLIVOLTS) {
      onFault(new AppError(READER_ERROR.BATTERY_FAULT, 'The battery voltage reading is 0xFFFF'));
      return;
    }

    const percent = getBatteryPercent(millivolts, isReading);
    if (percent >= reportedPercent && percent < reportedPercent + MIN_RISE_PERCENT) return;
    reportedPercent = percent;
    onChange(percent);
  };
};
