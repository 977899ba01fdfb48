import { buildEpc, buildItems, buildScanSession, TEST_TIME } from '../../../dev/testing/builders';
import { buildCheck, fillFile, fillLines } from '../../../dev/testing/countFiles';
import { buildProduct, listTags } from '../../../dev/testing/products';
import { formatGtin } from '../../domain/gtin';

const HEADER = 'SKU,Qty';
const FLOOR_FILTER = { group: null, location: 'Floor' };
const SPLIT_ITEMS = [
  buildProduct(0, 3),
  buildProduct(0, 2, { location: 'Back' }),
  buildProduct(1, 4),
];
const SPLIT_FILE = [HEADER, 'TS-0,5', 'TS-1,4'];
const FLOOR_EPCS = [...listTags(0, 2), ...listTags(1, 3)];

const buildNote = (reason, unitCount) => ({
  note: { reason, text: null, notedAt: TEST_TIME, unitCount },
});

const buildRings = (itemCount, getOverrides) =>
  buildItems(itemCount, index => ({ stockCode: 'RG', ...getOverrides?.(index) }));

describe('a barcode list', () => {
  it('writes the tags that were read, with a surplus', async () => {
    const check = { items: SPLIT_ITEMS, epcs: [...listTags(0, 4), ...listTags(1, 6)] };

    expect((await fillLines(check, SPLIT_FILE)).lines).toEqual(['TS-0,4', 'TS-1,6']);
  });

  it('finds a product by a barcode with an apostrophe or without its zeros', async () => {
    const [first, second] = [SPLIT_ITEMS[0], SPLIT_ITEMS[2]].map(({ epc }) => formatGtin(epc));
    const file = ['Barcode,Qty', `'${first},5`, `0${second},4`];

    const { lines } = await fillLines({ items: SPLIT_ITEMS, epcs: FLOOR_EPCS }, file);

    expect(lines).toEqual([`'${first},2`, `0${second},3`]);
  });

  it('adds up the barcodes that share a stock code', async () => {
    const items = [buildProduct(0, 3), buildProduct(1, 4, { stockCode: 'TS-0' })];

    expect((await fillLines({ items, epcs: FLOOR_EPCS }, [HEADER, 'TS-0,7'])).lines).toEqual([
      'TS-0,5',
    ]);
  });

  it('cannot split one barcode between two stock codes', async () => {
    const items = [buildProduct(0, 3), buildProduct(0, 4, { stockCode: 'TS-1' })];
    const file = [HEADER, 'TS-0,3', 'TS-1,4'];

    expect((await fillLines({ items, epcs: listTags(0, 6) }, file)).lines).toEqual(file.slice(1));
  });

  it.each([
    ['repair', 3],
    ['loan', 3],
    ['sold', 1],
    ['other', 1],
  ])(
    'counts two of three missing units that are noted as %s to a total of %i',
    async (reason, total) => {
      const product = buildProduct(0, 4);
      const resultFields = { [product.epc]: buildNote(reason, 2) };

      const { lines } = await fillLines({ items: [product], epcs: listTags(0, 1), resultFields }, [
        HEADER,
        'TS-0,4',
      ]);

      expect(lines).toEqual([`TS-0,${total}`]);
    }
  );
});

describe('a tag list', () => {
  it('writes the units that the found tags of a stock code stand for', async () => {
    const items = buildRings(3, index => ({ qty: index + 10 }));

    const { lines } = await fillLines({ items, epcs: [0, 2].map(buildEpc) }, [HEADER, 'RG,33']);

    expect(lines).toEqual(['RG,22']);
  });

  it('adds back every unit of a tag that is on loan', async () => {
    const items = buildRings(3, () => ({ qty: 5 }));
    const check = {
      items,
      epcs: [buildEpc(0)],
      resultFields: { [buildEpc(1)]: buildNote('loan') },
    };

    expect((await fillLines(check, [HEADER, 'RG,15'])).lines).toEqual(['RG,10']);
  });

  it('counts an item once that was noted and then marked as found', async () => {
    const check = {
      items: buildRings(2),
      epcs: [buildEpc(0)],
      resultFields: { [buildEpc(0)]: buildNote('repair') },
    };

    expect((await fillLines(check, [HEADER, 'RG,2'])).lines).toEqual(['RG,1']);
  });

  it('leaves a stock code that also has an item outside the filter', async () => {
    const items = buildRings(2, index => ({ location: ['Floor', 'Safe'][index] }));
    const check = { items, epcs: [buildEpc(0)], sessionFields: { filter: FLOOR_FILTER } };

    expect(await fillLines(check, [HEADER, 'RG,2'])).toEqual({
      lines: ['RG,2'],
      reasons: { notCovered: 1 },
    });
  });

  it.each(['rg', '1.2E+11'])('does not take the code %s for a listed one', async code => {
    const items = buildItems(2, index => ({ stockCode: ['RG', '1.2E+11'][index] }));

    const { reasons } = await fillLines({ items, epcs: [buildEpc(0)] }, [HEADER, `${code},7`]);

    expect(reasons).toEqual({ notListed: 1 });
  });
});

describe('coverage', () => {
  const fillSplitFile = async options =>
    (await fillLines({ items: SPLIT_ITEMS, epcs: FLOOR_EPCS, ...options }, SPLIT_FILE)).lines;
  const buildSource = (location, fields) =>
    buildScanSession({ filter: { group: null, location }, ...fields });
  const combineSessions = sources => ({
    sessionFields: { sourceSessions: sources },
    sessions: sources,
  });

  it('keeps a count of the floor out of a total', async () => {
    expect(await fillSplitFile({ sessionFields: { filter: FLOOR_FILTER } })).toEqual([
      'TS-0,5',
      'TS-1,3',
    ]);
  });

  it('leaves the products of a location that the check never reached', async () => {
    expect(await fillSplitFile({ sessionFields: { countedLocations: ['floor'] } })).toEqual([
      'TS-0,5',
      'TS-1,3',
    ]);
  });

  it('leaves the products of a location that no combined check covered', async () => {
    const sources = [buildSource('Floor'), buildSource('Window')];

    expect(await fillSplitFile(combineSessions(sources))).toEqual(['TS-0,5', 'TS-1,3']);
  });

  it('writes a total that combined checks covered between them', async () => {
    const sources = [buildSource('Floor'), buildSource('Back')];

    expect(await fillSplitFile(combineSessions(sources))).toEqual(['TS-0,2', 'TS-1,3']);
  });

  it('covers no more in a recount than its sources did', async () => {
    const sources = [buildSource('Floor'), buildSource('Window')];
    const combination = buildSource(null, { sourceSessions: sources });
    const recount = {
      sessionFields: { sourceSessions: [combination] },
      sessions: [combination, ...sources],
    };

    expect(await fillSplitFile(recount)).toEqual(['TS-0,5', 'TS-1,3']);
  });

  it('goes by the filter of a source that has been deleted', async () => {
    const sessionFields = { sourceSessions: [{ id: 'deleted', filter: FLOOR_FILTER }] };

    expect(await fillSplitFile({ sessionFields })).toEqual(['TS-0,5', 'TS-1,3']);
  });

  it('writes nothing for a check without reads', async () => {
    expect(await fillSplitFile({ epcs: [] })).toEqual(['TS-0,5', 'TS-1,4']);
  });

  it('leaves a product that a refresh has changed since', async () => {
    const currentItems = [...SPLIT_ITEMS.slice(0, 2), buildProduct(1, 10)];

    expect(await fillSplitFile({ currentItems })).toEqual(['TS-0,2', 'TS-1,4']);
  });

  it('leaves a product that a refresh has added since', async () => {
    const check = {
      items: SPLIT_ITEMS,
      epcs: listTags(2, 1),
      currentItems: [...SPLIT_ITEMS, buildProduct(2, 0)],
    };

    expect((await fillLines(check, [HEADER, 'TS-2,1'])).reasons).toEqual({ listChanged: 1 });
  });

  it('writes the totals of a whole-file check whose list is deleted', async () => {
    expect(await fillSplitFile({ listFields: null })).toEqual(['TS-0,2', 'TS-1,3']);
  });

  it('writes no total of a filtered check whose list is deleted', async () => {
    const options = { listFields: null, sessionFields: { filter: FLOOR_FILTER } };

    expect(await fillSplitFile(options)).toEqual(['TS-0,5', 'TS-1,4']);
  });
});

describe('rows that the import left out', () => {
  const check = { items: [buildProduct(0, 3), buildProduct(1, 4)], epcs: FLOOR_EPCS };

  it('keep the stock code that they belong to unchanged', async () => {
    const skippedRows = [{ reason: 'barcode_check_digit', value: '12345678', stockCode: 'TS-0' }];
    const listFields = { skippedRowCount: 1, skippedRows };

    expect(await fillLines({ ...check, listFields }, [HEADER, 'TS-0,3', 'TS-1,9'])).toEqual({
      lines: ['TS-0,3', 'TS-1,3'],
      reasons: { skippedRows: 1 },
    });
  });

  it('keep every row above its expected units unchanged, when they are not all known', async () => {
    const listFields = { skippedRowCount: 500 };

    const { lines } = await fillLines({ ...check, listFields }, [HEADER, 'TS-0,4', 'TS-1,4']);

    expect(lines).toEqual(['TS-0,4', 'TS-1,3']);
  });
});

describe('a row of the file', () => {
  const check = { items: [buildProduct(0, 3), buildProduct(1, 4)], epcs: listTags(0, 2) };

  it.each([
    ['repeated', ['TS-0,1', 'TS-0,2']],
    ['equal', ['TS-0,2.000']],
    ['notUnits', ['TS-0,2.5']],
    ['notListed', ['TS-7,1', 'Total,12']],
  ])('stays as it is when it is %s', async (reason, lines) => {
    expect(await fillLines(check, [HEADER, ...lines])).toEqual({
      lines,
      reasons: { [reason]: lines.length },
    });
  });

  it('stays as it is when an unquoted comma has shifted its cells', async () => {
    const file = ['SKU,Name,Qty', 'TS-0,Tee, white,3', 'TS-1,Tee,4'];

    expect((await fillLines(check, file)).lines).toEqual(['TS-0,Tee, white,3', 'TS-1,Tee,0']);
  });

  it('is listed when it goes to 0, but not when the till has none already', async () => {
    const items = [0, 1, 2].map(index => buildProduct(index, 2));
    const file = 'SKU,On hand (current),On hand (new)\nTS-0,2,\nTS-1,2,\nTS-2,0,';

    const { plan } = await fillFile(await buildCheck({ items, epcs: listTags(0, 1) }), file);

    expect(plan.zeroChanges).toMatchObject([{ presentCount: 2, result: { stockCode: 'TS-1' } }]);
  });
});

describe('the export that a barcode list was imported from', () => {
  const check = {
    items: [buildProduct(0, 5)],
    epcs: listTags(0, 4),
    listFields: { mapping: { stockCode: 'SKU', qty: 'On hand (current)' } },
  };
  const fillRow = row => fillLines(check, ['SKU,On hand (current),On hand (new)', row]);

  it.each([
    ['a delivery', 'TS-0,15,'],
    ['a sale', 'TS-0,3,'],
  ])('keeps %s that the till has booked since', async (_, row) => {
    expect(await fillRow(row)).toEqual({ lines: [row], reasons: { fileChanged: 1 } });
  });

  it.each([
    ['the list', 'TS-0,5,'],
    ['the count', 'TS-0,4,'],
  ])('gets the count where the till agrees with %s', async (_, row) => {
    expect((await fillRow(row)).lines).toEqual([`${row}4`]);
  });
});

it('does not offer to keep the old location of a product whose tags are in another', async () => {
  const epcs = listTags(0, 5);
  const check = await buildCheck({
    items: SPLIT_ITEMS.slice(0, 2),
    epcs,
    resultFields: Object.fromEntries(epcs.map(epc => [epc, { foundLocation: 'Back' }])),
  });

  const { plan } = await fillFile(check, 'SKU,Location,Qty\nTS-0,Floor,3\nTS-0,Back,2');

  expect(plan).toMatchObject({ changes: [{ count: 0 }, { count: 5 }], zeroChanges: [] });
});
