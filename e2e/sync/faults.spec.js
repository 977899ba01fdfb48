import {
  buildEpc,
  buildItems,
  buildReminder,
  buildResult,
  buildScanSession,
  buildStockList,
} from '../../dev/testing/builders';
import { listOrphanKeys } from '../../dev/testing/storageInspection';
import limits from '../../src/domain/limits.json';
import { expect, test } from './fixtures';
import { NETWORK_FAULT } from './RuntimeClient';
import { readAccountData } from './readAccountData';

const THREE_CHUNKS_OF_ITEMS = buildItems(2 * limits.maxChunkRowCount + 1);

const countRequests = (phone, pattern) =>
  phone.requestLog.filter(line => pattern.test(line)).length;

const makeEveryKindOfChange = async ({ database }) => {
  const list = await database.createStockList(buildStockList(), buildItems(2));
  const session = buildScanSession({ listId: list.id, finishedAt: Date.now() });
  await database.renameStockList(list.id, 'Safe');
  await database.saveReminder(buildReminder({ listId: list.id }));
  await database.saveTagNotes(
    list.id,
    [[buildEpc(1), { reason: 'sold', text: null, notedAt: 1 }]],
    1
  );
  await database.finishScanSession(session, [buildResult()]);
  await database.updateResults(session.id, [buildResult({ foundManually: true })]);
};

/** Syncs with a kill after `writeCount` storage writes, and returns whether the kill came first. */
const syncUntilKilled = async (phone, writeCount) => {
  const lastWriteNumber = phone.storage.getWriteCount() + writeCount;
  phone.storage.failWrites({ after: writeCount });
  phone.setOnline(true);
  await phone.attemptSync();
  const isKilled = phone.storage.getWriteCount() > lastWriteNumber;
  phone.setOnline(false);
  await phone.restartApp();
  return isKilled;
};

test('a kill at any storage write of a push loses nothing', async ({ server, launchPhone }) => {
  for (let writeCount = 0, isKilled = true; isKilled; writeCount += 1) {
    const { data: credentials } = await server.devApi.post('/accounts', {});
    const phone = await launchPhone({ credentials, isOnline: false });
    await makeEveryKindOfChange(phone);
    const expectedData = await readAccountData(phone);

    isKilled = await syncUntilKilled(phone, writeCount);
    phone.setOnline(true);
    await phone.completeSync();

    const otherPhone = await launchPhone({ credentials });
    await otherPhone.completeSync();
    expect(await readAccountData(otherPhone)).toEqual(expectedData);
    expect(listOrphanKeys(phone.storage)).toEqual([]);
  }
});

test('a kill at any storage write of a pull loses nothing', async ({ launchPhone }) => {
  const sourcePhone = await launchPhone();
  await makeEveryKindOfChange(sourcePhone);
  await sourcePhone.completeSync();

  for (let writeCount = 0, isKilled = true; isKilled; writeCount += 1) {
    const phone = await launchPhone({ isOnline: false });

    isKilled = await syncUntilKilled(phone, writeCount);
    phone.setOnline(true);
    await phone.completeSync();

    expect(await readAccountData(phone)).toEqual(await readAccountData(sourcePhone));
  }
});

test('an upload resumes after the last chunk that arrived', async ({ launchPhone }) => {
  const phone = await launchPhone({ isOnline: false });
  const list = await phone.database.createStockList(buildStockList(), THREE_CHUNKS_OF_ITEMS);
  phone.chooseNetworkFault = ({ url }) =>
    url.endsWith('/chunks/1000') && NETWORK_FAULT.LOST_RESPONSE;
  phone.setOnline(true);
  await phone.attemptSync();

  await phone.restartApp();
  await phone.completeSync();

  const otherPhone = await launchPhone();
  await otherPhone.completeSync();
  expect(countRequests(phone, /chunks\/(0|1000)$/)).toBe(2);
  expect(await otherPhone.database.readItems(list.snapshotId)).toEqual(THREE_CHUNKS_OF_ITEMS);
});

test('an upload continues by itself after a server outage', async ({ server, launchPhone }) => {
  await server.devApi.put('/faults', [
    { pathPrefix: '/snapshots', status: 503, remainingCount: 1 },
  ]);
  const phone = await launchPhone({ isOnline: false });
  await phone.database.createStockList(buildStockList(), buildItems(1));

  phone.setOnline(true);

  await expect.poll(() => phone.state.sync.pendingChanges).toEqual([]);
  expect(countRequests(phone, /chunks/)).toBe(2);
});

test.describe('a download that a kill interrupts after one chunk', () => {
  let sourcePhone;
  let phone;
  let list;

  test.beforeEach(async ({ launchPhone }) => {
    sourcePhone = await launchPhone();
    list = await sourcePhone.database.createStockList(buildStockList(), THREE_CHUNKS_OF_ITEMS);
    await sourcePhone.completeSync();
    phone = await launchPhone({ isOnline: false });
    phone.chooseNetworkFault = ({ params }) => params?.offset > 0 && NETWORK_FAULT.LOST_REQUEST;
    await syncUntilKilled(phone, Infinity);
    phone.chooseNetworkFault = null;
  });

  test('shows no part of the list', () => {
    expect(phone.state.stockLists).toEqual({});
  });

  test('resumes with the second chunk', async () => {
    const offsets = [];
    phone.chooseNetworkFault = ({ url, params }) => {
      if (url.endsWith('/items')) offsets.push(params.offset);
    };
    phone.setOnline(true);
    await phone.completeSync();

    expect(Math.min(...offsets)).toBe(1000);
    expect(await phone.database.readItems(list.snapshotId)).toEqual(THREE_CHUNKS_OF_ITEMS);
  });

  test('is reclaimed when the list is deleted', async () => {
    await sourcePhone.database.deleteStockList(list.id);
    await sourcePhone.completeSync();

    phone.setOnline(true);
    await phone.completeSync();

    expect(JSON.stringify(phone.storage.getEntries())).not.toContain(buildEpc(0));
  });
});

test('a refresh in the middle of a download replaces that download', async ({ launchPhone }) => {
  const sourcePhone = await launchPhone();
  const list = await sourcePhone.database.createStockList(buildStockList(), THREE_CHUNKS_OF_ITEMS);
  await sourcePhone.completeSync();
  const refreshBeforeSecondChunk = async ({ params }) => {
    if (params?.offset !== 1000) return;
    await sourcePhone.database.replaceStockListItems(list.id, {}, buildItems(1));
    await sourcePhone.completeSync();
  };

  const phone = await launchPhone({ chooseNetworkFault: refreshBeforeSecondChunk });
  await phone.completeSync();

  expect((await readAccountData(phone)).lists[list.id].items).toEqual(buildItems(1));
});
