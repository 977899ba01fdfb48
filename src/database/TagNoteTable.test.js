import {
  buildEpc,
  buildItems,
  buildResult,
  buildScanSession,
  TEST_TIME,
} from '../../dev/testing/builders';
import {
  buildNote,
  confirmOutbox,
  createDatabaseWithList,
  openTestDatabase,
} from '../../dev/testing/databaseFixture';
import { listChunkTexts } from '../../dev/testing/storageInspection';
import { NOTE_REASON } from '../domain/records';

const EPC = buildEpc(0);

let storage;
let database;
let list;

beforeEach(async () => {
  ({ storage, database, list } = await createDatabaseWithList());
});

const saveNote = (epc, note, changedAt = TEST_TIME) =>
  database.saveTagNotes(list.id, [[epc, note]], changedAt);

it('changes one of many thousand notes and keeps the others', async () => {
  const notes = new Map(buildItems(9000).map(({ epc }) => [epc, buildNote()]));
  await database.saveTagNotes(list.id, [...notes], TEST_TIME);

  await saveNote(EPC, null);

  const storedNotes = await (await openTestDatabase(storage)).readTagNotes(list.id);
  expect([...storedNotes.keys()].sort()).toEqual([...notes.keys()].slice(1));
});

it('keeps single notes together in one chunk', async () => {
  const chunkCount = listChunkTexts(storage).length;

  await Promise.all([0, 1, 2].map(index => saveNote(buildEpc(index), buildNote())));
  await confirmOutbox(database);

  expect(listChunkTexts(storage)).toHaveLength(chunkCount + 1);
});

it.each([
  ['ends a note at a later read', NOTE_REASON.REPAIR, TEST_TIME + 1, false],
  ['keeps a note at an earlier read', NOTE_REASON.REPAIR, TEST_TIME - 1, true],
  ['keeps the note of an unread tag', NOTE_REASON.REPAIR, null, true],
  ['keeps "not stock" at a later read', NOTE_REASON.NOT_STOCK, TEST_TIME + 1, true],
])('Finish %s', async (_, reason, lastReadAt, isNoteExpected) => {
  await saveNote(EPC, buildNote({ reason, notedAt: TEST_TIME }));

  await database.finishScanSession(buildScanSession({ listId: list.id }), [
    buildResult({ lastReadAt }),
  ]);

  expect((await database.readTagNotes(list.id)).has(EPC)).toBe(isNoteExpected);
});

it('keeps the order of pending changes when the clock is set back', async () => {
  await saveNote(EPC, buildNote(), TEST_TIME);

  await saveNote(EPC, null, TEST_TIME - 5000);

  expect(database.outbox.listEntries().at(-1).payload.changedAt).toBeGreaterThan(TEST_TIME);
});

it("takes the server's notes except where a local change is pending", async () => {
  const localNote = buildNote({ reason: NOTE_REASON.LOAN });
  await saveNote(EPC, localNote);

  await database.remoteChanges.applyNotes(list.id, [
    { epc: EPC, note: null },
    { epc: buildEpc(1), note: buildNote() },
  ]);

  expect(Object.fromEntries(await database.readTagNotes(list.id))).toEqual({
    [EPC]: localNote,
    [buildEpc(1)]: buildNote(),
  });
});
