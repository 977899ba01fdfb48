import { screen } from '@testing-library/react-native';

import {
  expectCounts,
  expectRows,
  openEditableResults,
  openHome,
} from '../../../dev/testing/checkScreens';
import { BARCODE_LIST_FIELDS, buildProduct, listTags } from '../../../dev/testing/products';
import { enterText, pressButton, pressControl, runAndSettle } from '../../../dev/testing/renderApp';
import { createScanStore } from '../../../dev/testing/scanStore';

jest.useFakeTimers({ advanceTimers: true });

const ITEMS = [
  buildProduct(0, 2),
  buildProduct(1, 1),
  buildProduct(2, 3),
  buildProduct(2, 2, { location: 'Stock room' }),
  buildProduct(3, 2),
];
const READ_EPCS = [...listTags(0, 2), ...listTags(1, 3), ...listTags(2, 1), ...listTags(3, 1)];

let fixture;

const expectText = text => expect(screen.getByText(text)).toBeOnTheScreen();

beforeEach(async () => {
  const haptics = { vibrate: jest.fn() };
  fixture = await createScanStore({ items: ITEMS, listFields: BARCODE_LIST_FIELDS, haptics });
});

describe('a barcode list', () => {
  beforeEach(() => openHome(fixture));

  it('gives its products on Home', () => expectText(/^4 products/));

  it('gives the units that a check expects', async () => {
    await pressButton(/^Clothing/);

    expectText('Start check · 10 units');
  });

  it('gives the units of each location', async () => {
    await pressButton(/^Clothing/);

    await pressButton('All locations');

    expect(screen.getByRole('radio', { name: /^Floor/ })).toHaveTextContent(/8 units/);
  });
});

it('shows a surplus on Home beside "All found"', async () => {
  await fixture.runScanSession([0, 1, 2, 3].flatMap(index => listTags(index, 5)));

  await openHome(fixture);

  expectText('All found, 10 over');
});

describe('Results', () => {
  beforeEach(() => openEditableResults(fixture, READ_EPCS));

  it('opens on the products, with the largest difference first', () => {
    expectRows([/TS-2.*51−4$/, /TS-1.*13\+2$/, /TS-3.*21−1$/, /TS-0.*220$/], 'product-row');
  });

  it('leads with the units short and over', () => {
    expectText('5 short, 2 over');
    expectText('1 of 4 products agree');
  });

  it('opens the surplus of a product that is over', async () => {
    await pressButton(/^TS-1/);

    expectRows([/More than expected/, /More than expected/]);
  });

  it('returns to the products when the open one is closed', async () => {
    await pressButton(/^TS-1/);

    await pressButton('Product: TS-1');

    expect(screen.getAllByTestId('product-row')).toHaveLength(4);
  });

  it('returns to the products on Back from the open one', async () => {
    await pressButton(/^TS-1/);

    await pressButton('Back');

    expect(screen.getAllByTestId('product-row')).toHaveLength(4);
  });

  it('closes when the check is deleted while a product is open', async () => {
    await pressButton(/^TS-1/);

    await pressButton('More options');
    await pressButton('Delete');
    await pressButton(/^Delete/);

    expect(screen.getByRole('heading', { name: 'Tallywave' })).toBeOnTheScreen();
  });

  it('has no totals by location when it cannot tell where the units are', async () => {
    await pressButton(/^View/);

    expect(screen.queryByRole('radio', { name: 'By location' })).toBeNull();
  });

  it('totals a group in units', async () => {
    await pressButton(/^View/);
    await pressControl('radio', 'By group');

    expectRows([/5 of 10 units found5 short/], 'roll-up-row');
  });

  describe('a note', () => {
    beforeEach(async () => {
      await pressButton(/^TS-2/);
      await pressButton('Add a note');
    });

    it('explains only its number of units', async () => {
      await pressButton('One fewer');
      await pressButton('Sold');

      expectText('2 short, 2 over');
    });

    it('keeps its number of units for a typed reason', async () => {
      await enterText('How many of the 4?', '၂');
      await pressButton('Other');
      await enterText('Reason', 'Photo shoot');
      await pressButton('Save');

      expectText(/^Photo shoot · 2 units/);
    });

    it('refuses more units than are missing', async () => {
      await enterText('How many of the 4?', '5');

      expect(screen.getByRole('button', { name: 'Sold' })).toBeDisabled();
    });
  });

  describe('Find item', () => {
    const [COUNTED_EPC, NEW_EPC, OTHER_NEW_EPC] = listTags(2, 3);
    const emitRead = (epc, rssi = -40) =>
      runAndSettle(() => fixture.reader.emit('searchRead', { epc, rssi }));

    beforeEach(async () => {
      await pressButton(/^TS-2/);
      await pressButton('Find item');
    });

    it('counts no unit while only counted tags answer', async () => {
      await emitRead(COUNTED_EPC);

      await pressButton('Mark as found');

      expectText('No new tag has answered');
    });

    it('counts one unit for each new tag', async () => {
      await emitRead(NEW_EPC);
      await pressButton('Mark as found');
      await pressButton('Find another');
      await emitRead(OTHER_NEW_EPC, -70);
      await emitRead(NEW_EPC);
      await pressButton('Mark as found');

      await pressButton('Back');

      expectCounts({ Matched: 3, Missing: 2 });
    });

    it('takes the unit back on Undo', async () => {
      await emitRead(NEW_EPC);
      await pressButton('Mark as found');

      await pressButton('Undo');
      await pressButton('Back');

      expectCounts({ Matched: 1, Missing: 4 });
    });
  });
});
