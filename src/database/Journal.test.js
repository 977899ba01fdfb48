import { createChooser } from '../../dev/testing/createChooser';
import {
  appendReads,
  buildTagRead,
  createDatabaseWithList,
  openTestDatabase,
  savePausedSession,
} from '../../dev/testing/databaseFixture';
import { listChunkTexts } from '../../dev/testing/storageInspection';

const TAG_COUNT = 120000;
const READS_PER_APPEND = 1300;

let storage;
let database;
let session;
let journal;

const countRows = texts =>
  texts.reduce((rowCount, text) => rowCount + JSON.parse(text).epc.length, 0);

const readAfterRestart = async () => {
  const reopenedJournal = await (await openTestDatabase(storage)).openJournal(session.id);
  return reopenedJournal
    .listStoredReads()
    .sort((first, second) => (first.epc < second.epc ? -1 : 1));
};

beforeEach(async () => {
  const fixture = await createDatabaseWithList();
  ({ storage, database } = fixture);
  session = await savePausedSession(database, fixture.list);
  journal = await database.openJournal(session.id);
});

it('stores the session and its reads in one write', async () => {
  const writeCount = storage.getWriteCount();

  await appendReads(journal, [buildTagRead(0)], session);

  expect(storage.getWriteCount()).toBe(writeCount + 1);
});

it('does not recreate a deleted session', async () => {
  await database.deleteScanSession(session.id);

  await expect(appendReads(journal, [buildTagRead(0)], session)).rejects.toMatchObject({
    code: 'record_not_found',
  });
});

describe('carried reads', () => {
  const carriedReads = Array.from({ length: 5000 }, (_, index) => buildTagRead(index));

  beforeEach(() => journal.addCarriedReads(carriedReads));

  it('give way to a later read of their tag', async () => {
    const laterRead = { ...carriedReads.at(-1), readCount: 99 };

    await appendReads(journal, [laterRead], session);

    expect(await readAfterRestart()).toEqual([...carriedReads.slice(0, -1), laterRead]);
  });

  it('are all stored before the next status', async () => {
    storage.failWrites({ after: 2, count: 1 });

    await expect(journal.flush({ ...session, status: 'scanning' })).rejects.toThrow();

    expect(database.getRecord('scanSession', session.id).status).toBe(session.status);
  });

  it('are stored by the flush after a failed one', async () => {
    storage.failWrites({ after: 1, count: 1 });
    await expect(journal.flush(session)).rejects.toThrow();

    await journal.flush(session);

    expect(await readAfterRestart()).toEqual(carriedReads);
  });
});

it('merges the segments of many small appends', async () => {
  for (let index = 0; index < 200; index += 1)
    await appendReads(journal, [buildTagRead(index)], session);

  expect(listChunkTexts(storage).length).toBeLessThanOrEqual(10);
});

it.each([1, 2, 3])(
  'keeps the last read of each tag through failures and restarts, seed %i',
  async seed => {
    const choose = createChooser(seed);
    const expectedReads = [];

    for (let readCount = 1; readCount <= 80; readCount += 1) {
      const startIndex = choose([0, 300, 900, 1400, 2500]);
      const indexes = Array.from(
        { length: choose([1, 40, 700, 1300]) },
        (_, offset) => startIndex + offset
      );
      const tagReads = indexes.map(index => buildTagRead(index, readCount));
      const event = choose(['append', 'append', 'append', 'append', 'failure', 'restart']);
      if (event === 'append') {
        await appendReads(journal, tagReads, session);
        for (const index of indexes) expectedReads[index] = buildTagRead(index, readCount);
      } else if (event === 'failure') {
        storage.failWrites({ count: 1 });
        await expect(appendReads(journal, tagReads, session)).rejects.toMatchObject({
          code: 'storage_write_failed',
        });
        journal = await database.openJournal(session.id);
      } else {
        database = await openTestDatabase(storage);
        journal = await database.openJournal(session.id);
      }
    }

    expect(await readAfterRestart()).toEqual(expectedReads.filter(Boolean));
  }
);

describe('while 120,000 tags are read again', () => {
  let appendRowCounts;

  beforeEach(async () => {
    appendRowCounts = [];
    await appendReads(
      journal,
      Array.from({ length: TAG_COUNT }, (_, index) => buildTagRead(index)),
      session
    );
    const { setMany } = storage;
    storage.setMany = entries => {
      appendRowCounts.push(countRows(listChunkTexts({ getEntries: () => entries })));
      return setMany(entries);
    };

    // A prime stride spreads each append over all segments, so they become sparse together.
    for (let readIndex = 0; readIndex < 1.5 * TAG_COUNT; readIndex += READS_PER_APPEND) {
      const buildRead = (_, offset) => buildTagRead(((readIndex + offset) * 7919) % TAG_COUNT);
      await appendReads(journal, Array.from({ length: READS_PER_APPEND }, buildRead), session);
    }
  });

  it('bounds each append', () => {
    expect(Math.max(...appendRowCounts)).toBeLessThanOrEqual(3 * READS_PER_APPEND);
  });

  it('bounds the whole journal', () => {
    expect(countRows(listChunkTexts(storage))).toBeLessThanOrEqual(2.1 * TAG_COUNT);
  });
});
