import { renderHook } from '@testing-library/react-native';

import { ServicesContext } from '../../../hooks';
import { useSignalFeedback } from './useSignalFeedback';

const ALL_ON = { isFindSoundOn: true, isFindVibrationOn: true };

const renderFeedback = (settings = ALL_ON) => {
  jest.useFakeTimers();
  const services = {
    sound: { play: jest.fn(), release: jest.fn() },
    haptics: { vibrate: jest.fn() },
  };
  const hook = renderHook(({ rssi }) => useSignalFeedback(rssi, settings), {
    initialProps: { rssi: null },
    wrapper: ({ children }) => <ServicesContext value={services}>{children}</ServicesContext>,
  });
  return { ...hook, services };
};

/** Samples `getRssi(sampleIndex)` for just under two seconds, and counts the pulses. */
const countPulses = (getRssi, settings) => {
  const { rerender, services } = renderFeedback(settings);
  for (let sampleIndex = 0; sampleIndex < 20; sampleIndex += 1) {
    rerender({ rssi: getRssi(sampleIndex) });
    jest.advanceTimersByTime(99);
  }
  return {
    beepCount: services.sound.play.mock.calls.length,
    vibrationCount: services.haptics.vibrate.mock.calls.length,
  };
};

it.each([
  [null, 0],
  [-80, 2],
  [-55, 7],
  [-30, 20],
])('pulses at %s dBm %d times in two seconds', (rssi, expectedCount) => {
  expect(countPulses(() => rssi)).toEqual({
    beepCount: expectedCount,
    vibrationCount: expectedCount,
  });
});

it('keeps its tempo while the signal fluctuates', () => {
  expect(countPulses(sampleIndex => -55 - (sampleIndex % 2)).beepCount).toBe(7);
});

it.each([
  ['isFindSoundOn', { beepCount: 0, vibrationCount: 2 }],
  ['isFindVibrationOn', { beepCount: 2, vibrationCount: 0 }],
])('omits one kind of pulse when %s is false', (settingName, expectedCounts) => {
  expect(countPulses(() => -80, { ...ALL_ON, [settingName]: false })).toEqual(expectedCounts);
});

it.each([
  ['the search stops', hook => hook.rerender({ rssi: null })],
  ['the page closes', hook => hook.unmount()],
])('releases the sound once when %s', (_, stopFeedback) => {
  const hook = renderFeedback();
  [-60, -50].forEach(rssi => hook.rerender({ rssi }));

  stopFeedback(hook);

  expect(hook.services.sound.release).toHaveBeenCalledTimes(1);
});
