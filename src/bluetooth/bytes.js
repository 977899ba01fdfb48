const HEX_BY_BYTE = Array.from({ length: 256 }, (_, byte) =>
  byte.toString(16).toUpperCase().padStart(2, '0')
);

export const readUint16BE = (bytes, offset) => (bytes[offset] << 8) | bytes[offset + 1];

export const readInt16BE = (bytes, offset) => (readUint16BE(bytes, offset) << 16) >> 16;

export const readUint16LE = (bytes, offset) => bytes[offset] | (bytes[offset + 1] << 8);

export const readUint32LE = (bytes, offset) =>
  readUint16LE(bytes, offset) + readUint16LE(bytes, offset + 2) * 0x10000;

export const toLittleEndianBytes = (value, byteCount) =>
  Array.from({ length: byteCount }, (_, index) => (value >>> (8 * index)) & 0xff);

export const toBigEndianBytes = (value, byteCount) =>
  toLittleEndianBytes(value, byteCount).reverse();

export const formatHex = (bytes, start, end) => {
  let hex = '';
  for (let index = start; index < end; index += 1) hex += HEX_BY_BYTE[bytes[index]];
  return hex;
};

export const parseHex = hex => hex.match(/[0-9A-F]{2}/gi).map(pair => parseInt(pair, 16));
