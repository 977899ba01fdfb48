import { EPC_A, EPC_B, EPC_C, ITEMS } from '../../dev/testing/auditItems';
import { createScanningFixture } from '../../dev/testing/scannerFixture';
import { listChunkTexts, truncateChunks } from '../../dev/testing/storageInspection';
import { parseValue } from '../database/accountStorage';

jest.useFakeTimers();
afterEach(() => jest.clearAllTimers());

let fixture;
let list;
let sessionId;

const refreshList = () => fixture.database.replaceStockListItems(list.id, list, ITEMS.slice(0, 2));
const getCounts = ({ scanner }) => scanner.getSnapshot().session.counts;

beforeEach(async () => {
  const { reader, scanner, storage, relaunch, ...draft } = await createScanningFixture();
  ({ list, sessionId } = draft);
  reader.emitTags([EPC_A]);
  await scanner.markFound(sessionId, { epc: EPC_C, rssi: null, readCount: 0 });
  await scanner.pause();
  // Only the chunk of the items has the unread EPC.
  await storage.setMany(truncateChunks(storage, EPC_B));
  fixture = await relaunch();
});

it('reports the damage instead of resuming on other items', async () => {
  await refreshList();

  await expect(fixture.scanner.resumeSession(sessionId)).rejects.toMatchObject({
    code: 'scan_items_damaged',
  });
});

it('can be discarded after its list is deleted', async () => {
  await fixture.database.deleteStockList(list.id);

  await fixture.scanner.discardSession(sessionId);

  expect(fixture.scanner.getSnapshot().session).toBeNull();
});

describe("on the list's current items", () => {
  let refreshedList;

  beforeEach(async () => {
    refreshedList = await refreshList();
    await fixture.scanner.resumeWithCurrentItems(sessionId);
  });

  it('keeps its reads, and drops the manual find of a removed item', () => {
    expect(getCounts(fixture)).toEqual({ matched: 1, missing: 1, extra: 0, unknown: 0 });
  });

  it('names the version that it now checks', () => {
    expect(fixture.scanner.getSnapshot().session.listVersion).toBe(refreshedList.version);
  });

  it('resumes with the same counts after a kill', async () => {
    const relaunchedFixture = await fixture.relaunch();

    await relaunchedFixture.scanner.resumeSession(sessionId);

    expect(getCounts(relaunchedFixture)).toEqual(getCounts(fixture));
  });

  it('removes the damaged chunk', () => {
    expect(listChunkTexts(fixture.storage).filter(text => !parseValue(text))).toEqual([]);
  });
});
