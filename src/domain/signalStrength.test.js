import {
  createSignalFilter,
  getProximityLevel,
  getPulseIntervalMs,
  getSignalPercent,
} from './signalStrength';

const createFilterAt = rssi => {
  const filter = createSignalFilter();
  filter.addRead(rssi);
  filter.takeSample(0);
  return filter;
};

it.each([
  [-95, 0],
  [-80, 0],
  [-55, 50],
  [-38, 84],
  [-30, 100],
  [-22, 100],
])('maps %d dBm to %d percent', (rssi, expectedPercent) => {
  expect(getSignalPercent(rssi)).toBe(expectedPercent);
});

it.each([
  [0, 'far'],
  [25, 'nearby'],
  [79, 'close'],
  [80, 'veryClose'],
])('classifies %d percent as %s', (percent, expectedLevel) => {
  expect(getProximityLevel(percent)).toBe(expectedLevel);
});

it('shortens the pulse interval as the signal rises', () => {
  expect([0, 50, 100].map(getPulseIntervalMs).map(Math.round)).toEqual([1000, 316, 100]);
});

describe('createSignalFilter', () => {
  it('has no signal before the first read', () => {
    expect(createSignalFilter().takeSample(0)).toBeNull();
  });

  it('moves part of the way towards the strongest new read', () => {
    const filter = createFilterAt(-60);

    [-70, -40, -65].forEach(filter.addRead);

    expect(filter.takeSample(100)).toBe(-52);
  });

  it('holds its value through a short gap', () => {
    expect(createFilterAt(-60).takeSample(1400)).toBe(-60);
  });

  it('falls to no signal when the reads stop', () => {
    expect(createFilterAt(-60).takeSample(1500)).toBeNull();
  });
});
