import { DECIMAL_MARK, parseNumber, resolveNumber } from './parseNumber';

const listValues = cell =>
  Object.values(DECIMAL_MARK).map(mark => resolveNumber(parseNumber(cell), mark));

it.each([
  ['0', '0'],
  ['007', '7'],
  ['2,0', '2'],
  ['2.50', '2.5'],
  ['.5', '0.5'],
  ['0,500', '0.5'],
  ['1234.567', '1234.567'],
  ['1,200.00', '1200'],
  ['1.200,50', '1200.5'],
  ['1.200.000', '1200000'],
  ['1,20,000', '120000'],
  ['1\u202F200', '1200'],
  ['1’200.5', '1200.5'],
  ['၁၂,၀၀၀,၀၀၉', '12000009'],
  ['၁ဝဝ', '100'],
  ['１２．５', '12.5'],
  ['-2', '-2'],
  ['(2)', '-2'],
  ['="12"', '12'],
])('reads "%s" as %s with either decimal mark', (text, expectedValue) => {
  expect(listValues(text)).toEqual([expectedValue, expectedValue]);
});

it.each([
  ['1.200', ['1.2', '1200']],
  ['1,200', ['1200', '1.2']],
])('reads "%s" by the decimal mark', (text, expectedValues) => {
  expect(listValues(text)).toEqual(expectedValues);
});

it.each(['', 'two', '1 2', '1-2', '1E3', '1.2.3', '1,2,300', '02.11.2026'])(
  'rejects "%s"',
  text => {
    expect(parseNumber(text)).toBeNull();
  }
);

it('takes the value of a workbook number, not its rounded text', () => {
  expect(listValues({ value: 1.234, format: '0' })).toEqual(['1.234', '1.234']);
});

it('rejects a workbook date', () => {
  expect(parseNumber({ value: 46328, format: 'd-mmm' })).toBeNull();
});
