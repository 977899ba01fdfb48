import { EPC_A, EPC_B } from '../../dev/testing/auditItems';
import {
  createDraftFixture,
  createScanningFixture,
  getNextSnapshot,
} from '../../dev/testing/scannerFixture';
import { createFaultError } from '../bluetooth/errors';
import { SESSION_STATUS } from '../domain/records';

jest.useFakeTimers();
afterEach(() => jest.clearAllTimers());

const loadStoredSnapshot = async ({ relaunch, sessionId }) => {
  const { scanner } = await relaunch();
  await scanner.resumeSession(sessionId);
  return scanner.getSnapshot();
};

const countStoredMatches = async fixture =>
  (await loadStoredSnapshot(fixture)).session.counts.matched;

describe('journal', () => {
  it('stores a read within one second', async () => {
    const fixture = await createScanningFixture();

    fixture.reader.emitTags([EPC_A]);
    await jest.advanceTimersByTimeAsync(1000);

    expect(await countStoredMatches(fixture)).toBe(1);
  });

  it('stores the reads on pause even if the reader never stops', async () => {
    const fixture = await createScanningFixture();
    fixture.reader.stopInventory.mockReturnValue(new Promise(() => {}));
    fixture.reader.emitTags([EPC_A]);

    fixture.scanner.pause();
    await jest.advanceTimersByTimeAsync(0);

    expect(await countStoredMatches(fixture)).toBe(1);
  });

  it('stores a read that arrives while the reader is stopping', async () => {
    const fixture = await createScanningFixture();
    const pausing = fixture.scanner.pause();

    fixture.reader.emitTags([EPC_A]);
    await pausing;

    expect(await countStoredMatches(fixture)).toBe(1);
  });

  it('stores a repeat read that arrives during the write of its first read', async () => {
    const fixture = await createScanningFixture();
    const { reader, scanner, storage } = fixture;
    const { setMany } = storage;
    reader.emitTags([EPC_A]);
    jest.spyOn(storage, 'setMany').mockImplementationOnce(entries => {
      reader.emitTags([EPC_A]);
      return setMany(entries);
    });

    await scanner.flush();
    await scanner.flush();

    const storedSnapshot = await loadStoredSnapshot(fixture);
    expect(storedSnapshot.recentResults).toMatchObject([{ readCount: 2 }]);
  });

  it('writes nothing while no tag is read', async () => {
    const { storage } = await createScanningFixture();
    const writeCount = storage.getWriteCount();

    await jest.advanceTimersByTimeAsync(5000);

    expect(storage.getWriteCount()).toBe(writeCount);
  });
});

describe('a failed write', () => {
  const failJournalWrite = async () => {
    const fixture = await createScanningFixture();
    fixture.storage.failWrites();
    fixture.reader.emitTags([EPC_A, EPC_B]);
    await jest.advanceTimersByTimeAsync(1000);
    return fixture;
  };

  it('pauses the session and reports the error', async () => {
    const { reader, scanner } = await failJournalWrite();

    expect(reader.stopInventory).toHaveBeenCalledTimes(1);
    expect(scanner.getSnapshot()).toMatchObject({
      session: { status: SESSION_STATUS.PAUSED },
      writeError: { code: 'storage_write_failed' },
    });
  });

  it('loses no read on retry', async () => {
    const fixture = await failJournalWrite();

    fixture.storage.clearFaults();
    await fixture.scanner.flush();

    expect(await countStoredMatches(fixture)).toBe(2);
  });

  it('clears the error after a successful retry', async () => {
    const { scanner, storage } = await failJournalWrite();

    storage.clearFaults();
    await scanner.flush();

    expect(scanner.getSnapshot().writeError).toBeNull();
  });
});

describe('reader', () => {
  it.each(['disconnect', 'fault'])('pauses and stores the reads on a %s', async eventName => {
    const fixture = await createScanningFixture();
    fixture.reader.emitTags([EPC_A]);

    fixture.reader.emit(eventName);
    await jest.advanceTimersByTimeAsync(0);

    expect(fixture.scanner.getSnapshot().session.status).toBe(SESSION_STATUS.PAUSED);
    expect(await countStoredMatches(fixture)).toBe(1);
  });

  it('pauses when the inventory does not start', async () => {
    const { reader, scanner } = await createDraftFixture();
    reader.startInventory.mockRejectedValue(createFaultError(0x0302));

    await scanner.start();

    expect(scanner.getSnapshot().session.status).toBe(SESSION_STATUS.PAUSED);
  });

  it('ignores tags after a pause', async () => {
    const { reader, scanner } = await createScanningFixture();
    await scanner.pause();

    reader.emitTags([EPC_A]);

    expect(getNextSnapshot(scanner).session.counts.matched).toBe(0);
  });

  it('counts each read once after a start that overtakes a pause', async () => {
    const { reader, scanner } = await createScanningFixture();
    await Promise.all([scanner.pause(), scanner.start()]);

    reader.emitTags([EPC_A]);

    expect(getNextSnapshot(scanner).recentResults).toMatchObject([{ readCount: 1 }]);
  });
});

describe('progress', () => {
  const emitTagsForOneSecond = async (reader, getEpc) => {
    for (let index = 0; index < 100; index += 1) {
      reader.emitTags([getEpc(index)]);
      await jest.advanceTimersByTimeAsync(10);
    }
  };

  it('includes repeat reads in the read rate', async () => {
    const { reader, scanner } = await createScanningFixture();

    await emitTagsForOneSecond(reader, () => EPC_A);

    expect(scanner.getSnapshot().readRate).toBe(100);
  });

  it('is throttled', async () => {
    const { reader, scanner } = await createScanningFixture();
    const listener = jest.fn();
    scanner.onChange(listener);

    await emitTagsForOneSecond(reader, index => `ABCD${1000 + index}`);

    expect(listener.mock.calls.length).toBeLessThanOrEqual(5);
  });

  it('ends with the final counts', async () => {
    const { reader, scanner } = await createScanningFixture();

    await emitTagsForOneSecond(reader, index => `ABCD${1000 + index}`);

    expect(getNextSnapshot(scanner).session.counts.unknown).toBe(100);
  });
});
