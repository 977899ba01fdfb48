import { buildEpc, buildResult, TEST_TIME } from '../../dev/testing/builders';
import { CATEGORY } from '../domain/classification';
import { listCategoryResults, orderForReview } from './resultOrder';

describe('listCategoryResults', () => {
  it('keeps only the given category', async () => {
    const missing = buildResult({ category: CATEGORY.MISSING });

    const rows = await listCategoryResults([buildResult(), missing], CATEGORY.MISSING);

    expect(rows).toEqual([missing]);
  });

  it('sorts by stock code and then by EPC', async () => {
    const first = buildResult({ stockCode: 'A', epc: buildEpc(2) });
    const second = buildResult({ stockCode: 'A', epc: buildEpc(3) });
    const third = buildResult({ stockCode: 'B', epc: buildEpc(1) });

    const rows = await listCategoryResults([third, second, first], CATEGORY.MATCHED);

    expect(rows).toEqual([first, second, third]);
  });

  it('sorts the numbers in stock codes by value', async () => {
    const results = ['R-10', 'R-2'].map(stockCode => buildResult({ stockCode }));

    const rows = await listCategoryResults(results, CATEGORY.MATCHED);

    expect(rows.map(row => row.stockCode)).toEqual(['R-2', 'R-10']);
  });
});

describe('orderForReview', () => {
  it('moves a noted result behind the others', () => {
    const noted = buildResult({ note: { reason: 'sold', text: null, notedAt: TEST_TIME } });
    const others = [buildResult({ epc: buildEpc(1) }), buildResult({ epc: buildEpc(2) })];

    expect(orderForReview([noted, ...others])).toEqual([...others, noted]);
  });

  it('moves a manual find in front of the others', () => {
    const manualFind = buildResult({ epc: buildEpc(1), foundManually: true });

    expect(orderForReview([buildResult(), manualFind])).toEqual([manualFind, buildResult()]);
  });
});
