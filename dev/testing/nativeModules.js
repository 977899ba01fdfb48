/**
 * Mocks the libraries' native modules, so that a test runs each library's own JavaScript. Import
 * this file before the code under test. Every test starts with empty storage and fresh mocks.
 */
import { randomBytes } from 'node:crypto';
import { AppState, DeviceEventEmitter, NativeModules } from 'react-native';

const EVENT_EMITTER_METHODS = { addListener: () => {}, removeListeners: () => {} };

const createStorageModule = () => {
  const values = new Map();
  return {
    getValues: jest.fn(async (database, keys) =>
      keys.map(key => ({ key, value: values.get(key) ?? null }))
    ),
    setValues: async (database, entries) =>
      entries.forEach(({ key, value }) => values.set(key, value)),
    removeValues: async (database, keys) => keys.forEach(key => values.delete(key)),
    getKeys: async () => [...values.keys()],
    clearStorage: async () => values.clear(),
  };
};

const createKeychainModule = () => {
  const entries = new Map();
  return {
    entries,
    setGenericPasswordForOptions: jest.fn(async ({ service }, username, password) => {
      entries.set(service, { service, username, password });
      return { service };
    }),
    getGenericPasswordForOptions: jest.fn(async ({ service }) => entries.get(service) ?? false),
    resetGenericPasswordForOptions: async ({ service }) => entries.delete(service),
  };
};

const createFileSystemModule = () => {
  const contentsByPath = new Map();
  const getContent = path => {
    if (!contentsByPath.has(path)) throw new Error(`ENOENT: no such file, open '${path}'`);
    return contentsByPath.get(path);
  };
  return {
    contentsByPath,
    getConstants: () => ({ CachesDirectoryPath: '/cache' }),
    copyFile: jest.fn(async (source, path) => contentsByPath.set(path, getContent(source))),
    readFile: jest.fn(async path => getContent(path).toString('base64')),
    writeFile: jest.fn(async (path, text) => contentsByPath.set(path, Buffer.from(text, 'base64'))),
    appendFile: async (path, text) =>
      contentsByPath.set(path, Buffer.concat([getContent(path), Buffer.from(text, 'base64')])),
    stat: async path => ({ size: getContent(path).length }),
    exists: async path => contentsByPath.has(path),
    unlink: jest.fn(async path => contentsByPath.delete(path)),
    mkdir: async () => {},
    readDir: jest.fn(async () => []),
  };
};

const createNotifeeModule = () => {
  const pendingById = new Map();
  const cancelTriggers = async ids => ids.forEach(id => pendingById.delete(id));
  const getSettings = async () => ({ authorizationStatus: 1, android: { alarm: 1 } });
  return {
    ...EVENT_EMITTER_METHODS,
    pendingById,
    getConstants: () => ({ ANDROID_API_LEVEL: 36 }),
    getNotificationSettings: jest.fn(getSettings),
    requestPermission: jest.fn(getSettings),
    isChannelBlocked: jest.fn(async () => false),
    createChannel: jest.fn(async () => {}),
    openAlarmPermissionSettings: jest.fn(async () => {}),
    openNotificationSettings: jest.fn(async () => {}),
    getInitialNotification: jest.fn(async () => null),
    getTriggerNotificationIds: async () => [...pendingById.keys()],
    createTriggerNotification: async (notification, trigger) =>
      pendingById.set(notification.id, { notification, trigger }),
    cancelDisplayedNotifications: jest.fn(async () => {}),
    cancelAllNotificationsWithIds: cancelTriggers,
    cancelTriggerNotificationsWithIds: cancelTriggers,
  };
};

const createDialogModule = () => ({
  open: jest.fn(() => new Promise(() => {})),
  dismiss: async () => true,
});

const createModules = () => ({
  BlePlx: { ...EVENT_EMITTER_METHODS, createClient: jest.fn() },
  NotifeeApiModule: createNotifeeModule(),
  ReactNativeFs: createFileSystemModule(),
  ReactNativeKCKeepAwake: { activate: jest.fn(), deactivate: jest.fn() },
  RNAsyncStorage: createStorageModule(),
  RNCDatePicker: createDialogModule(),
  RNCMaterialDatePicker: createDialogModule(),
  RNCMaterialTimePicker: createDialogModule(),
  RNCNetInfo: {
    ...EVENT_EMITTER_METHODS,
    configure: () => {},
    getCurrentState: async () => ({ type: 'wifi', isConnected: true }),
  },
  RNCTimePicker: createDialogModule(),
  RNDocumentPicker: { pick: jest.fn(), releaseSecureAccess: jest.fn(async () => null) },
  RNGetRandomValues: { getRandomBase64: byteLength => randomBytes(byteLength).toString('base64') },
  RNHapticFeedback: { trigger: jest.fn() },
  RNKeychainManager: createKeychainModule(),
  RNLocalize: { getLocales: jest.fn(() => [{ languageTag: 'en-US', languageCode: 'en' }]) },
  RNPermissions: {
    check: jest.fn(),
    request: jest.fn(),
    checkMultiple: jest.fn(),
    requestMultiple: jest.fn(),
  },
  RNShare: {
    getConstants: () => ({}),
    isBase64File: async () => false,
    open: jest.fn(async () => ({ success: true, message: 'OK' })),
  },
  RNSound: {
    ...EVENT_EMITTER_METHODS,
    getDirectories: () => ({ MainBundlePath: '/Tallywave.app' }),
    prepare: jest.fn((path, key, options, callback) => callback(null, { duration: 0.07 })),
    play: jest.fn(),
    release: jest.fn(),
  },
  StoreBilling: { ...EVENT_EMITTER_METHODS, getPurchases: async () => [] },
});

/** Reports `state` ('active', 'inactive' or 'background') to AppState's listeners. */
export const emitAppState = state => DeviceEventEmitter.emit('mockAppStateChange', state);

Object.assign(NativeModules, createModules());

beforeEach(() => {
  jest.clearAllMocks();
  // The libraries keep references to the module objects, so only their members are replaced.
  for (const [name, members] of Object.entries(createModules())) {
    Object.assign(NativeModules[name], members);
  }
  DeviceEventEmitter.removeAllListeners('mockAppStateChange');
  AppState.addEventListener.mockImplementation((type, listener) =>
    DeviceEventEmitter.addListener('mockAppStateChange', listener)
  );
});
