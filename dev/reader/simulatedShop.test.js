import { decodeGtin } from '../../src/domain/gtin';
import { generateProducts, SAMPLES } from '../samples';
import { buildItems, buildScanSession } from '../testing/builders';
import { createLocationSweep, listShopEpcs } from './simulatedShop';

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

it.each([
  ['before', '000000000000000000410237'],
  ['after', '410237000000000000000000'],
])('pads a short number on the right %s its list is corrected', (_, epc) => {
  const [item] = SAMPLES.shortNumbers.getItems();

  const epcs = listShopEpcs({ session: buildScanSession(), items: [{ ...item, epc }] });

  expect(epcs[0]).toBe(item.epc.padEnd(24, '0'));
});

describe('a sweep of one tray', () => {
  const items = buildItems(240, index => ({ location: `Tray ${1 + Math.floor(index / 40)}` }));
  const sweepLocation = createLocationSweep({ session: buildScanSession(), items });
  const countReadsOf = (location, reads) =>
    reads.filter(read => items.find(({ epc }) => epc === read.epc)?.location === location).length;

  it('reads more of the next tray at a higher power', () => {
    const strayCounts = [10, 20, 30].map(powerDbm =>
      countReadsOf('Tray 3', sweepLocation('Tray 2', powerDbm))
    );

    expect(strayCounts).toEqual([0, 4, 11]);
  });

  it('reads a misplaced piece in another tray only', () => {
    const isReadIn = location =>
      sweepLocation(location, 20).some(({ epc }) => epc === items[6].epc);

    expect(['Tray 1', 'Tray 4'].map(isReadIn)).toEqual([false, true]);
  });
});
