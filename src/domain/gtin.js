import tds from 'epc-tds';

import { memoize } from './memoize';

/* A GTIN is the number of a product barcode. The app compares it as GTIN-14, padded with zeros. */

const GTIN_LENGTH = 14;
// A GTIN-8 can start with a zero, and a UPC-A with several, which a numeric cell loses.
export const BARCODE_PATTERN = /^\d{7,14}$/;
// The header, then enough digits for 96 or 198 bits.
const SGTIN_PATTERN = /^(?:30.{22}|36.{48})/;
const TAG_URI_PATTERN = /^urn:epc:tag:sgtin-96:\d(?:\.\d+){3}$/;
const SGTIN_198_LENGTH = 50;
// Both schemes have the same first 58 bits, so the serial number starts within the 15th digit.
const PRODUCT_DIGIT_COUNT = 14;
const SERIAL_VALUES_PER_DIGIT = 4;

const { Sgtin96, Utils } = tds;

/** Returns the check digit that follows `digits`, as a number. */
export const calculateCheckDigit = digits => Utils.computeCheckDigit(digits);

/** Returns a barcode as GTIN-14, or `null` if its length or check digit is wrong. */
export const convertToGtin14 = digits => {
  if (!BARCODE_PATTERN.test(digits)) return null;
  const isValid = calculateCheckDigit(digits.slice(0, -1)) === Number(digits.at(-1));
  return isValid ? digits.padStart(GTIN_LENGTH, '0') : null;
};

/** Returns the shortest of GTIN-8, UPC-A, EAN-13 and GTIN-14 that holds `gtin`, as a label does. */
export const formatGtin = gtin => gtin.replace(/^(?:0{6}|00?)/, '');

/** Returns the GTIN-14 of an SGTIN-96 or SGTIN-198, or `null` for any other EPC. */
export const decodeGtin = epc => {
  if (!SGTIN_PATTERN.test(epc)) return null;
  const sgtin = new Sgtin96(epc);
  if (sgtin.getPartition() >= Sgtin96.PARTITIONS.length) return null;
  // A field can hold a number with more digits than its partition allows.
  const gtin = sgtin.getGtin();
  return gtin.length === GTIN_LENGTH ? gtin : null;
};

/** Returns a `decodeGtin` that decodes once for all tags that differ only in their serial number. */
export const createGtinDecoder = () => {
  const decodePrefix = memoize(prefix => decodeGtin(prefix.padEnd(SGTIN_198_LENGTH, '0')));
  return epc => {
    if (!SGTIN_PATTERN.test(epc)) return null;
    const sharedDigit = parseInt(epc[PRODUCT_DIGIT_COUNT], 16);
    const productDigit = sharedDigit - (sharedDigit % SERIAL_VALUES_PER_DIGIT);
    return decodePrefix(epc.slice(0, PRODUCT_DIGIT_COUNT) + productDigit.toString(16));
  };
};

/** Returns the EPC of an SGTIN-96 tag URI, or `null` if `uri` is not a valid one. */
export const encodeTagUri = uri => {
  if (!TAG_URI_PATTERN.test(uri)) return null;
  try {
    const sgtin = Sgtin96.fromTagURI(uri);
    // The library truncates a field that is too long.
    return sgtin.toTagURI() === uri ? sgtin.toHexString() : null;
  } catch {
    return null;
  }
};

/** Returns an SGTIN-96 of `gtin` for each partition, because a barcode does not tell its own. */
export const listSgtins = gtin =>
  Sgtin96.PARTITIONS.map((_, partition) => new Sgtin96().setPartition(partition).setGtin(gtin));
