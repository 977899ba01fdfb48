import { convertItemsToRows } from '../../dev/samples';
import { buildItems } from '../../dev/testing/builders';
import { buildPickedFile } from '../../dev/testing/buildPickedFile';
import { truncateChunks } from '../../dev/testing/storageInspection';
import { createTestStore } from '../../dev/testing/testStore';
import { openDatabase } from '../database';
import limits from '../domain/limits.json';
import { RECORD_TYPE } from '../domain/records';
import { findDefaultTable, guessChoices, validateTable } from '../importer';

const items = buildItems(4, index => ({ qty: index }));

let services;

beforeEach(async () => {
  const testStore = await createTestStore({ files: { reopenFile: jest.fn() } });
  // After this, only the database writes to storage.
  await testStore.persistor.flush();
  ({ services } = testStore);
});

const readSource = content => services.sourceReader.readFile(buildPickedFile(content));

const importList = async ({ content = { items }, ...otherChoices } = {}) => {
  const source = await readSource(content);
  const table = findDefaultTable(source.sheets);
  const choices = guessChoices(table, otherChoices);
  const result = await validateTable(table, choices);
  return services.listRepository.createList('Gold', { source, table, choices, result });
};

const planRefreshFrom = async (list, content) =>
  services.listRepository.planRefresh(list, await readSource(content));

/** Reads the list as the next launch would. */
const readStoredList = async listId => {
  const database = await openDatabase({
    storage: services.storage,
    accountId: services.account.id,
  });
  const list = database.getRecord(RECORD_TYPE.STOCK_LIST, listId);
  return { ...list, items: await database.readItems(list.snapshotId) };
};

describe('createList', () => {
  it('saves the items and the rows that were left out', async () => {
    const list = await importList({ content: { items: [...items, items[0]] } });

    expect(await readStoredList(list.id)).toMatchObject({
      items,
      version: 1,
      skippedRowCount: 1,
      skippedRows: [
        {
          rowNumber: 6,
          reason: 'epc_duplicate',
          value: items[0].epc,
          stockCode: items[0].stockCode,
          firstRowNumber: 2,
        },
      ],
    });
  });

  it('does not count a total as left out', async () => {
    const list = await importList({ content: { items: [...items, { epc: 'Total', qty: 6 }] } });

    expect(list.skippedRowCount).toBe(0);
  });

  it('counts more left-out rows than it keeps', async () => {
    const duplicates = Array(limits.maxSkippedRowCount + 1).fill(items[0]);

    const list = await importList({ content: { items: [...items, ...duplicates] } });

    expect([list.skippedRowCount, list.skippedRows.length]).toEqual([
      duplicates.length,
      limits.maxSkippedRowCount,
    ]);
  });

  it('numbers a name that is taken', async () => {
    await importList();

    expect((await importList()).name).toBe('Gold (2)');
  });

  it('refuses a list without items', async () => {
    await expect(importList({ content: { items: [] } })).rejects.toMatchObject({
      code: 'no_valid_rows',
    });
  });
});

it('stores a pasted name on one line', async () => {
  const list = await importList();

  await services.listRepository.renameList(list.id, ' Front\troom\r\n2 ');

  expect((await readStoredList(list.id)).name).toBe('Front room 2');
});

describe('readListSource', () => {
  it('reads the current content of the original file', async () => {
    const list = await importList();
    services.files.reopenFile.mockImplementation(({ name }) =>
      buildPickedFile({ name, rows: [['Edited']] })
    );

    const source = await services.sourceReader.readListSource(list);

    expect(source.sheets[0].rows).toEqual([{ rowNumber: 1, cells: ['Edited'] }]);
  });

  it('gives no source when the phone has lost access to the file', async () => {
    services.files.reopenFile.mockResolvedValue(null);

    expect(await services.sourceReader.readListSource(await importList())).toBeNull();
  });

  it('gives no source after another phone refreshed from a different file', async () => {
    const list = { ...(await importList()), sourceRef: 'february.csv' };
    services.files.reopenFile.mockResolvedValue(buildPickedFile({ items }));

    expect(await services.sourceReader.readListSource(list)).toBeNull();
  });
});

describe('planRefresh', () => {
  const planLaterRefresh = async (list, content) => {
    const source = { ...(await readSource(content)), readAt: list.lastRefreshedAt + 1 };
    return services.listRepository.planRefresh(list, source);
  };

  it('leaves the list as it is when the source has changed', async () => {
    const list = await importList();

    await planLaterRefresh(list, { items: items.slice(1) });

    expect(await readStoredList(list.id)).toEqual({ ...list, items });
  });

  it('updates only the refresh time when the source has not changed', async () => {
    const list = await importList();

    await planLaterRefresh(list, { items });

    expect(await readStoredList(list.id)).toEqual({
      ...list,
      items,
      lastRefreshedAt: list.lastRefreshedAt + 1,
      editTimes: expect.objectContaining({ items: list.editTimes.items }),
    });
  });

  it('keeps the snapshot when another file has the same items', async () => {
    const list = await importList();
    const { update } = await planLaterRefresh(list, { name: 'copy.csv', items });

    await services.listRepository.updateList(list.id, update.version);

    expect(await readStoredList(list.id)).toMatchObject({
      snapshotId: list.snapshotId,
      sourceRef: 'copy.csv',
    });
  });

  it('replaces damaged items that have not synced', async () => {
    const list = await importList();
    await services.storage.setMany(truncateChunks(services.storage));
    const { update } = await planLaterRefresh(list, { items });

    await services.listRepository.updateList(list.id, update.version);

    expect((await readStoredList(list.id)).items).toEqual(items);
  });

  it('applies the saved choice to leave out quantity 0', async () => {
    const list = await importList({ skipZeroQty: true });

    expect((await planRefreshFrom(list, { items })).update.hasChanges).toBe(false);
  });

  it('counts a new invalid row as a change', async () => {
    const content = { items: [...items, { stockCode: 'RG-9' }] };

    expect((await planRefreshFrom(await importList(), content)).update.hasChanges).toBe(true);
  });

  it('updates the left-out rows although no item changes', async () => {
    const list = await importList({ content: { items: [...items, { stockCode: 'RG-9' }] } });

    await planRefreshFrom(list, { items: [...items, items[0]] });

    expect((await readStoredList(list.id)).skippedRows).toMatchObject([
      { reason: 'epc_duplicate' },
    ]);
  });

  describe('with a number that can be read in two ways', () => {
    const content = { items: [{ ...items[0], qty: '1.200' }] };

    it('applies the saved answer', async () => {
      const { update } = await planRefreshFrom(await importList({ decimalMark: ',' }), content);

      expect(update.version.result.items).toMatchObject([{ qty: 1200 }]);
    });

    it('offers no update if the user was never asked', async () => {
      expect(await planRefreshFrom(await importList(), content)).toEqual({
        layoutChange: { kind: 'number', numberText: '1.200' },
      });
    });
  });

  it('offers no update after a header change', async () => {
    const rows = convertItemsToRows(items, { epc: 'EPC', stockCode: 'SKU' });

    expect(await planRefreshFrom(await importList(), { rows })).toEqual({
      layoutChange: expect.any(Object),
    });
  });

  it('refuses a source that would empty the list', async () => {
    await expect(planRefreshFrom(await importList(), { items: [] })).rejects.toMatchObject({
      code: 'no_valid_rows',
    });
  });
});

describe('updateList', () => {
  const newItems = items.slice(1);
  let list;
  let version;

  beforeEach(async () => {
    list = await importList();
    ({ version } = (await planRefreshFrom(list, { items: newItems })).update);
  });

  it('replaces the items and raises the version', async () => {
    await services.listRepository.updateList(list.id, version);

    expect(await readStoredList(list.id)).toMatchObject({ items: newItems, version: 2 });
  });

  it.each([0, 1])('keeps the old list when storage stops after %d writes', async writeCount => {
    services.storage.failWrites({ after: writeCount });

    await expect(services.listRepository.updateList(list.id, version)).rejects.toThrow();

    expect(await readStoredList(list.id)).toEqual({ ...list, items });
  });
});
