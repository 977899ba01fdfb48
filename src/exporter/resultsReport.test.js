import { strFromU8, unzipSync } from 'fflate';
import { findElement, getChildElements } from 'write-excel-file/utility';

import { buildEpc, buildResult } from '../../dev/testing/builders';
import { readRecords, writeReport, writeReportBytes } from '../../dev/testing/reports';
import { getRowHeight } from './cellStyles';

const buildManyResults = resultCount =>
  Array.from({ length: resultCount }, (_, index) => buildResult({ epc: buildEpc(index) }));

afterEach(() => jest.restoreAllMocks());

describe('the workbook', () => {
  it.each([
    [
      'en',
      [
        'Summary',
        'By location',
        'By group',
        'By stock code',
        'Misplaced',
        'Matched',
        'Missing',
        'Extra',
        'Unknown',
      ],
    ],
    ['my', ['အနှစ်ချုပ်', 'နေရာအလိုက်', 'အုပ်စုအလိုက်', 'ကုဒ်အလိုက်', 'နေရာလွဲ', 'ကိုက်ညီ', 'ပျောက်နေ', 'အပို', 'အမည်မသိ']],
  ])('names its sheets in the language %s', async (language, expectedNames) => {
    const workbook = await writeReport([buildResult({ foundLocation: 'Safe' })], { language });

    expect(workbook.SheetNames).toEqual(expectedNames);
  });

  it('has no sheet for locations or groups that the check knows nothing of', async () => {
    const workbook = await writeReport([buildResult({ group: null, location: null })]);

    expect(workbook.SheetNames.join()).toBe('Summary,By stock code,Matched,Missing,Extra,Unknown');
  });

  it.each([
    '300833112233445566778899',
    '000123',
    '1E5',
    '=HYPERLINK("x")',
    '<b>&amp; "18"',
    '_x0041_',
    'constructor',
    'Ring\nSize 7',
    'ရွှေလက်စွပ် 💍',
  ])('keeps %j as a text cell', async stockCode => {
    const workbook = await writeReport([buildResult({ stockCode })]);

    const { t: type, v: value, f: formula } = workbook.Sheets.Matched.A2;
    expect({ type, value, formula }).toEqual({ type: 's', value: stockCode, formula: undefined });
  });

  it('makes the EPC column wider than 24 digits', async () => {
    const workbook = await writeReport([buildResult({ category: 'unknown' })]);

    expect(workbook.Sheets.Unknown['!cols'][0].width).toBeGreaterThan(24);
  });

  it.each(['Ring\nSize 7', 'Diamond and sapphire eternity ring, 18K white gold'])(
    'makes a row taller for the name %j',
    async name => {
      const workbook = await writeReport([buildResult(), buildResult({ epc: buildEpc(1), name })]);

      expect(workbook.Sheets.Matched['!rows'][2].hpt).toBeGreaterThan(getRowHeight(1));
    }
  );

  it.each([2, 5001])('keeps a value in its column after an empty cell, in %d rows', async count => {
    const results = buildManyResults(count).map((row, index) => ({
      ...row,
      name: index === 0 ? 'Ring' : null,
    }));

    const record = (await readRecords(results, 'Matched')).at(-1);

    expect([record.Name, record.Group]).toEqual([undefined, 'Rings']);
  });

  it.each([1, 5001])('groups the digits of a large number, in %d rows', async count => {
    const workbook = await writeReport(buildManyResults(count).map(row => ({ ...row, qty: 1200 })));

    expect(workbook.Sheets.Matched.F2.w).toBe('1,200');
  });

  it('repeats the header of a table on each printed page', async () => {
    const workbook = await writeReport([buildResult()]);

    expect(workbook.Workbook.Names).toContainEqual(
      expect.objectContaining({ Name: '_xlnm.Print_Titles', Ref: "'Missing'!$1:$1" })
    );
  });

  it('orders the elements of a sheet as Excel requires', async () => {
    const parts = unzipSync(await writeReportBytes([buildResult()]));

    const xml = strFromU8(parts['xl/worksheets/sheet2.xml']);
    const elements = getChildElements(xml, findElement(xml, 'worksheet'));
    expect(elements.map(element => element.tagName)).toEqual([
      'sheetPr',
      'dimension',
      'sheetViews',
      'sheetFormatPr',
      'cols',
      'sheetData',
      'autoFilter',
      'conditionalFormatting',
      'pageMargins',
      'pageSetup',
      'headerFooter',
    ]);
  });

  it('has the same bytes when another phone writes it later', async () => {
    const results = buildManyResults(20);
    const expectedBytes = await writeReportBytes(results);
    jest.spyOn(Date, 'now').mockReturnValue(Date.now() + 60000);

    expect(await writeReportBytes(results.toReversed())).toEqual(expectedBytes);
  });

  it('writes every row in order across batches', async () => {
    const results = buildManyResults(1234);

    const records = await readRecords(results, 'Matched');

    expect(records.map(record => record.EPC)).toEqual(results.map(result => result.epc));
  });

  it('stops when it is cancelled after its first progress', async () => {
    const controller = new AbortController();
    const taskOptions = { signal: controller.signal, onProgress: () => controller.abort() };

    const writing = writeReport(buildManyResults(50000), { taskOptions });

    await expect(writing).rejects.toMatchObject({ code: 'cancelled' });
  });
});
