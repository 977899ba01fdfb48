import { screen } from '@testing-library/react-native';

import { buildEpc, buildResult, buildScanSession, TEST_TIME } from '../../../dev/testing/builders';
import { expectRows, openHome } from '../../../dev/testing/checkScreens';
import { buildProduct, listTags } from '../../../dev/testing/products';
import { enterText, openTab, pressButton, pressControl } from '../../../dev/testing/renderApp';
import { createScanStore } from '../../../dev/testing/scanStore';
import { CATEGORY } from '../../domain/classification';

jest.useFakeTimers({ advanceTimers: true });

const SOLD_NOTE = { reason: 'sold', text: null, notedAt: TEST_TIME, notedBy: 'Evening shift' };

let share;

const buildRow = (index, fields) =>
  buildResult({ epc: buildEpc(index), stockCode: `RG-${index}`, ...fields });

const buildMissing = (index, fields) =>
  buildRow(index, { category: CATEGORY.MISSING, readCount: 0, lastReadAt: null, ...fields });

const openStoredResults = async (results, sessionFields) => {
  share = { shareText: jest.fn(async () => true) };
  const fixture = await createScanStore({ share, haptics: { vibrate: jest.fn() } });
  const { id: listId, snapshotId } = fixture.list;
  await fixture.database.finishScanSession(
    buildScanSession({ listId, snapshotId, ...sessionFields }),
    results
  );
  await openHome(fixture);
  await openTab('Sessions');
  await pressButton(/Whole file/);
};

const chooseView = async name => {
  await pressButton(/^View/);
  await pressControl('radio', name);
};

const expectVerdict = pattern => expect(screen.getByTestId('verdict')).toHaveTextContent(pattern);

it('lists the items of an uncounted location after the real misses', async () => {
  const results = [buildMissing(1, { location: 'Safe' }), buildMissing(2, { location: 'Window' })];

  await openStoredResults(results, { uncountedLocations: ['Safe'] });

  expectRows([/^RG-2(?!.*Location not counted)/, /^RG-1.*Location not counted/]);
});

describe('a list with values and weights', () => {
  beforeEach(() =>
    openStoredResults(
      [
        buildMissing(1, { weight: '1' }),
        buildMissing(2, { value: '900', weight: '2', qty: 2 }),
        buildMissing(3, { value: '10000', weight: '3' }),
        buildMissing(4, { value: '70000', weight: '4', note: SOLD_NOTE }),
        buildRow(5, { value: '5', weight: '5', foundManually: true, foundBy: 'Morning shift' }),
      ],
      { amountUnits: { weight: 'g' }, countedBy: 'Night shift' }
    )
  );

  it('leads with what is unexplained, its worth and who counted', () => {
    expectVerdict(/3 missing, unexplained11,800 · 8\sg1 has no value.*Night shift/);
  });

  it('puts the most valuable unexplained row first', () => {
    expectRows([/RG-3.*10,000/, /RG-2.*1,800900 each4\sg/, /RG-1/, /RG-4/]);
  });

  it('sorts by stock code on request', async () => {
    await pressButton('Sort by stock code');

    expectRows([/RG-1/, /RG-2/, /RG-3/, /RG-4/]);
  });

  it('totals the amounts of a group', async () => {
    await chooseView('By group');

    expectRows([/Found: 5 · 5\sgShort: 81,800 · 12\sg · 1 has no value/], 'roll-up-row');
  });

  it('names who made a note', () => {
    expect(screen.getByText('Sold · today · Evening shift')).toBeOnTheScreen();
  });

  it('opens the manual finds from their chip, with who made them', async () => {
    await pressButton('1 found by hand');

    expectRows([/RG-5.*Marked as found · Morning shift/]);
  });

  it('opens the page of an item from its row', async () => {
    await pressButton(/^RG-3/);

    expect(screen.getByRole('heading', { name: 'History' })).toBeOnTheScreen();
  });
});

it('shows no trace of amounts or locations that a check lacks', async () => {
  await openStoredResults([buildMissing(1)]);

  await pressButton(/^View/);

  expect(screen.queryAllByText(/value|weight|misplaced|refill/i)).toEqual([]);
  expect(screen.queryAllByRole('button', { name: /^Sort/ })).toEqual([]);
});

it('names several notices in one line, which opens them in full', async () => {
  const sourceSessions = [{ id: 'deleted', finishedAt: TEST_TIME, filter: null }];
  await openStoredResults([buildRow(1)], { skippedRowCount: 2, sourceSessions });

  await pressButton('2 rows left out · Includes earlier reads');

  expect(screen.getByText(/^2 rows were left out/)).toBeOnTheScreen();
});

it('offers an update, but no recount, for a surplus of a product', async () => {
  const product = { ...buildProduct(0, 0), gtin: buildProduct(0, 0).epc };
  const results = [
    buildResult({ ...product, category: null }),
    buildResult({ gtin: product.gtin, category: CATEGORY.EXTRA }),
  ];

  await openStoredResults(results, { tagEncoding: 'barcode' });

  expectVerdict(/Update with today’s file$/);
});

describe('misplaced items', () => {
  beforeEach(async () => {
    await openStoredResults([
      buildRow(1, { location: 'Tray 1', foundLocation: 'Tray 10', isMisplaced: true }),
      buildRow(2, { location: 'Tray 7', foundLocation: 'Tray 2', isMisplaced: true }),
      buildRow(3, { location: 'Tray 7', foundLocation: 'Tray 7' }),
    ]);
    await pressButton('2 misplaced');
  });

  it('are listed by where they were found', () => {
    expectRows([/Belongs in Tray 7.*Found in Tray 2/, /Belongs in Tray 1.*Found in Tray 10/]);
  });

  it('can be searched for, although they are matched', async () => {
    await enterText('Search', 'RG-2');

    await pressButton('Find item');

    expect(screen.getByRole('heading', { name: 'Find item' })).toBeOnTheScreen();
    expect(screen.getByText(/^RG-2 /)).toBeOnTheScreen();
  });
});

describe('products that were counted by location', () => {
  const FOUND_LOCATIONS = [
    ['Floor', 'Stock room', 'Stock room'],
    ['Stock room', 'Stock room'],
    ['Floor'],
  ];

  beforeEach(() => {
    const productRows = FOUND_LOCATIONS.map((_, index) => {
      const product = buildProduct(index, 0, { location: 'Floor, Stock room' });
      return buildResult({ ...product, gtin: product.epc, category: null });
    });
    const tagRows = FOUND_LOCATIONS.flatMap((locations, index) =>
      listTags(index, locations.length).map((epc, tagIndex) =>
        buildResult({ epc, gtin: productRows[index].gtin, foundLocation: locations[tagIndex] })
      )
    );
    return openStoredResults([...productRows, ...tagRows], {
      tagEncoding: 'barcode',
      countedLocations: ['Floor', 'Stock room'],
    });
  });

  it('show their count in each location', () => {
    expectRows(
      [/TS-0.*Floor: 1\sStock room: 2/, /TS-1.*Stock room: 2/, /TS-2.*Floor: 1/],
      'product-row'
    );
  });

  it('are totalled by the location in which they were read', async () => {
    await chooseView('By location');

    expectRows([/^Floor2 units counted/, /^Stock room4 units counted/], 'roll-up-row');
  });

  it('show the tags that were read in one location', async () => {
    await chooseView('By location');

    await pressButton(/^Stock room/);

    expect(screen.getByLabelText('Matched: 4')).toBeOnTheScreen();
  });

  it('list what the chosen location has none of', async () => {
    await chooseView('Refill');

    await pressButton(/^Location to refill/);
    await pressControl('radio', 'None in Stock room');

    expectRows([/TS-2.*Floor: 1/], 'refill-row');
  });

  it('share the refills as text', async () => {
    await chooseView('Refill');

    await pressButton('Share list');

    expect(share.shareText).toHaveBeenCalledWith(
      'Refill Floor\nGold showroom · 10 Jan 2027 9:00\nTS-1 Plain tee (Stock room: 2)'
    );
  });
});
