import { buildGtin } from '../../dev/samples';
import { BARCODE_LIST_FIELDS, buildProduct, listTags } from '../../dev/testing/products';
import { createScannerFixture } from '../../dev/testing/scannerFixture';
import { createScanStore } from '../../dev/testing/scanStore';
import { createMemoryStorage } from '../../dev/standIns/memoryStorage';
import { WHOLE_FILE_FILTER } from '../domain/filter';
import { NOTE_REASON, RECORD_TYPE } from '../domain/records';

jest.useFakeTimers({ advanceTimers: true });
afterEach(() => jest.clearAllTimers());

const HOUR_MS = 60 * 60 * 1000;
const GTIN = buildGtin(0);
const TAGS = listTags(0, 10);
const FLOOR_TAGS = TAGS.slice(0, 5);
const STOCK_ROOM_TAGS = TAGS.slice(5);
const FLOOR = { group: null, location: 'Floor' };
const STOCK_ROOM = { group: null, location: 'Stock room' };

const buildRows = floorQty => [buildProduct(0, floorQty), buildProduct(0, 5, STOCK_ROOM)];

let fixture;

const getSession = sessionId => fixture.database.getRecord(RECORD_TYPE.SCAN_SESSION, sessionId);

/** Runs a check one hour after the previous one. */
const runCheck = (epcs, filter = WHOLE_FILE_FILTER) => {
  fixture.clock.time += HOUR_MS;
  return fixture.runScanSession(epcs, { listId: fixture.list.id, filter });
};

const combineSessions = (sourceSessionIds, epcs = []) =>
  fixture.runScanSession(epcs, { sourceSessionIds });

const combineCounts = async sourceIds => getSession(await combineSessions(sourceIds)).counts;

const readProductRow = async sessionId => (await fixture.database.readResults(sessionId))[0];

const getReview = () => fixture.confirmReview.mock.lastCall?.[0];

const refreshList = items => fixture.database.replaceStockListItems(fixture.list.id, {}, items);

const noteUnits = (sessionId, unitCount, reason = NOTE_REASON.SOLD) =>
  fixture.resultRepository.setNotes(getSession(sessionId), { epcs: [GTIN], reason, unitCount });

beforeEach(async () => {
  fixture = await createScanStore({ items: buildRows(5), listFields: BARCODE_LIST_FIELDS });
});

describe('parts of one count', () => {
  it('give the union of two overlapping halves', async () => {
    const sourceIds = [await runCheck(TAGS.slice(0, 6)), await runCheck(TAGS.slice(5))];

    expect(await combineCounts(sourceIds)).toMatchObject({ matched: 10, missing: 0, extra: 0 });
  });

  it('need no question when each covers one location', async () => {
    const sourceIds = [
      await runCheck(FLOOR_TAGS, FLOOR),
      await runCheck(STOCK_ROOM_TAGS, STOCK_ROOM),
    ];

    const { matched } = await combineCounts(sourceIds);

    expect([matched, getReview()]).toEqual([10, undefined]);
  });

  it("offset one location's surplus against another's shortfall", async () => {
    const sourceIds = [
      await runCheck(TAGS.slice(0, 7), FLOOR),
      await runCheck(TAGS.slice(7), STOCK_ROOM),
    ];

    expect(await combineCounts(sourceIds)).toMatchObject({ matched: 10, missing: 0, extra: 0 });
  });

  it('report the units of a location that none covered', async () => {
    await refreshList([...buildRows(5), buildProduct(0, 3, { location: 'Window' })]);

    await combineSessions([
      await runCheck(FLOOR_TAGS, FLOOR),
      await runCheck(STOCK_ROOM_TAGS, STOCK_ROOM),
    ]);

    expect(getReview()).toMatchObject({ uncoveredCount: 3, uncoveredNames: ['Window'] });
  });
});

describe('the same stock, counted again', () => {
  it('is preselected, with the number of tags that the later check missed', async () => {
    await combineSessions([await runCheck(TAGS), await runCheck(TAGS.slice(2))]);

    expect(getReview()).toMatchObject({ missedCount: 2, isRepeatLikely: true });
  });

  it('is decided by the later check', async () => {
    const sourceIds = [await runCheck(TAGS), await runCheck(TAGS.slice(2))];

    expect(await combineCounts(sourceIds)).toMatchObject({ matched: 8, missing: 2 });
  });

  it('shows when the missing units were read and missed', async () => {
    const sourceIds = [await runCheck(TAGS), await runCheck(TAGS.slice(2))];

    const { earlierRead } = await readProductRow(await combineSessions(sourceIds));

    const [readAt, missedAt] = sourceIds.map(id => getSession(id).finishedAt);
    expect(earlierRead).toMatchObject({ readAt, missedAt });
  });

  it('carries no sold tag when a delivery has made up the number', async () => {
    const sourceIds = [await runCheck(TAGS), await runCheck(listTags(0, 10, 3))];

    expect(await combineCounts(sourceIds)).toMatchObject({ matched: 10, extra: 0 });
  });

  it('carries no sold tag when a refresh has lowered the quantity', async () => {
    const morningId = await runCheck(TAGS);
    await refreshList(buildRows(3));

    const sourceIds = [morningId, await runCheck(TAGS.slice(2))];

    expect(await combineCounts(sourceIds)).toMatchObject({ matched: 8, missing: 0, extra: 0 });
  });

  it('keeps the rest of the shop when only one location was counted again', async () => {
    const sourceIds = [await runCheck(TAGS), await runCheck(FLOOR_TAGS.slice(2), FLOOR)];

    expect(await combineCounts(sourceIds)).toMatchObject({ matched: 8, missing: 2 });
  });

  it('keeps every tag when the user says that they were different parts', async () => {
    fixture.confirmReview.mockResolvedValue({ isCountedAgain: false });
    const sourceIds = [await runCheck(TAGS), await runCheck(TAGS.slice(2))];

    expect(await combineCounts(sourceIds)).toMatchObject({ matched: 10 });
  });
});

describe('a note on a product', () => {
  let sourceId;

  beforeEach(async () => {
    sourceId = await runCheck(TAGS.slice(3));
  });

  it('is for all missing units by default', async () => {
    await noteUnits(sourceId);

    expect((await readProductRow(sourceId)).note.unitCount).toBe(3);
  });

  it('applies to a recount', async () => {
    await noteUnits(sourceId, 2);

    expect(await readProductRow(await combineSessions([sourceId], [TAGS[0]]))).toMatchObject({
      qty: 2,
      note: { reason: NOTE_REASON.SOLD, unitCount: 2 },
    });
  });

  it('survives a kill during the recount', async () => {
    await noteUnits(sourceId, 2);
    const sessionId = await fixture.scanTags([], { sourceSessionIds: [sourceId] });

    const { scanner } = await createScannerFixture(
      createMemoryStorage(fixture.storage.getEntries())
    );
    await scanner.resumeSession(sessionId);

    expect(await scanner.listMissingItems(sessionId)).toMatchObject([
      { qty: 3, note: { unitCount: 2 } },
    ]);
  });

  it('does not apply to a new check', async () => {
    await noteUnits(sourceId, 2);

    expect((await readProductRow(await runCheck([]))).note).toBeNull();
  });

  it('no longer explains sold units that a refresh has taken off', async () => {
    await noteUnits(sourceId, 2);
    await refreshList(buildRows(3));

    expect(await readProductRow(await combineSessions([sourceId]))).toMatchObject({
      qty: 1,
      note: null,
    });
  });

  it('still explains a loan after a refresh', async () => {
    await noteUnits(sourceId, 1, NOTE_REASON.LOAN);
    await refreshList(buildRows(3));

    expect((await readProductRow(await combineSessions([sourceId]))).note.unitCount).toBe(1);
  });

  it('stands against older reads, also of different parts', async () => {
    fixture.confirmReview.mockResolvedValue({ isCountedAgain: false });
    const sourceIds = [await runCheck(TAGS), await runCheck(TAGS.slice(3))];
    await noteUnits(sourceIds[1], 2);

    expect(await combineCounts(sourceIds)).toMatchObject({ matched: 8, missing: 2 });
  });

  it('adds to the note of another location', async () => {
    const sourceIds = [
      await runCheck(FLOOR_TAGS.slice(1), FLOOR),
      await runCheck(STOCK_ROOM_TAGS.slice(2), STOCK_ROOM),
    ];
    for (const id of sourceIds) await noteUnits(id);

    expect((await readProductRow(await combineSessions(sourceIds))).note.unitCount).toBe(3);
  });
});

it('reports the found units of a product that has left the list', async () => {
  const sourceId = await runCheck(TAGS.slice(3));
  await refreshList([buildProduct(1, 1)]);

  await combineSessions([sourceId]);

  expect(getReview()).toMatchObject({ removedCount: 7, uncoveredCount: 1 });
});

describe('a delivery that a refresh adds', () => {
  it('is reported as not checked, apart from the earlier shortfall', async () => {
    const sourceId = await runCheck(TAGS.slice(1));
    await refreshList(buildRows(8));

    await combineSessions([sourceId]);

    expect(getReview()).toMatchObject({ uncoveredCount: 3 });
  });

  it('is reported once when each location had its own check', async () => {
    const sourceIds = [
      await runCheck(FLOOR_TAGS, FLOOR),
      await runCheck(STOCK_ROOM_TAGS, STOCK_ROOM),
    ];
    await refreshList(buildRows(8));

    await combineSessions(sourceIds);

    expect(getReview()).toMatchObject({ uncoveredCount: 3 });
  });

  it('needs no review if the check had read it as a surplus', async () => {
    const sourceId = await runCheck(listTags(0, 13));
    await refreshList(buildRows(8));

    await combineSessions([sourceId]);

    expect(getReview()).toBeUndefined();
  });
});
