import { buildItems } from '../../dev/testing/builders';
import { diffItems } from './diffItems';

const items = buildItems(10);

it('finds added and removed items by EPC', async () => {
  const diff = await diffItems(items.slice(0, 9), items.slice(1));

  expect(diff).toMatchObject({ added: [items[9]], removed: [items[0]], changed: [] });
});

it('names the fields that changed', async () => {
  const item = { ...items[0], location: 'Safe', qty: 2 };

  const { changed } = await diffItems([items[0]], [item]);

  expect(changed).toEqual([{ item, previousItem: items[0], fields: ['location', 'qty'] }]);
});

it('ignores the order of the items', async () => {
  const diff = await diffItems(items, items.toReversed());

  expect(diff).toMatchObject({ added: [], removed: [], changed: [] });
});

it.each([
  [2, false],
  [3, true],
])('rates removing %d of 10 items as large: %s', async (removedCount, isLargeRemoval) => {
  expect(await diffItems(items, items.slice(removedCount))).toMatchObject({ isLargeRemoval });
});
