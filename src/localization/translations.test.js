import * as englishStrings from './en';
import * as myanmarStrings from './my';

const flattenStrings = (node, path = []) =>
  typeof node === 'string'
    ? [[path.join('.'), node]]
    : Object.entries(node).flatMap(([key, child]) => flattenStrings(child, [...path, key]));

const listPlaceholders = text => [...new Set(text.match(/{{.+?}}|<\w+>/g))].sort();

// Myanmar has one plural form, `_other`.
const englishTexts = new Map(
  flattenStrings(englishStrings).filter(([key]) => !key.endsWith('_one'))
);
const myanmarTexts = new Map(flattenStrings(myanmarStrings));

it('has the same keys in Myanmar as in English', () => {
  expect([...myanmarTexts.keys()].sort()).toEqual([...englishTexts.keys()].sort());
});

it('has the same placeholders in Myanmar as in English', () => {
  const getPlaceholdersByKey = texts =>
    Object.fromEntries([...texts].map(([key, text]) => [key, listPlaceholders(text)]));

  expect(getPlaceholdersByKey(myanmarTexts)).toEqual(getPlaceholdersByKey(englishTexts));
});

it('leaves no English phrase untranslated', () => {
  const untranslatedEntries = [...myanmarTexts].filter(
    ([key, text]) =>
      text === englishTexts.get(key) && /[a-z]{2} [a-z]{2}/.test(text.replace(/{{.+?}}/g, '#'))
  );

  expect(untranslatedEntries).toEqual([]);
});

it('translates each error code in one namespace only', () => {
  const codes = Object.values(englishStrings).flatMap(({ errors = {} }) => Object.keys(errors));

  expect(codes.filter((code, index) => codes.indexOf(code) !== index)).toEqual([]);
});
