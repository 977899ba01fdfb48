import { buildResult, TEST_TIME } from '../../dev/testing/builders';
import { CATEGORY } from '../domain/classification';
import { calculateResultTotals } from './resultTotals';

const note = { reason: 'sold', text: null, notedAt: TEST_TIME };

const results = [
  buildResult({ qty: 3 }),
  buildResult({ foundManually: true }),
  buildResult({ category: CATEGORY.MISSING, qty: 5 }),
  buildResult({ category: CATEGORY.MISSING, note }),
  buildResult({ category: CATEGORY.UNKNOWN, qty: null }),
];

describe('calculateResultTotals', () => {
  it.each([
    ['counts', { matched: 2, missing: 2, extra: 0, unknown: 1 }],
    ['units', { matched: 4, missing: 6, extra: 0, unknown: 0 }],
    ['summary.unexplained.count', 1],
    ['summary.manualFindCount', 1],
  ])('calculates %s', async (property, expectedValue) => {
    expect(await calculateResultTotals(results)).toHaveProperty(property, expectedValue);
  });
});
