import { EPC_A, EPC_B, EPC_C } from '../../dev/testing/auditItems';
import { TEST_TIME } from '../../dev/testing/builders';
import { createScannerFixture } from '../../dev/testing/scannerFixture';
import { createScanStore } from '../../dev/testing/scanStore';
import { CATEGORY } from '../domain/classification';
import { NOTE_REASON } from '../domain/records';

jest.useFakeTimers();
afterEach(() => jest.clearAllTimers());

const UNREAD = { rssi: null, readCount: 0 };

const listMissingEpcs = async (owner, sessionId) =>
  (await owner.listMissingItems(sessionId)).map(({ epc }) => epc);

describe.each([
  ['an open session', false],
  ['a finished session', true],
])('in %s', (_, isFinished) => {
  const createFixture = async () => {
    const { database, resultRepository, runScanSession, scanner, scanTags } =
      await createScanStore();
    const owner = isFinished ? resultRepository : scanner;
    const sessionId = await (isFinished ? runScanSession : scanTags)([EPC_A]);
    const readFinalResult = async epc => {
      if (!isFinished) await scanner.finishSession(sessionId);
      return (await database.readResults(sessionId)).find(result => result.epc === epc);
    };
    return { owner, sessionId, readFinalResult };
  };

  it('removes a found item from the missing items', async () => {
    const { owner, sessionId } = await createFixture();

    await owner.markFound(sessionId, { epc: EPC_B, ...UNREAD });

    expect(await listMissingEpcs(owner, sessionId)).toEqual([EPC_C]);
  });

  it('stores a find as a manual match with the reads of the search', async () => {
    const { readFinalResult, owner, sessionId } = await createFixture();

    await owner.markFound(sessionId, { epc: EPC_B, rssi: -38.4, readCount: 7 });

    expect(await readFinalResult(EPC_B)).toMatchObject({
      category: CATEGORY.MATCHED,
      foundManually: true,
      lastRssi: -38,
      lastReadAt: TEST_TIME,
      readCount: 7,
    });
  });

  it('returns the item to missing on undo', async () => {
    const { readFinalResult, owner, sessionId } = await createFixture();
    await owner.markFound(sessionId, { epc: EPC_B, rssi: -38, readCount: 7 });

    await owner.undoFound(sessionId, EPC_B);

    expect(await readFinalResult(EPC_B)).toMatchObject({
      category: CATEGORY.MISSING,
      foundManually: false,
      lastRssi: null,
      lastReadAt: null,
      readCount: 0,
    });
  });

  it('leaves a tag that the inventory read unchanged', async () => {
    const { readFinalResult, owner, sessionId } = await createFixture();

    await owner.markFound(sessionId, { epc: EPC_A, ...UNREAD });
    await owner.undoFound(sessionId, EPC_A);

    expect(await readFinalResult(EPC_A)).toMatchObject({
      category: CATEGORY.MATCHED,
      readCount: 1,
    });
  });
});

it('does not undo a find that a later inventory read has confirmed', async () => {
  const { reader, scanner, scanTags, resultRepository } = await createScanStore();
  const sessionId = await scanTags([EPC_A]);
  await scanner.markFound(sessionId, { epc: EPC_B, ...UNREAD });
  reader.emitTags([EPC_B]);
  await scanner.finishSession(sessionId);

  await resultRepository.undoFound(sessionId, EPC_B);

  expect(await listMissingEpcs(resultRepository, sessionId)).toEqual([EPC_C]);
});

it('rejects a find in a deleted session as not found', async () => {
  const { runScanSession, resultRepository } = await createScanStore();
  const sessionId = await runScanSession([EPC_A]);
  await resultRepository.deleteSession(sessionId);

  const marking = resultRepository.markFound(sessionId, { epc: EPC_B, ...UNREAD });

  await expect(marking).rejects.toMatchObject({ code: 'record_not_found' });
});

it('restores a find and an undo of an open session from the journal', async () => {
  const { createSession, scanner, storage } = await createScanStore();
  const sessionId = await createSession();
  await scanner.markFound(sessionId, { epc: EPC_A, ...UNREAD });
  await scanner.markFound(sessionId, { epc: EPC_B, rssi: -40, readCount: 3 });
  await scanner.undoFound(sessionId, EPC_B);
  const { scanner: nextScanner } = await createScannerFixture(storage);

  await nextScanner.resumeSession(sessionId);

  expect(await listMissingEpcs(nextScanner, sessionId)).toEqual([EPC_B, EPC_C]);
});

it("restores the list's note when a find in a finished session is undone", async () => {
  const { database, list, runScanSession, resultRepository } = await createScanStore();
  const note = { reason: NOTE_REASON.REPAIR, text: null, notedAt: TEST_TIME - 1000 };
  await database.saveTagNotes(list.id, [[EPC_B, note]], note.notedAt);
  const sessionId = await runScanSession([EPC_A]);
  await resultRepository.markFound(sessionId, { epc: EPC_B, ...UNREAD });

  await resultRepository.undoFound(sessionId, EPC_B);

  expect((await database.readTagNotes(list.id)).get(EPC_B)).toEqual(note);
});

it('rejects a find in an open session that could not be stored', async () => {
  const { createSession, storage, scanner } = await createScanStore();
  const sessionId = await createSession();
  storage.failWrites();

  const marking = scanner.markFound(sessionId, { epc: EPC_A, ...UNREAD });

  await expect(marking).rejects.toMatchObject({ code: 'storage_write_failed' });
});
