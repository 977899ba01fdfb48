import { getButton, getHeading, getSheet, pressButton } from './support/app';
import { resumeDamagedCheck } from './support/damagedCheck';
import { expect, test } from './support/fixtures';
import { expectCounts } from './support/scanning';

test("continues with its reads on the list's current items", async ({ page, account }) => {
  await resumeDamagedCheck({ page, account });

  await pressButton(page, 'Continue with the current list');

  await expectCounts(page, { matched: 2, missing: 3 });
});

test('is discarded once its list is deleted', async ({ page, account }) => {
  await resumeDamagedCheck({ page, account }, { isListDeleted: true });

  await pressButton(page, 'Discard this check');
  await pressButton(getSheet(page), 'Discard check');

  await expect(getHeading(page, 'Stock lists')).toBeVisible();
  await expect(getButton(page, 'Resume')).toBeHidden();
});
