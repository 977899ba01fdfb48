import { DeviceEventEmitter, NativeModules } from 'react-native';

import '../../../dev/testing/nativeModules';
import { buildTrigger } from '../../../dev/testing/buildTrigger';
import { buildNotification } from './content';
import { observePresses } from './presses';

const FOREGROUND_EVENT = 'app.notifee.notification-event';
const BACKGROUND_EVENT = 'app.notifee.notification-event-background';
const EVENT_TYPE = { PRESS: 1, DELIVERED: 3 };

const data = { listId: 'list-1', filter: null };
const notification = buildNotification(buildTrigger({ data }));

const emitEvent = (eventName, type = EVENT_TYPE.PRESS) =>
  DeviceEventEmitter.emit(eventName, { type, detail: { notification } });

const addListener = onPress => {
  const listener = jest.fn();
  onPress(listener);
  return listener;
};

const startFromPress = async () => {
  NativeModules.NotifeeApiModule.getInitialNotification.mockResolvedValue({ notification });
  const onPress = observePresses();
  await jest.advanceTimersByTimeAsync(0);
  return onPress;
};

jest.useFakeTimers();

it.each([FOREGROUND_EVENT, BACKGROUND_EVENT])("delivers the trigger's data from %s", eventName => {
  const listener = addListener(observePresses());

  emitEvent(eventName);

  expect(listener.mock.calls).toEqual([[data]]);
});

it('delivers the press that started the app', async () => {
  const listener = addListener(await startFromPress());

  expect(listener.mock.calls).toEqual([[data]]);
});

it('delivers the press that started the app once when it also arrives as an event', async () => {
  const listener = addListener(await startFromPress());

  emitEvent(FOREGROUND_EVENT);

  expect(listener).toHaveBeenCalledTimes(1);
});

it('delivers an earlier press to the first listener only', async () => {
  const onPress = await startFromPress();
  addListener(onPress);

  expect(addListener(onPress)).not.toHaveBeenCalled();
});

it('holds a press that arrives after the listener has unsubscribed', () => {
  const onPress = observePresses();
  const unsubscribe = onPress(jest.fn());
  unsubscribe();

  emitEvent(BACKGROUND_EVENT);

  expect(addListener(onPress)).toHaveBeenCalledTimes(1);
});

it("delivers the press of a repeating trigger's next occurrence", () => {
  const listener = addListener(observePresses());

  emitEvent(FOREGROUND_EVENT);
  jest.advanceTimersByTime(24 * 60 * 60 * 1000);
  emitEvent(FOREGROUND_EVENT);

  expect(listener).toHaveBeenCalledTimes(2);
});

it('ignores an event that is not a press', () => {
  const listener = addListener(observePresses());

  emitEvent(FOREGROUND_EVENT, EVENT_TYPE.DELIVERED);

  expect(listener).not.toHaveBeenCalled();
});
