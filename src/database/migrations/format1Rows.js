const ITEM_NAMES = ['epc', 'stockCode', 'name', 'group', 'location', 'qty'];
const RESULT_READ_NAMES = ['readCount', 'lastRssi', 'lastReadAt', 'foundManually'];

/** A row of format 1 is an array in this order. A note takes its last three elements. */
const NAMES_BY_ROW_TYPE = {
  item: ITEM_NAMES,
  result: [...ITEM_NAMES, 'category', ...RESULT_READ_NAMES, 'note'],
  // The time of a note stands for that of its last change.
  note: ['epc', 'note', 'changedAt'],
  read: ['epc', 'firstSeen', 'lastReadAt', 'lastRssi', 'readCount', 'foundManually'],
};

const readNote = row => {
  const [reason, text, notedAt] = row.slice(-3);
  return reason && { reason, text, notedAt };
};

const READERS_BY_NAME = { note: readNote, changedAt: row => row.at(-1) };

/** @returns {import('../rowCodecs').Columns} */
export const convertRows = (rows, rowType) =>
  Object.fromEntries(
    NAMES_BY_ROW_TYPE[rowType].map((name, index) => [
      name,
      rows.map(READERS_BY_NAME[name] ?? (row => row[index])),
    ])
  );
