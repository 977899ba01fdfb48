import { getCellText } from './cellText';
import { createNumberCell } from './numberCells';

it.each([
  [12, '"GR-"0000', 'GR-0012'],
  [12, 'GR-0000', 'GR-0012'],
  [1234, '000\\-000', '001-234'],
  [202701, '0000\\/00', '2027/01'],
  [10.1, '0.00', '10.10'],
  [1.5, '00.00', '01.50'],
  [12, '"No. 0"0000', 'No. 00012'],
  [12, '0 pcs', '12 pcs'],
  [12, '[$-D000000]0000', '0012'],
  [12, ';;;', '12'],
])('shows %d in the format %s as %s', (value, format, expectedText) => {
  expect(getCellText(createNumberCell(value, format))).toBe(expectedText);
});

it.each([
  [1234567, '#,##0', '1234567'],
  [1234567, '"A,"#,##,##0', 'A,1234567'],
  [8851234567831, 'General', '8851234567831'],
  [8851234567831, '@', '8851234567831'],
  [8851234567831, '0.00E+00', '8851234567831'],
  [8851234567831, '"GR-"General', 'GR-8851234567831'],
  [0.0000001, 'General', '0.0000001'],
])('shows %d in the format %s without grouping or an exponent', (value, format, expectedText) => {
  expect(getCellText(createNumberCell(value, format))).toBe(expectedText);
});

it.each([
  ['a date', 46328, 'yyyymmdd', '2026-11-02'],
  ['a time', 0.4375, 'h:mm:ss.00', '10:30'],
  ['a formula result with binary error', 2.9999999999999996, 'General', '3'],
  ['a number that has lost digits', 3.00834e23, '0', '3.00834E+23'],
])('shows %s', (_, value, format, expectedText) => {
  expect(getCellText(createNumberCell(value, format))).toBe(expectedText);
});
