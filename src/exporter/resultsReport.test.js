import { strFromU8, unzipSync } from 'fflate';
import { findElement, getChildElements } from 'write-excel-file/utility';
import { read, utils } from 'xlsx';

import { buildEpc, buildResult, buildScanSession, TEST_TIME } from '../../dev/testing/builders';
import { CATEGORY } from '../domain/classification';
import { NOTE_REASON } from '../domain/records';
import { createI18n } from '../localization';
import { getRowHeight } from './cellStyles';
import { buildResultsReport } from './resultsReport';

const buildMissing = overrides => buildResult({ category: CATEGORY.MISSING, ...overrides });

const buildManyResults = resultCount =>
  Array.from({ length: resultCount }, (_, index) => buildResult({ epc: buildEpc(index) }));

const writeReportBytes = (
  results,
  { language = 'en', session = buildScanSession(), taskOptions } = {}
) => {
  const { t } = createI18n(language);
  return buildResultsReport({ session, results, t }, taskOptions);
};

const writeReport = async (results, options) =>
  read(await writeReportBytes(results, options), { cellStyles: true });

const readRecords = async (results, sheetName) =>
  utils.sheet_to_json((await writeReport(results)).Sheets[sheetName]);

const readSummaryRows = async (results, options) =>
  utils.sheet_to_json((await writeReport(results, options)).Sheets.Summary, { header: 1 });

afterEach(() => jest.restoreAllMocks());

describe('the workbook', () => {
  it.each([
    ['en', ['Summary', 'By stock code', 'Matched', 'Missing', 'Extra', 'Unknown']],
    ['my', ['အနှစ်ချုပ်', 'ကုဒ်အလိုက်', 'ကိုက်ညီ', 'ပျောက်နေ', 'အပို', 'အမည်မသိ']],
  ])('names its six sheets in the language %s', async (language, expectedNames) => {
    const workbook = await writeReport([buildResult()], { language });

    expect(workbook.SheetNames).toEqual(expectedNames);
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
    const workbook = await writeReport([buildResult()]);

    expect(workbook.Sheets.Unknown['!cols'][0].width).toBeGreaterThan(24);
  });

  it.each(['Ring\nSize 7', 'Diamond and sapphire eternity ring, 18K white gold'])(
    'makes a row taller for the name %j',
    async name => {
      const workbook = await writeReport([buildResult(), buildResult({ epc: buildEpc(1), name })]);

      expect(workbook.Sheets.Matched['!rows'][2].hpt).toBeGreaterThan(getRowHeight(1));
    }
  );

  it.each([1, 5001])('keeps a value in its column after an empty cell, in %d rows', async count => {
    const results = buildManyResults(count).map(row => ({ ...row, name: null, group: 'Rings' }));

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

describe('the summary sheet', () => {
  it('totals each category in tags and units', async () => {
    const results = [buildResult({ qty: 4 }), buildMissing({ qty: 2 }), buildMissing()];

    expect(await readSummaryRows(results)).toEqual(
      expect.arrayContaining([
        ['Expected', 3, 7],
        ['Matched', 1, 4, expect.any(String)],
        ['Missing', 2, 3, expect.any(String)],
      ])
    );
  });

  it('rounds the share found down', async () => {
    const results = [...buildManyResults(999), buildMissing()];

    expect(await readSummaryRows(results)).toContainEqual(['Found', 0.99]);
  });

  it('states how many rows the import left out', async () => {
    const session = buildScanSession({ skippedRowCount: 3 });

    const rows = await readSummaryRows([buildResult()], { session });

    expect(rows).toContainEqual(['Rows left out at import', 3]);
  });

  it('names the sessions that reads were carried over from', async () => {
    const filter = { group: 'Rings', location: null };
    const session = buildScanSession({
      sourceSessions: [{ id: 'a', finishedAt: TEST_TIME, filter }],
    });

    const rows = await readSummaryRows([buildResult()], { session });

    expect(rows).toContainEqual([
      'Includes the check of',
      '2027-01-10 09:00 · Filtered: group Rings',
    ]);
  });

  it('states the period of the reads', async () => {
    const results = [buildResult(), buildResult({ lastReadAt: TEST_TIME - 2 * 86400000 })];

    expect(await readSummaryRows(results)).toContainEqual([
      'Period of the reads',
      '2027-01-08 09:00 – 2027-01-10 09:00',
    ]);
  });
});

describe('the tables', () => {
  it('mark a manual find that a recount has made extra', async () => {
    const results = [buildResult({ category: CATEGORY.EXTRA, foundManually: true })];

    expect(await readRecords(results, 'Extra')).toMatchObject([{ 'Marked as found': 'Yes' }]);
  });

  it('give expected, found and short for a stock code', async () => {
    const results = [buildResult({ qty: 4 }), buildMissing({ qty: 2 })];

    expect(await readRecords(results, 'By stock code')).toEqual([
      {
        'Stock code': 'RG-1000',
        Name: 'Ruby ring 18K',
        'Tags expected': 2,
        'Tags found': 1,
        'Tags short': 1,
        'Units expected': 6,
        'Units found': 4,
        'Units short': 2,
      },
    ]);
  });

  it('give the reason, text and time of a note', async () => {
    const note = { reason: NOTE_REASON.OTHER, text: 'At the photographer', notedAt: TEST_TIME };

    expect(await readRecords([buildMissing({ note })], 'Missing')).toMatchObject([
      { Note: 'Other', 'Note text': 'At the photographer', 'Noted on': '2027-01-10 09:00' },
    ]);
  });

  it('mark only manual finds as marked', async () => {
    const results = [buildResult(), buildResult({ epc: buildEpc(1), foundManually: true })];

    const records = await readRecords(results, 'Matched');

    expect(records.filter(record => record['Marked as found'])).toMatchObject([
      { EPC: buildEpc(1) },
    ]);
  });
});

describe('a check of a barcode list', () => {
  const gtin = '00036000291452';
  const note = { reason: NOTE_REASON.SOLD, text: null, notedAt: TEST_TIME, unitCount: 1 };
  const results = [buildMissing({ epc: gtin, gtin, qty: 3, note }), buildResult({ gtin })];
  const options = { session: buildScanSession({ tagEncoding: 'barcode' }) };

  it.each([
    ['By product', { Barcode: '036000291452', Expected: 4, Counted: 1, Difference: -3 }],
    ['Missing', { Barcode: '036000291452', Quantity: 3, 'Units noted': 1 }],
  ])('gives the units of a product under %s', async (sheetName, expectedRecord) => {
    const { Sheets } = await writeReport(results, options);

    expect(utils.sheet_to_json(Sheets[sheetName])).toMatchObject([expectedRecord]);
  });

  it('counts units on the summary', async () => {
    expect(await readSummaryRows(results, options)).toEqual(
      expect.arrayContaining([
        ['Result', 'Units'],
        ['Expected', 4],
        ['Missing, unexplained', 2],
      ])
    );
  });
});
