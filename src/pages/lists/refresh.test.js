import { screen } from '@testing-library/react-native';

import { convertItemsToRows, serializeWorkbook } from '../../../dev/samples';
import { buildItems } from '../../../dev/testing/builders';
import { buildPickedFile } from '../../../dev/testing/buildPickedFile';
import { openTab, pressButton, renderApp } from '../../../dev/testing/renderApp';
import { createTestStore } from '../../../dev/testing/testStore';

const ITEMS = buildItems(8);

jest.useFakeTimers({ advanceTimers: true });

const buildWorkbookFile = itemsBySheetName => {
  const entries = Object.entries(itemsBySheetName).map(([name, items]) => [
    name,
    convertItemsToRows(items),
  ]);
  const file = buildPickedFile({ name: 'stock.xlsx', items: [] });
  file.readBytes.mockResolvedValue(serializeWorkbook(Object.fromEntries(entries)));
  return file;
};

const changeItem = changes => ITEMS.with(2, { ...ITEMS[2], ...changes });

let files;

/** Imports `file`, and ends on List detail. */
const importFile = async (
  file = buildPickedFile({ items: ITEMS }),
  beforeSave = async () => {}
) => {
  files = { pickFile: jest.fn(async () => file), reopenFile: jest.fn(async () => file) };
  await renderApp(await createTestStore({ files }));
  await pressButton('Import');
  await pressButton('Choose file');
  await pressButton('Continue');
  await beforeSave();
  await pressButton(/^Save \d/);
};

const refreshFrom = file => {
  files.reopenFile.mockResolvedValue(file);
  return pressButton('Refresh');
};

it('lists the left-out rows without reading the source again', async () => {
  await importFile(buildPickedFile({ items: changeItem({ epc: 'no tag yet' }) }));

  await pressButton('See why');

  expect(screen.getByText('no tag yet')).toBeOnTheScreen();
  expect(files.reopenFile).not.toHaveBeenCalled();
});

it('gives the reason for an item that goes because its row became invalid', async () => {
  await importFile();

  await refreshFrom(buildPickedFile({ items: changeItem({ epc: '3.03426E+23' }) }));

  // Once in the summary, and once on the removed item.
  expect(screen.getAllByText('Row 4: The spreadsheet rounded the EPC')).toHaveLength(2);
});

it('shows a warning although no item changes', async () => {
  await importFile();

  await refreshFrom(buildPickedFile({ items: changeItem({ qty: 'two' }) }));

  expect(screen.getByText('Row 4: Quantity is not a valid count')).toBeOnTheScreen();
});

it('returns to the confirmation from its problem rows', async () => {
  await importFile();
  await refreshFrom(buildPickedFile({ items: changeItem({ stockCode: '' }) }));
  await pressButton(/1 invalid row/);

  await pressButton('Back');

  expect(screen.getByRole('button', { name: 'Update list' })).toBeOnTheScreen();
});

it('asks about an ambiguous number at import, and not at a refresh', async () => {
  await importFile(buildPickedFile({ items: changeItem({ qty: '1.200' }) }), () => openTab('1200'));

  await refreshFrom(buildPickedFile({ items: changeItem({ qty: '1.300' }) }));

  expect(screen.getByText('Quantity: 1200 → 1300')).toBeOnTheScreen();
});

describe('when only the sheet of another branch is left', () => {
  beforeEach(async () => {
    await importFile(buildWorkbookFile({ Yangon: ITEMS.slice(0, 4), Mandalay: ITEMS.slice(4) }));
    files.reopenFile.mockResolvedValue(buildWorkbookFile({ Mandalay: ITEMS.slice(4) }));
  });

  it('Refresh names the missing sheet', async () => {
    await pressButton('Refresh');

    expect(screen.getByText(/The sheet “Yangon” is hidden/)).toBeOnTheScreen();
  });

  it('Remap names the missing sheet', async () => {
    await pressButton('More options');
    await pressButton(/Remap/);

    expect(screen.getByText(/The sheet “Yangon” is hidden/)).toBeOnTheScreen();
  });
});

it('asks for a file again after a wrong one', async () => {
  await importFile();
  await pressButton('Refresh');
  files.pickFile.mockResolvedValueOnce(buildPickedFile({ rows: [] }));
  await pressButton('Choose another file');
  files.pickFile.mockResolvedValueOnce(buildPickedFile({ items: changeItem({ qty: 2 }) }));
  expect(screen.queryByRole('button', { name: 'Try again' })).toBeNull();

  await pressButton('Choose another file');

  expect(screen.getByText('Update this list?')).toBeOnTheScreen();
});

describe('with prices', () => {
  const buildPricedFile = price =>
    buildPickedFile({
      rows: [
        ['EPC', 'SKU', 'Price'],
        [ITEMS[0].epc, 'RG-1', price],
      ],
    });

  beforeEach(() => importFile(buildPricedFile('1500000 Ks')));

  it('shows a changed value with its unit', async () => {
    await refreshFrom(buildPricedFile('1,750,000 Ks'));

    expect(screen.getByText('Value: 1,500,000 Ks → 1,750,000 Ks')).toBeOnTheScreen();
  });

  it('asks before it changes only the unit', async () => {
    await refreshFrom(buildPricedFile('$1500000'));

    expect(screen.getByText(/changes its unit: Ks → \$/)).toBeOnTheScreen();
  });
});

it('shows the barcode and the location of a product row that changed', async () => {
  const buildProductFile = qty =>
    buildPickedFile({
      rows: [
        ['Barcode', 'SKU', 'Location', 'Quantity'],
        ['036000291452', 'TS-1', 'Floor', '3'],
        ['036000291452', 'TS-1', 'Stock room', qty],
      ],
    });
  await importFile(buildProductFile('2'));

  await refreshFrom(buildProductFile('7'));

  expect(screen.getByText('Stock room')).toBeOnTheScreen();
  expect(screen.getByText('036000291452')).toBeOnTheScreen();
});
