import { prepareFormat2 } from './format2';

/**
 * The steps from each released format to the next, in order. `prepare(store, writer)` writes new
 * chunks, and resolves to a function that adds the new documents to a transaction.
 */
const MIGRATIONS = [{ formatVersion: 2, prepare: prepareFormat2 }];

export const FORMAT_VERSION = MIGRATIONS.at(-1).formatVersion;

/** A step takes effect in one transaction, so a kill or a full disk leaves the previous format. */
export const migrateStore = async store => {
  for (const { formatVersion, prepare } of MIGRATIONS) {
    if (formatVersion <= store.formatVersion) continue;
    // This frees the chunks of an attempt that was killed.
    await store.runTransaction(() => {});
    await store.runBulkWrite(async writer => {
      const putDocuments = await prepare(store, writer);
      await writer.runTransaction(transaction => {
        putDocuments(Object.assign(transaction, { formatVersion }));
      });
    });
  }
};
