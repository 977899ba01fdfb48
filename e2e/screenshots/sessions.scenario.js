import { SAMPLES } from '../../dev/samples';
import { buildItems } from '../../dev/testing/builders';
import { createFilterPredicate, WHOLE_FILE_FILTER } from '../../src/domain/filter';
import { getButton, openTab, pressButton } from '../support/app';
import { test } from '../support/fixtures';
import { finishCheck } from '../support/scanning';
import { seedPhone } from '../support/seedPhone';
import { captureScreen, captureWithText } from './captureScreen';

const HOUR_MS = 60 * 60 * 1000;

const addHistory = async ({ addList, addFinishedCheck }) => {
  const addChecks = async (name, items, checks) => {
    const list = await addList(items, { name });
    const sessions = [];
    for (const { unreadCount, ageHours, sourceCount = 0, filter = WHOLE_FILE_FILTER } of checks) {
      const epcs = items
        .filter(createFilterPredicate(filter))
        .slice(unreadCount)
        .map(({ epc }) => epc);
      const options = {
        filter,
        ageMs: ageHours * HOUR_MS,
        sourceSessions: sessions.slice(0, sourceCount),
      };
      sessions.push(await addFinishedCheck(list, epcs, options));
    }
  };
  await addChecks('Gold showroom', SAMPLES.goldShowroom.getItems(), [
    { unreadCount: 1480, ageHours: 0.2 },
    { unreadCount: 1395, ageHours: 0.3 },
    { unreadCount: 38, ageHours: 0.1, sourceCount: 2 },
    { unreadCount: 12, ageHours: 50, filter: { group: 'Rings', location: 'Front counter' } },
    { unreadCount: 41, ageHours: 300 },
  ]);
  await addChecks('Watches 2027-01-02', SAMPLES.watches.getItems(), [
    { unreadCount: 0, ageHours: 3 },
    { unreadCount: 7, ageHours: 20 },
  ]);
  await addChecks('ရွှေဆိုင် ဗိုလ်ချုပ်ဈေး ဆိုင်ခွဲ နှစ်ကုန် ကုန်စာရင်း', SAMPLES.myanmarGold.getItems(), [
    { unreadCount: 2, ageHours: 30 },
  ]);
};

test('Sessions', async ({ page, account }) => {
  await openTab(page, 'Sessions');
  await captureScreen(page, 'sessions-empty');

  await seedPhone({ page, account }, addHistory);
  await openTab(page, 'Sessions');
  await captureScreen(page, 'sessions-list');

  await getButton(page, 'More options').first().click();
  await captureScreen(page, 'sessions-menu');
  await pressButton(page, 'Delete');
  await captureScreen(page, 'sessions-delete');
  await pressButton(page, 'Cancel');

  await pressButton(page, 'Combine');
  await page.getByRole('checkbox').nth(1).click();
  await page.getByRole('checkbox').nth(2).click();
  await captureScreen(page, 'sessions-combine');
});

const combineAll = async page => {
  await openTab(page, 'Sessions');
  await pressButton(page, 'Combine');
  await pressButton(page, 'Select all');
  await pressButton(page, /^Combine \d+ sessions$/);
};

test('Combine of two counts of the same stock', async ({ page, account }) => {
  const items = SAMPLES.watches.getItems();
  const epcs = items.map(({ epc }) => epc);
  await seedPhone({ page, account }, async ({ addList, addFinishedCheck, database }) => {
    const list = await addList(items, { name: 'Watches' });
    await addFinishedCheck(list, epcs.slice(0, -1), { ageMs: 2 * HOUR_MS });
    await addFinishedCheck(list, epcs.slice(2), { ageMs: HOUR_MS });
    const note = { reason: 'sold', text: null, notedAt: Date.now() };
    await database.saveTagNotes(list.id, [[epcs[0], note]], note.notedAt);
  });
  await openTab(page, 'Sessions');
  await pressButton(page, /Watches.*Missing: 2/);
  await captureWithText(page, 'Continue this check', 'results-continue');
  await pressButton(page, 'Back');
  await pressButton(page, /Watches.*Missing: 1/);
  await captureWithText(page, /^Replaced by/, 'results-superseded');
  await pressButton(page, 'Back');

  await combineAll(page);
  await captureWithText(page, 'What did these checks count?', 'combine-question');
  await pressButton(page, 'Continue');
  await finishCheck(page);
  await captureWithText(page, /, missed /, 'results-counted-again');
});

test('Combine of 61 trays out of 70, over three days', async ({ page, account }) => {
  const items = buildItems(140, index => ({ location: `Tray ${Math.floor(index / 2) + 1}` }));
  await seedPhone({ page, account }, async ({ addList, addFinishedCheck, database }) => {
    const list = await addList(items);
    for (let index = 0; index < 61; index += 1) {
      const trayItems = items.slice(2 * index, 2 * index + 2);
      const filter = { group: 'Rings', location: trayItems[0].location };
      const epcs = trayItems.map(({ epc }) => epc);
      await addFinishedCheck(list, epcs, { filter, ageMs: (61 - index) * HOUR_MS });
    }
    await database.replaceStockListItems(list.id, list, items.slice(1));
  });
  await combineAll(page);
  await captureWithText(page, '18 items were not checked', 'combine-notices');
  await pressButton(page, 'Continue');
  await finishCheck(page);
  await captureWithText(page, 'Add notes', 'results-many-sources');

  await pressButton(page, /^Includes tags/);
  await captureScreen(page, 'results-sources');
});
