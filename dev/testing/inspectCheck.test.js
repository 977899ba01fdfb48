import { encodeUtf8 } from '../../src/domain/text';
import { buildEpc } from './builders';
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

it.each([
  ['read_invalid', 'not a tag', {}],
  ['scan_filter_empty', '', { filter: { group: 'Hats', location: null } }],
  ['header_not_found', '', { mapping: { name: 'Title' } }],
])('refuses with %s', async (error, readsText, options) => {
  expect(await inspectCheck(LIST, readsText, options)).toMatchObject({ error });
});
