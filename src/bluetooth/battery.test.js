import { createBatteryMonitor, getBatteryPercent } from './battery';
import { READER_ERROR } from './errors';

const monitorVoltages = voltages => {
  const events = [];
  const handleVoltage = createBatteryMonitor({
    onChange: percent => events.push(percent),
    onFault: error => events.push(error.code),
  });
  voltages.forEach(millivolts => handleVoltage(millivolts, false));
  return events;
};

it.each([
  [4300, false, 100],
  [4011, false, 84],
  [3956, false, 78],
  [3584, false, 25],
  [3584, true, 39],
  [2900, false, 0],
])('converts %d mV with isReading %s to %d percent', (millivolts, isReading, expectedPercent) => {
  expect(getBatteryPercent(millivolts, isReading)).toBe(expectedPercent);
});

it('ignores the small rise of a resting battery', () => {
  expect(monitorVoltages([3901, 3921, 3774])).toEqual([73, 58]);
});

it('reports the rise of a charging battery', () => {
  expect(monitorVoltages([3774, 3901])).toEqual([58, 73]);
});

it('reports a lasting battery fault once', () => {
  expect(monitorVoltages([3901, 0xffff, 0xffff])).toEqual([73, READER_ERROR.BATTERY_FAULT]);
});
