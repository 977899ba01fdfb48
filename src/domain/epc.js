import { encodeTagUri } from './gtin';
import limits from './limits.json';
import { removeInvisibleCharacters } from './text';

const { minEpcLength, maxEpcLength } = limits;

export const HEX_PATTERN = /^[0-9A-F]+$/;
const TEXT_GUARD_PATTERN = /^'|^="(.*)"$/;
const SCIENTIFIC_NOTATION_PATTERN = /^\d+(?:[.,]\d+E\+?|E\+)\d+$/i;
const HEX_GROUPS_PATTERN = /^[0-9A-F]+(?:[-:][0-9A-F]+)+$/;
// FEB and DEC are the month names that are also hexadecimal. A time can follow the date.
const DATE_PATTERN =
  /^(?:\d{4}-\d\d?-\d\d?|\d\d?-(?:\d\d?|FEB|DEC)-(?:\d{4}|\d\d))(?:\d\d?(?::\d\d)+)?$/;

/** Tells whether `text` is a number that a spreadsheet has rounded, such as `3.00834E+23`. */
export const isScientificNotation = text => SCIENTIFIC_NOTATION_PATTERN.test(text);

/**
 * Removes what people and programs write around an EPC, and encodes a tag URI. The result can still
 * be invalid.
 */
export const normalizeEpc = text => {
  const epc = removeInvisibleCharacters(text)
    .replace(/\s/g, '')
    .replace(TEXT_GUARD_PATTERN, '$1')
    .toUpperCase()
    .replace(/^0X(?=.)/, '');
  if (epc.startsWith('URN:')) return encodeTagUri(epc.toLowerCase()) ?? epc;
  return HEX_GROUPS_PATTERN.test(epc) && !DATE_PATTERN.test(epc) ? epc.replace(/[-:]/g, '') : epc;
};

/** Returns the reason code that makes a normalized `epc` invalid, or `null`. */
export const validateEpc = epc => {
  if (epc === '') return 'epc_empty';
  if (!HEX_PATTERN.test(epc)) {
    return isScientificNotation(epc) ? 'epc_precision_lost' : 'epc_not_hex';
  }
  const isLengthValid =
    epc.length % 2 === 0 && epc.length >= minEpcLength && epc.length <= maxEpcLength;
  return isLengthValid ? null : 'epc_length_invalid';
};
