import { buildEpc, buildItem } from '../../dev/testing/builders';
import { BARCODE_LIST_FIELDS, buildProduct, listTags } from '../../dev/testing/products';
import { createScanningFixture, getNextSnapshot } from '../../dev/testing/scannerFixture';
import {
  STRAY_RSSI,
  TRAY_1_EPCS,
  TRAY_10_EPCS,
  TRAY_2_EPCS,
  TRAY_ITEMS,
} from '../../dev/testing/trays';
import { WHOLE_FILE_FILTER } from '../domain/filter';
import { findNextStep } from '../domain/locationProgress';

const [MOVED_EPC, ...TRAY_1_REST] = TRAY_1_EPCS;
const UNKNOWN_EPC = buildEpc(99);

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

const startCheck = options =>
  createScanningFixture({ items: TRAY_ITEMS, isByLocation: true, ...options });

const countLocation = async ({ reader, scanner }, location, epcs, rssi) => {
  await scanner.selectLocation(scanner.getSnapshot().session.id, location);
  reader.emitTags(epcs, rssi);
};

/** Counts Tray 1 and Tray 2, with `MOVED_EPC` in the second. */
const countMovedItem = async fixture => {
  await countLocation(fixture, 'Tray 1', TRAY_1_REST);
  await countLocation(fixture, 'Tray 2', [...TRAY_2_EPCS, MOVED_EPC]);
};

/** Finishes the open session, and resolves to its ID and to the locations of its results. */
const finishCheck = async ({ clock, resultRepository, scanner }) => {
  const { id } = scanner.getSnapshot().session;
  await scanner.finishSession(id);
  clock.setTime(clock.time + 60000);
  const results = await resultRepository.loadResults(id);
  return {
    id,
    foundLocations: Object.fromEntries(results.map(row => [row.epc, row.foundLocation])),
    misplaced: results.filter(row => row.isMisplaced).map(row => [row.epc, row.foundLocation]),
  };
};

const startNextCheck = async ({ list, scanner }, request) => {
  const confirmReview = async () => ({ isCountedAgain: false });
  const scope = request.sourceSessionIds ? {} : { listId: list.id, filter: WHOLE_FILE_FILTER };
  await scanner.createSession({ ...scope, confirmReview, ...request });
  await scanner.start();
};

const getFoundCounts = scanner =>
  getNextSnapshot(scanner).locationSteps.map(step => step.foundCount);

const listRows = ({ scanner }) => {
  const { id, currentLocation } = scanner.getSnapshot().session;
  return scanner.listLocationRows(id, currentLocation);
};

describe('the locations of a check', () => {
  it('are in natural order, with the items that have none last', async () => {
    const items = [buildItem({ epc: buildEpc(50), location: null }), ...TRAY_ITEMS];
    const { scanner } = await startCheck({ items });

    const { locationSteps, session } = scanner.getSnapshot();

    expect(locationSteps.map(step => step.location)).toEqual(['Tray 1', 'Tray 2', 'Tray 10', '']);
    expect(session.currentLocation).toBe('Tray 1');
  });

  it.each([
    ['the list has no locations', { items: [buildItem({ location: null })] }],
    ['the filter names one', { filter: { group: null, location: 'Tray 1' } }],
  ])('are not gone through when %s', async (_, options) => {
    const { scanner } = await startCheck(options);

    expect(scanner.getSnapshot().locationSteps).toBeNull();
  });

  it('make no progress from the stray reads of a neighbour', async () => {
    const { reader, scanner } = await startCheck();

    reader.emitTags([...TRAY_1_REST, ...TRAY_2_EPCS]);

    expect(getFoundCounts(scanner)).toEqual([2, 0, 0]);
  });

  it('count a manual find in the location of its item', async () => {
    const { scanner, sessionId } = await startCheck();

    await scanner.markFound(sessionId, { epc: TRAY_2_EPCS[0], rssi: null, readCount: 0 });

    expect(getFoundCounts(scanner)).toEqual([0, 1, 0]);
  });

  it('signal their completion once', async () => {
    const { reader, scanner } = await startCheck();
    const listener = jest.fn();
    scanner.onLocationComplete(listener);

    reader.emitTags(TRAY_1_REST);
    expect(listener).not.toHaveBeenCalled();
    reader.emitTags([MOVED_EPC]);
    reader.emitTags(TRAY_1_EPCS, -30);

    expect(listener).toHaveBeenCalledTimes(1);
  });

  it('are passed over by Next once they are done', async () => {
    const fixture = await startCheck();
    await countLocation(fixture, 'Tray 2', TRAY_2_EPCS);
    await countLocation(fixture, 'Tray 1', []);

    expect(findNextStep(fixture.scanner.getSnapshot()).location).toBe('Tray 10');
  });
});

describe('selectLocation', () => {
  it('leaves the reads in flight with the earlier location', async () => {
    const fixture = await startCheck();
    const { reader, scanner, sessionId } = fixture;
    reader.stopInventory.mockImplementationOnce(async () => reader.emitTags([UNKNOWN_EPC]));

    await scanner.selectLocation(sessionId, 'Tray 2');

    expect((await finishCheck(fixture)).foundLocations[UNKNOWN_EPC]).toBe('Tray 1');
  });

  it('does not start a reader that was paused in the meantime', async () => {
    const { reader, scanner, sessionId } = await startCheck();
    reader.stopInventory.mockImplementationOnce(() => scanner.pause());

    await scanner.selectLocation(sessionId, 'Tray 2');

    expect(reader.startInventory).toHaveBeenCalledTimes(1);
  });

  it('survives a kill, with the reads of each location', async () => {
    const fixture = await startCheck();
    await countMovedItem(fixture);
    await fixture.scanner.pause();
    await countLocation(fixture, 'Tray 10', []);

    const relaunched = await fixture.relaunch();
    await relaunched.scanner.resumeSession(fixture.sessionId);

    expect(relaunched.scanner.getSnapshot().session.currentLocation).toBe('Tray 10');
    expect(getFoundCounts(relaunched.scanner)).toEqual([2, 3, 0]);
    expect((await finishCheck(relaunched)).misplaced).toEqual([[MOVED_EPC, 'Tray 2']]);
  });
});

describe('a misplaced item', () => {
  it('is listed after the unread items of the location that holds it', async () => {
    const fixture = await startCheck();
    await countLocation(fixture, 'Tray 1', TRAY_1_REST);
    await countLocation(fixture, 'Tray 2', [MOVED_EPC, ...TRAY_2_EPCS.slice(1)]);

    expect(await listRows(fixture)).toMatchObject([
      { epc: TRAY_2_EPCS[0], category: 'missing' },
      { epc: MOVED_EPC, isMisplaced: true, location: 'Tray 1' },
    ]);
  });

  it('is listed in its own location with where it was read', async () => {
    const fixture = await startCheck();
    await countMovedItem(fixture);
    await countLocation(fixture, 'Tray 1', []);

    expect(await listRows(fixture)).toMatchObject([{ epc: MOVED_EPC, foundLocation: 'Tray 2' }]);
  });

  it('is not marked before its own location is counted', async () => {
    const fixture = await startCheck();

    fixture.reader.emitTags([...TRAY_1_EPCS, TRAY_2_EPCS[0]]);

    expect(await listRows(fixture)).toEqual([]);
    expect((await finishCheck(fixture)).misplaced).toEqual([]);
  });

  it('is marked when its own location was scanned and had no tags at all', async () => {
    const fixture = await startCheck();
    await jest.advanceTimersByTimeAsync(1000);

    await countLocation(fixture, 'Tray 2', [MOVED_EPC]);

    expect((await finishCheck(fixture)).misplaced).toEqual([[MOVED_EPC, 'Tray 2']]);
  });

  it('is not an item that a higher power read from next door', async () => {
    const fixture = await startCheck();
    fixture.reader.getPowerDbm.mockReturnValue(10);
    await countLocation(fixture, 'Tray 1', TRAY_1_EPCS, -60);
    fixture.reader.getPowerDbm.mockReturnValue(30);

    await countLocation(fixture, 'Tray 2', [MOVED_EPC], -52);

    expect((await finishCheck(fixture)).foundLocations[MOVED_EPC]).toBe('Tray 1');
  });
});

describe('clearLocation', () => {
  it('makes the tags that only it read unread, also after a kill', async () => {
    const fixture = await startCheck();
    await countLocation(fixture, 'Tray 1', [...TRAY_1_EPCS, UNKNOWN_EPC]);
    await countLocation(fixture, 'Tray 2', [...TRAY_2_EPCS, MOVED_EPC], STRAY_RSSI);

    await fixture.scanner.clearLocation(fixture.sessionId, 'Tray 1');

    const { scanner } = await fixture.relaunch();
    await scanner.resumeSession(fixture.sessionId);
    expect(getFoundCounts(scanner)).toEqual([0, 3, 0]);
    expect(scanner.getSnapshot().session).toMatchObject({
      counts: { matched: 4, missing: 5, unknown: 0 },
      countedLocations: ['Tray 2'],
      currentLocation: 'Tray 1',
    });
  });

  it('keeps a read that came from a check without locations', async () => {
    const fixture = await startCheck({ isByLocation: false });
    fixture.reader.emitTags(TRAY_2_EPCS);
    const { id } = await finishCheck(fixture);
    await startNextCheck(fixture, { sourceSessionIds: [id], isByLocation: true });
    await countLocation(fixture, 'Tray 1', TRAY_2_EPCS, STRAY_RSSI);

    await fixture.scanner.clearLocation(fixture.scanner.getSnapshot().session.id, 'Tray 1');

    expect(getFoundCounts(fixture.scanner)).toEqual([0, 3, 0]);
  });
});

describe('Recount and Combine', () => {
  it.each([true, false])('keep a misplaced item when isByLocation is %s', async isByLocation => {
    const fixture = await startCheck();
    await countMovedItem(fixture);
    const { id } = await finishCheck(fixture);

    await startNextCheck(fixture, { sourceSessionIds: [id], isByLocation });
    fixture.reader.emitTags([MOVED_EPC], -90);

    expect((await finishCheck(fixture)).misplaced).toEqual([[MOVED_EPC, 'Tray 2']]);
  });

  it('start in the first location that is not done', async () => {
    const fixture = await startCheck();
    await countLocation(fixture, 'Tray 1', TRAY_1_EPCS);
    const { id } = await finishCheck(fixture);

    await startNextCheck(fixture, { sourceSessionIds: [id], isByLocation: true });

    expect(fixture.scanner.getSnapshot().session.currentLocation).toBe('Tray 2');
  });

  it('end the mark of an item that was put back and read there', async () => {
    const fixture = await startCheck();
    await countMovedItem(fixture);
    const { id } = await finishCheck(fixture);

    await startNextCheck(fixture, { sourceSessionIds: [id], isByLocation: true });
    await countLocation(fixture, 'Tray 1', [MOVED_EPC]);

    expect((await finishCheck(fixture)).misplaced).toEqual([]);
  });

  it('tell a move from a stray read in checks that were filtered to one location each', async () => {
    const fixture = await startCheck({ filter: { group: null, location: 'Tray 1' } });
    fixture.reader.emitTags(TRAY_1_REST);
    const first = await finishCheck(fixture);
    await startNextCheck(fixture, { filter: { group: null, location: 'Tray 2' } });
    fixture.reader.emitTags([...TRAY_2_EPCS, MOVED_EPC]);
    fixture.reader.emitTags([...TRAY_1_REST, ...TRAY_10_EPCS], STRAY_RSSI);
    const second = await finishCheck(fixture);

    await startNextCheck(fixture, { sourceSessionIds: [first.id, second.id] });

    const { misplaced, foundLocations } = await finishCheck(fixture);
    expect(misplaced).toEqual([[MOVED_EPC, 'Tray 2']]);
    expect(foundLocations[TRAY_1_REST[0]]).toBe('Tray 1');
  });

  it('keep the mark of an item that moved between two checks', async () => {
    const fixture = await startCheck();
    await countLocation(fixture, 'Tray 1', TRAY_1_EPCS);
    const first = await finishCheck(fixture);
    await startNextCheck(fixture, { isByLocation: true });
    await countMovedItem(fixture);
    const second = await finishCheck(fixture);

    await startNextCheck(fixture, { sourceSessionIds: [first.id, second.id] });

    expect((await finishCheck(fixture)).misplaced).toEqual([[MOVED_EPC, 'Tray 2']]);
  });
});

describe('a barcode list', () => {
  const items = [buildProduct(1, 2), buildProduct(1, 1, { location: 'Store' }), buildProduct(2, 1)];
  const tags = listTags(1, 3);
  const startProductCheck = () => startCheck({ items, listFields: BARCODE_LIST_FIELDS });

  it('does not let the surplus of one product make up for another', async () => {
    const fixture = await startProductCheck();

    fixture.reader.emitTags(tags);

    expect(getFoundCounts(fixture.scanner)).toEqual([2, 0]);
    expect(await listRows(fixture)).toMatchObject([
      { stockCode: 'TS-2', foundCount: 0, expectedCount: 1 },
    ]);
  });

  it('finds each tag in its strongest location, and marks none as misplaced', async () => {
    const fixture = await startProductCheck();
    fixture.reader.emitTags(tags, STRAY_RSSI);

    await countLocation(fixture, 'Store', tags.slice(1));

    expect(getFoundCounts(fixture.scanner)).toEqual([1, 1]);
    const { foundLocations, misplaced } = await finishCheck(fixture);
    expect(tags.map(epc => foundLocations[epc])).toEqual(['Floor', 'Store', 'Store']);
    expect(misplaced).toEqual([]);
  });
});
