import EventEmitter from 'eventemitter3';

import { openDatabase } from '../../src/database';
import { WHOLE_FILE_FILTER } from '../../src/domain/filter';
import { createScanner } from '../../src/scanning';
import { createMemoryStorage } from '../standIns/memoryStorage';
import { buildEpc, buildItems, buildStockList, TEST_TIME } from './builders';

/** Items A and B are in location L1, and item C is in L2. */
export const ITEMS = buildItems(3, index => ({ location: index < 2 ? 'L1' : 'L2' }));
export const [EPC_A, EPC_B, EPC_C] = ITEMS.map(({ epc }) => epc);
export const UNLISTED_EPC = buildEpc(0xffff);

const createReaderStub = () => {
  const events = new EventEmitter();
  const subscribe = eventName => listener => {
    events.on(eventName, listener);
    return () => events.off(eventName, listener);
  };
  return {
    startInventory: jest.fn(async () => {}),
    stopInventory: jest.fn(async () => {}),
    onTag: subscribe('tag'),
    onDisconnect: subscribe('disconnect'),
    onFault: subscribe('fault'),
    onTriggerChange: subscribe('triggerChange'),
    emit: (eventName, payload) => events.emit(eventName, payload),
    emitTags: (epcs, rssi = -50) => epcs.forEach(epc => events.emit('tag', { epc, rssi })),
  };
};

/** Returns a scanner on the real database, with a reader stub and a settable `clock.time`. */
export const createScannerFixture = async (storage = createMemoryStorage()) => {
  const database = await openDatabase({ storage, accountId: 'account-1' });
  const reader = createReaderStub();
  const clock = { time: TEST_TIME, getTime: () => clock.time };
  const scanner = createScanner({ database, reader, clock });

  return {
    storage,
    database,
    reader,
    clock,
    scanner,
    createList: (items = ITEMS) => {
      const { id, snapshotId, version, rowCount, ...fields } = buildStockList();
      return database.createStockList(fields, items);
    },
    /** Returns the fixture that a launch after a kill at this moment would have. */
    relaunch: () => createScannerFixture(createMemoryStorage(storage.getEntries())),
  };
};

/** Adds a list and a draft session on it to `createScannerFixture`. */
export const createDraftFixture = async ({ items, filter = WHOLE_FILE_FILTER } = {}) => {
  const fixture = await createScannerFixture();
  const list = await fixture.createList(items);
  const sessionId = await fixture.scanner.createSession({ list, filter });
  return { ...fixture, list, sessionId, session: fixture.scanner.getSession(sessionId) };
};

export const createScanningFixture = async options => {
  const fixture = await createDraftFixture(options);
  await fixture.scanner.start();
  return fixture;
};
