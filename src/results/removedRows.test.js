import { buildEpc, buildResult, buildScanSession } from '../../dev/testing/builders';
import { buildProduct } from '../../dev/testing/products';
import { CATEGORY } from '../domain/classification';
import { loadRemovedRows } from './removedRows';

const buildMissing = fields => buildResult({ category: CATEGORY.MISSING, ...fields });

const buildShortProduct = qty => {
  const product = buildProduct(0, qty);
  return buildMissing({ ...product, gtin: product.epc });
};

const listRemovedRows = (sourceResults, results, fields) => {
  const source = buildScanSession(fields);
  const session = buildScanSession({ ...fields, sourceSessions: [source] });
  const resultRepository = { listSessions: () => [source], loadResults: async () => sourceResults };
  return loadRemovedRows({ resultRepository }, { session, results });
};

it('lists an item whose tag the recount read as unknown', async () => {
  const rows = await listRemovedRows(
    [buildMissing()],
    [buildResult({ category: CATEGORY.UNKNOWN })]
  );

  expect(rows).toMatchObject([{ epc: buildEpc(0), category: CATEGORY.MISSING }]);
});

it('does not list an item whose tag layout was corrected', async () => {
  const results = [buildMissing({ epc: '000010000123', sourceTag: '10000123' })];

  expect(await listRemovedRows([buildMissing({ epc: '10000123' })], results)).toEqual([]);
});

it('gives the units by which a product has decreased', async () => {
  const rows = await listRemovedRows([buildShortProduct(5)], [buildShortProduct(2)], {
    tagEncoding: 'barcode',
  });

  expect(rows).toMatchObject([{ stockCode: 'TS-0', qty: 3 }]);
});
