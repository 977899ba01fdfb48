import { watchReader } from '../../src/actions/readerActions';
import { watchScanSession } from '../../src/actions/scanActions';
import { WHOLE_FILE_FILTER } from '../../src/domain/filter';
import { entitlementReceived } from '../../src/reducers/subscriptionReducer';
import { buildEntitlement } from './buildEntitlement';
import { TEST_TIME } from './builders';
import { createList, createReaderStub, createSettableClock } from './scannerFixture';
import { createTestStore } from './testStore';

/** Returns a subscribed store with one list and a running `watchScanSession`, and its services. */
export const createScanStore = async ({ items, listFields, ...overrides } = {}) => {
  const { store, services } = await createTestStore({
    clock: createSettableClock(),
    haptics: { vibrate: jest.fn(), signalSuccess: jest.fn() },
    keepAwake: { activate: jest.fn(), deactivate: jest.fn() },
    permissions: { checkBluetooth: async () => 'granted' },
    reader: createReaderStub(),
    sound: { play: jest.fn(), release: jest.fn() },
    ...overrides,
  });
  const { database, reader, scanner } = services;

  const entitlement = buildEntitlement({ serverTime: TEST_TIME });
  store.dispatch(entitlementReceived({ entitlement, deviceTime: TEST_TIME }));
  const list = await createList(database, items, listFields);

  // By default, the user accepts what the review preselects.
  const confirmReview = jest.fn(async review => ({ isCountedAgain: review.isRepeatLikely }));
  const createSession = (request = { listId: list.id, filter: WHOLE_FILE_FILTER }) =>
    scanner.createSession({ confirmReview, ...request });

  /** Opens a session, reads `epcs`, and resolves to the ID of the session, which keeps scanning. */
  const scanTags = async (epcs, request) => {
    const sessionId = await createSession(request);
    await scanner.start();
    reader.emitTags(epcs);
    return sessionId;
  };

  const runScanSession = async (epcs, request) => {
    const sessionId = await scanTags(epcs, request);
    await scanner.finishSession(sessionId);
    return sessionId;
  };

  store.dispatch(watchReader());
  const stopWatcher = store.dispatch(watchScanSession());
  return {
    ...services,
    store,
    list,
    stopWatcher,
    confirmReview,
    createSession,
    scanTags,
    runScanSession,
  };
};
