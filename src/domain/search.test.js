import { buildItem } from '../../dev/testing/builders';
import { createExactCodePredicate, createSearchPredicate, isNarrowerQuery } from './search';

const item = buildItem({
  epc: '3034257BF400B7800004CB2F',
  stockCode: 'RG-1042',
  name: 'Ruby ring (18K)',
});

it.each([
  ['part of the stock code', 'rg-10'],
  ['part of the name', 'RUBY'],
  ['words in any order', 'ring  ruby'],
  ['words from the stock code and the name', '1042 ruby'],
  ['an EPC in groups of four', '0004 cb2f'],
  ['an EPC with hyphens', '3034-257b-F4'],
  ['an EPC with colons', '30:34:25'],
  ['Myanmar digits for Latin ones', 'rg-၁၀၄၂'],
  ['a query with a zero-width space', 'ru\u200Bby'],
  ['characters that are special in a pattern', '(18k)'],
])('matches %s', (_, query) => {
  expect(createSearchPredicate(query)(item)).toBe(true);
});

it.each(['ruby chain', 'r.by', 'front counter', '-7', 'B-78'])('does not match "%s"', query => {
  expect(createSearchPredicate(query)(item)).toBe(false);
});

it('matches a Myanmar name that was typed in decomposed form', () => {
  const decomposedItem = buildItem({ name: '\u1025\u102E\u1038ထုပ်' });

  expect(createSearchPredicate('\u1026\u1038')(decomposedItem)).toBe(true);
});

it('matches a Myanmar name whose asat was typed before its dot below', () => {
  const reorderedItem = buildItem({ name: 'မုန\u103A\u1037' });

  expect(createSearchPredicate('မုန\u1037\u103A')(reorderedItem)).toBe(true);
});

it.each([
  ['a zero-width space', 'ရွှေ\u200Bလက်စွပ်', 'ရွှေလက်စွပ်'],
  ['a zero-width space between marks', 'မုန\u103A\u200B\u1037', 'မုန\u1037\u103A'],
  ['Myanmar digits', '၁၅ ပဲရည်', '15 ပဲရည်'],
])('matches a name with %s', (_, name, query) => {
  expect(createSearchPredicate(query)(buildItem({ name }))).toBe(true);
});

it.each([
  ['rg-၁၀၄၂', true],
  ['RG-104', false],
])('tells whether "%s" is the whole stock code', (query, isExpected) => {
  expect(createExactCodePredicate(query)(item)).toBe(isExpected);
});

it('does not read an absent field as the text "null"', () => {
  expect(createSearchPredicate('null')(buildItem({ stockCode: null, name: null }))).toBe(false);
});

it('does not call a query narrower when its new mark changes the previous letter', () => {
  expect(isNarrowerQuery('\u1025\u102E', '\u1025')).toBe(false);
});
