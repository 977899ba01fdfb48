import { createEvent } from '../../src/tasks';
import { createMemoryStorage } from '../standIns/memoryStorage';
import { TEST_TIME } from './builders';

/** Adds `onChange(listener)`, and `emitChange(value)` for the test to call. */
const addChangeEvent = service => {
  const { emit, subscribe } = createEvent();
  return { ...service, onChange: subscribe, emitChange: emit };
};

const createMemoryKeychain = () => {
  let storedCredentials = null;
  return {
    readCredentials: async () => storedCredentials,
    saveCredentials: async credentials => {
      storedCredentials = credentials;
    },
    clearCredentials: async () => {
      storedCredentials = null;
    },
  };
};

/** Returns the in-memory device services that need no test runner. */
export const createMemoryServices = overrides => ({
  appState: addChangeEvent(),
  clock: addChangeEvent({ getTime: () => TEST_TIME }),
  configuration: { apiBaseUrl: 'http://127.0.0.1:8000' },
  keychain: createMemoryKeychain(),
  locale: addChangeEvent({ getLanguage: () => 'en' }),
  network: addChangeEvent(),
  storage: createMemoryStorage(),
  ...overrides,
});

const createNotificationsMock = () => {
  const pressEvent = createEvent();
  return {
    maxTriggerCount: 50,
    getPermission: jest.fn(async () => 'granted'),
    requestPermission: jest.fn(async () => 'granted'),
    isExactAlarmDenied: jest.fn(async () => false),
    openSettings: jest.fn(async () => {}),
    replaceTriggers: jest.fn(async () => {}),
    clearDelivered: jest.fn(async () => {}),
    onPress: pressEvent.subscribe,
    emitPress: pressEvent.emit,
  };
};

/** Returns in-memory device services for Jest. */
export const createTestServices = overrides =>
  createMemoryServices({ notifications: createNotificationsMock(), ...overrides });
