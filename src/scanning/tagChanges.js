import { splitArray } from '../database';
import { removePeak } from '../domain/locationPeaks';
import { createReadTombstone } from '../domain/tagReads';

/* Each function changes the `tagIndex` of an open session together with its `journal`. */

const CLEARED_READS_PER_WRITE = 2000;

export const setRead = ({ tagIndex, journal }, tagRead) => {
  tagIndex.setRead(tagRead);
  journal.addRead(tagRead);
};

/** Makes the tag `epc` unread. It keeps what the sources left for it. */
export const deleteRead = ({ tagIndex, journal }, epc) => {
  journal.addRead(createReadTombstone(epc, tagIndex.getTombstone(epc)?.earlierRead));
  tagIndex.deleteRead(epc);
};

/**
 * Removes the reads of `location`, and awaits `flush` after each part. A tag that was also read
 * elsewhere stays found. The reader must be stopped.
 */
export const clearLocationReads = async (tags, location, flush) => {
  const { tagIndex } = tags;
  const locationKey = tagIndex.locations.getKey(location);
  const clearRead = epc => {
    const tagRead = tagIndex.getRead(epc);
    const locationPeaks = removePeak(tagRead.locationPeaks, locationKey);
    if (locationPeaks || tagRead.hasUnlocatedRead) setRead(tags, { ...tagRead, locationPeaks });
    else deleteRead(tags, epc);
  };

  const batches = splitArray(tagIndex.locations.listEpcs(locationKey), CLEARED_READS_PER_WRITE);
  for (const [index, batch] of batches.entries()) {
    if (index > 0) await flush();
    batch.forEach(clearRead);
  }
  tagIndex.locations.unmarkCounted(locationKey);
  await flush();
};
