/** Returns a function that passes its value to `listener` unless it equals the previous one. */
export const skipRepeats = (listener, initialValue) => {
  let previousValue = initialValue;
  return value => {
    if (value === previousValue) return;
    previousValue = value;
    listener(value);
  };
};
