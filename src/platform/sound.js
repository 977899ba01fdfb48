import { Platform } from 'react-native';
import Sound from 'react-native-sound';

const BEEP_FILE = Platform.select({ android: 'asset:/sounds/beep.wav', ios: 'beep.wav' });

/**
 * The beep mixes with other apps' audio. That is the library's default on Android. On iOS,
 * AppDelegate sets the category, because `Sound.setCategory('Playback', true)` adds a
 * recording-only option, fails silently and leaves a category that stops the user's music.
 */
export const createSound = () => {
  const beep = new Sound(BEEP_FILE, Sound.MAIN_BUNDLE);

  return {
    playBeep: () => {
      beep.play();
    },
  };
};
