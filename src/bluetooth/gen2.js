/* The parts of the EPC Gen2 air protocol that both command sets expose. */

const WORD_LENGTH = 2;
const PC_XPC_FLAG = 0x02;
const XPC_EXTENSION_FLAG = 0x80;

export const SELECT = { EPC_BANK: 1, EPC_BIT_OFFSET: 32, TARGET_SL_FLAG: 4 };

/** Action 0 sets the flag of a matching tag and clears the others'. Action 1 leaves the others'. */
export const getSelectAction = selectIndex => (selectIndex === 0 ? 0 : 1);

/** Returns the length of the PC word at `offset` plus that of the words which it announces. */
export const getTagIdLength = (bytes, offset) => WORD_LENGTH * (1 + (bytes[offset] >> 3));

/** Returns the EPC after the PC word at `offset`. A blank tag's EPC is empty. */
export const readEpc = (bytes, offset) => {
  let start = offset + WORD_LENGTH;
  if (bytes[offset] & PC_XPC_FLAG) {
    start += bytes[start] & XPC_EXTENSION_FLAG ? 2 * WORD_LENGTH : WORD_LENGTH;
  }
  return bytes.toString('hex', start, offset + getTagIdLength(bytes, offset)).toUpperCase();
};

/**
 * Calls `onTag` for each PC, EPC and RSSI record of a compact report. A report whose records do not
 * end exactly at its last byte is corrupt, and yields no tag.
 *
 * @param {{ recordOffset: number, rssiLength: number, readRssi: Function }} format
 */
export const decodeTagRecords = (packet, { recordOffset, rssiLength, readRssi }, onTag) => {
  let offset = recordOffset;
  while (offset < packet.length) offset += getTagIdLength(packet, offset) + rssiLength;
  if (offset !== packet.length) return;

  offset = recordOffset;
  while (offset < packet.length) {
    const epc = readEpc(packet, offset);
    const rssiOffset = offset + getTagIdLength(packet, offset);
    if (epc) onTag({ epc, rssi: readRssi(packet, rssiOffset) });
    offset = rssiOffset + rssiLength;
  }
};
