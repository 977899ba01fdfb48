import fc from 'fast-check';

import { buildGtin } from '../../dev/samples';
import { UNLISTED_EPC } from '../../dev/testing/auditItems';
import { BARCODE_LIST_FIELDS, buildProduct, listTags } from '../../dev/testing/products';
import { createScanStore } from '../../dev/testing/scanStore';
import { CATEGORY } from '../domain/classification';
import { WHOLE_FILE_FILTER } from '../domain/filter';
import { RECORD_TYPE } from '../domain/records';
import { buildResultsCsv } from '../exporter/resultsCsv';

jest.useFakeTimers({ advanceTimers: true });
afterEach(() => jest.clearAllTimers());

const ITEMS = [
  buildProduct(0, 2),
  buildProduct(1, 1, { location: 'Stock room' }),
  buildProduct(0, 3, { location: 'Stock room' }),
  buildProduct(2, 0, { location: 'Window' }),
];
const FLOOR = { group: null, location: 'Floor' };
const READ = { rssi: -40, readCount: 2 };

let fixture;

const scanTags = (epcs, filter = WHOLE_FILE_FILTER) =>
  fixture.scanTags(epcs, { listId: fixture.list.id, filter });

const getLiveCounts = async () => {
  await fixture.scanner.pause();
  return fixture.scanner.getSnapshot().session.counts;
};

const runCheck = (epcs, filter = WHOLE_FILE_FILTER) =>
  fixture.runScanSession(epcs, { listId: fixture.list.id, filter });

const exportCheck = async sessionId =>
  String(await buildResultsCsv(await fixture.database.readResults(sessionId)));

const getCounts = sessionId =>
  fixture.database.getRecord(RECORD_TYPE.SCAN_SESSION, sessionId).counts;

beforeEach(async () => {
  fixture = await createScanStore({ items: ITEMS, listFields: BARCODE_LIST_FIELDS });
});

it('keeps the totals of the list', () => {
  expect(fixture.list.productTotals).toEqual({ productCount: 3, unitCount: 6 });
});

describe.each([
  ['the rows of a product add up', listTags(0, 4), WHOLE_FILE_FILTER, [4, 2, 0, 0]],
  ['a surplus is extra', listTags(0, 7), WHOLE_FILE_FILTER, [5, 1, 2, 0]],
  ['a product that expects none is extra', listTags(2, 1), WHOLE_FILE_FILTER, [0, 6, 1, 0]],
  ['only rows inside the filter are expected', listTags(0, 3), FLOOR, [2, 0, 1, 0]],
  ['a product outside the filter is extra', listTags(1, 1), FLOOR, [0, 2, 1, 0]],
  ['an unlisted product is unknown', listTags(9, 2), FLOOR, [0, 2, 0, 2]],
  ['a tag that is no SGTIN is unknown', [UNLISTED_EPC], FLOOR, [0, 2, 0, 1]],
  ['a repeat read counts once', [...listTags(0, 1), ...listTags(0, 1)], FLOOR, [1, 1, 0, 0]],
  [
    'a filter can expect nothing',
    listTags(2, 1),
    { group: null, location: 'Window' },
    [0, 0, 1, 0],
  ],
])('%s', (_, epcs, filter, [matched, missing, extra, unknown]) => {
  it('while scanning', async () => {
    await scanTags(epcs, filter);

    expect(await getLiveCounts()).toEqual({ matched, missing, extra, unknown });
  });

  it('after Finish', async () => {
    expect(getCounts(await runCheck(epcs, filter))).toEqual({ matched, missing, extra, unknown });
  });
});

it('exports a row for each tag, and one without an EPC for each short product', async () => {
  const csv = await exportCheck(await runCheck([...listTags(0, 1), ...listTags(1, 2)]));

  expect(csv.split('\r\n').slice(1, -1)).toEqual([
    `matched,${listTags(0, 1)},TS-0,Plain tee,Tops,"Floor, Stock room",1,1,-50`,
    `matched,${listTags(1, 1)},TS-1,Plain tee,Tops,Stock room,1,1,-50`,
    'missing,,TS-0,Plain tee,Tops,"Floor, Stock room",4,0,',
    `extra,${listTags(1, 1, 2)},TS-1,Plain tee,Tops,Stock room,1,1,-50`,
  ]);
});

it('exports the same file for any order of reads', async () => {
  const epcs = [...listTags(0, 8), ...listTags(1, 3), ...listTags(9, 2)];
  const expectedCsv = await exportCheck(await runCheck(epcs));

  await fc.assert(
    fc.asyncProperty(fc.shuffledSubarray(epcs, { minLength: epcs.length }), async reads => {
      expect(await exportCheck(await runCheck(reads))).toBe(expectedCsv);
    }),
    { numRuns: 10 }
  );
});

it('lists a short product once in the live Missing list, with its shortfall', async () => {
  const sessionId = await scanTags([...listTags(0, 2), ...listTags(1, 1)]);

  expect(await fixture.scanner.listMissingItems(sessionId)).toMatchObject([
    { gtin: buildGtin(0), qty: 3 },
  ]);
});

it('finds the tags of a barcode in a live list', async () => {
  const sessionId = await scanTags([...listTags(0, 1), ...listTags(1, 1)]);

  const search = { category: CATEGORY.MATCHED, query: buildGtin(1).slice(1) };
  expect(await fixture.scanner.listRows(sessionId, search)).toMatchObject([{ stockCode: 'TS-1' }]);
});

describe('a manual find in an open check', () => {
  const [FOUND_EPC] = listTags(0, 1);

  it('counts one unit', async () => {
    const sessionId = await scanTags([], FLOOR);

    await fixture.scanner.markFound(sessionId, { epc: FOUND_EPC, ...READ });

    expect(await getLiveCounts()).toMatchObject({ matched: 1, missing: 1 });
  });

  it('leaves no surplus when it is undone', async () => {
    const sessionId = await scanTags([], FLOOR);
    await fixture.scanner.markFound(sessionId, { epc: FOUND_EPC, ...READ });
    fixture.reader.emitTags(listTags(0, 2, 5));

    await fixture.scanner.undoFound(sessionId, FOUND_EPC);

    expect(await getLiveCounts()).toMatchObject({ matched: 2, missing: 0, extra: 0 });
  });
});

describe('a manual find after Finish', () => {
  const [READ_EPC, FOUND_EPC, OTHER_EPC] = listTags(0, 3);
  const markFound = (sessionId, epc) =>
    fixture.resultRepository.markFound(sessionId, { epc, ...READ });

  it('counts one unit', async () => {
    const sessionId = await runCheck([], FLOOR);

    await markFound(sessionId, FOUND_EPC);

    expect(getCounts(sessionId)).toMatchObject({ matched: 1, missing: 1 });
  });

  it.each([
    ['a tag that the check has read', [READ_EPC]],
    ['a product that is complete', [FOUND_EPC, OTHER_EPC]],
  ])('changes nothing for %s', async (_, epcs) => {
    const sessionId = await runCheck(epcs, FLOOR);
    const expectedCsv = await exportCheck(sessionId);

    await markFound(sessionId, READ_EPC);

    expect(await exportCheck(sessionId)).toBe(expectedCsv);
  });

  it('leaves no trace when it is undone', async () => {
    const sessionId = await runCheck([READ_EPC], FLOOR);
    const expectedCsv = await exportCheck(sessionId);
    await markFound(sessionId, FOUND_EPC);

    await fixture.resultRepository.undoFound(sessionId, FOUND_EPC);

    expect(await exportCheck(sessionId)).toBe(expectedCsv);
  });

  it('gives its unit to a surplus tag when it is undone', async () => {
    const sessionId = await scanTags([], FLOOR);
    await fixture.scanner.markFound(sessionId, { epc: READ_EPC, ...READ });
    fixture.reader.emitTags([FOUND_EPC, OTHER_EPC]);
    await fixture.scanner.finishSession(sessionId);

    await fixture.resultRepository.undoFound(sessionId, READ_EPC);

    expect(getCounts(sessionId)).toMatchObject({ matched: 2, missing: 0, extra: 0 });
  });
});
