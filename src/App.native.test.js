import { act, fireEvent, render, screen } from '@testing-library/react-native';
import Papa from 'papaparse';
import { DeviceEventEmitter, NativeModules, Platform } from 'react-native';
import { EventType } from 'react-native-notify-kit';

import '../dev/testing/nativeModules';
import { mockResponses } from '../dev/testing/nativeNetworking';
import { createReaderSimulation } from '../dev/reader';
import { convertItemsToRows, serializeFile } from '../dev/samples';
import { EPC_A, EPC_B, EPC_C, ITEMS, UNLISTED_EPC } from '../dev/testing/auditItems';
import { buildEntitlement } from '../dev/testing/buildEntitlement';
import { TEST_TIME } from '../dev/testing/builders';
import { App } from './App';
import { createNativeServices } from './platform/createNativeServices';

const { NotifeeApiModule, ReactNativeFs, RNDocumentPicker, RNPermissions, RNShare, StoreBilling } =
  NativeModules;

// In fake time. The slowest step is the reader's power-on delay.
const STEP_DURATION_MS = 5000;

const API_BASE_URL = 'https://tallywave.invalid';
const BODIES_BY_RESOURCE = {
  auth: { accountId: 'account-1', email: 'shop@example.com', token: 'token' },
  subscription: buildEntitlement({ serverTime: TEST_TIME }),
  lists: { nextOffset: null },
  reminders: {},
  sessions: { nextOffset: null },
  changes: {
    stockLists: [],
    scanSessions: [],
    reminders: [],
    activityEvents: [],
    tagNotes: [],
    deletions: [],
    cursor: 0,
    hasMore: false,
    serverTime: TEST_TIME,
    clockOffsetMs: 0,
  },
};

const mockPickedFile = items => {
  const [uri, name] = ['/downloads/stock.csv', 'stock.csv'];
  const content = Buffer.from(serializeFile(name, convertItemsToRows(items)));
  ReactNativeFs.contentsByPath.set(uri, content);
  RNDocumentPicker.pick.mockResolvedValue([{ uri, name, size: content.length, nativeType: null }]);
};

const grantBluetooth = () => {
  RNPermissions.check.mockResolvedValue('granted');
  RNPermissions.checkMultiple.mockImplementation(async permissions =>
    Object.fromEntries(permissions.map(permission => [permission, 'granted']))
  );
};

// A browser draws such text, and a phone does not. The testing library's own option for this check,
// `unstable_validateStringsRenderedWithinText`, throws a ReferenceError in version 13.3.3.
const listStringsOutsideText = node => {
  if (typeof node === 'string') return [node];
  return node.type === 'Text' ? [] : (node.children ?? []).flatMap(listStringsOutsideText);
};

const advanceStep = async () => {
  await act(() => jest.advanceTimersByTimeAsync(STEP_DURATION_MS));
  expect(listStringsOutsideText(screen.toJSON())).toEqual([]);
};

/** `getBodyOverride(path)` replaces the response of a route when it returns one. */
const launchApp = async ({ createBleManager, getBodyOverride } = {}) => {
  mockResponses(url => {
    const { pathname } = new URL(url);
    return getBodyOverride?.(pathname) ?? BODIES_BY_RESOURCE[pathname.split('/')[1]];
  });
  const services = {
    ...createNativeServices(),
    configuration: { apiBaseUrl: API_BASE_URL },
    createBleManager,
  };
  render(<App services={services} />);
  await advanceStep();
};

const pressButtons = async (...names) => {
  for (const name of names) {
    fireEvent.press(screen.getByRole('button', { name }));
    await advanceStep();
  }
};

const signIn = async () => {
  fireEvent.changeText(screen.getByLabelText('E-mail'), 'shop@example.com');
  fireEvent.changeText(screen.getByLabelText('Password'), 'correct password');
  await pressButtons('Sign in');
};

const openTab = async name => {
  fireEvent.press(screen.getByRole('tab', { name }));
  await advanceStep();
};

const readSharedCategories = () => {
  const [{ url, urls = [url] }] = RNShare.open.mock.lastCall;
  const path = decodeURIComponent(urls[0].replace('file://', ''));
  const text = ReactNativeFs.contentsByPath.get(path).toString();
  const { data: rows } = Papa.parse(text, { header: true, skipEmptyLines: true });
  return Object.fromEntries(rows.map(({ epc, category }) => [epc, category]));
};

jest.useFakeTimers({ now: TEST_TIME });

it('takes a stock file from sign-in to a shared result, through the real adapters', async () => {
  const consoleError = jest.spyOn(console, 'error');
  const simulation = createReaderSimulation();
  mockPickedFile(ITEMS);
  grantBluetooth();

  await launchApp(simulation);
  await signIn();
  await pressButtons('Import', 'Choose file', 'Continue', 'Save 3 items');
  await pressButtons(/^Start check/, 'Connect reader', /^CS108/, 'Done', 'Start');
  act(() => simulation.reportReads([EPC_A, EPC_C, UNLISTED_EPC].map(epc => ({ epc, rssi: -50 }))));
  await pressButtons('Finish', 'Finish check', 'Export CSV');

  expect(readSharedCategories()).toEqual({
    [EPC_A]: 'matched',
    [EPC_B]: 'missing',
    [EPC_C]: 'matched',
    [UNLISTED_EPC]: 'unknown',
  });
  expect(consoleError).not.toHaveBeenCalled();
});

// Android drops the header from a binary body, and both platforms compress a text body that has it.
it('hands a chunk to the networking module as text to be gzipped', async () => {
  mockPickedFile(ITEMS);
  await launchApp({
    getBodyOverride: path => (/^.(lists|snapshots)/.test(path) ? { nextOffset: 0 } : null),
  });
  await signIn();

  await pressButtons('Import', 'Choose file', 'Continue', 'Save 3 items');

  const requests = NativeModules.Networking.sendRequest.mock.calls.map(call =>
    JSON.stringify(call)
  );
  const chunkRequest = requests.find(request => request.includes('/chunks/0'));
  expect(chunkRequest).toMatch(/"content-encoding".?"gzip"/i);
  expect(chunkRequest).toContain('"string":"{');
});

it('stays signed in after a restart, through the keychain library', async () => {
  await launchApp();
  await signIn();
  screen.unmount();

  await launchApp();

  expect(screen.getByText('Import your first stock list')).toBeOnTheScreen();
});

it("opens a reminder's check from a press, through the notification library", async () => {
  mockPickedFile(ITEMS);
  await launchApp();
  await signIn();
  await pressButtons('Import', 'Choose file', 'Continue', 'Save 3 items', 'Back');
  await openTab('Reminders');
  await pressButtons('New reminder', 'Save reminder');
  const [{ notification }] = NotifeeApiModule.pendingById.values();

  const pressEvent = { type: EventType.PRESS, detail: { notification } };
  act(() => DeviceEventEmitter.emit('app.notifee.notification-event', pressEvent));
  await advanceStep();

  expect(screen.getByRole('button', { name: 'Missing: 3' })).toBeOnTheScreen();
});

it("buys a plan through the billing module, and finishes it in Apple's store only", async () => {
  const productId = 'tallywave_yearly';
  Object.assign(StoreBilling, {
    getProducts: async () => [{ productId, displayPrice: '$119.99', price: 119.99 }],
    purchaseProduct: async () => ({ id: '7', productId, token: 'token', isEntitled: true }),
    finishTransaction: jest.fn(async () => {}),
  });
  const unpaidPaths = ['/subscription', '/subscription/verification'];
  const noEntitlement = buildEntitlement({ status: 'none', serverTime: TEST_TIME });
  await launchApp({ getBodyOverride: path => (unpaidPaths.includes(path) ? noEntitlement : null) });
  await signIn();
  await openTab('Settings');

  await pressButtons(/^Subscription/, /^Subscribe ·/);

  expect(screen.getByText('Active')).toBeOnTheScreen();
  expect(StoreBilling.finishTransaction.mock.calls).toEqual(
    Platform.select({ android: [], ios: [['7']] })
  );
});
