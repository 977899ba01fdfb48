import { buildItems, buildScanSession } from '../../dev/testing/builders';
import { createListStateFixture } from '../../dev/testing/listStates';
import { BARCODE_LIST_FIELDS, buildProduct, listTags } from '../../dev/testing/products';
import { loadMissedRows } from '../activity/missedRows';
import { listCoveringSessions } from '../results/itemHistory';
import { WHOLE_FILE_FILTER } from './filter';
import { listUnsettledEvents } from './listState';
import { findSupersedingSession } from './sessionHistory';
import { listUncountedLocations } from './sessionScope';
import { FINDING, getVerdict } from './verdict';

jest.useFakeTimers({ advanceTimers: true });
afterEach(() => jest.clearAllTimers());

const MINUTE_MS = 60000;
const ITEMS = buildItems(12, index => ({ location: `Room ${Math.floor(index / 4) + 1}` }));

const listEpcs = location => ITEMS.filter(item => item.location === location).map(({ epc }) => epc);
const [ROOM_1_EPCS, ROOM_2_EPCS, ROOM_3_EPCS] = ['Room 1', 'Room 2', 'Room 3'].map(listEpcs);
const ALL_ROOMS = { 'Room 1': ROOM_1_EPCS, 'Room 2': ROOM_2_EPCS, 'Room 3': ROOM_3_EPCS };

let fixture;

const listSessions = () => fixture.resultRepository.listSessions();
const getSession = sessionId => listSessions().find(({ id }) => id === sessionId);

/** Counts the locations of `epcsByLocation` in one whole-file check, and resolves to its session. */
const countLocations = async epcsByLocation => {
  const { clock, list, reader, scanner } = fixture;
  clock.time += MINUTE_MS;
  const request = { listId: list.id, filter: WHOLE_FILE_FILTER, isByLocation: true };
  const sessionId = await fixture.createSession(request);
  for (const [location, epcs] of Object.entries(epcsByLocation)) {
    await scanner.selectLocation(sessionId, location);
    await scanner.start();
    reader.emitTags(epcs);
  }
  await scanner.finishSession(sessionId);
  return getSession(sessionId);
};

beforeEach(async () => {
  fixture = await createListStateFixture({ items: ITEMS });
});

describe('uncountedLocations', () => {
  it('has the locations in which the reader did not run, despite a stray read', async () => {
    const session = await countLocations({ 'Room 1': [...ROOM_1_EPCS, ROOM_2_EPCS[0]] });

    expect(session.uncountedLocations).toEqual(['Room 2', 'Room 3']);
  });

  it('lacks a location whose items were mostly read without Next', async () => {
    const session = await countLocations({ 'Room 1': [...ROOM_1_EPCS, ...ROOM_2_EPCS.slice(1)] });

    expect(session.uncountedLocations).toEqual(['Room 3']);
  });

  it('is empty for a check without locations, and for its recount', async () => {
    const sessionId = await fixture.runCheck(ROOM_1_EPCS);
    const recountId = await fixture.combineChecks([sessionId]);

    expect(getSession(sessionId).uncountedLocations).toEqual([]);
    expect(getSession(recountId).uncountedLocations).toEqual([]);
  });

  it('has the locations that no source of a Combine counted', async () => {
    const { id } = await countLocations({ 'Room 1': ROOM_1_EPCS });
    const filteredId = await fixture.runCheck(ROOM_2_EPCS, 'Room 2');

    const combinedId = await fixture.combineChecks([id, filteredId]);

    expect(getSession(combinedId).uncountedLocations).toEqual(['Room 3']);
  });

  it('is empty for a recount of format 1 whose deleted source left no filter', () => {
    const session = buildScanSession({ sourceSessions: [{ id: 'deleted', filter: null }] });
    const locations = [{ location: 'Room 1', counts: { matched: 0, missing: 4 } }];

    expect(listUncountedLocations(session, { locations }, [])).toEqual([]);
  });

  it('is a finding of the verdict', async () => {
    const session = await countLocations({ 'Room 1': ROOM_1_EPCS });

    expect(getVerdict(session).findings).toEqual([{ type: FINDING.UNCOUNTED, count: 2 }]);
  });
});

describe('two checks of different locations', () => {
  const [LOST_EPC, ...FOUND_EPCS] = ROOM_1_EPCS;
  let firstSession;
  let secondSession;

  beforeEach(async () => {
    firstSession = await countLocations({ 'Room 1': [...FOUND_EPCS, ROOM_2_EPCS[0]] });
    secondSession = await countLocations({ 'Room 2': ROOM_2_EPCS });
  });

  it('add up in the state of the list', async () => {
    expect(await fixture.waitForState()).toMatchObject({
      counts: { matched: 7, missing: 1 },
      uncheckedCount: 4,
    });
  });

  it('do not supersede each other', () => {
    expect(findSupersedingSession(firstSession, listSessions())).toBeUndefined();
  });

  it('are superseded by a check of their own locations', async () => {
    const laterSession = await countLocations({ 'Room 1': ROOM_1_EPCS });

    expect(findSupersedingSession(firstSession, listSessions())).toEqual(laterSession);
  });

  it('combine without a conflict, and name the location that neither counted', async () => {
    await fixture.combineChecks([firstSession.id, secondSession.id]);

    expect(fixture.confirmReview.mock.lastCall[0]).toMatchObject({
      missedCount: 0,
      uncoveredCount: 4,
      uncoveredNames: ['Room 3'],
    });
  });

  it('are in the history of their own items only', () => {
    const query = { listId: fixture.list.id, itemRows: [ITEMS[0]] };

    expect(listCoveringSessions(listSessions(), query)).toEqual([firstSession]);
  });

  it('have missed only the items of their own locations', async () => {
    const { rows } = await loadMissedRows(fixture, fixture.list);

    expect(rows.map(({ epc }) => epc)).toEqual([LOST_EPC]);
  });

  it('leave a hidden loss unsettled until a check counts every location', async () => {
    const events = [{ occurredAt: firstSession.startedAt - 1 }];
    expect(listUnsettledEvents(events, listSessions(), fixture.list)).toEqual(events);

    await countLocations(ALL_ROOMS);

    expect(listUnsettledEvents(events, listSessions(), fixture.list)).toEqual([]);
  });
});

describe('a barcode list', () => {
  const FLOOR_TAGS = listTags(0, 3);
  const STOCK_ROOM_TAGS = listTags(0, 5, 10);

  beforeEach(async () => {
    const items = [buildProduct(0, 3), buildProduct(0, 5, { location: 'Stock room' })];
    fixture = await createListStateFixture({ items, listFields: BARCODE_LIST_FIELDS });
  });

  it('has no uncounted location if its units were read without Next', async () => {
    const session = await countLocations({ Floor: [...FLOOR_TAGS, ...STOCK_ROOM_TAGS.slice(1)] });

    expect(session.uncountedLocations).toEqual([]);
  });

  it('leaves the units of an uncounted location unchecked', async () => {
    await countLocations({ Floor: FLOOR_TAGS.slice(1) });

    expect(await fixture.waitForState()).toMatchObject({
      counts: { matched: 2, missing: 1 },
      uncheckedCount: 5,
    });
  });

  describe('with one location in each of two checks', () => {
    let sessions;

    beforeEach(async () => {
      sessions = [
        await countLocations({ Floor: FLOOR_TAGS.slice(1) }),
        await countLocations({ 'Stock room': STOCK_ROOM_TAGS }),
      ];
    });

    it('adds them up in the state of the list', async () => {
      expect(await fixture.waitForState()).toMatchObject({
        counts: { matched: 7, missing: 1 },
        uncheckedCount: 0,
      });
    });

    it('keeps the earlier one current', () => {
      expect(findSupersedingSession(sessions[0], listSessions())).toBeUndefined();
    });

    it('combines them without a question', async () => {
      const combinedId = await fixture.combineChecks(sessions.map(({ id }) => id));

      expect(fixture.confirmReview).not.toHaveBeenCalled();
      expect(getSession(combinedId).counts).toMatchObject({ matched: 7, missing: 1 });
    });
  });
});
