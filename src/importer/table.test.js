import { buildEpc } from '../../dev/testing/builders';
import { buildSheet } from '../../dev/testing/buildSheet';
import { NO_HEADER_ROW } from './headerRow';
import { createTable, listHeaders } from './table';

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
  ['an item in its first row', [ITEM_CELLS], NO_HEADER_ROW],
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
