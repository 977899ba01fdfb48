import { NativeModules } from 'react-native';

import '../../../dev/testing/nativeModules';
import { buildTrigger } from '../../../dev/testing/buildTrigger';
import { replaceTriggers } from './triggers';

const { NotifeeApiModule } = NativeModules;

const scheduleTrigger = async () => {
  await replaceTriggers([buildTrigger({ id: 'a' })], { channelName: 'သတိပေးချက်များ' });
  return NotifeeApiModule.pendingById.get('a');
};

it.each([
  { precision: 'exact', permission: 'granted', alarm: 1, alarmType: 3 },
  { precision: 'exact', permission: 'not required', alarm: -1, alarmType: 3 },
  { precision: 'inexact', permission: 'denied', alarm: 0, alarmType: 1 },
])('sets an $precision alarm when the permission is $permission', async ({ alarm, alarmType }) => {
  NotifeeApiModule.getNotificationSettings.mockResolvedValue({ android: { alarm } });

  const { trigger } = await scheduleTrigger();

  expect(trigger.alarmManager).toEqual({ type: alarmType });
});

it("creates the notification's channel under the given name", async () => {
  const { notification } = await scheduleTrigger();

  expect(NotifeeApiModule.createChannel).toHaveBeenCalledWith(
    expect.objectContaining({ id: notification.android.channelId, name: 'သတိပေးချက်များ' })
  );
});

it('makes a press open the app', async () => {
  const { notification } = await scheduleTrigger();

  expect(notification.android.pressAction.launchActivity).toBe('default');
});
