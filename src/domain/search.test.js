import { buildItem } from '../../dev/testing/builders';
import { createSearchPredicate, isNarrowerQuery } from './search';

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
  ['characters that are special in a pattern', '(18k)'],
])('matches %s', (_, query) => {
  expect(createSearchPredicate(query)(item)).toBe(true);
});

it.each(['ruby chain', 'r.by', 'front counter'])('does not match "%s"', query => {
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

it('does not read an absent field as the text "null"', () => {
  expect(createSearchPredicate('null')(buildItem({ stockCode: null, name: null }))).toBe(false);
});

it('does not call a query narrower when its new mark changes the previous letter', () => {
  expect(isNarrowerQuery('\u1025\u102E', '\u1025')).toBe(false);
});
