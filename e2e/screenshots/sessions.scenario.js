import { SAMPLES } from '../../dev/samples';
import { createFilterPredicate, WHOLE_FILE_FILTER } from '../../src/domain/filter';
import { getButton, openTab, pressButton } from '../support/app';
import { test } from '../support/fixtures';
import { seedPhone } from '../support/seedPhone';
import { captureScreen } from './captureScreen';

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

  await getButton(page, 'Delete session').first().click();
  await captureScreen(page, 'sessions-delete');
  await pressButton(page, 'Cancel');

  await pressButton(page, 'Combine');
  await page.getByRole('checkbox').nth(1).click();
  await page.getByRole('checkbox').nth(2).click();
  await captureScreen(page, 'sessions-combine');
});
