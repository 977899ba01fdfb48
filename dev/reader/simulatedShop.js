import { createFilterPredicate } from '../../src/domain/filter';
import { countsProducts } from '../../src/domain/tagEncoding';
import { listProductEpcs } from '../samples/generateProducts';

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

/** Returns an item for each tag that the rows of a barcode list stand for. */
const listProductTags = rows =>
  rows.flatMap((row, index) => {
    const surplusCount = (index + 1) % SURPLUS_ROW_INTERVAL === 0 ? 1 : 0;
    const tagCount = Math.min(row.qty + surplusCount, MAX_UNITS_PER_ROW);
    const epcs = listProductEpcs(row.epc, tagCount, index * MAX_UNITS_PER_ROW);
    return epcs.map(epc => ({ ...row, epc }));
  });

/** Returns the EPCs that a sweep of the shop reads during a check, in the order of the sweep. */
export const listShopEpcs = ({ session, items: rows }) => {
  const items = countsProducts(session) ? listProductTags(rows) : rows;
  const isInFilter = createFilterPredicate(session.filter);
  const missingInterval = MISSING_TAG_INTERVAL * (session.sourceSessions.length > 0 ? 2 : 1);
  const epcs = items
    .filter(isInFilter)
    .filter((_, index) => index % missingInterval !== FIRST_MISSING_INDEX)
    .map(item => item.epc);

  const misplacedCount = Math.min(Math.ceil(epcs.length / 100), MAX_MISPLACED_COUNT);
  const misplacedItems = items.filter(item => !isInFilter(item)).slice(0, misplacedCount);
  const unexpectedEpcs = [...misplacedItems.map(item => item.epc), ...FOREIGN_EPCS];
  const spacing = Math.ceil(epcs.length / unexpectedEpcs.length);
  unexpectedEpcs.forEach((epc, index) => epcs.splice((index + 1) * spacing, 0, epc));
  return epcs;
};
