import { generateResults, generateStock } from '../../bench/support/benchmarkData';
import { buildItems, buildScanSession, buildStockList } from '../../dev/testing/builders';
import { buildNote } from '../../dev/testing/databaseFixture';
import { REQUEST_TIMEOUT_MS } from '../../src/api/apiClient';
import { selectSyncState, SYNC_STATE } from '../../src/selectors/syncSelectors';
import { waitForTimeout } from '../../src/tasks';
import { expect, test } from './fixtures';
import { NETWORK_FAULT } from './RuntimeClient';
import { readAccountData, readServerData } from './readAccountData';

const RESULTS = generateResults(generateStock(5000), 'slow link');
const MAX_ATTEMPT_COUNT = 20;

/** A body that would outlast the timeout fails at once. Any other arrives at once. */
const limitUploadRate = kilobitsPerSecond => config =>
  (Buffer.byteLength(config.data ?? '') * 8) / kilobitsPerSecond > REQUEST_TIMEOUT_MS &&
  NETWORK_FAULT.TIMEOUT;

const retryUntilSynced = async phone => {
  for (let count = 1; count < MAX_ATTEMPT_COUNT; count += 1) {
    if (!(await phone.attemptSync()) && phone.state.sync.pendingChanges.length === 0) return;
  }
  await phone.completeSync();
};

const finishSession = ({ database }) =>
  database.finishScanSession(buildScanSession({ finishedAt: Date.now() }), RESULTS);

for (const kilobitsPerSecond of [64, 8]) {
  test(`a check of 5,000 items uploads at ${kilobitsPerSecond} kbit/s`, async ({ launchPhone }) => {
    const phone = await launchPhone({ chooseNetworkFault: limitUploadRate(kilobitsPerSecond) });
    await finishSession(phone);

    await retryUntilSynced(phone);

    expect(await readServerData(launchPhone)).toEqual(await readAccountData(phone));
  });
}

test('an edit that is too large for the link arrives', async ({ launchPhone }) => {
  const phone = await launchPhone();
  const { id } = await finishSession(phone);
  await phone.completeSync();
  phone.chooseNetworkFault = limitUploadRate(8);

  await phone.database.updateResults(
    id,
    RESULTS.slice(0, 1500).map(row => ({ ...row, readCount: 99 }))
  );
  await retryUntilSynced(phone);

  expect(await readServerData(launchPhone)).toEqual(await readAccountData(phone));
});

test('notes that are too many for one request arrive', async ({ launchPhone }) => {
  const phone = await launchPhone({ chooseNetworkFault: limitUploadRate(1) });
  const items = buildItems(2000);
  const list = await phone.database.createStockList(buildStockList(), items);

  await phone.database.saveTagNotes(
    list.id,
    items.map(({ epc }) => [epc, buildNote()]),
    Date.now()
  );
  await retryUntilSynced(phone);

  expect(Object.keys((await readServerData(launchPhone)).lists[list.id].notes)).toHaveLength(2000);
});

test('a download continues in smaller chunks', async ({ launchPhone }) => {
  const sourcePhone = await launchPhone();
  const { id } = await finishSession(sourcePhone);
  await sourcePhone.completeSync();
  const phone = await launchPhone({
    chooseNetworkFault: ({ url, params }) =>
      url.endsWith('/results') && params.limit > 900 && NETWORK_FAULT.TIMEOUT,
  });

  await retryUntilSynced(phone);

  expect(phone.database.hasResults(id)).toBe(true);
});

test('a chunk that times out is reported', async ({ launchPhone }) => {
  const phone = await launchPhone({ chooseNetworkFault: limitUploadRate(1) });
  await finishSession(phone);

  await phone.attemptSync();

  expect(selectSyncState(phone.state)).toBe(SYNC_STATE.SLOW);
});

test("lost responses back off although the phone's own writes are announced", async ({
  launchPhone,
}) => {
  const phone = await launchPhone();
  const list = await phone.database.createStockList(buildStockList(), buildItems(1));
  await phone.completeSync();
  await waitForTimeout(300);
  Object.assign(phone, { requestLog: [], chooseNetworkFault: () => NETWORK_FAULT.LOST_RESPONSE });

  await phone.services.listRepository.renameList(list.id, 'Safe');
  await waitForTimeout(1400);

  // The first attempt, and one retry after 0.5 to 1 second.
  expect(phone.requestLog.length).toBeLessThanOrEqual(2);
});
