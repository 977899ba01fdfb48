import { Buffer } from 'buffer';

import { buildEpc } from '../../dev/testing/builders';
import { padNumber, SHORT_NUMBERS } from '../../dev/testing/shortTags';
import { convertToEpc } from '../domain/tagLayout';
import { detectLayout } from './layoutDetection';

const VARIED_NUMBERS = ['7', '120', '4510', '78912', '300200'];
const CODES = ['GR-5524', 'Bg-78912', 'NK-20', 'R 100', 'ER-7'];
const WHOLE_EPCS = [1, 2, 3, 4, 5].map(buildEpc);

const toAscii = text => Buffer.from(text).toString('hex').toUpperCase();

/** Detects in a whole-file check of a list with `values` that has read `epcs`. */
const detectInCheck = (values, epcs, tagEncoding = 'hex') => {
  const items = values.map(sourceTag => ({
    sourceTag,
    epc: convertToEpc(sourceTag, { tagEncoding }),
  }));
  return detectLayout({
    tagEncoding,
    items,
    missingItems: items.filter(({ epc }) => !epcs.includes(epc)),
    readItems: items.filter(({ epc }) => epcs.includes(epc)),
    unknownEpcs: epcs.filter(epc => !items.some(item => item.epc === epc)),
  });
};

it.each([
  ['zeros on the left', 'hex', SHORT_NUMBERS, padNumber],
  ['zeros on the right', 'number', VARIED_NUMBERS, value => value.padEnd(24, '0')],
  ['longer tags', 'number', VARIED_NUMBERS, value => value.padStart(32, '0')],
  ['shorter tags', 'number', VARIED_NUMBERS, value => value.padStart(16, '0')],
  ['fewer zeros than the file', 'hex', SHORT_NUMBERS.map(padNumber), value => value.slice(8)],
  ['zeros after a whole EPC', 'hex', WHOLE_EPCS, value => value.padEnd(32, '0')],
  ['a prefix, then zeros', 'number', VARIED_NUMBERS, value => `AB10${value.padStart(20, '0')}`],
  ['a prefix, then the number', 'number', VARIED_NUMBERS, value => `AB10${value}`.padEnd(24, '0')],
  ['a long prefix', 'hex', SHORT_NUMBERS, value => `E280116060000209${value}`],
  ['a prefix for zeros', 'hex', SHORT_NUMBERS.map(padNumber), value => `BEEF${value.slice(4)}`],
  ['a PC word', 'hex', WHOLE_EPCS.map(epc => `3400${epc}`), value => value.slice(4)],
  ['digits as ASCII', 'hex', SHORT_NUMBERS, value => toAscii(value).padEnd(24, '0')],
  ['text that was digits', 'text', SHORT_NUMBERS, padNumber],
  ['text on the right', 'text', CODES, value => toAscii(value).padStart(24, '0')],
  ['text after a prefix', 'text', CODES, value => `BEEF${toAscii(value).padStart(20, '0')}`],
  ['text with spaces', 'text', CODES, value => toAscii(value.padEnd(12))],
  ['ASCII zeros', 'number', VARIED_NUMBERS, value => toAscii(value.padStart(12, '0'))],
  ['tags of any length', 'text', CODES, text => toAscii(text) + (text.length % 2 ? '00' : '')],
])('finds %s, also for the items that were not read', async (_, tagEncoding, values, writeTag) => {
  const epcs = values.map(writeTag);

  const { tagLayout } = await detectInCheck(values, epcs.slice(1), tagEncoding);

  expect(values.map(value => convertToEpc(value, { tagEncoding, tagLayout }))).toEqual(epcs);
});

it('gives the counts and one example', async () => {
  const epcs = [...SHORT_NUMBERS.slice(0, 3).map(padNumber), buildEpc(9)];

  expect(await detectInCheck(SHORT_NUMBERS, epcs)).toMatchObject({
    matchCount: 3,
    unknownCount: 4,
    example: { sourceTag: '10000123', epc: '000000000000000010000123' },
  });
});

it.each([
  ['read', ['AABBCCDD11223344'], ['AABBCCDD11223344']],
  ['unread', [buildEpc(1)], []],
])('keeps a whole EPC that is %s among short numbers', async (_, wholeEpcs, readEpcs) => {
  const epcs = [...SHORT_NUMBERS.map(value => value.padStart(32, '0')), ...readEpcs];

  const { tagLayout } = await detectInCheck([...SHORT_NUMBERS, ...wholeEpcs], epcs);

  expect(convertToEpc(wholeEpcs[0], { tagEncoding: 'hex', tagLayout })).toBe(wholeEpcs[0]);
});

it.each([
  ['only two tags would match', SHORT_NUMBERS, [...SHORT_NUMBERS.slice(3).map(padNumber), 'ABCD']],
  ["the tags are another shop's", SHORT_NUMBERS, WHOLE_EPCS],
  [
    'a tag that matches exactly would be reinterpreted',
    SHORT_NUMBERS,
    [SHORT_NUMBERS[0], ...SHORT_NUMBERS.slice(1).map(padNumber)],
  ],
  [
    'two items would get one EPC',
    [...SHORT_NUMBERS, `00${SHORT_NUMBERS[0]}`],
    SHORT_NUMBERS.map(padNumber),
  ],
  [
    'an item would get the EPC of another',
    [...SHORT_NUMBERS, padNumber(SHORT_NUMBERS[0])],
    SHORT_NUMBERS.slice(1).map(padNumber),
  ],
  [
    'the items already have their tags',
    SHORT_NUMBERS,
    [...SHORT_NUMBERS, ...SHORT_NUMBERS.map(padNumber)],
  ],
])('makes no offer when %s', async (_, values, epcs) => {
  expect(await detectInCheck(values, epcs)).toBeNull();
});

it("makes no offer when another shop's serial numbers end in the list's numbers", async () => {
  const values = ['1', '2', '3', '4', '5'];
  const epcs = values.map(value => `3074257BF7194E4${value.padStart(9, '0')}`);

  expect(await detectInCheck(values, epcs, 'number')).toBeNull();
});
