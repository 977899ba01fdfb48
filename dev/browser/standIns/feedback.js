const BEEP_FREQUENCY_HZ = 2000;
const BEEP_DURATION_SECONDS = 0.04;
const BEEP_GAIN = 0.03;

export const createSound = () => {
  // Created at launch, as the phone loads its sound, because that blocks for tens of milliseconds.
  const audioContext = new AudioContext();
  let beepCount = 0;
  return {
    playBeep: () => {
      beepCount += 1;
      const oscillator = new OscillatorNode(audioContext, { frequency: BEEP_FREQUENCY_HZ });
      oscillator
        .connect(new GainNode(audioContext, { gain: BEEP_GAIN }))
        .connect(audioContext.destination);
      oscillator.start();
      oscillator.stop(audioContext.currentTime + BEEP_DURATION_SECONDS);
    },
    getBeepCount: () => beepCount,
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
