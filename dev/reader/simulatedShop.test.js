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
