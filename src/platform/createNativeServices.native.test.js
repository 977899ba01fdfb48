import { Appearance, Linking, NativeModules } from 'react-native';

import '../../dev/testing/nativeModules';
import { createNativeServices } from './createNativeServices';

const { BlePlx, ReactNativeKCKeepAwake, RNHapticFeedback } = NativeModules;

it('creates the Bluetooth client, which prompts on iOS, only on request', () => {
  const services = createNativeServices();
  expect(BlePlx.createClient).not.toHaveBeenCalled();

  services.createBleManager();

  expect(BlePlx.createClient).toHaveBeenCalledTimes(1);
});

it('vibrates even when touch feedback is off in the system settings', () => {
  createNativeServices().haptics.vibrate();

  expect(RNHapticFeedback.trigger).toHaveBeenCalledWith(
    'impactHeavy',
    expect.objectContaining({ ignoreAndroidSystemSettings: true })
  );
});

it.each(['activate', 'deactivate'])('passes keepAwake.%s to the native module', methodName => {
  createNativeServices().keepAwake[methodName]();

  expect(ReactNativeKCKeepAwake[methodName]).toHaveBeenCalledTimes(1);
});

it('opens a link in the system browser', () => {
  createNativeServices().links.openUrl('https://example.com/terms');

  expect(Linking.openURL).toHaveBeenCalledWith('https://example.com/terms');
});

it.each([
  ['dark', 'dark'],
  ['system', 'unspecified'],
])('applies the %s theme as the color scheme %j', (theme, expectedColorScheme) => {
  const setColorScheme = jest.spyOn(Appearance, 'setColorScheme');

  createNativeServices().appearance.setTheme(theme);

  expect(setColorScheme).toHaveBeenCalledWith(expectedColorScheme);
});
