import { CLOTHING_SHOP, generateItems, SAMPLES } from '../../dev/samples';
import { BATTERY_MILLIVOLTS, FAULT } from '../../dev/reader';
import { getButton, getHeading, getSheet, getText, openTab, pressButton } from '../support/app';
import { test } from '../support/fixtures';
import { chooseFilter, startCheck } from '../support/lists';
import { callSimulation, setTagsInRange, switchReaderOff } from '../support/reader';
import { getCounter, prepareReader, reportTags, startScanning } from '../support/scanning';
import { seedPhone } from '../support/seedPhone';
import { setStorageFaults, stallStorage } from '../support/storage';
import { captureScreen, captureWithText } from './captureScreen';

const DAY_MS = 24 * 60 * 60 * 1000;
const ITEMS = SAMPLES.goldShowroom.getItems();
const RINGS_FILTER = { group: 'Rings', location: null };
const RINGS = ITEMS.filter(({ group }) => group === 'Rings');
const UNKNOWN_EPC = 'E28011606000020A1B7CE82D';

const listEpcs = items => items.map(({ epc }) => epc);
const addSignals = epcs => epcs.map((epc, index) => ({ epc, rssi: -42 - ((index * 7) % 29) }));

const seedPausedCheck = (phone, { ageMs, isListDeleted = false } = {}) =>
  seedPhone(phone, async ({ addList, addPausedCheck, database }) => {
    await addList(SAMPLES.watches.getItems(), { name: 'Watches' });
    const list = await addList(ITEMS);
    await addPausedCheck(list, listEpcs(RINGS.slice(138)), { filter: RINGS_FILTER, ageMs });
    if (isListDeleted) await database.deleteStockList(list.id);
  });

const openRingsCheck = async page => {
  await pressButton(page, /^Gold showroom.* items/);
  await chooseFilter(page, RINGS_FILTER);
  await startCheck(page);
};

test('Scan session from start to Finish', async ({ page, account }) => {
  await seedPhone({ page, account }, ({ addList }) => addList(ITEMS));
  await openRingsCheck(page);
  await getButton(page, 'Connect').waitFor();
  await captureScreen(page, 'scan-no-reader');

  const epcs = listEpcs(RINGS.filter(({ location }, index) => location !== 'Safe' && index % 90));
  epcs.splice(-2, 0, UNKNOWN_EPC, ITEMS.find(({ group }) => group !== 'Rings').epc);
  await startScanning(page);
  await reportTags(page, addSignals(epcs));
  await setTagsInRange(page, epcs.slice(0, 100));
  await getText(page, /^Scanning · \d{3}/).waitFor();
  await captureScreen(page, 'scan-scanning');

  await pressButton(page, 'By location');
  await captureScreen(page, 'scan-locations');

  await getCounter(page, 'missing').click();
  await getButton(page, 'Find item').first().waitFor();
  await captureScreen(page, 'live-tags-missing');
  await page.getByRole('searchbox').fill('tiara');
  await getHeading(page, 'No match in Missing').waitFor();
  await captureScreen(page, 'live-tags-no-match');
  await pressButton(page, 'Back');

  await pressButton(page, 'Finish');
  await captureScreen(page, 'scan-finish-skipped');
  await pressButton(page, 'Not yet');

  await startScanning(page);
  await reportTags(page, addSignals(listEpcs(RINGS.filter(({ location }) => location === 'Safe'))));
  await pressButton(page, 'Finish');
  await captureScreen(page, 'scan-finish');
  await pressButton(page, 'Not yet');

  await pressButton(page, 'Discard this check');
  await captureScreen(page, 'scan-discard');
  await pressButton(page, 'Cancel');

  await switchReaderOff(page);
  await getHeading(page, 'Reader disconnected').waitFor();
  await captureScreen(page, 'scan-disconnected');
});

test('Scan session with faults', async ({ page, account }) => {
  await seedPausedCheck({ page, account });
  await pressButton(page, 'Resume');
  await callSimulation(page, 'setBatteryMillivolts', BATTERY_MILLIVOLTS.LOW);
  await prepareReader(page);
  await callSimulation(page, 'injectFault', FAULT.ANTENNA_ERROR);
  await pressButton(page, 'Start');
  await getText(page, 'Reader problem').waitFor();
  await captureScreen(page, 'scan-reader-fault');

  await setStorageFaults(page, { write: true });
  await pressButton(page, 'Start');
  await getButton(page, 'Try again').waitFor();
  await captureScreen(page, 'scan-write-failure');

  await pressButton(page, 'Finish');
  await pressButton(getSheet(page), /^Finish/);
  await getHeading(page, 'The check is still open').waitFor();
  await captureScreen(page, 'scan-finish-failure');
});

test('Scan session with reads that are not saved', async ({ page, account }) => {
  await seedPausedCheck({ page, account });
  await pressButton(page, 'Resume');
  await startScanning(page);
  await setStorageFaults(page, { write: true });
  await reportTags(page, listEpcs(RINGS.slice(0, 40)));
  await callSimulation(page, 'setBluetoothState', 'PoweredOff');
  await captureWithText(page, /phone's Bluetooth/, 'scan-disconnected-unsaved');

  await pressButton(getSheet(page), 'Close');
  await pressButton(page, 'Back');
  await captureWithText(page, '40 tags not saved', 'home-unsaved-reads');

  await openTab(page, 'Settings');
  await pressButton(page, 'Sign out');
  await captureScreen(page, 'sign-out-unsaved-reads');
});

test('Scan session after a kill, with a long label and notes', async ({ page, account }) => {
  const filter = {
    group: 'Engagement rings and wedding bands',
    location: 'Second-floor showroom, wall cabinet 14',
  };
  const items = RINGS.slice(0, 12).map(item => ({ ...item, ...filter }));
  await seedPhone({ page, account }, async ({ addList, addPausedCheck, database }) => {
    const list = await addList(items);
    const note = { reason: 'sold', text: null, notedAt: Date.now() };
    await database.saveTagNotes(list.id, [[items[0].epc, note]], note.notedAt);
    await addPausedCheck(list, listEpcs(items.slice(3)), { filter });
  });
  await pressButton(page, 'Resume');
  await startScanning(page);
  await page.reload();
  await pressButton(page, 'Resume');
  await captureWithText(page, 'Sweep the last shelf again', 'scan-interrupted');

  await getCounter(page, 'missing').click();
  await captureWithText(page, /^Sold/, 'live-tags-noted');
  await setTagsInRange(page, []);
  await getButton(page, 'Find item').last().click();
  await captureWithText(page, 'No signal', 'find-noted');
});

test('Scan session as a Recount', async ({ page, account }) => {
  await seedPhone({ page, account }, async ({ addList, addFinishedCheck }) =>
    addFinishedCheck(await addList(ITEMS), listEpcs(RINGS.slice(12)), { filter: RINGS_FILTER })
  );
  await pressButton(page, /Filtered: group Rings/);
  await pressButton(page, /^Recount/);
  await getText(page, /carried over$/).waitFor();
  await captureScreen(page, 'scan-recount');

  await getCounter(page, 'extra').click();
  await captureScreen(page, 'live-tags-empty');
});

for (const [state, ageMs] of Object.entries({ recent: 0, old: 2 * DAY_MS })) {
  test(`An open session that is ${state}`, async ({ page, account }) => {
    await seedPausedCheck({ page, account }, { ageMs });
    await getButton(page, 'Resume').waitFor();
    await captureScreen(page, `home-${state}-open-session`);

    await openRingsCheck(page);
    await getHeading(page, 'A check is still open').waitFor();
    await captureScreen(page, `scan-${state}-conflict`);
  });
}

test('Scan session while it opens and finishes', async ({ page, account }) => {
  await seedPausedCheck({ page, account });
  await stallStorage(page, ['getItem', 'getMany']);
  await pressButton(page, 'Resume');
  await captureScreen(page, 'scan-loading');

  await page.reload();
  await pressButton(page, 'Resume');
  await pressButton(page, 'Finish');
  await stallStorage(page, ['setItem', 'setMany']);
  await pressButton(getSheet(page), /^Finish/);
  await getHeading(page, 'Finishing the check').waitFor();
  await captureScreen(page, 'scan-finishing');
});

test('Scan session for a deleted list', async ({ page, account }) => {
  await seedPausedCheck({ page, account }, { ageMs: 2 * DAY_MS, isListDeleted: true });
  await pressButton(page, 'New check');
  await pressButton(page, 'Discard check');
  await getHeading(page, 'This list was deleted').waitFor();
  await captureScreen(page, 'scan-list-deleted');
});

test('Scan session for a filter that no longer matches', async ({ page, account }) => {
  await seedPhone({ page, account }, async ({ addList, addPausedCheck }) => {
    const filter = { group: null, location: 'Old annex' };
    await addPausedCheck(await addList(RINGS), [], { filter, ageMs: 2 * DAY_MS });
  });
  await pressButton(page, 'New check');
  await pressButton(page, 'Discard check');
  await getButton(page, 'Open the list').waitFor();
  await captureScreen(page, 'scan-filter-empty');
});

test.describe('without a subscription', () => {
  test.use({ isSubscribed: false });

  test('Scan session with a long name and six-digit counts', async ({ page, account }) => {
    const items = generateItems({ itemCount: 120000, shop: CLOTHING_SHOP });
    const name = 'Clothing warehouse, Hlaing Tharyar industrial zone, building 12';
    await seedPhone({ page, account }, async ({ addList, addPausedCheck }) =>
      addPausedCheck(await addList(items, { name }), listEpcs(items.slice(0, 108450)))
    );
    await pressButton(page, 'Resume');
    await getButton(page, 'See plans').waitFor();
    await captureScreen(page, 'scan-large-no-subscription');

    await getCounter(page, 'missing').click();
    await getButton(page, 'Find item').first().waitFor();
    await captureScreen(page, 'live-tags-large');

    await getButton(page, 'Find item').first().click();
    await captureWithText(page, 'Subscription needed', 'find-no-subscription');
  });
});
