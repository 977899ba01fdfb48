import { readEvents } from '../../dev/testing/activityEvents';
import { createActivityFixture } from '../../dev/testing/activityFixture';
import { buildItems } from '../../dev/testing/builders';
import { AppError } from '../domain/AppError';
import limits from '../domain/limits.json';

const buildValuedItems = count => buildItems(count, index => ({ value: String(index + 1) }));
const ITEMS = buildValuedItems(3);
const [READ_EPC, ...MISSING_EPCS] = ITEMS.map(({ epc }) => epc);
const UNREAD_FIND = { epc: MISSING_EPCS[0], rssi: null, readCount: 0 };
const LOSS = {
  items: [{ stockCode: 'RG-1002' }, { stockCode: 'RG-1001' }],
  total: { count: 2, value: { amount: '5' } },
};

let fixture;

beforeEach(async () => {
  fixture = await createActivityFixture(ITEMS);
  await fixture.activityLog.setOperatorName('Evening shift');
});

describe('a finished check', () => {
  let session;

  beforeEach(async () => {
    session = await fixture.finishCheck([READ_EPC]);
  });

  it('logs its counts and its unexplained items, highest value first', async () => {
    expect(await fixture.readLastEvent()).toMatchObject({
      ...LOSS,
      type: 'checkFinished',
      operatorName: 'Evening shift',
      session: { id: session.id, counts: { matched: 1, missing: 2 } },
      unexplainedCount: 0,
    });
  });

  it('logs its deletion as a hidden loss', async () => {
    await fixture.resultRepository.deleteSession(session.id);

    expect(await fixture.readLastEvent()).toMatchObject({
      ...LOSS,
      type: 'checkDeleted',
      unexplainedCount: 2,
    });
  });

  it('logs its deletion as a hidden loss although notes explained it', async () => {
    await fixture.resultRepository.setNotes(session, { epcs: MISSING_EPCS, reason: 'sold' });

    await fixture.resultRepository.deleteSession(session.id);

    expect(await fixture.readLastEvent()).toMatchObject({ unexplainedCount: 2 });
  });

  it.each([
    [0, 2],
    [3, 0],
  ])('after manual finds with %i reads, logs %i hidden losses', async (readCount, hiddenCount) => {
    for (const epc of MISSING_EPCS) {
      await fixture.resultRepository.markFound(session.id, { ...UNREAD_FIND, epc, readCount });
    }

    await fixture.resultRepository.deleteSession(session.id);

    expect((await fixture.readLastEvent()).unexplainedCount).toBe(hiddenCount);
  });

  it('logs the totals of a deletion whose results are unavailable', async () => {
    const error = new AppError('results_unavailable_offline', 'The rows are not on this device');
    jest.spyOn(fixture.syncEngine, 'downloadResults').mockRejectedValue(error);

    await fixture.resultRepository.deleteSession(session.id);

    expect(await fixture.readLastEvent()).toMatchObject({
      ...LOSS,
      items: [],
      unexplainedCount: 2,
    });
  });

  it.each([
    [false, UNREAD_FIND],
    [true, { ...UNREAD_FIND, rssi: -40, readCount: 3 }],
  ])('logs a manual find with wasRead %s', async (wasRead, find) => {
    await fixture.resultRepository.markFound(session.id, find);

    expect(await fixture.readLastEvent()).toMatchObject({
      type: 'itemFound',
      itemCode: 'RG-1001',
      wasRead,
    });
  });

  it('logs the undo of a manual find', async () => {
    await fixture.resultRepository.markFound(session.id, UNREAD_FIND);

    await fixture.resultRepository.undoFound(session.id, UNREAD_FIND.epc);

    expect(await fixture.readLastEvent()).toMatchObject({
      type: 'findUndone',
      itemCode: 'RG-1001',
    });
  });

  it('logs notes with their reason, items and value', async () => {
    await fixture.resultRepository.setNotes(session, { epcs: MISSING_EPCS, reason: 'sold' });

    expect(await fixture.readLastEvent()).toMatchObject({
      ...LOSS,
      type: 'notesSet',
      note: { reason: 'sold' },
    });
  });

  it('logs each note that an undo restores or removes', async () => {
    const { resultRepository, database } = fixture;
    await resultRepository.setNotes(session, { epcs: [MISSING_EPCS[0]], reason: 'repair' });
    const undo = await resultRepository.setNotes(session, { epcs: MISSING_EPCS, reason: 'sold' });

    await resultRepository.applyNoteChange(undo);

    expect((await readEvents(database)).slice(0, 2)).toMatchObject([
      { type: 'notesRemoved', note: { reason: 'sold' }, itemCode: 'RG-1002' },
      { type: 'notesSet', note: { reason: 'repair' }, itemCode: 'RG-1001' },
    ]);
  });
});

it('lists the most valuable items of a large loss, and counts the rest', async () => {
  fixture = await createActivityFixture(buildValuedItems(251));
  await fixture.finishCheck([READ_EPC]);

  const { items, total } = await fixture.readLastEvent();

  expect(items).toHaveLength(limits.maxActivityItemCount);
  expect([items[0].value, total.count]).toEqual(['251', 250]);
});

describe('an open check', () => {
  it('logs a discard with reads, also after a restart', async () => {
    const sessionId = await fixture.openCheck([READ_EPC]);
    const { scanner, database } = await fixture.relaunch();

    await scanner.discardSession(sessionId);

    expect((await readEvents(database))[0]).toMatchObject({
      ...LOSS,
      type: 'checkDiscarded',
      unexplainedCount: 2,
    });
  });

  it('logs nothing for a discard without reads', async () => {
    await fixture.scanner.discardSession(await fixture.openCheck([]));

    expect((await fixture.readLastEvent()).type).toBe('listImported');
  });

  it('logs its replacement by another check as a discard', async () => {
    const replacedSessionId = await fixture.openCheck([READ_EPC]);
    const { filter } = fixture.scanner.getSnapshot().session;

    await fixture.scanner.createSession({ listId: fixture.listId, filter, replacedSessionId });

    expect((await fixture.readLastEvent()).type).toBe('checkDiscarded');
  });

  it('logs a manual find once, when a failed write is repeated', async () => {
    const { scanner, storage, database } = fixture;
    const sessionId = await fixture.openCheck([READ_EPC]);
    storage.failWrites({ count: 1 });
    await expect(scanner.markFound(sessionId, UNREAD_FIND)).rejects.toThrow();

    await scanner.markFound(sessionId, UNREAD_FIND);
    await scanner.undoFound(sessionId, UNREAD_FIND.epc);

    const types = (await readEvents(database)).map(({ type }) => type);
    expect(types).toEqual(['findUndone', 'itemFound', 'listImported']);
  });
});
