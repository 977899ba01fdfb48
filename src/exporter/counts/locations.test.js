import { buildEpc, buildItems, TEST_TIME } from '../../../dev/testing/builders';
import { fillLines } from '../../../dev/testing/countFiles';
import { buildProduct, listTags } from '../../../dev/testing/products';

const HEADER = 'SKU,Location,Qty';
const FLOOR_CHECK = { filter: { group: null, location: 'Floor' } };
const BY_LOCATION = { countedLocations: ['Floor', 'Back', 'Window'] };

describe('a barcode list', () => {
  const items = [
    buildProduct(0, 3),
    buildProduct(0, 2, { location: 'Back' }),
    buildProduct(1, 1, { location: 'Window' }),
  ];
  const file = [HEADER, 'TS-0,Floor,3', 'TS-0,Back,2'];

  /** Returns a check that read one tag of product 0 in each of `locations`. */
  const readIn = (locations, otherResultFields) => {
    const epcs = listTags(0, locations.length);
    const entries = epcs.map((epc, index) => [epc, { foundLocation: locations[index] }]);
    const resultFields = { ...Object.fromEntries(entries), ...otherResultFields };
    return { items, epcs, sessionFields: BY_LOCATION, resultFields };
  };

  it('changes only the row of the location that a filtered check counted', async () => {
    const check = { items, epcs: listTags(0, 4), sessionFields: FLOOR_CHECK };

    expect((await fillLines(check, file)).lines).toEqual(['TS-0,Floor,4', 'TS-0,Back,2']);
  });

  it('does so after the list is deleted', async () => {
    const check = { items, epcs: listTags(0, 4), sessionFields: FLOOR_CHECK, listFields: null };

    expect((await fillLines(check, file)).lines).toEqual(['TS-0,Floor,4', 'TS-0,Back,2']);
  });

  it.each([[{}], [null]])(
    'cannot split a check without locations, with the list %j',
    async listFields => {
      const { reasons } = await fillLines(
        { items, epcs: listTags(0, 4), listFields },
        file.slice(0, 2)
      );

      expect(reasons).toEqual({ locationUnknown: 1 });
    }
  );

  it('gives each location what was read there', async () => {
    const { lines } = await fillLines(readIn(['Floor', 'Back', 'Back', 'Back']), file);

    expect(lines).toEqual(['TS-0,Floor,1', 'TS-0,Back,3']);
  });

  it('does not drop a unit that was read where the product has no row', async () => {
    const { reasons } = await fillLines(readIn(['Floor', 'Window']), file);

    expect(reasons).toEqual({ locationUnknown: 2 });
  });

  it('keeps a unit that was read elsewhere on the only row of its product', async () => {
    const check = { ...readIn(['Floor', 'Window']), items: [items[0], items[2]] };

    expect((await fillLines(check, file.slice(0, 2))).lines).toEqual(['TS-0,Floor,2']);
  });

  it('adds a unit at repair back to the one location that is short', async () => {
    const note = { reason: 'repair', text: null, notedAt: TEST_TIME, unitCount: 1 };
    const check = readIn(['Floor', 'Back', 'Back'], { [items[0].epc]: { note } });

    expect((await fillLines(check, file)).lines).toEqual(['TS-0,Floor,2', 'TS-0,Back,2']);
  });

  it('leaves the rows of a location that the list does not have', async () => {
    const { lines } = await fillLines(readIn(['Floor']), [...file, 'TS-0,Other branch,9']);

    expect(lines).toEqual(['TS-0,Floor,1', 'TS-0,Back,0', 'TS-0,Other branch,9']);
  });

  it('takes an unknown location for the whole shop, if the file has no known one', async () => {
    const { lines } = await fillLines(readIn(['Floor', 'Back']), [HEADER, 'TS-0,Main St,5']);

    expect(lines).toEqual(['TS-0,Main St,2']);
  });

  it('leaves a total that only names one of its shelves', async () => {
    const check = { items, epcs: listTags(0, 3), sessionFields: FLOOR_CHECK };

    expect((await fillLines(check, [HEADER, 'TS-0,Floor,5'])).lines).toEqual(['TS-0,Floor,5']);
  });

  it('knows a column of locations under any header', async () => {
    const { lines } = await fillLines(readIn(['Floor', 'Back']), ['SKU,Lager,Qty', 'TS-0,Floor,3']);

    expect(lines).toEqual(['TS-0,Floor,1']);
  });

  it("fills the counted location's own column", async () => {
    const check = { items, epcs: listTags(0, 1), sessionFields: FLOOR_CHECK };

    const { lines } = await fillLines(check, ['SKU,In stock [Back],In stock [Floor]', 'TS-0,2,3']);

    expect(lines).toEqual(['TS-0,2,1']);
  });

  it('keeps a count of the floor out of the column of the store', async () => {
    const check = { items, epcs: listTags(0, 1), sessionFields: FLOOR_CHECK };
    const squareFile = [
      'SKU,Location,Current Quantity Main St,New Quantity Main St',
      'TS-0,Floor,5,',
    ];

    expect((await fillLines(check, squareFile)).reasons).toEqual({ notCovered: 1 });
  });

  it('does not stock a product where it is "not stocked" and was not read', async () => {
    const { lines } = await fillLines(readIn(['Floor']), [...file, 'TS-0,Window,not stocked']);

    expect(lines.at(-1)).toBe('TS-0,Window,not stocked');
  });
});

describe('a tag list', () => {
  const items = buildItems(4, index => ({
    stockCode: index < 3 ? 'RG' : 'NK',
    location: ['Floor', 'Floor', 'Back', 'Window'][index],
  }));
  const file = [HEADER, 'RG,Floor,2', 'RG,Back,1'];
  const epcs = items.map(({ epc }) => epc);
  const findFirstItem = fields => ({
    items,
    epcs,
    sessionFields: BY_LOCATION,
    resultFields: { [buildEpc(0)]: fields },
  });

  it('counts each item where it belongs, in a check without locations', async () => {
    const { lines } = await fillLines({ items, epcs: epcs.slice(1) }, file);

    expect(lines).toEqual(['RG,Floor,1', 'RG,Back,1']);
  });

  it('counts a misplaced item where it was read', async () => {
    const { lines } = await fillLines(
      findFirstItem({ foundLocation: 'Back', isMisplaced: true }),
      file
    );

    expect(lines).toEqual(['RG,Floor,1', 'RG,Back,2']);
  });

  it('does not move an item for a stray read', async () => {
    expect((await fillLines(findFirstItem({ foundLocation: 'Back' }), file)).reasons).toEqual({
      equal: 2,
    });
  });

  it('keeps a misplaced item in stock when its stock code has no row where it was read', async () => {
    const check = findFirstItem({ foundLocation: 'Window', isMisplaced: true });

    expect((await fillLines(check, file)).reasons).toEqual({ equal: 2 });
  });

  it('does not count an item twice that was read outside its uncounted location', async () => {
    const check = {
      items,
      epcs,
      sessionFields: FLOOR_CHECK,
      resultFields: { [buildEpc(2)]: { foundLocation: 'Floor' } },
    };

    expect((await fillLines(check, file)).lines).toEqual(file.slice(1));
  });

  it('leaves an item that the till has moved since the import', async () => {
    expect((await fillLines({ items, epcs }, [HEADER, 'NK,Back,1'])).lines).toEqual(['NK,Back,1']);
  });

  it('leaves two rows of one stock code in one location', async () => {
    const { reasons } = await fillLines({ items, epcs }, [HEADER, 'RG,Floor,1', 'RG,floor,1']);

    expect(reasons).toEqual({ repeated: 2 });
  });
});
