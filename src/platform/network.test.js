import { setImmediate as flushPromises } from 'node:timers/promises';
import { DeviceEventEmitter } from 'react-native';

import { emitAppState } from '../../dev/testing/nativeModules';
import { network } from './network';

const fetchSpy = jest.spyOn(global, 'fetch').mockResolvedValue({ status: 204 });
const listener = jest.fn();
let unsubscribe;

const emitConnection = isConnected =>
  DeviceEventEmitter.emit('netInfo.networkStatusDidChange', { type: 'wifi', isConnected });

beforeEach(async () => {
  emitConnection(true);
  unsubscribe = network.onChange(listener);
  await flushPromises();
});

afterEach(() => unsubscribe());

it('reports the current state once after subscribing', () => {
  expect(listener.mock.calls).toEqual([[true]]);
});

it('reports each change once', () => {
  [false, false, true].forEach(emitConnection);

  expect(listener.mock.calls).toEqual([[true], [false], [true]]);
});

it('treats an unknown state as online', () => {
  [false, null].forEach(emitConnection);

  expect(listener).toHaveBeenLastCalledWith(true);
});

it('reports a connection that returned while the app was in the background', async () => {
  emitConnection(false);

  ['background', 'active'].forEach(emitAppState);
  await flushPromises();

  expect(listener).toHaveBeenLastCalledWith(true);
});

it('sends no reachability request', () => {
  expect(fetchSpy).not.toHaveBeenCalled();
});
