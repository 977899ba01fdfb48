import { createMemoryStorage } from '../dev/standIns/memoryStorage';
import { readEvents } from '../dev/testing/activityEvents';
import { listOperations } from '../dev/testing/databaseFixture';
import { createReaderStub } from '../dev/testing/scannerFixture';
import storedEntries from '../dev/testing/storageFormat2.json';
import { createTestStore } from '../dev/testing/testStore';
import { RECORD_TYPE } from './domain/records';

// Phones hold data like this fixture. Never regenerate it: a later format must migrate it.
describe('storage of format 2', () => {
  let services;
  let database;

  const findList = name =>
    database.getRecords(RECORD_TYPE.STOCK_LIST).find(list => list.name === name);
  const readItems = name => database.readItems(findList(name).snapshotId);
  const findSession = name =>
    services.resultRepository.listSessions().find(({ listId }) => listId === findList(name).id);

  beforeEach(async () => {
    const storage = createMemoryStorage(storedEntries);
    ({ services } = await createTestStore({ storage, reader: createReaderStub() }));
    ({ database } = services);
  });

  it('keeps the amounts of its items', async () => {
    expect((await readItems('Safe'))[0]).toMatchObject({ value: '1250.5', weight: '4.1' });
  });

  it('keeps a corrected list', async () => {
    expect((await readItems('Short numbers'))[0]).toMatchObject({
      epc: '000000000000000010000123',
      sourceTag: '10000123',
    });
  });

  it('keeps who counted, and the summary', () => {
    expect(findSession('Safe')).toMatchObject({
      countedBy: 'Evening shift',
      summary: { unexplained: { count: 1, value: { amount: '1250.5' } }, misplacedCount: 1 },
    });
  });

  it('keeps the counted and uncounted locations', () => {
    expect(findSession('Safe')).toMatchObject({
      countedLocations: ['Tray 1', 'Tray 2'],
      uncountedLocations: ['Tray 10'],
    });
  });

  it('keeps the note, the manual find and the misplaced item of its results', async () => {
    expect((await database.readResults(findSession('Safe').id)).slice(0, 4)).toMatchObject([
      { category: 'missing', note: { reason: 'sold', notedBy: 'Evening shift' } },
      { category: 'matched', foundManually: true, foundBy: 'Evening shift' },
      { category: 'missing', note: null },
      { location: 'Tray 1', foundLocation: 'Tray 2', isMisplaced: true },
    ]);
  });

  it('keeps a count of products', async () => {
    expect(await database.readResults(findSession('Clothing').id)).toMatchObject([
      { category: 'missing', qty: 2, note: { reason: 'loan', unitCount: 1 } },
      { category: 'matched', qty: 1 },
    ]);
  });

  it('keeps the activity of a deleted check', async () => {
    expect((await readEvents(database))[0]).toMatchObject({
      type: 'checkDeleted',
      listName: 'Short numbers',
      total: { count: 4 },
    });
  });

  it('resumes its open check in its location', async () => {
    const { scanner } = services;

    await scanner.resumeSession(scanner.getSnapshot().session.id);

    expect(scanner.getSnapshot().session).toMatchObject({
      currentLocation: 'Tray 2',
      counts: { matched: 3, missing: 6 },
    });
  });

  it('keeps its unsynced change', () => {
    expect(listOperations(database)).toEqual(['renameList']);
  });
});
