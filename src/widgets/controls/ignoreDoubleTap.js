const DOUBLE_TAP_INTERVAL_MS = 350;
const DOUBLE_TAP_RADIUS = 32;

// All controls share it, because the first tap can put another control under the finger.
let lastTap = null;

// Times are those of the touches, which a busy JavaScript thread does not shift. A press by a
// screen reader or a keyboard has no coordinates, so it is never near another.
const readTap = event => ({
  timeMs: event?.timeStamp,
  x: event?.nativeEvent?.pageX,
  y: event?.nativeEvent?.pageY,
});

const isSecondTap = tap =>
  lastTap !== null &&
  tap.timeMs - lastTap.timeMs < DOUBLE_TAP_INTERVAL_MS &&
  Math.hypot(tap.x - lastTap.x, tap.y - lastTap.y) < DOUBLE_TAP_RADIUS;

/**
 * Returns a press handler that calls `onPress`, except for the second tap of a double tap.
 * A tap on an `isRepeatable` control never begins a double tap.
 */
export const ignoreDoubleTap =
  (onPress, { isRepeatable = false } = {}) =>
  event => {
    const tap = readTap(event);
    if (isSecondTap(tap)) return undefined;
    lastTap = isRepeatable ? null : tap;
    return onPress?.(event);
  };
