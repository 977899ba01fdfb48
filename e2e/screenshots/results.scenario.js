import { CLOTHING_SHOP, generateItems, WATCH_SHOP } from '../../dev/samples';
import {
  chooseOption,
  getButton,
  getHeading,
  getSheet,
  getText,
  pressButton,
} from '../support/app';
import { test } from '../support/fixtures';
import { getResultRows, noteResult, openLatestResults, openResultsTab } from '../support/results';
import { finishCheck } from '../support/scanning';
import { seedPhone } from '../support/seedPhone';
import { captureScreen } from './captureScreen';

const DAY_MS = 24 * 60 * 60 * 1000;
const RINGS_FILTER = { group: 'Rings', location: null };
const ITEMS = generateItems({ itemCount: 3214 });
const WATCHES = generateItems({ itemCount: 40, shop: WATCH_SHOP });

/** Returns the EPCs of `items` without every `missingInterval`th. */
const listReadEpcs = (items, missingInterval = Infinity) =>
  items.filter((_, index) => (index + 1) % missingInterval !== 0).map(item => item.epc);

const RING_READS = [
  ...listReadEpcs(ITEMS.slice(0, 869), 70),
  ...listReadEpcs(WATCHES.slice(0, 1)),
  'E28068940000501E6A3C7D02',
  'E2806894000040311F08B5A9',
];

const finishPausedCheck = async page => {
  await pressButton(page, 'Resume');
  await finishCheck(page);
  await getResultRows(page).first().waitFor();
};

const chooseView = async (page, name) => {
  await pressButton(page, /^View: /);
  await chooseOption(page, name);
  await page.getByTestId('roll-up-row').first().waitFor();
};

const captureTabs = async (page, categories, suffix = '') => {
  for (const category of categories) {
    await openResultsTab(page, category);
    await captureScreen(page, `results-${category}${suffix}`);
  }
};

test('results of a first check', async ({ page, account }) => {
  await seedPhone({ page, account }, async ({ addList, addPausedCheck }) => {
    await addList(WATCHES, { name: 'Watches 2027-01-02' });
    await addPausedCheck(await addList(ITEMS), RING_READS, { filter: RINGS_FILTER });
  });
  await finishPausedCheck(page);
  await captureTabs(page, ['missing', 'matched', 'extra', 'unknown']);

  await getResultRows(page).last().click();
  await captureScreen(page, 'results-note-unknown');
  await pressButton(page, 'Close');

  await page.getByRole('searchbox').fill('ruby');
  await captureScreen(page, 'results-match-elsewhere');
  await page.getByRole('searchbox').fill('tiara');
  await captureScreen(page, 'results-no-match');
  await pressButton(page, 'Clear search');

  await pressButton(page, /^View: /);
  await captureScreen(page, 'results-views');
  await pressButton(page, 'Close');
  await chooseView(page, 'By location');
  await captureScreen(page, 'results-by-location');
  await page.getByTestId('roll-up-row').first().click();
  await captureScreen(page, 'results-one-location');

  await pressButton(page, 'More options');
  await captureScreen(page, 'results-menu');
});

test('results with notes and history', async ({ page, account }) => {
  await seedPhone(
    { page, account },
    async ({ addList, addFinishedCheck, addPausedCheck, database }) => {
      const list = await addList(ITEMS.slice(0, 860));
      for (const [index, missingInterval] of [140, 18, 45, Infinity, 28, 60].entries()) {
        await addFinishedCheck(list, listReadEpcs(ITEMS.slice(0, 860), missingInterval), {
          ageMs: (index + 1) * DAY_MS,
        });
      }
      const note = { reason: 'repair', text: null, notedAt: Date.now() - 12 * DAY_MS };
      await database.saveTagNotes(list.id, [[ITEMS[419].epc, note]], Date.now());
      await addPausedCheck(list, listReadEpcs(ITEMS.slice(0, 860), 210));
    }
  );
  await finishPausedCheck(page);
  await noteResult(page, ITEMS[209].stockCode, 'Sold');
  await captureScreen(page, 'results-note-saved', { hasToast: true });
  await captureScreen(page, 'results-notes');

  await pressButton(getResultRows(page, 'At repair'), 'Edit note');
  await captureScreen(page, 'results-note-reasons');
  await pressButton(getSheet(page), 'Other');
  await pressButton(page, 'Save');
  await captureScreen(page, 'results-note-text-error');
  await page.getByRole('textbox', { name: 'Reason' }).fill('At the photographer');
  await pressButton(getSheet(page), 'Cancel');
  await captureScreen(page, 'results-note-discard');
  await pressButton(page, /^Discard/);

  await pressButton(page, 'Add notes');
  await getResultRows(page).first().click();
  await captureScreen(page, 'results-selection');
  await pressButton(page, 'Back');

  await getButton(page, 'Find item').first().click();
  await pressButton(page, 'Mark as found');
  await pressButton(getSheet(page), /^Mark/);
  await pressButton(page, 'Back');
  await openResultsTab(page, 'matched');
  await getResultRows(page, 'Marked as found').waitFor();
  await captureScreen(page, 'results-manual-find');
});

test('results with empty tabs', async ({ page, account }) => {
  await seedPhone({ page, account }, async ({ addList, addFinishedCheck }) => {
    const list = await addList(WATCHES, { name: 'Watches 2027-01-02', skippedRowCount: 3 });
    const sourceSessions = [
      await addFinishedCheck(list, [], { ageMs: 3600000 }),
      await addFinishedCheck(list, listReadEpcs(WATCHES, 2), { ageMs: 1500000 }),
    ];
    await addFinishedCheck(list, listReadEpcs(WATCHES), { sourceSessions });
  });
  await openLatestResults(page);
  await captureScreen(page, 'results-combined');
  await captureTabs(page, ['missing'], '-empty');
  await pressButton(page, /Includes earlier reads$/);
  await pressButton(getSheet(page), /^Includes tags/);
  await pressButton(getSheet(page), / 0 of 40 found/);
  await getHeading(page, '40 missing, unexplained').waitFor();
  await captureTabs(page, ['matched', 'extra', 'unknown'], '-empty');
});

test('results of a very large check', async ({ page, account }) => {
  const longName = 'Hand-woven silk longyi with gold thread, Amarapura wedding collection';
  const items = generateItems({ itemCount: 120000, shop: CLOTHING_SHOP }).map((item, index) => ({
    ...item,
    ...(index % 18 === 8 && {
      name: longName,
      location: 'Second-floor stockroom behind the fitting rooms',
    }),
    qty: 12,
  }));
  await seedPhone({ page, account }, async ({ addList, addFinishedCheck }) => {
    const list = await addList(items, {
      name: 'Mandalay central warehouse, all floors, January 2027',
    });
    await addFinishedCheck(list, listReadEpcs(items, 9));
  });
  await openLatestResults(page);
  await getResultRows(page).first().waitFor();
  await captureScreen(page, 'results-large');
  await chooseView(page, 'By stock code');
  await captureScreen(page, 'results-large-by-stock-code');
  await chooseView(page, 'By group');
  await getButton(page, /^Tops/).waitFor();
  await captureScreen(page, 'results-large-by-group');

  // The report must still be in progress after every variant is captured.
  const devTools = await page.context().newCDPSession(page);
  await devTools.send('Emulation.setCPUThrottlingRate', { rate: 6 });
  await pressButton(page, 'Share');
  await pressButton(page, 'Full report');
  await getSheet(page).getByRole('progressbar').waitFor();
  await captureScreen(page, 'results-exporting');
});

test('results that are not on the phone', async ({ page, account, openPhone, server }) => {
  await seedPhone({ page, account }, async ({ addList, addFinishedCheck, database }) => {
    const list = await addList(ITEMS);
    await addFinishedCheck(list, listReadEpcs(ITEMS, 70), { ageMs: 9 * DAY_MS });
    // Home downloads the results that the state of a list needs.
    await database.deleteStockList(list.id);
    await addList(WATCHES, { name: 'Watches 2027-01-02' });
  });
  const otherPhone = await openPhone();
  const sessionRow = otherPhone.getByTestId('session-row');
  const resultsRoute = { method: 'GET', pathPrefix: '/sessions/' };
  await sessionRow.waitFor();
  // Fonts load on first use, which must come before the phone is offline.
  await otherPhone.evaluate(() => Promise.all([...document.fonts].map(font => font.load())));

  await otherPhone.context().setOffline(true);
  await sessionRow.click();
  await getHeading(otherPhone, 'No connection').waitFor();
  await captureScreen(otherPhone, 'results-offline');

  await server.devApi.put('/faults', [{ ...resultsRoute, status: 500, delayMs: 8000 }]);
  await otherPhone.context().setOffline(false);
  await getText(otherPhone, 'Downloading the results…').waitFor();
  await captureScreen(otherPhone, 'results-downloading');
  await getButton(otherPhone, 'Try again').waitFor();
  await captureScreen(otherPhone, 'results-error');

  await openLatestResults(page);
  await pressButton(page, 'More options');
  await pressButton(getSheet(page), 'Delete');
  await pressButton(getSheet(page), /^Delete \w+/);
  await getHeading(otherPhone, 'This session was deleted').waitFor();
  await captureScreen(otherPhone, 'results-deleted');
});
