import { createMemoryStorage } from '../../dev/standIns/memoryStorage';
import { readEvents } from '../../dev/testing/activityEvents';
import { buildEpc } from '../../dev/testing/builders';
import { buildPickedFile } from '../../dev/testing/buildPickedFile';
import { buildNote } from '../../dev/testing/databaseFixture';
import { createList, createScannerFixture } from '../../dev/testing/scannerFixture';
import {
  acceptLayoutOffer,
  buildShortItems,
  PADDED_EPCS,
  padNumber,
  scanShortTags,
  SHORT_NUMBERS,
} from '../../dev/testing/shortTags';
import { listOrphanKeys } from '../../dev/testing/storageInspection';
import { ACTIVITY_TYPE } from '../domain/activity';
import { WHOLE_FILE_FILTER } from '../domain/filter';
import { NOTE_REASON, RECORD_TYPE } from '../domain/records';
import { encodeAscii } from '../domain/tagLayout';

const CORRECTED_COUNTS = { matched: 3, missing: 2, extra: 0, unknown: 0 };
const LIST_FIELDS = { mapping: { epc: 'EPC', stockCode: 'SKU' } };

let fixture;
let listId;
let sessionId;

const getList = ({ database } = fixture) => database.getRecord(RECORD_TYPE.STOCK_LIST, listId);
const getCounts = ({ scanner } = fixture) => scanner.getSnapshot().session.counts;
const readListEpcs = async (services = fixture) =>
  (await services.database.readItems(getList(services).snapshotId)).map(({ epc }) => epc);
const acceptOffer = options => acceptLayoutOffer(fixture.scanner, sessionId, options);

const resumeAfterKill = async () => {
  const relaunched = await fixture.relaunch();
  await relaunched.scanner.resumeSession(sessionId);
  return relaunched;
};

beforeEach(async () => {
  fixture = await createScannerFixture();
  listId = (await createList(fixture.database, buildShortItems(), LIST_FIELDS)).id;
  sessionId = await scanShortTags(fixture, listId);
});

afterEach(() => fixture.scanner.close());

it('reclassifies the reads of the open check', async () => {
  await acceptOffer();

  expect(getCounts()).toEqual(CORRECTED_COUNTS);
});

it("gives the items real EPCs, and keeps the file's values", async () => {
  await acceptOffer();

  expect(await fixture.database.readItems(getList().snapshotId)).toMatchObject(
    SHORT_NUMBERS.map(number => ({ epc: padNumber(number), sourceTag: number }))
  );
});

it('logs the correction', async () => {
  await acceptOffer();

  expect(await readEvents(fixture.database)).toMatchObject([
    { type: 'listCorrected', listId, listChange: { changedCount: SHORT_NUMBERS.length } },
  ]);
});

it('stores the reads that follow the correction', async () => {
  await acceptOffer();
  await fixture.scanner.start();
  fixture.reader.emitTags([PADDED_EPCS[3]]);
  await fixture.scanner.pause();

  expect(getCounts(await resumeAfterKill())).toMatchObject({ matched: 4, unknown: 0 });
});

it('leaves no unused items in storage', async () => {
  const { snapshotId } = getList();

  await acceptOffer();

  await expect(fixture.database.readItems(snapshotId)).rejects.toThrow('does not exist');
  expect(listOrphanKeys(fixture.storage)).toEqual([]);
});

it('corrects the list, the check and the notes together or not at all', async () => {
  await fixture.database.saveTagNotes(listId, [[SHORT_NUMBERS[4], buildNote()]], 1);
  const entries = fixture.storage.getEntries();
  const outcomes = new Set();

  for (let writeCount = 0; writeCount < 8; writeCount += 1) {
    fixture = await createScannerFixture(createMemoryStorage(entries));
    await fixture.scanner.resumeSession(sessionId);
    fixture.storage.failWrites({ after: writeCount });
    await acceptOffer().catch(() => {});
    const relaunched = await resumeAfterKill();
    const [notedEpc] = (await relaunched.database.readTagNotes(listId)).keys();
    const [epc] = await readListEpcs(relaunched);
    outcomes.add([getCounts(relaunched).matched, epc, notedEpc].join());
  }

  expect([...outcomes]).toEqual([
    `0,${SHORT_NUMBERS[0]},${SHORT_NUMBERS[4]}`,
    `3,${PADDED_EPCS[0]},${PADDED_EPCS[4]}`,
  ]);
});

it('changes nothing when it is cancelled', async () => {
  const controller = new AbortController();

  const correction = acceptOffer({
    signal: controller.signal,
    onProgress: () => controller.abort(),
  });

  await expect(correction).rejects.toMatchObject({ code: 'cancelled' });
  expect([getCounts().unknown, await readListEpcs()]).toEqual([3, SHORT_NUMBERS]);
});

it('refuses a layout that a later exact read contradicts', async () => {
  const { tagLayout } = await fixture.scanner.findLayoutOffer(sessionId);
  await fixture.scanner.start();
  fixture.reader.emitTags([SHORT_NUMBERS[4]]);

  await expect(fixture.scanner.correctLayout(sessionId, tagLayout)).rejects.toMatchObject({
    code: 'layout_offer_outdated',
  });
});

it("replaces a tag's Not stock note with the note of its item", async () => {
  const notStock = buildNote({ reason: NOTE_REASON.NOT_STOCK });
  await fixture.database.saveTagNotes(listId, [[SHORT_NUMBERS[0], buildNote()]], 1);
  await fixture.database.saveTagNotes(listId, [[PADDED_EPCS[0], notStock]], 2);

  await acceptOffer();

  expect([...(await fixture.database.readTagNotes(listId))]).toEqual([
    [PADDED_EPCS[0], buildNote()],
  ]);
});

it('logs the correction', async () => {
  await acceptOffer();

  expect(fixture.database.getRecords(RECORD_TYPE.ACTIVITY_EVENT)).toMatchObject([
    { type: ACTIVITY_TYPE.LIST_CORRECTED, listId, listChange: { changedCount: 5 } },
  ]);
});

it('keeps the location of each read, and the one that is being counted', async () => {
  const { database, reader, resultRepository, scanner } = fixture;
  const items = buildShortItems().map((item, index) => ({ ...item, location: `Tray ${index}` }));
  await database.replaceStockListItems(listId, {}, items);
  const request = { listId, filter: WHOLE_FILE_FILTER, replacedSessionId: sessionId };
  sessionId = await scanner.createSession({ ...request, isByLocation: true });
  await scanner.start();
  for (const index of [0, 1, 2]) {
    await scanner.selectLocation(sessionId, `Tray ${index}`);
    reader.emitTags([PADDED_EPCS[index]]);
  }

  await acceptOffer();

  expect(scanner.getSnapshot().session.currentLocation).toBe('Tray 2');
  await scanner.finishSession(sessionId);
  const results = await resultRepository.loadResults(sessionId);
  expect(results.map(row => row.foundLocation)).toEqual(['Tray 0', 'Tray 1', 'Tray 2', null, null]);
});

describe('a manual find', () => {
  const markFound = epc => fixture.scanner.markFound(sessionId, { epc, rssi: null, readCount: 0 });

  it('follows its item', async () => {
    await markFound(SHORT_NUMBERS[4]);

    await acceptOffer();

    expect(getCounts(await resumeAfterKill())).toMatchObject({ matched: 4, unknown: 0 });
  });

  it('gives way to the read of its tag', async () => {
    await markFound(SHORT_NUMBERS[0]);

    await acceptOffer();

    const rows = await fixture.scanner.listRows(sessionId, { category: 'matched' });
    expect(rows.map(row => Boolean(row.foundManually))).toEqual([false, false, false]);
  });
});

describe('a list that has changed since the check started', () => {
  it('keeps its newer items, under the layout', async () => {
    const numbers = ['20000001', ...SHORT_NUMBERS];
    await fixture.database.replaceStockListItems(listId, {}, buildShortItems(numbers));

    await acceptOffer();

    expect(await readListEpcs()).toEqual(numbers.map(padNumber));
    expect(getCounts(await resumeAfterKill())).toEqual(CORRECTED_COUNTS);
  });

  it('stays as it is if the layout changes none of its items', async () => {
    const items = buildShortItems([buildEpc(1)]);
    const list = await fixture.database.replaceStockListItems(listId, {}, items);

    await acceptOffer();

    expect([getList(), getCounts()]).toEqual([list, CORRECTED_COUNTS]);
  });

  it('can be deleted', async () => {
    await fixture.database.deleteStockList(listId);

    await acceptOffer();

    expect(getCounts(await resumeAfterKill())).toEqual(CORRECTED_COUNTS);
  });
});

it('combines a check from before the correction, with its reads, misses and manual finds', async () => {
  const { scanner } = fixture;
  await scanner.markFound(sessionId, { epc: SHORT_NUMBERS[3], rssi: null, readCount: 0 });
  await scanner.finishSession(sessionId);
  const sourceSessionIds = [sessionId];
  sessionId = await scanShortTags(fixture, listId);
  await acceptOffer();
  await scanner.discardSession(sessionId);
  const confirmReview = jest.fn();

  await scanner.createSession({ sourceSessionIds, confirmReview });

  expect(getCounts()).toEqual({ matched: 4, missing: 1, extra: 0, unknown: 0 });
  expect(confirmReview).not.toHaveBeenCalled();
});

describe('a refresh after the correction', () => {
  const planRefresh = async numbers => {
    const { headers } = getList().importOptions;
    const rows = [headers, ...numbers.map((number, index) => [number, `S${index}`])];
    const source = await fixture.sourceReader.readFile(buildPickedFile({ rows }));
    return (await fixture.listRepository.planRefresh(getList(), source)).update.diff;
  };

  it('finds the same items in the same file', async () => {
    await acceptOffer();

    expect(await planRefresh(SHORT_NUMBERS)).toMatchObject({ added: [], removed: [] });
  });

  it('accepts a number that is too short for an EPC', async () => {
    await acceptOffer();

    expect((await planRefresh([...SHORT_NUMBERS, '123'])).added).toMatchObject([
      { epc: padNumber('123') },
    ]);
  });
});

describe('an unknown tag after a correction', () => {
  const encodeTag = text => encodeAscii(text).padEnd(24, '0');
  const UNKNOWN_EPC = encodeTag('RG-2041');

  it.each([
    ['shows its text when the tags hold ASCII', encodeTag, 'RG-2041'],
    ['shows no text when the tags hold digits', padNumber, null],
  ])('%s', async (_, getEpc, expectedText) => {
    await fixture.scanner.discardSession(sessionId);
    sessionId = await scanShortTags(fixture, listId, [...SHORT_NUMBERS.map(getEpc), UNKNOWN_EPC]);
    await acceptOffer();

    await fixture.scanner.finishSession(sessionId);

    const results = await fixture.resultRepository.loadResults(sessionId);
    expect(results.at(-1)).toMatchObject({ epc: UNKNOWN_EPC, sourceTag: expectedText });
  });
});
