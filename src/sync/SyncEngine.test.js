import { buildItems, buildReminder, buildStockList } from '../../dev/testing/builders';
import { createDatabaseWithList } from '../../dev/testing/databaseFixture';
import { createMemoryServices } from '../../dev/testing/testServices';
import { OPERATION } from '../database';
import { AppError } from '../domain/AppError';
import { waitForTimeout } from '../tasks';
import { SyncEngine } from './SyncEngine';

const EMPTY_PAGE = {
  stockLists: [],
  scanSessions: [],
  reminders: [],
  activityEvents: [],
  tagNotes: [],
  deletions: [],
  cursor: 0,
  hasMore: false,
  serverTime: 0,
  clockOffsetMs: 0,
};

let api;
let database;
let engine;
let list;
let services;

const buildApiError = (code, status) => new AppError(code, code, { details: { status } });
const refuseNextWrite = () => api.put.mockRejectedValueOnce(buildApiError('request_invalid', 422));
const getSocket = () => global.WebSocket.mock.results.at(-1).value;
const listPendingStates = () =>
  engine
    .getStatus()
    .pendingChanges.map(({ operation, refusalCode }) => [operation, refusalCode !== null]);

// The mocked API answers in microtasks, so every sync that is due ends before a timer fires.
const waitUntilIdle = () => waitForTimeout(0);

const startEngine = () => {
  engine.start();
  services.network.emitChange(true);
  return waitUntilIdle();
};

beforeEach(async () => {
  global.WebSocket = jest.fn(() => ({ send: jest.fn(), close: jest.fn() }));
  api = {
    get: jest.fn(async () => ({ data: EMPTY_PAGE })),
    put: jest.fn(async () => ({ data: { nextOffset: null } })),
  };
  api.request = async ({ method, url, data }) => ({
    headers: {},
    ...(await api[method](url, data)),
  });
  services = createMemoryServices();
  ({ database, list } = await createDatabaseWithList());
  await database.remoteChanges.saveSyncState({ lastSyncedAt: 1 });
  const apiBaseUrl = 'https://tallywave.example/api';
  engine = new SyncEngine({ ...services, api, database, apiBaseUrl, getToken: () => 'token-1' });
});

afterEach(() => engine.stop());

it('pushes a change as soon as it is saved', async () => {
  await startEngine();

  await database.renameStockList(list.id, 'Safe');
  await waitUntilIdle();

  expect(api.put).toHaveBeenCalledWith(
    `/lists/${list.id}/name`,
    expect.objectContaining({ name: 'Safe' })
  );
});

it('names the list of a pending change', async () => {
  await database.saveReminder(buildReminder({ listId: list.id }));

  expect(engine.getStatus().pendingChanges).toMatchObject([{ listName: list.name }]);
});

describe('a refused change', () => {
  beforeEach(async () => {
    await database.renameStockList(list.id, 'Safe');
    refuseNextWrite();
  });

  it('does not block later changes', async () => {
    await database.replaceStockListItems(list.id, {}, buildItems(1));

    await startEngine();

    expect(listPendingStates()).toEqual([[OPERATION.RENAME_LIST, true]]);
  });

  it('is not sent again by an automatic sync', async () => {
    await startEngine();

    getSocket().onmessage();
    await waitUntilIdle();

    expect(api.put).toHaveBeenCalledTimes(1);
  });

  it.each([
    ['Sync now', () => engine.syncNow()],
    ['a new edit', () => database.renameStockList(list.id, 'Vault')],
  ])('is sent again after %s', async (_, triggerRetry) => {
    await startEngine();

    await triggerRetry();
    await waitUntilIdle();

    expect(listPendingStates()).toEqual([]);
  });
});

it('sends a change that had no room again after a deletion', async () => {
  await database.createStockList(buildStockList({ name: 'New list' }), buildItems(1));
  await database.deleteStockList(list.id);
  api.put.mockRejectedValueOnce(buildApiError('quota_exceeded', 403));
  api.delete = jest.fn(async () => ({}));

  await startEngine();

  expect(listPendingStates()).toEqual([]);
});

describe('after a failed sync', () => {
  const failSync = async () => {
    api.get.mockRejectedValueOnce(buildApiError('network_unavailable'));
    await engine.syncNow();
    api.get.mockClear();
  };

  beforeEach(startEngine);

  it.each([
    ['a save', () => database.renameStockList(list.id, 'Safe')],
    ['a socket message', () => getSocket().onmessage()],
    ['a return to the foreground', () => services.appState.emitChange(true)],
    ['a change of network', () => [false, true].forEach(services.network.emitChange)],
  ])('%s waits for the retry', async (_, triggerSync) => {
    await failSync();

    await triggerSync();
    await waitUntilIdle();

    expect(api.get).not.toHaveBeenCalled();
  });

  it('without a network, the next network syncs at once', async () => {
    services.network.emitChange(false);
    await failSync();

    services.network.emitChange(true);
    await waitUntilIdle();

    expect(api.get).toHaveBeenCalledTimes(1);
  });
});

it('blocks the reminder of a refused new list', async () => {
  const newList = await database.createStockList(
    buildStockList({ name: 'New list' }),
    buildItems(1)
  );
  await database.saveReminder(buildReminder({ listId: newList.id }));
  refuseNextWrite();

  await startEngine();

  expect(listPendingStates()).toEqual([
    [OPERATION.SAVE_LIST, true],
    [OPERATION.SAVE_REMINDER, false],
  ]);
});

it.each([
  ['network_unavailable', undefined],
  ['token_invalid', 401],
  ['server_error', 404],
  ['protocol_unsupported', 400],
  ['rate_limited', 429],
  ['server_error', 503],
])('does not treat %s with status %s as a refusal', async (code, status) => {
  await database.renameStockList(list.id, 'Safe');
  api.put.mockRejectedValue(buildApiError(code, status));

  await startEngine();

  expect(listPendingStates()).toEqual([[OPERATION.RENAME_LIST, false]]);
});

it('sends other changes while one fails with status 500', async () => {
  await database.renameStockList(list.id, 'Safe');
  await database.saveReminder(buildReminder({ listId: list.id }));
  api.put.mockRejectedValueOnce(buildApiError('server_error', 500));

  await startEngine();

  expect(listPendingStates()).toEqual([[OPERATION.RENAME_LIST, false]]);
});

describe.each([
  ['has a chunk that times out', () => Promise.reject(buildApiError('request_timeout'))],
  ['is still incomplete after its last chunk', async () => ({ data: { nextOffset: 0 } })],
])('an upload that %s', (_, respondToChunk) => {
  beforeEach(async () => {
    await database.createStockList(buildStockList({ name: 'New list' }), buildItems(1));
    await database.renameStockList(list.id, 'Safe');
    api.put.mockImplementation(async path =>
      path.includes('/chunks/') ? respondToChunk() : { data: { nextOffset: 0 } }
    );
    await startEngine();
  });

  it('does not block later changes', () => {
    expect(listPendingStates()).toEqual([[OPERATION.SAVE_LIST, false]]);
  });

  it('does not block the pull', () => {
    expect(api.get).toHaveBeenCalledWith('/changes', undefined);
  });
});

describe('the socket', () => {
  beforeEach(startEngine);

  it('carries the token in its first message and not in its URL', () => {
    getSocket().onopen();

    expect(global.WebSocket).toHaveBeenCalledWith('wss://tallywave.example/api/live');
    expect(getSocket().send).toHaveBeenCalledWith('token-1');
  });

  it('starts a pull with each message', async () => {
    getSocket().onmessage();
    await waitUntilIdle();

    expect(api.get).toHaveBeenCalledTimes(2);
  });

  it('reconnects when it closes after having worked', async () => {
    getSocket().onmessage();
    await waitUntilIdle();

    getSocket().onclose();
    await waitUntilIdle();

    expect(global.WebSocket).toHaveBeenCalledTimes(2);
  });

  it('waits for the next poll when it cannot connect', async () => {
    getSocket().onclose();
    await waitUntilIdle();

    expect(global.WebSocket).toHaveBeenCalledTimes(1);
  });

  it.each([
    ['in the background', () => services.appState.emitChange(false)],
    ['when the engine stops', () => engine.stop()],
  ])('closes %s', async (_, triggerClose) => {
    await triggerClose();

    expect(getSocket().close).toHaveBeenCalled();
  });
});
