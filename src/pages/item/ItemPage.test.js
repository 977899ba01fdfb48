import { screen } from '@testing-library/react-native';

import { buildEpc, buildItems, TEST_TIME } from '../../../dev/testing/builders';
import { expectRows, openEditableResults, openHome } from '../../../dev/testing/checkScreens';
import { BARCODE_LIST_FIELDS, buildProduct, listTags } from '../../../dev/testing/products';
import { pressButton } from '../../../dev/testing/renderApp';
import { createScanStore } from '../../../dev/testing/scanStore';
import { WHOLE_FILE_FILTER } from '../../domain/filter';

const MINUTE_MS = 60000;
const ITEMS = buildItems(3, index => ({ location: `Tray ${index}`, value: '7420000' }));
const ALL_EPCS = ITEMS.map(({ epc }) => epc);

jest.useFakeTimers({ advanceTimers: true });

let fixture;

const runCheck = (epcs, location = null) => {
  fixture.clock.time += MINUTE_MS;
  const filter = { ...WHOLE_FILE_FILTER, location };
  return fixture.runScanSession(epcs, { listId: fixture.list.id, filter });
};

const openFirstItem = async () => {
  await openHome(fixture);
  await pressButton(/\d (items|products?) ·/);
  await pressButton(/^(RG-1000|Floor$)/);
};

const expectHistory = patterns => expectRows(patterns, 'history-row');

describe('an item', () => {
  beforeEach(async () => {
    fixture = await createScanStore({ items: ITEMS });
  });

  it('shows the fields that it has', async () => {
    await openFirstItem();

    expect(screen.getByTestId('item-value')).toHaveTextContent(/7,420,000/);
    expect(screen.queryByTestId('item-weight')).toBeNull();
  });

  it('says that no check has covered it', async () => {
    await runCheck([buildEpc(1)], 'Tray 1');
    await runCheck([]);

    await openFirstItem();

    expect(screen.getByText(/^No check has covered this item/)).toBeOnTheScreen();
  });

  it('lists its misses, manual finds and reads, newest first', async () => {
    await runCheck(ALL_EPCS);
    const sessionId = await runCheck([buildEpc(1)]);
    const find = { epc: buildEpc(0), rssi: null, readCount: 0 };
    await fixture.resultRepository.markFound(sessionId, find);
    await runCheck([buildEpc(1)]);

    await openFirstItem();

    expectHistory([/Missing.*9:03/, /Marked as found, without a read.*9:02/, /Read.*9:01/]);
  });

  it('marks the miss of a recount without a scan as carried', async () => {
    const sessionId = await runCheck([buildEpc(1)]);
    fixture.clock.time += MINUTE_MS;
    await fixture.runScanSession([], { sourceSessionIds: [sessionId] });

    await openFirstItem();

    expectHistory([/Missing.*Carried over/, /^(?!.*Carried over).*Missing/]);
  });

  it('keeps to the last ten checks', async () => {
    for (let index = 0; index < 11; index += 1) await runCheck(ALL_EPCS);

    await openFirstItem();

    expect(screen.getAllByTestId('history-row')).toHaveLength(10);
    expect(screen.queryByText('Today 9:01')).toBeNull();
  });

  it('shows its note with the author', async () => {
    const note = { reason: 'repair', text: null, notedAt: TEST_TIME, notedBy: 'Late shift' };
    await fixture.database.saveTagNotes(fixture.list.id, [[buildEpc(0), note]], TEST_TIME);

    await openFirstItem();

    expect(screen.getByTestId('item-note')).toHaveTextContent(/At repair.*Today 9:00 · Late shift/);
  });

  it('opens the results of a check in its history', async () => {
    await runCheck([buildEpc(1)]);
    await openFirstItem();

    await pressButton(/Missing/);

    expect(screen.getByLabelText('Missing: 2')).toBeOnTheScreen();
  });

  it('shows the mark that Find has made in the results that opened it', async () => {
    await openEditableResults(fixture, ALL_EPCS.slice(1));
    await pressButton(/^RG-1000/);

    for (const name of [/Find item/, 'Mark as found', 'Mark as found', 'Done'])
      await pressButton(name);

    expectHistory([/Marked as found, without a read/]);
  });

  it('searches for its tag without a check, and offers no mark', async () => {
    await openFirstItem();
    await pressButton(/Find item/);

    expect(fixture.reader.startTagSearch).toHaveBeenCalledWith(buildEpc(0), expect.any(Number));
    expect(screen.queryByRole('button', { name: 'Mark as found' })).toBeNull();
  });
});

describe('a product', () => {
  const products = [buildProduct(1, 2), buildProduct(1, 3, { location: 'Stock room' })];

  beforeEach(async () => {
    fixture = await createScanStore({ items: products, listFields: BARCODE_LIST_FIELDS });
  });

  it('shows its units at each location', async () => {
    await openFirstItem();

    expect(screen.getByTestId('item-location')).toHaveTextContent(/Floor: 2\sStock room: 3/);
  });

  it('lists the counts of any of its locations', async () => {
    await runCheck(listTags(1, 4));
    await runCheck(listTags(1, 4), 'Stock room');

    await openFirstItem();

    expectHistory([/Counted 4 of 3/, /Counted 4 of 5/]);
  });

  it('names the location of a count that covered only one', async () => {
    await runCheck(listTags(1, 3), 'Stock room');

    await openFirstItem();

    expectHistory([/Counted 3 of 3.*location Stock room/]);
  });

  it('searches for any of its tags', async () => {
    await openFirstItem();

    await pressButton(/Find item/);

    expect(fixture.reader.startProductSearch).toHaveBeenCalledWith(
      products[0].epc,
      expect.any(Number)
    );
  });
});
