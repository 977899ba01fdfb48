import { buildEpc } from '../../dev/testing/builders';
import { buildSheet } from '../../dev/testing/buildSheet';
import { NO_HEADER_ROW } from './headerRow';
import { createTable, findDefaultTable, listHeaders } from './table';

const ITEM_CELLS = [buildEpc(1), 'RG-1', 'Ring'];

it.each([
  ['a wider title row', [['Shop', 'Gold', 'Date', '2 Nov'], ['EPC', 'SKU'], ITEM_CELLS], 2],
  ['a title above unknown headers', [['Lager'], ['Kennung', 'Artikel'], ITEM_CELLS], 2],
  [
    'a repeated header',
    [
      ['EPC', 'SKU'],
      ['A1B2C3D4', 'RG-1'],
      ['EPC', 'SKU'],
    ],
    1,
  ],
  ['a date range above it', [['2026-11-01 00:00 - 2026-11-30 23:59'], ['EPC'], ITEM_CELLS], 2],
  ['telephone numbers above it', [['09450012345 09790012345'], ['EPC'], ITEM_CELLS], 2],
  ['a grouped EPC in its first row', [['0xE280 1160 6000 020A 0000 0001', 'RG-1']], NO_HEADER_ROW],
  ['a hexadecimal code above it', [['Count', 'AC202611'], ['EPC', 'SKU'], ITEM_CELLS], 2],
  ['an item in its first row', [ITEM_CELLS], NO_HEADER_ROW],
  ['a short EPC in its first row', [['A1B2C3D4', 'RG-1', 'Tag']], NO_HEADER_ROW],
  ['only a title above its items', [['Stock list'], ITEM_CELLS], NO_HEADER_ROW],
  ['an untagged item in its first row', [['no tag', 'RG-2', 'Band'], ITEM_CELLS], NO_HEADER_ROW],
  [
    'numeric EPCs and no header',
    [
      ['48211907', 'Ring'],
      ['48211908', 'Band'],
    ],
    NO_HEADER_ROW,
  ],
  [
    'numeric EPCs and a value like a header',
    [
      ['Chip', 'Kind'],
      ['48211907', 'Ring'],
      ['48211908', 'Tag'],
    ],
    1,
  ],
  [
    'an untagged item with a value like a header',
    [['Chip', 'Ours', 'Where'], ['no tag', 'Band', 'Warehouse'], ITEM_CELLS],
    1,
  ],
  [
    'a date in the column of numeric EPCs',
    [['20261102'], ['EPC', 'Name'], ['48211907', 'Ring']],
    2,
  ],
])('finds the header row of a sheet with %s', (_, cellRows, expectedRowNumber) => {
  expect(createTable(buildSheet(cellRows)).headerRowNumber).toBe(expectedRowNumber);
});

it('keeps the first row of a sheet without a header', () => {
  expect(createTable(buildSheet([ITEM_CELLS])).rows).toHaveLength(1);
});

it('numbers a repeated header', () => {
  expect(listHeaders(createTable(buildSheet([['Code', 'Code']])))).toEqual(['Code', 'Code (2)']);
});

it('names a column without a header by its letter', () => {
  const table = createTable(buildSheet([['EPC', '', 'Name', ''], ITEM_CELLS]));

  expect(listHeaders(table)).toEqual(['EPC', '[B]', 'Name']);
});

it('takes the first value of a column as its sample', () => {
  const table = createTable(
    buildSheet([
      ['EPC', 'Name'],
      [buildEpc(1), ' '],
      [buildEpc(2), 'Ring'],
    ])
  );

  expect(table.columns.map(column => column.sample)).toEqual([buildEpc(1), 'Ring']);
});

it('does not pass over a stock sheet that is too large for a later one', () => {
  const largeSheet = buildSheet([['EPC']], { error: new Error('Too large') });

  expect(findDefaultTable([largeSheet, buildSheet([['EPC'], ITEM_CELLS])]).sheet).toBe(largeSheet);
});
