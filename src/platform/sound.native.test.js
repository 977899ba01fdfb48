import { NativeModules, Platform } from 'react-native';

import '../../dev/testing/nativeModules';
import { createSound } from './sound';

const { RNSound } = NativeModules;

const listPreparedKeys = () => RNSound.prepare.mock.calls.map(([, playerKey]) => playerKey);
const listKeys = nativeMethod => nativeMethod.mock.calls.map(([playerKey]) => playerKey);

jest.useFakeTimers();

it('loads a sound from the bundled assets', async () => {
  await createSound().play('beep');

  expect(RNSound.prepare.mock.lastCall[0]).toBe(
    Platform.select({ android: 'asset:/sounds/beep.wav', ios: '/Tallywave.app/beep.wav' })
  );
});

it('plays a sound again with the same player', async () => {
  const sound = createSound();

  await Promise.all([sound.play('beep'), sound.play('beep')]);

  const [playerKey] = listPreparedKeys();
  expect(listKeys(RNSound.play)).toEqual([playerKey, playerKey]);
});

it('releases the player of every sound, also one that is still loading', async () => {
  const sound = createSound();
  await sound.play('beep');
  sound.play('chime');

  sound.release();
  await jest.runAllTimersAsync();

  expect(listKeys(RNSound.release)).toEqual(listPreparedKeys());
});

it('lets a sound end before it releases the player', async () => {
  const sound = createSound();
  await sound.play('beep');

  sound.release();
  await jest.advanceTimersByTimeAsync(60);

  expect(RNSound.release).not.toHaveBeenCalled();
});

it('plays with a new player after a release', async () => {
  const sound = createSound();
  await sound.play('beep');
  sound.release();

  await sound.play('beep');

  expect(new Set(listKeys(RNSound.play)).size).toBe(2);
});
