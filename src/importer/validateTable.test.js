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

it.each([
  ['text_truncated', [EPC, 'A'.repeat(limits.maxTextLength + 1)]],
  ['stock_code_precision_lost', [EPC, '9.52E+12']],
  ['qty_invalid', [EPC, 'RG-1', '3 pcs']],
  ['qty_invalid', [EPC, 'RG-1', `${limits.maxQty + 1}`]],
  ['qty_invalid', [EPC, 'RG-1', { value: 2.5, format: '0' }]],
])('keeps a row with the warning %s: %j', async (reason, cells) => {
  const result = await validateRows([cells]);

  expect(result).toMatchObject({ items: [{ epc: EPC }], warnings: [{ rowNumber: 2, reason }] });
});

describe('two EPCs in one cell', () => {
  const groupDigits = epc => epc.replace(/.{4}/g, '$& ').trim();

  it.each([
    ...['\n', ' ', ', ', '/', '-', ' and ', ''].map(separator => EPC + separator + buildEpc(2)),
    `${groupDigits(EPC)} ${groupDigits(buildEpc(2))}`,
    'E280459506C4B263 A1B25ED2DB280DC3',
  ])('leave the row out: %j', async text => {
    const { invalidRows } = await validateRows([
      [buildEpc(3), 'RG-1'],
      [text, 'ER-1'],
    ]);

    expect(invalidRows).toMatchObject([{ rowNumber: 3, reason: 'epc_joined' }]);
  });

  it.each([
    `${EPC.slice(0, 12)}\n${EPC.slice(12)}`,
    groupDigits(`${EPC}0A1B2C3D`),
    `${'0'.repeat(47)}1`,
  ])('are not suspected in %j', async text => {
    expect((await validateRows([[text, 'ER-1']])).items).toHaveLength(1);
  });
});

describe('shifted cells', () => {
  const listShiftedRowNumbers = async tails => {
    const rows = tails.map((tail, index) => [buildEpc(index), ...tail.split(',')]);
    const { invalidRows } = await validateRows(rows, {}, { delimiter: ',' });
    return invalidRows.filter(row => row.reason === 'cells_shifted').map(row => row.rowNumber);
  };

  it.each([
    ['a surplus value', ['RG-1,1,200'], [2]],
    ['an empty last cell', ['RG-1,', 'RG,2,'], [3]],
    ['an empty last cell, in most rows', ['RG-1,', 'RG,2,', 'RG,3,'], [3, 4]],
    ['a space after the delimiter, in every row', ['RG, 2,', 'RG, 3,'], [2, 3]],
    ['a delimiter after every row', ['RG-1,1,', 'RG,2,1,'], [3]],
  ])('leave out a row with %s', async (_, tails, expectedRowNumbers) => {
    expect(await listShiftedRowNumbers(tails)).toEqual(expectedRowNumbers);
  });

  it('are not suspected when all rows but an added one end with a delimiter', async () => {
    expect(await listShiftedRowNumbers(['RG-1,1,', 'RG-2,1,', 'RG-3,1'])).toEqual([]);
  });

  it('are not suspected in a mapped column beyond the header', async () => {
    const options = { mapping: { ...MAPPING, name: '[D]' } };

    const { items } = await validateRows([[EPC, 'RG-1', '1', 'Ring']], options, {
      delimiter: ',',
    });

    expect(items).toMatchObject([{ name: 'Ring' }]);
  });

  it('are not suspected in a note beside the table of a workbook', async () => {
    expect((await validateRows([[EPC, 'RG-1', '1', 'check clasp']])).items).toHaveLength(1);
  });
});

describe('an invalid row', () => {
  const validateLastRow = cells =>
    validateTable(
      createTable(
        buildSheet([
          ['Date', '2 Nov'],
          ['EPC', 'SKU', 'Name', 'Qty'],
          [EPC, 'RG-1', 'Ring', '1'],
          cells,
        ])
      ),
      { mapping: { ...MAPPING, name: 'Name' } }
    );

  it.each([
    ['a total', ['Grand total', '', '', '30']],
    ['a total with a count of codes', ['Total:', '30', '', '30']],
    ['a subtotal in the name column', ['', '', 'Rings subtotal', '30']],
    ['a Myanmar total', ['', 'စုစုပေါင်း', '', '၃၀']],
    ['a total without a label', ['', '', '', '30']],
    ['a section title', ['Earrings']],
    ['a section title in the stock code column', ['', 'Tray 2']],
    ['a repeated header', ['EPC', 'SKU', 'NAME', 'Qty']],
    ['a repeated title', ['Date', '2 Nov']],
  ])('is no skipped item if it is %s', async (_, cells) => {
    expect(await validateLastRow(cells)).toMatchObject({
      invalidRows: [{ rowNumber: 4 }],
      skippedRows: [],
    });
  });

  it.each([
    ['only a stock code', ['', 'NK-20']],
    ['only an EPC', [buildEpc(2)]],
    ['only a mistyped EPC', [`O${buildEpc(2).slice(1)}`]],
    ['only a rounded EPC', ['3.00834E+23']],
    ['a name and a quantity', ['', '', 'Jade ring', '1']],
    ['an unusual stock code and a name', ['no tag yet', 'ring/old', 'Ring']],
    ['"Total" in its name', ['', 'RG-2', 'Total eclipse ring', '1']],
  ])('is a skipped item if it has %s', async (_, cells) => {
    expect((await validateLastRow(cells)).skippedRows).toMatchObject([{ rowNumber: 4 }]);
  });
});

it('counts a row above the header that has a valid EPC', async () => {
  const sheet = buildSheet([['Stock'], [EPC, 'RG-1'], ['EPC', 'SKU'], [buildEpc(2), 'RG-2']]);

  const result = await validateTable(createTable(sheet, 3), {
    mapping: { epc: 'EPC', stockCode: 'SKU' },
  });

  expect(result.skippedRows).toMatchObject([{ rowNumber: 2, reason: 'row_above_header' }]);
});

describe('the quantity "1.000"', () => {
  const validateQuantities = (otherTexts, options) =>
    validateRows(
      ['1.000', ...otherTexts].map((text, index) => [buildEpc(index), 'RG-1', text]),
      options
    );

  it.each([
    [['0.000'], 1],
    [['2,0'], 1000],
    [['1.200.000'], 1000],
    [['2,0', '3,0', '4,0', '2.5'], 1000],
    [[...Array(300).fill('3'), '2,0'], 1000],
  ])('is read by the rest of its column (%#)', async (otherTexts, qty) => {
    const { items, ambiguousNumber } = await validateQuantities(otherTexts, {
      decimalMark: qty === 1 ? ',' : '.',
    });

    expect([items[0].qty, ambiguousNumber]).toEqual([qty, null]);
  });

  it.each([[['3']], [['2,0', '2.0']], [[{ value: 2.5 }]]])(
    'is ambiguous beside %j',
    async otherTexts => {
      const { ambiguousNumber } = await validateQuantities(otherTexts);

      expect(ambiguousNumber).toEqual({ text: '1.000', valuesByMark: { '.': '1', ',': '1000' } });
    }
  );

  it.each([
    [null, 1],
    [',', 1000],
  ])('follows the chosen mark %p when it is ambiguous', async (decimalMark, qty) => {
    expect((await validateQuantities([], { decimalMark })).items).toMatchObject([{ qty }]);
  });
});

describe('quantity 0', () => {
  const rows = [
    [EPC, 'RG-1', '0'],
    [buildEpc(2), 'RG-2', '1'],
  ];

  it('is counted and kept by default', async () => {
    expect(await validateRows(rows)).toMatchObject({ zeroQtyCount: 1, skippedRows: [] });
  });

  it('is left out on request', async () => {
    expect(await validateRows(rows, { skipZeroQty: true })).toMatchObject({
      items: [{ stockCode: 'RG-2' }],
      skippedRows: [{ rowNumber: 2, reason: 'qty_zero' }],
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
