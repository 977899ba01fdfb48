import { buildEpc, buildResult, buildScanSession } from '../../dev/testing/builders';
import {
  appendReads,
  buildNote,
  buildTagRead,
  createDatabaseWithList,
  listOperations,
  openTestDatabase,
  savePausedSession,
} from '../../dev/testing/databaseFixture';
import { listChunkTexts } from '../../dev/testing/storageInspection';
import { CATEGORY } from '../domain/classification';
import { RESULT_CODEC } from './rowCodecs';

const buildMissingRow = index =>
  buildResult({ epc: buildEpc(index), category: CATEGORY.MISSING, lastReadAt: null });
const MISSING_ROWS = [0, 1].map(buildMissingRow);
const FOUND_ROW = buildResult({ epc: buildEpc(0), foundManually: true });

let storage;
let database;
let list;
let session;

beforeEach(async () => {
  ({ storage, database, list } = await createDatabaseWithList());
  session = await savePausedSession(database, list);
});

it('syncs neither an open session nor its deletion', async () => {
  await database.deleteScanSession(session.id);

  expect(listOperations(database)).toEqual([]);
});

it('returns every field of the results after a restart', async () => {
  const results = [FOUND_ROW, { ...MISSING_ROWS[1], note: buildNote({ text: 'ပြင်ဆင်' }) }];
  await database.finishScanSession(session, results);

  const reopenedDatabase = await openTestDatabase(storage);

  expect(await reopenedDatabase.readResults(session.id)).toEqual(results);
});

it('frees the journal and the items of a deleted list at Finish', async () => {
  await appendReads(await database.openJournal(session.id), [buildTagRead(0)], session);
  await database.deleteStockList(list.id);

  await database.finishScanSession(session, []);

  expect(listChunkTexts(storage)).toEqual([]);
});

it('refuses to reopen a finished session', async () => {
  await database.finishScanSession(session, MISSING_ROWS);

  await expect(database.saveOpenSession(session)).rejects.toMatchObject({
    code: 'session_read_only',
  });
});

describe('updating results', () => {
  beforeEach(() => database.finishScanSession(session, MISSING_ROWS));

  it('replaces the row at its index', async () => {
    await database.updateResults(session.id, [FOUND_ROW]);

    expect(await database.readResults(session.id)).toEqual([FOUND_ROW, MISSING_ROWS[1]]);
  });

  it('recounts and raises the revision', async () => {
    expect(await database.updateResults(session.id, [FOUND_ROW])).toMatchObject({
      counts: { matched: 1, missing: 1, extra: 0, unknown: 0 },
      revision: 2,
    });
  });

  it('leaves the pending upload as it is and enqueues only the changed row', async () => {
    await database.updateResults(session.id, [FOUND_ROW]);

    const { outbox } = database;
    const uploads = await Promise.all(
      outbox.listEntries().map(entry => outbox.readChunk(entry.chunkIds[0]))
    );
    expect(uploads.map(RESULT_CODEC.decode)).toEqual([MISSING_ROWS, [FOUND_ROW]]);
  });

  it('keeps both of two concurrent updates', async () => {
    const foundRows = [FOUND_ROW, { ...FOUND_ROW, epc: buildEpc(1) }];

    await Promise.all(foundRows.map(row => database.updateResults(session.id, [row])));

    expect(await database.readResults(session.id)).toEqual(foundRows);
  });

  it('appends a row whose EPC is not in the results', async () => {
    const { rowCount } = await database.updateResults(session.id, [buildMissingRow(9)]);

    expect((await database.readResults(session.id))[rowCount - 1]).toEqual(buildMissingRow(9));
  });

  it("refuses another phone's session", async () => {
    const remoteSession = buildScanSession();
    await database.remoteChanges.completePage({
      scanSessions: [remoteSession],
      reminders: [],
      activityEvents: [],
      deletions: [],
      cursor: 1,
    });

    await expect(database.updateResults(remoteSession.id, [FOUND_ROW])).rejects.toMatchObject({
      code: 'session_read_only',
    });
  });
});
