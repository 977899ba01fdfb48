import { buildEpc, buildResult, TEST_TIME } from '../../dev/testing/builders';
import { CATEGORY } from '../domain/classification';
import { listUnexplainedRows, summarizeResults } from './resultSummary';

const GTIN = '08901234567890';

const buildNote = (reason, fields) => ({ reason, text: null, notedAt: TEST_TIME, ...fields });
const buildMissing = fields => buildResult({ category: CATEGORY.MISSING, ...fields });
const buildProduct = fields => buildMissing({ epc: GTIN, gtin: GTIN, ...fields });

describe('summarizeResults', () => {
  it('totals the units of the missing rows exactly', async () => {
    const results = [buildMissing({ value: '0.1', qty: 3 }), buildMissing({ value: '0.2' })];

    const { missing } = await summarizeResults(results);

    expect(missing).toEqual({ count: 2, value: { amount: '0.5', absentCount: 0 }, weight: null });
  });

  it('counts the missing rows that lack an amount which other rows have', async () => {
    const { missing } = await summarizeResults([buildResult({ value: '5' }), buildMissing()]);

    expect(missing.value).toEqual({ amount: null, absentCount: 1 });
  });

  it('leaves the noted units of a product out of the unexplained total', async () => {
    const product = buildProduct({
      qty: 5,
      value: '10',
      note: buildNote('sold', { unitCount: 2 }),
    });

    const { unexplained, notedCounts } = await summarizeResults([product]);

    expect(unexplained).toMatchObject({ count: 3, value: { amount: '30' } });
    expect(notedCounts).toEqual({ sold: 2 });
  });

  it('counts as surplus only the products inside the filter', async () => {
    const results = [
      buildProduct({ qty: 0, category: null }),
      buildResult({ gtin: GTIN, category: CATEGORY.EXTRA }),
      buildResult({ gtin: '00000000000017', category: CATEGORY.EXTRA }),
    ];

    expect(await summarizeResults(results)).toMatchObject({ surplusCount: 1 });
  });
});

test('listUnexplainedRows has the highest value first, and no explained row', async () => {
  const results = [
    buildMissing({ epc: buildEpc(0) }),
    buildMissing({ epc: buildEpc(1), value: '90' }),
    buildMissing({ epc: buildEpc(2), value: '50', qty: 2 }),
    buildMissing({ epc: buildEpc(3), value: '999', note: buildNote('sold') }),
  ];

  const rows = await listUnexplainedRows(results);

  expect(rows.map(({ epc }) => epc)).toEqual([2, 1, 0].map(buildEpc));
});
