import { buildItems, buildReminder } from '../../dev/testing/builders';
import { getHeading, getSheet, getText, openTab, pressButton } from '../support/app';
import { test } from '../support/fixtures';
import { connectReader } from '../support/reader';
import { seedPhone } from '../support/seedPhone';
import { captureScreen } from './captureScreen';
import { seedShop } from './seedShop';

const DAY_MS = 86400000;
const LONG_NAME = 'Mandalay main showroom and upstairs workshop, gold and gems, year-end count';

test('Home without lists', async ({ page }) => {
  await captureScreen(page, 'home-empty');
});

test('Home of a working shop', async ({ page, account }) => {
  await seedShop({ page, account });
  await connectReader(page);
  await captureScreen(page, 'home-default');
});

test('Home offline, with many lists and long names', async ({ page, account }) => {
  await seedPhone({ page, account }, async ({ addList, addFinishedCheck, database }) => {
    const lastRefreshedAt = Date.now();
    const list = await addList(buildItems(1200), { name: LONG_NAME, lastRefreshedAt });
    for (const number of [1, 2, 3, 4, 5, 6]) {
      await addList(buildItems(number), {
        name: `Counter ${number}`,
        lastRefreshedAt: lastRefreshedAt - number,
      });
    }
    await addFinishedCheck(list, [], { filter: { group: 'Rings', location: 'Front counter' } });
    await database.saveReminder(buildReminder({ listId: list.id, scheduledAt: Date.now() }));
  });
  await getHeading(page, 'Stock lists').waitFor();
  await page.context().setOffline(true);
  await captureScreen(page, 'home-long-names');
  await page.getByText('1,200 unexplained').evaluate(element => element.scrollIntoView());
  await captureScreen(page, 'home-many-lists');
  await openTab(page, 'Reminders');
  await captureScreen(page, 'reminders-long-names');
});

test('Home after a check with a loss is deleted', async ({ page, account, openPhone }) => {
  const otherPhone = await openPhone();
  await otherPhone.route(/\/results/, route => route.abort());
  const items = buildItems(40, index => ({ location: `Tray ${index % 2}` }));
  const epcs = items.map(({ epc }) => epc);
  await seedPhone({ page, account }, async ({ addList, addFinishedCheck }) => {
    const list = await addList(items);
    await addFinishedCheck(list, epcs, { ageMs: 9 * DAY_MS });
    const filter = { group: null, location: 'Tray 1' };
    await addFinishedCheck(list, epcs, { filter, ageMs: 2 * DAY_MS });
    await addFinishedCheck(list, epcs.slice(2), { ageMs: 1.5 * DAY_MS });
  });
  await openTab(page, 'Sessions');
  await page.getByRole('button', { name: 'More options' }).first().click();
  await pressButton(page, 'Delete');
  await pressButton(page, 'Delete session');
  await openTab(page, 'Home');
  await getText(page, 'None missing').waitFor();
  await captureScreen(page, 'home-hidden-loss');
  await getText(otherPhone, 'Not up to date').waitFor();
  await captureScreen(otherPhone, 'home-outdated');
});

test('Home on a new phone', async ({ page, account, openPhone }) => {
  const newPhone = await openPhone();
  await newPhone.route(/\/items/, () => {});
  await seedPhone({ page, account }, ({ addList }) => addList(buildItems(1)));
  await newPhone.getByText('from your account').waitFor();
  await captureScreen(newPhone, 'home-downloading');
});

test('Launch with unreadable storage', async ({ page }) => {
  await page.addInitScript(() => {
    IDBFactory.prototype.open = () => {
      throw new Error('Simulated failure in IDBFactory.open');
    };
  });
  await page.reload();
  await getHeading(page, "That didn't work").waitFor();
  await captureScreen(page, 'launch-error');
});

test('Settings', async ({ page, account, server }) => {
  await openTab(page, 'Settings');
  await captureScreen(page, 'settings-default');
  await page.getByText(/^Tallywave \d/).scrollIntoViewIfNeeded();
  await captureScreen(page, 'settings-end');
  await pressButton(page, 'Sign out');
  await captureScreen(page, 'settings-sign-out');

  await server.devApi.put('/faults', [{ method: 'PUT', status: 500 }]);
  await seedPhone({ page, account }, ({ addList }) => addList(buildItems(1)));
  await openTab(page, 'Settings');
  await pressButton(page, 'Sign out');
  await getSheet(page).getByText('has not synced').waitFor();
  await captureScreen(page, 'settings-sign-out-unsynced');
});
