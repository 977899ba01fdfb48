import limits from '../domain/limits.json';
import { createQuantityParser, parseQuantity } from './parseQuantity';

it.each([
  ['0', 0],
  ['2.000', 2],
  ['2,00', 2],
  ['2,000', 2000],
  ['1,200.00', 1200],
  ['1.200,00', 1200],
  ['1.200.000', 1200000],
  ['1,20,000', 120000],
  ['1\u202F200', 1200],
  ['၁,၂၀၉', 1209],
  ['１２', 12],
])('reads "%s" as %d', (text, expectedQuantity) => {
  expect(parseQuantity(text)).toBe(expectedQuantity);
});

it.each(['-2', '2.5', '1,5', '1.200', '0,500', '1 2', '3 pcs', '1E3', `${limits.maxQty + 1}`])(
  'rejects "%s"',
  text => {
    expect(parseQuantity(text)).toBeNull();
  }
);

it.each([
  [['3', '1.200'], null],
  [['3.000', '0'], 25],
  [['3', '2.5'], 25],
])('reads "25.000" beside %j as %p', (sampleTexts, expectedQuantity) => {
  expect(createQuantityParser(sampleTexts)('25.000')).toBe(expectedQuantity);
});
