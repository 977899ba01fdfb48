import {
  encodeAscii,
  getSourceTag,
  PAD_SIDE,
  parseHexDigits,
  removePcWord,
  trimPadding,
  ZERO_PADDING,
} from '../domain/tagLayout';
import { forEachInBatches, StepRunner } from '../tasks';

/*
 * Each pair of an unknown tag and an item whose value it contains votes for the layouts that would
 * turn that value into that tag.
 */

// NUL, the character "0" and the space.
const ASCII_PADDINGS = [ZERO_PADDING, '30', '20'];
// The digits of those paddings. A value's own last digits cannot be told from them.
const TRAILING_PADDING_PATTERN = /[023]+$/;
const LEADING_ZEROS_PATTERN = /^0+/;
// Further votes only cost time, because the winner is verified against every tag.
const SUFFICIENT_VOTE_COUNT = 200;
// Another shop's serial numbers count up behind a long prefix, and so end in any short number.
const MAX_PREFIX_LENGTH_OF_SHORT_VALUE = 8;
const MAX_SHORT_VALUE_LENGTH = 5;

/**
 * @typedef {object} LayoutCandidate
 * @property {object} layout A `TagLayout` without `length` and `maxDigitCount`.
 * @property {Set<number>} lengths Of the tags that voted for it.
 * @property {number} longestDigitCount Among the hexadecimal values that voted for it.
 * @property {number} voteCount
 */

/** Returns the part of `digits` that is the same under any padding. */
const getCore = digits =>
  digits.replace(TRAILING_PADDING_PATTERN, '').replace(LEADING_ZEROS_PATTERN, '');

/** Indexes the digits that a tag could store for each item, by their core. */
const indexForms = async (items, tagLengths, options) => {
  const maxTagLength = Math.max(...tagLengths);
  // Such an EPC leaves no room for padding or a prefix, which spares the usual list most entries.
  const fillsEveryTag = digits =>
    tagLengths.size === 1 &&
    digits.length === maxTagLength &&
    digits[0] !== ZERO_PADDING &&
    digits.at(-1) !== ZERO_PADDING;
  const formsByCore = new Map();
  const coreLengths = new Set();
  const addForm = (digits, digitCount, { hasPcWord = false, isAscii = false } = {}) => {
    const core = digits && getCore(digits);
    if (!core) return;
    // Forms with one core, such as those of 10 and 100, are a linked list.
    formsByCore.set(core, { digits, digitCount, hasPcWord, isAscii, next: formsByCore.get(core) });
    coreLengths.add(core.length);
  };
  const addItem = item => {
    const value = getSourceTag(item);
    const digits = parseHexDigits(value);
    const digitCount = digits?.length ?? 0;
    if (digits) {
      if (digits !== item.epc || !fillsEveryTag(digits)) addForm(digits, digitCount);
      addForm(removePcWord(digits), digitCount, { hasPcWord: true });
    }
    if (2 * value.length <= maxTagLength)
      addForm(encodeAscii(value), digitCount, { isAscii: true });
  };
  await forEachInBatches(items, addItem, options);
  return { formsByCore, coreLengths: [...coreLengths] };
};

/** Returns the prefix with which `padOptions` turn `digits` into `epc`, or `null`. */
const findPrefix = (digits, epc, padOptions) => {
  const body = trimPadding(digits, padOptions);
  const trimEnd = text => trimPadding(text, { ...padOptions, padSide: PAD_SIDE.RIGHT });
  const isLeft = padOptions.padSide === PAD_SIDE.LEFT;
  const head = isLeft ? epc : trimEnd(epc);
  if (!head.endsWith(body)) return null;

  const rest = head.slice(0, head.length - body.length);
  const prefix = isLeft ? trimEnd(rest) : rest;
  const isFalsePositive =
    prefix.length > MAX_PREFIX_LENGTH_OF_SHORT_VALUE &&
    body.replace(LEADING_ZEROS_PATTERN, '').length <= MAX_SHORT_VALUE_LENGTH;
  return isFalsePositive ? null : prefix;
};

const listLayouts = ({ digits, hasPcWord, isAscii }, epc) => {
  const paddings = isAscii ? ASCII_PADDINGS : [ZERO_PADDING];
  // Of two layouts that fit equally well the first wins, so the usual side comes first.
  const padSides = isAscii ? [PAD_SIDE.RIGHT, PAD_SIDE.LEFT] : [PAD_SIDE.LEFT, PAD_SIDE.RIGHT];
  if (hasPcWord && digits !== epc) return [];
  return paddings
    .flatMap(padding => padSides.map(padSide => ({ hasPcWord, isAscii, padSide, padding })))
    .map(layout => ({ ...layout, prefix: findPrefix(digits, epc, layout) }))
    .filter(({ prefix }) => prefix !== null);
};

const compareCandidates = (first, second) =>
  second.voteCount - first.voteCount || first.layout.prefix.length - second.layout.prefix.length;

/** @returns {Promise<LayoutCandidate | undefined>} The one that most of `unknownEpcs` vote for. */
export const findLayoutCandidate = async (missingItems, unknownEpcs, options) => {
  const steps = new StepRunner(2, options);
  const tagLengths = new Set(unknownEpcs.map(epc => epc.length));
  const { formsByCore, coreLengths } = await steps.runNext(step =>
    indexForms(missingItems, tagLengths, step)
  );

  const candidatesByKey = new Map();
  let highestVoteCount = 0;
  const addVote = (layout, { digitCount }, epc) => {
    const key = Object.values(layout).join();
    if (!candidatesByKey.has(key)) {
      candidatesByKey.set(key, { layout, lengths: new Set(), longestDigitCount: 0, voteCount: 0 });
    }
    const candidate = candidatesByKey.get(key);
    candidate.lengths.add(epc.length);
    candidate.longestDigitCount = Math.max(candidate.longestDigitCount, digitCount);
    candidate.voteCount += 1;
    highestVoteCount = Math.max(highestVoteCount, candidate.voteCount);
  };
  const addTagVotes = epc => {
    if (highestVoteCount >= SUFFICIENT_VOTE_COUNT) return;
    const core = getCore(epc);
    for (const coreLength of coreLengths.filter(length => length <= core.length)) {
      for (let form = formsByCore.get(core.slice(-coreLength)); form; form = form.next) {
        for (const layout of listLayouts(form, epc)) addVote(layout, form, epc);
      }
    }
  };
  await steps.runNext(step => forEachInBatches(unknownEpcs, addTagVotes, step));

  return [...candidatesByKey.values()].reduce(
    (best, candidate) => (!best || compareCandidates(candidate, best) < 0 ? candidate : best),
    undefined
  );
};
