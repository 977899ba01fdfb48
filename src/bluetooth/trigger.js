const REPEATED_RELEASE_WINDOW_MS = 600;

/**
 * Reduces trigger events to changes of state. A CS108 sends each release twice, about 500 ms apart,
 * so a release that closely follows another one counts only if `queryIsPressed` confirms it.
 */
export const createTriggerFilter = ({ queryIsPressed, onChange }) => {
  let isPressed = false;
  let releasedAt = -Infinity;

  const setIsPressed = newIsPressed => {
    if (newIsPressed === isPressed) return;
    isPressed = newIsPressed;
    onChange(isPressed);
  };

  return {
    readInitialState: async () => {
      isPressed = await queryIsPressed();
    },
    isPressed: () => isPressed,
    handlePress: () => setIsPressed(true),
    handleRelease: async () => {
      const mayBeRepeat = isPressed && performance.now() - releasedAt <= REPEATED_RELEASE_WINDOW_MS;
      releasedAt = performance.now();
      // An unanswered query counts as a release, so that the reader never transmits unattended.
      setIsPressed(mayBeRepeat && (await queryIsPressed().catch(() => false)));
    },
  };
};
