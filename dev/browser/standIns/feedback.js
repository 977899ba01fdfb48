const TONES_BY_NAME = { beep: { frequencyHz: 2000, durationSeconds: 0.04 } };
const TONE_GAIN = 0.03;

export const createSound = () => {
  // Created at launch, because that blocks for tens of milliseconds.
  const audioContext = new AudioContext();
  const playCountsByName = {};
  return {
    play: name => {
      playCountsByName[name] = (playCountsByName[name] ?? 0) + 1;
      const { frequencyHz, durationSeconds } = TONES_BY_NAME[name];
      const oscillator = new OscillatorNode(audioContext, { frequency: frequencyHz });
      oscillator
        .connect(new GainNode(audioContext, { gain: TONE_GAIN }))
        .connect(audioContext.destination);
      oscillator.start();
      oscillator.stop(audioContext.currentTime + durationSeconds);
    },
    release: () => {},
    getPlayCount: name => playCountsByName[name] ?? 0,
  };
};

export const createHaptics = () => {
  let vibrationCount = 0;
  return {
    vibrate: () => {
      vibrationCount += 1;
    },
    getVibrationCount: () => vibrationCount,
  };
};

export const createKeepAwake = () => {
  let isActive = false;
  return {
    activate: () => {
      isActive = true;
    },
    deactivate: () => {
      isActive = false;
    },
    isActive: () => isActive,
  };
};

/** Records links and opens none, so that the preview reaches no other host. */
export const createLinks = () => {
  const openedUrls = [];
  return {
    openUrl: async url => {
      openedUrls.push(url);
    },
    getOpenedUrls: () => openedUrls,
  };
};
