import { EPC_A, EPC_B, EPC_C, ITEMS, UNLISTED_EPC } from '../../dev/testing/auditItems';
import { TEST_TIME } from '../../dev/testing/builders';
import { createScannerFixture } from '../../dev/testing/scannerFixture';
import { createScanStore } from '../../dev/testing/scanStore';
import { WHOLE_FILE_FILTER } from '../domain/filter';
import { RECORD_TYPE } from '../domain/records';
import { selectScanSession } from '../selectors/recordSelectors';

jest.useFakeTimers();
afterEach(() => jest.clearAllTimers());

const HOUR_MS = 60 * 60 * 1000;

const getSession = (store, sessionId) => selectScanSession(store.getState(), sessionId);
const requestLocation = (list, location) => ({
  listId: list.id,
  filter: { group: null, location },
});

describe('Recount', () => {
  it('adds new reads to the carried ones', async () => {
    const { runScanSession, store } = await createScanStore();
    const sourceId = await runScanSession([EPC_A]);

    const recountId = await runScanSession([EPC_B], { sourceSessionIds: [sourceId] });

    expect(getSession(store, recountId).counts).toMatchObject({ matched: 2, missing: 1 });
  });

  it('keeps the filter of its source', async () => {
    const { list, runScanSession, store } = await createScanStore();
    const request = requestLocation(list, 'L1');
    const sourceId = await runScanSession([EPC_A], request);

    const recountId = await runScanSession([], { sourceSessionIds: [sourceId] });

    expect(getSession(store, recountId).filter).toEqual(request.filter);
  });

  it('drops the items that a refresh removed, found or not', async () => {
    const { database, list, runScanSession, store } = await createScanStore();
    const sourceId = await runScanSession([EPC_A, EPC_B]);
    await database.replaceStockListItems(list.id, list, [ITEMS[0]]);

    const recountId = await runScanSession([], { sourceSessionIds: [sourceId] });

    const expectedCounts = { matched: 1, missing: 0, extra: 0, unknown: 0 };
    expect(getSession(store, recountId).counts).toEqual(expectedCounts);
  });

  it('matches an unknown tag that a refresh added', async () => {
    const { database, list, runScanSession, store } = await createScanStore();
    const sourceId = await runScanSession([UNLISTED_EPC]);
    await database.replaceStockListItems(list.id, list, [{ ...ITEMS[0], epc: UNLISTED_EPC }]);

    const recountId = await runScanSession([], { sourceSessionIds: [sourceId] });

    expect(getSession(store, recountId).counts).toMatchObject({ matched: 1, unknown: 0 });
  });

  it('keeps the time of a read through a chain of several days', async () => {
    const { clock, database, runScanSession } = await createScanStore();
    const firstId = await runScanSession([EPC_A]);
    clock.time += 48 * HOUR_MS;
    const secondId = await runScanSession([EPC_B], { sourceSessionIds: [firstId] });
    clock.time += 48 * HOUR_MS;

    const thirdId = await runScanSession([], { sourceSessionIds: [secondId] });

    expect(await database.readResults(thirdId)).toMatchObject([
      { epc: EPC_A, category: 'matched', lastReadAt: TEST_TIME },
      { epc: EPC_B, category: 'matched', lastReadAt: TEST_TIME + 48 * HOUR_MS },
      { epc: EPC_C, category: 'missing' },
    ]);
  });

  it('still has the carried reads after a restart', async () => {
    const { runScanSession, scanner, scanTags, storage } = await createScanStore();
    const recountId = await scanTags([], { sourceSessionIds: [await runScanSession([EPC_A])] });
    await scanner.pause();
    const { scanner: nextScanner } = await createScannerFixture(storage);

    await nextScanner.resumeSession(recountId);

    expect(nextScanner.getSnapshot().session.counts.matched).toBe(1);
  });

  it('rejects a source that carries a read of more than 30 days ago', async () => {
    const { clock, createSession, runScanSession } = await createScanStore();
    const firstId = await runScanSession([EPC_A]);
    clock.time += 30 * 24 * HOUR_MS;
    const sourceId = await runScanSession([EPC_B], { sourceSessionIds: [firstId] });
    clock.time += 1;

    await expect(createSession({ sourceSessionIds: [sourceId] })).rejects.toMatchObject({
      code: 'scan_sources_unavailable',
    });
  });

  it('rejects a source whose list is deleted', async () => {
    const { createSession, database, list, runScanSession } = await createScanStore();
    const sourceId = await runScanSession([EPC_A]);
    await database.deleteStockList(list.id);

    await expect(createSession({ sourceSessionIds: [sourceId] })).rejects.toMatchObject({
      code: 'scan_list_deleted',
    });
  });
});

describe('Combine', () => {
  it('classifies sources with different filters against the whole file', async () => {
    const { list, runScanSession, store } = await createScanStore();
    const firstId = await runScanSession([EPC_A], requestLocation(list, 'L1'));
    const secondId = await runScanSession([EPC_B, EPC_C], requestLocation(list, 'L2'));

    const combinedId = await runScanSession([], { sourceSessionIds: [firstId, secondId] });

    expect(getSession(store, combinedId)).toMatchObject({
      filter: WHOLE_FILE_FILTER,
      counts: { matched: 3, missing: 0, extra: 0, unknown: 0 },
    });
  });

  it('names each source once, oldest first', async () => {
    const { clock, runScanSession, store } = await createScanStore();
    const firstId = await runScanSession([EPC_A]);
    clock.time += HOUR_MS;
    const secondId = await runScanSession([EPC_B]);

    const combinedId = await runScanSession([], {
      sourceSessionIds: [secondId, firstId, secondId],
    });

    expect(getSession(store, combinedId).sourceSessions).toEqual([
      { id: firstId, finishedAt: TEST_TIME, filter: WHOLE_FILE_FILTER },
      { id: secondId, finishedAt: TEST_TIME + HOUR_MS, filter: WHOLE_FILE_FILTER },
    ]);
  });
});

describe('deletion', () => {
  it('stores no later read of a discarded session', async () => {
    const { database, reader, scanner, scanTags } = await createScanStore();
    const sessionId = await scanTags([EPC_A]);

    await scanner.discardSession(sessionId);
    reader.emitTags([EPC_B]);
    await jest.advanceTimersByTimeAsync(2000);

    expect(database.getRecords(RECORD_TYPE.SCAN_SESSION)).toEqual([]);
  });

  it('leaves the open session alone when it deletes a finished one', async () => {
    const { resultRepository, runScanSession, scanner, scanTags } = await createScanStore();
    const finishedId = await runScanSession([EPC_A]);
    const sessionId = await scanTags([EPC_B]);

    await resultRepository.deleteSession(finishedId);

    expect(scanner.getSnapshot().session).toMatchObject({ id: sessionId, status: 'scanning' });
  });
});
