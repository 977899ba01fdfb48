/**
 * Returns an in-memory AsyncStorage with fault injection. A failed write changes nothing, like a
 * SQLite transaction that is rolled back.
 *
 * @param {Object<string, string>} [initialEntries]
 */
export const createMemoryStorage = (initialEntries = {}) => {
  const valuesByKey = new Map(Object.entries(initialEntries));
  const callCounts = { read: 0, write: 0 };
  const faults = { read: null, write: null, isFull: false };

  const defineMethod =
    (kind, operation) =>
    async (...parameters) => {
      const callIndex = callCounts[kind];
      callCounts[kind] += 1;
      const fault = faults[kind];
      if (fault && callIndex >= fault.startIndex && callIndex < fault.endIndex) {
        throw new Error(`Injected storage ${kind} failure`);
      }
      return operation(...parameters);
    };

  const injectFault = (kind, { after = 0, count = Infinity } = {}) => {
    const startIndex = callCounts[kind] + after;
    faults[kind] = { startIndex, endIndex: startIndex + count };
  };

  const getValue = key => valuesByKey.get(key) ?? null;

  const setValues = entries => {
    if (faults.isFull) throw new Error('Injected full disk');
    Object.entries(entries).forEach(([key, value]) => valuesByKey.set(key, value));
  };

  return {
    getItem: defineMethod('read', getValue),
    getMany: defineMethod('read', keys =>
      Object.fromEntries(keys.map(key => [key, getValue(key)]))
    ),
    getAllKeys: defineMethod('read', () => [...valuesByKey.keys()]),
    setItem: defineMethod('write', (key, value) => setValues({ [key]: value })),
    setMany: defineMethod('write', setValues),
    removeItem: defineMethod('write', key => {
      valuesByKey.delete(key);
    }),
    removeMany: defineMethod('write', keys => keys.forEach(key => valuesByKey.delete(key))),

    /** Lets `after` more reads succeed (default 0), then fails `count` of them (default all). */
    failReads: options => injectFault('read', options),
    /** Like `failReads`. Failing every write from some point on is what a killed app leaves. */
    failWrites: options => injectFault('write', options),
    /** Fails every write of a value. Removals still work. */
    fillDisk: () => Object.assign(faults, { isFull: true }),
    clearFaults: () => Object.assign(faults, { read: null, write: null, isFull: false }),
    getReadCount: () => callCounts.read,
    getWriteCount: () => callCounts.write,
    getEntries: () => Object.fromEntries(valuesByKey),
  };
};
