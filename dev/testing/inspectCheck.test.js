import { readFileSync } from 'node:fs';
import path from 'node:path';

import { encodeUtf8 } from '../../src/domain/text';
import { buildEpc } from './builders';
import misplacedLocations from './fixtures/locations-trays.misplaced.json';
import { inspectCheck } from './inspectCheck';

const LIST = encodeUtf8(`EPC,SKU,Location\n${buildEpc(1)},A,Safe\n${buildEpc(2)},B,Window`);

it('gives the counts and results of a filtered check', async () => {
  const filter = { group: null, location: 'Safe' };

  expect(await inspectCheck(LIST, `${buildEpc(2)},-48,Safe\n`, { filter })).toMatchObject({
    counts: { matched: 0, missing: 1, extra: 1, unknown: 0 },
    results: [
      { category: 'missing', epc: buildEpc(1), stockCode: 'A', qty: 1 },
      { category: 'extra', epc: buildEpc(2), stockCode: 'B', qty: 1 },
    ],
  });
});

it('goes location by location when the reads have locations', async () => {
  const reads = [`${buildEpc(1)},-48,safe`, `${buildEpc(2)},-47,safe`, `${buildEpc(2)},-70,Window`];

  expect((await inspectCheck(LIST, reads.join('\n'))).results).toMatchObject([
    { stockCode: 'A', foundLocation: 'Safe', isMisplaced: false },
    { stockCode: 'B', foundLocation: 'Safe', isMisplaced: true },
  ]);
});

it('tells moves from stray reads in thirty simulated trays', async () => {
  const readFixture = name => readFileSync(path.join(__dirname, 'fixtures', name), 'utf8');
  const list = encodeUtf8(readFixture('locations-trays.csv'));

  const { results } = await inspectCheck(list, readFixture('locations-trays.reads.txt'));

  const rows = results.filter(row => row.isMisplaced);
  expect(rows.filter(row => row.foundLocation !== misplacedLocations[row.epc])).toEqual([]);
  expect(rows.length).toBeGreaterThanOrEqual(0.9 * Object.keys(misplacedLocations).length);
});

it('totals the amounts of the missing items', async () => {
  const list = encodeUtf8(`EPC,SKU,Price\n${buildEpc(1)},A,0.10\n${buildEpc(2)},B,0.20`);

  expect((await inspectCheck(list, '')).totals).toEqual({
    missingValue: '0.3',
    missingWeight: null,
  });
});

it.each([
  ['read_invalid', `${buildEpc(1)},-48,Roof`, {}],
  ['read_invalid', 'not a tag', {}],
  ['scan_filter_empty', '', { filter: { group: 'Hats', location: null } }],
  ['header_not_found', '', { mapping: { name: 'Title' } }],
])('refuses with %s', async (error, readsText, options) => {
  expect(await inspectCheck(LIST, readsText, options)).toMatchObject({ error });
});
