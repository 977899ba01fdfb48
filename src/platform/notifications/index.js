import {
  getPermission,
  isExactAlarmDenied,
  openAlarmSettings,
  openSettings,
  requestPermission,
} from './permission';
import { observePresses } from './presses';
import { clearDelivered, MAX_TRIGGER_COUNT, replaceTriggers } from './triggers';

export const createNotifications = ({ storage }) => ({
  getPermission: () => getPermission(storage),
  requestPermission: () => requestPermission(storage),
  openSettings,
  isExactAlarmDenied,
  openAlarmSettings,
  maxTriggerCount: MAX_TRIGGER_COUNT,
  replaceTriggers,
  clearDelivered,
  onPress: observePresses(),
});
