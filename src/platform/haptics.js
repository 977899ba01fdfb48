import { HapticFeedbackTypes, trigger } from 'react-native-haptic-feedback';

export const haptics = {
  // The vibration carries the signal strength and has its own switch in the app, so it does not
  // follow the system's touch feedback setting.
  vibrate: () =>
    trigger(HapticFeedbackTypes.impactHeavy, {
      enableVibrateFallback: true,
      ignoreAndroidSystemSettings: true,
    }),
};
