import { buildItems, buildResult, buildScanSession } from '../../dev/testing/builders';
import { listChunkTexts } from '../../dev/testing/storageInspection';
import { expect, test } from './fixtures';
import { readServerData } from './readAccountData';

const RESULTS = buildItems(10).map(buildResult);

let phone;
let sessionIds;

const listServerSessionIds = async launchPhone =>
  Object.keys((await readServerData(launchPhone)).sessions);

test.beforeEach(async ({ launchPhone }) => {
  phone = await launchPhone({ isOnline: false });
  sessionIds = [];
  while (sessionIds.length < 5) {
    sessionIds.push((await phone.database.finishScanSession(buildScanSession(), RESULTS)).id);
  }
  phone.storage.fillDisk();
  phone.isOnline = true;
});

test('a full phone uploads all of its checks', async ({ launchPhone }) => {
  await phone.completeSync();

  expect(await listServerSessionIds(launchPhone)).toEqual(sessionIds);
});

test('a full phone deletes a check, here and on the server', async ({ launchPhone }) => {
  await phone.completeSync();

  await phone.services.resultRepository.deleteSession(sessionIds[0]);
  await phone.completeSync();

  expect(listChunkTexts(phone.storage)).toHaveLength(4);
  expect(await listServerSessionIds(launchPhone)).toEqual(sessionIds.slice(1));
});

test('a check that a full phone has deleted stays deleted after a kill', async () => {
  await phone.services.resultRepository.deleteSession(sessionIds[0]);
  await phone.completeSync();

  await phone.restartApp();
  await phone.completeSync();

  expect(Object.keys(phone.state.scanSessions)).toEqual(sessionIds.slice(1));
  expect(phone.state.sync.pendingChanges).toEqual([]);
});

test('a full phone uploads its checks again after a restore', async ({ launchPhone, server }) => {
  await server.devApi.post('/backup');
  await phone.completeSync();

  await server.devApi.post('/restore');
  await phone.completeSync();

  expect((await listServerSessionIds(launchPhone)).sort()).toEqual(sessionIds.sort());
});
