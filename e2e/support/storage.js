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
  // The running app would otherwise write its intact pages over the damage.
  await stallStorage(page, ['setMany', 'removeMany']);
  const entries = await page.evaluate(async () => {
    const { storage } = window.standIns;
    return storage.getMany(await storage.getAllKeys());
  });
  const damagedEntries = damageValues({ getEntries: () => entries });
  for (const entry of Object.entries(damagedEntries)) {
    await page.evaluate(([key, text]) => window.standIns.storage.setItem(key, text), entry);
  }
  await page.reload();
};
