import fc from 'fast-check';

import { convertItemsToRows, generateItems, serializeFile } from '../../dev/samples';
import { buildItem } from '../../dev/testing/builders';
import { inspectBytes } from '../../dev/testing/inspectBytes';
import limits from '../domain/limits.json';

const SEED = 20270110;
const REFUSAL_CODES = [
  'file_corrupt',
  'file_empty',
  'file_encoding_invalid',
  'file_encrypted',
  'file_too_large',
  'file_unsupported',
  'mapping_incomplete',
  'no_valid_rows',
];

const wordArbitrary = fc.constantFrom(
  ...['Ring', '00123', '1-2', '3/4', 'TRUE', '12E3', '2.10', '18"', '"Star"', "Men's", '=A1'],
  ...['<b>', '&amp;', 'Pavé', 'ရွှေလက်စွပ်', '၁၂', '编号', '💍']
);
const textArbitrary = fc
  .tuple(
    fc.array(wordArbitrary, { minLength: 1, maxLength: 4 }),
    fc.constantFrom(' ', ', ', ';', '|', '\n')
  )
  .map(([words, separator]) => words.join(separator));
const itemsArbitrary = fc.uniqueArray(
  fc.record({
    epc: fc
      .uint8Array({ minLength: limits.minEpcLength / 2, maxLength: limits.maxEpcLength / 2 })
      .map(bytes => Buffer.from(bytes).toString('hex').toUpperCase()),
    stockCode: textArbitrary,
    name: fc.option(textArbitrary),
    group: fc.option(textArbitrary),
    location: fc.option(textArbitrary),
    qty: fc.nat(limits.maxQty),
  }),
  { minLength: 1, selector: item => item.epc }
);

const sampleItems = generateItems({ itemCount: 30 });
const serializeSample = fileName => serializeFile(fileName, convertItemsToRows(sampleItems));

const createDamageArbitrary = bytes => {
  const offsetArbitrary = fc.noBias(fc.nat(bytes.length - 1));
  return fc.oneof(
    offsetArbitrary.map(length => bytes.slice(0, length)),
    fc.tuple(offsetArbitrary, fc.nat(255)).map(([offset, value]) => bytes.with(offset, value))
  );
};

// SheetJS logs each unknown record of a damaged XLS file.
beforeAll(() => jest.spyOn(console, 'error').mockImplementation());

describe.each(['stock.csv', 'stock.xls', 'stock.xlsx'])('%s', fileName => {
  it('gives back the items that were written', () =>
    fc.assert(
      fc.asyncProperty(itemsArbitrary, async items => {
        const result = await inspectBytes(serializeFile(fileName, convertItemsToRows(items)));

        expect(result).toMatchObject({ items, invalidRows: [], duplicateRows: [], warnings: [] });
      }),
      { seed: SEED, numRuns: 60 }
    ));

  it('gives items or a coded refusal when it is damaged', () =>
    fc.assert(
      fc.asyncProperty(createDamageArbitrary(serializeSample(fileName)), async bytes => {
        const { error } = await inspectBytes(bytes);

        expect([undefined, ...REFUSAL_CODES]).toContain(error);
      }),
      { seed: SEED, numRuns: 150 }
    ));
});

it('never imports wrong items from a damaged XLSX', () =>
  fc.assert(
    fc.asyncProperty(createDamageArbitrary(serializeSample('stock.xlsx')), async bytes => {
      const { items } = await inspectBytes(bytes);

      expect([undefined, sampleItems.map(buildItem)]).toContainEqual(items);
    }),
    { seed: SEED, numRuns: 200 }
  ));
