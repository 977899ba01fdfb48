import { buildItems } from '../../dev/testing/builders';
import { diffItems } from './diffItems';

const items = buildItems(10);

it('finds added and removed items by EPC', async () => {
  const diff = await diffItems(items.slice(0, 9), items.slice(1), {});

  expect(diff).toMatchObject({ added: [items[9]], removed: [items[0]], changed: [] });
});

it('names the fields that changed', async () => {
  const item = { ...items[0], location: 'Safe', qty: 2 };

  const { changed } = await diffItems([items[0]], [item], {});

  expect(changed).toEqual([{ item, previousItem: items[0], fields: ['location', 'qty'] }]);
});

it('ignores the order of the items', async () => {
  const diff = await diffItems(items, items.toReversed(), {});

  expect(diff).toMatchObject({ added: [], removed: [], changed: [] });
});

it.each([
  [2, false],
  [3, true],
])('rates removing %d of 10 items as large: %s', async (removedCount, isLargeRemoval) => {
  expect(await diffItems(items, items.slice(removedCount), {})).toMatchObject({ isLargeRemoval });
});

describe('in a barcode list', () => {
  const floorRow = { ...items[0], location: 'Floor', qty: 2 };
  const storeRow = { ...items[0], location: 'Store', qty: 5 };
  const diffRows = (previousRows, rows) =>
    diffItems(previousRows, rows, { tagEncoding: 'barcode' });

  it('ignores the order of the rows of a product', async () => {
    const rows = [floorRow, storeRow, { ...floorRow, qty: 9 }, floorRow];

    expect(await diffRows(rows, rows.toReversed())).toMatchObject({
      added: [],
      removed: [],
      changed: [],
    });
  });

  it('compares a row with the one of its location', async () => {
    const { changed } = await diffRows(
      [floorRow, storeRow],
      [
        { ...floorRow, qty: 1 },
        { ...storeRow, qty: 4 },
      ]
    );

    expect(changed).toMatchObject([
      { previousItem: floorRow, fields: ['qty'] },
      { previousItem: storeRow, fields: ['qty'] },
    ]);
  });

  it('finds the removal of one of two equal rows', async () => {
    expect(await diffRows([floorRow, floorRow], [floorRow])).toMatchObject({
      removed: [floorRow],
      changed: [],
    });
  });

  it('reports a moved product as changed', async () => {
    const { changed } = await diffRows([floorRow], [{ ...floorRow, location: 'Window' }]);

    expect(changed).toMatchObject([{ fields: ['location'] }]);
  });
});
