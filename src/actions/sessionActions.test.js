import { EPC_A, EPC_B, EPC_C, ITEMS, UNLISTED_EPC } from '../../dev/testing/auditItems';
import { TEST_TIME } from '../../dev/testing/builders';
import { createScanStore } from '../../dev/testing/scanStore';
import { WHOLE_FILE_FILTER } from '../domain/filter';
import { selectScanSession } from '../selectors/recordSelectors';
import { deleteScanSession, resumeScanSession } from './sessionActions';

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
    const { runCheck, store } = await createScanStore();
    const sourceId = await runCheck([EPC_A]);

    const recountId = await runCheck([EPC_B], { sourceSessionIds: [sourceId] });

    expect(getSession(store, recountId).counts).toMatchObject({ matched: 2, missing: 1 });
  });

  it('keeps the filter of its source', async () => {
    const { list, runCheck, store } = await createScanStore();
    const request = requestLocation(list, 'L1');
    const sourceId = await runCheck([EPC_A], request);

    const recountId = await runCheck([], { sourceSessionIds: [sourceId] });

    expect(getSession(store, recountId).filter).toEqual(request.filter);
  });

  it('drops the items that a refresh removed, found or not', async () => {
    const { database, list, runCheck, store } = await createScanStore();
    const sourceId = await runCheck([EPC_A, EPC_B]);
    await database.replaceStockListItems(list.id, list, [ITEMS[0]]);

    const recountId = await runCheck([], { sourceSessionIds: [sourceId] });

    const expectedCounts = { matched: 1, missing: 0, extra: 0, unknown: 0 };
    expect(getSession(store, recountId).counts).toEqual(expectedCounts);
  });

  it('matches an unknown tag that a refresh added', async () => {
    const { database, list, runCheck, store } = await createScanStore();
    const sourceId = await runCheck([UNLISTED_EPC]);
    await database.replaceStockListItems(list.id, list, [{ ...ITEMS[0], epc: UNLISTED_EPC }]);

    const recountId = await runCheck([], { sourceSessionIds: [sourceId] });

    expect(getSession(store, recountId).counts).toMatchObject({ matched: 1, unknown: 0 });
  });

  it('expires a read 24 hours after it happened, also through a chain', async () => {
    const { clock, database, runCheck } = await createScanStore();
    const firstId = await runCheck([EPC_A]);
    clock.time += 20 * HOUR_MS;
    const secondId = await runCheck([EPC_B], { sourceSessionIds: [firstId] });
    clock.time += 5 * HOUR_MS;

    const thirdId = await runCheck([], { sourceSessionIds: [secondId] });

    expect(await database.readResults(thirdId)).toMatchObject([
      { epc: EPC_A, category: 'missing' },
      { epc: EPC_B, category: 'matched' },
      { epc: EPC_C, category: 'missing' },
    ]);
  });

  it('still has the carried reads after a restart', async () => {
    const { runCheck, scanner, scanTags, store } = await createScanStore();
    const recountId = await scanTags([], { sourceSessionIds: [await runCheck([EPC_A])] });
    await scanner.close();

    await store.dispatch(resumeScanSession(recountId));

    expect(scanner.getProgress().counts.matched).toBe(1);
  });

  it('rejects a source that finished more than 24 hours ago', async () => {
    const { clock, createSession, runCheck } = await createScanStore();
    const sourceId = await runCheck([EPC_A]);
    clock.time += 25 * HOUR_MS;

    await expect(createSession({ sourceSessionIds: [sourceId] })).rejects.toMatchObject({
      code: 'scan_sources_unavailable',
    });
  });

  it('rejects a source whose list is deleted', async () => {
    const { createSession, database, list, runCheck } = await createScanStore();
    const sourceId = await runCheck([EPC_A]);
    await database.deleteStockList(list.id);

    await expect(createSession({ sourceSessionIds: [sourceId] })).rejects.toMatchObject({
      code: 'scan_list_deleted',
    });
  });
});

describe('Combine', () => {
  it('classifies sources with different filters against the whole file', async () => {
    const { list, runCheck, store } = await createScanStore();
    const firstId = await runCheck([EPC_A], requestLocation(list, 'L1'));
    const secondId = await runCheck([EPC_B, EPC_C], requestLocation(list, 'L2'));

    const combinedId = await runCheck([], { sourceSessionIds: [firstId, secondId] });

    expect(getSession(store, combinedId)).toMatchObject({
      filter: WHOLE_FILE_FILTER,
      counts: { matched: 3, missing: 0, extra: 0, unknown: 0 },
    });
  });

  it('names each source once, oldest first', async () => {
    const { clock, runCheck, store } = await createScanStore();
    const firstId = await runCheck([EPC_A]);
    clock.time += HOUR_MS;
    const secondId = await runCheck([EPC_B]);

    const combinedId = await runCheck([], { sourceSessionIds: [secondId, firstId, secondId] });

    expect(getSession(store, combinedId).sourceSessions).toEqual([
      { id: firstId, finishedAt: TEST_TIME },
      { id: secondId, finishedAt: TEST_TIME + HOUR_MS },
    ]);
  });
});

describe('deleteScanSession', () => {
  it('discards a running session for good', async () => {
    const { reader, scanTags, store } = await createScanStore();
    const sessionId = await scanTags([EPC_A]);

    await store.dispatch(deleteScanSession(sessionId));
    reader.emitTags([EPC_B]);
    await jest.advanceTimersByTimeAsync(2000);

    expect(store.getState().scan.progress).toBeNull();
    expect(store.getState().scanSessions).toEqual({});
  });

  it('leaves the open session alone when it deletes a finished one', async () => {
    const { runCheck, scanTags, store } = await createScanStore();
    const finishedId = await runCheck([EPC_A]);
    const sessionId = await scanTags([EPC_B]);

    await store.dispatch(deleteScanSession(finishedId));

    expect(store.getState().scan.progress).toMatchObject({ sessionId, status: 'scanning' });
  });
});
