import { emitAppState } from '../../dev/testing/nativeModules';
import { appState, onForeground } from './appState';

it('reports leaving and returning to the foreground', () => {
  const listener = jest.fn();
  appState.onChange(listener);

  ['inactive', 'background', 'active'].forEach(emitAppState);

  expect(listener.mock.calls).toEqual([[false], [true]]);
});

it('ignores a system prompt that covers the app', () => {
  const listener = jest.fn();
  appState.onChange(listener);

  ['inactive', 'active'].forEach(emitAppState);

  expect(listener).not.toHaveBeenCalled();
});

it('reports nothing after unsubscribing', () => {
  const listener = jest.fn();
  const unsubscribe = appState.onChange(listener);

  unsubscribe();
  emitAppState('background');

  expect(listener).not.toHaveBeenCalled();
});

it('calls a foreground listener only on a return from the background', () => {
  const listener = jest.fn();
  onForeground(listener);

  ['background', 'active', 'background'].forEach(emitAppState);

  expect(listener).toHaveBeenCalledTimes(1);
});
