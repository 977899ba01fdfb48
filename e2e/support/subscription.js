import { getButton, openTab } from './app';

/** `patch` can hold `store`, `outcome`, `isReachable`, `delayMs` and `customerId`. */
export const configureStore = (page, patch) =>
  page.evaluate(settings => window.standIns.payments.changeSettings(settings), patch);

/** Changes the latest purchase in the fake store, without telling the app. */
export const changePurchaseState = (page, state) =>
  page.evaluate(nextState => window.standIns.payments.changePurchaseState(nextState), state);

export const listStorePurchases = page =>
  page.evaluate(() => window.standIns.payments.listPurchases());

/** The page must be on a tab. */
export const openSubscription = async page => {
  await openTab(page, 'Settings');
  await getButton(page, /^Subscription/).click();
};

export const choosePlan = (page, planName) => page.getByRole('radio', { name: planName }).click();

export const pressSubscribe = page => getButton(page, /^Subscribe ·/).click();
