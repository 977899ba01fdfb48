import { decodeGtin } from '../../src/domain/gtin';
import { generateProducts } from '../samples';
import { buildItems, buildScanSession } from '../testing/builders';
import { listShopEpcs } from './simulatedShop';

const ITEMS = buildItems(400, index => ({ location: index < 280 ? 'Safe' : 'Window' }));
const FILTER = { group: null, location: 'Safe' };

const countByLocation = epcs => {
  const counts = { Safe: 0, Window: 0, unlisted: 0 };
  for (const epc of epcs) counts[ITEMS.find(item => item.epc === epc)?.location ?? 'unlisted'] += 1;
  return counts;
};

it('has a few missing, misplaced and foreign tags', () => {
  const epcs = listShopEpcs({ session: buildScanSession({ filter: FILTER }), items: ITEMS });

  expect(countByLocation(epcs)).toEqual({ Safe: 276, Window: 3, unlisted: 3 });
});

it('lets a recount find half of the missing tags', () => {
  const session = buildScanSession({ filter: FILTER, sourceSessions: [{ id: 'first' }] });

  expect(countByLocation(listShopEpcs({ session, items: ITEMS })).Safe).toBe(278);
});

it('answers for a barcode list with a few units short and over', () => {
  const items = generateProducts(53).map(item => ({ ...item, qty: 1 }));

  const epcs = listShopEpcs({ session: buildScanSession({ tagEncoding: 'barcode' }), items });

  const tagCounts = items.map(item => epcs.filter(epc => decodeGtin(epc) === item.epc).length);
  expect(tagCounts).toEqual([1, 1, 0, ...Array(49).fill(1), 2]);
});
