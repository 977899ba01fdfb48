import { buildItems } from '../dev/testing/builders';
import { getButton, getHeading, getText, pressButton } from './support/app';
import { expect, test } from './support/fixtures';
import { seedPhone } from './support/seedPhone';

const DAY_MS = 86400000;
const ITEMS = buildItems(4, index => ({ location: index < 2 ? 'Tray 1' : 'Tray 2' }));
const EPCS = ITEMS.map(({ epc }) => epc);
const RESULTS_ROUTE_PATTERN = /\/sessions\/[^/]+\/results/;

test('acceptance 1: an empty account is prompted to import its first stock list', async ({
  page,
}) => {
  await expect(getHeading(page, 'Import your first stock list')).toBeVisible();
  await expect(getButton(page, 'Import')).toBeVisible();
});

test.describe('with an old loss in one tray, and a later check of another', () => {
  const seedChecks = fixtures =>
    seedPhone(fixtures, async ({ addList, addFinishedCheck }) => {
      const list = await addList(ITEMS);
      const getOptions = (location, ageMs) => ({ filter: { group: null, location }, ageMs });
      await addFinishedCheck(list, EPCS, { ageMs: 9 * DAY_MS });
      await addFinishedCheck(list, [EPCS[1]], getOptions('Tray 1', 5 * DAY_MS));
      await addFinishedCheck(list, EPCS.slice(2), getOptions('Tray 2', 3 * DAY_MS));
    });

  test('a second phone shows the loss, also after a launch offline', async ({
    page,
    account,
    openPhone,
  }) => {
    await seedChecks({ page, account });
    const otherPhone = await openPhone();
    await expect(otherPhone.getByTestId('list-state')).toContainText('1 unexplained');

    await otherPhone.route(/\/(sync|sessions|lists)\b/, route => route.abort());
    await otherPhone.reload();

    await expect(otherPhone.getByTestId('list-state')).toContainText('1 unexplained');
  });

  test('a second phone shows no verdict until it can download the checks', async ({
    page,
    account,
    openPhone,
  }) => {
    const otherPhone = await openPhone();
    await otherPhone.route(RESULTS_ROUTE_PATTERN, route => route.abort());
    await seedChecks({ page, account });
    await expect(otherPhone.getByTestId('list-state')).toContainText('Not up to date');

    await otherPhone.unroute(RESULTS_ROUTE_PATTERN);
    await otherPhone.getByTestId('list-state').click();

    await expect(otherPhone.getByTestId('list-state')).toContainText('1 unexplained');
  });

  test("a second phone completes an item's history when it reconnects", async ({
    page,
    account,
    openPhone,
  }) => {
    await seedChecks({ page, account });
    const otherPhone = await openPhone();
    await expect(otherPhone.getByTestId('list-state')).toContainText('1 unexplained');
    await otherPhone.context().setOffline(true);
    await pressButton(otherPhone, /^Gold showroom 4 items/);
    await pressButton(otherPhone, /^RG-1000/);
    await expect(getText(otherPhone, 'Some checks are not on this phone')).toBeVisible();

    await otherPhone.context().setOffline(false);

    await expect(otherPhone.getByTestId('history-row')).toContainText(['Missing', 'Read']);
  });
});
