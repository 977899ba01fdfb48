import { TEST_TIME } from '../../dev/testing/builders';
import limits from '../domain/limits.json';
import { getDefaultListName } from './listName';

it.each([
  ['Gold stock.xlsx', 'Gold stock 2027-01-10'],
  ['stock.v2.CSV', 'stock.v2 2027-01-10'],
  ['ရွှေဆိုင်', 'ရွှေဆိုင် 2027-01-10'],
])('names the list of %s', (fileName, expectedName) => {
  expect(getDefaultListName(fileName, TEST_TIME, [])).toBe(expectedName);
});

it.each([
  [['STOCK 2027-01-10'], 'stock 2027-01-10 (2)'],
  [['stock 2027-01-10', 'stock 2027-01-10 (2)'], 'stock 2027-01-10 (3)'],
])('numbers the name when %j are taken', (takenNames, expectedName) => {
  expect(getDefaultListName('stock.csv', TEST_TIME, takenNames)).toBe(expectedName);
});

it('shortens a long file name, not the date', () => {
  const name = getDefaultListName('a'.repeat(limits.maxListNameLength), TEST_TIME, []);

  expect(name).toMatch(/a 2027-01-10$/);
  expect(name.length).toBeLessThanOrEqual(limits.maxListNameLength);
});
