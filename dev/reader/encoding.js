import { Buffer } from 'buffer';

/* The simulator shares no code with the driver, so that a mistake in one shows up in the other. */

export const parseHex = hex => [...Buffer.from(hex.replaceAll(' ', ''), 'hex')];

/** Encodes the suffix of a variant, such as the RW of "-2 RW", as its factory word. */
export const encodeVariantSuffix = suffix =>
  suffix ? Buffer.from(suffix.padStart(4, '*'), 'ascii').readUInt32BE(0) : 0;

export const formatHex = bytes => Buffer.from(bytes).toString('hex').toUpperCase();

export const encodeBigEndian = (value, byteCount) =>
  parseHex(value.toString(16).padStart(byteCount * 2, '0'));

export const encodeLittleEndian = (value, byteCount) => encodeBigEndian(value, byteCount).reverse();

export const formatWord = value => formatHex(encodeBigEndian(value, 2));

export const splitIntoChunks = (elements, chunkLength) =>
  Array.from({ length: Math.ceil(elements.length / chunkLength) }, (_, index) =>
    elements.slice(index * chunkLength, (index + 1) * chunkLength)
  );

/** CRC-16/KERMIT. */
const calculateFrameCrc = bytes => {
  let crc = 0;
  for (const byte of bytes) {
    crc ^= byte;
    for (let bit = 0; bit < 8; bit += 1) crc = crc & 1 ? (crc >> 1) ^ 0x8408 : crc >> 1;
  }
  return crc;
};

/** CRC-16/GENIBUS. */
export const calculateTagCrc = bytes => {
  let crc = 0xffff;
  for (const byte of bytes) {
    crc ^= byte << 8;
    for (let bit = 0; bit < 8; bit += 1) crc = crc & 0x8000 ? (crc << 1) ^ 0x1021 : crc << 1;
  }
  return ~crc & 0xffff;
};

export const getModuleId = event => (event >= 0xa000 ? 0xd9 : 0xc2);

export const encodeUplinkFrame = (event, data = [], sequenceNumber = 0x82) => {
  const payload = [...encodeBigEndian(event, 2), ...data];
  const header = [0xa7, 0xb3, payload.length, getModuleId(event), sequenceNumber, 0x9e];
  return [...header, ...encodeBigEndian(calculateFrameCrc([...header, ...payload]), 2), ...payload];
};

/** Returns the base64 values in which `bytes` travel over a link with this MTU. */
export const encodeNotifications = (bytes, mtu) =>
  splitIntoChunks(bytes, mtu - 3).map(chunk => Buffer.from(chunk).toString('base64'));

/** Returns the PC word and the EPC. A tag stores whole words, so an odd byte is zero-padded. */
export const encodeTagId = epc => {
  const wordCount = Math.ceil(epc.length / 4);
  return [wordCount << 3, 0, ...parseHex(epc.padEnd(wordCount * 4, '0'))];
};

/** Concatenates `records` into as few byte arrays as `maxByteCount` allows. */
export const packRecords = (records, maxByteCount) => {
  const groups = [];
  for (const record of records) {
    const group = groups.at(-1);
    if (group && group.length + record.length <= maxByteCount) group.push(...record);
    else groups.push([...record]);
  }
  return groups;
};
