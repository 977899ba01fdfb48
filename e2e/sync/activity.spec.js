import { millisecondsInDay } from 'date-fns/constants';

import { buildActivityDraft, readEvents } from '../../dev/testing/activityEvents';
import { buildItems, buildResult, buildScanSession } from '../../dev/testing/builders';
import { CATEGORY } from '../../src/domain/classification';
import limits from '../../src/domain/limits.json';
import { selectHiddenLosses, selectRecentEvents } from '../../src/selectors/activitySelectors';
import { expect, test } from './fixtures';
import { readServerData } from './readAccountData';

const [FOUND_ITEM, LOST_ITEM] = buildItems(2);
const RESULTS = [
  buildResult(FOUND_ITEM),
  buildResult({ ...LOST_ITEM, category: CATEGORY.MISSING, readCount: 0, lastReadAt: null }),
];
const DELETION = { type: 'checkDeleted', items: [{ stockCode: LOST_ITEM.stockCode }] };

let phone;
let session;

const deleteSession = () => phone.services.resultRepository.deleteSession(session.id);

const logEvents = count => {
  const draft = buildActivityDraft({ deviceTime: Date.now() });
  const activityDrafts = Array(count).fill(draft);
  return phone.database.finishScanSession(buildScanSession(), RESULTS, { activityDrafts });
};

test.beforeEach(async ({ launchPhone }) => {
  phone = await launchPhone();
  session = await phone.database.finishScanSession(buildScanSession(), RESULTS);
  await phone.completeSync();
});

test('a full phone deletes a check and still reports it', async ({ launchPhone }) => {
  phone.storage.fillDisk();

  await deleteSession();
  await phone.completeSync();

  expect(await readServerData(launchPhone)).toMatchObject({ sessions: {}, events: [DELETION] });
});

test('another phone brings an event back after a restore', async ({ server, launchPhone }) => {
  await server.devApi.post('/backup');
  await deleteSession();
  await phone.completeSync();
  const ownerPhone = await launchPhone();
  await ownerPhone.completeSync();
  const expectedEvents = await readEvents(ownerPhone.database);
  await phone.stopApp();

  await server.devApi.post('/restore');
  await ownerPhone.completeSync();

  expect(expectedEvents).toMatchObject([DELETION]);
  expect((await readServerData(launchPhone)).events).toEqual(expectedEvents);
});

test('a clock that is set back for a moment buries no event', async ({ launchPhone }) => {
  const startTime = Date.now();
  await phone.completeSync();
  Object.assign(phone, { isOnline: false, clockErrorMs: -365 * millisecondsInDay });
  await deleteSession();
  const otherPhone = await launchPhone();
  const activityDrafts = [buildActivityDraft({ deviceTime: Date.now() })];
  await otherPhone.database.finishScanSession(buildScanSession(), RESULTS, { activityDrafts });
  await otherPhone.completeSync();

  Object.assign(phone, { isOnline: true, clockErrorMs: 0 });
  await phone.completeSync();

  const [newestEvent] = (await readServerData(launchPhone)).events;
  expect(newestEvent).toMatchObject(DELETION);
  expect(newestEvent.occurredAt).toBeGreaterThanOrEqual(startTime);
});

test('a new phone gets the recent events and a hidden loss, and pages the rest', async ({
  launchPhone,
}) => {
  await deleteSession();
  await logEvents(limits.recentActivityCount + 1);
  await phone.completeSync();

  const newPhone = await launchPhone();
  await newPhone.completeSync();
  const recentEvents = selectRecentEvents(newPhone.state);
  const olderPage = await newPhone.services.activityLog.fetchEventsBefore(recentEvents.at(-1));

  expect(recentEvents).toHaveLength(limits.recentActivityCount);
  expect(selectHiddenLosses(newPhone.state, session.listId)).toHaveLength(1);
  expect(olderPage).toMatchObject({ events: [{ type: 'listImported' }, DELETION], hasMore: false });
});
