import { createActivityFixture } from '../../dev/testing/activityFixture';
import { buildItems } from '../../dev/testing/builders';
import { buildProduct, listTags } from '../../dev/testing/products';
import openApiDocument from '../../server/openapi.json';
import { AppError } from '../domain/AppError';
import { TAG_ENCODING } from '../domain/tagEncoding';

const ITEMS = buildItems(4, index => ({
  location: index < 2 ? 'Tray 1' : 'Tray 2',
  value: String(100 * (index + 1)),
}));
const EPCS = ITEMS.map(({ epc }) => epc);

let fixture;

beforeEach(async () => {
  fixture = await createActivityFixture(ITEMS);
});

it('logs an import', async () => {
  expect(await fixture.readLastEvent()).toMatchObject({
    type: 'listImported',
    listId: fixture.listId,
    listName: 'Gold',
    listChange: { rowCount: 4 },
  });
});

it('lists the removed items that the latest check had missed', async () => {
  await fixture.finishCheck(EPCS.slice(1));

  await fixture.refreshList(ITEMS.slice(2));

  expect(await fixture.readLastEvent()).toMatchObject({
    type: 'listRefreshed',
    listChange: { rowCount: 2, removedCount: 2, isCompared: true },
    items: [{ stockCode: 'RG-1000' }],
    total: { count: 1, value: { amount: '100' } },
    unexplainedCount: 1,
  });
});

it('gives a removed item every field that the server requires', async () => {
  await fixture.finishCheck(EPCS.slice(1));

  await fixture.refreshList(ITEMS.slice(1));

  const [item] = (await fixture.readLastEvent()).items;
  expect(Object.keys(item).sort()).toEqual(
    openApiDocument.components.schemas.ActivityItem.required.toSorted()
  );
});

it('does not count a removed item with a note as unexplained', async () => {
  const session = await fixture.finishCheck(EPCS.slice(1));
  await fixture.resultRepository.setNotes(session, { epcs: [EPCS[0]], reason: 'sold' });

  await fixture.refreshList(ITEMS.slice(1));

  expect(await fixture.readLastEvent()).toMatchObject({
    items: [{ noteReason: 'sold' }],
    unexplainedCount: 0,
  });
});

it.each([
  ['covers another location', EPCS.slice(2), { location: 'Tray 2' }, 1],
  ['has no reads', [], {}, 1],
  ['found the item', EPCS.slice(0, 2), { location: 'Tray 1' }, 0],
  ['read the item in another location', EPCS, { location: 'Tray 2' }, 0],
])('judges a removal after a later check that %s', async (_, epcs, filter, unexplainedCount) => {
  await fixture.finishCheck(EPCS.slice(1));
  await fixture.finishCheck(epcs, filter);

  await fixture.refreshList(ITEMS.slice(1));

  expect(await fixture.readLastEvent()).toMatchObject({ unexplainedCount });
});

it.each([
  [0, 1],
  [3, 0],
])('judges a removal after a manual find with %i reads', async (readCount, unexplainedCount) => {
  const session = await fixture.finishCheck(EPCS.slice(1));
  await fixture.resultRepository.markFound(session.id, { epc: EPCS[0], rssi: null, readCount });

  await fixture.refreshList(ITEMS.slice(1));

  expect(await fixture.readLastEvent()).toMatchObject({ unexplainedCount });
});

it('sees the removal of a missed item that had moved to an unchecked location', async () => {
  await fixture.finishCheck([EPCS[1]], { location: 'Tray 1' });
  await fixture.refreshList(ITEMS.with(0, { ...ITEMS[0], location: 'Safe' }));
  await fixture.finishCheck([EPCS[1]], { location: 'Tray 1' });

  await fixture.refreshList(ITEMS.slice(1));

  expect(await fixture.readLastEvent()).toMatchObject({ unexplainedCount: 1 });
});

it('says so if the results of the latest check are unavailable', async () => {
  await fixture.finishCheck(EPCS.slice(1));
  const error = new AppError('results_unavailable_offline', 'The rows are not on this device');
  jest.spyOn(fixture.database, 'scanResults').mockResolvedValue(false);
  jest.spyOn(fixture.syncEngine, 'downloadResults').mockRejectedValue(error);

  await fixture.refreshList(ITEMS.slice(1));

  expect((await fixture.readLastEvent()).listChange.isCompared).toBe(false);
});

it('lists the missed items of a deleted list', async () => {
  await fixture.finishCheck(EPCS.slice(1));

  await fixture.listRepository.deleteList(fixture.listId);

  expect(await fixture.readLastEvent()).toMatchObject({
    type: 'listDeleted',
    listName: 'Gold',
    items: [{ stockCode: 'RG-1000' }],
  });
});

it('sees the lowered quantity of a product that was short', async () => {
  const buildProducts = qty => [buildProduct(0, qty, { value: '10' })];
  fixture = await createActivityFixture(buildProducts(5), { tagEncoding: TAG_ENCODING.BARCODE });
  await fixture.finishCheck(listTags(0, 2));

  await fixture.refreshList(buildProducts(3));

  expect(await fixture.readLastEvent()).toMatchObject({
    items: [{ qty: 2 }],
    total: { count: 2, value: { amount: '20' } },
    unexplainedCount: 2,
  });
});
