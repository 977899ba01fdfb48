import { EPC_A, EPC_B, ITEMS, UNLISTED_EPC } from '../../dev/testing/auditItems';
import { TEST_TIME } from '../../dev/testing/builders';
import {
  createDraftFixture,
  createList,
  createScannerFixture,
  createScanningFixture,
} from '../../dev/testing/scannerFixture';
import { CATEGORY } from '../domain/classification';
import { WHOLE_FILE_FILTER } from '../domain/filter';
import { NOTE_REASON, RECORD_TYPE, SESSION_STATUS } from '../domain/records';

jest.useFakeTimers();
afterEach(() => jest.clearAllTimers());

const filter = WHOLE_FILE_FILTER;
const EMPTY_FILTER = { group: null, location: 'Basement' };

const listSessionIds = database =>
  database.getRecords(RECORD_TYPE.SCAN_SESSION).map(({ id }) => id);

describe('createSession', () => {
  it('rejects a filter that matches no item', async () => {
    const { database, scanner } = await createScannerFixture();

    const creating = scanner.createSession({
      listId: (await createList(database)).id,
      filter: EMPTY_FILTER,
    });

    await expect(creating).rejects.toMatchObject({ code: 'scan_filter_empty' });
  });

  it('rejects a second session while one is open', async () => {
    const { list, scanner, sessionId } = await createScanningFixture();

    await expect(scanner.createSession({ listId: list.id, filter })).rejects.toMatchObject({
      code: 'scan_session_conflict',
      details: { sessionId },
    });
  });

  it('replaces the open session on request', async () => {
    const { database, list, scanner, sessionId } = await createScanningFixture();

    const newId = await scanner.createSession({
      listId: list.id,
      filter,
      replacedSessionId: sessionId,
    });

    expect(listSessionIds(database)).toEqual([newId]);
  });

  it('keeps the open session when its replacement is invalid', async () => {
    const { database, list, scanner, sessionId } = await createScanningFixture();
    const options = { listId: list.id, filter: EMPTY_FILTER, replacedSessionId: sessionId };

    await expect(scanner.createSession(options)).rejects.toThrow();

    expect(listSessionIds(database)).toEqual([sessionId]);
  });

  it('stores nothing when it is cancelled while the draft is being saved', async () => {
    const { database, scanner } = await createScannerFixture();
    const list = await createList(database);
    const controller = new AbortController();
    database.onChange(() => controller.abort());

    const creating = scanner.createSession(
      { listId: list.id, filter },
      { signal: controller.signal }
    );

    await expect(creating).rejects.toMatchObject({ code: 'cancelled' });
    expect(listSessionIds(database)).toEqual([]);
  });
});

describe('an untouched draft', () => {
  it('is replaced by the next session', async () => {
    const { database, list, scanner } = await createDraftFixture();

    const newId = await scanner.createSession({ listId: list.id, filter });

    expect(listSessionIds(database)).toEqual([newId]);
  });

  it('is deleted at the launch after a kill', async () => {
    const { relaunch } = await createDraftFixture();

    const { database } = await relaunch();
    await jest.advanceTimersByTimeAsync(0);

    expect(listSessionIds(database)).toEqual([]);
  });

  it('is deleted on release', async () => {
    const { database, scanner, sessionId } = await createDraftFixture();

    await scanner.releaseSession(sessionId);

    expect(listSessionIds(database)).toEqual([]);
  });
});

describe('resumeSession', () => {
  it('reopens a killed session paused, with its counts', async () => {
    const { reader, relaunch, sessionId } = await createScanningFixture();
    reader.emitTags([EPC_A, UNLISTED_EPC]);
    await jest.advanceTimersByTimeAsync(1000);
    const { scanner } = await relaunch();

    await scanner.resumeSession(sessionId);

    expect(scanner.getSnapshot().session).toMatchObject({
      status: SESSION_STATUS.PAUSED,
      counts: { matched: 1, missing: 2, extra: 0, unknown: 1 },
    });
  });

  it('keeps the items of a list that was deleted meanwhile', async () => {
    const { database, list, relaunch, sessionId } = await createScanningFixture();
    await database.deleteStockList(list.id);
    const { scanner } = await relaunch();

    await scanner.resumeSession(sessionId);

    expect(scanner.getSnapshot().session.counts.missing).toBe(ITEMS.length);
  });

  it('rejects a finished session', async () => {
    const { scanner, sessionId } = await createScanningFixture();
    await scanner.finishSession(sessionId);

    await expect(scanner.resumeSession(sessionId)).rejects.toMatchObject({
      code: 'scan_session_closed',
    });
  });
});

describe('wasInterrupted', () => {
  const isInterrupted = ({ scanner }) => scanner.getSnapshot().session.wasInterrupted;

  const resumeAfterKill = async () => {
    const { relaunch, sessionId } = await createScanningFixture();
    const fixture = await relaunch();
    await fixture.scanner.resumeSession(sessionId);
    return { ...fixture, sessionId };
  };

  it('is not set by a kill while the session is paused', async () => {
    const { relaunch, scanner } = await createScanningFixture();
    await scanner.pause();

    expect(isInterrupted(await relaunch())).toBe(false);
  });

  it('is set by a kill after the pause could not be stored', async () => {
    const { relaunch, scanner, storage } = await createScanningFixture();
    storage.failWrites();
    await scanner.pause();

    expect(isInterrupted(await relaunch())).toBe(true);
  });

  it('stays set through further launches', async () => {
    const { relaunch, scanner, sessionId } = await resumeAfterKill();
    await scanner.releaseSession(sessionId);

    expect(isInterrupted(await relaunch())).toBe(true);
  });

  it('is cleared by the next start', async () => {
    const fixture = await resumeAfterKill();

    await fixture.scanner.start();

    expect(isInterrupted(fixture)).toBe(false);
  });
});

describe('finishSession', () => {
  it('stores a result for each expected item and each read tag', async () => {
    const { database, reader, scanner, sessionId } = await createScanningFixture({
      filter: { group: null, location: 'L1' },
    });
    reader.emitTags([UNLISTED_EPC, EPC_A, EPC_A], -47);

    await scanner.finishSession(sessionId);

    const read = { lastRssi: -47, lastReadAt: TEST_TIME };
    expect(await database.readResults(sessionId)).toMatchObject([
      { ...ITEMS[0], ...read, category: CATEGORY.MATCHED, readCount: 2 },
      { ...ITEMS[1], category: CATEGORY.MISSING, readCount: 0, lastRssi: null, lastReadAt: null },
      { ...read, epc: UNLISTED_EPC, category: CATEGORY.UNKNOWN, stockCode: null, readCount: 1 },
    ]);
  });

  it.each([
    ['copies a note into a missing row', EPC_B, NOTE_REASON.REPAIR, true],
    ['copies "not stock" into an unknown row', UNLISTED_EPC, NOTE_REASON.NOT_STOCK, true],
    ['omits the note of an item that was read', EPC_A, NOTE_REASON.REPAIR, false],
    ['omits "sold" for a tag that was read', UNLISTED_EPC, NOTE_REASON.SOLD, false],
    ['omits "not stock" for a tag that has joined the list', EPC_B, NOTE_REASON.NOT_STOCK, false],
  ])('%s', async (_, epc, reason, isCopied) => {
    const { database, list, reader, scanner, sessionId } = await createScanningFixture();
    const note = { reason, text: null, notedAt: TEST_TIME - 1000 };
    await database.saveTagNotes(list.id, [[epc, note]], note.notedAt);
    reader.emitTags([EPC_A, UNLISTED_EPC]);

    await scanner.finishSession(sessionId);

    const results = await database.readResults(sessionId);
    expect(results.find(result => result.epc === epc).note).toEqual(isCopied ? note : null);
  });

  it('includes reads that the journal could not store when it is retried', async () => {
    const { database, reader, scanner, sessionId, storage } = await createScanningFixture();
    storage.failWrites();
    reader.emitTags([EPC_A]);
    await expect(scanner.finishSession(sessionId)).rejects.toThrow();

    storage.clearFaults();
    await scanner.finishSession(sessionId);

    expect(database.getRecord(RECORD_TYPE.SCAN_SESSION, sessionId)).toMatchObject({
      status: SESSION_STATUS.FINISHED,
      counts: { matched: 1 },
    });
  });

  it('ignores a start while it runs', async () => {
    const { reader, scanner, sessionId } = await createDraftFixture();

    await Promise.all([scanner.finishSession(sessionId), scanner.start()]);

    expect(reader.startInventory).not.toHaveBeenCalled();
  });
});
