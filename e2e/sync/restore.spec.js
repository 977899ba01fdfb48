import { millisecondsInDay } from 'date-fns/constants';

import {
  buildEpc,
  buildItems,
  buildReminder,
  buildResult,
  buildScanSession,
  buildStockList,
} from '../../dev/testing/builders';
import { buildNote } from '../../dev/testing/databaseFixture';
import { RESULT_ROW_BUDGET } from '../../src/database/downloads';
import { CATEGORY } from '../../src/domain/classification';
import { selectSyncState, SYNC_STATE } from '../../src/selectors/syncSelectors';
import { expect, test } from './fixtures';
import { NETWORK_FAULT } from './RuntimeClient';
import { readAccountData, readServerData } from './readAccountData';
import { syncUntilSettled } from './syncUntilSettled';

const MISSING_RESULT = buildResult({ category: CATEGORY.MISSING, lastReadAt: null });
const FOUND_RESULT = buildResult({ lastReadAt: 1, foundManually: true });

let phone;
let otherPhone;
let phones;
let list;
let session;

// Other phones download the results of such a session only when they open it.
const finishOldSession = ({ database }, results = [MISSING_RESULT]) =>
  database.finishScanSession(
    buildScanSession({ finishedAt: Date.now() - 2 * millisecondsInDay }),
    results
  );

const makeChangesAfterBackup = async () => {
  await phone.database.replaceStockListItems(
    list.id,
    { lastRefreshedAt: Date.now() },
    buildItems(150)
  );
  await phone.database.updateResults(session.id, [FOUND_RESULT]);
  await phone.database.saveTagNotes(list.id, [[buildEpc(1), null]], Date.now());
  await phone.database.saveTagNotes(
    list.id,
    [[buildEpc(120), buildNote({ notedAt: 2 })]],
    Date.now()
  );
  const newList = await otherPhone.database.createStockList(
    buildStockList({ name: 'Safe' }),
    buildItems(3)
  );
  await otherPhone.database.saveReminder(buildReminder({ listId: newList.id }));
  await otherPhone.database.renameStockList(list.id, 'Vault', Date.now());
  await finishOldSession(otherPhone);
  await syncUntilSettled(phones);
};

const setOnline = isOnline => phones.forEach(client => client.setOnline(isOnline));

test.beforeEach(async ({ launchPhone, server }) => {
  phones = [await launchPhone(), await launchPhone()];
  [phone, otherPhone] = phones;
  list = await phone.database.createStockList(
    buildStockList({ lastRefreshedAt: 1 }),
    buildItems(100)
  );
  await phone.database.saveTagNotes(list.id, [[buildEpc(1), buildNote({ notedAt: 1 })]], 1);
  session = await finishOldSession(phone);
  await syncUntilSettled(phones);
  await server.devApi.post('/backup');
});

test('phones upload everything that the backup lacks, after each of two restores', async ({
  launchPhone,
  server,
}) => {
  await makeChangesAfterBackup();

  for (const name of ['First', 'Second']) {
    await phone.database.createStockList(buildStockList({ name }), buildItems(1));
    await syncUntilSettled(phones);
    const expectedData = await readAccountData(phone);

    await server.devApi.post('/restore');
    await syncUntilSettled(phones);

    expect(await readServerData(launchPhone)).toEqual(expectedData);
    expect(await readAccountData(otherPhone)).toEqual(expectedData);
  }
});

test('a phone notices the restore after the counter has passed its cursor', async ({
  launchPhone,
  server,
}) => {
  await makeChangesAfterBackup();
  setOnline(false);
  await server.devApi.post('/restore');
  const newPhone = await launchPhone();
  await newPhone.completeSync();
  const notes = buildItems(100).map(({ epc }) => [epc, buildNote()]);
  await newPhone.database.saveTagNotes(list.id, notes, Date.now());
  await newPhone.completeSync();

  await syncUntilSettled([phone, newPhone]);

  expect(newPhone.state.stockLists[list.id].rowCount).toBe(150);
  expect((await phone.database.readTagNotes(list.id)).size).toBe(101);
});

test('a rename after the restore keeps the refreshed items', async ({ launchPhone, server }) => {
  await makeChangesAfterBackup();
  setOnline(false);
  await server.devApi.post('/restore');

  await otherPhone.database.renameStockList(list.id, 'Back room', Date.now());
  await syncUntilSettled([otherPhone]);

  const { lists } = await readServerData(launchPhone);
  expect(lists[list.id]).toMatchObject({ name: 'Back room', rowCount: 150 });
});

test('a change that was sent but never pulled survives', async ({ launchPhone, server }) => {
  otherPhone.setOnline(false);
  phone.chooseNetworkFault = ({ method }) => method === 'get' && NETWORK_FAULT.LOST_REQUEST;
  await phone.database.renameStockList(list.id, 'Vault', Date.now());
  await phone.attemptSync();
  await server.devApi.post('/restore');

  phone.chooseNetworkFault = null;
  await syncUntilSettled([phone]);

  expect((await readServerData(launchPhone)).lists[list.id].name).toBe('Vault');
});

test("a phone repeats another phone's deletions", async ({ launchPhone, server }) => {
  await phone.database.deleteStockList(list.id);
  await phone.database.deleteScanSession(session.id);
  await syncUntilSettled(phones);
  phone.setOnline(false);

  await server.devApi.post('/restore');
  await syncUntilSettled([otherPhone]);

  expect(await readServerData(launchPhone)).toEqual({
    lists: {},
    sessions: {},
    reminders: {},
    events: [],
  });
});

test('a phone uploads nothing that the backup has', async ({ server }) => {
  await phone.database.renameStockList(list.id, 'Vault', Date.now());
  await syncUntilSettled(phones);
  setOnline(false);
  await server.devApi.post('/restore');
  phone.requestLog = [];

  await syncUntilSettled([phone]);

  expect(phone.requestLog.filter(line => !line.startsWith('GET'))).toEqual([
    `PUT /lists/${list.id}/name`,
  ]);
});

test('results that only this phone holds stay beyond its row budget', async ({ server }) => {
  const { id } = await finishOldSession(phone);
  await syncUntilSettled([phone]);
  setOnline(false);
  await server.devApi.post('/restore');
  const newerSession = buildScanSession({ rowCount: RESULT_ROW_BUDGET });
  const { remoteChanges, downloads } = phone.database;
  const { cursor } = remoteChanges.getSyncState();
  await remoteChanges.completePage({
    scanSessions: [newerSession],
    reminders: [],
    activityEvents: [],
    deletions: [],
    cursor,
  });
  await downloads.appendResults(
    newerSession.id,
    { offset: 0, revision: 1 },
    { epc: Array(RESULT_ROW_BUDGET).fill('') }
  );

  phone.chooseNetworkFault = ({ method }) => method === 'put' && NETWORK_FAULT.SERVER_ERROR;
  phone.setOnline(true);
  await phone.attemptSync();

  expect(phone.database.hasResults(id)).toBe(true);
});

test.describe('a session whose results the phone does not hold', () => {
  let lostSession;

  test.beforeEach(async ({ server }) => {
    lostSession = await finishOldSession(phone);
    await syncUntilSettled(phones);
    phone.setOnline(false);
    await server.devApi.post('/restore');
    await syncUntilSettled([otherPhone]);
  });

  test('is reported', () => {
    expect(selectSyncState(otherPhone.state)).toBe(SYNC_STATE.INCOMPLETE);
    expect(otherPhone.state.sync.losses).toMatchObject([{ id: lostSession.id }]);
  });

  test('says why it does not open', async () => {
    const loading = otherPhone.services.resultRepository.loadResults(lostSession.id);

    await expect(loading).rejects.toMatchObject({ code: 'results_lost' });
  });

  test('is no longer reported once the user dismisses it', async () => {
    await otherPhone.services.syncEngine.dismissLosses();

    expect(selectSyncState(otherPhone.state)).toBe(SYNC_STATE.SYNCED);
  });

  test('is no longer reported once another phone uploads it', async () => {
    await syncUntilSettled(phones);

    expect(selectSyncState(otherPhone.state)).toBe(SYNC_STATE.SYNCED);
  });
});

test("a phone without the results of a lost revision opens the backup's", async ({ server }) => {
  await phone.database.updateResults(session.id, [FOUND_RESULT]);
  await syncUntilSettled(phones);
  phone.setOnline(false);

  await server.devApi.post('/restore');
  await syncUntilSettled([otherPhone]);

  expect(await otherPhone.services.resultRepository.loadResults(session.id)).toEqual([
    MISSING_RESULT,
  ]);
  expect(otherPhone.state.sync.losses).toMatchObject([{ id: session.id }]);
});
