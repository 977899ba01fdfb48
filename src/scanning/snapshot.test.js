import { EPC_A, EPC_B, EPC_C, UNLISTED_EPC } from '../../dev/testing/auditItems';
import { buildEpc, buildItems, TEST_TIME } from '../../dev/testing/builders';
import { createScanningFixture, getNextSnapshot } from '../../dev/testing/scannerFixture';
import { CATEGORY } from '../domain/classification';
import { listExpectedLocations, listSkippedLocations } from '../domain/locationProgress';

jest.useFakeTimers();
afterEach(() => jest.clearAllTimers());

const L1_FILTER = { group: null, location: 'L1' };
const listEpcs = rows => rows.map(({ epc }) => epc);

it('leaves a published snapshot unchanged by later reads', async () => {
  const { reader, scanner } = await createScanningFixture();
  const snapshot = scanner.getSnapshot();
  const expectedText = JSON.stringify(snapshot);

  reader.emitTags([EPC_A]);
  await scanner.pause();

  expect(JSON.stringify(snapshot)).toBe(expectedText);
});

describe('counts', () => {
  it('has one tag in each category in a filtered audit', async () => {
    const { reader, scanner } = await createScanningFixture({ filter: L1_FILTER });

    reader.emitTags([EPC_A, EPC_C, UNLISTED_EPC]);

    expect(getNextSnapshot(scanner).session.counts).toEqual({
      matched: 1,
      missing: 1,
      extra: 1,
      unknown: 1,
    });
  });

  it('has no extra tag in a whole-file audit', async () => {
    const { reader, scanner } = await createScanningFixture();

    reader.emitTags([EPC_A, EPC_C, UNLISTED_EPC]);

    expect(getNextSnapshot(scanner).session.counts).toEqual({
      matched: 2,
      missing: 1,
      extra: 0,
      unknown: 1,
    });
  });

  it('counts a repeated tag once', async () => {
    const { reader, scanner } = await createScanningFixture();

    reader.emitTags([EPC_A, UNLISTED_EPC, EPC_A, UNLISTED_EPC]);

    expect(getNextSnapshot(scanner).session.counts).toMatchObject({ matched: 1, unknown: 1 });
  });
});

describe('recent tags', () => {
  it('updates only the RSSI and read count of a repeated tag', async () => {
    const { reader, scanner } = await createScanningFixture();
    reader.emitTags([EPC_A, EPC_B], -60);

    reader.emitTags([EPC_A], -44.4);

    expect(getNextSnapshot(scanner).recentResults).toMatchObject([
      { epc: EPC_B, lastRssi: -60, readCount: 1 },
      { epc: EPC_A, lastRssi: -44, readCount: 2 },
    ]);
  });

  it('keeps the last 50 tags, newest first', async () => {
    const { reader, scanner } = await createScanningFixture();
    const epcs = listEpcs(buildItems(60));

    reader.emitTags(epcs);

    expect(listEpcs(getNextSnapshot(scanner).recentResults)).toEqual(epcs.slice(10).reverse());
  });

  it('restores their order from the journal', async () => {
    const { clock, reader, relaunch, scanner, sessionId } = await createScanningFixture();
    const epcs = listEpcs(buildItems(60));
    epcs.forEach((epc, index) => {
      clock.time = TEST_TIME + index;
      reader.emitTags([epc]);
    });
    await scanner.flush();
    reader.emitTags([epcs[30], epcs[2]]);
    await scanner.pause();

    const relaunched = await relaunch();
    await relaunched.scanner.resumeSession(sessionId);

    expect(relaunched.scanner.getSnapshot().recentResults).toEqual(
      getNextSnapshot(scanner).recentResults
    );
  });
});

describe('listRows', () => {
  it.each([
    [CATEGORY.MATCHED, EPC_A],
    [CATEGORY.MISSING, EPC_B],
    [CATEGORY.EXTRA, EPC_C],
    [CATEGORY.UNKNOWN, UNLISTED_EPC],
  ])('lists the %s tag', async (category, epc) => {
    const { reader, scanner, sessionId } = await createScanningFixture({ filter: L1_FILTER });

    reader.emitTags([EPC_A, EPC_C, UNLISTED_EPC]);

    expect(listEpcs(await scanner.listRows(sessionId, { category }))).toEqual([epc]);
  });

  it('keeps only the rows that match the query', async () => {
    const { scanner, sessionId } = await createScanningFixture();

    const rows = await scanner.listRows(sessionId, {
      category: CATEGORY.MISSING,
      query: 'rg-1001',
    });

    expect(listEpcs(rows)).toEqual([EPC_B]);
  });

  it('ranks an exact stock code first', async () => {
    const items = buildItems(2, index => ({ stockCode: ['RG-10', 'RG-1'][index] }));
    const { scanner, sessionId } = await createScanningFixture({ items });

    const rows = await scanner.listRows(sessionId, { category: CATEGORY.MISSING, query: 'rg-1' });

    expect(rows.map(row => row.stockCode)).toEqual(['RG-1', 'RG-10']);
  });
});

describe('locations', () => {
  const buildItemsAt = locations =>
    buildItems(locations.length, index => ({ location: locations[index] }));

  it('lists incomplete locations first', async () => {
    const { reader, scanner } = await createScanningFixture();

    reader.emitTags([EPC_A, EPC_B]);

    expect(listExpectedLocations(getNextSnapshot(scanner).locations)).toMatchObject([
      { location: 'L2', counts: { matched: 0, missing: 1 } },
      { location: 'L1', counts: { matched: 2, missing: 0 } },
    ]);
  });

  it('merges the spellings of one location', async () => {
    const items = buildItemsAt(['Front counter', 'FRONT  counter']);

    const { scanner } = await createScanningFixture({ items });

    expect(listExpectedLocations(getNextSnapshot(scanner).locations)).toMatchObject([
      { location: 'Front counter', counts: { missing: 2 } },
    ]);
  });

  it('omits a location outside the filter', async () => {
    const { reader, scanner } = await createScanningFixture({ filter: L1_FILTER });

    reader.emitTags([EPC_C]);

    expect(listExpectedLocations(getNextSnapshot(scanner).locations)).toMatchObject([
      { location: 'L1' },
    ]);
  });

  it('reports a location without reads as skipped', async () => {
    const { reader, scanner } = await createScanningFixture();

    reader.emitTags([EPC_A]);

    expect(listSkippedLocations(getNextSnapshot(scanner))).toMatchObject([{ location: 'L2' }]);
  });

  it('does not report a location in which only an extra tag was read', async () => {
    const items = buildItems(2, index => ({ group: index === 0 ? 'Rings' : 'Chains' }));
    const filter = { group: 'Rings', location: null };
    const { reader, scanner } = await createScanningFixture({ items, filter });

    reader.emitTags([buildEpc(1)]);

    expect(listSkippedLocations(getNextSnapshot(scanner))).toEqual([]);
  });

  it('does not report the items without a location as a skipped location', async () => {
    const { scanner } = await createScanningFixture({ items: buildItemsAt([null]) });

    expect(listSkippedLocations(getNextSnapshot(scanner))).toEqual([]);
  });
});
