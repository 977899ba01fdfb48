import { buildItems } from '../dev/testing/builders';
import { openDeleteAccountPage, submitAccountDeletion, submitSignUp } from './support/accounts';
import {
  advanceTime,
  getButton,
  getHeading,
  getSheet,
  getText,
  getToast,
  pressButton,
  returnHome,
} from './support/app';
import { expect, test } from './support/fixtures';
import { importList, startCheck } from './support/lists';
import { expectCounts, finishCheck, scanTags } from './support/scanning';
import {
  changePurchaseState,
  choosePlan,
  configureStore,
  listStorePurchases,
  openSubscription,
  pressSubscribe,
} from './support/subscription';

const HOUR_MS = 60 * 60 * 1000;
const ITEMS = buildItems(2);

const expectStatus = (page, label) => expect(getText(page, new RegExp(`^${label}$`))).toBeVisible();

test.describe('signed out', () => {
  test.use({ isSignedIn: false, isSubscribed: false });

  test('a new account signs up, subscribes and scans', async ({ page, account }) => {
    await submitSignUp(page, `new-${account.email}`);
    await importList(page, { items: ITEMS });
    await startCheck(page);

    await pressButton(page, 'See plans');
    await pressSubscribe(page);
    await expectStatus(page, 'Active');
    await pressButton(page, 'Continue to your check');
    await scanTags(page, [ITEMS[0].epc]);

    await expectCounts(page, { matched: 1, missing: 1 });
  });
});

test.describe('without a subscription', () => {
  test.use({ isSubscribed: false });

  test('acceptance 11: a pending payment allows scanning for 72 hours', async ({ page }) => {
    await configureStore(page, { outcome: 'pending' });
    await openSubscription(page);
    await pressSubscribe(page);
    await expectStatus(page, 'Pending');
    await returnHome(page);
    await expect(getText(page, 'Pending payment').first()).toBeVisible();

    await importList(page, { items: ITEMS });
    await advanceTime(page, 71 * HOUR_MS);
    await startCheck(page);
    await scanTags(page, [ITEMS[0].epc]);
    await expectCounts(page, { matched: 1 });

    await advanceTime(page, HOUR_MS);
    await expect(getButton(page, 'Start')).toBeHidden();
    await finishCheck(page);
    await returnHome(page);
    await openSubscription(page);
    await expectStatus(page, 'Expired');
    await expect(getButton(page, 'Retry check')).toBeHidden();
  });

  test('Retry check finds an approved App Store purchase', async ({ page }) => {
    await configureStore(page, { store: 'apple', outcome: 'pending' });
    await openSubscription(page);
    await pressSubscribe(page);
    await expectStatus(page, 'Pending');
    await changePurchaseState(page, 'active');

    await pressButton(page, 'Retry check');

    await expectStatus(page, 'Active');
  });

  test('the next launch recovers a purchase that never reached the server', async ({
    page,
    server,
  }) => {
    await server.devApi.put('/faults', [{ pathPrefix: '/subscription/purchases', status: 503 }]);
    await openSubscription(page);
    await pressSubscribe(page);
    await expect(getSheet(page)).toContainText('Not confirmed yet');
    await server.devApi.put('/faults', []);

    await page.reload();

    await openSubscription(page);
    await expectStatus(page, 'Active');
  });

  test('Restore binds the purchase of a deleted account to a new one', async ({
    page,
    account,
  }) => {
    await openSubscription(page);
    await pressSubscribe(page);
    await expectStatus(page, 'Active');
    await pressButton(page, 'Back');
    await openDeleteAccountPage(page);
    await submitAccountDeletion(page, account.password);
    await submitSignUp(page, account.email);
    await openSubscription(page);

    await pressButton(page, 'Restore purchases');

    await expectStatus(page, 'Active');
  });

  test('a cancelled purchase shows no error', async ({ page }) => {
    await configureStore(page, { outcome: 'cancelled' });
    await openSubscription(page);

    await pressSubscribe(page);

    await expect(getButton(page, /^Subscribe ·/)).not.toHaveAttribute('aria-busy', 'true');
    await expect(getSheet(page).or(getToast(page))).toBeHidden();
  });
});

test('a plan change leaves one billed subscription in the store', async ({ page }) => {
  await openSubscription(page);
  await choosePlan(page, 'Monthly');

  await pressButton(page, 'Switch to $14.99 a month');

  await expect(getHeading(page, 'Monthly plan')).toBeVisible();
  expect(await listStorePurchases(page)).toMatchObject([
    { productId: 'tallywave_yearly', state: 'expired' },
    { productId: 'tallywave_monthly', state: 'active' },
  ]);
});

test('Manage subscription opens the store that bills the account', async ({ page }) => {
  await configureStore(page, { store: 'apple' });
  await openSubscription(page);

  await page.getByRole('link', { name: 'Manage subscription' }).click();

  expect(await page.evaluate(() => window.standIns.links.getOpenedUrls())).toEqual([
    'https://play.google.com/store/account/subscriptions',
  ]);
});
