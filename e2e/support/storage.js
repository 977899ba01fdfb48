/** @param {{ read?: boolean, write?: boolean }} faults */
export const setStorageFaults = (page, faults) =>
  page.evaluate(patch => window.standIns.storage.setFaults(patch), faults);

/** Makes the storage methods `methodNames` never settle, which holds a screen in its busy state. */
export const stallStorage = (page, methodNames) =>
  page.evaluate(names => {
    for (const name of names) window.standIns.storage[name] = () => new Promise(() => {});
  }, methodNames);

/** Stores the entries that `damageValues(storage)` returns for a copy of storage, and reloads. */
export const reloadWithDamage = async (page, damageValues) => {
  const entries = await page.evaluate(async () => {
    const { storage } = window.standIns;
    return storage.getMany(await storage.getAllKeys());
  });
  const damagedEntries = damageValues({ getEntries: () => entries });
  await page.evaluate(values => window.standIns.storage.setMany(values), damagedEntries);
  await page.reload();
};
