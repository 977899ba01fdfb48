import { NativeModules, Platform } from 'react-native';

import '../../../dev/testing/nativeModules';
import { buildTrigger } from '../../../dev/testing/buildTrigger';
import { clearDelivered, replaceTriggers } from './triggers';

const { NotifeeApiModule } = NativeModules;

const OPTIONS = { channelName: 'Reminders' };

const buildTriggers = ids => ids.map(id => buildTrigger({ id }));
const getPendingIds = () => [...NotifeeApiModule.pendingById.keys()];

const scheduleTrigger = async overrides => {
  await replaceTriggers([buildTrigger({ id: 'a', ...overrides })], OPTIONS);
  return NotifeeApiModule.pendingById.get('a');
};

it('leaves only the given triggers pending', async () => {
  await replaceTriggers(buildTriggers(['a', 'b']), OPTIONS);

  await replaceTriggers(buildTriggers(['b', 'c']), OPTIONS);

  expect(getPendingIds()).toEqual(['b', 'c']);
});

it('schedules the single triggers before the repeating ones', async () => {
  const triggers = ['daily', 'once', 'weekly'].map(repeat => buildTrigger({ id: repeat, repeat }));

  await replaceTriggers(triggers, OPTIONS);

  expect(getPendingIds()).toEqual(['once', 'daily', 'weekly']);
});

it('clears the delivered notifications', async () => {
  await clearDelivered();

  expect(NotifeeApiModule.cancelDisplayedNotifications).toHaveBeenCalledTimes(1);
});

it('applies overlapping calls in order', async () => {
  await Promise.all([
    replaceTriggers(buildTriggers(['a', 'b']), OPTIONS),
    replaceTriggers([], OPTIONS),
  ]);

  expect(getPendingIds()).toEqual([]);
});

it.each([
  ['once', -1],
  ['daily', 1],
  ['weekly', 2],
])('schedules a %s trigger with repeatFrequency %i', async (repeat, repeatFrequency) => {
  const timestamp = Date.now() + 120000;

  const { trigger } = await scheduleTrigger({ repeat, timestamp });

  expect(trigger).toMatchObject({ timestamp, repeatFrequency });
});

it('still schedules a trigger whose time has just passed', async () => {
  const startTime = Date.now();

  const { trigger } = await scheduleTrigger({ timestamp: startTime - 10 });

  expect(trigger.timestamp).toBeGreaterThan(startTime);
});

it("keeps markup in the user's text as text", async () => {
  const { notification } = await scheduleTrigger({ title: '<b>R&D', body: '<b>R&D' });

  const expectedText = Platform.select({ android: '&lt;b>R&amp;D', ios: '<b>R&D' });
  expect(notification).toMatchObject({ title: expectedText, body: expectedText });
});

it("refuses more triggers than the platform's limit", async () => {
  const length = Platform.select({ android: 51, ios: 61 });
  const triggers = buildTriggers(Array.from({ length }, (_, index) => `id-${index}`));

  await expect(replaceTriggers(triggers, OPTIONS)).rejects.toThrow(RangeError);
});
