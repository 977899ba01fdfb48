import { buildResult } from '../../dev/testing/builders';
import { buildProduct, listTags } from '../../dev/testing/products';
import { listRefills } from './refills';

/** Returns the results of one product with a tag in each of `foundLocations`. */
const buildProductResults = foundLocations => {
  const product = buildProduct(0, 0);
  const productRow = buildResult({ ...product, gtin: product.epc, category: null });
  const tagRows = listTags(0, foundLocations.length).map((epc, index) =>
    buildResult({ epc, gtin: product.epc, foundLocation: foundLocations[index] })
  );
  return [productRow, ...tagRows];
};

it('gives the units elsewhere of a product that has none in the location', async () => {
  const results = buildProductResults(['Stock room', 'stock  room', 'Van']);

  expect(await listRefills(results, 'Floor')).toMatchObject([
    {
      locationCounts: [
        { value: 'Stock room', count: 2 },
        { value: 'Van', count: 1 },
      ],
    },
  ]);
});

it.each([
  ['a unit in the location, in another spelling', ['Stock room', 'floor']],
  ['no unit anywhere', []],
  ['only a unit that was found by hand', [null]],
])('leaves out a product with %s', async (_, foundLocations) => {
  expect(await listRefills(buildProductResults(foundLocations), 'Floor')).toEqual([]);
});
