import { buildEpc, buildResult, TEST_TIME } from '../../dev/testing/builders';
import { buildMissing, readRecords, readRows, writeReport } from '../../dev/testing/reports';
import { CATEGORY } from '../domain/classification';
import { buildEmptyRow, ITEM_FIELDS } from '../domain/fields';
import { NOTE_REASON } from '../domain/records';

const SOLD_NOTE = { reason: NOTE_REASON.SOLD, text: null, notedAt: TEST_TIME };

describe('the tables', () => {
  it('mark a manual find that a recount has made extra', async () => {
    const results = [buildResult({ category: CATEGORY.EXTRA, foundManually: true })];

    expect(await readRecords(results, 'Extra')).toMatchObject([
      { 'Marked as found': 'Yes, tag read' },
    ]);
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

  it('name who noted an item, and who marked one without a read', async () => {
    const results = [
      buildMissing({ note: { ...SOLD_NOTE, notedBy: 'Day shift' } }),
      buildResult({ foundManually: true, foundBy: 'Night shift', readCount: 0 }),
    ];

    expect([
      ...(await readRecords(results, 'Missing')),
      ...(await readRecords(results, 'Matched')),
    ]).toMatchObject([
      { 'Noted by': 'Day shift' },
      { 'Marked as found': 'Yes, tag not read', 'Marked by': 'Night shift' },
    ]);
  });

  it.each([
    ['Matched', 'Stock code,EPC,Reads,Signal (dBm)'],
    ['Missing', 'Stock code,EPC'],
    ['By stock code', 'Stock code,Tags expected,Tags found,Tags short'],
  ])('leave out the columns that say nothing under %s', async (sheetName, expectedHeaders) => {
    const fields = { name: null, group: null, location: null };

    const [headers] = await readRows([buildResult(fields), buildMissing(fields)], sheetName);

    expect(headers.join()).toBe(expectedHeaders);
  });

  it('do not count an unknown tag as an item without a location', async () => {
    const unknownTag = { ...buildEmptyRow(ITEM_FIELDS), category: CATEGORY.UNKNOWN };
    const results = [
      buildResult(),
      buildMissing({ location: null }),
      buildResult({ ...unknownTag, epc: buildEpc(9) }),
    ];

    expect((await readRows(results, 'By location')).slice(1)).toEqual([
      ['(not set)', 1, 0, 1],
      ['Front counter', 1, 1, 0],
    ]);
  });

  it("give the file's own tag number beside the EPC", async () => {
    expect(await readRecords([buildMissing({ sourceTag: '0410237' })], 'Missing')).toMatchObject([
      { EPC: buildEpc(0), 'In your file': '0410237' },
    ]);
  });

  it('give both locations of a misplaced item', async () => {
    const results = [
      buildResult({ location: 'Tray 1', foundLocation: 'Tray 4', isMisplaced: true }),
      buildResult({ epc: buildEpc(1), location: 'Tray 1', foundLocation: 'Tray 1' }),
    ];

    expect(await readRecords(results, 'Misplaced')).toMatchObject([
      { 'Belongs in': 'Tray 1', 'Found in': 'Tray 4' },
    ]);
  });
});

describe('amounts', () => {
  it('add up exactly in a roll-up, which counts the rows that have none', async () => {
    const results = ['0.1', '0.2', null].map(weight => buildMissing({ weight }));
    const sessionFields = { amountUnits: { weight: 'g' } };

    expect(await readRecords(results, 'By group', { sessionFields })).toMatchObject([
      { 'Weight short (g)': 0.3, 'Short, no weight': 1 },
    ]);
  });

  it('cover every unit of a row', async () => {
    expect(await readRecords([buildMissing({ value: '19.99', qty: 3 })], 'Missing')).toMatchObject([
      { 'Value each': 19.99, Value: 59.97 },
    ]);
  });

  it('show every decimal of the list', async () => {
    const { Sheets } = await writeReport([buildResult({ weight: '1200.125' })]);

    expect(Sheets.Matched.F2.w.trim()).toBe('1,200.125');
  });

  it('become text where a spreadsheet would round them', async () => {
    const value = '1234567890123.456';

    expect(await readRecords([buildResult({ value })], 'Matched')).toMatchObject([
      { Value: value },
    ]);
  });

  it('get a column that is wide enough for a trillion', async () => {
    const { Sheets } = await writeReport([buildResult({ value: '999999999999.99' })]);

    expect(Sheets.Summary['!cols'][2].width).toBeGreaterThan('999,999,999,999.99'.length + 2);
  });

  it('put the most valuable unexplained item first', async () => {
    const results = [
      buildMissing({ value: '900', note: SOLD_NOTE }),
      buildMissing({ value: '5' }),
      buildMissing({ value: '70' }),
    ];

    const records = await readRecords(results, 'Missing');

    expect(records.map(record => record.Value)).toEqual([70, 5, 900]);
  });
});

describe('a check of a barcode list', () => {
  const product = { gtin: '00036000291452', value: '19.5' };
  const results = [
    buildMissing({ ...product, epc: product.gtin, qty: 3, note: { ...SOLD_NOTE, unitCount: 1 } }),
    buildResult({ ...product, foundLocation: 'Stock room' }),
  ];
  const options = { sessionFields: { tagEncoding: 'barcode' } };

  it.each([
    ['By product', { Barcode: '036000291452', Expected: 4, Counted: 1, Difference: -3 }],
    ['By product', { 'Difference in value': -58.5, 'Counted in': 'Stock room: 1' }],
    ['Counted in', { Location: 'Stock room', Counted: 1, 'Value found': 19.5 }],
    ['By group', { 'Units expected': 4, 'Units short': 3, 'Value short': 58.5 }],
    ['Missing', { Barcode: '036000291452', Quantity: 3, 'Units noted': 1, Value: 58.5 }],
  ])('gives the units of a product under %s: %j', async (sheetName, expectedRecord) => {
    expect(await readRecords(results, sheetName, options)).toMatchObject([expectedRecord]);
  });

  it('has no sheet by listed location when a product is listed in several', async () => {
    const joinedResults = results.map(row => ({ ...row, location: 'Floor, Stock room' }));

    expect((await writeReport(joinedResults, options)).SheetNames).not.toContain('By location');
  });

  it('counts units on the summary', async () => {
    expect(await readRows(results, 'Summary', options)).toEqual(
      expect.arrayContaining([
        ['Result', 'Units', 'Value'],
        ['Expected', 4, 78],
        ['Unexplained', 2, 39],
        ['Sold', 1, 19.5],
      ])
    );
  });
});
