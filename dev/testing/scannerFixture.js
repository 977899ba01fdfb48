import { openDatabase } from '../../src/database';
import { WHOLE_FILE_FILTER } from '../../src/domain/filter';
import { DEFAULT_POWER_DBM } from '../../src/domain/readerPower';
import { PUBLISH_INTERVAL_MS } from '../../src/scanning/OpenSession';
import { createEvent } from '../../src/tasks';
import { createMemoryStorage } from '../standIns/memoryStorage';
import { ITEMS } from './auditItems';
import { buildStockList, TEST_TIME } from './builders';
import { addDatabaseServices } from './databaseServices';

export const createReaderStub = () => {
  const events = {
    tag: createEvent(),
    searchRead: createEvent(),
    disconnect: createEvent(),
    fault: createEvent(),
    triggerChange: createEvent(),
    batteryChange: createEvent(),
  };
  return {
    startInventory: jest.fn(async () => {}),
    stopInventory: jest.fn(async () => {}),
    startTagSearch: jest.fn(async () => {}),
    startProductSearch: jest.fn(async () => {}),
    setPower: jest.fn(async () => {}),
    getPowerDbm: jest.fn(() => DEFAULT_POWER_DBM),
    isTriggerPressed: () => false,
    waitForConnection: async () => true,
    onSearchRead: events.searchRead.subscribe,
    onTag: events.tag.subscribe,
    onDisconnect: events.disconnect.subscribe,
    onFault: events.fault.subscribe,
    onTriggerChange: events.triggerChange.subscribe,
    onBatteryChange: events.batteryChange.subscribe,
    emit: (eventName, payload) => events[eventName].emit(payload),
    emitTags: (epcs, rssi = -50) => epcs.forEach(epc => events.tag.emit({ epc, rssi })),
  };
};

/** Returns a clock whose `time` a test can assign. `setTime` also notifies the screens. */
export const createSettableClock = () => {
  const changeEvent = createEvent();
  const clock = {
    time: TEST_TIME,
    getTime: () => clock.time,
    onChange: changeEvent.subscribe,
    setTime: time => {
      clock.time = time;
      changeEvent.emit();
    },
  };
  return clock;
};

export const createList = (database, items = ITEMS, overrides = {}) => {
  const { id, snapshotId, version, rowCount, ...fields } = buildStockList(overrides);
  return database.createStockList(fields, items);
};

/** Returns a scanner on the real database, with a reader stub. */
export const createScannerFixture = async (storage = createMemoryStorage()) => {
  const database = await openDatabase({ storage, accountId: 'account-1' });
  const services = { storage, database, reader: createReaderStub(), clock: createSettableClock() };

  return {
    ...addDatabaseServices(services),
    /** Returns the fixture that a launch after a kill at this moment would have. */
    relaunch: () => createScannerFixture(createMemoryStorage(storage.getEntries())),
  };
};

/** Returns the snapshot that follows the throttling of the latest reads. Requires fake timers. */
export const getNextSnapshot = scanner => {
  jest.advanceTimersByTime(PUBLISH_INTERVAL_MS);
  return scanner.getSnapshot();
};

/** Adds a list and a draft session on it to `createScannerFixture`. */
export const createDraftFixture = async ({ items, listFields, ...request } = {}) => {
  const fixture = await createScannerFixture();
  const list = await createList(fixture.database, items, listFields);
  const sessionId = await fixture.scanner.createSession({
    listId: list.id,
    filter: WHOLE_FILE_FILTER,
    ...request,
  });
  return { ...fixture, list, sessionId };
};

export const createScanningFixture = async options => {
  const fixture = await createDraftFixture(options);
  await fixture.scanner.start();
  return fixture;
};
