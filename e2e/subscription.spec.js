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

const placePendingOrder = async (page, store = 'google') => {
  await configureStore(page, { store, outcome: 'pending' });
  await openSubscription(page);
  await pressSubscribe(page);
  await expectStatus(page, 'Pending');
};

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
    await placePendingOrder(page);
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
  });

  test('Retry check still finds a payment that clears after the 72 hours', async ({ page }) => {
    await placePendingOrder(page);
    // The jump starts a background check, which must end before the payment clears.
    await Promise.all([
      page.waitForResponse('**/subscription'),
      page.waitForResponse('**/subscription/purchases'),
      advanceTime(page, 73 * HOUR_MS),
    ]);
    await expect(getText(page, 'Your 72 hours are used up').last()).toBeVisible();
    await changePurchaseState(page, 'active');

    await pressButton(page, 'Retry check');

    await expectStatus(page, 'Active');
  });

  test('an order after a cancelled payment allows scanning again', async ({ page }) => {
    await placePendingOrder(page);
    await changePurchaseState(page, 'pending_cancelled');
    await pressButton(page, 'Retry check');
    await expectStatus(page, 'Expired');

    await pressSubscribe(page);

    await expectStatus(page, 'Pending');
    await expect(getText(page, 'You can scan until').last()).toBeVisible();
  });

  for (const store of ['google', 'apple']) {
    test(`Restore during a pending ${store} payment says that it is pending`, async ({ page }) => {
      await placePendingOrder(page, store);

      await pressButton(page, 'Restore purchases');

      await expect(getToast(page)).toContainText('The payment is still pending');
    });
  }

  test('an expired App Store transaction that is unfinished does not block a purchase', async ({
    page,
    server,
  }) => {
    await configureStore(page, { store: 'apple' });
    await server.devApi.put('/faults', [{ pathPrefix: '/subscription/purchases', status: 503 }]);
    await openSubscription(page);
    await pressSubscribe(page);
    await pressButton(getSheet(page), 'Close');
    await changePurchaseState(page, 'expired');
    await server.devApi.put('/faults', []);

    await pressSubscribe(page);

    await expectStatus(page, 'Active');
  });

  test('Retry check finds an approved App Store purchase', async ({ page }) => {
    await placePendingOrder(page, 'apple');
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
