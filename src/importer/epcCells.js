import { isScientificNotation, normalizeEpc, validateEpc } from '../domain/epc';
import limits from '../domain/limits.json';
import { TAG_ENCODING } from '../domain/tagEncoding';
import { convertToEpc, parseHexDigits } from '../domain/tagLayout';
import { readCell, truncateText } from './cellText';

const DEFAULT_EPC_LENGTH = 24;
// Longer than the groups in which people write one EPC.
const MIN_SEPARATE_EPC_LENGTH = 16;
const LIST_SEPARATOR_PATTERN = /[\n,;/|&+]|\band\b/i;
const SHARED_PREFIX_LENGTH = 4;

const isValidEpc = text => validateEpc(normalizeEpc(text)) === null;

/** Tells whether `text` is an EPC, or one with a mistyped character or lost digits. */
export const resemblesEpc = text => {
  const epc = normalizeEpc(text);
  const otherCharacters = epc.replace(/[0-9A-F]/g, '');
  return (
    (epc.length >= limits.minEpcLength && otherCharacters.length <= 1) || isScientificNotation(epc)
  );
};

/** Returns the median length of the EPCs that `texts` have without separators. */
const findUsualLength = texts => {
  const lengths = texts.filter(text => !validateEpc(text.toUpperCase())).map(text => text.length);
  lengths.sort((first, second) => first - second);
  return lengths[Math.floor((lengths.length - 1) / 2)] ?? DEFAULT_EPC_LENGTH;
};

const holdsSeveralEpcs = (text, epc, usualLength) => {
  const minLength = Math.min(usualLength, MIN_SEPARATE_EPC_LENGTH);
  const runs = text.match(/[0-9A-F]+/gi) ?? [];
  const prefix = epc.slice(0, SHARED_PREFIX_LENGTH);
  const isValidMultiple = epc.length % usualLength === 0 && !validateEpc(epc);
  return (
    text.split(LIST_SEPARATOR_PATTERN).filter(isValidEpc).length > 1 ||
    runs.filter(run => run.length >= minLength).length > 1 ||
    // A shop's tags start alike, which shows where the second starts without a separator.
    (isValidMultiple && prefix !== '0000' && epc.startsWith(prefix, usualLength))
  );
};

/** Returns the `CellParser` of a column of EPCs, or of numbers that the tags pad. */
export const createEpcParser = ({ sampleCells }, choices) => {
  const usualLength = findUsualLength(sampleCells.map(readCell));
  const isVerbatim = choices.tagEncoding !== TAG_ENCODING.NUMBER && !choices.tagLayout;
  return (cell, issues) => {
    // Nearly every cell already holds a valid EPC, which one test shows.
    if (isVerbatim && cell?.length === usualLength && validateEpc(cell) === null) return cell;

    const text = readCell(cell);
    const digits = normalizeEpc(text);
    const isJoined = digits.length > usualLength && holdsSeveralEpcs(text, digits, usualLength);
    // A layout for ASCII would accept any text, a total's label too.
    const epc = (parseHexDigits(text) && convertToEpc(text, choices)) ?? digits;
    const reason = isJoined ? 'epc_joined' : validateEpc(epc);
    if (reason) issues.push({ reason, value: truncateText(text), isError: true });
    return epc;
  };
};
