import { guessMapping, restoreMapping } from './guessMapping';

it.each([
  ['RFID Tag ID', 'epc'],
  ['UHF tag no.', 'epc'],
  ['Item #', 'stockCode'],
  ['Asset Tag', 'stockCode'],
  ['Variant SKU', 'stockCode'],
  ['ＳＫＵ', 'stockCode'],
  ['Product type', 'group'],
  ['Storage Location', 'location'],
  ['Qty on hand', 'qty'],
  ['Unit price', 'value'],
  ['Price [Main Shop]', 'value'],
  ['Cost (US$)', 'value'],
  ['Value in MMK', 'value'],
  ['စျေးနှုန်း (ကျပ်)', 'value'],
  ['Weight, g', 'weight'],
  ['Gross Wt', 'weight'],
  ['N.Wt (gms)', 'weight'],
  ['အလေးချိန် (ကျပ်သား)', 'weight'],
  ['EPC (required)', 'epc'],
  ['Stock Code (ပစ္စည်းကုဒ်)', 'stockCode'],
  ['နေရာ / Location', 'location'],
  ['Qty\nခု', 'qty'],
])('maps the header "%s" to %s', (header, field) => {
  expect(guessMapping([header])).toEqual({ [field]: header });
});

it.each([
  'Supplier name',
  'Total value',
  'Price / g',
  'Sold by weight',
  'Option1 Value',
  'Read count',
  'TID',
  'Qty / box',
  'Supplier အမည်',
])('leaves "%s" unmapped', header => {
  expect(guessMapping([header])).toEqual({});
});

it('prefers the more specific of two headers, wherever it is', () => {
  expect(guessMapping(['Tags', 'Barcode', 'SKU', 'EPC'])).toEqual({ epc: 'EPC', stockCode: 'SKU' });
});

describe('restoreMapping', () => {
  const savedMapping = { epc: 'EPC', stockCode: 'Barcode' };
  const list = { mapping: savedMapping, importOptions: { headers: ['EPC', 'Barcode', 'Qty'] } };

  it('keeps a saved choice over a better guess', () => {
    expect(restoreMapping(list, ['EPC', 'SKU', 'Barcode'])).toEqual(savedMapping);
  });

  it('guesses a field whose column was renamed', () => {
    expect(restoreMapping(list, ['RFID', 'Barcode']).epc).toBe('RFID');
  });

  it('guesses a field whose column is new', () => {
    expect(restoreMapping(list, ['EPC', 'Barcode', 'Qty', 'Tray'])).toEqual({
      ...savedMapping,
      location: 'Tray',
    });
  });

  it('leaves a field unmapped that the user did not use', () => {
    expect(restoreMapping(list, ['EPC', 'Barcode', 'Qty'])).toEqual(savedMapping);
  });
});
