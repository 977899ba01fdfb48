import { buildEpc } from '../../dev/testing/builders';
import { buildSheet } from '../../dev/testing/buildSheet';
import { guessMapping } from './guessMapping';
import { createTable } from './table';
import { validateTable } from './validateTable';

/** Validates a table with an EPC, a stock code and `columns`, which are cells by header. */
const validateColumns = columns => {
  const headers = ['EPC', 'SKU', ...Object.keys(columns)];
  const rows = Object.values(columns)[0].map((_, index) => [
    buildEpc(index),
    'RG-1',
    ...Object.values(columns).map(cells => cells[index]),
  ]);
  return validateTable(createTable(buildSheet([headers, ...rows])), {
    mapping: guessMapping(headers),
  });
};

const listValues = ({ items }) => items.map(item => item.value);

it.each([
  ['$58,701.70', '58701.7', '$'],
  ['11.547,58 €', '11547.58', '€'],
  ['၈၁၂,၆၂၉,၉၀၀ Ks', '812629900', 'Ks'],
  ['Ks. 500', '500', 'Ks'],
  ['၅၀၀ကျပ်', '500', 'ကျပ်'],
  ['MMK 1 000 000 000 000', '1000000000000', 'MMK'],
  ['5000/-', '5000', undefined],
  ['99,50 zł', '99.5', 'zł'],
  ['0', '0', undefined],
  [{ value: 1.005, format: '"$"#,##0.00' }, '1.005', '$'],
  [{ value: 5000, format: '#,##0,"K"' }, '5000', undefined],
])('reads the value %j', async (cell, value, unit) => {
  const { items, amountUnits } = await validateColumns({ Price: [cell] });

  expect([items[0].value, amountUnits.value]).toEqual([value, unit]);
});

it.each(['', '-'])('gives no value and no warning for %j', async text => {
  expect(await validateColumns({ Price: [text] })).toMatchObject({
    items: [{ value: null }],
    warnings: [],
  });
});

it.each(['on request', '-5', '1.2E+09', '100-200', '9'.repeat(14)])(
  'keeps a row with the unreadable value %j, without a value',
  async text => {
    expect(await validateColumns({ Price: [text] })).toMatchObject({
      items: [{ value: null }],
      warnings: [{ reason: 'value_invalid', value: text }],
    });
  }
);

it.each([
  ['Weight (g)', { weight: 'g' }],
  ['Weight （g）', { weight: 'g' }],
  ['G. Wt', {}],
  ['Price, USD', { value: 'USD' }],
  ['ဈေးနှုန်း (သိန်း)', { value: 'သိန်း' }],
  ['Price [Main Shop]', {}],
])('takes the unit from the header "%s"', async (header, amountUnits) => {
  expect((await validateColumns({ [header]: ['5'] })).amountUnits).toEqual(amountUnits);
});

it('reads every spelling of one unit, and bare numbers beside them', async () => {
  const result = await validateColumns({ Price: ['1', '2', '3', '4 Ks', '5 ကျပ်'] });

  expect([listValues(result), result.amountUnits]).toEqual([
    ['1', '2', '3', '4', '5'],
    { value: 'Ks' },
  ]);
});

it.each([
  ['another currency', { Price: ['1 Ks', '2 Ks', '$3'] }],
  ['a currency other than that of the header', { 'Price (Ks)': ['1', '2', '$3'] }],
  ['a multiplier among bare numbers', { Price: ['1', '2', '3 သိန်း'] }],
  ['a bare number among multipliers', { Price: ['1 lakh', '2 lakh', '300000'] }],
])('does not convert %s', async (_, columns) => {
  const result = await validateColumns(columns);

  expect(listValues(result)).toEqual(['1', '2', null]);
  expect(result.warnings).toMatchObject([{ rowNumber: 4, reason: 'amount_unit_differs' }]);
});

it('reads an ambiguous number by the other numeric columns', async () => {
  const result = await validateColumns({ Price: ['1.200'], Weight: ['3,85'] });

  expect(result).toMatchObject({ items: [{ value: '1200' }], ambiguousNumber: null });
});

it('prefers what a column shows to what the others show', async () => {
  const result = await validateColumns({ Price: ['1.200', '2.5'], Weight: ['3,85', '4,1'] });

  expect(listValues(result)).toEqual(['1.2', '2.5']);
});
