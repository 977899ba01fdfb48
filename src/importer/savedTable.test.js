import { buildEpc } from '../../dev/testing/builders';
import { buildSheet } from '../../dev/testing/buildSheet';
import { findSavedTable, getImportOptions } from './savedTable';
import { createTable } from './table';

const HEADERS = ['EPC', 'SKU', 'Price'];

const buildStockSheet = (topRows, name = 'Stock') =>
  buildSheet([...topRows, [buildEpc(1), 'RG-1']], { name });

const list = {
  mapping: { epc: 'EPC', stockCode: 'SKU' },
  importOptions: getImportOptions(createTable(buildStockSheet([HEADERS])), {}),
};

it.each([
  ['columns in another order', buildStockSheet([HEADERS.toReversed()])],
  ['a new title row', buildStockSheet([['January'], HEADERS])],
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

  expect(layoutChange).toEqual({ kind: 'headers', addedHeaders, removedHeaders });
});

it('reads the saved sheet, not the first one', () => {
  const sheets = [buildStockSheet([HEADERS], 'Sold'), buildStockSheet([HEADERS])];

  expect(findSavedTable(sheets, list).table.sheet.name).toBe('Stock');
});

it('does not choose among other sheets when the saved one is gone', () => {
  const sheets = [buildStockSheet([HEADERS], 'Sold'), buildStockSheet([HEADERS], 'Repairs')];

  expect(findSavedTable(sheets, list).layoutChange).toEqual({ kind: 'sheet' });
});

describe('when the only sheet has another name', () => {
  const findLayoutChange = (sheetName, name) =>
    findSavedTable([buildStockSheet([HEADERS], name)], {
      ...list,
      importOptions: { ...list.importOptions, sheetName },
    }).layoutChange;

  it.each([
    ['Stock', 'Stock 11 Jan'],
    ['Stock January 10, 2027', 'Stock February 2, 2027'],
    ['items_20270110_0930', 'items_20270111_1015'],
    ['စာရင်း ၁၀.၁.၂၀၂၇', 'စာရင်း ၁၁.၁.၂၀၂၇'],
  ])('accepts a new date: "%s" to "%s"', (sheetName, name) => {
    expect(findLayoutChange(sheetName, name)).toBeNull();
  });

  it.each([
    ['Yangon', 'Mandalay'],
    ['Branch 1', 'Branch 2'],
    ['Branch 1 10 Jan', 'Branch 2 10 Jan'],
    ['Market 1', 'Market 2'],
  ])('reports "%s" as missing beside "%s"', (sheetName, name) => {
    expect(findLayoutChange(sheetName, name)).toEqual({ kind: 'sheet' });
  });
});

describe('with a header row that was chosen by hand', () => {
  const TITLE = ['Shop', 'Gold', 'Date', 'Today'];
  const chosenList = {
    mapping: { epc: 'Chip', stockCode: 'Ours' },
    importOptions: getImportOptions(createTable(buildStockSheet([TITLE, ['Chip', 'Ours']]), 2), {}),
  };

  it.each([
    ['a column is added', [TITLE, ['Chip', 'Ours', 'Where']], 2],
    ['every header is renamed', [TITLE, ['Kennung', 'Artikel']], 2],
    ['it moves and a column is added', [TITLE, ['January'], ['Chip', 'Ours', 'Where']], 3],
  ])('starts Remap from that row after %s', (_, topRows, expectedRowNumber) => {
    const { table } = findSavedTable([buildStockSheet(topRows)], chosenList);

    expect(table.headerRowNumber).toBe(expectedRowNumber);
  });
});
