import { buildEpc } from '../../dev/testing/builders';
import { buildSheet } from '../../dev/testing/buildSheet';
import { guessChoices, restoreChoices } from './importChoices';
import { getImportOptions } from './savedTable';
import { createTable, findDefaultTable } from './table';
import { validateTable } from './validateTable';

const EAN = '4006381333931';
const GTIN = `0${EAN}`;

const splitLine = line => (typeof line === 'string' ? line.split(',') : line);
const buildTable = (...lines) => createTable(buildSheet(lines.map(splitLine)));

const importLines = (...lines) => {
  const table = buildTable(...lines);
  return validateTable(table, guessChoices(table, { tagEncoding: 'barcode', skipZeroQty: true }));
};

const importRows = (...rows) => importLines('Barcode,SKU,Qty', ...rows);

describe('a barcode', () => {
  it.each([
    ['an EAN-13', EAN, GTIN],
    ['a GTIN-8', '96385074', '00000096385074'],
    ['a UPC-A that lost its zero', '36000291452', '00036000291452'],
    ['a text guard', `'${EAN}`, GTIN],
    ['spaces', '4 006381 333931', GTIN],
    ['Myanmar digits', '၉၆၃၈၅၀၇၄', '00000096385074'],
    ['a number with decimals', { value: Number(EAN), format: '#,##0.00' }, GTIN],
    ['a number shown with an exponent', { value: Number(EAN), format: '0.00E+00' }, GTIN],
  ])('is read from %s', async (_, cell, epc) => {
    expect((await importRows([cell, 'A', '2'])).items).toMatchObject([{ epc, qty: 2 }]);
  });

  it.each([
    ['barcode_empty', ''],
    ['barcode_check_digit', '4006381333932'],
    ['barcode_precision_lost', '4.00638E+12'],
    ['barcode_invalid', 'SHIRT-1'],
    ['barcode_invalid', '12345'],
  ])('leaves its row out with %s: %j', async (reason, cell) => {
    const result = await importRows([EAN, 'A', '1'], [cell, 'B', '2']);

    expect(result).toMatchObject({ skippedRows: [{ rowNumber: 3, reason }], shortEpcRows: [] });
  });
});

describe('a quantity', () => {
  it.each(['0', '-2', '-0.5', 'not stocked', 'Not stocked'])('expects none for %j', async text => {
    expect(await importRows([EAN, 'A', text])).toMatchObject({ items: [{ qty: 0 }], warnings: [] });
  });

  it.each(['many', '2.5', '3 boxes'])('leaves its row out for %j', async text => {
    const { skippedRows } = await importRows([EAN, 'A', text]);

    expect(skippedRows).toMatchObject([{ reason: 'qty_unreadable', value: text }]);
  });

  it('counts as 1 with a warning when it is empty', async () => {
    const result = await importRows([EAN, 'A', '']);

    expect(result).toMatchObject({ items: [{ qty: 1 }], warnings: [{ reason: 'qty_empty' }] });
  });

  it('counts as 1 without a warning when no column has it', async () => {
    expect(await importLines('Barcode', EAN)).toMatchObject({ items: [{ qty: 1 }], warnings: [] });
  });
});

it('keeps each row of a product', async () => {
  const result = await importRows(`${EAN},A,2`, `${EAN},A,3`);

  expect(result).toMatchObject({ items: [{ qty: 2 }, { qty: 3 }], duplicateRows: [] });
});

describe('the guess', () => {
  const listBarcodes = invalidCount =>
    Array.from({ length: 10 }, (_, index) => (index < invalidCount ? '4006381333932' : EAN));

  it.each([
    ['barcode', 'EPC', 1],
    ['hex', 'EPC', 2],
    ['barcode', 'EAN/UPC', 1],
    ['hex', 'EAN/UPC', 2],
    ['hex', 'Phone', 0],
  ])('is %s for the column %s with %d of 10 invalid', (tagEncoding, header, invalidCount) => {
    expect(guessChoices(buildTable(header, ...listBarcodes(invalidCount)))).toMatchObject({
      tagEncoding,
    });
  });

  it('prefers an EPC column to barcodes', () => {
    const table = buildTable('Barcode,RFID', `${EAN},${buildEpc(1)}`);

    expect(guessChoices(table)).toMatchObject({ tagEncoding: 'hex', mapping: { epc: 'RFID' } });
  });

  it('takes the barcode column once barcodes are chosen', () => {
    const table = buildTable('Barcode,RFID', `${EAN},${buildEpc(1)}`);

    expect(guessChoices(table, { tagEncoding: 'barcode' }).mapping.epc).toBe('Barcode');
  });

  it('finds barcodes that start far down', () => {
    const table = buildTable('SKU,GTIN', ...Array(300).fill('A,'), `B,${EAN}`);

    expect(guessChoices(table).tagEncoding).toBe('barcode');
  });

  it('recognizes barcodes that a spreadsheet rounded', () => {
    expect(guessChoices(buildTable('SKU,Barcode', 'A,4.00638E+12')).tagEncoding).toBe('barcode');
  });

  it('takes the barcode as the stock code when the SKU column is empty', () => {
    expect(guessChoices(buildTable('SKU,Barcode', `,${EAN}`)).mapping.stockCode).toBe('Barcode');
  });

  it('passes over a cover sheet', () => {
    const sheets = [buildSheet([['Report'], ['Shop']]), buildSheet([['Barcode'], [EAN]])];

    expect(findDefaultTable(sheets).sheet).toBe(sheets[1]);
  });

  it('follows a renamed barcode column on Remap', () => {
    const table = buildTable('SKU,Barcode', `A,${EAN}`);
    const choices = guessChoices(table);
    const list = { mapping: choices.mapping, importOptions: getImportOptions(table, choices) };

    expect(restoreChoices(buildTable('SKU,GTIN', `A,${EAN}`), list).mapping.epc).toBe('GTIN');
  });
});

describe('the export of a till', () => {
  it.each([
    [
      'Shopify',
      'Handle,Title,Product Category,Type,Tags,Option1 Value,Option2 Value,Variant SKU,Variant Inventory Qty,Variant Barcode',
      `tee,Tee,Apparel > Tops,Shirts,new,Default Title,,A,1,${EAN}`,
      `tee,,,,,M,White,B,4,${EAN}`,
    ],
    [
      'the newer Shopify',
      'Title,URL handle,Product category,Type,SKU,Variant Barcodes,Option1 value,Option2 value,Inventory quantity',
      `Tee,tee,Shirts,,A,${EAN},,,1`,
      `,tee,,,B,${EAN},M,White,4`,
    ],
    [
      'Square',
      'Token,Item Name,Variation Name,SKU,Categories,GTIN,Item Type,Option Value 1,Current Quantity Main,New Quantity Main',
      `T1,Tee,Regular,A,Shirts,${EAN},Physical good,,1,`,
      `T2,Tee,M / White,B,Shirts,${EAN},Physical good,M,4,`,
    ],
    [
      'Loyverse',
      'Handle,SKU,Name,Category,Option 1 value,Option 2 value,Barcode,In stock [Shop]',
      `tee,A,Tee,Shirts,,,${EAN},1`,
      `tee,B,,,M,White,${EAN},4`,
    ],
    [
      'Odoo',
      'Internal Reference,Name,Variant Values,Barcode,Product Category,Quantity On Hand',
      `A,Tee,,${EAN},Shirts,1`,
      `B,Tee,M / White,${EAN},Shirts,4`,
    ],
  ])('maps without help: %s', async (_, ...lines) => {
    const table = buildTable(...lines);

    const { items } = await validateTable(table, guessChoices(table));

    expect(items).toMatchObject([
      { epc: GTIN, stockCode: 'A', name: 'Tee', group: 'Shirts', qty: 1 },
      { epc: GTIN, stockCode: 'B', name: 'Tee · M / White', group: 'Shirts', qty: 4 },
    ]);
  });

  it('takes a name from a later row without a barcode', async () => {
    const { items } = await importLines('Handle,Title,SKU,Barcode', `tee,,B,${EAN}`, 'tee,Tee,A,');

    expect(items).toMatchObject([{ name: 'Tee' }]);
  });

  it('ignores a row that only adds an image', async () => {
    const result = await importLines(
      'Handle,Title,Barcode,Image Src',
      `tee,Tee,${EAN},`,
      'tee,,,2.jpg'
    );

    expect(result).toMatchObject({ items: [{ name: 'Tee' }], invalidRows: [] });
  });
});
