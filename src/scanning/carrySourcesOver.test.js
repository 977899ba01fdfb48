import fc from 'fast-check';

import { UNLISTED_EPC } from '../../dev/testing/auditItems';
import { buildItems, TEST_TIME } from '../../dev/testing/builders';
import { createScannerFixture } from '../../dev/testing/scannerFixture';
import { createScanStore } from '../../dev/testing/scanStore';
import { CATEGORY } from '../domain/classification';
import { WHOLE_FILE_FILTER } from '../domain/filter';
import { NOTE_REASON, RECORD_TYPE } from '../domain/records';

jest.useFakeTimers({ advanceTimers: true });
afterEach(() => jest.clearAllTimers());

const HOUR_MS = 60 * 60 * 1000;
const DAY_MS = 24 * HOUR_MS;
const UNREAD = { rssi: null, readCount: 0 };

const ITEMS = buildItems(20, index => ({ location: index < 10 ? 'Front' : 'Back' }));
const EPCS = ITEMS.map(({ epc }) => epc);
const FRONT = { group: null, location: 'Front' };
const BACK = { group: null, location: 'Back' };

let fixture;

/** Runs a check one hour after the previous one. */
const runCheck = (epcs, filter = WHOLE_FILE_FILTER) => {
  fixture.clock.time += HOUR_MS;
  return fixture.runScanSession(epcs, { listId: fixture.list.id, filter });
};

const combineSessions = (sourceSessionIds, epcs = []) =>
  fixture.runScanSession(epcs, { sourceSessionIds });

const listMissingRows = async sessionId =>
  (await fixture.database.readResults(sessionId)).filter(row => row.category === CATEGORY.MISSING);

const listMissingEpcs = async sessionId => (await listMissingRows(sessionId)).map(({ epc }) => epc);

const getReview = () => fixture.confirmReview.mock.lastCall?.[0];

const noteSold = (epc, notedAt) => {
  const note = { reason: NOTE_REASON.SOLD, text: null, notedAt };
  return fixture.database.saveTagNotes(fixture.list.id, [[epc, note]], notedAt);
};

/** Stores what a pull would: the clock of the phone that made a session, and of this phone. */
const pullClocks = async (sessionId, offsetMs, clockOffsetMs = 0) => {
  await fixture.database.remoteChanges.saveSyncState({ clockOffsetMs });
  const session = fixture.database.getRecord(RECORD_TYPE.SCAN_SESSION, sessionId);
  return fixture.database.remoteChanges.completePage({
    scanSessions: [{ ...session, deviceClock: { offsetMs, latestTime: TEST_TIME + DAY_MS } }],
    reminders: [],
    activityEvents: [],
    deletions: [],
    cursor: 1,
  });
};

beforeEach(async () => {
  fixture = await createScanStore({ items: ITEMS });
});

describe('a find', () => {
  it('is carried without a review when there is nothing to tell', async () => {
    const sourceId = await runCheck([EPCS[0], EPCS[10], UNLISTED_EPC], FRONT);

    await fixture.createSession({ sourceSessionIds: [sourceId] });

    const { counts } = fixture.scanner.getSnapshot().session;
    expect([counts, getReview()]).toEqual([
      { matched: 1, missing: 9, extra: 1, unknown: 1 },
      undefined,
    ]);
  });

  it('is carried from each day of a three-day audit', async () => {
    const sourceIds = [];
    for (const epcs of [EPCS.slice(0, 7), EPCS.slice(7, 14), EPCS.slice(14)]) {
      sourceIds.push(await runCheck(epcs));
      fixture.clock.time += DAY_MS;
    }

    expect(await listMissingEpcs(await combineSessions(sourceIds))).toEqual([]);
  });

  it('stays manual', async () => {
    const sourceId = await runCheck([]);
    await fixture.resultRepository.markFound(sourceId, { epc: EPCS[0], rssi: -40, readCount: 3 });

    const [result] = await fixture.database.readResults(await combineSessions([sourceId]));

    expect(result).toMatchObject({ category: CATEGORY.MATCHED, foundManually: true });
  });

  it('that a neighbouring check made counts, although its own check missed it later', async () => {
    const sourceIds = [
      await runCheck(EPCS.slice(0, 11), FRONT),
      await runCheck(EPCS.slice(11), BACK),
    ];

    expect([await listMissingEpcs(await combineSessions(sourceIds)), getReview()]).toEqual([
      [],
      undefined,
    ]);
  });

  it('that a neighbouring check made still counts beside an earlier Combine of both', async () => {
    const sourceIds = [
      await runCheck(EPCS.slice(0, 11), FRONT),
      await runCheck(EPCS.slice(11), BACK),
    ];
    fixture.clock.time += HOUR_MS;
    const combinedId = await combineSessions(sourceIds);

    expect(await listMissingEpcs(await combineSessions([...sourceIds, combinedId]))).toEqual([]);
  });

  it('is in the union for any order of sources that count different parts', async () => {
    const property = fc.asyncProperty(
      fc.subarray(EPCS),
      fc.subarray(EPCS),
      async (first, second) => {
        const [firstId, secondId] = [await runCheck(first), await runCheck(second)];
        fixture.confirmReview.mockResolvedValue({ isCountedAgain: false });

        const missingEpcs = await listMissingEpcs(await combineSessions([secondId, firstId]));

        expect(missingEpcs).toEqual(EPCS.filter(epc => ![...first, ...second].includes(epc)));
      }
    );

    await fc.assert(property, { seed: 1, numRuns: 20 });
  });
});

describe('the review', () => {
  it('counts the items that a refresh removed and added', async () => {
    const sourceId = await runCheck(EPCS);
    const items = [...ITEMS.slice(2), { ...ITEMS[0], epc: UNLISTED_EPC }];
    await fixture.database.replaceStockListItems(fixture.list.id, fixture.list, items);

    await combineSessions([sourceId]);

    expect(getReview()).toMatchObject({ removedCount: 2, uncoveredCount: 1, uncoveredNames: [] });
  });

  it('says that a later check is not among the sources', async () => {
    const sourceIds = [await runCheck(EPCS, FRONT), await runCheck(EPCS, BACK)];
    await runCheck(EPCS.slice(1));

    await combineSessions(sourceIds);

    expect(getReview().isSuperseded).toBe(true);
  });

  it('loads each source once', async () => {
    const sourceIds = [await runCheck(EPCS), await runCheck(EPCS.slice(2))];
    const loadResults = jest.spyOn(fixture.resultRepository, 'loadResults');

    await fixture.createSession({ sourceSessionIds: sourceIds });

    expect(loadResults).toHaveBeenCalledTimes(2);
  });
});

describe('an item that a later source missed', () => {
  const LEFT_HALF = EPCS.slice(0, 12);
  const RIGHT_HALF = EPCS.slice(9);

  it.each([
    ['halves that overlap by 15%', [LEFT_HALF, RIGHT_HALF], []],
    ['two counts', [EPCS, EPCS.slice(2)], EPCS.slice(0, 2)],
    ['three counts, the last of which found it', [EPCS, EPCS.slice(2), EPCS.slice(1)], [EPCS[0]]],
    ['a count and two later halves', [EPCS, LEFT_HALF.slice(1), RIGHT_HALF], [EPCS[0]]],
    ['two halves, one counted again', [LEFT_HALF, RIGHT_HALF, LEFT_HALF.slice(1)], [EPCS[0]]],
  ])('follows from the preselection for %s', async (_, sweeps, expectedEpcs) => {
    const sourceIds = [];
    for (const epcs of sweeps) sourceIds.push(await runCheck(epcs));

    expect(await listMissingEpcs(await combineSessions(sourceIds))).toEqual(expectedEpcs);
  });

  it('is missing if the user says that halves were counted again', async () => {
    const sourceIds = [await runCheck(LEFT_HALF), await runCheck(RIGHT_HALF)];
    fixture.confirmReview.mockResolvedValue({ isCountedAgain: true });

    expect(await listMissingEpcs(await combineSessions(sourceIds))).toEqual(EPCS.slice(0, 9));
  });

  it('is compared only among the items that both sources cover', async () => {
    const sourceIds = [await runCheck(EPCS), await runCheck(EPCS.slice(1, 10), FRONT)];

    await combineSessions(sourceIds);

    expect(getReview()).toMatchObject({ missedCount: 1, isRepeatLikely: true });
  });

  it('is missing in a location that lost most of its items, beside one that lost few', async () => {
    const sourceIds = [
      await runCheck(EPCS),
      await runCheck(EPCS.slice(1, 10), FRONT),
      await runCheck([EPCS[10]], BACK),
    ];

    const missingEpcs = await listMissingEpcs(await combineSessions(sourceIds));

    expect(missingEpcs).toEqual([EPCS[0], ...EPCS.slice(11)]);
  });

  it('is missing beside an earlier Combine that took both checks for parts', async () => {
    const sourceIds = [await runCheck(EPCS), await runCheck(EPCS.slice(1))];
    fixture.clock.time += HOUR_MS;
    fixture.confirmReview.mockResolvedValueOnce({ isCountedAgain: false });
    const combinedId = await combineSessions(sourceIds);

    const sessionId = await combineSessions([...sourceIds, combinedId]);

    expect(await listMissingEpcs(sessionId)).toEqual([EPCS[0]]);
  });

  it('is missing although a newer recount carries its old read', async () => {
    const morningId = await runCheck(EPCS.slice(0, -1));
    const eveningId = await runCheck(EPCS.slice(1));
    fixture.clock.time += HOUR_MS;
    const recountId = await combineSessions([morningId], [EPCS.at(-1)]);

    expect(await listMissingEpcs(await combineSessions([eveningId, recountId]))).toEqual([EPCS[0]]);
  });

  it('is found if the earlier source marked it after that miss', async () => {
    const sourceIds = [await runCheck(EPCS.slice(1)), await runCheck(EPCS.slice(1))];
    fixture.clock.time += HOUR_MS;
    await fixture.resultRepository.markFound(sourceIds[0], { epc: EPCS[0], ...UNREAD });

    expect(await listMissingEpcs(await combineSessions(sourceIds))).toEqual([]);
  });

  describe('keeps the times of its read and miss', () => {
    const earlierRead = { readAt: TEST_TIME + HOUR_MS, missedAt: TEST_TIME + 2 * HOUR_MS };
    let sessionId;

    beforeEach(async () => {
      const sourceSessionIds = [await runCheck(EPCS), await runCheck(EPCS.slice(1))];
      sessionId = await fixture.scanTags([], { sourceSessionIds });
    });

    it('through a kill', async () => {
      await fixture.scanner.pause();
      fixture = await createScannerFixture(fixture.storage);
      await fixture.scanner.resumeSession(sessionId);

      await fixture.scanner.finishSession(sessionId);

      expect(await listMissingRows(sessionId)).toMatchObject([{ earlierRead }]);
    });

    it('through a recount', async () => {
      await fixture.scanner.finishSession(sessionId);

      const recountId = await combineSessions([sessionId]);

      expect(await listMissingRows(recountId)).toMatchObject([{ earlierRead }]);
    });

    it('through the undo of a manual find', async () => {
      await fixture.scanner.markFound(sessionId, { epc: EPCS[0], ...UNREAD });
      await fixture.scanner.finishSession(sessionId);

      await fixture.resultRepository.undoFound(sessionId, EPCS[0]);

      expect(await listMissingRows(sessionId)).toMatchObject([{ earlierRead }]);
    });
  });
});

describe('a note', () => {
  it.each([
    ['stands if it is newer than the last read', 1, [EPCS[0]]],
    ['gives way if it is older than the last read', -1, []],
  ])('%s', async (_, delayMs, expectedEpcs) => {
    const sourceId = await runCheck(EPCS);
    await noteSold(EPCS[0], fixture.clock.time + delayMs);

    expect(await listMissingEpcs(await combineSessions([sourceId]))).toEqual(expectedEpcs);
  });

  it('gives way to a read in the new session', async () => {
    const sourceId = await runCheck(EPCS);
    await noteSold(EPCS[0], fixture.clock.time + 1);
    fixture.clock.time += HOUR_MS;

    expect(await listMissingEpcs(await combineSessions([sourceId], [EPCS[0]]))).toEqual([]);
  });

  it('stands on a phone whose clock is ahead', async () => {
    const sourceId = await runCheck(EPCS);
    await pullClocks(sourceId, -DAY_MS, -DAY_MS);
    await noteSold(EPCS[0], fixture.clock.time + 1);

    expect(await listMissingEpcs(await combineSessions([sourceId]))).toEqual([EPCS[0]]);
  });
});

it.each([
  ['behind', -400 * DAY_MS],
  ['ahead', 400 * DAY_MS],
])('orders and dates a source from a phone whose clock is a year %s', async (_, errorMs) => {
  const morningId = await runCheck(EPCS);
  fixture.clock.time += errorMs;
  const eveningId = await runCheck(EPCS.slice(1));
  fixture.clock.time -= errorMs;
  await pullClocks(eveningId, -errorMs);

  const results = await fixture.database.readResults(await combineSessions([morningId, eveningId]));

  expect(results.slice(0, 2)).toMatchObject([
    { category: CATEGORY.MISSING, earlierRead: { missedAt: TEST_TIME + 2 * HOUR_MS } },
    { category: CATEGORY.MATCHED, lastReadAt: TEST_TIME + 2 * HOUR_MS },
  ]);
});
