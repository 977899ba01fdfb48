import { buildEpc, buildItem, buildItems } from '../dev/testing/builders';
import { chooseOption, getButton, getHeading, getSheet, getText, pressButton } from './support/app';
import { expect, test } from './support/fixtures';
import { getResultRows, openLatestResults, openResultsTab } from './support/results';
import { seedPhone } from './support/seedPhone';

const DAY_MS = 24 * 60 * 60 * 1000;
const ITEMS = buildItems(5, index =>
  index < 2 ? { location: 'Safe' } : { location: 'Window', qty: 10 }
);

/** Opens, from Home, a finished check of `ITEMS` that read the tags at `readIndexes`. */
const openSeededResults = async (phone, readIndexes, { listFields, ...checkOptions } = {}) => {
  await seedPhone(phone, async ({ addList, addFinishedCheck }) =>
    addFinishedCheck(await addList(ITEMS, listFields), readIndexes.map(buildEpc), checkOptions)
  );
  await openLatestResults(phone.page);
};

test('a past session offers neither Find item nor notes', async ({ page, account }) => {
  await openSeededResults({ page, account }, [0]);

  await expect(getResultRows(page)).toHaveCount(4);
  await expect(
    getResultRows(page).getByRole('button').or(getButton(page, 'Add notes'))
  ).toHaveCount(0);
});

test('a check with nothing missing still names the rows left out at import', async ({
  page,
  account,
}) => {
  await openSeededResults({ page, account }, [0, 1, 2, 3, 4], {
    listFields: { skippedRowCount: 2 },
  });

  await expect(getText(page, '2 rows were left out')).toBeVisible();
});

test('a check older than 24 hours offers no recount', async ({ page, account }) => {
  await openSeededResults({ page, account }, [0], { ageMs: DAY_MS + 60000 });

  await expect(getButton(page, /^Recount/)).toHaveCount(0);
});

test('a search leads to the tab that holds the match', async ({ page, account }) => {
  await openSeededResults({ page, account }, [0, 1]);

  await page.getByRole('searchbox').fill('rg-1001');
  await pressButton(page, 'Show 1 in Matched');

  await expect(getResultRows(page)).toHaveText([/RG-1001/]);
});

test('the view by location lists tags and units, worst first', async ({ page, account }) => {
  await openSeededResults({ page, account }, [0, 2]);

  await pressButton(page, 'View: By tag');
  await chooseOption(page, 'By location');

  await expect(page.getByTestId('roll-up-row')).toHaveText([
    /Window.*1 of 3 tags found2 short10 of 30 units found20 short/,
    /Safe.*1 of 2 tags found1 short/,
  ]);
});

test('a location opens its missing tags', async ({ page, account }) => {
  await openSeededResults({ page, account }, [0, 2]);
  await pressButton(page, 'View: By tag');
  await chooseOption(page, 'By location');

  await pressButton(page, /^Window/);

  await expect(getResultRows(page)).toHaveText([/RG-1003/, /RG-1004/]);
});

test('an extra row says where it belongs', async ({ page, account }) => {
  await openSeededResults({ page, account }, [2], { filter: { group: null, location: 'Safe' } });

  await openResultsTab(page, 'extra');

  await expect(getResultRows(page)).toHaveText([/Belongs at Window/]);
});

test('rows draw on the previous check and on other lists while offline', async ({
  page,
  account,
}) => {
  await seedPhone({ page, account }, async ({ addList, addFinishedCheck }) => {
    await addList([buildItem({ epc: buildEpc(99) })], { name: 'Silver stock' });
    const list = await addList(buildItems(2));
    await addFinishedCheck(list, [buildEpc(1)], { ageMs: DAY_MS });
    await addFinishedCheck(list, [buildEpc(99)]);
  });
  await page.context().setOffline(true);

  await openLatestResults(page);

  await expect(getResultRows(page)).toHaveText([/Also missing yesterday/, /Was found yesterday/]);
  await openResultsTab(page, 'unknown');
  await expect(getResultRows(page)).toHaveText([/In your list “Silver stock”/]);
});

test('Delete removes the session and leaves Results', async ({ page, account }) => {
  await openSeededResults({ page, account }, [0]);

  await pressButton(page, 'More options');
  await pressButton(getSheet(page), 'Delete');
  await pressButton(getSheet(page), /^Delete \w+/);

  await expect(getHeading(page, 'Stock lists')).toBeVisible();
  await expect(getHeading(page, 'Recent sessions')).toHaveCount(0);
});
