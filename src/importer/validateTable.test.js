import fc from 'fast-check';

import { buildEpc } from '../../dev/testing/builders';
import { buildSheet } from '../../dev/testing/buildSheet';
import limits from '../domain/limits.json';
import { createTable } from './table';
import { validateTable } from './validateTable';

const MAPPING = { epc: 'EPC', stockCode: 'SKU', qty: 'Qty' };
const EPC = buildEpc(1);

const validateRows = (cellRows, options, sheetOverrides) =>
  validateTable(createTable(buildSheet([Object.values(MAPPING), ...cellRows], sheetOverrides)), {
    mapping: MAPPING,
    ...options,
  });

it('fills both required fields from one column', async () => {
  const { items } = await validateRows([[EPC]], { mapping: { epc: 'EPC', stockCode: 'EPC' } });

  expect(items).toMatchObject([{ epc: EPC, stockCode: EPC }]);
});

it('refuses a mapping without a stock code', async () => {
  await expect(validateRows([[EPC]], { mapping: { epc: 'EPC' } })).rejects.toMatchObject({
    code: 'mapping_incomplete',
  });
});

it('removes a formula guard from a stock code', async () => {
  const { items } = await validateRows([[EPC, '="00123"']]);

  expect(items[0].stockCode).toBe('00123');
});

it('stores only text that the server accepts', () => {
  const codeUnit = fc.oneof(fc.nat(0xa0), fc.integer({ min: 0xd800, max: 0xdfff }));
  const text = fc.array(codeUnit, { maxLength: 2 * limits.maxTextLength, size: 'max' });

  return fc.assert(
    fc.asyncProperty(text, async codeUnits => {
      const { items } = await validateRows([[EPC, `A${String.fromCharCode(...codeUnits)}`]]);

      expect(items[0].stockCode.length).toBeLessThanOrEqual(limits.maxTextLength);
      expect(items[0].stockCode).not.toMatch(/(?!\n)[\p{Control}\p{Surrogate}]/u);
    }),
    { seed: 1 }
  );
});

describe('warnings', () => {
  it.each([
    ['text_truncated', [EPC, 'A'.repeat(limits.maxTextLength + 1)]],
    ['stock_code_precision_lost', [EPC, '9.52E+12']],
    ['cells_shifted', [EPC, 'RG-1', '1', '200']],
  ])('keeps a row with %s', async (reason, cells) => {
    const result = await validateRows([cells], {}, { isDelimited: true });

    expect(result).toMatchObject({ items: [{ epc: EPC }], warnings: [{ rowNumber: 2, reason }] });
  });

  it('reports two EPCs in one cell', async () => {
    const { warnings } = await validateRows([[`${EPC}\n${buildEpc(2)}`, 'ER-1']]);

    expect(warnings).toMatchObject([{ rowNumber: 2, reason: 'epc_joined' }]);
  });

  it('reports a shifted row whose last cell is empty', async () => {
    const rows = [
      [EPC, 'RG-1', ''],
      [buildEpc(2), 'RG', '2', ''],
    ];

    const { warnings } = await validateRows(rows, {}, { isDelimited: true });

    expect(warnings).toMatchObject([{ rowNumber: 3, reason: 'cells_shifted' }]);
  });

  it('ignores a delimiter at the end of every data row', async () => {
    const rows = [1, 2].map(index => [buildEpc(index), 'RG-1', '1', '']);

    expect((await validateRows(rows, {}, { isDelimited: true })).warnings).toEqual([]);
  });

  it('ignores a note beside the table of a workbook', async () => {
    const { warnings } = await validateRows([[EPC, 'RG-1', '1', 'check clasp']]);

    expect(warnings).toEqual([]);
  });
});

describe('quantity 0', () => {
  const rows = [
    [EPC, 'RG-1', '0'],
    [buildEpc(2), 'RG-2', '1'],
  ];

  it('is counted and kept by default', async () => {
    expect(await validateRows(rows)).toMatchObject({ zeroQtyCount: 1, skippedRowCount: 0 });
  });

  it('is left out on request', async () => {
    expect(await validateRows(rows, { skipZeroQty: true })).toMatchObject({
      items: [{ stockCode: 'RG-2' }],
      skippedRowCount: 1,
    });
  });

  it('does not reserve its EPC when it is left out', async () => {
    const { items } = await validateRows([rows[0], [EPC, 'RG-1', '3']], { skipZeroQty: true });

    expect(items).toMatchObject([{ qty: 3 }]);
  });
});

describe('lost leading zeros', () => {
  const fullRows = [1, 2, 3].map(index => [buildEpc(index), 'RG-1']);

  it.each(['48211907', '4521'])('are suspected in the short number %s', async value => {
    const { shortEpcRows } = await validateRows([...fullRows, [value, 'RG-9']]);

    expect(shortEpcRows).toMatchObject([{ rowNumber: 5, value, expectedLength: 24 }]);
  });

  it.each([
    ['a short EPC with letters', [...fullRows, ['A1B2C3D4', 'RG-9']]],
    ['a short EPC that kept its zeros', [...fullRows, ['00001234', 'RG-9']]],
    ['a numeric stock code without an EPC', [...fullRows, ['', '10045']]],
    ['a list with no usual length', [fullRows[0], ['48211907', 'RG-9']]],
  ])('are not suspected in %s', async (_, rows) => {
    expect((await validateRows(rows)).shortEpcRows).toEqual([]);
  });
});
