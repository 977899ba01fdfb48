import { createFilterPredicate } from '../../src/domain/filter';

// One tag in this many is not read. A recount finds every second one of those.
const MISSING_TAG_INTERVAL = 70;
const FIRST_MISSING_INDEX = 2;
const MAX_MISPLACED_COUNT = 9;
const FOREIGN_EPCS = [
  'E28068940000501A7C3D11A4',
  'E28068940000501A7C3D2B70',
  'E28068940000401B90E6E82D',
];

/** Returns the EPCs that a sweep of the shop reads during a check, in the order of the sweep. */
export const listShopEpcs = ({ session, items }) => {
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
