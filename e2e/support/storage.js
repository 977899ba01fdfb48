/** @param {{ read?: boolean, write?: boolean }} faults */
export const setStorageFaults = (page, faults) =>
  page.evaluate(patch => window.standIns.storage.setFaults(patch), faults);

/** Makes the storage methods `methodNames` never settle, which holds a screen in its busy state. */
export const stallStorage = (page, methodNames) =>
  page.evaluate(names => {
    for (const name of names) window.standIns.storage[name] = () => new Promise(() => {});
  }, methodNames);
