import { guessMapping, restoreMapping } from './guessMapping';

it.each([
  ['RFID Tag ID', 'epc'],
  ['UHF tag no.', 'epc'],
  ['Item #', 'stockCode'],
  ['Variant SKU', 'stockCode'],
  ['ＳＫＵ', 'stockCode'],
  ['Product type', 'group'],
  ['Storage Location', 'location'],
  ['Qty on hand', 'qty'],
  ['EPC (required)', 'epc'],
  ['Stock Code (ပစ္စည်းကုဒ်)', 'stockCode'],
  ['နေရာ / Location', 'location'],
  ['Qty\nခု', 'qty'],
])('maps the header "%s" to %s', (header, field) => {
  expect(guessMapping([header])).toEqual({ [field]: header });
});

it.each(['Supplier name', 'Price', 'Read count', 'TID', 'Qty / box', 'Supplier အမည်'])(
  'leaves "%s" unmapped',
  header => {
    expect(guessMapping([header])).toEqual({});
  }
);

it('prefers the more specific of two headers, wherever it is', () => {
  expect(guessMapping(['Tags', 'Barcode', 'SKU', 'EPC'])).toEqual({ epc: 'EPC', stockCode: 'SKU' });
});

describe('restoreMapping', () => {
  const savedMapping = { epc: 'EPC', stockCode: 'Barcode' };

  it('keeps a saved choice over a better guess', () => {
    expect(restoreMapping(savedMapping, ['EPC', 'SKU', 'Barcode'])).toEqual(savedMapping);
  });

  it('guesses a field whose column was renamed', () => {
    expect(restoreMapping(savedMapping, ['RFID', 'Barcode']).epc).toBe('RFID');
  });

  it('leaves a field unmapped that the user did not use', () => {
    expect(restoreMapping(savedMapping, ['EPC', 'Barcode', 'Qty'])).toEqual(savedMapping);
  });
});
