/**
 * @typedef {object} ReadPeriod The oldest and the newest `lastReadAt` of a set of tags.
 * @property {number} firstReadAt
 * @property {number} lastReadAt
 */

/** @returns {?ReadPeriod} `null` if none of `rows` was read. */
export const getReadPeriod = rows => {
  let firstReadAt = Infinity;
  let lastReadAt = -Infinity;
  for (let index = 0; index < rows.length; index += 1) {
    const readAt = rows[index].lastReadAt;
    if (readAt === null) continue;
    if (readAt < firstReadAt) firstReadAt = readAt;
    if (readAt > lastReadAt) lastReadAt = readAt;
  }
  return firstReadAt === Infinity ? null : { firstReadAt, lastReadAt };
};

export const shiftReadPeriod = (period, shiftMs = 0) =>
  period && { firstReadAt: period.firstReadAt + shiftMs, lastReadAt: period.lastReadAt + shiftMs };
