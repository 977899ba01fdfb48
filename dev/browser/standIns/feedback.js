const TONES_BY_NAME = {
  beep: { frequenciesHz: [2000], noteSeconds: 0.04 },
  complete: { frequenciesHz: [784, 1047, 1568], noteSeconds: 0.12 },
};
const TONE_GAIN = 0.03;

export const createSound = () => {
  // Created at launch, because that blocks for tens of milliseconds.
  const audioContext = new AudioContext();
  const playCountsByName = {};
  return {
    play: name => {
      playCountsByName[name] = (playCountsByName[name] ?? 0) + 1;
      const { frequenciesHz, noteSeconds } = TONES_BY_NAME[name];
      const oscillator = new OscillatorNode(audioContext);
      const getNoteTime = index => audioContext.currentTime + index * noteSeconds;
      frequenciesHz.forEach((frequencyHz, index) =>
        oscillator.frequency.setValueAtTime(frequencyHz, getNoteTime(index))
      );
      oscillator
        .connect(new GainNode(audioContext, { gain: TONE_GAIN }))
        .connect(audioContext.destination);
      oscillator.start();
      oscillator.stop(getNoteTime(frequenciesHz.length));
    },
    release: () => {},
    getPlayCount: name => playCountsByName[name] ?? 0,
  };
};

export const createHaptics = () => {
  let vibrationCount = 0;
  const countVibration = () => {
    vibrationCount += 1;
  };
  return {
    vibrate: countVibration,
    signalSuccess: countVibration,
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
