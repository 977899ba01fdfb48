import { strFromU8, unzipSync } from 'fflate';

import { buildResult, TEST_TIME } from '../../dev/testing/builders';
import { buildMissing, readRows, writeReport, writeReportBytes } from '../../dev/testing/reports';

const SOLD_NOTE = { reason: 'sold', text: null, notedAt: TEST_TIME };

const readSummaryRows = (results, options) => readRows(results, 'Summary', options);

it('leads with the verdict', async () => {
  const results = [
    buildMissing({ value: '7420000' }),
    buildMissing(),
    buildMissing({ value: '5', note: SOLD_NOTE }),
    buildResult({ foundManually: true }),
  ];

  expect((await readSummaryRows(results)).slice(1, 5).flat()).toEqual([
    '2 missing, unexplained',
    'Value 7,420,000',
    '1 has no value',
    '1 sold · 1 found by hand',
  ]);
});

it('says what left the list since the check that it recounts', async () => {
  const removedRows = [buildMissing({ value: '700' }), buildResult({ value: '500' })];

  const rows = await readSummaryRows([buildResult()], { removedRows });

  expect(rows.slice(1, 3).flat()).toEqual(['All found', '2 left the list · 1,200']);
});

it('says how many rows of a total have no value', async () => {
  const rows = await readSummaryRows([buildResult({ value: '1200' }), buildResult()]);

  expect(rows).toContainEqual(['Expected', 2, 1200, '1 has no value']);
});

it('counts only tags for a list without quantities and amounts', async () => {
  expect(await readSummaryRows([buildResult()])).toContainEqual(['Result', 'Tags']);
});

it.each(['=1+1', '007', '<b>&amp; "x"', '_x0041_'])(
  'keeps the name %j as text',
  async countedBy => {
    const { Sheets } = await writeReport([buildResult()], { sessionFields: { countedBy } });

    const { t: type, v: value, f: formula } = Sheets.Summary.B6;
    expect({ type, value, formula }).toEqual({ type: 's', value: countedBy, formula: undefined });
  }
);

it('ends with a line for each signature', async () => {
  expect((await readSummaryRows([buildResult()])).slice(-2)).toEqual([
    ['Counter’s signature and date'],
    ['Approver’s signature and date'],
  ]);
});

it('prints on one upright page', async () => {
  const parts = unzipSync(await writeReportBytes([buildResult()]));

  expect(strFromU8(parts['xl/worksheets/sheet1.xml'])).toContain(
    'orientation="portrait" fitToHeight="1"'
  );
});

it('counts the source sessions that do not fit the page', async () => {
  const sourceSessions = Array(60).fill({ id: 'a', finishedAt: TEST_TIME, filter: null });

  const rows = await readSummaryRows([buildResult()], { sessionFields: { sourceSessions } });

  expect(rows).toContainEqual(['Includes the check of', 'and 54 more']);
});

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
  const results = [...Array(999).fill(buildResult()), buildMissing()];

  expect(await readSummaryRows(results)).toContainEqual(['Found', '999 of 1,000 (99%)']);
});

it('states how many rows the import left out', async () => {
  const sessionFields = { skippedRowCount: 3 };

  const rows = await readSummaryRows([buildResult()], { sessionFields });

  expect(rows).toContainEqual(['Rows left out at import', 3]);
});

it('names the sessions that reads were carried over from', async () => {
  const filter = { group: 'Rings', location: null };
  const sessionFields = { sourceSessions: [{ id: 'a', finishedAt: TEST_TIME, filter }] };

  const rows = await readSummaryRows([buildResult()], { sessionFields });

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
