import { buildEmptyRow, TAG_READ_FIELDS } from './fields';

/** Returns the `TagRead` of a tag after one more inventory read. */
export const addInventoryRead = (previousRead, { epc, rssi }, readAt) => ({
  epc,
  firstSeen: previousRead?.firstSeen ?? readAt,
  readCount: (previousRead?.readCount ?? 0) + 1,
  lastRssi: Math.round(rssi),
  lastReadAt: readAt,
  // The read supersedes a manual find, whose undo would otherwise make a read tag missing.
  foundManually: false,
  foundBy: null,
});

/** Returns the `TagRead` of a manual find. `rssi` is `null` if the search never read the tag. */
export const createManualRead = ({ epc, rssi, readCount }, markedAt, foundBy = null) => ({
  epc,
  firstSeen: markedAt,
  readCount,
  lastRssi: rssi === null ? null : Math.round(rssi),
  lastReadAt: markedAt,
  foundManually: true,
  foundBy,
});

/** The journal only appends, so it records as this row that `epc` has no read that counts. */
export const createReadTombstone = (epc, earlierRead = null) => ({
  ...buildEmptyRow(TAG_READ_FIELDS),
  epc,
  earlierRead,
});

export const isReadTombstone = tagRead => tagRead.readCount === 0 && !tagRead.foundManually;

/** Tells whether nothing but a person's word shows that the item of a read or result is there. */
export const isUnreadFind = ({ foundManually, readCount }) => foundManually && readCount === 0;
