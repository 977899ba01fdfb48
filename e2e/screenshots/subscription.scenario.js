import { buildItems } from '../../dev/testing/builders';
import { advanceTime, getSheet, getText, pressButton, returnHome } from '../support/app';
import { test } from '../support/fixtures';
import { importList, startCheck } from '../support/lists';
import {
  changePurchaseState,
  choosePlan,
  configureStore,
  openSubscription,
  pressSubscribe,
} from '../support/subscription';
import { captureScreen, captureWithText } from './captureScreen';

const DAY_MS = 24 * 60 * 60 * 1000;

test.describe('without a subscription', () => {
  test.use({ isSubscribed: false });

  test('Subscription offer and refusal', async ({ page }) => {
    await configureStore(page, { outcome: 'refused' });
    await openSubscription(page);
    await captureWithText(page, 'Choose a plan', 'subscription-none');

    await pressSubscribe(page);
    await getSheet(page).waitFor();
    await captureScreen(page, 'subscription-refused');
  });

  test('Start check without a subscription', async ({ page }) => {
    await importList(page, { items: buildItems(3) });
    await startCheck(page);
    await captureWithText(page, 'Scanning needs a subscription', 'scan-no-subscription');

    await pressButton(page, 'Back');
    await page.context().setOffline(true);
    await startCheck(page);
    await captureWithText(page, "Can't check your subscription", 'scan-subscription-offline');

    await page.context().setOffline(false);
    await pressButton(page, 'Try again');
    await pressButton(page, 'See plans');
    await pressSubscribe(page);
    await captureWithText(page, 'Continue to your check', 'subscription-bought');
  });

  test('Subscription loading', async ({ page }) => {
    await configureStore(page, { delayMs: DAY_MS });
    await openSubscription(page);
    await captureWithText(page, 'Getting prices', 'subscription-loading');
  });

  test('Subscription without the store or a network', async ({ page }) => {
    await configureStore(page, { isReachable: false });
    await openSubscription(page);
    await captureWithText(page, "Plans didn't load", 'subscription-store-unreachable');

    await page.context().setOffline(true);
    await captureWithText(page, "You're offline", 'subscription-offline');
  });

  test('Subscription pending, then unpaid', async ({ page }) => {
    await configureStore(page, { outcome: 'pending' });
    await openSubscription(page);
    await pressSubscribe(page);
    await captureWithText(page, 'to confirm your payment', 'subscription-pending');

    await returnHome(page);
    await captureScreen(page, 'home-pending-payment');

    await advanceTime(page, 3 * DAY_MS);
    await openSubscription(page);
    await captureWithText(page, "hasn't cleared", 'subscription-unpaid');

    await returnHome(page);
    await importList(page, { items: buildItems(3) });
    await startCheck(page);
    await captureWithText(page, 'Scanning needs a subscription', 'scan-payment-pending');
  });
});

test('Subscription active and changing plan', async ({ page }) => {
  await openSubscription(page);
  await captureWithText(page, 'Current plan', 'subscription-active');

  await choosePlan(page, 'Monthly');
  await captureScreen(page, 'subscription-switch');

  await configureStore(page, { outcome: 'pending' });
  await pressButton(page, /^Switch to/);
  await captureWithText(page, 'Your plan changes when', 'subscription-switch-pending');
});

test('Subscription after changes in the store', async ({ page }) => {
  await openSubscription(page);
  const stateChanges = [
    ['cancelled', 'Renewal is turned off', 'subscription-cancelled'],
    ['grace_period', 'payment failed', 'subscription-payment-failed'],
    ['on_hold', 'Your plan is paused', 'subscription-on-hold'],
    ['expired', 'Your plan ended', 'subscription-expired'],
  ];
  for (const [state, text, name] of stateChanges) {
    await changePurchaseState(page, state);
    await page.evaluate(() => window.standIns.appState.setActive(true));
    await captureWithText(page, text, name);
  }
});

test('Subscription whose renewal cannot be confirmed', async ({ page, server }) => {
  await openSubscription(page);
  await getText(page, 'Current plan').waitFor();
  await server.devApi.put('/faults', [{ status: 503 }]);

  await advanceTime(page, 366 * DAY_MS);
  await captureWithText(page, 'Waiting for Google Play', 'subscription-renewal-due');

  await advanceTime(page, 3 * DAY_MS);
  await captureWithText(page, "isn't confirmed yet", 'subscription-unconfirmed');
});

test('Subscription bought in the other store', async ({ page }) => {
  await configureStore(page, { store: 'apple' });
  await openSubscription(page);
  await captureWithText(page, 'It covers this phone too', 'subscription-other-store');

  await pressButton(page, 'Restore purchases');
  await captureWithText(page, 'Nothing to restore', 'subscription-nothing-to-restore');
});
