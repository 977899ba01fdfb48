import { buildEpc } from '../../dev/testing/builders';
import { buildSheet } from '../../dev/testing/buildSheet';
import { findSavedTable, getImportOptions } from './savedTable';
import { createTable } from './table';

const HEADERS = ['EPC', 'SKU', 'Price'];

const buildStockSheet = (topRows, name = 'Stock') =>
  buildSheet([...topRows, [buildEpc(1), 'RG-1']], { name });

const list = {
  mapping: { epc: 'EPC', stockCode: 'SKU' },
  importOptions: getImportOptions(createTable(buildStockSheet([HEADERS])), false),
};

it.each([
  ['columns in another order', buildStockSheet([HEADERS.toReversed()])],
  ['a new title row', buildStockSheet([['January'], HEADERS])],
  ['a new name for the only sheet', buildStockSheet([HEADERS], 'Stock 11 Jan')],
  ['a note beside the table', buildSheet([HEADERS, [buildEpc(1), 'RG-1', '9', 'note']])],
])('accepts %s', (_, sheet) => {
  expect(findSavedTable([sheet], list).layoutChange).toBeNull();
});

it.each([
  ['renamed', ['EPC', 'Code', 'Price'], ['Code'], ['SKU']],
  ['added', [...HEADERS, 'Note'], ['Note'], []],
  ['removed', ['EPC', 'SKU'], [], ['Price']],
])('reports a header that was %s', (_, headers, addedHeaders, removedHeaders) => {
  const { layoutChange } = findSavedTable([buildStockSheet([headers])], list);

  expect(layoutChange).toEqual({ addedHeaders, removedHeaders, isSheetMissing: false });
});

it('reads the saved sheet, not the first one', () => {
  const sheets = [buildStockSheet([HEADERS], 'Sold'), buildStockSheet([HEADERS])];

  expect(findSavedTable(sheets, list).table.sheet.name).toBe('Stock');
});

it('does not choose among other sheets when the saved one is gone', () => {
  const sheets = [buildStockSheet([HEADERS], 'Sold'), buildStockSheet([HEADERS], 'Repairs')];

  expect(findSavedTable(sheets, list).layoutChange.isSheetMissing).toBe(true);
});
