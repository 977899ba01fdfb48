import { HEX_PATTERN, normalizeEpc } from './epc';
import limits from './limits.json';
import { isPaddedEncoding, TAG_ENCODING } from './tagEncoding';
import { normalizeDigits, removeInvisibleCharacters } from './text';

/**
 * @typedef {object} TagLayout How a tag stores a value of the list's tag column.
 * @property {boolean} hasPcWord The value is the tag's protocol control word, and then its EPC.
 * @property {boolean} isAscii The tag has the value's character codes, and not its digits.
 * @property {string} prefix Hexadecimal digits that start each tag.
 * @property {string} padSide A `PAD_SIDE` value.
 * @property {string} padding The hexadecimal digits that repeat between the value and the tag's end.
 * @property {number} length Of the tag, in hexadecimal digits. A longer value gets a longer tag.
 * @property {number} maxDigitCount A hexadecimal value with more digits is already a whole EPC.
 */

export const PAD_SIDE = { LEFT: 'left', RIGHT: 'right' };
export const ZERO_PADDING = '0';
/** 96 bits. */
export const STANDARD_EPC_LENGTH = 24;

const WORD_LENGTH = 4;
// The top five bits of a PC word are the number of words in the EPC.
const PC_VALUES_PER_WORD = 0x800;
const ASCII_PATTERN = /^[ -~]+$/;
const STORED_TEXT_PATTERN = /[ -~]{2,}(?=\0*$)/;

const roundUpToWords = length => Math.ceil(length / WORD_LENGTH) * WORD_LENGTH;

/** Returns the value that the tag column had for `item`. */
export const getSourceTag = item => item.sourceTag ?? item.epc;

/** Tells whether the items of a list with these `importOptions` can have had other EPCs before. */
export const convertsTags = ({ tagEncoding, tagLayout }) =>
  Boolean(tagLayout) || isPaddedEncoding(tagEncoding);

/** Returns `value` as upper-case hexadecimal digits, or `null` if it has other characters. */
export const parseHexDigits = value => {
  if (HEX_PATTERN.test(value)) return value;
  const digits = normalizeEpc(normalizeDigits(value));
  return HEX_PATTERN.test(digits) ? digits : null;
};

/** Returns the character codes of `value` in hexadecimal, or `null` unless it is printable ASCII. */
export const encodeAscii = value => {
  const text = removeInvisibleCharacters(value);
  if (!ASCII_PATTERN.test(text)) return null;
  let digits = '';
  for (let index = 0; index < text.length; index += 1) {
    digits += text.charCodeAt(index).toString(16);
  }
  return digits.toUpperCase();
};

/** Tells whether the tag of `item` holds the file's value as ASCII text. */
export const hasTextTag = ({ epc, sourceTag }) =>
  Boolean(sourceTag) && epc.length >= 2 * sourceTag.length && epc.includes(encodeAscii(sourceTag));

/** Returns the ASCII text that `epc` holds after any prefix, or `null` if it is mostly binary. */
export const decodeAscii = epc => {
  const characters = epc.replace(/../g, byte => String.fromCharCode(parseInt(byte, 16)));
  const text = characters.match(STORED_TEXT_PATTERN)?.[0] ?? '';
  const isMostlyText = 2 * text.length > characters.replaceAll('\0', '').length;
  return (isMostlyText && text.trim()) || null;
};

/** Returns the EPC that follows a PC word in `digits`, or `null` if that word gives another length. */
export const removePcWord = digits => {
  const wordCount = Math.floor(parseInt(digits.slice(0, WORD_LENGTH), 16) / PC_VALUES_PER_WORD);
  const hasPcWord = wordCount > 0 && digits.length === (wordCount + 1) * WORD_LENGTH;
  return hasPcWord ? digits.slice(WORD_LENGTH) : null;
};

export const trimPadding = (digits, { padSide, padding }) => {
  let startIndex = 0;
  let endIndex = digits.length;
  if (padSide === PAD_SIDE.LEFT) {
    while (digits.startsWith(padding, startIndex)) startIndex += padding.length;
  } else {
    while (digits.endsWith(padding, endIndex)) endIndex -= padding.length;
  }
  return digits.slice(startIndex, endIndex);
};

const padDigits = (digits, { prefix = '', padSide, padding = ZERO_PADDING, length }) => {
  const tagLength = Math.max(length, roundUpToWords(prefix.length + digits.length));
  return padSide === PAD_SIDE.LEFT
    ? prefix + digits.padStart(tagLength - prefix.length, padding)
    : (prefix + digits).padEnd(tagLength, padding);
};

/** Returns `null` if `layout` does not apply to `value`. */
const applyLayout = (value, layout) => {
  const hexDigits = parseHexDigits(value);
  if (hexDigits?.length > layout.maxDigitCount) return null;
  if (layout.hasPcWord) return hexDigits?.length > layout.length ? removePcWord(hexDigits) : null;

  const digits = layout.isAscii ? encodeAscii(value) : hexDigits;
  const epc = digits && padDigits(trimPadding(digits, layout), layout);
  return epc?.length <= limits.maxEpcLength ? epc : null;
};

const applyDefaultLayout = (value, tagEncoding) => {
  const isText = tagEncoding === TAG_ENCODING.TEXT;
  const digits = isText ? encodeAscii(value) : parseHexDigits(value);
  if (!digits || !isPaddedEncoding(tagEncoding)) return digits;
  const padSide = isText ? PAD_SIDE.RIGHT : PAD_SIDE.LEFT;
  return padDigits(digits, { padSide, length: STANDARD_EPC_LENGTH });
};

/**
 * Returns the EPC of the tag that stores `value`, whose length can still be invalid, or `null` if
 * `value` has characters that `tagEncoding` does not allow.
 *
 * @param {{ tagEncoding: string, tagLayout: ?TagLayout }} importOptions
 */
export const convertToEpc = (value, { tagEncoding, tagLayout }) =>
  (tagLayout && applyLayout(value, tagLayout)) ?? applyDefaultLayout(value, tagEncoding);
