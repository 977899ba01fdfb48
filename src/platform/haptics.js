import { HapticFeedbackTypes, trigger } from 'react-native-haptic-feedback';

// A vibration tells the user what the reader has read while they look at the stock, so it does not
// follow the system's touch feedback setting.
const OPTIONS = { enableVibrateFallback: true, ignoreAndroidSystemSettings: true };

export const haptics = {
  /** One pulse. */
  vibrate: () => trigger(HapticFeedbackTypes.impactHeavy, OPTIONS),
  /** A pattern of several pulses. */
  signalSuccess: () => trigger(HapticFeedbackTypes.notificationSuccess, OPTIONS),
};
