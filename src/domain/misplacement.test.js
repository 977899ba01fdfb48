import { getMedianPeak, locateTag } from './misplacement';

const locate = (peaksByKey, { ownKey = 'own', isCounted = true, medianDb = -60 } = {}) =>
  locateTag(Object.entries(peaksByKey), ownKey, {
    isCounted: () => isCounted,
    getMedianPeak: () => medianDb,
  });

it.each([
  ['6 dB above its own', { other: -60, own: -66 }, {}],
  ['and never in its own', { other: -60 }, {}],
  ['8 dB below the median there', { other: -68 }, {}],
  ['weakly, where no own item gives a median', { other: -90 }, { medianDb: null }],
])('marks an item that another location read %s', (_, peaks, context) => {
  expect(locate(peaks, context)).toEqual({ foundKey: 'other', isMisplaced: true });
});

it.each([
  ['its own location is the strongest', { own: -60, other: -61 }, {}, 'own'],
  ['another location is 5 dB stronger', { other: -60, own: -65 }, {}, 'own'],
  ['it is 9 dB below the median there', { other: -69, own: -80 }, {}, 'own'],
  ['it was only read as a stray', { other: -69 }, {}, 'other'],
  ['its own location is not counted', { other: -60 }, { isCounted: false }, 'other'],
  ['it belongs nowhere', { other: -60 }, { ownKey: null }, 'other'],
  ['it was read among the items without a location', { '': -60 }, {}, ''],
])('does not mark an item when %s', (_, peaks, context, foundKey) => {
  expect(locate(peaks, context)).toEqual({ foundKey, isMisplaced: false });
});

it.each([
  [[], null],
  [[-5, -100, -60], -60],
  [[-61, -5, -100, -60], -60.5],
])('gives the median of %j as %s', (peaks, median) => {
  expect(getMedianPeak(peaks)).toBe(median);
});
