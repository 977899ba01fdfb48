import { buildEpc, buildResult, TEST_TIME } from '../../dev/testing/builders';
import { setUpFinishedSessions } from '../../dev/testing/finishedSessions';
import { CATEGORY } from '../domain/classification';
import { NOTE_REASON, RECORD_TYPE } from '../domain/records';

const EPCS = [buildEpc(0), buildEpc(1)];
const REPAIR_NOTE = { reason: NOTE_REASON.REPAIR, text: null, notedAt: TEST_TIME };
const OLD_LOAN_NOTE = { reason: NOTE_REASON.LOAN, text: null, notedAt: TEST_TIME - 86400000 };

const buildMissing = (epc, note = null) =>
  buildResult({ epc, note, category: CATEGORY.MISSING, lastReadAt: null });

const setUp = async (results = EPCS.map(epc => buildMissing(epc))) => {
  const context = await setUpFinishedSessions();
  const { database, resultRepository, list } = context;
  const session = await context.finishSession(results);

  return {
    ...context,
    session,
    setNotes: overrides =>
      resultRepository.setNotes(session, {
        epcs: [EPCS[0]],
        reason: NOTE_REASON.REPAIR,
        ...overrides,
      }),
    readSessionNotes: async (sessionId = session.id) =>
      (await database.readResults(sessionId)).map(row => row.note),
    readListNotes: async () => [...(await database.readTagNotes(list.id))],
  };
};

describe('setNotes', () => {
  it('notes only the given rows of the session', async () => {
    const { setNotes, readSessionNotes } = await setUp();

    await setNotes();

    expect(await readSessionNotes()).toEqual([REPAIR_NOTE, null]);
  });

  it('stores the notes of many tags with the list', async () => {
    const { setNotes, readListNotes } = await setUp();

    await setNotes({ epcs: EPCS });

    expect(await readListNotes()).toEqual(EPCS.map(epc => [epc, REPAIR_NOTE]));
  });

  it('leaves a noted row in its category', async () => {
    const { setNotes, database, session } = await setUp();

    await setNotes();

    expect(database.getRecord(RECORD_TYPE.SCAN_SESSION, session.id).counts.missing).toBe(2);
  });

  it('leaves the copy in another finished session unchanged', async () => {
    const { setNotes, finishSession, readSessionNotes } = await setUp();
    const earlierSession = await finishSession([buildMissing(EPCS[0], OLD_LOAN_NOTE)]);

    await setNotes();

    expect(await readSessionNotes(earlierSession.id)).toEqual([OLD_LOAN_NOTE]);
  });

  it('removes a note from the session and the list when reason is null', async () => {
    const { setNotes, readSessionNotes, readListNotes } = await setUp();
    await setNotes();

    await setNotes({ reason: null });

    expect([await readSessionNotes(), await readListNotes()]).toEqual([[null, null], []]);
  });

  it('still notes the session after its list is deleted', async () => {
    const { setNotes, readSessionNotes, database, list } = await setUp();
    await database.deleteStockList(list.id);

    await setNotes();

    expect(await readSessionNotes()).toEqual([REPAIR_NOTE, null]);
  });

  it('stores text without control characters or surrounding spaces', async () => {
    const { setNotes, readSessionNotes } = await setUp();

    await setNotes({ reason: NOTE_REASON.OTHER, text: ' At the\0photographer ' });

    expect((await readSessionNotes())[0].text).toBe('At the photographer');
  });

  it.each([
    ['blank', '  '],
    ['too long', 'a'.repeat(201)],
  ])('rejects text that is %s', async (_, text) => {
    const { setNotes } = await setUp();

    const saving = setNotes({ reason: NOTE_REASON.OTHER, text });

    await expect(saving).rejects.toMatchObject({ code: 'note_text_invalid' });
  });

  it('leaves the row without a note when storage refuses the write', async () => {
    const { setNotes, readSessionNotes, storage } = await setUp();
    storage.failWrites();

    await expect(setNotes()).rejects.toMatchObject({ code: 'storage_write_failed' });

    expect(await readSessionNotes()).toEqual([null, null]);
  });
});

describe('undoing a note change', () => {
  it('restores the previous note of each row with its age', async () => {
    const { setNotes, resultRepository, readSessionNotes } = await setUp([
      buildMissing(EPCS[0], OLD_LOAN_NOTE),
      buildMissing(EPCS[1]),
    ]);

    await resultRepository.applyNoteChange(await setNotes({ epcs: EPCS }));

    expect(await readSessionNotes()).toEqual([OLD_LOAN_NOTE, null]);
  });

  it('restores a list note that the session had no copy of', async () => {
    const { setNotes, resultRepository, readListNotes, database, list } = await setUp();
    await database.saveTagNotes(list.id, [[EPCS[0], OLD_LOAN_NOTE]], TEST_TIME);

    await resultRepository.applyNoteChange(await setNotes());

    expect(await readListNotes()).toEqual([[EPCS[0], OLD_LOAN_NOTE]]);
  });

  it('gives no note to an item that was found in the meantime', async () => {
    const { setNotes, resultRepository, readSessionNotes, database, session } = await setUp([
      buildMissing(EPCS[0], OLD_LOAN_NOTE),
    ]);
    const reverseChange = await setNotes();
    await database.updateResults(session.id, [buildResult({ foundManually: true })]);

    await resultRepository.applyNoteChange(reverseChange);

    expect(await readSessionNotes()).toEqual([null]);
  });
});
