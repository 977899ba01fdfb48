import { NativeModules } from 'react-native';
import { AlarmType } from 'react-native-notify-kit';

import '../../../dev/testing/nativeModules';
import { buildTrigger } from '../../../dev/testing/buildTrigger';
import { replaceTriggers } from './triggers';

const { NotifeeApiModule } = NativeModules;

const scheduleTrigger = async () => {
  await replaceTriggers([buildTrigger({ id: 'a' })], { channelName: 'သတိပေးချက်များ' });
  return NotifeeApiModule.pendingById.get('a');
};

it('asks for an exact alarm that fires on an idle phone', async () => {
  const { trigger } = await scheduleTrigger();

  expect(trigger.alarmManager).toEqual({ type: AlarmType.SET_EXACT_AND_ALLOW_WHILE_IDLE });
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
