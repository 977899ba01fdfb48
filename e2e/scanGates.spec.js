import { EPC_A, ITEMS } from '../dev/testing/auditItems';
import { getButton, getHeading, getText, pressButton, returnHome } from './support/app';
import { expect, test } from './support/fixtures';
import { startCheck } from './support/lists';
import { expectCounts, exportCategories, finishCheck, getCounter } from './support/scanning';
import { seedPhone } from './support/seedPhone';

const DAY_MS = 24 * 60 * 60 * 1000;

const seedPausedCheck = (phone, options) =>
  seedPhone(phone, async ({ addList, addPausedCheck }) =>
    addPausedCheck(await addList(ITEMS), [EPC_A], options)
  );

const startNewCheck = async page => {
  await pressButton(page, /^Gold showroom/);
  await startCheck(page);
};

test('an untouched check leaves nothing to resume', async ({ page, account }) => {
  await seedPhone({ page, account }, ({ addList }) => addList(ITEMS));
  await startNewCheck(page);
  await getCounter(page, 'missing').waitFor();

  await returnHome(page);

  await expect(getButton(page, 'Resume')).toHaveCount(0);
});

test('a second check offers to resume the open one', async ({ page, account }) => {
  await seedPausedCheck({ page, account });
  await startNewCheck(page);

  await pressButton(page, 'Resume that check');

  await expectCounts(page, { matched: 1, missing: 2 });
});

test('a second check can replace the open one', async ({ page, account }) => {
  await seedPausedCheck({ page, account });
  await startNewCheck(page);

  await pressButton(page, 'Discard it and start this one');
  await pressButton(page, 'Discard check');

  await expectCounts(page, { matched: 0, missing: 3 });
});

test('a check older than 24 hours shows its age and leads to a new one', async ({
  page,
  account,
}) => {
  await seedPausedCheck({ page, account }, { ageMs: 2 * DAY_MS });
  await expect(getText(page, 'Started 2 days ago')).toBeVisible();

  await pressButton(page, 'New check');
  await pressButton(page, 'Discard check');

  await expectCounts(page, { matched: 0, missing: 3 });
});

test('a discarded check is gone from Home', async ({ page, account }) => {
  await seedPausedCheck({ page, account });
  await pressButton(page, 'Resume');

  await pressButton(page, 'Discard this check');
  await pressButton(page, 'Discard check');

  await getHeading(page, 'Tallywave').waitFor();
  await expect(getButton(page, 'Resume')).toHaveCount(0);
});

test('Finish can be retried after a failed write', async ({ page, account }) => {
  await seedPausedCheck({ page, account });
  await pressButton(page, 'Resume');
  await page.evaluate(() => window.standIns.storage.setFaults({ write: true }));
  await pressButton(page, 'Finish');
  await pressButton(page, 'Finish anyway');
  await getHeading(page, 'The check is still open').waitFor();

  await page.evaluate(() => window.standIns.storage.setFaults({ write: false }));
  await pressButton(page, 'Try again');

  await getHeading(page, 'Results').waitFor();
  await expectCounts(page, { matched: 1, missing: 2 });
});

test.describe('without a subscription', () => {
  test.use({ isSubscribed: false });

  test('an open check can be finished and exported', async ({ page, account }) => {
    await seedPausedCheck({ page, account });
    await pressButton(page, 'Resume');
    await getButton(page, 'See plans').waitFor();

    await finishCheck(page);

    expect(await exportCategories(page)).toMatchObject({ [EPC_A]: 'matched' });
  });
});
