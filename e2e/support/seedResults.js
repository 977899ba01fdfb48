import { buildEpc, buildResult, buildScanSession } from '../../dev/testing/builders';
import { CATEGORY } from '../../src/domain/classification';
import { seedPhone } from './seedPhone';

const MINUTE_MS = 60000;
const AMOUNT_UNITS = { weight: 'g' };

const buildFound = (index, fields) =>
  buildResult({
    epc: buildEpc(index),
    stockCode: `RG-${1000 + index}`,
    location: 'Tray 7',
    value: '1610000',
    weight: '4.1',
    lastReadAt: Date.now() - (index % 18) * MINUTE_MS,
    ...fields,
  });

const buildMissing = (index, fields) =>
  buildFound(index, {
    category: CATEGORY.MISSING,
    readCount: 0,
    lastRssi: null,
    lastReadAt: null,
    ...fields,
  });

const buildNoted = (index, reason) => {
  const text = reason === 'other' ? 'At the photographer' : null;
  return buildMissing(index, {
    note: { reason, text, notedAt: Date.now(), notedBy: 'Evening shift' },
  });
};

/** The rows of a jeweller's day: two unexplained, some sold and some misplaced. */
export const buildDailyResults = () => [
  buildMissing(0, {
    stockCode: 'NK-1007',
    name: 'Box chain 22K',
    group: 'Necklaces',
    value: '7420000',
    weight: '18.4',
  }),
  buildMissing(1, { value: '2450000', weight: '6.2' }),
  ...[2, 3, 4].map(index => buildNoted(index, 'sold')),
  ...[5, 6].map(index =>
    buildFound(index, { foundLocation: `Tray ${index * 4}`, isMisplaced: true })
  ),
  ...Array.from({ length: 240 }, (_, index) => buildFound(100 + index)),
];

/** Adds a row for each finding that `buildDailyResults` lacks. */
const buildResultsWithEveryFinding = () => [
  ...buildDailyResults(),
  buildNoted(10, 'repair'),
  buildNoted(11, 'loan'),
  buildNoted(12, 'other'),
  buildMissing(13, { value: null, weight: null }),
  buildFound(14, { foundManually: true, foundBy: 'Evening shift' }),
];

/** Stores a list of the rows of `results` and a check that has just finished with them. */
export const seedResults = (phone, results, { listFields, ...sessionFields } = {}) =>
  seedPhone(phone, async ({ addList, database }) => {
    const mapping = { epc: 'EPC', stockCode: 'SKU', location: 'Tray', value: 'Price' };
    const items = results.filter(({ epc, gtin }) => gtin === null || gtin === epc);
    const list = await addList(items, { mapping, amountUnits: AMOUNT_UNITS, ...listFields });
    const session = buildScanSession({
      listId: list.id,
      listName: list.name,
      snapshotId: list.snapshotId,
      tagEncoding: list.importOptions.tagEncoding,
      amountUnits: list.amountUnits,
      countedBy: 'Evening shift',
      startedAt: Date.now() - 20 * MINUTE_MS,
      finishedAt: Date.now(),
      ...sessionFields,
    });
    await database.finishScanSession(session, results);
  });

/** Seeds a filtered check with every finding, and with every notice that an editable one can have. */
export const seedResultsWithEveryNotice = async phone => {
  const refusal = { status: 403, json: { code: 'quota_exceeded', message: 'Full.' } };
  await phone.page.route('**/api/sessions/*', route => route.fulfill(refusal));
  const filter = { group: 'Rings', location: 'Tray 7' };
  await seedResults(phone, buildResultsWithEveryFinding(), {
    filter,
    skippedRowCount: 3,
    sourceSessions: [{ id: buildScanSession().id, finishedAt: Date.now() - MINUTE_MS, filter }],
  });
};
