import { AmountTotal, createAmount, formatAmount } from './amounts';

const addAmounts = rows => {
  const total = new AmountTotal();
  rows.forEach(row => total.add(...row));
  return total;
};

it.each([
  ['0', '0'],
  ['100', '100'],
  ['0.0005', '0.0005'],
  ['33.3333333333333', '33.333333'],
  ['0.9999995', '1'],
  ['1000000000000', '1000000000000'],
  ['10000000000000', null],
  ['-5', null],
])('makes the decimal %s the amount %p', (decimal, expectedAmount) => {
  expect(createAmount(decimal)).toBe(expectedAmount);
});

it('adds decimal fractions exactly', () => {
  expect(addAmounts([['0.1'], ['0.2']]).getAmount()).toBe('0.3');
});

it('keeps the last digit of a total of a trillion', () => {
  expect(addAmounts([['250000000000', 4], ['0.000001']]).getAmount()).toBe('1000000000000.000001');
});

it('counts the rows that have no amount', () => {
  expect(addAmounts([['5', 2], [null, 3], ['0']]).absentCount).toBe(1);
});

it('has no total when no row has an amount', () => {
  expect(addAmounts([[null]]).getAmount()).toBeNull();
});

it.each([
  ['58701.7', '$', '$58,701.70'],
  ['1000000000000', 'Ks', '1,000,000,000,000\u00A0Ks'],
  ['3.855', 'g', '3.855\u00A0g'],
  ['1200.0005', null, '1,200.0005'],
  ['0', null, '0'],
])('formats %s with the unit %p', (amount, unit, expectedText) => {
  expect(formatAmount(amount, unit)).toBe(expectedText);
});
