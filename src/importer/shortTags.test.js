import { buildEpc } from '../../dev/testing/builders';
import { buildSheet } from '../../dev/testing/buildSheet';
import { guessChoices, suggestTagEncoding } from './importChoices';
import { createTable } from './table';
import { validateTable } from './validateTable';

const importRows = (tagEncoding, rows) => {
  const table = createTable(buildSheet(rows));
  return validateTable(table, guessChoices(table, { tagEncoding }));
};

const importValues = (tagEncoding, values) =>
  importRows(tagEncoding, [['RFID', 'SKU'], ...values.map((value, index) => [value, `S${index}`])]);

it.each([
  ['hex', buildEpc(1), null],
  ['hex', 'urn:epc:tag:sgtin-96:3.0614141.812345.6789', expect.stringMatching(/^urn:/)],
  ['number', '78912', '78912'],
  ['text', 'Bg-7', 'Bg-7'],
])("keeps the file's %s value %s only if it is not the EPC", async (encoding, value, sourceTag) => {
  expect((await importValues(encoding, [value])).items).toMatchObject([{ sourceTag }]);
});

it.each([
  ['number', '', 'epc_empty'],
  ['number', '3.00834E+23', 'epc_precision_lost'],
  ['number', 'GR-1', 'epc_not_hex'],
  ['number', '1'.repeat(65), 'epc_length_invalid'],
  ['text', '', 'epc_empty'],
  ['text', '3.00834E+23', 'epc_precision_lost'],
  ['text', 'လက်စွပ်', 'epc_not_ascii'],
  ['text', 'A'.repeat(33), 'epc_text_too_long'],
  ['text', 'RFID', 'not_item'],
  ['text', 'Total', 'not_item'],
])('leaves out the %s value "%s" as %s', async (tagEncoding, value, reason) => {
  expect((await importValues(tagEncoding, ['12', value])).invalidRows).toMatchObject([{ reason }]);
});

it('reports numbers that differ only in leading zeros as duplicates', async () => {
  const { duplicateRows } = await importValues('number', ['12', '0012']);

  expect(duplicateRows).toMatchObject([{ value: '0012', firstRowNumber: 2 }]);
});

it('does not take a title above the header for a text tag', async () => {
  const rows = [['Gold stock'], ['RFID', 'SKU'], ['GR-1', 'S1']];

  expect((await importRows('text', rows)).invalidRows).toEqual([]);
});

it.each([
  [['78912', '84131', '10000123'], { tagEncoding: 'number', example: '78912' }],
  [['GR-1', 'A12', 'NK-3'], { tagEncoding: 'text', example: 'GR-1' }],
  [[buildEpc(1), buildEpc(2), '78912'], null],
  [['လက်စွပ်', 'ဆွဲကြိုး'], null],
])('suggests for %j the encoding %j', async (values, suggestion) => {
  expect(suggestTagEncoding(await importValues('hex', values))).toEqual(suggestion);
});

it('suggests numbers for a file whose only column is also the stock code', async () => {
  const table = createTable(buildSheet([['RFID'], ['78912'], ['84131']]));
  const choices = guessChoices(table, { mapping: { stockCode: 'RFID' } });

  const suggestion = suggestTagEncoding(await validateTable(table, choices));

  expect(suggestion).toMatchObject({ tagEncoding: 'number' });
});
