import { EPC_A, EPC_B, EPC_C, UNLISTED_EPC } from '../../dev/testing/auditItems';
import { buildEpc, buildItems, TEST_TIME } from '../../dev/testing/builders';
import { createScanningFixture } from '../../dev/testing/scannerFixture';
import { CATEGORY } from '../domain/classification';

jest.useFakeTimers();
afterEach(() => jest.clearAllTimers());

const L1_FILTER = { group: null, location: 'L1' };
const listEpcs = rows => rows.map(({ epc }) => epc);

describe('counts', () => {
  it('has one tag in each category in a filtered audit', async () => {
    const { reader, session } = await createScanningFixture({ filter: L1_FILTER });

    reader.emitTags([EPC_A, EPC_C, UNLISTED_EPC]);

    expect(session.getRecord().counts).toEqual({ matched: 1, missing: 1, extra: 1, unknown: 1 });
  });

  it('has no extra tag in a whole-file audit', async () => {
    const { reader, session } = await createScanningFixture();

    reader.emitTags([EPC_A, EPC_C, UNLISTED_EPC]);

    expect(session.getRecord().counts).toEqual({ matched: 2, missing: 1, extra: 0, unknown: 1 });
  });

  it('counts a repeated tag once', async () => {
    const { reader, session } = await createScanningFixture();

    reader.emitTags([EPC_A, UNLISTED_EPC, EPC_A, UNLISTED_EPC]);

    expect(session.getRecord().counts).toMatchObject({ matched: 1, unknown: 1 });
  });
});

describe('recent tags', () => {
  it('updates only the RSSI and read count of a repeated tag', async () => {
    const { reader, session } = await createScanningFixture();
    reader.emitTags([EPC_A, EPC_B], -60);

    reader.emitTags([EPC_A], -44.4);

    expect(session.listRecentResults()).toMatchObject([
      { epc: EPC_B, lastRssi: -60, readCount: 1 },
      { epc: EPC_A, lastRssi: -44, readCount: 2 },
    ]);
  });

  it('keeps the last 50 tags, newest first', async () => {
    const { reader, session } = await createScanningFixture();
    const epcs = listEpcs(buildItems(60));

    reader.emitTags(epcs);

    expect(listEpcs(session.listRecentResults())).toEqual(epcs.slice(10).reverse());
  });

  it('restores their order from the journal', async () => {
    const { clock, reader, relaunch, scanner, session } = await createScanningFixture();
    const epcs = listEpcs(buildItems(60));
    epcs.forEach((epc, index) => {
      clock.time = TEST_TIME + index;
      reader.emitTags([epc]);
    });
    await scanner.flush();
    reader.emitTags([epcs[30], epcs[2]]);
    await scanner.pause();

    const relaunched = await relaunch();
    await relaunched.scanner.resumeSession(session.id);

    const restoredSession = relaunched.scanner.getSession(session.id);
    expect(restoredSession.listRecentResults()).toEqual(session.listRecentResults());
  });
});

describe('listRows', () => {
  it.each([
    [CATEGORY.MATCHED, EPC_A],
    [CATEGORY.MISSING, EPC_B],
    [CATEGORY.EXTRA, EPC_C],
    [CATEGORY.UNKNOWN, UNLISTED_EPC],
  ])('lists the %s tag', async (category, epc) => {
    const { reader, session } = await createScanningFixture({ filter: L1_FILTER });

    reader.emitTags([EPC_A, EPC_C, UNLISTED_EPC]);

    expect(listEpcs(await session.listRows({ category }))).toEqual([epc]);
  });

  it('keeps only the rows that match the query', async () => {
    const { session } = await createScanningFixture();

    const rows = await session.listRows({ category: CATEGORY.MISSING, query: 'rg-1001' });

    expect(listEpcs(rows)).toEqual([EPC_B]);
  });
});

describe('locations', () => {
  const buildItemsAt = locations =>
    buildItems(locations.length, index => ({ location: locations[index] }));

  it('lists incomplete locations first', async () => {
    const { reader, session } = await createScanningFixture();

    reader.emitTags([EPC_A, EPC_B]);

    expect(session.counter.listLocations()).toMatchObject([
      { location: 'L2', counts: { matched: 0, missing: 1 } },
      { location: 'L1', counts: { matched: 2, missing: 0 } },
    ]);
  });

  it('merges the spellings of one location', async () => {
    const items = buildItemsAt(['Front counter', 'FRONT  counter']);

    const { session } = await createScanningFixture({ items });

    expect(session.counter.listLocations()).toMatchObject([
      { location: 'Front counter', counts: { missing: 2 } },
    ]);
  });

  it('omits a location outside the filter', async () => {
    const { reader, session } = await createScanningFixture({ filter: L1_FILTER });

    reader.emitTags([EPC_C]);

    expect(session.counter.listLocations()).toMatchObject([{ location: 'L1' }]);
  });

  it('reports a location without reads as skipped', async () => {
    const { reader, session } = await createScanningFixture();

    reader.emitTags([EPC_A]);

    expect(session.counter.listSkippedLocations()).toMatchObject([{ location: 'L2' }]);
  });

  it('does not report a location in which only an extra tag was read', async () => {
    const items = buildItems(2, index => ({ group: index === 0 ? 'Rings' : 'Chains' }));
    const filter = { group: 'Rings', location: null };
    const { reader, session } = await createScanningFixture({ items, filter });

    reader.emitTags([buildEpc(1)]);

    expect(session.counter.listSkippedLocations()).toEqual([]);
  });

  it('does not report the items without a location as a skipped location', async () => {
    const { session } = await createScanningFixture({ items: buildItemsAt([null]) });

    expect(session.counter.listSkippedLocations()).toEqual([]);
  });
});
