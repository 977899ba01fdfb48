/** Returns `getValue` with a cache by its one argument. It must not return `undefined`. */
export const memoize = getValue => {
  const valuesByKey = new Map();
  return key => {
    let value = valuesByKey.get(key);
    if (value === undefined) {
      value = getValue(key);
      valuesByKey.set(key, value);
    }
    return value;
  };
};
