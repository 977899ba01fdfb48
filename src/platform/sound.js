import { Platform } from 'react-native';
import Sound from 'react-native-sound';

const DIRECTORY = Platform.select({ android: 'asset:/sounds/', ios: '' });

// The callback also runs after a failure, which leaves a player that ignores every call.
const loadPlayer = async name => {
  let player;
  await new Promise(resolve => {
    player = new Sound(`${DIRECTORY}${name}.wav`, Sound.MAIN_BUNDLE, resolve);
  });
  return player;
};

// The delay lets a sound that has just started play to its end.
const releasePlayer = player => setTimeout(() => player.release(), player.getDuration() * 1000);

/**
 * Sounds mix with other apps' audio. That is the library's default on Android. On iOS,
 * AppDelegate sets the category, because `Sound.setCategory('Playback', true)` adds a
 * recording-only option, fails silently and leaves a category that stops the user's music.
 */
export const createSound = () => {
  const playerLoadsByName = new Map();

  return {
    /** Plays `assets/sounds/<name>.wav`, which stays loaded until `release`. */
    play: async name => {
      if (!playerLoadsByName.has(name)) playerLoadsByName.set(name, loadPlayer(name));
      (await playerLoadsByName.get(name)).play();
    },

    /** On iOS, each `play` adds two observers that only this removes. */
    release: () => {
      playerLoadsByName.forEach(playerLoad => playerLoad.then(releasePlayer));
      playerLoadsByName.clear();
    },
  };
};
