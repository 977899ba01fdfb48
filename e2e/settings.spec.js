import { buildItems } from '../dev/testing/builders';
import {
  chooseLanguage,
  getHeading,
  getSheet,
  getText,
  openTab,
  pressButton,
  returnHome,
} from './support/app';
import { expect, test } from './support/fixtures';
import { importList } from './support/lists';

const DARK_TEXT_COLOR = 'rgb(237, 241, 247)';

test('the dark theme applies at once', async ({ page }) => {
  await openTab(page, 'Settings');

  await openTab(page, 'Dark');

  await expect(getHeading(page, 'Settings')).toHaveCSS('color', DARK_TEXT_COLOR);
});

test('choosing Myanmar changes dates and numbers at once', async ({ page }) => {
  await importList(page, { items: buildItems(12) });
  await returnHome(page);

  await chooseLanguage(page, 'my');
  await openTab(page, 'ပင်မ');

  await expect(getText(page, /^ပစ္စည်း ၁၂ ခု · ယနေ့ [၀-၉]+:[၀-၉]{2}/)).toBeVisible();
});

test("the app follows the phone's language until one is chosen", async ({ page }) => {
  await page.evaluate(() => window.standIns.locale.setLanguage('my'));

  await expect(page.getByRole('tab', { name: 'ဆက်တင်များ' })).toBeVisible();
});

test('signing out warns of work that has not synced', async ({ page }) => {
  await page.context().setOffline(true);
  await importList(page, { items: buildItems(1) });
  await returnHome(page);
  await openTab(page, 'Settings');

  await pressButton(page, 'Sign out');

  await expect(getSheet(page)).toContainText('1 change has not synced');
});
