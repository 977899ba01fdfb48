import { buildCheck } from '../../../dev/testing/countFiles';
import { buildProduct, listTags } from '../../../dev/testing/products';
import { findDefaultTable, readSheets } from '../../importer';
import { guessCountColumns } from './countColumns';

const PRODUCT = buildProduct(0, 3);

const guessColumns = async (text, listFields = {}) => {
  const check = await buildCheck({ items: [PRODUCT], epcs: listTags(0, 1), listFields });
  const bytes = new Uint8Array(Buffer.from(text.replace('#', PRODUCT.epc)));
  return guessCountColumns(findDefaultTable(await readSheets(bytes)), check);
};

it.each([
  [
    "Shopify's inventory",
    'Handle,SKU,HS Code,Location,Bin name,Available (not editable),On hand (current),On hand (new)\ntee,TS-0,6205,Floor,,3,3,',
    { product: 'SKU', count: 'On hand (new)', location: 'Location' },
  ],
  [
    "Shopify's inventory with a column for each location",
    'Handle,SKU,Floor\ntee,TS-0,3',
    { product: 'SKU', count: 'Floor' },
  ],
  [
    "Shopify's products",
    "Handle,Variant SKU,Variant Inventory Qty,Variant Barcode\ntee,TS-0,3,'#",
    { product: 'Variant Barcode', count: 'Variant Inventory Qty' },
  ],
  [
    'Square',
    'Token,SKU,GTIN,Current Quantity Main St,New Quantity Main St,Stock Alert Count Main St\nx,TS-0,#,3,,5',
    { product: 'GTIN', count: 'New Quantity Main St' },
  ],
  [
    'Loyverse, without barcodes',
    'Handle,SKU,Barcode,SKU of included item,Price [Shop],In stock [Shop],Low stock [Shop]\ntee,TS-0,,,9,3,1',
    { product: 'SKU', count: 'In stock [Shop]' },
  ],
  [
    'Odoo',
    'Internal Reference,Location,On Hand Quantity,Counted Quantity\nTS-0,Floor,3,',
    { product: 'Internal Reference', count: 'Counted Quantity', location: 'Location' },
  ],
])('guesses the columns of %s', async (_, text, expectedColumns) => {
  expect(await guessColumns(text)).toEqual({ location: null, ...expectedColumns });
});

describe('with a column for each of two stores', () => {
  const text =
    'SKU,Current Quantity A St,New Quantity A St,Current Quantity B St,New Quantity B St\nTS-0,3,,8,';

  it('guesses the store that the list was imported from', async () => {
    const { count } = await guessColumns(text, { mapping: { qty: 'Current Quantity B St' } });

    expect(count).toBe('New Quantity B St');
  });

  it('guesses none otherwise', async () => {
    expect((await guessColumns(text)).count).toBeNull();
  });
});

it('does not take a column of groups for locations of the same name', async () => {
  expect((await guessColumns('SKU,Category,Qty\nTS-0,Floor,3')).location).toBeNull();
});
