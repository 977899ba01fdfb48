import { createFilterPredicate, listFilterValues } from '../../src/domain/filter';
import { DEFAULT_POWER_DBM } from '../../src/domain/readerPower';
import { countsProducts } from '../../src/domain/tagEncoding';
import { createTextNormalizer } from '../../src/domain/text';
import { listProductEpcs } from '../samples/generateProducts';
import { getPrintedEpc } from '../samples/shortNumbers';

// One tag in this many is not read. A recount finds every second one of those.
const MISSING_TAG_INTERVAL = 70;
const FIRST_MISSING_INDEX = 2;
const MAX_MISPLACED_COUNT = 9;
// One row of a barcode list in this many has a unit too many.
const SURPLUS_ROW_INTERVAL = 53;
const MAX_UNITS_PER_ROW = 1000;
const FOREIGN_EPCS = [
  'E28068940000501A7C3D11A4',
  'E28068940000501A7C3D2B70',
  'E28068940000401B90E6E82D',
];

// One tag in this many lies `MOVE_DISTANCE` locations after its own.
const MOVED_TAG_INTERVAL = 700;
const FIRST_MOVED_INDEX = 5;
const MOVE_DISTANCE = 3;
const EDGE_TAG_COUNT = 12;
// In dBm, at the default power.
const NEAR_SIGNAL = { maxRssi: -44, spreadDb: 9 };
const STRAY_SIGNAL = { maxRssi: -67, spreadDb: 18 };
const MIN_AUDIBLE_RSSI = -72;

/** Returns an item for each tag that the rows of a barcode list stand for. */
const listProductTags = rows =>
  rows.flatMap((row, index) => {
    const surplusCount = (index + 1) % SURPLUS_ROW_INTERVAL === 0 ? 1 : 0;
    const tagCount = Math.min(row.qty + surplusCount, MAX_UNITS_PER_ROW);
    const epcs = listProductEpcs(row.epc, tagCount, index * MAX_UNITS_PER_ROW);
    return epcs.map(epc => ({ ...row, epc }));
  });

const listTaggedItems = ({ session, items }) =>
  countsProducts(session)
    ? listProductTags(items)
    : items.map(item => ({ ...item, epc: getPrintedEpc(item.epc) }));

const listPresentItems = (session, taggedItems) => {
  const missingInterval = MISSING_TAG_INTERVAL * (session.sourceSessions.length > 0 ? 2 : 1);
  return taggedItems
    .filter(createFilterPredicate(session.filter))
    .filter((_, index) => index % missingInterval !== FIRST_MISSING_INDEX);
};

/** Returns the EPCs that a sweep of the shop reads during a check, in the order of the sweep. */
export const listShopEpcs = check => {
  const items = listTaggedItems(check);
  const isInFilter = createFilterPredicate(check.session.filter);
  const epcs = listPresentItems(check.session, items).map(item => item.epc);

  const misplacedCount = Math.min(Math.ceil(epcs.length / 100), MAX_MISPLACED_COUNT);
  const misplacedItems = items.filter(item => !isInFilter(item)).slice(0, misplacedCount);
  const unexpectedEpcs = [...misplacedItems.map(item => item.epc), ...FOREIGN_EPCS];
  const spacing = Math.ceil(epcs.length / unexpectedEpcs.length);
  unexpectedEpcs.forEach((epc, index) => epcs.splice((index + 1) * spacing, 0, epc));
  return epcs;
};

/** Returns the EPCs that lie in each location, with the locations in natural order. */
const distributeEpcs = check => {
  const items = listTaggedItems(check);
  const getKey = createTextNormalizer();
  const keys = listFilterValues(items, 'location').map(({ value }) => getKey(value));
  const indexesByKey = new Map(keys.map((key, index) => [key, index]));
  const epcLists = keys.map(() => []);
  const addEpc = (epc, locationIndex) => epcLists[locationIndex % keys.length].push(epc);

  listPresentItems(check.session, items).forEach(({ epc, location }, index) => {
    const isMoved = index % MOVED_TAG_INTERVAL === FIRST_MOVED_INDEX;
    addEpc(epc, indexesByKey.get(getKey(location)) + (isMoved ? MOVE_DISTANCE : 0));
  });
  FOREIGN_EPCS.forEach((epc, index) => addEpc(epc, index * MOVE_DISTANCE));
  return { epcLists, getLocationIndex: location => indexesByKey.get(getKey(location)) };
};

/**
 * Returns a function that gives the reads of a sweep of one location: the tags that lie there, and
 * weak reads from the near edge of both neighbours, more of which answer at a higher power.
 */
export const createLocationSweep = check => {
  const { epcLists, getLocationIndex } = distributeEpcs(check);

  return (location, powerDbm) => {
    const locationIndex = getLocationIndex(location);
    const listReads = (epcs, { maxRssi, spreadDb }) =>
      epcs.map((epc, index) => ({
        epc,
        rssi: maxRssi - ((index * 5) % spreadDb) + Math.round(powerDbm) - DEFAULT_POWER_DBM,
      }));
    const strayEpcs = [
      ...(epcLists[locationIndex - 1] ?? []).slice(-EDGE_TAG_COUNT),
      ...(epcLists[locationIndex + 1] ?? []).slice(0, EDGE_TAG_COUNT),
    ];
    return [
      ...listReads(epcLists[locationIndex] ?? [], NEAR_SIGNAL),
      ...listReads(strayEpcs, STRAY_SIGNAL),
    ].filter(({ rssi }) => rssi >= MIN_AUDIBLE_RSSI);
  };
};
