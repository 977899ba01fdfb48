import { addPeak, decodePeaks, encodePeaks } from './locationPeaks';

const buildPeaks = peaksByKey => Object.entries(peaksByKey);

describe('addPeak', () => {
  it('returns the same peaks for a signal that is no stronger', () => {
    const peaks = buildPeaks({ a: -60 });

    expect(addPeak(peaks, ['a', -60], null)).toBe(peaks);
  });

  it.each([
    ['raises a peak', { a: -60, b: -70 }, ['b', -50], { b: -50, a: -60 }],
    ['keeps the earlier of equal peaks first', { a: -60 }, ['b', -60], { a: -60, b: -60 }],
    [
      'drops the weakest of five that is not the own',
      { a: -60, b: -61, c: -62, own: -90 },
      ['d', -50],
      { d: -50, a: -60, b: -61, own: -90 },
    ],
    [
      'keeps a weak own peak as the fifth',
      { a: -60, b: -61, c: -62, d: -63 },
      ['own', -90],
      { a: -60, b: -61, c: -62, own: -90 },
    ],
  ])('%s', (_, peaks, peak, expectedPeaks) => {
    expect(addPeak(buildPeaks(peaks), peak, 'own')).toEqual(buildPeaks(expectedPeaks));
  });
});

it('stores only the strongest and the own peak of a result', () => {
  const keys = ['own', 'a', 'b'];
  const indexesByKey = new Map(keys.map((key, index) => [key, index]));

  const numbers = encodePeaks(buildPeaks({ b: -50, a: -60, own: -70 }), 'own', indexesByKey);

  expect(decodePeaks(numbers, keys)).toEqual(buildPeaks({ b: -50, own: -70 }));
});
