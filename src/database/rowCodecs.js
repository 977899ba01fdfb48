/*
 * Rows are stored and sent as arrays, which take half the bytes of objects. The server's row
 * schemas have the same column order.
 */

const encodeNote = note => (note ? [note.reason, note.text, note.notedAt] : [null, null, null]);

const decodeNote = (reason, text, notedAt) => (reason ? { reason, text, notedAt } : null);

export const ITEM_CODEC = {
  encode: item => [item.epc, item.stockCode, item.name, item.group, item.location, item.qty],
  decode: row => ({
    epc: row[0],
    stockCode: row[1],
    name: row[2],
    group: row[3],
    location: row[4],
    qty: row[5],
  }),
};

export const RESULT_CODEC = {
  encode: result =>
    ITEM_CODEC.encode(result).concat(
      [result.category, result.readCount, result.lastRssi, result.lastReadAt, result.foundManually],
      encodeNote(result.note)
    ),
  decode: row => ({
    epc: row[0],
    stockCode: row[1],
    name: row[2],
    group: row[3],
    location: row[4],
    qty: row[5],
    category: row[6],
    readCount: row[7],
    lastRssi: row[8],
    lastReadAt: row[9],
    foundManually: row[10],
    note: decodeNote(row[11], row[12], row[13]),
  }),
};

export const TAG_NOTE_CODEC = {
  encode: ({ epc, note }) => [epc, ...encodeNote(note)],
  decode: row => ({ epc: row[0], note: decodeNote(row[1], row[2], row[3]) }),
};

export const TAG_READ_CODEC = {
  encode: read => [
    read.epc,
    read.firstSeen,
    read.lastReadAt,
    read.lastRssi,
    read.readCount,
    read.foundManually,
  ],
  decode: row => ({
    epc: row[0],
    firstSeen: row[1],
    lastReadAt: row[2],
    lastRssi: row[3],
    readCount: row[4],
    foundManually: row[5],
  }),
};
